from dataclasses import replace
from datetime import date

import pytest

from tests.support.leave import insert_leave

pytestmark = pytest.mark.usefixtures("shift_id")


@pytest.fixture
def next_week(week):
    return week.get_next_week()


async def copy_week(target, **overrides):
    body = target.key | {"sourceWeekStart": "2080-01-01", "includeStaff": True} | overrides
    return (await target.manager.post("/shift-weeks/copy", json=body)).json()


def list_skips(result):
    return [(entry["staffId"], entry["reason"]) for entry in result["skippedAssignments"]]


async def test_copy_without_people_creates_empty_shifts(next_week):
    [shift] = (await copy_week(next_week, includeStaff=False))["week"]["shifts"]

    assert shift | {"id": None} == {
        "id": None,
        "startAt": "2080-01-08T05:00:00Z",
        "endAt": "2080-01-08T13:00:00Z",
        "location": "Ward A",
        "headcount": 3,
        "shiftTypeId": None,
        "assignments": [],
    }


async def test_copy_with_people_keeps_their_roles(next_week, nurse):
    [shift] = (await copy_week(next_week))["week"]["shifts"]

    assert shift["assignments"] == [{"staffId": nurse.id, "role": "leader"}]


async def test_copy_returns_the_week_as_it_is_stored(week, next_week, shift_id, colleague):
    await week.assign_staff(shift_id, colleague)
    await week.create_shift("Wed 08:00-16:00", leader=colleague)

    result = await copy_week(next_week)

    assert result["week"] == await next_week.get_record()


async def test_copy_returns_identical_shifts_in_their_stored_order(week, next_week):
    for _ in range(7):
        await week.create_shift("Mon 08:00-16:00")

    result = await copy_week(next_week)

    assert result["week"]["shifts"] == (await next_week.get_record())["shifts"]


async def test_copy_keeps_a_person_from_another_department(
    week, next_week, shift_id, other_department_manager
):
    await week.assign_staff(shift_id, other_department_manager)

    assert (await copy_week(next_week))["createdAssignmentCount"] == 2


async def test_repeated_copy_adds_nothing(next_week):
    await copy_week(next_week)

    result = await copy_week(next_week)

    assert (result["createdShiftCount"], result["createdAssignmentCount"]) == (0, 0)


async def test_copy_fills_a_matching_shift_instead_of_adding_one(next_week):
    await next_week.create_shift("Mon 08:00-16:00")

    result = await copy_week(next_week)

    assert (result["createdShiftCount"], result["createdAssignmentCount"]) == (0, 1)


async def test_copy_keeps_two_identical_shifts_apart(week, next_week, colleague):
    await week.create_shift("Mon 08:00-16:00", leader=colleague)

    result = await copy_week(next_week)

    assert [len(shift["assignments"]) for shift in result["week"]["shifts"]] == [1, 1]


async def test_copy_skips_a_person_on_leave(hospital, next_week, nurse):
    await insert_leave(hospital, nurse, date(2080, 1, 8), date(2080, 1, 8))

    assert list_skips(await copy_week(next_week)) == [(nurse.id, "leave")]


async def test_copy_skips_a_deactivated_person(hospital, next_week, nurse):
    await hospital.deactivate_user(nurse)

    assert list_skips(await copy_week(next_week)) == [(nurse.id, "inactive")]


async def test_copy_skips_an_overlap(next_week, other_department_week, nurse):
    await other_department_week.get_next_week().create_shift("Mon 12:00-20:00", leader=nurse)

    assert list_skips(await copy_week(next_week)) == [(nurse.id, "clash")]


async def test_copy_skips_a_second_leader(next_week, nurse, colleague):
    await next_week.create_shift("Mon 08:00-16:00", leader=colleague)

    assert list_skips(await copy_week(next_week)) == [(nurse.id, "second_leader")]


async def test_copy_of_an_empty_week_is_rejected(next_week):
    error = await copy_week(next_week, sourceWeekStart="2079-12-25")

    assert error["code"] == "shift_week_empty"


async def test_copy_into_a_published_week_needs_confirmation(next_week, admin, colleague):
    await next_week.create_shift("Wed 08:00-16:00", leader=colleague)
    await next_week.publish_shifts(admin)

    assert (await copy_week(next_week))["code"] == "shift_week_published"


async def test_copy_skips_a_monday_straight_after_a_sunday_night(week, next_week, nurse):
    await week.create_shift("Sun 20:00-08:00", leader=nurse)

    result = await copy_week(next_week)

    [skip] = result["skippedAssignments"]
    assert (skip["shiftId"], skip["reason"]) == (result["week"]["shifts"][0]["id"], "rest")


async def test_repeated_copy_does_not_bring_back_a_replaced_person(
    week, next_week, shift_id, manager, colleague
):
    await week.assign_staff(shift_id, colleague)
    copy_id = (await copy_week(next_week))["week"]["shifts"][0]["id"]
    await next_week.apply_item("shift.unassign", shiftId=copy_id, staffId=colleague.id)
    await next_week.assign_staff(copy_id, manager)

    assert list_skips(await copy_week(next_week)) == [(colleague.id, "full")]


async def test_copy_adds_nobody_to_a_shift_that_has_started(week, nurse):
    past_week = replace(week, week_start=date(2020, 1, 6))

    assert list_skips(await copy_week(past_week)) == [(nurse.id, "started")]
