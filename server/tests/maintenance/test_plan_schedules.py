from datetime import date, datetime, timedelta
from uuid import uuid4

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from koridor.maintenance.jobs import process_due_plans
from koridor.maintenance.models import MaintenancePlan
from koridor.maintenance.recurrence import get_due_date, get_first_due_date, list_due_dates
from tests.support.assets import post_plan
from tests.support.maintenance import insert_plan


def build_monthly_plan(next_due, interval_months):
    return MaintenancePlan(
        next_due=next_due, interval_months=interval_months, day_of_month=next_due.day
    )


async def run_job(context, day):
    await process_due_plans(context, now=datetime.fromisoformat(f"{day}T12:00+03:00"))


async def list_ticket_dates(user):
    return sorted(ticket["dueDate"] for ticket in (await user.get_json("/tickets"))["items"])


@pytest.mark.parametrize(
    ("next_due", "interval_months", "expected_dates"),
    [
        ("2027-04-01", 3, ["2027-04-01", "2027-07-01", "2027-10-01"]),
        ("2027-01-31", 1, ["2027-01-31", "2027-02-28", "2027-03-31"]),
        ("2028-02-29", 24, ["2028-02-29", "2030-02-28", "2032-02-29"]),
    ],
)
def test_monthly_due_dates(next_due, interval_months, expected_dates):
    plan = build_monthly_plan(date.fromisoformat(next_due), interval_months)

    due_dates = list_due_dates(plan, date(2027, 1, 1), date.fromisoformat(expected_dates[-1]))

    assert [day.isoformat() for day in due_dates] == expected_dates


@settings(derandomize=True, deadline=None)
@given(st.dates(date(2000, 1, 1), date(2050, 1, 1)), st.integers(1, 60), st.integers(0, 40))
def test_no_monthly_due_date_is_skipped(next_due, interval_months, index):
    plan = build_monthly_plan(next_due, interval_months)
    day_after = get_due_date(plan, index) + timedelta(days=1)

    assert get_first_due_date(plan, day_after) == get_due_date(plan, index + 1)


async def test_job_returns_to_the_31st_after_february(context, hospital, manager):
    schedule = {"interval_days": None, "interval_months": 1, "day_of_month": 31}
    await insert_plan(hospital, next_due=date(2026, 1, 31), **schedule)

    for day in ("2026-01-31", "2026-02-28", "2026-03-28", "2026-03-31"):
        await run_job(context, day)

    assert await list_ticket_dates(manager) == ["2026-01-31", "2026-02-28", "2026-03-31"]


@pytest.mark.parametrize(("day", "expected_dates"), [(14, []), (15, ["2026-03-20"])])
async def test_ticket_opens_once_at_its_lead_time(context, hospital, manager, day, expected_dates):
    await insert_plan(hospital, next_due=date(2026, 3, 20), interval_days=30, lead_days=5)

    for _ in range(2):
        await run_job(context, f"2026-03-{day}")

    assert await list_ticket_dates(manager) == expected_dates


@pytest.mark.parametrize(
    ("overrides", "expected_field"),
    [
        ({"intervalMonths": 61}, "intervalMonths"),
        ({"intervalMonths": None}, "intervalDays"),
        ({"intervalDays": 30}, "intervalDays"),
        ({"intervalMonths": 1, "leadDays": 28}, "leadDays"),
    ],
)
async def test_invalid_schedule_is_rejected(hospital, manager, overrides, expected_field):
    response = await post_plan(manager, hospital.department_id, **overrides)

    assert (response.status_code, response.json()["params"]["field"]) == (422, expected_field)


async def test_plan_changes_from_days_to_months(hospital, manager):
    plan_id = await insert_plan(hospital, next_due=date(2040, 4, 1), interval_days=90)

    plan = (await manager.patch(f"/maintenance-plans/{plan_id}", json={"intervalMonths": 3})).json()

    assert (plan["intervalDays"], plan["intervalMonths"]) == (None, 3)


async def test_repeated_create_gives_one_plan_and_one_ticket(context, hospital, manager):
    values = {"id": str(uuid4()), "nextDue": "2026-01-05"}

    for _ in range(2):
        (await post_plan(manager, hospital.department_id, **values)).raise_for_status()
        await context.background_tasks.wait_until_idle()

    assert len((await manager.get_json("/maintenance-plans"))["items"]) == 1
    assert await list_ticket_dates(manager) == ["2026-01-05"]


async def test_deleted_plan_keeps_its_tickets_and_opens_no_more(context, hospital, manager):
    plan_id = await insert_plan(hospital, next_due=date(2026, 3, 1))
    await run_job(context, "2026-03-01")

    await manager.delete(f"/maintenance-plans/{plan_id}")
    await run_job(context, "2026-03-08")

    assert await list_ticket_dates(manager) == ["2026-03-01"]


async def test_deleted_plan_cannot_be_read_or_resumed(hospital, manager):
    path = f"/maintenance-plans/{await insert_plan(hospital, next_due=date(2040, 3, 1))}"

    await manager.delete(path)

    responses = [await manager.get(path), await manager.patch(path, json={"isActive": True})]
    assert [response.status_code for response in responses] == [404, 404]
    assert (await manager.get_json("/maintenance-plans"))["items"] == []
