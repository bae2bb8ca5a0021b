from datetime import date

import pytest

from tests.support.maintenance import assign_ticket, close_ticket, create_ticket
from tests.support.shifts import Week
from tests.support.tasks import create_task, set_status


@pytest.fixture
def week(hospital, manager):
    return Week(manager, hospital.department_id)


async def get_open_work(admin, user):
    return await admin.get_json(f"/staff/{user.id}/open-work")


async def test_only_open_tasks_of_the_person_are_listed(hospital, admin, nurse, colleague, task_id):
    await create_task(admin, hospital.department_id, assigneeId=colleague.id)
    cancelled_id = await create_task(admin, hospital.department_id, assigneeId=nurse.id)
    await set_status(admin, cancelled_id, "cancelled")

    assert [task["id"] for task in (await get_open_work(admin, nurse))["tasks"]] == [task_id]


async def test_only_open_tickets_are_listed(hospital, admin, technician):
    open_id, closed_id = [await create_ticket(admin, hospital.department_id) for _ in range(2)]
    for ticket_id in (open_id, closed_id):
        await assign_ticket(admin, ticket_id, technician.id)
    await close_ticket(admin, closed_id)

    tickets = (await get_open_work(admin, technician))["tickets"]

    assert [ticket["id"] for ticket in tickets] == [open_id]


async def test_published_shift_is_listed_once(hospital, admin, nurse, week):
    shift_id = await week.create_shift("Tue 08:00-16:00", leader=nurse)
    await week.publish_shifts(admin)

    assert (await get_open_work(admin, nurse))["shifts"] == [
        {
            "shiftId": shift_id,
            "departmentId": hospital.department_id,
            "weekId": week.id,
            "startAt": "2080-01-02T05:00:00Z",
            "endAt": "2080-01-02T13:00:00Z",
        }
    ]


async def test_draft_shift_is_listed(admin, nurse, week):
    await week.create_shift(leader=nurse)

    assert len((await get_open_work(admin, nurse))["shifts"]) == 1


async def test_past_shift_is_not_listed(hospital, admin, manager, nurse):
    await Week(manager, hospital.department_id, date(2024, 1, 1)).create_shift(leader=nurse)

    assert (await get_open_work(admin, nurse))["shifts"] == []


async def test_open_work_stays_listed_after_deactivation(admin, nurse, task_id):
    await admin.post(f"/staff/{nurse.id}/deactivate")

    assert [task["id"] for task in (await get_open_work(admin, nurse))["tasks"]] == [task_id]


async def test_manager_cannot_list_open_work(manager, nurse):
    assert (await manager.get(f"/staff/{nurse.id}/open-work")).status_code == 403


@pytest.mark.parametrize(("has_peer", "expected_count"), [(False, 1), (True, 0)])
async def test_team_task_is_listed_only_for_the_last_member(
    hospital, admin, nurse, colleague, has_peer, expected_count
):
    team_id = await hospital.create_team(nurse, colleague)
    await create_task(admin, hospital.department_id, teamId=team_id)
    if not has_peer:
        await hospital.deactivate_user(colleague)

    open_work = await admin.get_json(f"/staff/{nurse.id}/open-work")

    assert len(open_work["teamTasks"]) == expected_count
