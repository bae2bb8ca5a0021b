"""The hard rules as a mixed-integer program, with a binary per person and eligible shift."""

from collections.abc import Collection, Iterator, Mapping, Sequence
from datetime import timedelta
from itertools import islice
from uuid import UUID

from highspy import Highs, HighsModelStatus, SolutionStatus
from highspy.highs import highs_linear_expression, highs_var

from koridor.autofill.eligibility import find_conflict, get_remaining_duration
from koridor.autofill.problem import Roster, RosterProblem, RosterShift
from koridor.core.local_time import ONE_HOUR

Expression = highs_linear_expression
Variable = highs_var

# Below 1, so that an objective with whole values is minimised exactly.
OBJECTIVE_TOLERANCE = 0.5
MAX_COMBINATION_COUNT = 150


def list_rest_cliques(
    shifts: Collection[RosterShift], min_rest: timedelta
) -> list[list[RosterShift]]:
    """Return the maximal groups of shifts whose `[start, end + min_rest)` share an instant."""
    cliques = []
    clique: list[RosterShift] = []
    for shift in sorted(shifts, key=lambda shift: shift.period.start_at):
        start_at = shift.period.start_at
        overlapping = [other for other in clique if other.period.end_at + min_rest > start_at]
        if len(overlapping) < len(clique):
            cliques.append(clique)
        clique = [*overlapping, shift]
    return [clique for clique in [*cliques, clique] if len(clique) > 1]


def iterate_shift_counts(
    durations: Sequence[timedelta], limit: timedelta
) -> Iterator[tuple[int, ...]]:
    """Yield each combination of counts per duration within `limit`, its last count maximal."""
    max_count = limit // durations[0]
    if len(durations) == 1:
        yield (max_count,)
        return
    for count in range(max_count + 1):
        for counts in iterate_shift_counts(durations[1:], limit - count * durations[0]):
            yield (count, *counts)


class RosterProgram:
    def __init__(self, problem: RosterProblem) -> None:
        self.problem = problem
        self.highs = Highs()  # type: ignore[no-untyped-call]
        self.highs.silent()
        self.highs.setOptionValue("threads", 1)
        self.highs.setOptionValue("mip_rel_gap", 0.0)
        self.highs.setOptionValue("mip_abs_gap", OBJECTIVE_TOLERANCE)

        self.variables_by_staff: dict[UUID, dict[RosterShift, Variable]] = {}
        self.variables_by_shift: dict[RosterShift, dict[UUID, Variable]] = {}
        for staff_id, schedule in problem.schedules.items():
            for shift in problem.shifts:
                if shift.vacancy_count and not find_conflict(schedule, shift.id, shift.period):
                    is_assigned = self.highs.addBinary()
                    self.variables_by_staff.setdefault(staff_id, {})[shift] = is_assigned
                    self.variables_by_shift.setdefault(shift, {})[staff_id] = is_assigned

        for shift, variables in self.variables_by_shift.items():
            self.highs.addConstr(Highs.qsum(variables.values()) <= shift.vacancy_count)
        for staff_id, shifts in self.variables_by_staff.items():
            schedule = problem.schedules[staff_id]
            for clique in list_rest_cliques(shifts, schedule.min_rest):
                self.highs.addConstr(Highs.qsum(shifts[shift] for shift in clique) <= 1)
            self.constrain_hours(shifts, get_remaining_duration(schedule))

    def constrain_hours(self, shifts: Mapping[RosterShift, Variable], limit: timedelta) -> None:
        hours = Highs.qsum(shift.hours * shifts[shift] for shift in shifts)
        self.highs.addConstr(hours <= limit / ONE_HOUR)

        # The rest excludes no roster. It stops the relaxation from spending leftover hours on
        # fractions of shifts, which makes a short-staffed week of mixed durations slow to solve.
        durations = sorted({shift.duration for shift in shifts}, reverse=True)
        combinations = list(islice(iterate_shift_counts(durations, limit), MAX_COMBINATION_COUNT))
        if not 1 < len(combinations) < MAX_COMBINATION_COUNT:
            return
        weights = {counts: self.highs.addVariable(ub=1) for counts in combinations}
        self.highs.addConstr(Highs.qsum(weights.values()) <= 1)
        for index, duration in enumerate(durations):
            count = Highs.qsum(shifts[shift] for shift in shifts if shift.duration == duration)
            max_count = Highs.qsum(counts[index] * weights[counts] for counts in combinations)
            self.highs.addConstr(count <= max_count)

    def set_objective(self, objective: Expression) -> None:
        self.highs.setObjective(objective)

    def constrain_objective(self) -> None:
        """Keep the current objective at its last value while a later one is minimised."""
        objective, _ = self.highs.getObjective()
        self.highs.addConstr(objective <= round(self.highs.getObjectiveValue()))

    def improve_roster(
        self, roster: Roster, *, staff_ids: Collection[UUID], timeout: float
    ) -> Roster:
        """Reassign `staff_ids` to lower the objective, for at most `timeout` seconds."""
        initial_values = {}
        for staff_id, shifts in self.variables_by_staff.items():
            for shift, variable in shifts.items():
                value = initial_values[variable.index] = float(staff_id in roster[shift])
                bounds = (0.0, 1.0) if staff_id in staff_ids else (value, value)
                self.highs.changeColBounds(variable.index, *bounds)
        self.highs.setSolution(
            len(initial_values), list(initial_values), list(initial_values.values())
        )
        self.highs.setOptionValue("time_limit", max(timeout, 0.0))
        self.highs.run()
        if not self.has_solution():
            return roster
        values = self.highs.getSolution().col_value
        return roster | {
            shift: [staff_id for staff_id in variables if values[variables[staff_id].index] > 0.5]
            for shift, variables in self.variables_by_shift.items()
        }

    def has_solution(self) -> bool:
        status = SolutionStatus(self.highs.getInfo().primal_solution_status)
        return status == SolutionStatus.kSolutionStatusFeasible

    def is_optimal(self) -> bool:
        return self.highs.getModelStatus() == HighsModelStatus.kOptimal
