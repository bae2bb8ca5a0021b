from koridor.core.domain import Domain, OpenWorkSource
from koridor.core.outbox_handlers import OutboxHandler
from koridor.shifts import assignment_items, open_work, outbox_schemas, shift_service
from koridor.shifts.errors import ShiftErrorCode
from koridor.shifts.notification_kinds import ShiftNotification
from koridor.shifts.personal_data import PERSONAL_DATA
from koridor.shifts.queries import load_week_record
from koridor.shifts.router import router
from koridor.shifts.schemas import ShiftOverlap, ShiftWarning, ShiftWeekRead, StaffFutureShift
from koridor.shifts.vacancies import notify_vacated_weeks

SHIFT_OUTBOX_HANDLER = OutboxHandler(
    operations={
        outbox_schemas.ShiftCreateItem: shift_service.create_shifts,
        outbox_schemas.ShiftUpdateItem: shift_service.update_shift,
        outbox_schemas.ShiftDeleteItem: shift_service.delete_shifts,
        outbox_schemas.ShiftAssignItem: assignment_items.apply_assign_item,
        outbox_schemas.ShiftRoleItem: assignment_items.apply_role_item,
        outbox_schemas.ShiftUnassignItem: assignment_items.apply_unassign_item,
    },
    record_type=ShiftWeekRead,
    load_record=load_week_record,
)

SHIFTS_DOMAIN = Domain(
    routers=[router],
    error_codes=list(ShiftErrorCode),
    outbox_handlers=[SHIFT_OUTBOX_HANDLER],
    # The last two appear only in error params, which are untyped in the OpenAPI file.
    server_event_payloads=[ShiftWeekRead, ShiftOverlap, ShiftWarning],
    notification_kinds=list(ShiftNotification),
    personal_data=PERSONAL_DATA,
    open_work={"shifts": OpenWorkSource(list[StaffFutureShift], open_work.list_future_shifts)},
    department_dependents={"shifts": open_work.select_department_shifts},
    deactivation_handlers=[notify_vacated_weeks],
)
