import pytest

from tests.support.chat import send_message
from tests.support.tasks import create_task


@pytest.fixture
async def empty_department_id(admin):
    response = await admin.post("/departments", json={"name": "Dahilye", "managerIds": []})
    return response.json()["id"]


@pytest.fixture
async def team_id(hospital, admin, nurse):
    body = {"departmentId": hospital.department_id, "name": "Day team", "memberIds": [nurse.id]}
    return (await admin.post("/teams", json=body)).json()["id"]


async def test_unused_department_is_deleted(admin, empty_department_id):
    await admin.delete(f"/departments/{empty_department_id}")

    departments = (await admin.get_json("/organization"))["departments"]

    assert {department["name"] for department in departments} == {"Intensive Care", "Radiology"}


@pytest.mark.usefixtures("nurse")
async def test_department_with_staff_is_not_deleted(hospital, admin):
    response = await admin.delete(f"/departments/{hospital.department_id}")

    assert response.json()["code"] == "department_in_use"


async def test_department_with_a_task_is_not_deleted(admin, empty_department_id):
    await create_task(admin, empty_department_id)

    response = await admin.delete(f"/departments/{empty_department_id}")

    assert response.json()["code"] == "department_in_use"


async def test_department_with_channel_messages_is_not_deleted(admin, manager, empty_department_id):
    path = f"/departments/{empty_department_id}"
    await admin.put(path, json={"name": "Dahilye", "managerIds": [manager.id]})
    await send_message(manager, empty_department_id)
    await admin.put(path, json={"name": "Dahilye", "managerIds": []})

    response = await admin.delete(path)

    assert response.json()["code"] == "department_in_use"


async def test_manager_cannot_delete_a_department(manager, empty_department_id):
    response = await manager.delete(f"/departments/{empty_department_id}")

    assert response.status_code == 403


async def test_team_without_tasks_is_deleted(admin, team_id):
    await admin.delete(f"/teams/{team_id}")

    assert (await admin.get_json("/organization"))["teams"] == []


async def test_team_with_a_task_is_not_deleted(hospital, admin, team_id):
    await create_task(admin, hospital.department_id, teamId=team_id)

    response = await admin.delete(f"/teams/{team_id}")

    assert response.json()["code"] == "team_in_use"


async def test_manager_cannot_delete_a_team(manager, team_id):
    response = await manager.delete(f"/teams/{team_id}")

    assert response.status_code == 403
