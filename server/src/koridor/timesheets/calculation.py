"""Turns a month's shifts, leave and absences into timesheet rows."""

from collections.abc import Iterable, Sequence
from dataclasses import dataclass, field
from datetime import date, datetime, time, timedelta, tzinfo
from functools import lru_cache
from typing import NamedTuple
from uuid import UUID

from koridor.core.local_time import (
    ONE_HOUR,
    get_day_range,
    get_night_duration,
    is_weekend,
    list_dates,
)
from koridor.core.periods import Period, TimeRange, get_overlap_duration
from koridor.core.public_holidays import HALF_DAY_START_TIME, find_public_holiday
from koridor.directory.models import EmploymentType
from koridor.employment.history import EmploymentHistory, Terms
from koridor.employment.hours import MonthHours, calculate_month_hours, list_month_dates
from koridor.leave.models import LeaveType

TURKISH_ALPHABET = " abcçdefgğhıijklmnoöpqrsştuüvwxyz"
TURKISH_CASE_FOLDING = str.maketrans("IİÂâÎîÛû", "ıiaaiiuu")


@dataclass(frozen=True)
class WorkedShift:
    shift_id: UUID
    department_id: UUID
    start_at: datetime
    end_at: datetime
    is_corrected: bool
    # False for a published shift that starts on a day of leave or absence, or after deactivation.
    is_counted: bool


@dataclass(frozen=True)
class LeaveDay:
    type: LeaveType
    weight: float


@dataclass
class Attendance:
    """One person's month. `history` is None if the reader sees only their shifts."""

    staff_id: UUID
    # Empty for an anonymised person.
    full_name: str = ""
    title: str = ""
    staff_number: str = ""
    history: EmploymentHistory | None = None
    shifts: list[WorkedShift] = field(default_factory=list)
    leave_days: dict[date, LeaveDay] = field(default_factory=dict)
    absence_dates: set[date] = field(default_factory=set)


class ShiftHours(NamedTuple):
    total: float
    night: float
    weekend: float
    holiday: float


@dataclass(slots=True)
class TimesheetDay:
    hours: float = 0
    night_hours: float = 0
    weekend_hours: float = 0
    holiday_hours: float = 0
    leave_type: LeaveType | None = None
    leave_days: float = 0
    is_absent: bool = False


@dataclass(frozen=True, kw_only=True)
class TimesheetRow:
    staff_id: UUID
    full_name: str
    title: str
    staff_number: str
    days: Sequence[TimesheetDay]
    # Set on one sheet only, that of the person's own department, and covering every department.
    employment_type: EmploymentType | None
    month_hours: MonthHours | None


@dataclass(frozen=True)
class Timesheet:
    facility_name: str
    # None for the staff without a department.
    department_name: str | None
    dates: Sequence[date]
    rows: Sequence[TimesheetRow]


def get_name_sort_key(name: str) -> list[int]:
    """Order by the Turkish alphabet without depending on the database's collations."""
    return [
        TURKISH_ALPHABET.index(character) if character in TURKISH_ALPHABET else ord(character)
        for character in name.translate(TURKISH_CASE_FOLDING).lower()
    ]


def get_closing_terms(history: EmploymentHistory, dates: Sequence[date]) -> Terms:
    """Return the terms of the last of `dates` on which the person was employed."""
    return history.get_terms(next(filter(history.is_employed, reversed(dates)), dates[-1]))


def calculate_hours(attendance: Attendance, month_start: date, zone: tzinfo) -> MonthHours | None:
    if attendance.history is None:
        return None
    shifts = [shift for shift in attendance.shifts if shift.is_counted]
    leave_dates = attendance.leave_days.keys()
    return calculate_month_hours(attendance.history, month_start, shifts, leave_dates, zone)


def calculate_days(
    attendance: Attendance, dates: Sequence[date], zone: tzinfo
) -> dict[UUID | None, dict[date, TimesheetDay]]:
    """Hours belong to the shift's department; a day off, to the person's on that day."""
    days: dict[UUID | None, dict[date, TimesheetDay]] = {}

    def get_day(department_id: UUID | None, day: date) -> TimesheetDay:
        return days.setdefault(department_id, {}).setdefault(day, TimesheetDay())

    for shift in attendance.shifts:
        start_day = shift.start_at.astimezone(zone).date()
        if shift.is_counted and dates[0] <= start_day <= dates[-1]:
            add_shift(get_day(shift.department_id, start_day), shift, zone)
    if history := attendance.history:
        for day in dates:
            leave = attendance.leave_days.get(day)
            is_absent = day in attendance.absence_dates
            if leave or is_absent or history.is_employed(day):
                entry = get_day(history.get_terms(day).department_id, day)
                if leave:
                    entry.leave_type, entry.leave_days = leave.type, leave.weight
                # Sick leave that is recorded afterwards overrides the absence.
                entry.is_absent = is_absent and leave is None
    return days


def add_shift(entry: TimesheetDay, shift: Period, zone: tzinfo) -> None:
    """The whole shift goes to `entry`; its night, weekend and holiday parts follow the clock."""
    hours = calculate_shift_hours(TimeRange(shift.start_at, shift.end_at), zone)
    entry.hours += hours.total
    entry.night_hours += hours.night
    entry.weekend_hours += hours.weekend
    entry.holiday_hours += hours.holiday


@lru_cache(maxsize=1024)
def calculate_shift_hours(shift: TimeRange, zone: tzinfo) -> ShiftHours:
    """A hospital's month repeats a few hundred periods for thousands of people."""
    days = list_dates(shift.start_at.astimezone(zone).date(), shift.end_at.astimezone(zone).date())
    weekend_days = [get_day_range(day, zone) for day in days if is_weekend(day)]
    return ShiftHours(
        total=(shift.end_at - shift.start_at) / ONE_HOUR,
        night=get_night_duration(shift, zone) / ONE_HOUR,
        weekend=sum(get_overlap_duration(shift, day) / ONE_HOUR for day in weekend_days),
        holiday=sum(get_holiday_duration(shift, day, zone) / ONE_HOUR for day in days),
    )


def get_holiday_duration(shift: Period, day: date, zone: tzinfo) -> timedelta:
    holiday = find_public_holiday(day)
    if holiday is None:
        return timedelta(0)
    start_time = HALF_DAY_START_TIME if holiday.is_half_day else time.min
    return get_overlap_duration(shift, get_day_range(day, zone, start_time=start_time))


def build_rows(
    attendances: Iterable[Attendance], month_start: date, zone: tzinfo
) -> dict[UUID | None, list[TimesheetRow]]:
    """Return each department's rows, in alphabetical order."""
    dates = list_month_dates(month_start)
    rows: dict[UUID | None, list[TimesheetRow]] = {}
    for attendance in sorted(attendances, key=lambda entry: get_name_sort_key(entry.full_name)):
        days_by_department = calculate_days(attendance, dates, zone)
        terms = attendance.history and get_closing_terms(attendance.history, dates)
        if terms and days_by_department:
            days_by_department.setdefault(terms.department_id, {})
        for department_id, days in days_by_department.items():
            own_terms = terms if terms and terms.department_id == department_id else None
            rows.setdefault(department_id, []).append(
                TimesheetRow(
                    staff_id=attendance.staff_id,
                    full_name=attendance.full_name,
                    title=terms.title if terms else attendance.title,
                    staff_number=attendance.staff_number,
                    days=[days.get(day) or TimesheetDay() for day in dates],
                    employment_type=own_terms.employment_type if own_terms else None,
                    month_hours=calculate_hours(attendance, month_start, zone)
                    if own_terms
                    else None,
                )
            )
    return rows
