"""Cover for the shifts in approved leave, and what cancelling or shortening it does."""

from uuid import uuid4

import pytest

from tests.support.cover import accept_offer, create_request, offer_cover
from tests.support.leave import (
    create_approved_leave,
    create_pending_leave,
    decide_leave,
    record_sick_leave,
    shorten_leave,
)
from tests.support.shifts import Week

pytestmark = pytest.mark.usefixtures("leave_clock")

MONDAY, TUESDAY, WEDNESDAY, FRIDAY = "2080-01-01", "2080-01-02", "2080-01-03", "2080-01-05"


async def post_cover(manager, leave_id, key=None):
    return await manager.post(f"/leave/requests/{leave_id}/cover", json={"id": key or str(uuid4())})


async def open_cover(manager, leave_id, key=None):
    response = (await post_cover(manager, leave_id, key)).raise_for_status()
    return [f"/cover-requests/{request_id}" for request_id in response.json()["requestIds"]]


async def list_field(user, paths, field):
    return [(await user.get_json(path))[field] for path in paths]


@pytest.fixture
async def leave_id(manager, nurse, shift_ids):
    """Approved leave over the nurse's Monday and Wednesday shifts."""
    return await create_approved_leave(manager, nurse, MONDAY, FRIDAY)


@pytest.fixture
async def other_week(hospital, admin, other_department_manager, nurse):
    """Another department's week, with the nurse on Tuesday."""
    week = Week(other_department_manager, hospital.other_department_id)
    await week.create_shift("Tue 08:00-16:00", leader=nurse)
    await week.publish_shifts(admin)
    return week


async def test_cover_opens_for_the_published_shifts_in_the_leave(manager, shift_ids, leave_id):
    paths = await open_cover(manager, leave_id)

    assert await list_field(manager, paths, "shiftId") == shift_ids[:2]


async def test_a_second_call_opens_and_announces_nothing_more(
    manager, nurse, colleague, leave_id, list_cover_kinds
):
    assert await open_cover(manager, leave_id) == await open_cover(manager, leave_id)
    assert await list_cover_kinds(colleague) == ["requested_many"]
    assert await list_cover_kinds(nurse) == ["requested_for_you_many"]


@pytest.mark.parametrize(("is_repeat", "expected_status"), [(True, "cancelled"), (False, "open")])
async def test_only_a_new_call_reopens_a_cancelled_request(
    manager, leave_id, is_repeat, expected_status
):
    key = str(uuid4())
    paths = await open_cover(manager, leave_id, key)
    await manager.post(f"{paths[0]}/cancel")

    paths = await open_cover(manager, leave_id, key if is_repeat else None)

    assert await list_field(manager, paths, "status") == [expected_status, "open"]


@pytest.mark.usefixtures("shift_ids")
async def test_pending_leave_opens_no_cover(manager, nurse):
    response = await post_cover(manager, await create_pending_leave(nurse, MONDAY, FRIDAY))

    assert response.json()["code"] == "leave_status_conflict"


@pytest.mark.usefixtures("other_week")
async def test_a_manager_opens_cover_only_in_their_departments(manager, admin, leave_id):
    counts = [len(await open_cover(user, leave_id)) for user in (manager, admin)]

    assert counts == [2, 3]


@pytest.mark.usefixtures("other_week")
async def test_the_request_lists_the_shifts_that_the_manager_can_cover(
    manager, shift_ids, leave_id
):
    shifts = (await manager.get_json(f"/leave/requests/{leave_id}"))["affectedShifts"]

    assert [shift["publishedShiftId"] for shift in shifts] == [shift_ids[0], None, shift_ids[1]]


async def test_cancelling_the_leave_cancels_its_cover_and_tells_the_volunteer(
    manager, nurse, colleague, leave_id, list_cover_kinds
):
    paths = await open_cover(manager, leave_id)
    await offer_cover(paths[0], colleague)

    await decide_leave(manager, leave_id, "cancel")

    assert await list_field(manager, paths, "status") == ["cancelled", "cancelled"]
    assert (await list_cover_kinds(colleague))[-1] == "cancelled"
    assert (await list_cover_kinds(nurse))[-1] == "cancelled_many"


async def test_shortening_the_leave_cancels_only_the_later_cover(manager, leave_id):
    paths = await open_cover(manager, leave_id)

    await shorten_leave(manager, leave_id, TUESDAY)

    assert await list_field(manager, paths, "status") == ["open", "cancelled"]


async def test_cover_stays_open_while_other_leave_needs_it(manager, nurse, leave_id):
    paths = await open_cover(manager, leave_id)
    await record_sick_leave(manager, nurse, WEDNESDAY, WEDNESDAY)

    await decide_leave(manager, leave_id, "cancel")

    assert await list_field(manager, paths, "status") == ["cancelled", "open"]


async def test_a_shift_that_was_handed_over_stays_with_the_colleague(manager, colleague, leave_id):
    paths = await open_cover(manager, leave_id)
    await offer_cover(paths[0], colleague)
    await accept_offer(manager, paths[0], colleague)

    await decide_leave(manager, leave_id, "cancel")

    assert (await manager.get_json(paths[0]))["holderId"] == colleague.id


@pytest.mark.parametrize("is_own", [True, False])
async def test_a_request_from_before_the_leave_outlives_it(manager, nurse, shift_ids, is_own):
    path = await create_request(nurse if is_own else manager, shift_ids[0], nurse)
    leave_id = await create_approved_leave(manager, nurse, MONDAY, FRIDAY)
    await open_cover(manager, leave_id)

    await decide_leave(manager, leave_id, "cancel")

    assert (await nurse.get_json(path))["status"] == "open"


async def test_another_departments_manager_learns_only_that_the_person_is_back(
    manager, other_department_manager, other_week, leave_id
):
    await decide_leave(manager, leave_id, "cancel")

    entry = (await other_department_manager.get_json("/notifications", language="en"))["items"][0]
    assert entry["title"] == "2 January · 08:00–16:00"
    assert entry["body"].endswith(" is available for this shift again.")
    assert entry["path"] == f"shift-weeks/{other_week.id}"
