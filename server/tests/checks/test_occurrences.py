import asyncio

import pytest

from tests.support.checks import (
    SEAL,
    build_daily_schedule,
    create_template,
    list_log_entries,
    list_occurrences,
    run_job,
    send_answer,
    simulate_downtime,
    update_template,
)
from tests.support.notifications import list_inbox
from tests.support.tasks import set_status


async def set_paused(manager, template, is_paused):
    path = f"/task-templates/{template['id']}/pause"
    (await manager.put(path, json={"isPaused": is_paused})).raise_for_status()


@pytest.mark.usefixtures("template")
async def test_phone_holds_the_open_occurrence_and_those_of_two_more_days(nurse):
    assert len(await list_occurrences(nurse)) == 3


@pytest.mark.usefixtures("template")
async def test_concurrent_workers_create_each_occurrence_once(hospital, nurse):
    await simulate_downtime(hospital, day_count=1)

    await asyncio.gather(*(run_job(hospital) for _ in range(4)))

    assert len(await list_occurrences(nurse)) == 3


@pytest.mark.usefixtures("template")
async def test_repeated_run_changes_nothing(hospital, nurse):
    occurrences = await list_occurrences(nurse)

    await run_job(hospital)

    assert await list_occurrences(nurse) == occurrences


async def test_downtime_leaves_missed_entries_in_the_log(hospital, manager, template):
    await simulate_downtime(hospital, day_count=3)

    await run_job(hospital)

    outcomes = [entry["outcome"] for entry in await list_log_entries(manager, template)]
    assert outcomes == ["missed", "missed", "open"]


@pytest.mark.usefixtures("template")
async def test_downtime_sends_only_the_occurrences_that_can_still_be_done(
    hospital, nurse, connect_socket
):
    await simulate_downtime(hospital, day_count=10)
    socket = await connect_socket(nurse)

    await run_job(hospital)

    assert len(await socket.list_events("task:update")) == 3


async def test_routine_occurrence_sends_no_notification(hospital, manager, nurse):
    await create_template(manager, hospital.department_id, checklist=[])
    await run_job(hospital)

    await set_status(nurse, (await list_occurrences(nurse))[0]["id"], "done")

    assert (await list_inbox(nurse), await list_inbox(manager)) == ([], [])


@pytest.mark.usefixtures("missed_check")
async def test_task_list_and_home_leave_occurrences_out(manager):
    tasks, home = await manager.get_json("/tasks"), await manager.get_json("/home")

    assert (tasks["items"], home["tasks"]["activeCount"]) == ([], 0)


async def test_edit_changes_only_future_occurrences(manager, template):
    await update_template(manager, template, title="Vaccine fridge")

    titles = [task["title"] for task in await list_occurrences(manager)]
    assert titles == ["Medicine fridge", "Vaccine fridge", "Vaccine fridge"]


async def test_edit_keeps_a_future_occurrence_that_was_touched(manager, template):
    tomorrow = (await list_occurrences(manager))[1]
    await manager.send_item("task.comment", tomorrow["id"], {"text": "Engineer visits"})

    await update_template(manager, template, title="Vaccine fridge")

    titles = [task["title"] for task in await list_occurrences(manager)]
    assert titles == ["Medicine fridge", "Medicine fridge", "Vaccine fridge"]


async def test_edit_keeps_the_ids_that_offline_phones_hold(manager, template):
    task_ids = [task["id"] for task in await list_occurrences(manager)]

    await update_template(manager, template, title="Vaccine fridge")

    assert [task["id"] for task in await list_occurrences(manager)] == task_ids


async def test_earlier_schedule_closes_the_open_occurrence_when_the_next_begins(manager, template):
    await update_template(manager, template, schedule=build_daily_schedule(hours_ago=-3))

    current, following, _ = await list_occurrences(manager)
    assert current["dueAt"] == following["opensAt"]


async def test_pausing_removes_future_occurrences(hospital, manager, template, check_id):
    await set_paused(manager, template, True)
    await run_job(hospital)

    assert [task["id"] for task in await list_occurrences(manager)] == [check_id]


async def test_resuming_logs_nothing_as_missed_for_the_pause(hospital, manager, template):
    await set_paused(manager, template, True)
    await simulate_downtime(hospital, day_count=5)

    await set_paused(manager, template, False)

    assert [entry["outcome"] for entry in await list_log_entries(manager, template)] == ["open"]


async def test_resuming_keeps_the_answers_of_the_open_occurrence(manager, template, check_id):
    await send_answer(manager, check_id, SEAL, True)
    await set_paused(manager, template, True)

    await set_paused(manager, template, False)

    assert [task["progress"] for task in await list_occurrences(manager)] == [50, 0, 0]


async def test_missed_occurrence_cannot_be_cancelled(manager, missed_check):
    result = await set_status(manager, missed_check["id"], "cancelled")

    assert result["error"]["code"] == "check_missed"


async def test_occurrence_is_edited_only_through_its_template(manager, check_id):
    assert (await manager.send_item("task.update", check_id, {"dueAt": None}))["status"] == 403
