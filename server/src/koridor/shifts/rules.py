"""The rules about people, which assigning, copying, auto-fill and cover share. No I/O.

An overlap rejects an edit. Any other conflict is a warning that a manager can confirm.
"""

from collections.abc import Collection, Iterable, Iterator, Mapping, Sequence
from dataclasses import dataclass, field, replace
from datetime import datetime, timedelta, tzinfo
from itertools import islice
from typing import Protocol, Self
from uuid import UUID

from koridor.core.errors import ConflictError
from koridor.core.local_time import get_night_duration, is_weekend
from koridor.core.periods import Period, get_gap, get_total_duration, has_overlap, has_start_within
from koridor.shifts.errors import ShiftErrorCode
from koridor.shifts.models import ShiftRole
from koridor.shifts.schemas import (
    ScheduleConflict,
    ShiftOverlap,
    ShiftRead,
    ShiftWarning,
    ShiftWarningConfirmation,
    UnavailabilityKind,
    UnavailableRange,
)

MAX_LISTED_OVERLAPS = 2000
# An evening shift of 16:00–24:00 has exactly this much night time and is not a night shift.
NIGHT_SHIFT_THRESHOLD = timedelta(hours=4)
# The person will not be there, so their slot is open and they cannot lead.
ABSENT_CONFLICTS = frozenset(
    {ScheduleConflict.LEAVE, ScheduleConflict.ABSENCE, ScheduleConflict.UNAVAILABLE}
)
CONFLICTS_BY_RANGE_KIND = {
    UnavailabilityKind.LEAVE: ScheduleConflict.LEAVE,
    UnavailabilityKind.ABSENCE: ScheduleConflict.ABSENCE,
    UnavailabilityKind.NOT_ROSTERED: ScheduleConflict.RESTRICTION,
    UnavailabilityKind.NO_NIGHTS: ScheduleConflict.RESTRICTION,
    UnavailabilityKind.NO_WEEKENDS: ScheduleConflict.RESTRICTION,
    UnavailabilityKind.DAY_OFF_REQUEST: ScheduleConflict.DAY_OFF_REQUEST,
}


class IdentifiedPeriod(Period, Protocol):
    @property
    def id(self) -> UUID: ...


@dataclass(frozen=True)
class ScheduledShift:
    id: UUID
    start_at: datetime
    end_at: datetime
    # Both describe the stored copy that the shift was loaded from.
    week_id: UUID | None = None
    is_published: bool = False


@dataclass(kw_only=True)
class StaffSchedule:
    """One person's commitments and limits."""

    staff_id: UUID
    time_zone: tzinfo
    min_rest: timedelta
    max_duration_in_7_days: timedelta
    # In any week and department. The working and published copies of a shift share its id.
    shifts: list[ScheduledShift] = field(default_factory=list)
    # Leave, absences, restrictions and day-off requests.
    ranges: list[UnavailableRange] = field(default_factory=list)
    # If True, the reader may learn from `ranges` only that the person is unavailable for a shift.
    is_masked: bool = False

    def replace_shifts(
        self, *, removed_ids: Collection[UUID] = (), added: Iterable[IdentifiedPeriod] = ()
    ) -> Self:
        """Return a copy. An added shift replaces every copy that has its id."""
        new_shifts = [ScheduledShift(shift.id, shift.start_at, shift.end_at) for shift in added]
        replaced_ids = {*removed_ids, *(shift.id for shift in new_shifts)}
        kept_shifts = [shift for shift in self.shifts if shift.id not in replaced_ids]
        return replace(self, shifts=kept_shifts + new_shifts)

    def list_other_shifts(self, shift_id: UUID) -> list[ScheduledShift]:
        return [shift for shift in self.shifts if shift.id != shift_id]

    def list_distinct_shifts(self) -> list[ScheduledShift]:
        """Return one copy of each shift: the working one, if there are two."""
        published_first = sorted(self.shifts, key=lambda shift: not shift.is_published)
        return list({shift.id: shift for shift in published_first}.values())


def is_night_shift(period: Period, time_zone: tzinfo) -> bool:
    return get_night_duration(period, time_zone) > NIGHT_SHIFT_THRESHOLD


def is_weekend_shift(period: Period, time_zone: tzinfo) -> bool:
    return is_weekend(period.start_at.astimezone(time_zone))


def has_leader(shift: ShiftRead) -> bool:
    return any(member.role == ShiftRole.LEADER for member in shift.assignments)


def is_ruled_out(period: Period, time_range: UnavailableRange, time_zone: tzinfo) -> bool:
    if not has_overlap(period, time_range):
        return False
    match time_range.kind:
        case UnavailabilityKind.NO_NIGHTS:
            return is_night_shift(period, time_zone)
        case UnavailabilityKind.NO_WEEKENDS:
            return has_start_within(period, time_range) and is_weekend_shift(period, time_zone)
        case UnavailabilityKind.ABSENCE | UnavailabilityKind.DAY_OFF_REQUEST:
            return has_start_within(period, time_range)
        case _:
            return True


