"""The periods of weeks and shifts."""

from datetime import UTC, date, timedelta, tzinfo
from zoneinfo import ZoneInfo

from koridor.core.local_time import get_dates_range
from koridor.core.periods import Period, TimeRange

MAX_SHIFT_DURATION = timedelta(hours=24)


def get_week_range(week_start: date, time_zone: tzinfo) -> TimeRange:
    return get_dates_range(week_start, week_start + timedelta(days=6), time_zone)


def has_valid_shift_duration(period: Period) -> bool:
    return timedelta(0) < period.end_at - period.start_at <= MAX_SHIFT_DURATION


def move_shift_period(period: Period, offset: timedelta, time_zone: ZoneInfo) -> TimeRange:
    """Move a shift by whole days, keeping its local times.

    If a daylight-saving change would make the duration invalid, the duration is kept instead.
    """
    moved = TimeRange(
        (period.start_at.astimezone(time_zone) + offset).astimezone(UTC),
        (period.end_at.astimezone(time_zone) + offset).astimezone(UTC),
    )
    if has_valid_shift_duration(moved):
        return moved
    return TimeRange(moved.start_at, moved.start_at + (period.end_at - period.start_at))
