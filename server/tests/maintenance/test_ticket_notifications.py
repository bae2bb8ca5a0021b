from datetime import date

import pytest

from koridor.maintenance.jobs import process_due_plans
from tests.support.maintenance import assign_ticket, create_ticket, insert_plan, set_ticket_status
from tests.support.staff import set_roles


@pytest.fixture
def list_push_kinds(list_pushes):
    async def list_kinds(user):
        return [push.kind for push in await list_pushes(user)]

    return list_kinds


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
    ("urgency", "expected_kinds"), [("critical", ["ticket_reported"]), ("high", [])]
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
    assert kinds == [[], ["ticket_reported"]]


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
        ("on_hold", "in_progress", ["ticket_started"]),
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
