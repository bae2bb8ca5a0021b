from koridor.core.notification_kinds import NotificationCategory, NotificationKind, Subject, Target
from koridor.timesheets.labels import SHEET_TITLE

OWN_HOURS = Target(NotificationCategory.SHIFTS, Subject(SHEET_TITLE), "staff/{record_id}/hours")


class TimesheetNotification(NotificationKind):
    WORKED_HOURS_CORRECTED = (
        OWN_HOURS,
        "{actor} bir vardiyada çalıştığınız saatleri düzeltti.",
        "{actor} corrected the hours that you worked on a shift.",
    )
