"""Runs the solver, and describes its result for the manager who decides whether to apply it."""

from collections import defaultdict
from collections.abc import Callable, Mapping, Sequence
from itertools import groupby
from uuid import UUID

from koridor.autofill.problem import ExclusionReason, RosterSolution
from koridor.autofill.problem_builder import build_problem, get_start_date
from koridor.autofill.schemas import (
    AutofillDeniedDayOff,
    AutofillExclusion,
    AutofillProposal,
    AutofillShortage,
)
from koridor.autofill.solver import TIMEOUT_SECONDS, solve_roster
from koridor.autofill.solver_input import AutofillInput
from koridor.shifts.models import ShiftRole
from koridor.shifts.schemas import ShiftAssignmentWrite, ShiftRead
from koridor.shifts.type_schemas import QualificationRequirement


def compute_proposal(
    data: AutofillInput, report_progress: Callable[[float], None]
) -> AutofillProposal:
    """Solve each calendar month in turn, so that the month's own totals come out even."""
    solutions = []
    solved_fraction = 0.0
    for _, group in groupby(data.shifts, key=lambda shift: get_start_date(data, shift).month):
        shifts = list(group)
        share = len(shifts) / len(data.shifts)
        solution = solve_roster(
            build_problem(data, shifts),
            scale_progress(report_progress, solved_fraction, share),
            timeout=TIMEOUT_SECONDS * share,
        )
        add_to_schedules(data, shifts, solution)
        solutions.append(solution)
        solved_fraction += share
    return describe_solutions(data, solutions)


def scale_progress(
    report_progress: Callable[[float], None], start: float, share: float
) -> Callable[[float], None]:
    return lambda fraction: report_progress(start + share * fraction)


def add_to_schedules(
    data: AutofillInput, shifts: Sequence[ShiftRead], solution: RosterSolution
) -> None:
    shifts_by_id = {shift.id: shift for shift in shifts}
    for entry in solution.assignments:
        schedule = data.schedules[entry.staff_id]
        data.schedules[entry.staff_id] = schedule.replace_shifts(
            added=[shifts_by_id[entry.shift_id]]
        )


def describe_solutions(
    data: AutofillInput, solutions: Sequence[RosterSolution]
) -> AutofillProposal:
    assignments = [
        ShiftAssignmentWrite.model_validate(entry)
        for solution in solutions
        for entry in solution.assignments
    ]
    return AutofillProposal(
        weeks=data.weeks,
        assignments=assignments + list_demotions(data.shifts, assignments),
        shortages=[
            AutofillShortage(
                shift_id=shortage.shift_id,
                unfilled_count=shortage.open_slot_count,
                missing_qualifications=[
                    QualificationRequirement(name=name, count=count)
                    for name, count in shortage.missing_qualifications.items()
                ],
                exclusions=group_exclusions(shortage.exclusions),
            )
            for solution in solutions
            for shortage in solution.shortages
        ],
        denied_days_off=[
            AutofillDeniedDayOff(
                staff_id=denial.staff_id,
                date=denial.day,
                shift_id=denial.shift_id,
                is_existing_assignment=denial.is_existing_assignment,
                exclusions=group_exclusions(denial.exclusions),
            )
            for solution in solutions
            for denial in solution.denied_days_off
        ],
        overtime_allowance_hours=max((s.overtime_allowance_hours for s in solutions), default=0),
        suggested_allowance_hours=max((s.suggestion.hours for s in solutions), default=0),
    )


def list_demotions(
    shifts: Sequence[ShiftRead], assignments: Sequence[ShiftAssignmentWrite]
) -> list[ShiftAssignmentWrite]:
    """The solver names a new leader only where the present one will not be there."""
    led_shift_ids = {entry.shift_id for entry in assignments if entry.role == ShiftRole.LEADER}
    return [
        ShiftAssignmentWrite(
            shift_id=shift.id, staff_id=member.staff_id, role=ShiftRole.PARTICIPANT
        )
        for shift in shifts
        if shift.id in led_shift_ids
        for member in shift.assignments
        if member.role == ShiftRole.LEADER
    ]


def group_exclusions(exclusions: Mapping[UUID, ExclusionReason]) -> list[AutofillExclusion]:
    """Group people by reason, from the most common."""
    staff_ids_by_reason = defaultdict(list)
    for staff_id, reason in exclusions.items():
        staff_ids_by_reason[reason].append(staff_id)
    groups = sorted(staff_ids_by_reason.items(), key=lambda group: -len(group[1]))
    return [AutofillExclusion(reason=reason, staff_ids=staff_ids) for reason, staff_ids in groups]
