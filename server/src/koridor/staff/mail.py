from koridor.core.mailer import Mail
from koridor.core.schemas import Language
from koridor.core.settings import Settings

SUBJECTS = {
    Language.TURKISH: "{facility} sizi Koridor’a davet etti",
    Language.ENGLISH: "{facility} invited you to Koridor",
}
BODIES = {
    Language.TURKISH: (
        "Merhaba {name},\n\n"
        "{facility}; görevler, vardiyalar, bakım ve sohbet için Koridor’u kullanıyor.\n\n"
        "{download_text}\n\n"
        "Katılmak için Koridor uygulamasını açın ve {email} adresiyle giriş yapın.\n"
    ),
    Language.ENGLISH: (
        "Hello {name},\n\n"
        "{facility} uses Koridor for tasks, shifts, maintenance and chat.\n\n"
        "{download_text}\n\n"
        "To join, open the Koridor app and sign in with {email}.\n"
    ),
}
DOWNLOAD_HEADINGS = {
    Language.TURKISH: "Uygulamayı telefonunuza yükleyin:",
    Language.ENGLISH: "Install the app on your phone:",
}
NO_DOWNLOAD_URL_TEXTS = {
    Language.TURKISH: "Uygulamayı nereden yükleyeceğinizi yöneticinize sorun.",
    Language.ENGLISH: "Ask your admin where to get the app.",
}


def format_download_text(settings: Settings, language: Language) -> str:
    urls = {"Android": settings.android_app_url, "iPhone": settings.ios_app_url}
    lines = [f"{platform}: {url}" for platform, url in urls.items() if url]
    if not lines:
        return NO_DOWNLOAD_URL_TEXTS[language]
    return "\n".join([DOWNLOAD_HEADINGS[language], *lines])


def create_invite_mail(
    recipient: str, *, full_name: str, language: Language, facility_name: str, settings: Settings
) -> Mail:
    values = {
        "name": full_name,
        "facility": facility_name,
        "email": recipient,
        "download_text": format_download_text(settings, language),
    }
    return Mail(
        recipient,
        SUBJECTS[language].format_map(values),
        BODIES[language].format_map(values),
    )
