"""What the program minimises: first the shortfall, then the imbalance."""

from collections.abc import Callable, Collection
from math import ceil

from highspy import Highs

from koridor.autofill.eligibility import get_remaining_duration
from koridor.autofill.integer_program import Expression, RosterProgram, Variable
from koridor.autofill.problem import Workload, get_week_workload, get_workload
from koridor.core.local_time import ONE_HOUR

# Moving one shift away from an even spread costs twice its weight, so leaders only break ties.
SHORTAGE_WEIGHT = 4
HOURS_WEIGHT = 2
NIGHTS_WEIGHT = 1
WEEKENDS_WEIGHT = 1
NEW_LEADER_WEIGHT = 1
# Hours count in units of the shortest shift. A tiny unit would outweigh nights and weekends.
MIN_UNIT_HOURS = 4.0


def build_shortfall(program: RosterProgram) -> Expression:
    """Count unfilled vacancies. One empty shift outweighs all of them."""
    vacancy_count = sum(shift.vacancy_count for shift in program.variables_by_shift)
    shortfall = program.highs.expr(vacancy_count)
    for shift, variables in program.variables_by_shift.items():
        shortfall -= Highs.qsum(variables.values())
        if not shift.assigned_ids:
            shortfall += vacancy_count * build_none_selected(program.highs, variables.values())
    return shortfall


def build_imbalance(program: RosterProgram) -> Expression:
    """Penalise uneven workloads, a shortage concentrated in one shift, and first-time leaders."""
    highs = program.highs
    unit_hours = max(min(shift.hours for shift in program.variables_by_shift), MIN_UNIT_HOURS)
    imbalance: Expression = (
        HOURS_WEIGHT * build_spread(program, lambda workload: workload.hours / unit_hours)
        + NIGHTS_WEIGHT * build_spread(program, lambda workload: workload.night_count)
        + WEEKENDS_WEIGHT * build_spread(program, lambda workload: workload.weekend_count)
    )
    for shift, variables in program.variables_by_shift.items():
        unfilled_count = shift.vacancy_count - Highs.qsum(variables.values())
        imbalance += SHORTAGE_WEIGHT * build_square(highs, unfilled_count, shift.vacancy_count)
        past_leaders = [
            variables[key] for key in variables if key in program.problem.past_leader_ids
        ]
        if past_leaders and not shift.has_leader:
            imbalance += NEW_LEADER_WEIGHT * build_none_selected(highs, past_leaders)
    return imbalance


def build_spread(program: RosterProgram, get_load: Callable[[Workload], float]) -> Expression:
    """Sum each person's squared distance from a load proportional to their weekly hours."""
    time_zone = program.problem.time_zone
    schedules = [program.problem.schedules[staff_id] for staff_id in program.variables_by_staff]
    loads = {
        shift: get_load(get_workload([shift.period], time_zone))
        for shift in program.variables_by_shift
    }
    held_loads = [get_load(get_week_workload(schedule, time_zone)) for schedule in schedules]
    full_time_limit = max(schedule.weekly_limit for schedule in schedules)
    shares = [schedule.weekly_limit / full_time_limit for schedule in schedules]
    vacant_load = sum(load * shift.vacancy_count for shift, load in loads.items())
    full_time_load = (vacant_load + sum(held_loads)) / sum(shares)

    spread = program.highs.expr()
    for schedule, held_load, share in zip(schedules, held_loads, shares, strict=True):
        shifts = program.variables_by_staff[schedule.staff_id]
        remaining_hours = get_remaining_duration(schedule) / ONE_HOUR
        max_load = max(loads[shift] * remaining_hours / shift.hours for shift in shifts)
        added_load = Highs.qsum(loads[shift] * shifts[shift] for shift in shifts)
        excess = held_load - share * full_time_load
        # (added_load + excess)², without its constant term.
        square = build_square(program.highs, added_load, max_load) + 2 * excess * added_load
        spread += (1 / share) * square
    return spread


def build_square(highs: Highs, value: Expression, max_value: float) -> Expression:
    """Return `value²` for a minimised objective, interpolated between whole numbers."""
    units = [highs.addVariable(ub=1) for _ in range(ceil(max_value) or 1)]
    highs.addConstr(Highs.qsum(units) >= value)
    return Highs.qsum((2 * index + 1) * unit for index, unit in enumerate(units))


def build_none_selected(highs: Highs, variables: Collection[Variable]) -> Variable:
    """Return a binary for a minimised objective that is 1 if all `variables` are 0."""
    is_none_selected: Variable = highs.addBinary()
    highs.addConstr(is_none_selected + Highs.qsum(variables) >= 1)
    return is_none_selected
