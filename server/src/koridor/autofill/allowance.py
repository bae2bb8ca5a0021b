"""Filling slots within an overtime allowance, and finding the smallest allowance that does."""

from bisect import bisect_left
from math import ceil, gcd, inf
from time import monotonic

from koridor.autofill.problem import AllowanceSuggestion
from koridor.autofill.search.annealing import SearchBudget, anneal_roster
from koridor.autofill.search.bitsets import Bitset, list_indexes
from koridor.autofill.search.model import Roster, RosterModel
from koridor.autofill.search.moves import fill_open_slots
from koridor.autofill.search.objectives import CoverageObjective, FairnessObjective
from koridor.autofill.search.staff_model import StaffModel, sum_minutes
from koridor.autofill.search.state import SearchState

COVERAGE_ITERATIONS_PER_SLOT = 60
MIN_COVERAGE_ITERATIONS = 1000
MAX_COVERAGE_ITERATIONS = 40_000


def find_min_allowance(
    model: RosterModel, *, deadline: float
) -> tuple[AllowanceSuggestion, Roster]:
    """Bisect between a lower bound and what an unlimited search uses. Return its roster too."""
    empty_roster = [0] * len(model.staff)
    roster = maximize_coverage(model, empty_roster, inf, seconds=(deadline - monotonic()) / 3)
    open_count = model.count_open_slots(roster)
    high = get_needed_allowance(model, roster)
    low = bisect_left(
        range(high),
        get_min_demand(model, open_count),
        key=lambda hours: sum(get_capacity(staff, hours) for staff in model.staff),
    )
    # The lower bound is usually the answer, so it is tried first.
    hours = low
    while low < high and (seconds := (deadline - monotonic()) / 2) > 0:
        trial = maximize_coverage(model, roster, hours, seconds=seconds, target_count=open_count)
        if model.count_open_slots(trial) <= open_count:
            roster, open_count = trial, model.count_open_slots(trial)
            high = get_needed_allowance(model, roster)
        else:
            low = hours + 1
        hours = (low + high) // 2
    return AllowanceSuggestion(high, open_count), roster


def maximize_coverage(
    model: RosterModel,
    roster: Roster,
    allowance_hours: float,
    *,
    seconds: float,
    target_count: int = 0,
) -> Roster:
    """Cut `roster` to the allowance, then search until only `target_count` slots are open."""
    deadline = monotonic() + seconds
    roster = [
        cut_to_allowance(staff, shifts, allowance_hours)
        for staff, shifts in zip(model.staff, roster, strict=True)
    ]
    state = SearchState(model, FairnessObjective(model), roster, allowance_hours=allowance_hours)
    fill_open_slots(state)
    iteration_count = MIN_COVERAGE_ITERATIONS + COVERAGE_ITERATIONS_PER_SLOT * sum(
        model.slot_counts
    )
    return anneal_roster(
        SearchState(model, CoverageObjective(model), state.roster, allowance_hours=allowance_hours),
        SearchBudget(min(iteration_count, MAX_COVERAGE_ITERATIONS), deadline - monotonic()),
        is_finished=lambda state: (
            not state.open_shifts or model.count_open_slots(state.roster) <= target_count
        ),
    )


def cut_to_allowance(staff: StaffModel, shifts: Bitset, allowance_hours: float) -> Bitset:
    """Keep the person's shifts, from the earliest, as far as the allowance permits."""
    kept = 0
    for shift in reversed(list_indexes(shifts)):
        if staff.get_overtime_minutes(kept | 1 << shift) <= allowance_hours * 60:
            kept |= 1 << shift
    return kept


def get_needed_allowance(model: RosterModel, roster: Roster) -> int:
    minutes = map(StaffModel.get_overtime_minutes, model.staff, roster)
    return ceil(max(minutes, default=0) / 60)


def get_min_demand(model: RosterModel, open_count: int) -> int:
    """Return a lower bound on the minutes of a roster that leaves `open_count` slots open."""
    slot_minutes = []
    for shift in model.shifts:
        credits = (staff.get_credited_minutes(shift) for staff in model.staff)
        slot_minutes += [min(credits, default=0)] * shift.open_slot_count
    return sum(sorted(slot_minutes)[: len(slot_minutes) - open_count])


def get_capacity(staff: StaffModel, allowance_hours: int) -> int:
    """Return an upper bound on the minutes that can be added to the person."""
    credits = [(minutes, shifts & staff.allowed_shifts) for minutes, shifts in staff.credits]
    step = gcd(*(minutes for minutes, shifts in credits if shifts)) or 1
    unlimited_shifts = staff.allowed_shifts
    capacity = 0
    for limits in staff.overtime_groups:
        remaining = [limit.remaining_minutes for limit in limits]
        free_minutes = sum(max(minutes, 0) for minutes in remaining)
        capacity += max(free_minutes, sum(remaining) + allowance_hours * 60) // step * step
        for limit in limits:
            unlimited_shifts &= ~limit.shifts
    capacity += sum_minutes(credits, unlimited_shifts)
    return min(capacity, sum_minutes(credits, staff.allowed_shifts))
