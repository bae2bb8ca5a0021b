import asyncio
from datetime import date
from uuid import uuid4

import pytest
from sqlalchemy import text

from tests.support.locks import wait_until_blocked_or_done
from tests.support.maintenance import (
    build_ticket_payload,
    create_ticket,
    get_rejection,
    insert_plan,
    set_ticket_status,
)
from tests.support.shifts import MONDAY, Week
from tests.support.staff import list_team_member_ids, set_roles
from tests.support.staff_import import upload_and_preview
from tests.support.tasks import build_task_payload, create_task, set_status

ARCHIVED_REFERENCE = (409, "archived_reference")


@pytest.fixture
def department_id(hospital):
    """Radiology, which has no staff."""
    return hospital.other_department_id


@pytest.fixture
def archive_department(admin, department_id):
    return lambda: admin.post(f"/departments/{department_id}/archive")


@pytest.fixture
async def archived_department_id(department_id, archive_department):
    (await archive_department()).raise_for_status()
    return department_id


@pytest.fixture
async def team_id(hospital, nurse):
    return await hospital.create_team(nurse)


@pytest.fixture
async def archived_team_id(admin, team_id):
    (await admin.post(f"/teams/{team_id}/archive")).raise_for_status()
    return team_id


async def find_record(user, record_id):
    organization = await user.get_json("/organization")
    records = organization["departments"] + organization["teams"]
    return next(record for record in records if record["id"] == record_id)


def get_error(response):
    return response.status_code, response.json()["code"]


async def test_archived_department_keeps_its_name(nurse, archived_department_id):
    department = await find_record(nurse, archived_department_id)

    assert (department["name"], department["isArchived"]) == ("Radiology", True)


async def test_history_does_not_block_archiving(
    hospital, admin, other_department_nurse, department_id, archive_department
):
    await set_status(admin, await create_task(admin, department_id), "cancelled")
    await set_ticket_status(admin, await create_ticket(admin, department_id), "resolved")
    await insert_plan(hospital, next_due=MONDAY, department_id=department_id, is_active=False)
    await Week(admin, department_id, date(2024, 1, 1)).create_shift()
    await hospital.deactivate_user(other_department_nurse)

    assert (await archive_department()).status_code == 204


@pytest.mark.usefixtures("other_department_nurse")
async def test_rejection_counts_each_kind_of_dependent(
    hospital, admin, department_id, archive_department
):
    await create_task(admin, department_id)
    await create_task(admin, department_id)
    await create_ticket(admin, department_id)
    await insert_plan(hospital, next_due=MONDAY, department_id=department_id)
    await Week(admin, department_id).create_shift()

    error = (await archive_department()).json()

    assert error["code"] == "archive_blocked"
    assert error["params"] == {"staff": 1, "tasks": 2, "tickets": 1, "plans": 1, "shifts": 1}


async def test_archiving_removes_the_managers(admin, manager, department_id, archive_department):
    await set_roles(admin, manager.id, "manager", department_ids=[department_id])

    await archive_department()

    assert (await find_record(admin, department_id))["managerIds"] == []


@pytest.mark.parametrize(
    ("kind", "build_payload"),
    [("task.create", build_task_payload), ("ticket.create", build_ticket_payload)],
)
async def test_archived_department_takes_no_work(
    admin, archived_department_id, kind, build_payload
):
    result = await admin.send_item(kind, uuid4(), build_payload(archived_department_id))

    assert get_rejection(result) == ARCHIVED_REFERENCE


async def test_task_created_during_archiving_is_rejected(context, admin, department_id):
    parameters = {"id": department_id}
    async with context.database.owner_engine.begin() as connection:
        await connection.execute(
            text("SELECT FROM departments WHERE id = :id FOR UPDATE"), parameters
        )
        await connection.execute(
            text("UPDATE departments SET is_archived = true WHERE id = :id"), parameters
        )
        creation = asyncio.create_task(
            admin.send_item("task.create", uuid4(), build_task_payload(department_id))
        )
        await wait_until_blocked_or_done(creation, blocking_connection=connection)

    assert get_rejection(await creation) == ARCHIVED_REFERENCE


