from koridor.core.mailer import Mail
from koridor.core.schemas import Language

SUBJECTS = {
    Language.TURKISH: "{facility} sizi Koridor’a davet etti",
    Language.ENGLISH: "{facility} invited you to Koridor",
}
BODIES = {
    Language.TURKISH: (
        "Merhaba {name},\n\n"
        "{facility}; görevler, vardiyalar, bakım ve sohbet için Koridor’u kullanıyor.\n"
        "Katılmak için Koridor uygulamasını açın ve {email} adresiyle giriş yapın.\n"
    ),
    Language.ENGLISH: (
        "Hello {name},\n\n"
        "{facility} uses Koridor for tasks, shifts, maintenance and chat.\n"
        "To join, open the Koridor app and sign in with {email}.\n"
    ),
}


def create_invite_mail(
    recipient: str, *, full_name: str, language: Language, facility_name: str
) -> Mail:
    values = {"name": full_name, "facility": facility_name, "email": recipient}
    return Mail(
        recipient,
        SUBJECTS[language].format_map(values),
        BODIES[language].format_map(values),
    )
