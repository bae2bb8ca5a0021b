import asyncio
from uuid import uuid4

import pytest

from tests.support.shifts import Week


async def test_first_shift_creates_its_week(week):
    record = await week.apply_item("shift.create", shifts=[week.build_shift()])

    assert (record["id"], record["status"], record["version"]) == (week.id, "draft", 1)


async def test_racing_first_shifts_share_one_week(week):
    await asyncio.gather(*(week.create_shift() for _ in range(5)))

    record = await week.get_record()
    assert (len(record["shifts"]), record["version"]) == (5, 5)


async def test_one_item_creates_shifts_on_several_days(week):
    shifts = [week.build_shift(f"{day} 08:00-16:00") for day in ("Wed", "Mon")]

    record = await week.apply_item("shift.create", shifts=shifts)

    start_times = [shift["startAt"] for shift in record["shifts"]]
    assert start_times == ["2080-01-01T05:00:00Z", "2080-01-03T05:00:00Z"]


@pytest.mark.parametrize(
    ("times", "expected_period"),
    [
        ("Mon 19:00-09:00", ("2080-01-01T16:00:00Z", "2080-01-02T06:00:00Z")),
        ("Sun 08:00-08:00", ("2080-01-07T05:00:00Z", "2080-01-08T05:00:00Z")),
    ],
)
async def test_shift_ends_on_the_next_day(week, times, expected_period):
    await week.create_shift(times)

    [shift] = (await week.get_record())["shifts"]
    assert (shift["startAt"], shift["endAt"]) == expected_period


@pytest.mark.parametrize(
    "end_at",
    ["2080-01-01T07:00:00+03:00", "2080-01-01T08:00:00+03:00", "2080-01-02T08:01:00+03:00"],
)
async def test_invalid_duration_is_rejected(week, end_at):
    result = await week.send_item("shift.create", shifts=[week.build_shift(endAt=end_at)])

    assert (result["status"], result["error"]["code"]) == (422, "shift_duration_invalid")


async def test_week_starts_at_midnight_in_the_facility_time_zone(week):
    result = await week.send_item("shift.create", shifts=[week.build_shift("Mon 00:00-08:00")])

    assert result["status"] == 200


async def test_shift_that_starts_in_another_week_is_rejected(week):
    shift = week.get_next_week().build_shift("Mon 00:00-08:00")

    result = await week.send_item("shift.create", shifts=[shift])

    assert result["error"]["code"] == "shift_outside_week"


async def test_week_start_must_be_a_monday(week):
    result = await week.send_item(
        "shift.create", weekStart="2080-01-02", shifts=[week.build_shift("Tue 08:00-16:00")]
    )

    assert (result["status"], result["error"]["params"]) == (422, {"field": "weekStart"})


@pytest.mark.parametrize("headcount", [0, 51])
async def test_headcount_outside_its_range_is_rejected(week, headcount):
    result = await week.send_item("shift.create", shifts=[week.build_shift(headcount=headcount)])

    assert (result["status"], result["error"]["params"]) == (422, {"field": "headcount"})


@pytest.mark.usefixtures("shift_id")
async def test_week_over_the_shift_limit_names_it(week):
    result = await week.send_item("shift.create", shifts=[week.build_shift() for _ in range(200)])

    assert result["error"]["params"] == {"limit": 200}


async def test_nurse_cannot_create_a_shift(week, nurse):
    result = await Week(nurse, week.department_id).send_item(
        "shift.create", shifts=[week.build_shift()]
    )

    assert (result["status"], result["record"]) == (403, None)


async def test_manager_cannot_edit_another_department(week, shift_id, other_department_manager):
    result = await Week(other_department_manager, week.department_id).send_item(
        "shift.delete", shiftIds=[shift_id]
    )

    assert (result["status"], result["record"]) == (403, None)


async def test_admin_cannot_edit_another_facility(week, shift_id, other_facility_admin):
    result = await Week(other_facility_admin, week.department_id).send_item(
        "shift.delete", shiftIds=[shift_id]
    )

    assert (result["status"], result["record"]) == (403, None)


async def test_update_changes_only_the_given_fields(week, shift_id):
    record = await week.apply_item("shift.update", shiftId=shift_id, headcount=5)

    [shift] = record["shifts"]
    assert (shift["headcount"], shift["location"]) == (5, "Ward A")


async def test_moving_a_shift_moves_its_assignments(week, shift_id, nurse):
    period = week.build_period("Tue 08:00-16:00")
    await week.apply_item("shift.update", shiftId=shift_id, period=period)
    overlapping_id = await week.create_shift("Tue 12:00-20:00")

    result = await week.send_assignment(overlapping_id, nurse)

    assert result["error"]["code"] == "shift_clash"


async def test_shift_does_not_overlap_with_its_previous_times(week, shift_id):
    period = week.build_period("Mon 09:00-17:00")

    result = await week.send_item("shift.update", shiftId=shift_id, period=period)

    assert result["record"]["shifts"][0]["startAt"] == "2080-01-01T06:00:00Z"


async def test_moving_a_shift_into_an_overlap_is_rejected(week, shift_id, nurse):
    await week.create_shift("Tue 08:00-16:00", leader=nurse)
    period = week.build_period("Tue 12:00-20:00")

    result = await week.send_item("shift.update", shiftId=shift_id, period=period)

    assert (result["status"], result["error"]["code"]) == (409, "shift_clash")


async def test_moving_a_shift_out_of_its_week_is_rejected(week, shift_id):
    period = week.get_next_week().build_period("Mon 08:00-16:00")

    result = await week.send_item("shift.update", shiftId=shift_id, period=period)

    assert result["error"]["code"] == "shift_outside_week"


async def test_updating_an_unknown_shift_answers_404(week):
    result = await week.send_item("shift.update", shiftId=str(uuid4()), headcount=2)

    assert result["status"] == 404


async def test_deleting_a_shift_deletes_its_assignments(week, shift_id, manager):
    await week.apply_item("shift.delete", shiftIds=[shift_id])

    assert await manager.execute_sql("SELECT * FROM shift_assignments") == []


async def test_deleting_an_unknown_shift_leaves_the_week_submitted(submitted_week):
    record = await submitted_week.apply_item("shift.delete", shiftIds=[str(uuid4())])

    assert record["status"] == "submitted"
