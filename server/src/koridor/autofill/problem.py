"""The input and output of the solver. Everything here can be pickled."""

from collections.abc import Mapping, Sequence, Set
from dataclasses import dataclass, field
from datetime import date, timedelta, tzinfo
from enum import StrEnum, auto
from uuid import UUID

from koridor.core.periods import Period
from koridor.shifts.models import ShiftRole


class ExclusionReason(StrEnum):
    """Why a person did not get a shift."""

    LEAVE = auto()
    RESTRICTION = auto()
    OVERLAP = auto()
    REST = auto()
    SEVEN_DAY_HOURS = auto()
    CONSECUTIVE_DAYS = auto()
    OVERTIME = auto()
    # These two only explain why the person did not replace someone who asked for the day off.
    DAY_OFF_REQUEST = auto()
    QUALIFICATION = auto()


@dataclass(frozen=True, kw_only=True)
class RosterShift:
    """A shift that has not started."""

    id: UUID
    period: Period
    headcount: int
    # Existing assignees who will be there, in order of preference as the leader. They may be
    # outside `RosterProblem.staff`.
    assigned_ids: Sequence[UUID] = ()
    # Whether one of `assigned_ids` is the leader.
    has_leader: bool = False
    # The number of holders that the shift needs in addition to `assigned_ids`, by qualification.
    missing_qualifications: Mapping[str, int] = field(default_factory=dict)
    is_night: bool = False
    is_weekend: bool = False
    is_holiday: bool = False

    @property
    def open_slot_count(self) -> int:
        return max(self.headcount - len(self.assigned_ids), 0)


@dataclass(frozen=True)
class HoursLimit:
    """Added shifts that start in `period` total at most `remaining_hours` plus the allowance."""

    period: Period
    # Required hours less the hours already held. It is negative for someone in overtime.
    remaining_hours: float
    # Limits with the same value share one allowance, as a worker's weeks in one month do.
    allowance_group: date | None = None


@dataclass(frozen=True, kw_only=True)
class RosterStaff:
    id: UUID
    # Shifts in any department, from seven days before the first shift to seven after the last.
    held_shifts: Sequence[Period] = ()
    # Shifts that leave, an absence, a restriction or a published shift rules out, by shift id.
    excluded_shifts: Mapping[UUID, ExclusionReason] = field(default_factory=dict)
    # One for each month, or for a worker each week, that the shifts start in.
    hours_limits: Sequence[HoursLimit] = ()
    # What a shift adds to the hours limits and the balance, by shift id, if not its duration.
    credited_hours: Mapping[UUID, float] = field(default_factory=dict)
    day_off_dates: Set[date] = frozenset()
    pending_leave_periods: Sequence[Period] = ()
    # The last valid date of each qualification; `date.max` if it does not expire.
    qualifications: Mapping[str, date] = field(default_factory=dict)
    has_led: bool = False
    # The four totals that are evened out, over the planned dates and the previous two months,
    # with held shifts and without added ones. The balance is hours less required hours.
    hour_balance: float = 0
    night_count: int = 0
    weekend_count: int = 0
    holiday_count: int = 0
    # The three counts are made proportional to this, such as the required hours of those dates.
    duty_share: float = 1
    # The fraction of those dates on which the person could work nights.
    night_fraction: float = 1


@dataclass(frozen=True, kw_only=True)
class RosterProblem:
    shifts: Sequence[RosterShift]
    # The people who may be assigned.
    staff: Sequence[RosterStaff]
    time_zone: tzinfo
    min_rest: timedelta
    max_hours_in_seven_days: float
    # None selects `AllowanceSuggestion.hours`.
    overtime_allowance_hours: int | None = None


@dataclass(frozen=True)
class RosterAssignment:
    shift_id: UUID
    staff_id: UUID
    role: ShiftRole


@dataclass(frozen=True, kw_only=True)
class ShiftShortage:
    """A shift that keeps an open slot or lacks a qualification."""

    shift_id: UUID
    open_slot_count: int
    missing_qualifications: Mapping[str, int]
    # Why each other person cannot be added, by staff id. On a full shift, only holders are listed.
    exclusions: Mapping[UUID, ExclusionReason]


@dataclass(frozen=True, kw_only=True)
class DeniedDayOff:
    staff_id: UUID
    day: date
    shift_id: UUID
    # If True, the person was on the shift before auto-fill, and `exclusions` is empty.
    is_existing_assignment: bool
    # Why each other person cannot take the slot instead, by staff id.
    exclusions: Mapping[UUID, ExclusionReason]


@dataclass(frozen=True)
class AllowanceSuggestion:
    # The smallest allowance found that fills as many slots as an unlimited one.
    hours: int
    # The slots that no allowance fills.
    open_slot_count: int


@dataclass(frozen=True, kw_only=True)
class RosterSolution:
    # New assignments, and existing ones whose person becomes the leader.
    assignments: Sequence[RosterAssignment]
    shortages: Sequence[ShiftShortage]
    denied_days_off: Sequence[DeniedDayOff]
    overtime_allowance_hours: int
    suggestion: AllowanceSuggestion
