"""Simulated annealing. The same input gives the same roster unless a deadline is reached."""

from collections.abc import Callable
from dataclasses import dataclass
from math import log
from random import Random
from time import monotonic

from koridor.autofill.search.model import Roster
from koridor.autofill.search.moves import build_exchange, build_insertion
from koridor.autofill.search.state import SearchState

BATCH_SIZE = 200
INSERTION_PROBABILITY = 0.3


@dataclass(frozen=True)
class SearchBudget:
    """The search cools with whichever of the two is used up faster."""

    iteration_count: int
    seconds: float


def anneal_roster(
    state: SearchState,
    budget: SearchBudget,
    *,
    is_finished: Callable[[SearchState], bool] = lambda state: state.cost == 0,
    report_progress: Callable[[float], None] = lambda _fraction: None,
) -> Roster:
    """Return the roster of the least cost seen, or the first for which `is_finished` holds."""
    random = Random(0)
    objective = state.objective
    cooling_ratio = objective.end_temperature / objective.start_temperature
    best_cost, best_roster = state.cost, list(state.roster)
    if not state.fillable_shifts or budget.seconds <= 0 or is_finished(state):
        return best_roster

    started_at = monotonic()
    for iteration in range(0, budget.iteration_count, BATCH_SIZE):
        time_fraction = (monotonic() - started_at) / budget.seconds
        fraction = max(iteration / budget.iteration_count, time_fraction)
        if fraction >= 1:
            break
        report_progress(fraction)
        temperature = objective.start_temperature * cooling_ratio**fraction
        for _ in range(BATCH_SIZE):
            is_insertion = state.open_shifts and random.random() < INSERTION_PROBABILITY
            move = (build_insertion if is_insertion else build_exchange)(state, random)
            if not move or not state.try_move(move, -temperature * log(1 - random.random())):
                continue
            if state.cost < best_cost:
                best_cost, best_roster = state.cost, list(state.roster)
                if is_finished(state):
                    return best_roster
    return best_roster
