"""Half-open time periods. Instants are in UTC, so a difference is elapsed time."""

from collections.abc import Iterable
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from typing import Protocol


class Period(Protocol):
    @property
    def start_at(self) -> datetime: ...

    @property
    def end_at(self) -> datetime: ...


@dataclass(frozen=True)
class TimeRange:
    start_at: datetime
    end_at: datetime


def has_overlap(first: Period, second: Period) -> bool:
    return first.start_at < second.end_at and second.start_at < first.end_at


def has_start_within(period: Period, container: Period) -> bool:
    return container.start_at <= period.start_at < container.end_at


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


def get_overlap_duration(first: Period, second: Period) -> timedelta:
    return max(-get_gap(first, second), timedelta(0))
