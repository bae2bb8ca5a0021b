"""The due dates of a plan: `next_due` and every whole interval after it."""

from datetime import date, timedelta
from math import ceil

from koridor.maintenance.models import MaintenancePlan


def get_first_due_date(plan: MaintenancePlan, from_date: date) -> date:
    """Return the plan's first due date on or after `from_date`."""
    interval_count = max(0, ceil((from_date - plan.next_due).days / plan.interval_days))
    return plan.next_due + timedelta(days=interval_count * plan.interval_days)


def list_due_dates(plan: MaintenancePlan, from_date: date, to_date: date) -> list[date]:
    first_date = get_first_due_date(plan, from_date)
    day_offsets = range(0, (to_date - first_date).days + 1, plan.interval_days)
    return [first_date + timedelta(days=day_offset) for day_offset in day_offsets]
