"""Describes a solution for the manager who decides whether to apply it."""

from collections import Counter
from collections.abc import Mapping, Sequence
from datetime import timedelta, tzinfo
from uuid import UUID

from koridor.autofill.eligibility import ScheduleConflict
from koridor.autofill.problem import RosterProblem, RosterSolution, ShiftShortage
from koridor.autofill.schemas import (
    AutofillConflictCount,
    AutofillProposal,
    AutofillShortage,
    AutofillWorkload,
)
from koridor.core.local_time import ONE_HOUR, get_night_duration, is_weekend
from koridor.core.periods import Period, get_total_duration, has_start_within
from koridor.shifts.rules import StaffSchedule
from koridor.shifts.schemas import ShiftAssignmentWrite

# An evening shift of 16:00–24:00 has exactly this much night time and is not a night shift.
NIGHT_SHIFT_THRESHOLD = timedelta(hours=4)


def is_night_shift(period: Period, time_zone: tzinfo) -> bool:
    return get_night_duration(period, time_zone) > NIGHT_SHIFT_THRESHOLD


def build_proposal(
    problem: RosterProblem,
    schedules: Mapping[UUID, StaffSchedule],
    solution: RosterSolution,
    *,
    week_version: int,
) -> AutofillProposal:
    shifts = {shift.id: shift for shift in problem.shifts}
    workloads = []
    for schedule in schedules.values():
        added_periods = [
            shifts[entry.shift_id].period
            for entry in solution.assignments
            if entry.staff_id == schedule.staff_id and entry.shift_id not in schedule.week_shifts
        ]
        workloads.append(describe_workload(schedule, added_periods, problem.time_zone))
    return AutofillProposal(
        week_version=week_version,
        assignments=[ShiftAssignmentWrite(**vars(entry)) for entry in solution.assignments],
        workloads=workloads,
        shortages=[describe_shortage(shortage) for shortage in solution.shortages],
    )


def describe_workload(
    schedule: StaffSchedule, added_periods: Sequence[Period], time_zone: tzinfo
) -> AutofillWorkload:
    all_periods = [*schedule.external_shifts, *schedule.week_shifts.values(), *added_periods]
    periods = [period for period in all_periods if has_start_within(period, schedule.week_range)]
    return AutofillWorkload(
        staff_id=schedule.staff_id,
        added_shift_count=len(added_periods),
        hours=get_total_duration(periods) / ONE_HOUR,
        weekly_hours=schedule.weekly_limit / ONE_HOUR,
        night_count=sum(is_night_shift(period, time_zone) for period in periods),
        weekend_count=sum(is_weekend(period.start_at.astimezone(time_zone)) for period in periods),
    )


def describe_shortage(shortage: ShiftShortage) -> AutofillShortage:
    conflicts = Counter(
        ScheduleConflict.__members__.get(reason.name, ScheduleConflict.WEEKLY_HOURS)
        for reason in shortage.exclusions.values()
    )
    return AutofillShortage(
        shift_id=shortage.shift_id,
        unfilled_count=shortage.open_slot_count,
        reasons=[
            AutofillConflictCount(conflict=conflict, staff_count=staff_count)
            for conflict, staff_count in conflicts.most_common()
        ],
    )
