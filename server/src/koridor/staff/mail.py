from koridor.core.links import get_public_origin
from koridor.core.mailer import Mail
from koridor.core.schemas import Language
from koridor.core.settings import Settings
from koridor.core.translation import Translation

SUBJECT = Translation(
    turkish="{facility} sizi Koridor’a davet etti",
    english="{facility} invited you to Koridor",
)
BODY = Translation(
    turkish=(
        "Merhaba {name},\n\n"
        "{facility}; görevler, vardiyalar, bakım ve sohbet için Koridor’u kullanıyor.\n\n"
        "{download_text}\n\n"
        "Katılmak için Koridor uygulamasını açın ve {email} adresiyle giriş yapın.\n"
        "{server_text}"
    ),
    english=(
        "Hello {name},\n\n"
        "{facility} uses Koridor for tasks, shifts, maintenance and chat.\n\n"
        "{download_text}\n\n"
        "To join, open the Koridor app and sign in with {email}.\n"
        "{server_text}"
    ),
)
SERVER_TEXT = Translation(
    turkish="Uygulama sunucu adresini sorarsa şunu yazın: {origin}\n",
    english="If the app asks for the server address, enter: {origin}\n",
)
DOWNLOAD_HEADING = Translation(
    turkish="Uygulamayı telefonunuza yükleyin:",
    english="Install the app on your phone:",
)
NO_DOWNLOAD_URL_TEXT = Translation(
    turkish="Uygulamayı nereden yükleyeceğinizi yöneticinize sorun.",
    english="Ask your admin where to get the app.",
)


def format_download_text(settings: Settings, language: Language) -> str:
    urls = {"Android": settings.android_app_url, "iPhone": settings.ios_app_url}
    lines = [f"{platform}: {url}" for platform, url in urls.items() if url]
    if not lines:
        return NO_DOWNLOAD_URL_TEXT.get_text(language)
    return "\n".join([DOWNLOAD_HEADING.get_text(language), *lines])


def create_invite_mail(
    recipient: str, *, full_name: str, language: Language, facility_name: str, settings: Settings
) -> Mail:
    origin = get_public_origin(settings)
    values = {
        "name": full_name,
        "facility": facility_name,
        "email": recipient,
        "server_text": SERVER_TEXT.get_text(language).format(origin=origin) if origin else "",
        "download_text": format_download_text(settings, language),
    }
    return Mail(
        recipient,
        SUBJECT.get_text(language).format_map(values),
        BODY.get_text(language).format_map(values),
    )
