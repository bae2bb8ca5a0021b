"""Leave rules. A requester's edits arrive as outbox items; decisions need a connection."""

from datetime import date
from uuid import UUID

from koridor.core.actor import Actor
from koridor.core.clock import get_current_time
from koridor.core.database import Session
from koridor.core.errors import ConflictError, InvalidInputError, require_permission
from koridor.core.local_time import ONE_DAY
from koridor.core.outbox_handlers import EditResult
from koridor.core.records import get_record
from koridor.directory.queries import get_facility
from koridor.directory.staff_models import Staff
from koridor.directory.staff_queries import list_manager_or_admin_ids, require_active_staff
from koridor.leave.access import acquire_leave_locks, get_supervised_staff
from koridor.leave.balances import require_sufficient_balance
from koridor.leave.calendar import list_leave_years
from koridor.leave.errors import LeaveErrorCode
from koridor.leave.events import append_leave_event, publish_leave_change, publish_leave_decision
from koridor.leave.models import LeaveEventKind, LeaveRequest, LeaveStatus, LeaveType
from koridor.leave.notification_kinds import LeaveNotification
from koridor.leave.periods import set_leave_period
from koridor.leave.refunds import refund_sick_days, update_refund
from koridor.leave.schemas import (
    LeaveRequestItem,
    LeaveRequestRead,
    LeaveShortening,
    LeaveWithdrawItem,
    SickLeaveCreate,
)
from koridor.leave.serializers import serialize_leave_request
from koridor.notifications.service import send_notification

PREVIOUS_STATUSES = {
    LeaveStatus.APPROVED: LeaveStatus.PENDING,
    LeaveStatus.REJECTED: LeaveStatus.PENDING,
    LeaveStatus.WITHDRAWN: LeaveStatus.PENDING,
    LeaveStatus.CANCELLED: LeaveStatus.APPROVED,
}
NOTIFICATION_KINDS_BY_STATUS = {
    LeaveStatus.APPROVED: LeaveNotification.LEAVE_APPROVED,
    LeaveStatus.REJECTED: LeaveNotification.LEAVE_REJECTED,
    LeaveStatus.CANCELLED: LeaveNotification.LEAVE_CANCELLED,
}


async def request_leave(session: Session, *, actor: Actor, item: LeaveRequestItem) -> EditResult:
    requester = await session.get_one(Staff, actor.id)
    request = LeaveRequest(
        id=item.record_id,
        facility_id=actor.facility_id,
        staff_id=actor.id,
        type=item.payload.type,
        encrypted_note=session.context.cipher.encrypt_optional_text(item.payload.note),
        created_by=actor.id,
        created_at=item.updated_at,
    )
    await acquire_leave_locks(session, [actor.id])
    await set_leave_period(session, request, actor=actor, period=item.payload)
    await require_available_days(session, request, actor=actor)
    session.add(request)
    await publish_leave_change(session, request, requester=requester)
    await notify_approvers(session, request, actor=actor, kind=LeaveNotification.LEAVE_REQUESTED)
    return EditResult()


async def withdraw_leave(session: Session, *, actor: Actor, item: LeaveWithdrawItem) -> EditResult:
    request = await lock_leave_request(session, item.record_id)
    require_permission(
        request.staff_id == actor.id, f"staff {actor.id} is not the requester of {request.id}"
    )
    set_leave_status(request, LeaveStatus.WITHDRAWN)
    await publish_leave_change(session, request, requester=await session.get_one(Staff, actor.id))
    await notify_approvers(session, request, actor=actor, kind=LeaveNotification.LEAVE_WITHDRAWN)
    return EditResult()


async def notify_approvers(
    session: Session, request: LeaveRequest, *, actor: Actor, kind: LeaveNotification
) -> None:
    approver_ids = await list_manager_or_admin_ids(
        session,
        facility_id=actor.facility_id,
        department_id=actor.department_id,
        requester_id=actor.id,
    )
    send_notification(
        session, kind=kind, actor_id=actor.id, record_id=request.id, recipient_ids=approver_ids
    )


async def decide_leave(
    session: Session, *, actor: Actor, request_id: UUID, status: LeaveStatus, note: str
) -> LeaveRequestRead:
    """Approve or reject a pending request, or cancel an approved one, as `status` selects."""
    request = await lock_leave_request(session, request_id)
    requester = await get_supervised_staff(session, actor=actor, staff_id=request.staff_id)
    if (request.status, request.decided_by) == (status, actor.id):
        return serialize_leave_request(session, request)
    if request.status == LeaveStatus.PENDING and status == LeaveStatus.APPROVED:
        await require_available_days(session, request, actor=actor)
    set_leave_status(request, status)
    kind = NOTIFICATION_KINDS_BY_STATUS[status]
    return await store_decision(
        session, request, actor=actor, requester=requester, note=note, kind=kind
    )


