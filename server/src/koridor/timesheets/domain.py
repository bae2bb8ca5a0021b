from koridor.core.domain import Domain
from koridor.timesheets.errors import TimesheetErrorCode
from koridor.timesheets.notification_kinds import TimesheetNotification
from koridor.timesheets.router import router

TIMESHEETS_DOMAIN = Domain(
    routers=[router],
    error_codes=list(TimesheetErrorCode),
    notification_kinds=list(TimesheetNotification),
)
