from koridor.core.domain import Domain
from koridor.core.outbox_handlers import OutboxHandler
from koridor.leave import absence_router, router, schemas, service
from koridor.leave.errors import LeaveErrorCode
from koridor.leave.notification_kinds import LeaveNotification
from koridor.leave.personal_data import PERSONAL_DATA
from koridor.leave.queries import load_leave_change

LEAVE_OUTBOX_HANDLER = OutboxHandler(
    operations={
        schemas.LeaveRequestItem: service.request_leave,
        schemas.LeaveWithdrawItem: service.withdraw_leave,
    },
    record_type=schemas.LeaveChange,
    load_record=load_leave_change,
)

LEAVE_DOMAIN = Domain(
    routers=[router.router, absence_router.router],
    error_codes=list(LeaveErrorCode),
    outbox_handlers=[LEAVE_OUTBOX_HANDLER],
    server_event_payloads=[schemas.LeaveChange],
    notification_kinds=list(LeaveNotification),
    personal_data=PERSONAL_DATA,
)
