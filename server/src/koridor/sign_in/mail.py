from urllib.parse import quote, urlencode

from koridor.core.links import build_open_url
from koridor.core.mailer import Mail
from koridor.core.settings import Settings
from koridor.core.translation import Translation
from koridor.sign_in.schemas import CodeRequest

SUBJECT = Translation(
    turkish="Koridor giriş kodunuz: {code}",
    english="Your Koridor sign-in code: {code}",
)
BODY = Translation(
    turkish=(
        "Koridor giriş kodunuz: {code}\n\n"
        "Kodu 10 dakika içinde, talep ettiğiniz telefona yazın. Dilerseniz Koridor yüklü bir"
        " telefonda şu bağlantıyı 30 dakika içinde açarak da giriş yapabilirsiniz:\n"
        "{link}\n\n"
        "Kod ve bağlantı bir kez kullanılabilir. Bu e-postayı kimseyle paylaşmayın.\n"
        "Bu kodu siz istemediyseniz e-postayı dikkate almayın.\n"
    ),
    english=(
        "Your Koridor sign-in code is {code}\n\n"
        "Enter it within 10 minutes, on the phone that asked for it. Or open this link within"
        " 30 minutes, on a phone that has Koridor:\n"
        "{link}\n\n"
        "This e-mail signs in once. Do not share or forward it.\n"
        "If you did not ask for it, you can ignore this e-mail.\n"
    ),
)


def create_code_mail(
    settings: Settings, request: CodeRequest, *, code: str, link_token: str
) -> Mail:
    # A browser sends no fragment, so the token reaches no proxy's log.
    fragment = urlencode({"email": request.email, "token": link_token}, quote_via=quote)
    link = build_open_url(settings, f"sign-in#{fragment}")
    return Mail(
        request.email,
        SUBJECT.get_text(request.language).format(code=code),
        BODY.get_text(request.language).format(code=code, link=link),
    )
