from datetime import date

import pytest

from koridor.maintenance.jobs import process_due_plans
from tests.support.maintenance import assign_ticket, create_ticket, insert_plan, set_ticket_status
from tests.support.notifications import list_inbox
from tests.support.staff import set_roles


@pytest.fixture
def list_push_kinds(list_pushes):
    async def list_kinds(user):
        return [push.kind for push in await list_pushes(user)]

    return list_kinds


@pytest.fixture
def list_recipients(list_push_kinds):
    """Return a function that lists those of `users` who got a push of `kind`."""

    async def filter_users(kind, *users):
        return [user for user in users if kind in await list_push_kinds(user)]

    return filter_users


async def test_report_notifies_only_technicians(
    hospital, nurse, technician, other_technician, admin, list_push_kinds
):
    await create_ticket(nurse, hospital.department_id)

    kinds = [await list_push_kinds(user) for user in (technician, other_technician, admin)]
    assert kinds == [["ticket_reported"], ["ticket_reported"], []]


async def test_report_notifies_admins_when_there_is_no_technician(
    hospital, nurse, admin, list_push_kinds
):
    await create_ticket(nurse, hospital.department_id)

    assert await list_push_kinds(admin) == ["ticket_reported"]


@pytest.mark.usefixtures("technician")
@pytest.mark.parametrize(
    ("urgency", "expected_kinds"), [("critical", ["critical_ticket_reported"]), ("high", [])]
)
async def test_manager_is_notified_only_of_a_critical_report(
    hospital, nurse, manager, list_push_kinds, urgency, expected_kinds
):
    await create_ticket(nurse, hospital.department_id, urgency=urgency)

    assert await list_push_kinds(manager) == expected_kinds


async def test_critical_report_notifies_the_managers_of_the_tickets_department(
    hospital, nurse, manager, other_department_manager, list_push_kinds
):
    await create_ticket(nurse, hospital.other_department_id, urgency="critical")

    kinds = [await list_push_kinds(user) for user in (manager, other_department_manager)]
    assert kinds == [[], ["critical_ticket_reported"]]


async def test_moving_a_critical_ticket_notifies_the_new_managers(
    hospital, admin, nurse, manager, other_department_manager, list_recipients
):
    ticket_id = await create_ticket(nurse, hospital.department_id, urgency="critical")

    await admin.send_item(
        "ticket.update", ticket_id, {"departmentId": str(hospital.other_department_id)}
    )

    recipients = await list_recipients("ticket_moved", manager, other_department_manager)
    assert recipients == [other_department_manager]


async def test_escalation_notifies_the_tickets_technician_and_managers(
    admin, manager, technician, other_technician, ticket_id, list_recipients
):
    await admin.send_item("ticket.update", ticket_id, {"urgency": "critical"})

    recipients = await list_recipients("ticket_escalated", manager, technician, other_technician)
    assert recipients == [manager, technician]


async def test_escalation_of_an_unassigned_ticket_notifies_every_technician(
    manager, technician, other_technician, reported_ticket_id, list_recipients
):
    await manager.send_item("ticket.update", reported_ticket_id, {"urgency": "critical"})

    recipients = await list_recipients("ticket_escalated", manager, technician, other_technician)
    assert recipients == [technician, other_technician]


async def test_urgency_below_critical_is_no_escalation(
    admin, technician, ticket_id, list_recipients
):
    await admin.send_item("ticket.update", ticket_id, {"urgency": "high"})

    assert await list_recipients("ticket_escalated", technician) == []


async def test_edit_of_a_critical_ticket_is_no_escalation(
    hospital, admin, manager, list_recipients
):
    ticket_id = await create_ticket(admin, hospital.department_id, urgency="critical")

    await admin.send_item("ticket.update", ticket_id, {"urgency": "critical", "asset": "Pump 7"})

    assert await list_recipients("ticket_escalated", manager) == []


async def test_resolved_ticket_is_not_escalated(admin, technician, ticket_id, list_recipients):
    await set_ticket_status(technician, ticket_id, "resolved")

    await admin.send_item("ticket.update", ticket_id, {"urgency": "critical"})

    assert await list_recipients("ticket_escalated", technician) == []


