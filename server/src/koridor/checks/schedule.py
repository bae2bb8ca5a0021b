"""When a template's occurrences open and close. Pure functions of local time."""

from calendar import monthrange
from collections.abc import Sequence
from datetime import date, datetime, time, timedelta, tzinfo
from itertools import pairwise

from koridor.checks.schemas import MonthlySchedule, Schedule, ShiftSchedule, WeeklySchedule
from koridor.core.local_time import ONE_DAY, convert_local_time, list_dates
from koridor.core.periods import TimeRange
from koridor.core.public_holidays import find_public_holiday
from koridor.shifts.models import ShiftType

# Far enough past the last window to find the start that closes it.
MAX_GAPS = {"weekly": timedelta(days=8), "monthly": timedelta(days=32), "shifts": ONE_DAY}


def list_windows(
    schedule: Schedule,
    shift_types: Sequence[ShiftType],
    time_zone: tzinfo,
    *,
    after: datetime,
    until: datetime,
) -> list[TimeRange]:
    """List the windows that open in (`after`, `until`]. Each ends by the start of the next."""
    last_day = (until + MAX_GAPS[schedule.kind]).astimezone(time_zone).date()
    days = list_dates(after.astimezone(time_zone).date(), last_day)
    if isinstance(schedule, ShiftSchedule):
        selected_types = [entry for entry in shift_types if entry.id in schedule.shift_type_ids]
        windows = list_shift_windows(selected_types, days, time_zone)
    else:
        start_time = time.fromisoformat(schedule.start_time)
        starts = [
            convert_local_time(day, start_time, time_zone)
            for day in days
            if is_scheduled_day(schedule, day)
        ]
        windows = [TimeRange(start_at, end_at) for start_at, end_at in pairwise(starts)]
    return [window for window in windows if after < window.start_at <= until]


def is_scheduled_day(schedule: WeeklySchedule | MonthlySchedule, day: date) -> bool:
    if isinstance(schedule, WeeklySchedule):
        return day.weekday() in schedule.weekdays
    return day.day == min(schedule.day, monthrange(day.year, day.month)[1])


def list_shift_windows(
    shift_types: Sequence[ShiftType], days: Sequence[date], time_zone: tzinfo
) -> list[TimeRange]:
    """Shifts that start together share one window, which lasts as long as the longest."""
    ends_by_start: dict[datetime, datetime] = {}
    for day in days:
        for shift_type in (entry for entry in shift_types if is_staffed(entry, day)):
            end_day = day if shift_type.end_time > shift_type.start_time else day + ONE_DAY
            start_at = convert_local_time(day, shift_type.start_time, time_zone)
            end_at = convert_local_time(end_day, shift_type.end_time, time_zone)
            # A shift inside the hour that daylight saving time skips has no duration.
            if end_at > start_at:
                ends_by_start[start_at] = max(end_at, ends_by_start.get(start_at, end_at))
    starts = sorted(ends_by_start)
    return [
        TimeRange(start_at, min([ends_by_start[start_at], *starts[index + 1 : index + 2]]))
        for index, start_at in enumerate(starts)
    ]


def is_staffed(shift_type: ShiftType, day: date) -> bool:
    holiday = find_public_holiday(day)
    if holiday is not None and not holiday.is_half_day:
        return shift_type.holiday_headcount > 0
    return shift_type.weekday_headcounts[day.weekday()] > 0
