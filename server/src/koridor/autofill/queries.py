from collections.abc import Collection
from datetime import timedelta
from uuid import UUID

from sqlalchemy import select

from koridor.autofill.problem import (
    ExclusionReason,
    HoursLimit,
    RosterProblem,
    RosterShift,
    RosterStaff,
)
from koridor.autofill.proposal import describe_workload, is_night_shift
from koridor.core.actor import Actor
from koridor.core.database import Session
from koridor.core.local_time import is_weekend
from koridor.core.periods import TimeRange
from koridor.directory.queries import get_facility
from koridor.directory.staff_models import Staff
from koridor.directory.staff_queries import list_active_member_ids
from koridor.shifts.availability import load_schedules
from koridor.shifts.models import ShiftAssignment, ShiftRole, ShiftWeek
from koridor.shifts.queries import list_working_shifts
from koridor.shifts.rules import StaffSchedule, has_leader


async def list_past_leader_ids(session: Session, *, staff_ids: Collection[UUID]) -> set[UUID]:
    has_led = select(ShiftAssignment).filter_by(staff_id=Staff.id, role=ShiftRole.LEADER).exists()
    return set(await session.scalars(select(Staff.id).where(Staff.id.in_(staff_ids), has_led)))


async def load_roster_problem(
    session: Session, *, actor: Actor, week: ShiftWeek, excluded_ids: Collection[UUID]
) -> tuple[RosterProblem, dict[UUID, StaffSchedule]]:
    facility = await get_facility(session, actor=actor)
    zone = facility.zone_info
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
            is_night=is_night_shift(shift, zone),
            is_weekend=is_weekend(shift.start_at.astimezone(zone)),
        )
        for shift in await list_working_shifts(session, week_id=week.id)
    ]
    member_ids = await list_active_member_ids(session, department_id=week.department_id)
    staff_ids = member_ids.difference(excluded_ids)
    schedules = await load_schedules(session, actor=actor, week=week, staff_ids=staff_ids)
    past_leader_ids = await list_past_leader_ids(session, staff_ids=staff_ids)
    staff = []
    for schedule in schedules.values():
        workload = describe_workload(schedule, [], zone)
        remaining_hours = workload.weekly_hours - workload.hours
        staff.append(
            RosterStaff(
                id=schedule.staff_id,
                held_shifts=[*schedule.external_shifts, *schedule.week_shifts.values()],
                excluded_shifts={
                    shift.id: ExclusionReason.LEAVE
                    for shift in shifts
                    if schedule.is_on_leave(shift.period)
                },
                hours_limits=[HoursLimit(schedule.week_range, remaining_hours)],
                has_led=schedule.staff_id in past_leader_ids,
                hour_balance=-remaining_hours,
                night_count=workload.night_count,
                weekend_count=workload.weekend_count,
                duty_share=workload.weekly_hours,
            )
        )
    problem = RosterProblem(
        shifts=shifts,
        staff=staff,
        time_zone=zone,
        min_rest=timedelta(hours=facility.min_rest_hours),
        max_hours_in_seven_days=8 * 24,
        overtime_allowance_hours=0,
    )
    return problem, schedules
