"""How many days a period of leave costs."""

from calendar import SUNDAY
from collections import defaultdict
from collections.abc import Iterable
from datetime import date
from decimal import Decimal

from koridor.core.local_time import is_weekend
from koridor.core.public_holidays import find_public_holiday
from koridor.directory.models import EmploymentType, LeaveCounting
from koridor.leave.models import ChargeRule, LeaveType

WEEKLY_REST_DAY = SUNDAY


def choose_charge_rule(
    leave_type: LeaveType, employment_type: EmploymentType, counting: LeaveCounting
) -> ChargeRule:
    if leave_type == LeaveType.SICK:
        return ChargeRule.CALENDAR_DAYS
    if employment_type == EmploymentType.CIVIL_SERVANT:
        return ChargeRule.CIVIL_SERVICE
    return ChargeRule(counting)


def get_day_weight(day: date, rule: ChargeRule) -> Decimal:
    if rule == ChargeRule.CALENDAR_DAYS or (rule == ChargeRule.CIVIL_SERVICE and is_weekend(day)):
        return Decimal(1)
    if day.weekday() == WEEKLY_REST_DAY:
        return Decimal(0)
    holiday = find_public_holiday(day)
    if holiday is None:
        return Decimal(1)
    return Decimal("0.5") if holiday.is_half_day else Decimal(0)


def calculate_days_by_year(dates: Iterable[date], rule: ChargeRule) -> defaultdict[int, Decimal]:
    days_by_year: defaultdict[int, Decimal] = defaultdict(Decimal)
    for day in dates:
        days_by_year[day.year] += get_day_weight(day, rule)
    return days_by_year
