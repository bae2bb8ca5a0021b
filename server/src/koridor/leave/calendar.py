"""The dates that leave may cover: the facility's previous, current and next year."""

from datetime import date
from functools import cache

from koridor.core.errors import InvalidInputError
from koridor.core.local_time import get_local_date, list_dates
from koridor.core.public_holidays import get_public_holidays
from koridor.directory.models import EmploymentType, Facility
from koridor.leave.charges import choose_charge_rule, get_day_weight
from koridor.leave.errors import LeaveErrorCode
from koridor.leave.models import ChargeRule, LeaveType
from koridor.leave.schemas import LeaveCalendar, LeaveDayWeight, LeaveHoliday, LeavePeriod

MAX_DAY_COUNT = 366


def list_leave_years(facility: Facility) -> range:
    current_year = get_local_date(facility.zone_info).year
    return range(current_year - 1, current_year + 2)


def get_leave_calendar(facility: Facility, employment_type: EmploymentType) -> LeaveCalendar:
    rule = choose_charge_rule(LeaveType.ANNUAL, employment_type, facility.leave_counting)
    return build_leave_calendar(list_leave_years(facility), rule)


@cache
def build_leave_calendar(years: range, counting: ChargeRule) -> LeaveCalendar:
    min_date, max_date = date(years[0], 1, 1), date(years[-1], 12, 31)
    weights = {day: get_day_weight(day, counting) for day in list_dates(min_date, max_date)}
    return LeaveCalendar(
        counting=counting,
        min_date=min_date,
        max_date=max_date,
        max_day_count=MAX_DAY_COUNT,
        day_weights=[
            LeaveDayWeight(date=day, weight=weight)
            for day, weight in weights.items()
            if weight != 1
        ],
        holidays=[
            LeaveHoliday.model_validate(holiday)
            for year in years
            for holiday in get_public_holidays(year).values()
        ],
    )


def validate_leave_period(period: LeavePeriod, years: range) -> None:
    calendar = build_leave_calendar(years, ChargeRule.CALENDAR_DAYS)
    day_count = (period.end_date - period.start_date).days + 1
    if day_count < 1:
        raise InvalidInputError(
            LeaveErrorCode.LEAVE_END_BEFORE_START,
            f"endDate ({period.end_date}) must not be before startDate ({period.start_date})",
            field="endDate",
        )
    for field, day in (("startDate", period.start_date), ("endDate", period.end_date)):
        if not calendar.min_date <= day <= calendar.max_date:
            raise InvalidInputError(
                LeaveErrorCode.LEAVE_OUT_OF_RANGE,
                f"{field} ({day}) must be from {calendar.min_date} to {calendar.max_date}",
                field=field,
                minDate=calendar.min_date,
                maxDate=calendar.max_date,
            )
    if day_count > calendar.max_day_count:
        raise InvalidInputError(
            LeaveErrorCode.LEAVE_TOO_LONG,
            f"the period has {day_count} days; the maximum is {calendar.max_day_count}",
            field="endDate",
            maxDayCount=calendar.max_day_count,
        )
