"""Builders of solver input. Day 0 is Monday, 1 February 2027, in Istanbul."""

from datetime import datetime, timedelta
from uuid import uuid4

from koridor.autofill.problem import HoursLimit, RosterProblem, RosterShift, RosterStaff
from koridor.core.periods import TimeRange

MONTH_START = datetime.fromisoformat("2027-02-01T00:00+03:00")
# Long enough that the number of iterations, not the clock, ends every stage.
NO_TIMEOUT = 10_000


def build_date(day):
    return MONTH_START.date() + timedelta(days=day)


def build_period(day, start_hour, hours):
    start_at = MONTH_START + timedelta(days=day, hours=start_hour)
    return TimeRange(start_at, start_at + timedelta(hours=hours))


def build_shift(day, start_hour=8, *, hours=8, headcount=1, **overrides):
    period = build_period(day, start_hour, hours)
    return RosterShift(**{"id": uuid4(), "period": period, "headcount": headcount} | overrides)


def build_staff(remaining_hours=160, **overrides):
    limits = [HoursLimit(build_period(0, 0, 28 * 24), remaining_hours)]
    return RosterStaff(**{"id": uuid4(), "hours_limits": limits} | overrides)


def build_problem(staff, shifts, **overrides):
    defaults = {
        "time_zone": MONTH_START.tzinfo,
        "min_rest": timedelta(hours=11),
        "max_hours_in_seven_days": 72,
        "overtime_allowance_hours": 0,
    }
    return RosterProblem(shifts=shifts, staff=staff, **defaults | overrides)
