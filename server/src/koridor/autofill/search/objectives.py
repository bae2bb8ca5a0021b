"""What each stage of the search minimises: a cost per person plus a cost per shift."""

from koridor.autofill.search.bitsets import Bitset
from koridor.autofill.search.model import RosterModel
from koridor.autofill.search.staff_model import get_minutes

# Each of the first four outweighs any change that one move makes to those after it.
EMPTY_SHIFT_COST = 10**10
OPEN_SLOT_COST = 10**8
MISSING_QUALIFICATION_COST = 10**6
AVOIDED_SHIFT_COST = 10**4
# Applies to the square of a shift's open slots, which spreads a shortage over the shifts.
SHORTAGE_COST = 100
# Less than moving one shift away from an even spread, so it only breaks ties.
NEW_LEADER_COST = 0.5
OPEN_SLOT_MINUTES = 60


class CoverageObjective:
    """Open minutes. Counting slots would penalise splitting an open long shift into short ones."""

    start_temperature = 120.0
    end_temperature = 40.0

    def __init__(self, model: RosterModel) -> None:
        self.model = model
        self.slot_costs = [get_minutes(shift) + OPEN_SLOT_MINUTES for shift in model.shifts]

    def get_staff_cost(self, _person: int, _shifts: Bitset) -> float:
        return 0

    def get_shift_cost(self, shift: int, members: Bitset) -> float:
        return self.slot_costs[shift] * (self.model.slot_counts[shift] - members.bit_count())


class RequirementObjective:
    """Empty shifts, open slots, qualifications, then day-off requests and pending leave."""

    start_temperature = AVOIDED_SHIFT_COST / 5
    end_temperature = AVOIDED_SHIFT_COST / 12

    def __init__(self, model: RosterModel) -> None:
        self.model = model

    def get_staff_cost(self, person: int, shifts: Bitset) -> float:
        return AVOIDED_SHIFT_COST * (shifts & self.model.staff[person].avoided_shifts).bit_count()

    def get_shift_cost(self, shift: int, members: Bitset) -> float:
        model = self.model
        cost = 0
        if open_count := model.slot_counts[shift] - members.bit_count():
            cost = (OPEN_SLOT_COST + SHORTAGE_COST * open_count) * open_count
            if not members and not model.shifts[shift].assigned_ids:
                cost += EMPTY_SHIFT_COST
        for holders, count in model.requirements[shift].values():
            if (missing_count := count - (members & holders).bit_count()) > 0:
                cost += MISSING_QUALIFICATION_COST * missing_count
        return cost


class FairnessObjective:
    """The requirements, then even workloads, then a past leader on each shift that needs one."""

    start_temperature = 2.0
    end_temperature = 0.15

    def __init__(self, model: RosterModel) -> None:
        self.model = model
        self.requirements = RequirementObjective(model)

    def get_staff_cost(self, person: int, shifts: Bitset) -> float:
        imbalance = self.model.staff[person].get_imbalance(shifts)
        return self.requirements.get_staff_cost(person, shifts) + imbalance

    def get_shift_cost(self, shift: int, members: Bitset) -> float:
        cost = self.requirements.get_shift_cost(shift, members)
        if members & self.model.past_leaders or self.model.shifts[shift].has_leader:
            return cost
        return cost + NEW_LEADER_COST


Objective = CoverageObjective | RequirementObjective | FairnessObjective
