"""A person's annual leave, year by year. Nothing is stored, so a correction flows forward."""

from collections.abc import Mapping
from dataclasses import dataclass, field

from koridor.directory.models import CarryOverPolicy
from koridor.leave.schemas import LeaveBalance


@dataclass(frozen=True, kw_only=True)
class Ledger:
    """Each mapping is keyed by year. Days are multiples of 0.5, which a float holds exactly."""

    # An entitlement applies until the next one. The earliest is the first year.
    entitlements: Mapping[int, int]
    # What carries into each year; by default nothing.
    policies: Mapping[int, CarryOverPolicy] = field(default_factory=dict)
    # The opening balance less the first year's entitlement. None until an admin confirms it.
    opening_difference: float | None = None
    adjustments: Mapping[int, float] = field(default_factory=dict)
    used_days: Mapping[int, float] = field(default_factory=dict)
    pending_days: Mapping[int, float] = field(default_factory=dict)

    @property
    def first_year(self) -> int:
        return min(self.entitlements)

    @property
    def opening_days(self) -> float | None:
        if self.opening_difference is None:
            return None
        return self.entitlements[self.first_year] + self.opening_difference

    def get_policy(self, year: int) -> CarryOverPolicy:
        """The first year may include leave taken on paper, so it needs an opening balance."""
        if year == self.first_year + 1 and self.opening_difference is None:
            return CarryOverPolicy.NONE
        return self.policies.get(year, CarryOverPolicy.NONE)


def calculate_ledger(ledger: Ledger, last_year: int) -> list[LeaveBalance]:
    """Return a balance for each year from the first to `last_year`."""
    opening_difference = ledger.opening_difference or 0
    # An opening balance above the entitlement holds older days; one below it, leave already taken.
    carried_days, opening_deduction = max(opening_difference, 0), min(opening_difference, 0)
    entitled_days = 0
    balances = []
    for year in range(ledger.first_year, last_year + 1):
        entitled_days = ledger.entitlements.get(year, entitled_days)
        adjusted_days = ledger.adjustments.get(year, 0) + opening_deduction
        used_days = ledger.used_days.get(year, 0)
        remaining_days = carried_days + entitled_days + adjusted_days - used_days
        balances.append(
            LeaveBalance(
                year=year,
                entitled_days=entitled_days,
                carried_days=carried_days,
                adjusted_days=adjusted_days,
                approved_days=used_days,
                pending_days=ledger.pending_days.get(year, 0),
                remaining_days=remaining_days,
            )
        )
        carried_days = calculate_carry_over(
            ledger.get_policy(year + 1), remaining_days, own_days=entitled_days + adjusted_days
        )
        opening_deduction = 0
    return balances


def calculate_carry_over(
    policy: CarryOverPolicy, remaining_days: float, *, own_days: float
) -> float:
    """The oldest days are used first, so what remains is the year's `own_days` before any older."""
    if policy == CarryOverPolicy.NONE:
        return 0
    if policy == CarryOverPolicy.ONE_YEAR:
        return min(remaining_days, max(own_days, 0))
    return remaining_days
