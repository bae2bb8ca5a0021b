"""Half-open time periods. Instants are in UTC, so a difference is elapsed time."""

from collections.abc import Iterable
from dataclasses import dataclass
from datetime import UTC, date, datetime, time, timedelta
from typing import Protocol
from zoneinfo import ZoneInfo

MAX_SHIFT_DURATION = timedelta(hours=24)


class Period(Protocol):
    @property
    def start_at(self) -> datetime: ...

    @property
    def end_at(self) -> datetime: ...


@dataclass(frozen=True)
class TimeRange:
    start_at: datetime
    end_at: datetime


def get_week_range(week_start: date, time_zone: str) -> TimeRange:
    local_start = datetime.combine(week_start, time.min, ZoneInfo(time_zone))
    local_end = local_start + timedelta(weeks=1)
    return TimeRange(local_start.astimezone(UTC), local_end.astimezone(UTC))


def has_overlap(first: Period, second: Period) -> bool:
    return first.start_at < second.end_at and second.start_at < first.end_at


def has_start_within(period: Period, container: Period) -> bool:
    return container.start_at <= period.start_at < container.end_at


def has_valid_shift_duration(period: Period) -> bool:
    return timedelta(0) < period.end_at - period.start_at <= MAX_SHIFT_DURATION


def get_gap(first: Period, second: Period) -> timedelta:
    """Return the time between two periods, in either order. It is negative if they overlap."""
    return max(first.start_at, second.start_at) - min(first.end_at, second.end_at)


def get_total_duration(periods: Iterable[Period]) -> timedelta:
    """Return the duration of the union of `periods`."""
    total = timedelta(0)
    counted_until = datetime.min.replace(tzinfo=UTC)
    for period in sorted(periods, key=lambda period: period.start_at):
        if period.end_at > counted_until:
            total += period.end_at - max(period.start_at, counted_until)
            counted_until = period.end_at
    return total


def move_shift_period(period: Period, offset: timedelta, time_zone: str) -> TimeRange:
    """Move a shift by whole days, keeping its local times.

    If a daylight-saving change would make the duration invalid, the duration is kept instead.
    """
    zone = ZoneInfo(time_zone)
    moved = TimeRange(
        (period.start_at.astimezone(zone) + offset).astimezone(UTC),
        (period.end_at.astimezone(zone) + offset).astimezone(UTC),
    )
    if has_valid_shift_duration(moved):
        return moved
    return TimeRange(moved.start_at, moved.start_at + (period.end_at - period.start_at))
