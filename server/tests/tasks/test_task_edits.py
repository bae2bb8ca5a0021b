from uuid import uuid4

import pytest

from tests.support.tasks import build_task_payload, create_task, set_status


async def test_new_task_is_open_with_no_progress(nurse, task_id):
    task = await nurse.get_json(f"/tasks/{task_id}")

    assert (task["status"], task["progress"], task["version"]) == ("open", 0, 1)


async def test_nurse_cannot_create_a_task(hospital, nurse):
    result = await nurse.send_item(
        "task.create", uuid4(), build_task_payload(hospital.department_id)
    )

    assert result["status"] == 403


@pytest.mark.parametrize("title", ["", "   ", "x" * 121, "a\x00b"])
async def test_invalid_title_is_rejected_at_its_field(hospital, manager, title):
    payload = build_task_payload(hospital.department_id, title=title)

    result = await manager.send_item("task.create", uuid4(), payload)

    assert (result["status"], result["error"]["params"]) == (422, {"field": "title"})


async def test_deactivated_person_cannot_be_assigned(hospital, manager, colleague, task_id):
    await hospital.deactivate_user(colleague)

    result = await manager.send_item("task.update", task_id, {"assigneeId": colleague.id})

    assert result["error"]["code"] == "staff_inactive"


async def test_null_title_is_rejected(manager, task_id):
    result = await manager.send_item("task.update", task_id, {"title": None})

    assert result["status"] == 422


async def test_done_sets_progress_to_100(nurse, task_id):
    await set_status(nurse, task_id, "in_progress")

    result = await set_status(nurse, task_id, "done")

    assert result["record"]["task"]["progress"] == 100


async def test_open_task_cannot_skip_to_done(nurse, task_id):
    result = await set_status(nurse, task_id, "done")

    assert result["error"]["code"] == "invalid_transition"


async def test_blocking_without_a_note_is_rejected(nurse, task_id):
    result = await set_status(nurse, task_id, "blocked", note="  ")

    assert result["error"]["code"] == "block_note_required"


async def test_blocking_logs_the_note_in_history(nurse, task_id):
    await set_status(nurse, task_id, "blocked", note="No stock")

    events = (await nurse.get_json("/tasks/events", taskIds=[task_id]))["items"]

    assert [(event["kind"], event["payload"]["text"]) for event in events] == [
        ("create", None),
        ("status", "No stock"),
    ]


async def test_blocked_task_resumes_to_in_progress(nurse, task_id):
    await set_status(nurse, task_id, "blocked", note="No stock")

    result = await set_status(nurse, task_id, "in_progress")

    assert result["record"]["task"]["status"] == "in_progress"


async def test_assignee_cannot_cancel(nurse, task_id):
    assert (await set_status(nurse, task_id, "cancelled"))["status"] == 403


async def test_colleague_cannot_change_status(colleague, task_id):
    assert (await set_status(colleague, task_id, "in_progress"))["status"] == 403


async def test_colleague_can_comment(colleague, task_id):
    result = await colleague.send_item("task.comment", task_id, {"text": "I can help"})

    assert result["record"]["events"][0]["payload"]["text"] == "I can help"


async def test_reassigning_logs_an_assign_event(manager, colleague, task_id):
    result = await manager.send_item("task.update", task_id, {"assigneeId": colleague.id})

    assert [event["kind"] for event in result["record"]["events"]] == ["assign"]


async def test_task_cannot_move_to_an_unmanaged_department(hospital, manager, task_id):
    changes = {"departmentId": hospital.other_department_id}

    assert (await manager.send_item("task.update", task_id, changes))["status"] == 403


@pytest.fixture
async def team_task_id(hospital, manager, nurse, colleague):
    team_id = await hospital.create_team(nurse, colleague)
    return await create_task(manager, hospital.department_id, teamId=team_id)


async def test_team_member_claims_a_team_task(nurse, team_task_id):
    result = await nurse.send_item("task.claim", team_task_id)

    assert result["record"]["task"]["assigneeId"] == nurse.id


async def test_second_claim_is_a_conflict(nurse, colleague, team_task_id):
    await nurse.send_item("task.claim", team_task_id)

    result = await colleague.send_item("task.claim", team_task_id)

    assert result["error"]["code"] == "task_already_claimed"


async def test_non_member_cannot_claim(hospital, team_task_id):
    non_member = await hospital.create_user(department_id=hospital.department_id)

    assert (await non_member.send_item("task.claim", team_task_id))["status"] == 403
