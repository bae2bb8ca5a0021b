from datetime import date, timedelta
from uuid import uuid4

import pytest

from tests.support.cover import create_request
from tests.support.leave import decide_leave
from tests.support.shifts import MONDAY, Week

pytestmark = pytest.mark.usefixtures("leave_clock")


def build_sick_call(user, day_count=5):
    end_date = MONDAY + timedelta(days=day_count - 1)
    dates = {"startDate": MONDAY.isoformat(), "endDate": end_date.isoformat()}
    return {"id": str(uuid4()), "staffId": user.id, **dates}


async def call_in_sick(manager, body):
    response = await manager.post("/sick-calls", json=body)
    return [f"/cover-requests/{key}" for key in response.raise_for_status().json()["requestIds"]]


async def test_a_sick_call_opens_cover_for_the_shifts_on_its_days(manager, nurse, shift_ids):
    paths = await call_in_sick(manager, build_sick_call(nurse))

    assert [(await manager.get_json(path))["shiftId"] for path in paths] == shift_ids[:2]


@pytest.mark.usefixtures("shift_ids")
async def test_colleagues_read_that_the_slot_is_open_but_not_why(manager, nurse, colleague):
    paths = await call_in_sick(manager, build_sick_call(nurse))

    response = await colleague.get(paths[0])

    assert response.json()["isHolderUnavailable"] is True
    assert "sick" not in response.text


@pytest.mark.usefixtures("shift_ids")
async def test_a_repeated_sick_call_gives_each_person_one_entry(
    manager, nurse, colleague, list_cover_kinds
):
    body = build_sick_call(nurse)

    assert await call_in_sick(manager, body) == await call_in_sick(manager, body)
    assert await list_cover_kinds(colleague) == ["requested_many"]
    assert await list_cover_kinds(nurse) == ["requested_for_you_many"]


async def list_leave_days(manager, user):
    page = await manager.get_json("/leave/requests", staffId=user.id)
    return sorted(
        tuple((date.fromisoformat(entry[key]) - MONDAY).days for key in ("startDate", "endDate"))
        for entry in page["items"]
    )


async def test_a_longer_sick_call_records_only_the_new_days(manager, nurse):
    for day_count in (1, 3, 7):
        await call_in_sick(manager, build_sick_call(nurse, day_count))

    assert await list_leave_days(manager, nurse) == [(0, 0), (1, 2), (3, 6)]


async def test_a_longer_sick_call_opens_cover_for_the_new_days(manager, nurse, shift_ids):
    await call_in_sick(manager, build_sick_call(nurse, 1))

    paths = await call_in_sick(manager, build_sick_call(nurse, 3))

    assert [(await manager.get_json(path))["shiftId"] for path in paths] == [shift_ids[1]]


@pytest.mark.usefixtures("shift_ids")
async def test_a_repeated_longer_sick_call_gives_the_first_result(manager, nurse):
    await call_in_sick(manager, build_sick_call(nurse, 1))
    body = build_sick_call(nurse, 3)

    assert await call_in_sick(manager, body) == await call_in_sick(manager, body)


async def test_a_sick_call_with_no_new_day_is_rejected(manager, nurse):
    await call_in_sick(manager, build_sick_call(nurse, 3))

    response = await manager.post("/sick-calls", json=build_sick_call(nurse, 2))

    assert (response.status_code, response.json()["code"]) == (409, "leave_overlap")


async def test_a_colleague_who_could_only_swap_into_the_sick_days_is_not_asked(
    week, admin, manager, nurse, colleague, list_cover_kinds
):
    await week.create_shift("Mon 15:00-23:00", leader=nurse)
    await week.create_shift("Tue 08:00-16:00", leader=colleague)
    await week.publish_shifts(admin)

    await call_in_sick(manager, build_sick_call(nurse, 2))

    assert await list_cover_kinds(colleague) == []


async def test_a_sick_call_opens_an_earlier_request_to_everyone(
    manager, nurse, colleague, second_colleague, shift_ids
):
    path = await create_request(nurse, shift_ids[0], inviteeId=colleague.id)

    assert await call_in_sick(manager, build_sick_call(nurse, 1)) == [path]
    assert (await second_colleague.get_json(path))["canTake"] is True


async def test_another_departments_manager_learns_only_of_the_shift(
    hospital, admin, manager, other_department_manager, nurse
):
    other_week = Week(other_department_manager, hospital.other_department_id)
    await other_week.create_shift("Tue 08:00-16:00", leader=nurse)
    await other_week.publish_shifts(admin)

    await manager.post("/leave/sick-leave", json=build_sick_call(nurse))

    entry = (await other_department_manager.get_json("/notifications", language="en"))["items"][0]
    assert entry["title"] == "2 January · 08:00–16:00"
    assert entry["body"].endswith(" is unavailable for this shift.")
    assert entry["path"] == f"shift-weeks/{other_week.id}"


@pytest.mark.usefixtures("shift_ids")
async def test_a_late_repeat_opens_nothing_for_cancelled_leave(manager, nurse):
    body = build_sick_call(nurse)
    await call_in_sick(manager, body)
    await decide_leave(manager, body["id"], "cancel")

    assert await call_in_sick(manager, body) == []
