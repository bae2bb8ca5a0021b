"""Splits one person's shifts, leave and absences into local days."""

from collections.abc import Iterable, Sequence
from dataclasses import dataclass, field
from datetime import date, time, timedelta, tzinfo

from koridor.core.local_time import ONE_HOUR, get_day_range, get_night_duration, is_weekend
from koridor.core.periods import (
    Period,
    TimeRange,
    get_overlap_duration,
    get_total_duration,
    has_overlap,
)
from koridor.core.public_holidays import HALF_DAY_START_TIME, find_public_holiday
from koridor.directory.models import LeaveCounting
from koridor.leave.charges import get_day_weight
from koridor.leave.models import LeaveType


@dataclass
class Attendance:
    # Without the shifts that start on a day of leave or absence.
    shifts: list[Period] = field(default_factory=list)
    leave_types: dict[date, LeaveType] = field(default_factory=dict)
    absence_dates: set[date] = field(default_factory=set)


@dataclass(frozen=True, kw_only=True)
class TimesheetDay:
    hours: float
    night_hours: float
    weekend_hours: float
    holiday_hours: float
    leave_type: LeaveType | None
    leave_days: float
    is_absent: bool


@dataclass(frozen=True)
class TimesheetRow:
    # Empty for an anonymised person.
    full_name: str
    title: str
    days: Sequence[TimesheetDay]


@dataclass(frozen=True)
class Timesheet:
    facility_name: str
    department_name: str
    dates: Sequence[date]
    rows: Sequence[TimesheetRow]


def calculate_day(
    attendance: Attendance, day: date, time_zone: tzinfo, leave_counting: LeaveCounting
) -> TimesheetDay:
    day_range = get_day_range(day, time_zone)
    periods = [
        TimeRange(max(shift.start_at, day_range.start_at), min(shift.end_at, day_range.end_at))
        for shift in attendance.shifts
        if has_overlap(shift, day_range)
    ]
    hours = get_total_duration(periods) / ONE_HOUR
    leave_type = attendance.leave_types.get(day)
    return TimesheetDay(
        hours=hours,
        night_hours=sum_hours(get_night_duration(period, time_zone) for period in periods),
        weekend_hours=hours if is_weekend(day) else 0,
        holiday_hours=calculate_holiday_hours(periods, day, time_zone),
        leave_type=leave_type,
        leave_days=float(get_day_weight(day, leave_counting)) if leave_type else 0,
        # Sick leave that is recorded afterwards overrides the absence.
        is_absent=day in attendance.absence_dates and leave_type is None,
    )


def calculate_holiday_hours(periods: Iterable[Period], day: date, time_zone: tzinfo) -> float:
    holiday = find_public_holiday(day)
    if holiday is None:
        return 0
    start_time = HALF_DAY_START_TIME if holiday.is_half_day else time.min
    holiday_range = get_day_range(day, time_zone, start_time=start_time)
    return sum_hours(get_overlap_duration(period, holiday_range) for period in periods)


def sum_hours(durations: Iterable[timedelta]) -> float:
    return sum(durations, timedelta(0)) / ONE_HOUR
