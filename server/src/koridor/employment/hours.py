"""Required, paid and excess hours, for civil servants (Law 657) and workers (Labour Law 4857)."""

from calendar import SUNDAY, monthrange
from collections import defaultdict
from collections.abc import Iterable, Mapping, Set
from dataclasses import dataclass
from datetime import date, timedelta, tzinfo

from koridor.core.local_time import ONE_HOUR, is_weekend, list_dates
from koridor.core.periods import Period
from koridor.core.public_holidays import find_public_holiday
from koridor.directory.models import EmploymentType
from koridor.employment.history import EmploymentHistory

STATUTORY_WEEKLY_HOURS = {EmploymentType.CIVIL_SERVANT: 40, EmploymentType.WORKER: 45}
WORKDAYS_PER_WEEK = 5
# A half-day holiday leaves five of a day's eight hours.
HALF_DAY_SHARE = 5 / 8
WORKER_WEEKLY_LIMIT_HOURS = 45
WORKER_DAILY_LIMIT_HOURS = 11
# The longest shift that has each break, in hours (article 68; the last is case law).
WORKER_BREAKS = ((4, 0.25), (7.5, 0.5), (11, 1.0), (float("inf"), 1.5))


@dataclass(frozen=True)
class MonthHours:
    required: float
    worked: float
    excess: float


def list_month_dates(month_start: date) -> list[date]:
    day_count = monthrange(month_start.year, month_start.month)[1]
    return list_dates(month_start, month_start.replace(day=day_count))


def get_workday_share(day: date) -> float:
    if is_weekend(day):
        return 0
    holiday = find_public_holiday(day)
    if holiday is None:
        return 1
    return HALF_DAY_SHARE if holiday.is_half_day else 0


def calculate_required_hours(
    history: EmploymentHistory, dates: Iterable[date], leave_dates: Set[date] = frozenset()
) -> float:
    return sum(
        get_workday_share(day) * history.get_terms(day).weekly_hours / WORKDAYS_PER_WEEK
        for day in dates
        if day >= history.first_counted_date and day not in leave_dates and history.is_employed(day)
    )


def calculate_paid_hours(duration: timedelta, employment_type: EmploymentType) -> float:
    """A worker's break is not working time. A civil servant's duty has no deduction."""
    hours = duration / ONE_HOUR
    if employment_type == EmploymentType.CIVIL_SERVANT:
        return hours
    break_hours = next(length for max_hours, length in WORKER_BREAKS if hours <= max_hours)
    return max(hours - break_hours, 0)


def calculate_month_hours(
    history: EmploymentHistory,
    month_start: date,
    shifts: Iterable[Period],
    leave_dates: Set[date],
    time_zone: tzinfo,
) -> MonthHours:
    """A shift counts whole on its start day. `shifts` begin on the Monday of the first week."""
    hours_by_type: dict[EmploymentType, dict[date, float]] = {
        employment_type: defaultdict(float) for employment_type in EmploymentType
    }
    for shift in shifts:
        day = shift.start_at.astimezone(time_zone).date()
        employment_type = history.get_terms(day).employment_type
        duration = shift.end_at - shift.start_at
        hours_by_type[employment_type][day] += calculate_paid_hours(duration, employment_type)

    dates = list_month_dates(month_start)
    civil_service_dates = [
        day
        for day in dates
        if history.get_terms(day).employment_type == EmploymentType.CIVIL_SERVANT
    ]
    monthly_excess = sum(
        hours_by_type[EmploymentType.CIVIL_SERVANT].get(day, 0) for day in civil_service_dates
    ) - calculate_required_hours(history, civil_service_dates, leave_dates)
    weekly_excess = sum(
        calculate_week_excess(hours_by_type[EmploymentType.WORKER], sunday=day)
        for day in dates
        if day.weekday() == SUNDAY
    )
    worked = sum(hours.get(day, 0) for hours in hours_by_type.values() for day in dates)
    return MonthHours(
        required=round(calculate_required_hours(history, dates, leave_dates), 2),
        worked=round(worked, 2),
        excess=round(max(monthly_excess, 0) + weekly_excess, 2),
    )


def calculate_week_excess(hours_by_date: Mapping[date, float], *, sunday: date) -> float:
    """An hour above both the daily and the weekly limit counts once."""
    daily_hours = [hours_by_date.get(sunday - timedelta(days=offset), 0) for offset in range(7)]
    daily_excess = sum(max(hours - WORKER_DAILY_LIMIT_HOURS, 0) for hours in daily_hours)
    return max(sum(daily_hours) - WORKER_WEEKLY_LIMIT_HOURS, daily_excess)