def find_range_conflicts(schedule: StaffSchedule, period: Period) -> set[ScheduleConflict]:
    """Return the conflicts that do not depend on the person's other shifts."""
    conflicts = {
        CONFLICTS_BY_RANGE_KIND[time_range.kind]
        for time_range in schedule.ranges
        if is_ruled_out(period, time_range, schedule.time_zone)
    }
    if not schedule.is_masked:
        return conflicts
    conflicts.discard(ScheduleConflict.DAY_OFF_REQUEST)
    return {ScheduleConflict.UNAVAILABLE} if conflicts else set()


def is_absent(schedule: StaffSchedule, period: Period) -> bool:
    return not ABSENT_CONFLICTS.isdisjoint(find_range_conflicts(schedule, period))


def get_max_duration_in_7_days(schedule: StaffSchedule, shift: IdentifiedPeriod) -> timedelta:
    """Total the shifts that start in each seven consecutive dates around `shift`, with it."""
    day = shift.start_at.astimezone(schedule.time_zone).date()
    offsets: list[tuple[int, Period]] = [
        ((other.start_at.astimezone(schedule.time_zone).date() - day).days, other)
        for other in schedule.list_other_shifts(shift.id)
        if abs(other.start_at - shift.start_at) < timedelta(days=8)
    ]
    offsets.append((0, shift))
    # The fullest window can be moved until it begins on a date with a shift.
    return max(
        get_total_duration(other for offset, other in offsets if first <= offset < first + 7)
        for first, _ in offsets
        if -7 < first <= 0
    )


def list_conflicts(schedule: StaffSchedule, shift: IdentifiedPeriod) -> list[ScheduleConflict]:
    """Return the rules that holding `shift` breaks, the most severe first."""
    conflicts = find_range_conflicts(schedule, shift)
    gaps = (get_gap(shift, other) for other in schedule.list_other_shifts(shift.id))
    gap = min(gaps, default=timedelta.max)
    if gap < timedelta(0):
        conflicts.add(ScheduleConflict.OVERLAP)
    elif gap < schedule.min_rest:
        conflicts.add(ScheduleConflict.REST)
    if get_max_duration_in_7_days(schedule, shift) > schedule.max_duration_in_7_days:
        conflicts.add(ScheduleConflict.WEEKLY_HOURS)
    return [conflict for conflict in ScheduleConflict if conflict in conflicts]


def find_conflict(schedule: StaffSchedule, shift: IdentifiedPeriod) -> ScheduleConflict | None:
    """Return the most severe hard rule that holding `shift` breaks. A day-off request is soft."""
    conflicts = list_conflicts(schedule, shift)
    return next((c for c in conflicts if c != ScheduleConflict.DAY_OFF_REQUEST), None)


def find_overlaps(
    schedule: StaffSchedule, shifts: Iterable[IdentifiedPeriod]
) -> Iterator[ShiftOverlap]:
    for shift in shifts:
        periods = {
            (other.start_at, other.end_at)
            for other in schedule.list_other_shifts(shift.id)
            if has_overlap(shift, other)
        }
        for start_at, end_at in sorted(periods):
            yield ShiftOverlap(
                shift_id=shift.id, staff_id=schedule.staff_id, start_at=start_at, end_at=end_at
            )


def find_warnings(
    schedule: StaffSchedule, shifts: Iterable[IdentifiedPeriod]
) -> list[ShiftWarning]:
    conflicts = {shift.id: list_conflicts(schedule, shift) for shift in shifts}
    return [
        ShiftWarning(staff_id=schedule.staff_id, kind=kind, shift_ids=shift_ids)
        for kind in ScheduleConflict
        if (shift_ids := [key for key, kinds in conflicts.items() if kind in kinds])
    ]


def check_schedules(
    schedules: Mapping[UUID, StaffSchedule],
    shifts_by_staff: Mapping[UUID, Sequence[IdentifiedPeriod]],
) -> list[ShiftWarning]:
    """Give each person their shifts, and raise an error for overlaps or return the warnings."""
    final_states = [
        (schedules[staff_id].replace_shifts(added=shifts), shifts)
        for staff_id, shifts in shifts_by_staff.items()
    ]
    all_overlaps = (overlap for state in final_states for overlap in find_overlaps(*state))
    if overlaps := list(islice(all_overlaps, MAX_LISTED_OVERLAPS)):
        raise ConflictError(
            ShiftErrorCode.SHIFT_OVERLAP,
            f"shift {overlaps[0].shift_id} overlaps another shift of staff {overlaps[0].staff_id}",
            clashes=overlaps,
        )
    return [warning for state in final_states for warning in find_warnings(*state)]


def require_confirmed_warnings(
    warnings: Sequence[ShiftWarning], confirmations: Iterable[ShiftWarningConfirmation]
) -> None:
    confirmed_keys = {(entry.staff_id, entry.kind) for entry in confirmations}
    for warning in warnings:
        if (warning.staff_id, warning.kind) not in confirmed_keys:
            raise ConflictError(
                ShiftErrorCode.SHIFT_WARNINGS_UNCONFIRMED,
                f"confirmedWarnings lacks kind '{warning.kind}' for staff {warning.staff_id}",
                warnings=warnings,
            )
