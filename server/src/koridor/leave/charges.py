"""How many days a period of leave costs."""

from calendar import SUNDAY
from collections import defaultdict
from datetime import date
from decimal import Decimal

from koridor.core.local_time import list_dates
from koridor.core.public_holidays import find_public_holiday
from koridor.directory.models import LeaveCounting

WEEKLY_REST_DAY = SUNDAY


def get_day_weight(day: date, counting: LeaveCounting) -> Decimal:
    """Return the charge for `day`. WORKING_DAYS follows Labour Law 4857, article 56."""
    if counting == LeaveCounting.CALENDAR_DAYS:
        return Decimal(1)
    if day.weekday() == WEEKLY_REST_DAY:
        return Decimal(0)
    holiday = find_public_holiday(day)
    if holiday is None:
        return Decimal(1)
    return Decimal("0.5") if holiday.is_half_day else Decimal(0)


def calculate_days_by_year(
    start_date: date, end_date: date, counting: LeaveCounting
) -> dict[int, Decimal]:
    days_by_year: dict[int, Decimal] = defaultdict(Decimal)
    for day in list_dates(start_date, end_date):
        days_by_year[day.year] += get_day_weight(day, counting)
    return dict(days_by_year)
