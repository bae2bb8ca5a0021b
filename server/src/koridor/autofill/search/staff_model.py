"""One person's rules and workload, as functions of the bitset of shifts added to them."""

from collections import defaultdict
from collections.abc import Callable, Sequence
from dataclasses import dataclass
from datetime import date, timedelta

from koridor.autofill.problem import ExclusionReason, RosterProblem, RosterShift, RosterStaff
from koridor.autofill.search.bitsets import Bitset, build_bitset
from koridor.core.local_time import ONE_DAY
from koridor.core.periods import Period, get_gap, get_total_duration, has_overlap, has_start_within
from koridor.shifts.rules import WINDOW_DAYS

ONE_MINUTE = timedelta(minutes=1)
# Moving a shift away from an even spread costs twice its weight. Hours count in units of eight.
HOURS_WEIGHT = 3 / (8 * 60) ** 2
NIGHTS_WEIGHT = 3
WEEKENDS_WEIGHT = 1
HOLIDAYS_WEIGHT = 1
MIN_SHARE = 0.05

# Shifts grouped by the minutes that each one counts for.
MinuteGroups = list[tuple[int, Bitset]]


@dataclass(frozen=True, slots=True)
class MinuteLimit:
    shifts: Bitset
    remaining_minutes: int


@dataclass(frozen=True, slots=True)
class WindowLimit(MinuteLimit):
    """Seven consecutive dates, of which one must stay free."""

    # The shifts that start on each date on which the person holds none.
    free_dates: Sequence[Bitset]

    def has_free_date(self, shifts: Bitset) -> bool:
        return shifts.bit_count() < len(self.free_dates) or not all(
            shifts & date_shifts for date_shifts in self.free_dates
        )


class ShiftIndex:
    """The problem's shifts in order of start. A shift's position is its index in a bitset."""

    def __init__(self, problem: RosterProblem) -> None:
        self.shifts = sorted(problem.shifts, key=lambda shift: shift.period.start_at)
        self.dates = [
            shift.period.start_at.astimezone(problem.time_zone).date() for shift in self.shifts
        ]
        self.nights = self.select_shifts(lambda shift: shift.is_night)
        self.weekends = self.select_shifts(lambda shift: shift.is_weekend)
        self.holidays = self.select_shifts(lambda shift: shift.is_holiday)
        self.durations = self.group_shifts(get_minutes)
        # The shifts that start in seven consecutive dates, by the first of those dates.
        self.windows: defaultdict[date, Bitset] = defaultdict(int)
        self.shifts_by_date: defaultdict[date, Bitset] = defaultdict(int)
        for index, day in enumerate(self.dates):
            self.shifts_by_date[day] |= 1 << index
            for offset in range(WINDOW_DAYS):
                self.windows[day - offset * ONE_DAY] |= 1 << index

    def select_shifts(self, is_selected: Callable[[RosterShift], bool]) -> Bitset:
        return build_bitset(index for index, shift in enumerate(self.shifts) if is_selected(shift))

    def select_near(self, periods: Sequence[Period], gap: timedelta) -> Bitset:
        """Select the shifts that are less than `gap` from any of `periods`."""
        return self.select_shifts(
            lambda shift: any(get_gap(shift.period, period) < gap for period in periods)
        )

    def select_starting_in(self, period: Period) -> Bitset:
        return self.select_shifts(lambda shift: has_start_within(shift.period, period))

    def group_shifts(self, get_value: Callable[[RosterShift], int]) -> MinuteGroups:
        groups: defaultdict[int, Bitset] = defaultdict(int)
        for index, shift in enumerate(self.shifts):
            groups[get_value(shift)] |= 1 << index
        return list(groups.items())


def get_minutes(shift: RosterShift) -> int:
    return (shift.period.end_at - shift.period.start_at) // ONE_MINUTE


def sum_minutes(groups: MinuteGroups, shifts: Bitset) -> int:
    total = 0
    for minutes, group in groups:
        total += minutes * (shifts & group).bit_count()
    return total


