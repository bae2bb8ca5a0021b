from koridor.core.domain import Domain, ScheduledJob
from koridor.rosters import router, staff_rule_router
from koridor.rosters.errors import RosterErrorCode
from koridor.rosters.jobs import REMINDER_INTERVAL, send_qualification_reminders
from koridor.rosters.notification_kinds import RosterNotification

ROSTERS_DOMAIN = Domain(
    routers=[router.router, staff_rule_router.router],
    error_codes=list(RosterErrorCode),
    jobs=[ScheduledJob(send_qualification_reminders, REMINDER_INTERVAL)],
    notification_kinds=list(RosterNotification),
)
