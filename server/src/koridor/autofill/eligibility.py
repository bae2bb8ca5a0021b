"""Whether one more shift fits a person's schedule. Auto-fill and cover never break a rule."""

from datetime import timedelta
from enum import StrEnum, auto
from uuid import UUID

from koridor.core.periods import Period
from koridor.shifts.rules import StaffSchedule


class ScheduleConflict(StrEnum):
    OVERLAP = auto()
    LEAVE = auto()
    REST = auto()
    WEEKLY_HOURS = auto()


def get_remaining_duration(schedule: StaffSchedule) -> timedelta:
    return schedule.weekly_limit - schedule.get_weekly_duration()


def find_conflict(
    schedule: StaffSchedule, shift_id: UUID, period: Period
) -> ScheduleConflict | None:
    """Return the first rule that adding the shift to `schedule` would break."""
    if shift_id in schedule.week_shifts or schedule.list_overlapping_shifts(shift_id, period):
        return ScheduleConflict.OVERLAP
    if schedule.is_on_leave(period):
        return ScheduleConflict.LEAVE
    if schedule.has_short_rest(shift_id, period):
        return ScheduleConflict.REST
    if period.end_at - period.start_at > get_remaining_duration(schedule):
        return ScheduleConflict.WEEKLY_HOURS
    return None
