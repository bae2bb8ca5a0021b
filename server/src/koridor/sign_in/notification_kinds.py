from sqlalchemy import select

from koridor.core.notification_kinds import (
    ANY_RECORD_ID,
    NotificationCategory,
    NotificationKind,
    Subject,
    Target,
)
from koridor.core.translation import Translation
from koridor.directory.staff_models import Staff

TITLE = Translation("Giriş güvenliği", "Sign-in security")
SELECT_NAMES = select(Staff.id, Staff.full_name.label("name")).where(
    Staff.id == ANY_RECORD_ID, ~Staff.is_anonymized
)
MEMBER = Target(NotificationCategory.ACCOUNT, Subject(TITLE, SELECT_NAMES), "staff/{record_id}")
FACILITY = Target(NotificationCategory.ACCOUNT, Subject(TITLE), "staff")


class SignInNotification(NotificationKind):
    MEMBER_CODES_PAUSED = (
        MEMBER,
        "Bu hesap için çok fazla hatalı giriş kodu denendi. Kodla giriş en çok 24 saat kısıtlandı;"
        " e-postadaki bağlantı çalışmaya devam ediyor.",
        "Too many wrong sign-in codes were tried for this account. Codes are restricted for up to"
        " 24 hours; the link in the e-mail still works.",
    )
    FACILITY_CODES_PAUSED = (
        FACILITY,
        "Kurumda çok fazla hatalı giriş kodu denendi. En çok 24 saat boyunca yeni telefonlarda"
        " yalnızca e-postadaki bağlantıyla giriş yapılabilir.",
        "Too many wrong sign-in codes were tried in your facility. For up to 24 hours, a new phone"
        " signs in only with the link in the e-mail.",
    )
