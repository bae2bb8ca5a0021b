import asyncio
from datetime import datetime, timedelta

import pytest

from koridor.core.clock import get_current_time
from koridor.maintenance.escalation import escalate_unclaimed_tickets
from tests.support.assets import create_maintenance_manager
from tests.support.maintenance import create_ticket, get_accepted_ticket, set_ticket_status
from tests.support.notifications import list_inbox


async def get_target_minutes(user, ticket_id):
    ticket = await user.get_json(f"/tickets/{ticket_id}")
    start_at, *deadlines = (
        datetime.fromisoformat(ticket[key])
        for key in ("reportedAt", "responseDueAt", "repairDueAt")
    )
    return [(deadline - start_at) / timedelta(minutes=1) for deadline in deadlines]


async def put_normal_targets(user, response_minutes, repair_minutes):
    times = {"responseMinutes": response_minutes, "repairMinutes": repair_minutes}
    body = await user.get_json("/ticket-targets") | {"normal": times}
    return await user.put("/ticket-targets", json=body)


async def count_entries(user, kind):
    return [entry["kind"] for entry in await list_inbox(user)].count(kind)


async def run_escalation(context, *, after_minutes):
    now = get_current_time() + timedelta(minutes=after_minutes)
    await escalate_unclaimed_tickets(context, now=now)


@pytest.fixture
async def critical_ticket_id(hospital, nurse):
    return await create_ticket(nurse, hospital.department_id, urgency="critical")


async def test_new_targets_apply_only_to_new_tickets(hospital, admin, nurse, reported_ticket_id):
    await put_normal_targets(admin, 60, 600)

    new_ticket_id = await create_ticket(nurse, hospital.department_id)

    assert await get_target_minutes(nurse, reported_ticket_id) == [480, 4320]
    assert await get_target_minutes(nurse, new_ticket_id) == [60, 600]


async def test_maintenance_manager_sets_the_targets(hospital):
    user = await create_maintenance_manager(hospital)

    assert (await put_normal_targets(user, 60, 600)).status_code == 200


async def test_repair_target_cannot_precede_the_response_target(admin):
    assert (await put_normal_targets(admin, 60, 59)).json()["code"] == "repair_target_too_short"


async def test_deadlines_follow_the_urgency(manager, ticket_id):
    await manager.send_item("ticket.update", ticket_id, {"urgency": "critical"})

    assert await get_target_minutes(manager, ticket_id) == [30, 240]


async def test_response_is_the_first_start_of_work(technician, ticket_id, get_past_time):
    for status, minutes in [("on_hold", 50), ("in_progress", 40), ("resolved", 30)]:
        updated_at = get_past_time(minutes=minutes)
        result = await set_ticket_status(technician, ticket_id, status, updated_at=updated_at)

    responded_at = get_accepted_ticket(result)["respondedAt"]
    assert datetime.fromisoformat(responded_at) == get_past_time(minutes=40)


@pytest.mark.parametrize(("minutes", "expected_count"), [(14, 0), (15, 1)])
@pytest.mark.usefixtures("critical_ticket_id")
async def test_unclaimed_fault_reaches_the_managers_once(
    context, hospital, manager, minutes, expected_count
):
    users = (manager, await create_maintenance_manager(hospital))

    await asyncio.gather(*(run_escalation(context, after_minutes=minutes) for _ in range(2)))

    assert [await count_entries(user, "ticket_unclaimed") for user in users] == [expected_count] * 2


async def test_reporter_sees_that_nobody_has_taken_it(context, nurse, critical_ticket_id):
    await run_escalation(context, after_minutes=15)

    assert await count_entries(nurse, "own_ticket_unclaimed") == 1
    assert (await nurse.get_json(f"/tickets/{critical_ticket_id}"))["escalatedAt"] is not None


async def test_claimed_fault_is_not_escalated(context, manager, technician, critical_ticket_id):
    await technician.send_item("ticket.claim", critical_ticket_id)

    await run_escalation(context, after_minutes=15)

    assert await count_entries(manager, "ticket_unclaimed") == 0


async def test_claim_ends_the_escalation(context, technician, critical_ticket_id):
    await run_escalation(context, after_minutes=15)

    result = await technician.send_item("ticket.claim", critical_ticket_id)

    assert get_accepted_ticket(result)["escalatedAt"] is None
