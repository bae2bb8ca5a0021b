"""Leave rules. A requester's edits arrive as outbox items; decisions need a connection."""

from decimal import Decimal
from uuid import UUID

from sqlalchemy import select

from koridor.core.actor import Actor
from koridor.core.clock import get_current_time
from koridor.core.database import Session
from koridor.core.errors import ConflictError, require_permission
from koridor.core.outbox_handlers import EditResult
from koridor.core.records import get_record
from koridor.directory.queries import get_facility
from koridor.directory.staff_models import Staff
from koridor.directory.staff_queries import list_manager_or_admin_ids, require_active_staff
from koridor.leave.access import acquire_leave_lock, get_supervised_staff
from koridor.leave.balances import require_sufficient_balance
from koridor.leave.calendar import get_leave_calendar, validate_leave_period
from koridor.leave.charges import calculate_days_by_year
from koridor.leave.errors import LeaveErrorCode
from koridor.leave.events import publish_leave_change, publish_leave_decision
from koridor.leave.filters import build_active_overlap_condition
from koridor.leave.models import LeaveRequest, LeaveStatus, LeaveType
from koridor.leave.notification_kinds import LeaveNotification
from koridor.leave.schemas import (
    LeavePeriod,
    LeaveRequestItem,
    LeaveRequestRead,
    LeaveWithdrawItem,
    SickLeaveCreate,
)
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
    await set_leave_period(session, request, actor=actor, period=item.payload)
    await require_sufficient_balance(session, request)
    session.add(request)
    await publish_leave_change(session, request, requester=requester)
    send_notification(
        session,
        kind=LeaveNotification.LEAVE_REQUESTED,
        actor_id=actor.id,
        record_id=request.id,
        recipient_ids=await list_manager_or_admin_ids(
            session,
            facility_id=actor.facility_id,
            department_id=actor.department_id,
            requester_id=actor.id,
        ),
    )
    return EditResult()


async def withdraw_leave(session: Session, *, actor: Actor, item: LeaveWithdrawItem) -> EditResult:
    request = await lock_leave_request(session, item.record_id)
    require_permission(
        request.staff_id == actor.id, f"staff {actor.id} is not the requester of {request.id}"
    )
    set_leave_status(request, LeaveStatus.WITHDRAWN)
    await publish_leave_change(session, request, requester=await session.get_one(Staff, actor.id))
    return EditResult()


async def decide_leave(
    session: Session, *, actor: Actor, request_id: UUID, status: LeaveStatus, note: str
) -> LeaveRequestRead:
    """Approve or reject a pending request, or cancel an approved one, as `status` selects."""
    request = await lock_leave_request(session, request_id)
    requester = await get_supervised_staff(session, actor=actor, staff_id=request.staff_id)
    if request.status == LeaveStatus.PENDING and status == LeaveStatus.APPROVED:
        await require_sufficient_balance(session, request)
    set_leave_status(request, status)
    request.decided_by = actor.id
    request.decided_at = get_current_time()
    request.encrypted_decision_note = session.context.cipher.encrypt_optional_text(note)
    kind = NOTIFICATION_KINDS_BY_STATUS[status]
    return await publish_leave_decision(
        session, request, actor=actor, requester=requester, kind=kind
    )


async def record_sick_leave(
    session: Session, *, actor: Actor, values: SickLeaveCreate
) -> LeaveRequestRead:
    staff = await get_supervised_staff(session, actor=actor, staff_id=values.staff_id)
    await require_active_staff(session, staff_ids={staff.id}, field="staffId")
    request = LeaveRequest(
        id=values.id,
        facility_id=actor.facility_id,
        staff_id=staff.id,
        type=LeaveType.SICK,
        status=LeaveStatus.APPROVED,
        created_by=actor.id,
        decided_by=actor.id,
        decided_at=get_current_time(),
        encrypted_decision_note=session.context.cipher.encrypt_optional_text(values.note),
    )
    await set_leave_period(session, request, actor=actor, period=values)
    session.add(request)
    return await publish_leave_decision(
        session, request, actor=actor, requester=staff, kind=LeaveNotification.LEAVE_RECORDED
    )


async def lock_leave_request(session: Session, request_id: UUID) -> LeaveRequest:
    request = await get_record(session, LeaveRequest, request_id)
    await acquire_leave_lock(session, staff_id=request.staff_id)
    # The previous holder of the lock may have changed the status.
    await session.refresh(request)
    return request


def set_leave_status(request: LeaveRequest, status: LeaveStatus) -> None:
    if request.status != PREVIOUS_STATUSES[status]:
        raise ConflictError(
            LeaveErrorCode.LEAVE_STATUS_CONFLICT,
            f"leave status cannot change from '{request.status}' to '{status}'",
            status=request.status,
        )
    request.status = status
    request.version += 1


async def set_leave_period(
    session: Session, request: LeaveRequest, *, actor: Actor, period: LeavePeriod
) -> None:
    """Validate `period` under the leave lock, and set the dates and charge of a new `request`."""
    facility = await get_facility(session, actor=actor)
    validate_leave_period(period, get_leave_calendar(facility))
    await acquire_leave_lock(session, staff_id=request.staff_id)
    await require_no_overlap(session, staff_id=request.staff_id, period=period)
    start_date, end_date = period.start_date, period.end_date
    days_by_year = calculate_days_by_year(start_date, end_date, facility.leave_counting)
    request.start_date, request.end_date = start_date, end_date
    request.start_year_days = days_by_year[start_date.year]
    request.next_year_days = days_by_year.get(start_date.year + 1, Decimal(0))


async def require_no_overlap(session: Session, *, staff_id: UUID, period: LeavePeriod) -> None:
    existing_request = await session.scalar(
        select(LeaveRequest)
        .filter_by(staff_id=staff_id)
        .where(build_active_overlap_condition(period.start_date, period.end_date))
        .order_by(LeaveRequest.start_date)
        .limit(1)
    )
    if existing_request is not None:
        raise ConflictError(
            LeaveErrorCode.LEAVE_OVERLAP,
            f"{period.start_date} to {period.end_date} overlaps request {existing_request.id}",
            field="startDate",
            requestId=existing_request.id,
            startDate=existing_request.start_date,
            endDate=existing_request.end_date,
        )
