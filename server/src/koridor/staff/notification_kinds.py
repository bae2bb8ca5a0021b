from sqlalchemy import select

from koridor.core.notification_kinds import (
    ANY_RECORD_ID,
    NotificationCategory,
    NotificationKind,
    Subject,
    Target,
)
from koridor.core.translation import Translation
from koridor.directory.models import Department, Team
from koridor.directory.staff_models import Staff

STAFF_TITLE = Translation("Personel", "Staff")
STAFF_SUBJECT = Subject(
    STAFF_TITLE,
    select(Staff.id, Staff.full_name.label("name")).where(
        Staff.id == ANY_RECORD_ID, ~Staff.is_anonymized
    ),
)
DEPARTMENT_SUBJECT = Subject(
    Translation("Birim", "Department"),
    select(Department.id, Department.name).where(Department.id == ANY_RECORD_ID),
)
TEAM_SUBJECT = Subject(
    Translation("Ekip", "Team"), select(Team.id, Team.name).where(Team.id == ANY_RECORD_ID)
)

ACCOUNT = NotificationCategory.ACCOUNT
OWN_PROFILE = Target(
    ACCOUNT, Subject(Translation("Profiliniz", "Your profile")), "staff/{record_id}"
)
OWN_DEPARTMENT = Target(ACCOUNT, DEPARTMENT_SUBJECT, "staff/{staff_id}")
OWN_TEAM = Target(ACCOUNT, TEAM_SUBJECT, "staff/{staff_id}")
PROFILE = Target(ACCOUNT, STAFF_SUBJECT, "staff/{record_id}")
STAFF_LIST = Target(ACCOUNT, Subject(STAFF_TITLE), "staff")
DEPARTMENT = Target(ACCOUNT, DEPARTMENT_SUBJECT, "departments/{record_id}")
TEAM_TASKS = Target(NotificationCategory.TASKS, TEAM_SUBJECT, "tasks")


class StaffNotification(NotificationKind):
    # To the person.
    OWN_DEPARTMENT_CHANGED = (
        OWN_PROFILE,
        "{actor} biriminizi değiştirdi.",
        "{actor} changed your department.",
    )
    OWN_MANAGEMENT_GRANTED = (
        OWN_DEPARTMENT,
        "{actor} sizi bu birimin sorumlusu yaptı.",
        "{actor} made you a manager of this department.",
    )
    OWN_MANAGEMENT_REVOKED = (
        OWN_DEPARTMENT,
        "Artık bu birimin sorumlusu değilsiniz.",
        "You no longer manage this department.",
    )
    OWN_ROLES_CHANGED = (
        OWN_PROFILE,
        "{actor} rollerinizi değiştirdi.",
        "{actor} changed your roles.",
    )
    OWN_TEAM_JOINED = OWN_TEAM, "{actor} sizi ekibe ekledi.", "{actor} added you to the team."
    OWN_TEAM_LEFT = OWN_TEAM, "Artık bu ekipte değilsiniz.", "You are no longer in this team."
    OWN_PROFILE_UPDATED = (
        OWN_PROFILE,
        "{actor} bilgilerinizi veya çalışma koşullarınızı güncelledi.",
        "{actor} updated your details or working terms.",
    )
    # To the managers of the person's department.
    STAFF_JOINED_DEPARTMENT = (
        PROFILE,
        "Sorumlusu olduğunuz birime katıldı.",
        "Joined a department that you manage.",
    )
    STAFF_LEFT_DEPARTMENT = (
        PROFILE,
        "Sorumlusu olduğunuz birimden ayrıldı.",
        "Left a department that you manage.",
    )
    STAFF_DEACTIVATED = (
        PROFILE,
        "Hesabı devre dışı bırakıldı. Üzerinde kalan işleri gözden geçirin.",
        "The account was deactivated. Review the work that it still holds.",
    )
    STAFF_REACTIVATED = PROFILE, "Hesabı yeniden etkinleştirildi.", "The account was reactivated."
    DEPARTMENT_STAFF_CHANGED = (
        STAFF_LIST,
        "Sorumlusu olduğunuz birimlere {count} kişi katıldı veya bu birimlerden ayrıldı.",
        "{count} people joined or left the departments that you manage.",
    )
    TEAM_VACATED = (
        TEAM_TASKS,
        "Ekipte kimse kalmadı. Ekibin açık görevi varsa başkasına atayın.",
        "The team has no members left. Reassign any open task that it has.",
    )
    # To the admins.
    DEPARTMENT_VACATED = (
        DEPARTMENT,
        "Birimin sorumlusu kalmadı. Yenisi atanana kadar onaylar yöneticilere gelir.",
        "The department has no manager left. Its approvals go to the admins until it has one.",
    )
