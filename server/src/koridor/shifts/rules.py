"""The rules about people, which assigning, copying, auto-fill and cover share. No I/O.

An overlap rejects an edit. Any other conflict is a warning that a manager can confirm.
"""

from bisect import bisect_left
from collections import defaultdict
from collections.abc import Collection, Iterable, Iterator, Mapping, Sequence, Set
from dataclasses import dataclass, field, replace
from datetime import date, datetime, timedelta, tzinfo
from itertools import islice
from typing import Protocol, Self
from uuid import UUID

from koridor.core.errors import ConflictError
from koridor.core.local_time import get_night_duration, is_weekend
from koridor.core.periods import Period, get_total_duration, has_overlap, has_start_within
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
WINDOW_DAYS = 7
# A day more than a window, since the rules count local dates.
NEARBY_DISTANCE = timedelta(days=WINDOW_DAYS + 1)
CONFLICTS_BY_SEVERITY = list(ScheduleConflict)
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
    # The rest describe the stored copy that the shift was loaded from.
    week_id: UUID | None = None
    is_published: bool = False
    department_id: UUID | None = None
    # If True, the period is the one on the timesheet, from a handover or a correction.
    has_worked_hours: bool = False
    # False for the part that the person worked before handing the shift over.
    is_assigned: bool = True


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

    def omit_published_copies(self, week_ids: Collection[UUID]) -> Self:
        return replace(self, shifts=[s for s in self.shifts if not is_published_in(s, week_ids)])

    def list_distinct_shifts(self) -> list[ScheduledShift]:
        """Return one copy of each shift: the working one, if there are two."""
        published_first = sorted(self.shifts, key=lambda shift: not shift.is_published)
        return list({shift.id: shift for shift in published_first}.values())


def is_published_in(shift: ScheduledShift, week_ids: Collection[UUID | None]) -> bool:
    """If True, publishing the working copies of `week_ids` replaces `shift`."""
    return shift.is_published and shift.is_assigned and shift.week_id in week_ids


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


def find_window_conflicts(
    schedule: StaffSchedule, shifts_by_date: Mapping[date, Sequence[Period]]
) -> defaultdict[date, set[ScheduleConflict]]:
    """Map each date to the rules that are broken in some seven consecutive dates around it."""
    conflicts_by_date = defaultdict(set)
    dates = sorted(shifts_by_date)
    # The fullest window can be moved until it begins on a date with a shift.
    for index, first_date in enumerate(dates):
        window = dates[index : bisect_left(dates, first_date + timedelta(days=WINDOW_DAYS))]
        duration = get_total_duration(shift for day in window for shift in shifts_by_date[day])
        for day in window:
            if duration > schedule.max_duration_in_7_days:
                conflicts_by_date[day].add(ScheduleConflict.WEEKLY_HOURS)
            if len(window) == WINDOW_DAYS:
                conflicts_by_date[day].add(ScheduleConflict.CONSECUTIVE_DAYS)
    return conflicts_by_date


def find_rest_conflicts(
    shift: Period, shifts: Iterable[Period], min_rest: timedelta
) -> set[ScheduleConflict]:
    start_at, end_at = shift.start_at - min_rest, shift.end_at + min_rest
    others = [s for s in shifts if s.start_at < end_at and start_at < s.end_at and s is not shift]
    if any(has_overlap(shift, other) for other in others):
        return {ScheduleConflict.OVERLAP}
    return {ScheduleConflict.REST} if others else set()


def find_conflicts_by_shift(
    schedule: StaffSchedule, shifts: Collection[IdentifiedPeriod]
) -> dict[UUID, set[ScheduleConflict]]:
    """Return the rules that each of `shifts` breaks if the person holds all of them."""
    conflicts = {shift.id: find_range_conflicts(schedule, shift) for shift in shifts}
    earliest = min(shift.start_at for shift in shifts) - NEARBY_DISTANCE
    latest = max(shift.start_at for shift in shifts) + NEARBY_DISTANCE
    others = [
        s for s in schedule.shifts if earliest < s.start_at < latest and s.id not in conflicts
    ]
    held_shifts = [*shifts, *others]
    shifts_by_date = defaultdict(list)
    for shift in held_shifts:
        shifts_by_date[shift.start_at.astimezone(schedule.time_zone).date()].append(shift)
    window_conflicts = find_window_conflicts(schedule, shifts_by_date)
    for shift in shifts:
        conflicts[shift.id].update(
            find_rest_conflicts(shift, held_shifts, schedule.min_rest),
            window_conflicts[shift.start_at.astimezone(schedule.time_zone).date()],
        )
    return conflicts


def list_conflicts(schedule: StaffSchedule, shift: IdentifiedPeriod) -> list[ScheduleConflict]:
    """Return the rules that holding `shift` breaks, the most severe first."""
    conflicts = find_conflicts_by_shift(schedule, [shift])[shift.id]
    return sorted(conflicts, key=CONFLICTS_BY_SEVERITY.index)


def find_conflict(schedule: StaffSchedule, shift: IdentifiedPeriod) -> ScheduleConflict | None:
    """Return the most severe hard rule that holding `shift` breaks. A day-off request is soft."""
    conflicts = list_conflicts(schedule, shift)
    return next((c for c in conflicts if c != ScheduleConflict.DAY_OFF_REQUEST), None)


def find_overlaps(
    schedule: StaffSchedule, shifts: Sequence[ScheduledShift]
) -> Iterator[ShiftOverlap]:
    """Weeks are published one by one, so the published copy of any other week counts too."""
    shift_ids = {shift.id for shift in shifts}
    held_shifts = [*shifts, *(other for other in schedule.shifts if other.id not in shift_ids)]
    for shift in shifts:
        periods = {
            (other.start_at, other.end_at)
            for other in held_shifts
            if has_overlap(shift, other)
            and other is not shift
            and not is_published_in(other, [shift.week_id])
        }
        for start_at, end_at in sorted(periods):
            yield ShiftOverlap(
                shift_id=shift.id, staff_id=schedule.staff_id, start_at=start_at, end_at=end_at
            )


def group_warnings(
    staff_id: UUID, conflicts_by_shift: Mapping[UUID, Set[ScheduleConflict]]
) -> list[ShiftWarning]:
    return [
        ShiftWarning(staff_id=staff_id, kind=kind, shift_ids=shift_ids)
        for kind in CONFLICTS_BY_SEVERITY
        if (shift_ids := [key for key, kinds in conflicts_by_shift.items() if kind in kinds])
    ]


def check_schedules(
    schedules: Mapping[UUID, StaffSchedule],
    shifts_by_staff: Mapping[UUID, Sequence[ScheduledShift]],
    edited_week_ids: Collection[UUID],
) -> list[ShiftWarning]:
    """Give each person their shifts, and raise an error for overlaps or return the warnings."""
    all_overlaps = (
        overlap
        for staff_id, shifts in shifts_by_staff.items()
        for overlap in find_overlaps(schedules[staff_id], shifts)
    )
    if overlaps := list(islice(all_overlaps, MAX_LISTED_OVERLAPS)):
        raise ConflictError(
            ShiftErrorCode.SHIFT_OVERLAP,
            f"shift {overlaps[0].shift_id} overlaps another shift of staff {overlaps[0].staff_id}",
            clashes=overlaps,
        )
    warnings = []
    for staff_id, shifts in shifts_by_staff.items():
        schedule = schedules[staff_id].omit_published_copies(edited_week_ids)
        warnings += group_warnings(staff_id, find_conflicts_by_shift(schedule, shifts))
    return warnings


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
