"""Builders of solver input. Day 0 is Monday, 1 February 2027, in Istanbul."""

from datetime import datetime, timedelta
from uuid import uuid4

from koridor.autofill.problem import RosterProblem, RosterShift
from koridor.core.periods import TimeRange
from koridor.shifts.rules import StaffSchedule

WEEK_START = datetime.fromisoformat("2027-02-01T00:00+03:00")


def build_period(day, start_hour, hours):
    start_at = WEEK_START + timedelta(days=day, hours=start_hour)
    return TimeRange(start_at, start_at + timedelta(hours=hours))


def build_shift(day, start_hour=8, *, hours=8, headcount=1, **overrides):
    return RosterShift(uuid4(), build_period(day, start_hour, hours), headcount, **overrides)


def build_schedule(weekly_hours=45, *, min_rest_hours=11, **overrides):
    defaults = {"staff_id": uuid4(), "leave_periods": [], "external_shifts": [], "week_shifts": {}}
    return StaffSchedule(
        week_range=build_period(0, 0, 168),
        min_rest=timedelta(hours=min_rest_hours),
        weekly_limit=timedelta(hours=weekly_hours),
        **defaults | overrides,
    )


def build_problem(schedules, shifts, **overrides):
    schedules_by_id = {schedule.staff_id: schedule for schedule in schedules}
    return RosterProblem(shifts, schedules_by_id, WEEK_START.tzinfo, **overrides)
