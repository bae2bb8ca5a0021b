"""One leave request with everything that its approver needs."""

from uuid import UUID

from sqlalchemy import bindparam, select

from koridor.core.actor import Actor
from koridor.core.conditions import match_id_parameter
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
from koridor.shifts.models import PublishedAssignment, ShiftAssignment, ShiftRole
from koridor.shifts.rules import ScheduledShift

SELECT_ROLES = [
    select(model.shift_id, model.role).where(
        model.staff_id == bindparam("staff_id"), match_id_parameter(model.shift_id, "shift_ids")
    )
    for model in (ShiftAssignment, PublishedAssignment)
]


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
    # The published copy of a shift prevails.
    copies = sorted(schedules[request.staff_id].shifts, key=lambda shift: shift.is_published)
    shifts = {s.id: s for s in copies if s.is_assigned and has_overlap(s, leave_range)}
    roles: dict[UUID, ShiftRole] = {}
    if shifts:
        parameters = {"staff_id": request.staff_id, "shift_ids": list(shifts)}
        for statement in SELECT_ROLES:
            roles.update((await session.execute(statement, parameters)).all())
    return [
        describe_affected_shift(actor, shift, roles.get(shift.id))
        for shift in sorted(shifts.values(), key=lambda shift: shift.start_at)
    ]


def describe_affected_shift(
    actor: Actor, shift: ScheduledShift, role: ShiftRole | None
) -> LeaveAffectedShift:
    if not actor.is_manager_of(shift.department_id):
        return LeaveAffectedShift(start_at=shift.start_at, end_at=shift.end_at)
    return LeaveAffectedShift(
        start_at=shift.start_at,
        end_at=shift.end_at,
        department_id=shift.department_id,
        week_id=shift.week_id,
        role=role,
        published_shift_id=shift.id if shift.is_published else None,
    )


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
