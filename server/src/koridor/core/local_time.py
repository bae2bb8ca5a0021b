"""Local days, nights and weekends. Ranges are in UTC, so daylight saving time is counted."""

from calendar import SATURDAY
from datetime import UTC, date, datetime, time, timedelta, tzinfo

from koridor.core.clock import get_current_time
from koridor.core.periods import Period, TimeRange, get_overlap_duration

ONE_DAY = timedelta(days=1)
ONE_HOUR = timedelta(hours=1)
NIGHT_START = time(20)
NIGHT_END = time(6)


def get_local_date(time_zone: tzinfo) -> date:
    return get_current_time().astimezone(time_zone).date()


def get_month_start(day: date) -> date:
    return day.replace(day=1)


def list_dates(start_date: date, end_date: date) -> list[date]:
    """Return every date from `start_date` to `end_date`, both included."""
    day_count = (end_date - start_date).days + 1
    return [start_date + timedelta(days=offset) for offset in range(day_count)]


def convert_local_time(day: date, local_time: time, time_zone: tzinfo) -> datetime:
    return datetime.combine(day, local_time, time_zone).astimezone(UTC)


def get_day_start(day: date, time_zone: tzinfo) -> datetime:
    """Return local midnight, with its local offset."""
    return datetime.combine(day, time.min, time_zone)


def get_day_range(
    day: date, time_zone: tzinfo, *, start_time: time = time.min, end_time: time = time.min
) -> TimeRange:
    """Return the range from `start_time` on `day` to `end_time` on the next day."""
    return TimeRange(
        convert_local_time(day, start_time, time_zone),
        convert_local_time(day + ONE_DAY, end_time, time_zone),
    )


def get_dates_range(start_date: date, end_date: date, time_zone: tzinfo) -> TimeRange:
    """Return the range of the days from `start_date` to `end_date`, both included."""
    return TimeRange(
        get_day_range(start_date, time_zone).start_at, get_day_range(end_date, time_zone).end_at
    )


def get_night_duration(period: Period, time_zone: tzinfo) -> timedelta:
    """Return the part of `period`, at most 24 hours long, between 20:00 and 06:00 local time."""
    start_day = period.start_at.astimezone(time_zone).date()
    nights = (
        get_day_range(day, time_zone, start_time=NIGHT_START, end_time=NIGHT_END)
        for day in (start_day - ONE_DAY, start_day, start_day + ONE_DAY)
    )
    return sum((get_overlap_duration(period, night) for night in nights), timedelta(0))


def is_weekend(day: date) -> bool:
    return day.weekday() >= SATURDAY
