"""Auto-fill of a week or a month, with no I/O. It blocks, so the server runs it in an executor."""

from collections import Counter
from collections.abc import Callable
from time import monotonic
from uuid import UUID

from koridor.autofill.allowance import find_min_allowance, get_needed_allowance, maximize_coverage
from koridor.autofill.explanations import list_denied_days_off, list_shortages
from koridor.autofill.problem import (
    AllowanceSuggestion,
    RosterAssignment,
    RosterProblem,
    RosterSolution,
)
from koridor.autofill.search.annealing import SearchBudget, anneal_roster
from koridor.autofill.search.bitsets import list_indexes
from koridor.autofill.search.model import Roster, RosterModel
from koridor.autofill.search.moves import fill_open_slots, reassign_avoided_shifts
from koridor.autofill.search.objectives import FairnessObjective, Objective, RequirementObjective
from koridor.autofill.search.state import SearchState
from koridor.shifts.models import ShiftRole

TIMEOUT_SECONDS = 8.0
# The fraction of the timeout by which each stage ends. It is also the progress reported then.
ALLOWANCE_END = 0.25
COVERAGE_END = 0.35
REQUIREMENTS_END = 0.5
ITERATIONS_PER_SLOT = 400
MIN_ITERATIONS = 2000
PROGRESS_STEP = 0.05


def solve_roster(
    problem: RosterProblem,
    report_progress: Callable[[float], None] | None = None,
    *,
    timeout: float = TIMEOUT_SECONDS,
    iterations_per_slot: int = ITERATIONS_PER_SLOT,
) -> RosterSolution:
    """Fill slots, meet qualifications, grant days off, then even out workloads, in that order."""
    started_at = monotonic()
    progress = ProgressReporter(report_progress)
    model = RosterModel(problem)
    iteration_count = MIN_ITERATIONS + iterations_per_slot * sum(model.slot_counts)

    def get_seconds_until(fraction: float) -> float:
        return started_at + fraction * timeout - monotonic()

    suggestion, roster = find_min_allowance(model, deadline=started_at + ALLOWANCE_END * timeout)
    allowance = problem.overtime_allowance_hours
    if allowance is None:
        allowance = suggestion.hours
    progress.update(ALLOWANCE_END)
    if allowance < suggestion.hours:
        seconds = get_seconds_until(COVERAGE_END)
        roster = maximize_coverage(model, roster, allowance, seconds=seconds)

    def build_state(objective: Objective, roster: Roster) -> SearchState:
        return SearchState(model, objective, roster, allowance_hours=allowance)

    roster = anneal_roster(
        build_state(RequirementObjective(model), roster),
        SearchBudget(iteration_count // 2, get_seconds_until(REQUIREMENTS_END)),
        report_progress=progress.scale(COVERAGE_END, REQUIREMENTS_END),
    )
    roster = anneal_roster(
        build_state(FairnessObjective(model), roster),
        SearchBudget(iteration_count, get_seconds_until(1)),
        report_progress=progress.scale(REQUIREMENTS_END, 1),
    )
    state = build_state(FairnessObjective(model), roster)
    complete_roster(state)
    return RosterSolution(
        assignments=assign_roles(state),
        shortages=list_shortages(state),
        denied_days_off=list_denied_days_off(state),
        overtime_allowance_hours=allowance,
        suggestion=improve_suggestion(suggestion, state),
    )


class ProgressReporter:
    """Passes on a fraction between 0 and 1 whenever it has grown by `PROGRESS_STEP`."""

    def __init__(self, report_progress: Callable[[float], None] | None) -> None:
        self.report_progress = report_progress
        self.fraction = 0.0

    def update(self, fraction: float) -> None:
        if self.report_progress and fraction >= self.fraction + PROGRESS_STEP:
            self.fraction = fraction
            self.report_progress(fraction)

    def scale(self, start: float, end: float) -> Callable[[float], None]:
        return lambda fraction: self.update(start + fraction * (end - start))


def complete_roster(state: SearchState) -> None:
    """Make every direct improvement, so that a rule explains each open slot and denied day off."""
    previous_roster = None
    while state.roster != previous_roster:
        previous_roster = list(state.roster)
        fill_open_slots(state)
        reassign_avoided_shifts(state)


def improve_suggestion(suggestion: AllowanceSuggestion, state: SearchState) -> AllowanceSuggestion:
    """The later stages may have filled more slots, or as many with less overtime."""
    reached = AllowanceSuggestion(
        get_needed_allowance(state.model, state.roster), state.model.count_open_slots(state.roster)
    )
    return min(suggestion, reached, key=lambda entry: (entry.open_slot_count, entry.hours))


def assign_roles(state: SearchState) -> list[RosterAssignment]:
    """Give each staffed shift a leader. An existing role changes only if nobody is added."""
    staff = state.model.problem.staff
    past_leader_ids = {person.id for person in staff if person.has_led}
    lead_counts: Counter[UUID] = Counter()
    assignments = []
    for shift, members in zip(state.model.shifts, state.members, strict=True):
        added_ids = [staff[person].id for person in reversed(list_indexes(members))]
        roles = dict.fromkeys(added_ids, ShiftRole.PARTICIPANT)
        if not shift.has_leader and (candidate_ids := added_ids or shift.assigned_ids):
            leader_id = min(
                candidate_ids, key=lambda key: (key not in past_leader_ids, lead_counts[key])
            )
            lead_counts[leader_id] += 1
            roles[leader_id] = ShiftRole.LEADER
        assignments += [RosterAssignment(shift.id, key, role) for key, role in roles.items()]
    return assignments
