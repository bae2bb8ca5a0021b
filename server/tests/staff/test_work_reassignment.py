from uuid import uuid4

import pytest

from tests.support.maintenance import assign_ticket, create_ticket, set_ticket_status
from tests.support.tasks import create_task, set_status


@pytest.fixture
async def ticket_id(hospital, admin, technician):
    ticket_id = await create_ticket(admin, hospital.department_id)
    await assign_ticket(admin, ticket_id, technician.id)
    return ticket_id


def reassign_tasks(user, staff_id, assignee_id):
    return user.post(f"/staff/{staff_id}/reassign-tasks", json={"assigneeId": assignee_id})


def reassign_tickets(user, staff_id, technician_id):
    return user.post(f"/staff/{staff_id}/reassign-tickets", json={"technicianId": technician_id})


async def get_assignee_id(user, task_id):
    return (await user.get_json(f"/tasks/{task_id}"))["assigneeId"]


async def get_assignment(user, ticket_id):
    ticket = await user.get_json(f"/tickets/{ticket_id}")
    return ticket["status"], ticket["technicianId"]


async def test_open_tasks_of_every_department_move(hospital, admin, nurse, colleague, task_id):
    other_task_id = await create_task(admin, hospital.other_department_id, assigneeId=nurse.id)

    await reassign_tasks(admin, nurse.id, colleague.id)

    assert await get_assignee_id(admin, task_id) == colleague.id
    assert await get_assignee_id(admin, other_task_id) == colleague.id


async def test_closed_task_keeps_its_assignee(admin, nurse, colleague, task_id):
    await set_status(admin, task_id, "cancelled")

    await reassign_tasks(admin, nurse.id, colleague.id)

    assert await get_assignee_id(admin, task_id) == nurse.id


async def test_tasks_of_a_deactivated_person_can_be_unassigned(hospital, admin, nurse, task_id):
    await hospital.deactivate_user(nurse)

    await reassign_tasks(admin, nurse.id, None)

    assert await get_assignee_id(admin, task_id) is None


async def test_task_history_records_the_reassignment(admin, nurse, colleague, task_id):
    await reassign_tasks(admin, nurse.id, colleague.id)

    events = (await admin.get_json("/tasks/events", taskIds=task_id))["items"]

    assert [event["actorId"] for event in events if event["kind"] == "assign"] == [admin.id]


@pytest.mark.usefixtures("task_id")
async def test_new_assignee_is_notified(admin, nurse, colleague, list_pushes):
    await reassign_tasks(admin, nurse.id, colleague.id)

    assert [push.kind for push in await list_pushes(colleague)] == ["task_assigned"]


@pytest.mark.usefixtures("task_id")
async def test_deactivated_assignee_is_rejected(hospital, admin, nurse, colleague):
    await hospital.deactivate_user(colleague)

    response = await reassign_tasks(admin, nurse.id, colleague.id)

    assert response.json()["code"] == "staff_inactive"


async def test_moved_ticket_keeps_its_status(admin, technician, other_technician, ticket_id):
    await set_ticket_status(technician, ticket_id, "on_hold")

    await reassign_tickets(admin, technician.id, other_technician.id)

    assert await get_assignment(admin, ticket_id) == ("on_hold", other_technician.id)


async def test_unassigned_ticket_returns_to_reported(admin, technician, ticket_id):
    await reassign_tickets(admin, technician.id, None)

    assert await get_assignment(admin, ticket_id) == ("reported", None)


async def test_tickets_go_only_to_a_technician(admin, technician, nurse):
    response = await reassign_tickets(admin, technician.id, nurse.id)

    assert response.json()["code"] == "staff_not_technician"


@pytest.mark.parametrize("reassign_work", [reassign_tasks, reassign_tickets])
async def test_unknown_person_is_not_found(admin, reassign_work):
    assert (await reassign_work(admin, uuid4(), None)).status_code == 404