async def test_archived_department_takes_no_shift(admin, department_id, archive_department):
    await Week(admin, department_id, date(2024, 1, 1)).create_shift()
    await archive_department()
    body = Week(admin, department_id).key | {"sourceWeekStart": "2024-01-01", "includeStaff": False}

    assert get_error(await admin.post("/shift-weeks/copy", json=body)) == ARCHIVED_REFERENCE


async def test_archived_department_takes_no_staff(admin, nurse, archived_department_id):
    response = await admin.patch(
        f"/staff/{nurse.id}", json={"departmentId": archived_department_id}
    )

    assert get_error(response) == ARCHIVED_REFERENCE


async def test_archived_department_takes_no_manager(admin, nurse, archived_department_id):
    response = await set_roles(admin, nurse.id, "manager", department_ids=[archived_department_id])

    assert get_error(response) == ARCHIVED_REFERENCE


async def test_former_member_is_not_reactivated_into_an_archived_department(
    hospital, admin, other_department_nurse, archive_department
):
    await hospital.deactivate_user(other_department_nurse)
    await archive_department()

    response = await admin.post(f"/staff/{other_department_nurse.id}/reactivate")

    assert get_error(response) == ARCHIVED_REFERENCE


@pytest.mark.parametrize(
    ("status", "expected_result"), [("reported", ARCHIVED_REFERENCE), ("closed", (200, None))]
)
async def test_resolved_ticket_can_only_be_closed(
    admin, department_id, archive_department, status, expected_result
):
    ticket_id = await create_ticket(admin, department_id)
    await set_ticket_status(admin, ticket_id, "resolved")
    await archive_department()

    assert get_rejection(await set_ticket_status(admin, ticket_id, status)) == expected_result


async def test_paused_plan_is_not_resumed(hospital, admin, department_id, archive_department):
    plan_id = await insert_plan(
        hospital, next_due=MONDAY, department_id=department_id, is_active=False
    )
    await archive_department()

    response = await admin.patch(f"/maintenance-plans/{plan_id}", json={"isActive": True})

    assert get_error(response) == ARCHIVED_REFERENCE


@pytest.mark.usefixtures("archived_department_id")
async def test_import_rejects_a_row_of_an_archived_department(admin):
    rows = [["Name", "Email", "Department"], ["Ece Su", "ece@example.org", "radiology"]]

    preview, _ = await upload_and_preview(admin, rows, create_departments=True)

    assert preview["refused"][0]["causes"][0]["code"] == "department_archived"


async def test_restored_department_takes_work_again(admin, archived_department_id):
    await admin.post(f"/departments/{archived_department_id}/restore")

    result = await admin.send_item(
        "task.create", uuid4(), build_task_payload(archived_department_id)
    )

    assert result["status"] == 200


async def test_archived_team_has_no_members(admin, archived_team_id):
    team = await find_record(admin, archived_team_id)

    assert (team["isArchived"], await list_team_member_ids(admin, archived_team_id)) == (True, [])


async def test_only_open_tasks_block_archiving_a_team(hospital, admin, team_id):
    await create_task(admin, hospital.department_id, teamId=team_id)
    closed_task_id = await create_task(admin, hospital.department_id, teamId=team_id)
    await set_status(admin, closed_task_id, "cancelled")

    assert (await admin.post(f"/teams/{team_id}/archive")).json()["params"] == {"tasks": 1}


async def test_archived_team_takes_no_task(admin, task_id, archived_team_id):
    result = await admin.send_item("task.update", task_id, {"teamId": archived_team_id})

    assert get_rejection(result) == ARCHIVED_REFERENCE


async def test_restored_team_takes_tasks_again(admin, task_id, archived_team_id):
    await admin.post(f"/teams/{archived_team_id}/restore")

    result = await admin.send_item("task.update", task_id, {"teamId": archived_team_id})

    assert result["status"] == 200
