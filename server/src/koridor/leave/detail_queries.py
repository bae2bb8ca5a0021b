"""One leave request with everything that its approver needs."""

from uuid import UUID

from sqlalchemy import select

from koridor.core.actor import Actor
from koridor.core.database import Session
from koridor.core.local_time import get_dates_range
from koridor.core.periods import has_overlap
from koridor.core.records import get_record
from koridor.directory.queries import get_facility
from koridor.directory.staff_models import Staff
from koridor.leave.access import can_decide_leave
from koridor.leave.balances import calculate_balances, get_days_by_year
from koridor.leave.filters import build_active_overlap_condition, build_department_condition
from koridor.leave.models import Absence, LeaveEvent, LeaveRequest
from koridor.leave.schemas import (
    AbsenceRead,
    LeaveAffectedShift,
    LeaveEventRead,
    LeaveRequestDetail,
    LeaveRequestRead,
)
from koridor.leave.serializers import (
    serialize_absence,
    serialize_leave_event,
    serialize_leave_request,
)
from koridor.shifts.availability import load_schedules
from koridor.shifts.models import PublishedAssignment, ShiftAssignment


async def get_leave_request(
    session: Session, *, actor: Actor, request_id: UUID
) -> LeaveRequestDetail:
    request = await get_record(session, LeaveRequest, request_id)
    can_decide = await can_decide_leave(session, staff_id=request.staff_id)
    years = list(get_days_by_year(request))
    return LeaveRequestDetail(
        request=serialize_leave_request(session, request),
        events=await list_leave_events(session, request),
        can_decide=can_decide,
        balances=await calculate_balances(session, staff_id=request.staff_id, years=years),
        absences=await list_covered_absences(session, request),
        affected_shifts=await list_affected_shifts(session, actor, request) if can_decide else [],
        colleague_requests=await list_colleague_requests(session, request),
    )


async def list_leave_events(session: Session, request: LeaveRequest) -> list[LeaveEventRead]:
    statement = select(LeaveEvent).filter_by(request_id=request.id).order_by(LeaveEvent.at)
    return [serialize_leave_event(session, event) for event in await session.scalars(statement)]


async def list_covered_absences(session: Session, request: LeaveRequest) -> list[AbsenceRead]:
    absences = await session.scalars(
        select(Absence)
        .filter_by(staff_id=request.staff_id)
        .where(Absence.date.between(request.start_date, request.end_date))
        .order_by(Absence.date)
    )
    return [serialize_absence(session, absence) for absence in absences]


async def list_affected_shifts(
    session: Session, actor: Actor, request: LeaveRequest
) -> list[LeaveAffectedShift]:
    """List the requester's draft and published shifts, in any department, during the leave."""
    facility = await get_facility(session, actor=actor)
    leave_range = get_dates_range(request.start_date, request.end_date, facility.zone_info)
    schedules = await load_schedules(
        session, facility=facility, staff_ids=[request.staff_id], period=leave_range
    )
    shifts_by_period = {
        (shift.start_at, shift.end_at): LeaveAffectedShift(
            start_at=shift.start_at, end_at=shift.end_at
        )
        for shift in schedules[request.staff_id].shifts
        if has_overlap(shift, leave_range)
    }
    # Row security shows the assignments of managed departments only. The published one prevails.
    for model in (ShiftAssignment, PublishedAssignment):
        assignments = await session.execute(
            select(
                model.start_at, model.end_at, model.department_id, model.week_id, model.role
            ).where(
                model.staff_id == request.staff_id,
                model.end_at > leave_range.start_at,
                model.start_at < leave_range.end_at,
            )
        )
        for assignment in assignments:
            period = (assignment.start_at, assignment.end_at)
            shifts_by_period[period] = LeaveAffectedShift.model_validate(assignment)
    return list(shifts_by_period.values())


async def list_colleague_requests(
    session: Session, request: LeaveRequest
) -> list[LeaveRequestRead]:
    requester = await session.get_one(Staff, request.staff_id)
    if requester.department_id is None:
        return []
    colleague_requests = await session.scalars(
        select(LeaveRequest)
        .where(
            LeaveRequest.staff_id != requester.id,
            build_department_condition(LeaveRequest, requester.department_id),
            build_active_overlap_condition(request.start_date, request.end_date),
        )
        .order_by(LeaveRequest.start_date, LeaveRequest.id)
    )
    return [serialize_leave_request(session, row) for row in colleague_requests]
