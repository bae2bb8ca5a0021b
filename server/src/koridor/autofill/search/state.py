"""A roster under search. It never breaks a hard rule."""

from collections.abc import Sequence

from koridor.autofill.search.bitsets import Bitset, build_bitset, list_indexes
from koridor.autofill.search.model import Roster, RosterModel
from koridor.autofill.search.objectives import Objective

# The new shifts of one person, or of two who exchange shifts. It may exceed only limits.
Move = Sequence[tuple[int, Bitset]]


class SearchState:
    def __init__(
        self, model: RosterModel, objective: Objective, roster: Roster, *, allowance_hours: float
    ) -> None:
        self.model = model
        self.objective = objective
        self.allowance_minutes = allowance_hours * 60
        self.roster = list(roster)
        self.members = model.list_members(roster)
        self.staff_costs = [objective.get_staff_cost(*entry) for entry in enumerate(roster)]
        self.shift_costs = [objective.get_shift_cost(*entry) for entry in enumerate(self.members)]
        self.cost = sum(self.staff_costs) + sum(self.shift_costs)
        self.fillable_shifts = build_bitset(
            shift for shift, people in enumerate(model.candidates) if people
        )
        self.open_shifts = build_bitset(filter(self.is_open, list_indexes(self.fillable_shifts)))

    def is_open(self, shift: int) -> bool:
        return self.members[shift].bit_count() < self.model.slot_counts[shift]

    def is_within_limits(self, person: int, shifts: Bitset) -> bool:
        added = shifts & ~self.roster[person]
        staff = self.model.staff[person]
        return staff.find_exceeded_limit(shifts, added, self.allowance_minutes) is None

    def try_move(self, move: Move, max_increase: float) -> bool:
        """Apply `move` if it raises the cost by at most `max_increase` and exceeds no limit."""
        objective = self.objective
        increase = 0.0
        staff_costs = []
        for person, shifts in move:
            staff_costs.append(cost := objective.get_staff_cost(person, shifts))
            increase += cost - self.staff_costs[person]
        changed_shifts = self.roster[move[0][0]] ^ move[0][1]
        toggled_people = 1 << move[0][0] | 1 << move[-1][0]
        shift_indexes = list_indexes(changed_shifts)
        # No cost is negative, so most moves are rejected before the shifts' new costs are known.
        for shift in shift_indexes:
            increase -= self.shift_costs[shift]
        if increase > max_increase:
            return False
        shift_costs = [
            objective.get_shift_cost(shift, self.members[shift] ^ toggled_people)
            for shift in shift_indexes
        ]
        increase += sum(shift_costs)
        if increase > max_increase or not all(self.is_within_limits(*entry) for entry in move):
            return False

        self.cost += increase
        for (person, shifts), cost in zip(move, staff_costs, strict=True):
            self.roster[person] = shifts
            self.staff_costs[person] = cost
        self.open_shifts &= ~changed_shifts
        for shift, cost in zip(shift_indexes, shift_costs, strict=True):
            self.members[shift] ^= toggled_people
            self.shift_costs[shift] = cost
            self.open_shifts |= self.is_open(shift) << shift
        return True
