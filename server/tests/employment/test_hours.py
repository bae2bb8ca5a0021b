from datetime import date, datetime, time, timedelta
from zoneinfo import ZoneInfo

import pytest

from koridor.core.local_time import list_dates
from koridor.core.periods import TimeRange
from koridor.employment.history import EmploymentHistory, Terms
from koridor.employment.hours import MonthHours, calculate_month_hours, calculate_paid_hours

ISTANBUL = ZoneInfo("Europe/Istanbul")
FEBRUARY, MARCH, APRIL = (date(2027, month, 1) for month in (2, 3, 4))
CIVIL_SERVANT = Terms(employment_type="civil_servant", weekly_hours=40)
WORKER = Terms(employment_type="worker", weekly_hours=45)
WORKER_MARCH_DAYS = [1, 2, 4, 5, 8, 9, 11, 12, 15, 16, 17, 19, 20, 22, 23, 25, 26, 29, 31]


def build_shifts(month_start, days, hours):
    starts = (datetime.combine(month_start.replace(day=day), time(8), ISTANBUL) for day in days)
    return [TimeRange(start_at, start_at + timedelta(hours=hours)) for start_at in starts]


def calculate_hours(periods, month_start, shifts, leave_dates=()):
    history = EmploymentHistory(periods)
    return calculate_month_hours(history, month_start, shifts, set(leave_dates), ISTANBUL)


def test_civil_servant_with_annual_leave_in_february():
    shifts = build_shifts(FEBRUARY, [1, 4, 15, 18, 21, 24, 27], hours=24)
    leave_dates = list_dates(date(2027, 2, 8), date(2027, 2, 12))

    hours = calculate_hours([CIVIL_SERVANT], FEBRUARY, shifts, leave_dates)

    assert hours == MonthHours(required=120, worked=168, excess=48)


def test_civil_servant_with_holidays_and_sick_leave_in_march():
    shifts = build_shifts(MARCH, [2, 5, 9, 13, 16, 19, 26, 29], hours=24)

    hours = calculate_hours([CIVIL_SERVANT], MARCH, shifts, [date(2027, 3, 22), date(2027, 3, 23)])

    assert hours == MonthHours(required=141, worked=192, excess=51)


def test_worker_has_weekly_and_daily_excess_in_february():
    days = [1, 2, 3, 5, 6, 8, 9, 11, 12, 15, 17, 19, 22, 24]
    shifts = build_shifts(FEBRUARY, days, hours=12) + build_shifts(FEBRUARY, [26], hours=16)

    hours = calculate_hours([WORKER], FEBRUARY, shifts)

    assert (hours.worked, hours.excess) == (161.5, 11)


def test_worker_excess_in_march_omits_the_week_that_ends_in_april():
    hours = calculate_hours([WORKER], MARCH, build_shifts(MARCH, WORKER_MARCH_DAYS, hours=12))

    assert (hours.worked, hours.excess) == (199.5, 7.5)


def test_week_that_ends_in_april_includes_its_march_shifts():
    shifts = build_shifts(MARCH, [29, 31], hours=12) + build_shifts(APRIL, [1, 2, 4], hours=12)

    hours = calculate_hours([WORKER], APRIL, shifts)

    assert (hours.worked, hours.excess) == (31.5, 7.5)


def test_hour_above_both_limits_counts_once():
    shifts = build_shifts(FEBRUARY, [1, 3, 5, 7], hours=16)

    assert calculate_hours([WORKER], FEBRUARY, shifts).excess == 14


def test_required_hours_begin_on_the_start_date():
    terms = Terms(employment_type="civil_servant", weekly_hours=35, start_date=date(2027, 2, 22))

    assert calculate_hours([terms], FEBRUARY, []).required == 35


def test_each_day_requires_the_hours_that_applied_on_it():
    reduced = Terms(valid_from=date(2027, 2, 15), employment_type="civil_servant", weekly_hours=20)

    assert calculate_hours([CIVIL_SERVANT, reduced], FEBRUARY, []).required == 120


@pytest.mark.parametrize(
    ("hours", "expected_hours"), [(0, 0), (4, 3.75), (7.5, 7), (8, 7), (11, 10), (12, 10.5)]
)
def test_worker_break_is_deducted(hours, expected_hours):
    assert calculate_paid_hours(timedelta(hours=hours), "worker") == expected_hours
