"""A month is planned in whole weeks, so it runs to the Sunday of its last week."""

from datetime import date, timedelta
from zoneinfo import ZoneInfo

from koridor.core.local_time import get_dates_range, list_dates
from koridor.core.periods import TimeRange
from koridor.core.public_holidays import find_public_holiday
from koridor.employment.hours import list_month_dates


def is_full_holiday(day: date) -> bool:
    holiday = find_public_holiday(day)
    return holiday is not None and not holiday.is_half_day


def get_week_start(day: date) -> date:
    return day - timedelta(days=day.weekday())


def list_week_starts(start_date: date, end_date: date) -> list[date]:
    return list_dates(get_week_start(start_date), end_date)[::7]


def get_planning_end(month_start: date) -> date:
    return get_week_start(list_month_dates(month_start)[-1]) + timedelta(days=6)


def get_month_range(month_start: date, time_zone: ZoneInfo) -> TimeRange:
    return get_dates_range(month_start, list_month_dates(month_start)[-1], time_zone)
