import asyncio
from datetime import timedelta

import pytest
from sqlalchemy.exc import DBAPIError

from koridor.core.clock import get_current_time
from tests.support.checks import (
    SEAL,
    TEMPERATURE,
    create_template,
    get_opening_time,
    list_log_entries,
    list_occurrences,
    run_job,
    send_answer,
)
from tests.support.notifications import list_inbox
from tests.support.shifts import Week


@pytest.fixture
def publish_current_shift(hospital, manager, admin):
    """Return a function that publishes a shift, in progress now, with one person on it."""

    async def publish_shift(user):
        week = Week(manager, hospital.department_id)
        shift_id = await week.create_shift(leader=user)
        await week.publish_shifts(admin)
        await hospital.execute_owner_sql(
            "UPDATE published_assignments SET start_at = now() - interval '2 hours',"
            " end_at = now() + interval '6 hours' WHERE shift_id = :id",
            id=shift_id,
        )
        await run_job(hospital)
        return shift_id

    return publish_shift


async def test_two_people_answering_different_items_finish_the_check(nurse, colleague, check_id):
    await asyncio.gather(
        send_answer(nurse, check_id, SEAL, True), send_answer(colleague, check_id, TEMPERATURE, 4.5)
    )

    task = await nurse.get_json(f"/tasks/{check_id}")
    authors = {answer["answeredBy"]: answer["value"] for answer in task["answers"]}
    assert (task["status"], authors) == ("done", {nurse.id: True, colleague.id: 4.5})


async def test_answer_that_arrives_after_the_check_is_done_is_kept(nurse, colleague, check_id):
    await send_answer(nurse, check_id, SEAL, True)
    await send_answer(nurse, check_id, TEMPERATURE, 4)
    earlier = get_current_time() - timedelta(minutes=10)

    result = await send_answer(colleague, check_id, TEMPERATURE, 5, updated_at=earlier)

    assert [answer["value"] for answer in result["record"]["task"]["answers"]] == [True, 4, 5]


async def test_answers_given_on_time_count_when_they_arrive_late(nurse, template, missed_check):
    answered_at = get_opening_time(missed_check) + timedelta(hours=1)

    await send_answer(nurse, missed_check["id"], SEAL, True, updated_at=answered_at)
    await send_answer(nurse, missed_check["id"], TEMPERATURE, 4, updated_at=answered_at)

    assert (await list_log_entries(nurse, template))[0]["outcome"] == "done"


async def test_missed_check_takes_no_new_answer(manager, missed_check):
    result = await send_answer(manager, missed_check["id"], SEAL, True)

    assert result["error"]["code"] == "check_missed"


async def test_manager_corrects_a_value_after_the_check_has_closed(manager, nurse, missed_check):
    await send_answer(
        nurse, missed_check["id"], TEMPERATURE, 45, updated_at=get_opening_time(missed_check)
    )

    assert (await send_answer(manager, missed_check["id"], TEMPERATURE, 4.5))["status"] == 200


@pytest.mark.usefixtures("template")
async def test_future_check_takes_no_answer(nurse):
    tomorrow = (await list_occurrences(nurse))[1]

    assert (await send_answer(nurse, tomorrow["id"], SEAL, True))["error"][
        "code"
    ] == "check_not_open"


@pytest.mark.parametrize(
    ("item", "values", "expected_kinds"),
    [
        (SEAL, [True], []),
        (SEAL, [False], ["check_failed"]),
        (TEMPERATURE, [8], []),
        (TEMPERATURE, [9.4, 9.6], ["check_out_of_range"]),
    ],
)
async def test_manager_is_told_once_of_a_failing_answer(
    manager, nurse, check_id, item, values, expected_kinds
):
    for value in values:
        await send_answer(nurse, check_id, item, value)

    assert [entry["kind"] for entry in await list_inbox(manager)] == expected_kinds


async def test_only_the_shift_answers_once_it_is_published(
    nurse, colleague, check_id, publish_current_shift
):
    await publish_current_shift(nurse)

    results = [await send_answer(user, check_id, SEAL, True) for user in (nurse, colleague)]

    assert [result["status"] for result in results] == [200, 403]


async def test_check_follows_a_swap(hospital, nurse, colleague, check_id, publish_current_shift):
    shift_id = await publish_current_shift(nurse)

    await hospital.execute_owner_sql(
        "UPDATE published_assignments SET staff_id = :staff_id WHERE shift_id = :id",
        staff_id=colleague.id,
        id=shift_id,
    )

    results = [await send_answer(user, check_id, SEAL, True) for user in (nurse, colleague)]
    assert [result["status"] for result in results] == [403, 200]


async def test_nurse_from_another_department_gets_only_the_check_of_her_shift(
    other_department_nurse, check_id, publish_current_shift
):
    await publish_current_shift(other_department_nurse)

    assert [task["id"] for task in await list_occurrences(other_department_nurse)] == [check_id]


async def test_nurse_from_another_department_sees_answers_live(
    manager, other_department_nurse, check_id, publish_current_shift, connect_socket
):
    await publish_current_shift(other_department_nurse)
    socket = await connect_socket(other_department_nurse)

    await send_answer(manager, check_id, SEAL, True)

    assert [change["task"]["progress"] for change in await socket.list_events("task:update")] == [
        50
    ]


async def test_only_its_team_answers_a_team_check(hospital, manager, nurse, colleague):
    await create_template(manager, hospital.department_id, teamId=await hospital.create_team(nurse))
    check_id = (await list_occurrences(nurse))[0]["id"]

    results = [await send_answer(user, check_id, SEAL, True) for user in (nurse, colleague)]

    assert [result["status"] for result in results] == [200, 403]


@pytest.mark.parametrize("assignment", ["answers = '[]'", "due_at = due_at + interval '1 day'"])
async def test_database_keeps_a_nurse_from_rewriting_the_log(nurse, check_id, assignment):
    await send_answer(nurse, check_id, SEAL, False)

    with pytest.raises(DBAPIError, match="may"):
        await nurse.execute_sql(f"UPDATE tasks SET {assignment} WHERE id = :id", id=check_id)
