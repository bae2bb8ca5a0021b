"""Describes a solution for the manager who decides whether to apply it."""

from collections import Counter
from collections.abc import Collection

from koridor.autofill.eligibility import find_conflict
from koridor.autofill.problem import RosterProblem, RosterShift, extend_schedule, get_week_workload
from koridor.autofill.schemas import (
    AutofillConflictCount,
    AutofillProposal,
    AutofillShortage,
    AutofillWorkload,
)
from koridor.autofill.solver import RosterSolution
from koridor.core.local_time import ONE_HOUR
from koridor.shifts.rules import StaffSchedule


def build_proposal(
    problem: RosterProblem, solution: RosterSolution, *, week_version: int
) -> AutofillProposal:
    shifts = {shift.id: shift for shift in problem.shifts}
    schedules = dict(problem.schedules)
    for assignment in solution.assignments:
        # A promoted leader may be excluded, or belong to another department.
        if (staff_id := assignment.staff_id) in schedules:
            schedules[staff_id] = extend_schedule(schedules[staff_id], shifts[assignment.shift_id])
    shortages = [describe_shortage(shift, schedules.values()) for shift in problem.shifts]
    return AutofillProposal(
        week_version=week_version,
        assignments=solution.assignments,
        workloads=[describe_workload(problem, schedule) for schedule in schedules.values()],
        shortages=[shortage for shortage in shortages if shortage.unfilled_count > 0],
        is_coverage_optimal=solution.is_coverage_optimal,
    )


def describe_workload(problem: RosterProblem, schedule: StaffSchedule) -> AutofillWorkload:
    workload = get_week_workload(schedule, problem.time_zone)
    previous_shifts = problem.schedules[schedule.staff_id].week_shifts
    return AutofillWorkload(
        staff_id=schedule.staff_id,
        added_shift_count=len(schedule.week_shifts) - len(previous_shifts),
        hours=workload.hours,
        weekly_hours=schedule.weekly_limit / ONE_HOUR,
        night_count=workload.night_count,
        weekend_count=workload.weekend_count,
    )


def describe_shortage(shift: RosterShift, schedules: Collection[StaffSchedule]) -> AutofillShortage:
    member_ids = {schedule.staff_id for schedule in schedules if shift.id in schedule.week_shifts}
    conflicts = Counter(
        find_conflict(schedule, shift.id, shift.period)
        for schedule in schedules
        if schedule.staff_id not in member_ids
    )
    return AutofillShortage(
        shift_id=shift.id,
        unfilled_count=shift.headcount - len(member_ids.union(shift.assigned_ids)),
        reasons=[
            AutofillConflictCount(conflict=conflict, staff_count=staff_count)
            for conflict, staff_count in conflicts.most_common()
            if conflict is not None
        ],
    )
