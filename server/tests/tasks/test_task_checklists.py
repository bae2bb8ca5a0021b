import pytest

from tests.support.checks import SEAL, TEMPERATURE, send_answer
from tests.support.files import upload_image
from tests.support.tasks import create_task, set_status


@pytest.fixture
async def task_id(hospital, manager, nurse):
    return await create_task(
        manager, hospital.department_id, assigneeId=nurse.id, checklist=[SEAL, TEMPERATURE]
    )


async def add_photo(user, task_id):
    file_id = await upload_image(user)
    return file_id, await user.send_item("task.add_photo", task_id, {"fileId": file_id})


async def test_first_answer_starts_the_task_and_sets_its_progress(nurse, task_id):
    task = (await send_answer(nurse, task_id, SEAL, True))["record"]["task"]

    assert (task["status"], task["progress"]) == ("in_progress", 50)


async def test_task_with_an_unanswered_item_cannot_be_finished(nurse, task_id):
    await send_answer(nurse, task_id, SEAL, True)

    assert (await set_status(nurse, task_id, "done"))["error"]["code"] == "checklist_incomplete"


async def test_answered_task_can_be_finished(nurse, task_id):
    await send_answer(nurse, task_id, SEAL, False)
    await send_answer(nurse, task_id, TEMPERATURE, -18)

    assert (await set_status(nurse, task_id, "done"))["status"] == 200


async def test_slider_cannot_set_the_progress_of_a_checklist(nurse, task_id):
    assert (await nurse.send_item("task.set_progress", task_id, {"progress": 100}))["status"] == 409


@pytest.mark.parametrize(("item", "value"), [(SEAL, 1), (TEMPERATURE, True), (TEMPERATURE, "4")])
async def test_value_of_another_kind_is_rejected(nurse, task_id, item, value):
    assert (await send_answer(nurse, task_id, item, value))["error"][
        "code"
    ] == "checklist_item_changed"


async def test_answered_item_cannot_be_removed(manager, nurse, task_id):
    await send_answer(nurse, task_id, SEAL, False)

    result = await manager.send_item("task.update", task_id, {"checklist": [TEMPERATURE]})

    assert result["error"]["code"] == "checklist_item_answered"


async def test_removing_an_unanswered_item_updates_the_progress(manager, nurse, task_id):
    await send_answer(nurse, task_id, SEAL, True)

    result = await manager.send_item("task.update", task_id, {"checklist": [SEAL]})

    assert result["record"]["task"]["progress"] == 100


async def test_photo_is_readable_exactly_by_the_tasks_readers(
    nurse, colleague, other_department_nurse, task_id
):
    file_id, _ = await add_photo(nurse, task_id)

    responses = [
        await user.get(f"/files/{file_id}") for user in (colleague, other_department_nurse)
    ]

    assert [response.status_code for response in responses] == [200, 403]


async def test_sixth_photo_is_rejected(nurse, task_id):
    for _ in range(5):
        await add_photo(nurse, task_id)

    _, result = await add_photo(nurse, task_id)

    assert result["error"]["code"] == "task_photo_limit_reached"


async def test_removed_photo_is_deleted(nurse, task_id):
    file_id, _ = await add_photo(nurse, task_id)

    await nurse.send_item("task.remove_photo", task_id, {"fileId": file_id})

    assert (await nurse.get(f"/files/{file_id}")).status_code == 404


async def test_assignee_cannot_remove_the_managers_photo(manager, nurse, task_id):
    file_id, _ = await add_photo(manager, task_id)

    assert (await nurse.send_item("task.remove_photo", task_id, {"fileId": file_id}))[
        "status"
    ] == 403
