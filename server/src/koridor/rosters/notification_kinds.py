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
from koridor.shifts.rule_models import Qualification

QUALIFICATION_SUBJECT = Subject(
    Translation("Sertifika", "Qualification"),
    select(Qualification.id, (Qualification.name + " · " + Staff.full_name).label("name"))
    .join(Staff, Staff.id == Qualification.staff_id)
    .where(Qualification.id == ANY_RECORD_ID),
)
RULES_SUBJECT = Subject(Translation("Vardiya kuralları", "Rostering rules"))
QUALIFICATION = Target(NotificationCategory.SHIFTS, QUALIFICATION_SUBJECT, "staff-rules/{staff_id}")
STAFF_RULES = Target(NotificationCategory.SHIFTS, RULES_SUBJECT, "staff-rules/{record_id}")


class RosterNotification(NotificationKind):
    QUALIFICATION_EXPIRING = (
        QUALIFICATION,
        "Bu sertifikanın süresi 30 gün içinde doluyor.",
        "This qualification expires within 30 days.",
    )
    WORK_RESTRICTIONS_CHANGED = (
        STAFF_RULES,
        "{actor} çalışma kısıtlarınızı güncelledi.",
        "{actor} updated your work restrictions.",
    )