async def test_reopening_without_a_technician_notifies_the_other_technicians(
    hospital, manager, technician, other_technician, ticket_id, list_recipients
):
    await set_ticket_status(technician, ticket_id, "resolved")
    await hospital.deactivate_user(technician)

    await set_ticket_status(manager, ticket_id, "in_progress")

    assert await list_recipients("ticket_reopened", other_technician) == [other_technician]


async def test_assignment_notifies_the_technician(
    manager, reported_ticket_id, hospital, list_push_kinds
):
    technician = await hospital.create_user(roles=["technician"], department_id=None)

    await assign_ticket(manager, reported_ticket_id, technician.id)

    assert await list_push_kinds(technician) == ["ticket_assigned"]


@pytest.mark.usefixtures("ticket_id")
async def test_claim_notifies_the_reporter(nurse, list_push_kinds):
    assert await list_push_kinds(nurse) == ["ticket_technician_assigned"]


async def test_removing_the_technician_notifies_the_reporter(
    nurse, manager, ticket_id, list_push_kinds
):
    await assign_ticket(manager, ticket_id, None)

    assert (await list_push_kinds(nurse))[-1] == "ticket_technician_removed"


@pytest.mark.parametrize(
    ("previous_status", "status", "expected_kinds"),
    [
        ("in_progress", "on_hold", ["ticket_put_on_hold"]),
        ("on_hold", "in_progress", ["ticket_resumed"]),
        ("in_progress", "resolved", ["ticket_resolved"]),
        ("resolved", "in_progress", ["ticket_reopened"]),
        ("resolved", "closed", ["ticket_closed"]),
        ("in_progress", "in_progress", []),
        ("in_progress", "closed", []),
    ],
)
async def test_reporter_is_notified_of_each_accepted_status_change(
    nurse, technician, ticket_id, list_push_kinds, previous_status, status, expected_kinds
):
    await set_ticket_status(technician, ticket_id, previous_status)
    previous_push_count = len(await list_push_kinds(nurse))

    await set_ticket_status(technician, ticket_id, status)

    assert (await list_push_kinds(nurse))[previous_push_count:] == expected_kinds


@pytest.mark.parametrize(("role", "is_notified"), [("technician", True), ("staff", False)])
async def test_technician_is_notified_only_while_they_have_the_role(
    admin, technician, ticket_id, list_push_kinds, role, is_notified
):
    await set_roles(admin, technician.id, role)

    await set_ticket_status(admin, ticket_id, "resolved")

    assert ("ticket_resolved" in await list_push_kinds(technician)) == is_notified


async def test_planned_ticket_notifies_technicians(context, hospital, technician, list_push_kinds):
    await insert_plan(hospital, next_due=date(2026, 3, 1))

    await process_due_plans(context)

    assert await list_push_kinds(technician) == ["ticket_planned"]


async def test_former_technician_is_told(manager, technician, other_technician, ticket_id):
    await assign_ticket(manager, ticket_id, other_technician.id)

    assert (await list_inbox(technician))[0]["kind"] == "ticket_unassigned"


async def test_released_ticket_reaches_managers_and_technicians(
    admin, manager, technician, other_technician, ticket_id, list_recipients
):
    await assign_ticket(admin, ticket_id, None)

    recipients = await list_recipients("ticket_released", manager, technician, other_technician)
    assert recipients == [manager, other_technician]


@pytest.mark.parametrize(
    ("has_successor", "critical_count", "expected_kinds"),
    [
        (True, 0, ["tickets_assigned"]),
        (True, 1, ["critical_ticket_assigned", "tickets_assigned"]),
        (True, 2, ["critical_tickets_assigned", "tickets_assigned"]),
        (False, 0, ["tickets_released"]),
        (False, 2, ["critical_tickets_released", "tickets_released"]),
    ],
)
async def test_bulk_reassignment_merges_critical_tickets_separately(
    hospital, admin, nurse, technician, has_successor, critical_count, expected_kinds
):
    for urgency in ["low", "normal"] + ["critical"] * critical_count:
        ticket_id = await create_ticket(nurse, hospital.department_id, urgency=urgency)
        await technician.send_item("ticket.claim", ticket_id)
    successor = await hospital.create_user(department_id=None, roles=["technician"])

    body = {"technicianId": successor.id if has_successor else None}
    await admin.post(f"/staff/{technician.id}/reassign-tickets", json=body)

    assert sorted(entry["kind"] for entry in await list_inbox(successor)) == expected_kinds
