"""The problem in the form that the search reads: people and shifts by index, sets as bitsets."""

from collections.abc import Callable
from datetime import date

from koridor.autofill.problem import RosterProblem, RosterStaff
from koridor.autofill.search.bitsets import Bitset, build_bitset, list_indexes
from koridor.autofill.search.staff_model import ShiftIndex, StaffModel

# The shifts added to each person, in the order of `RosterModel.staff`.
Roster = list[Bitset]


class RosterModel:
    def __init__(self, problem: RosterProblem) -> None:
        self.problem = problem
        self.index = ShiftIndex(problem)
        self.shifts = self.index.shifts
        self.slot_counts = [shift.open_slot_count for shift in self.shifts]
        max_share = max((staff.duty_share for staff in problem.staff), default=0) or 1
        self.staff = [
            StaffModel(staff, problem, self.index, share=staff.duty_share / max_share)
            for staff in problem.staff
        ]
        # For each shift, the shifts that one person cannot work with it, and itself.
        self.conflicts = [
            self.index.select_near([shift.period], problem.min_rest) for shift in self.shifts
        ]
        # For each shift, the people whom no fixed rule excludes from it.
        self.candidates = self.list_members([staff.allowed_shifts for staff in self.staff])
        # For each shift and qualification, the holders and the number of them that it needs.
        self.requirements = [
            {
                name: (self.select_holders(name, day), count)
                for name, count in shift.missing_qualifications.items()
            }
            for shift, day in zip(self.shifts, self.index.dates, strict=True)
        ]
        self.past_leaders = self.select_staff(lambda staff: staff.has_led)

    def select_staff(self, is_selected: Callable[[RosterStaff], bool]) -> Bitset:
        people = enumerate(self.problem.staff)
        return build_bitset(person for person, staff in people if is_selected(staff))

    def select_holders(self, qualification: str, day: date) -> Bitset:
        return self.select_staff(
            lambda staff: staff.qualifications.get(qualification, date.min) >= day
        )

    def select_conflicts(self, shifts: Bitset) -> Bitset:
        conflicts = 0
        while shifts:
            shift = shifts.bit_length() - 1
            conflicts |= self.conflicts[shift]
            shifts ^= 1 << shift
        return conflicts

    def list_members(self, roster: Roster) -> list[Bitset]:
        """Return the people that `roster` adds to each shift."""
        members = [0] * len(self.shifts)
        for person, shifts in enumerate(roster):
            for shift in list_indexes(shifts):
                members[shift] |= 1 << person
        return members

    def count_open_slots(self, roster: Roster) -> int:
        return sum(self.slot_counts) - sum(shifts.bit_count() for shifts in roster)

    def get_missing_qualifications(self, shift: int, members: Bitset) -> dict[str, int]:
        return {
            name: missing_count
            for name, (holders, count) in self.requirements[shift].items()
            if (missing_count := count - (members & holders).bit_count()) > 0
        }
