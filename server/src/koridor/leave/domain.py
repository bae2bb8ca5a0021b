from koridor.http.domain import Domain
from koridor.leave import absence_router, router, schemas, service
from koridor.leave.errors import LeaveErrorCode
from koridor.leave.queries import load_leave_change
from koridor.sync.handlers import OutboxHandler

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
)
