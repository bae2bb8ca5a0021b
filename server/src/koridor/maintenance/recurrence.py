"""The due dates of a plan: `next_due` and every whole interval after it."""

from collections.abc import Iterator
from datetime import date, timedelta
from itertools import count, takewhile
from typing import NamedTuple

from dateutil.relativedelta import relativedelta

from koridor.maintenance.models import MaintenancePlan


class Recurrence(NamedTuple):
    """The columns of a plan that determine its due dates."""

    next_due: date
    interval_days: int | None
    interval_months: int | None
    day_of_month: int | None


def get_due_date(plan: MaintenancePlan | Recurrence, index: int) -> date:
    """A month that lacks `day_of_month` uses its last day."""
    if plan.interval_months is not None:
        offset = relativedelta(months=index * plan.interval_months, day=plan.day_of_month)
        return plan.next_due + offset
    return plan.next_due + timedelta(days=index * (plan.interval_days or 0))


def iterate_due_dates(plan: MaintenancePlan | Recurrence, from_date: date) -> Iterator[date]:
    max_interval_days = plan.interval_days or 31 * (plan.interval_months or 1)
    first_index = max(0, (from_date - plan.next_due).days // max_interval_days)
    due_dates = (get_due_date(plan, index) for index in count(first_index))
    return (due_date for due_date in due_dates if due_date >= from_date)


def get_first_due_date(plan: MaintenancePlan | Recurrence, from_date: date) -> date:
    """Return the plan's first due date on or after `from_date`."""
    return next(iterate_due_dates(plan, from_date))


def list_due_dates(
    plan: MaintenancePlan | Recurrence, from_date: date, to_date: date
) -> list[date]:
    return list(takewhile(lambda day: day <= to_date, iterate_due_dates(plan, from_date)))