class StaffModel:
    def __init__(
        self, staff: RosterStaff, problem: RosterProblem, index: ShiftIndex, *, share: float
    ) -> None:
        self.staff = staff
        self.index = index
        self.share = max(share, MIN_SHARE)
        self.night_share = max(share * staff.night_fraction, MIN_SHARE)
        self.balance_minutes = staff.hour_balance * 60
        self.credits = index.group_shifts(self.get_credited_minutes)
        self.windows = build_window_limits(staff, problem, index)
        self.overtime_groups = build_overtime_groups(staff, index)

        self.existing_shifts = index.select_shifts(lambda shift: staff.id in shift.assigned_ids)
        self.allowed_shifts = index.select_shifts(
            lambda shift: shift.open_slot_count > 0 and shift.id not in staff.excluded_shifts
        ) & ~(self.existing_shifts | index.select_near(staff.held_shifts, problem.min_rest))
        self.day_off_shifts = build_bitset(
            position for position, day in enumerate(index.dates) if day in staff.day_off_dates
        )
        self.avoided_shifts = self.day_off_shifts | index.select_shifts(
            lambda shift: any(has_overlap(shift.period, p) for p in staff.pending_leave_periods)
        )

    def get_credited_minutes(self, shift: RosterShift) -> int:
        hours = self.staff.credited_hours.get(shift.id)
        return get_minutes(shift) if hours is None else round(hours * 60)

    def get_overtime_minutes(self, shifts: Bitset) -> int:
        """Return the allowance that `shifts` need. Overtime with no added shift needs none."""
        overtime = 0
        for limits in self.overtime_groups:
            excess = added_excess = 0
            for limit in limits:
                minutes = sum_minutes(self.credits, shifts & limit.shifts)
                if minutes > limit.remaining_minutes:
                    excess += minutes - limit.remaining_minutes
                    added_excess += minutes
            if added_excess and excess > overtime:
                overtime = excess
        return overtime

    def find_exceeded_limit(
        self, shifts: Bitset, added: Bitset, allowance_minutes: float
    ) -> ExclusionReason | None:
        """Check `shifts`, of which those outside `added` are known to be within the limits."""
        if not added:
            return None
        durations = self.index.durations
        for window in self.windows:
            if not window.shifts & added:
                continue
            window_shifts = shifts & window.shifts
            if sum_minutes(durations, window_shifts) > window.remaining_minutes:
                return ExclusionReason.SEVEN_DAY_HOURS
            if not window.has_free_date(window_shifts):
                return ExclusionReason.CONSECUTIVE_DAYS
        if self.get_overtime_minutes(shifts) > allowance_minutes:
            return ExclusionReason.OVERTIME
        return None

    def get_imbalance(self, shifts: Bitset) -> float:
        """The sum of these squares over everyone is least when the totals are even."""
        staff, index = self.staff, self.index
        balance = self.balance_minutes + sum_minutes(self.credits, shifts)
        nights = staff.night_count + (shifts & index.nights).bit_count()
        weekends = staff.weekend_count + (shifts & index.weekends).bit_count()
        holidays = staff.holiday_count + (shifts & index.holidays).bit_count()
        return (
            HOURS_WEIGHT * balance * balance
            + NIGHTS_WEIGHT * nights * nights / self.night_share
            + (WEEKENDS_WEIGHT * weekends * weekends + HOLIDAYS_WEIGHT * holidays * holidays)
            / self.share
        )


def build_window_limits(
    staff: RosterStaff, problem: RosterProblem, index: ShiftIndex
) -> list[WindowLimit]:
    held = [(p.start_at.astimezone(problem.time_zone).date(), p) for p in staff.held_shifts]
    held_dates = {day for day, _ in held}
    max_minutes = round(problem.max_hours_in_seven_days * 60)
    limits = []
    for first_date, shifts in index.windows.items():
        periods = [period for day, period in held if 0 <= (day - first_date).days < WINDOW_DAYS]
        remaining_minutes = max_minutes - get_total_duration(periods) // ONE_MINUTE
        dates = (first_date + offset * ONE_DAY for offset in range(WINDOW_DAYS))
        free_dates = [index.shifts_by_date[day] for day in dates if day not in held_dates]
        limits.append(WindowLimit(shifts, remaining_minutes, free_dates))
    return limits


def build_overtime_groups(staff: RosterStaff, index: ShiftIndex) -> list[list[MinuteLimit]]:
    """Return the person's limits, grouped by the allowance that they share."""
    groups: defaultdict[date | int, list[MinuteLimit]] = defaultdict(list)
    for position, limit in enumerate(staff.hours_limits):
        shifts = index.select_starting_in(limit.period)
        minute_limit = MinuteLimit(shifts, round(limit.remaining_hours * 60))
        groups[limit.allowance_group or position].append(minute_limit)
    return list(groups.values())
