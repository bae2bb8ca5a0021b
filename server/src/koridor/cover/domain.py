from koridor.core.domain import Domain, ScheduledJob
from koridor.cover import leave_changes, resolution
from koridor.cover.errors import CoverErrorCode
from koridor.cover.notification_kinds import CoverNotification
from koridor.cover.personal_data import PERSONAL_DATA
from koridor.cover.router import leave_router, router

COVER_DOMAIN = Domain(
    routers=[leave_router, router],
    error_codes=list(CoverErrorCode),
    jobs=[ScheduledJob(resolution.expire_requests, resolution.EXPIRY_INTERVAL)],
    notification_kinds=list(CoverNotification),
    personal_data=PERSONAL_DATA,
    deactivation_handlers=[resolution.end_deactivated_offers],
    department_move_handlers=[resolution.end_moved_offers],
    week_publication_handlers=[resolution.resolve_week_requests],
    leave_approval_handlers=[leave_changes.handle_leave_approval],
    leave_reduction_handlers=[leave_changes.handle_leave_reduction],
)