async def record_sick_leave(
    session: Session, *, actor: Actor, values: SickLeaveCreate
) -> LeaveRequestRead:
    staff = await get_supervised_staff(session, actor=actor, staff_id=values.staff_id)
    await acquire_leave_locks(session, [staff.id])
    if stored_request := await session.get(LeaveRequest, values.id):
        return serialize_leave_request(session, stored_request)
    await require_active_staff(session, staff_ids={staff.id}, field="staffId")
    request = LeaveRequest(
        id=values.id,
        facility_id=actor.facility_id,
        staff_id=staff.id,
        type=LeaveType.SICK,
        status=LeaveStatus.APPROVED,
        created_by=actor.id,
    )
    await set_leave_period(session, request, actor=actor, period=values)
    kind = LeaveNotification.LEAVE_RECORDED
    return await store_decision(
        session, request, actor=actor, requester=staff, note=values.note, kind=kind
    )


async def shorten_leave(
    session: Session, *, actor: Actor, request_id: UUID, values: LeaveShortening
) -> LeaveRequestRead:
    request = await lock_leave_request(session, request_id)
    requester = await get_supervised_staff(session, actor=actor, staff_id=request.staff_id)
    require_leave_status(request, LeaveStatus.APPROVED)
    previous_end_date = request.end_date
    if not request.start_date <= values.end_date <= previous_end_date:
        raise InvalidInputError(
            LeaveErrorCode.LEAVE_NOT_SHORTER,
            f"endDate ({values.end_date}) must be from {request.start_date} to {previous_end_date}",
            field="endDate",
        )
    if values.end_date == previous_end_date:
        return serialize_leave_request(session, request)
    request.end_date = values.end_date
    request.version += 1
    event = append_leave_event(
        session,
        request,
        actor=actor,
        kind=LeaveEventKind.SHORTENED,
        note=values.note,
        refunded_days=await update_refund(session, request),
        previous_end_date=previous_end_date,
    )
    if request.type == LeaveType.SICK:
        await refund_sick_days(
            session,
            actor=actor,
            requester=requester,
            start_date=values.end_date,
            end_date=previous_end_date,
        )
    await run_reduction_handlers(
        session, actor, request, values.end_date + ONE_DAY, previous_end_date
    )
    kind = LeaveNotification.LEAVE_SHORTENED
    return await publish_leave_decision(
        session, request, event, actor=actor, requester=requester, kind=kind
    )


async def store_decision(
    session: Session,
    request: LeaveRequest,
    *,
    actor: Actor,
    requester: Staff,
    note: str,
    kind: LeaveNotification,
) -> LeaveRequestRead:
    """Store the new status of `request` with its history entry and its consequences."""
    request.decided_by = actor.id
    request.decided_at = get_current_time()
    request.encrypted_decision_note = session.context.cipher.encrypt_optional_text(note)
    session.add(request)
    await session.flush()
    event = append_leave_event(
        session, request, actor=actor, kind=LeaveEventKind(request.status), note=note
    )
    if request.type == LeaveType.SICK:
        await refund_sick_days(
            session,
            actor=actor,
            requester=requester,
            start_date=request.start_date,
            end_date=request.end_date,
        )
    if request.status == LeaveStatus.APPROVED:
        for domain in session.context.domains:
            for handle_approval in domain.leave_approval_handlers:
                await handle_approval(session, actor, request.id)
    elif request.status == LeaveStatus.CANCELLED:
        await run_reduction_handlers(session, actor, request, request.start_date, request.end_date)
    return await publish_leave_decision(
        session, request, event, actor=actor, requester=requester, kind=kind
    )


async def run_reduction_handlers(
    session: Session, actor: Actor, request: LeaveRequest, first_date: date, last_date: date
) -> None:
    await session.flush()
    for domain in session.context.domains:
        for handle_reduction in domain.leave_reduction_handlers:
            await handle_reduction(session, actor, request.id, first_date, last_date)


async def require_available_days(session: Session, request: LeaveRequest, *, actor: Actor) -> None:
    last_year = list_leave_years(await get_facility(session, actor=actor))[-1]
    await require_sufficient_balance(session, request, last_year=last_year)


async def lock_leave_request(session: Session, request_id: UUID) -> LeaveRequest:
    request = await get_record(session, LeaveRequest, request_id)
    await acquire_leave_locks(session, [request.staff_id])
    # The previous holder of the lock may have changed the status.
    await session.refresh(request)
    return request


def require_leave_status(request: LeaveRequest, expected_status: LeaveStatus) -> None:
    if request.status != expected_status:
        raise ConflictError(
            LeaveErrorCode.LEAVE_STATUS_CONFLICT,
            f"leave status is '{request.status}'; expected '{expected_status}'",
            status=request.status,
        )


def set_leave_status(request: LeaveRequest, status: LeaveStatus) -> None:
    require_leave_status(request, PREVIOUS_STATUSES[status])
    request.status = status
    request.version += 1
