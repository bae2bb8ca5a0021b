import asyncio
from datetime import date, datetime

import pytest

from koridor.maintenance.jobs import process_due_plans
from tests.support.maintenance import get_accepted_ticket, insert_plan

MARCH_20 = datetime.fromisoformat("2026-03-20T12:00+03:00")


async def list_ticket_due_dates(user):
    return [ticket["dueDate"] for ticket in (await user.get_json("/tickets"))["items"]]


async def get_next_due(user, plan_id):
    return (await user.get_json(f"/maintenance-plans/{plan_id}"))["nextDue"]


async def test_two_workers_create_one_ticket_for_an_overdue_plan(context, hospital, manager):
    plan_id = await insert_plan(hospital, next_due=date(2026, 3, 1), interval_days=7)

    await asyncio.gather(*(process_due_plans(context, now=MARCH_20) for _ in range(2)))

    assert await list_ticket_due_dates(manager) == ["2026-03-01"]
    assert await get_next_due(manager, plan_id) == "2026-03-22"


@pytest.mark.parametrize(
    ("due_day", "interval_days", "expected_next_due"),
    [(20, 7, "2026-03-27"), (13, 7, "2026-03-27"), (1, 1, "2026-03-21"), (21, 7, "2026-03-21")],
)
async def test_next_due_advances_until_it_is_after_today(
    context, hospital, manager, due_day, interval_days, expected_next_due
):
    next_due = date(2026, 3, due_day)
    plan_id = await insert_plan(hospital, next_due=next_due, interval_days=interval_days)

    await process_due_plans(context, now=MARCH_20)

    assert await get_next_due(manager, plan_id) == expected_next_due


@pytest.mark.parametrize(
    ("now", "expected_due_dates"),
    [("2026-03-19T20:59Z", []), ("2026-03-19T21:00Z", ["2026-03-20"])],
)
async def test_plan_is_due_at_midnight_in_the_facility_time_zone(
    context, hospital, manager, now, expected_due_dates
):
    await insert_plan(hospital, next_due=date(2026, 3, 20))

    await process_due_plans(context, now=datetime.fromisoformat(now))

    assert await list_ticket_due_dates(manager) == expected_due_dates


async def test_paused_plan_creates_no_ticket(context, hospital, manager):
    await insert_plan(hospital, next_due=date(2026, 3, 1), is_active=False)

    await process_due_plans(context, now=MARCH_20)

    assert await list_ticket_due_dates(manager) == []


async def test_date_that_already_has_a_ticket_is_skipped(context, hospital, manager):
    plan_id = await insert_plan(hospital, next_due=date(2026, 3, 20))
    await process_due_plans(context, now=MARCH_20)
    await manager.execute_sql("UPDATE maintenance_plans SET next_due = '2026-03-20'")

    await process_due_plans(context, now=MARCH_20)

    assert await list_ticket_due_dates(manager) == ["2026-03-20"]
    assert await get_next_due(manager, plan_id) == "2026-03-27"


async def test_planned_ticket_copies_its_plan(context, hospital, nurse):
    plan_id = await insert_plan(hospital, next_due=date(2026, 3, 20), description="Load test")

    await process_due_plans(context, now=MARCH_20)

    (ticket,) = (await nurse.get_json("/tickets", planId=plan_id))["items"]
    fields = ("asset", "category", "description", "reporterId")
    assert [ticket[field] for field in fields] == ["Generator", "electrical", "Load test", None]


async def test_technician_claims_a_planned_ticket(context, hospital, technician):
    await insert_plan(hospital, next_due=date(2026, 3, 20))
    await process_due_plans(context, now=MARCH_20)
    (ticket,) = (await technician.get_json("/tickets"))["items"]

    result = await technician.send_item("ticket.claim", ticket["id"])

    assert get_accepted_ticket(result)["status"] == "assigned"
