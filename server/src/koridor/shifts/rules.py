"""The scheduling rules, as pure functions. An overlap is an error; the rest are warnings."""

from collections.abc import Iterable, Iterator, Mapping, Sequence
from dataclasses import dataclass
from datetime import timedelta
from itertools import islice
from uuid import UUID

from koridor.core.errors import ConflictError
from koridor.core.periods import (
    Period,
    TimeRange,
    get_total_duration,
    has_overlap,
    has_start_within,
)
from koridor.shifts.errors import ShiftErrorCode
from koridor.shifts.models import ShiftRole
from koridor.shifts.schemas import (
    ShiftOverlap,
    ShiftRead,
    ShiftWarning,
    ShiftWarningConfirmation,
    ShiftWarningKind,
)

MAX_LISTED_OVERLAPS = 2000


@dataclass(kw_only=True)
class StaffSchedule:
    """One person's commitments and limits in and around one week."""

    staff_id: UUID
    week_range: Period
    min_rest: timedelta
    weekly_limit: timedelta
    leave_periods: Sequence[Period]
    # Working and published shifts of other weeks and departments. Two copies of one may overlap.
    external_shifts: Sequence[Period]
    # The person's shifts in the week's working copy, by shift id.
    week_shifts: dict[UUID, Period]

    def list_other_shifts(self, shift_id: UUID) -> list[Period]:
        siblings = [period for key, period in self.week_shifts.items() if key != shift_id]
        return [*self.external_shifts, *siblings]

    def list_overlapping_shifts(self, shift_id: UUID, period: Period) -> list[Period]:
        return [other for other in self.list_other_shifts(shift_id) if has_overlap(period, other)]

    def is_on_leave(self, period: Period) -> bool:
        return any(has_overlap(period, leave) for leave in self.leave_periods)

    def has_short_rest(self, shift_id: UUID, period: Period) -> bool:
        padded_period = TimeRange(period.start_at - self.min_rest, period.end_at + self.min_rest)
        return bool(self.list_overlapping_shifts(shift_id, padded_period))

    def get_weekly_duration(self) -> timedelta:
        shifts = [*self.external_shifts, *self.week_shifts.values()]
        return get_total_duration(
            shift for shift in shifts if has_start_within(shift, self.week_range)
        )


def has_leader(shift: ShiftRead) -> bool:
    return any(member.role == ShiftRole.LEADER for member in shift.assignments)


def find_overlaps(schedule: StaffSchedule, shift_ids: Iterable[UUID]) -> Iterator[ShiftOverlap]:
    """Check `shift_ids`, which are keys of `schedule.week_shifts`."""
    for shift_id in shift_ids:
        for other in schedule.list_overlapping_shifts(shift_id, schedule.week_shifts[shift_id]):
            yield ShiftOverlap(
                shift_id=shift_id,
                staff_id=schedule.staff_id,
                start_at=other.start_at,
                end_at=other.end_at,
            )


def find_warnings(schedule: StaffSchedule, shift_ids: Sequence[UUID]) -> list[ShiftWarning]:
    """Check `shift_ids`, which are keys of `schedule.week_shifts`."""
    periods = schedule.week_shifts
    is_over_limit = schedule.get_weekly_duration() > schedule.weekly_limit
    shift_ids_by_kind = {
        ShiftWarningKind.LEAVE: [key for key in shift_ids if schedule.is_on_leave(periods[key])],
        ShiftWarningKind.REST: [
            key for key in shift_ids if schedule.has_short_rest(key, periods[key])
        ],
        ShiftWarningKind.WEEKLY_HOURS: list(shift_ids) if is_over_limit else [],
    }
    return [
        ShiftWarning(staff_id=schedule.staff_id, kind=kind, shift_ids=affected_ids)
        for kind, affected_ids in shift_ids_by_kind.items()
        if affected_ids
    ]


def check_schedules(
    schedules: Mapping[UUID, StaffSchedule], shift_ids_by_staff: Mapping[UUID, Sequence[UUID]]
) -> list[ShiftWarning]:
    """Raise an error that lists the overlaps of the given shifts, or return their warnings."""
    all_overlaps = (
        overlap
        for staff_id, shift_ids in shift_ids_by_staff.items()
        for overlap in find_overlaps(schedules[staff_id], shift_ids)
    )
    if overlaps := list(islice(all_overlaps, MAX_LISTED_OVERLAPS)):
        raise ConflictError(
            ShiftErrorCode.SHIFT_OVERLAP,
            f"shift {overlaps[0].shift_id} overlaps another shift of staff {overlaps[0].staff_id}",
            clashes=overlaps,
        )
    return [
        warning
        for staff_id, shift_ids in shift_ids_by_staff.items()
        for warning in find_warnings(schedules[staff_id], shift_ids)
    ]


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
