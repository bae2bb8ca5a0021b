from koridor.core.mailer import Mail
from koridor.core.schemas import Language
from koridor.core.translation import Translation

SUBJECT = Translation(
    turkish="Koridor giriş kodunuz: {code}",
    english="Your Koridor sign-in code: {code}",
)
BODY = Translation(
    turkish=(
        "Koridor giriş kodunuz: {code}\n\n"
        "Kod 10 dakika geçerlidir ve bir kez kullanılabilir. Kimseyle paylaşmayın.\n"
        "Bu kodu siz istemediyseniz e-postayı dikkate almayın.\n"
    ),
    english=(
        "Your Koridor sign-in code is {code}\n\n"
        "It is valid for 10 minutes and works once. Do not share it.\n"
        "If you did not ask for it, you can ignore this e-mail.\n"
    ),
)


def create_code_mail(recipient: str, code: str, language: Language) -> Mail:
    return Mail(
        recipient,
        SUBJECT.get_text(language).format(code=code),
        BODY.get_text(language).format(code=code),
    )
