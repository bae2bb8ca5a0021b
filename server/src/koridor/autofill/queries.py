from collections.abc import Collection
from uuid import UUID

from sqlalchemy import select

from koridor.autofill.problem import RosterProblem, RosterShift
from koridor.core.actor import Actor
from koridor.core.database import Session
from koridor.core.periods import TimeRange
from koridor.directory.queries import get_facility
from koridor.directory.staff_models import Staff
from koridor.directory.staff_queries import list_active_member_ids
from koridor.shifts.availability import load_schedules
from koridor.shifts.models import ShiftAssignment, ShiftRole, ShiftWeek
from koridor.shifts.queries import list_working_shifts
from koridor.shifts.rules import has_leader


async def list_past_leader_ids(session: Session, *, staff_ids: Collection[UUID]) -> set[UUID]:
    has_led = select(ShiftAssignment).filter_by(staff_id=Staff.id, role=ShiftRole.LEADER).exists()
    return set(await session.scalars(select(Staff.id).where(Staff.id.in_(staff_ids), has_led)))


async def load_roster_problem(
    session: Session, *, actor: Actor, week: ShiftWeek, excluded_ids: Collection[UUID]
) -> RosterProblem:
    facility = await get_facility(session, actor=actor)
    shifts = [
        RosterShift(
            id=shift.id,
            period=TimeRange(shift.start_at, shift.end_at),
            headcount=shift.headcount,
            # Participants come first, so that a tie for the leader role skips a supervisor.
            assigned_ids=[
                member.staff_id
                for member in sorted(
                    shift.assignments, key=lambda member: member.role != ShiftRole.PARTICIPANT
                )
            ],
            has_leader=has_leader(shift),
        )
        for shift in await list_working_shifts(session, week_id=week.id)
    ]
    member_ids = await list_active_member_ids(session, department_id=week.department_id)
    staff_ids = member_ids.difference(excluded_ids)
    assigned_ids = {staff_id for shift in shifts for staff_id in shift.assigned_ids}
    return RosterProblem(
        shifts=shifts,
        schedules=await load_schedules(session, actor=actor, week=week, staff_ids=staff_ids),
        time_zone=facility.zone_info,
        past_leader_ids=await list_past_leader_ids(session, staff_ids=staff_ids | assigned_ids),
    )
