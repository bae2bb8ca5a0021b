"""Random changes to a roster."""

from random import Random

from koridor.autofill.search.bitsets import Bitset, choose_index, list_indexes
from koridor.autofill.search.state import Move, SearchState

# How many shifts an exchange asks for in return. Two let 24 hours be traded for 16 and 8.
RETURN_COUNTS = (0, 0, 1, 1, 1, 2)


def build_exchange(state: SearchState, random: Random) -> Move | None:
    """Pass a shift between two people, with any shifts in return and all that these displace."""
    model, roster = state.model, state.roster
    giver = int(random.random() * len(roster))
    taker = int(random.random() * len(roster))
    own, other = roster[giver] & ~roster[taker], roster[taker] & ~roster[giver]
    givable = own & model.staff[taker].allowed_shifts
    returnable = other & model.staff[giver].allowed_shifts
    if not givable:
        return None
    exchanged = 1 << choose_index(givable, random)
    if returnable:
        for _ in range(RETURN_COUNTS[int(random.random() * len(RETURN_COUNTS))]):
            exchanged |= 1 << choose_index(returnable, random)

    displaced = exchanged
    while displaced := model.select_conflicts(displaced) & (own | other) & ~exchanged:
        if displaced & ~(givable | returnable):
            return None
        exchanged |= displaced
    return (giver, roster[giver] ^ exchanged), (taker, roster[taker] ^ exchanged)


def build_insertion(state: SearchState, random: Random) -> Move | None:
    """Put someone in an open slot, drop their shifts that prevent it, and use any freed time."""
    model = state.model
    shift = choose_index(state.open_shifts, random)
    candidates = model.candidates[shift] & ~state.members[shift]
    if not candidates:
        return None
    person = choose_index(candidates, random)
    added = 1 << shift
    kept = state.roster[person] & ~model.conflicts[shift]
    while not state.is_within_limits(person, kept | added):
        if not kept:
            return None
        kept ^= 1 << choose_index(kept, random)
    return ((person, add_open_shifts(state, person, kept | added, random)),)


def add_open_shifts(state: SearchState, person: int, shifts: Bitset, random: Random) -> Bitset:
    model = state.model
    available = state.open_shifts & model.staff[person].allowed_shifts & ~shifts
    while available:
        shift = choose_index(available, random)
        if not model.conflicts[shift] & shifts:
            if not state.is_within_limits(person, shifts | 1 << shift):
                break
            shifts |= 1 << shift
        available &= ~(1 << shift)
    return shifts


def fill_open_slots(state: SearchState) -> None:
    """Give each open slot to the person for whom it costs least, one slot per shift in turn."""
    model = state.model
    remaining_shifts = state.open_shifts
    while remaining_shifts := remaining_shifts & state.open_shifts:
        for shift in sorted(list_indexes(remaining_shifts), key=lambda s: get_rank(state, s)):
            if not fill_slot(state, shift, list_indexes(model.candidates[shift])):
                remaining_shifts ^= 1 << shift


def get_rank(state: SearchState, shift: int) -> tuple[int, int]:
    return state.model.candidates[shift].bit_count(), shift


def fill_slot(state: SearchState, shift: int, people: list[int]) -> bool:
    roster, get_cost = state.roster, state.objective.get_staff_cost
    options = sorted(
        (get_cost(person, roster[person] | 1 << shift) - state.staff_costs[person], person)
        for person in people
        if not roster[person] & state.model.conflicts[shift]
    )
    return any(state.try_move([(person, roster[person] | 1 << shift)], 0) for _, person in options)


def reassign_avoided_shifts(state: SearchState) -> None:
    """Pass each shift that a person asked to avoid to anyone who can take it at a lower cost."""
    model, roster = state.model, state.roster
    for giver, staff in enumerate(model.staff):
        for shift in list_indexes(roster[giver] & staff.avoided_shifts):
            for taker in list_indexes(model.candidates[shift]):
                if roster[taker] & model.conflicts[shift]:
                    continue
                move = [(person, roster[person] ^ 1 << shift) for person in (giver, taker)]
                if state.try_move(move, 0):
                    break
