from datetime import date

import pytest

from tests.support.leave import insert_leave


def index_availability(record):
    return {entry["staffId"]: entry for entry in record["availability"]}


async def test_week_without_a_row_reads_as_an_empty_draft(week):
    record = await week.get_record()

    assert (record["status"], record["version"], record["shifts"]) == ("draft", 0, [])


@pytest.mark.usefixtures("shift_id")
async def test_week_is_found_by_id(week, admin):
    record = await admin.get_json(f"/shift-weeks/{week.id}")

    assert (record["departmentId"], record["weekStart"]) == (week.department_id, "2080-01-01")


async def test_nurse_cannot_read_a_week(week, nurse):
    assert (await nurse.get("/shift-weeks", params=week.key)).status_code == 403


async def test_nurse_cannot_read_a_week_by_id(published_week, nurse):
    assert (await nurse.get(f"/shift-weeks/{published_week.id}")).status_code == 403


@pytest.mark.usefixtures("shift_id")
async def test_week_of_another_facility_does_not_exist(week, other_facility_admin):
    assert (await other_facility_admin.get("/shift-weeks", params=week.key)).status_code == 404


async def test_availability_covers_active_members_and_assigned_people(
    hospital, week, manager, nurse, colleague, other_department_nurse
):
    await hospital.deactivate_user(colleague)
    await week.create_shift(leader=other_department_nurse)

    availability = index_availability(await week.get_record())

    assert set(availability) == {manager.id, nurse.id, other_department_nurse.id}


@pytest.mark.usefixtures("shift_id")
async def test_availability_lists_leave_and_shifts_outside_the_week(
    hospital, week, other_department_week, admin, nurse
):
    await other_department_week.create_shift("Wed 08:00-16:00", leader=nurse)
    await other_department_week.publish_shifts(admin)
    await insert_leave(hospital, nurse, date(2080, 1, 5), date(2080, 1, 6), type="sick")

    availability = index_availability(await week.get_record())

    assert availability[nurse.id]["unavailableRanges"] == [
        {"startAt": "2080-01-03T05:00:00Z", "endAt": "2080-01-03T13:00:00Z", "kind": "shift"},
        {"startAt": "2080-01-04T21:00:00Z", "endAt": "2080-01-06T21:00:00Z", "kind": "leave"},
    ]


async def test_availability_query_covers_the_own_facility_only(
    week, manager, other_department_nurse, other_facility_admin
):
    staff_ids = [other_department_nurse.id, other_facility_admin.id]

    entries = await manager.get_json("/shift-weeks/availability", staffIds=staff_ids, **week.key)

    assert entries == [
        {
            "staffId": other_department_nurse.id,
            "maxHoursIn7Days": 72,
            "unavailableRanges": [],
            "workedShifts": [],
        }
    ]


async def test_recent_times_carry_their_latest_location_and_headcount(week):
    await week.create_shift("Mon 16:00-08:00", headcount=1)
    await week.create_shift("Tue 08:00-16:00")
    await week.create_shift("Wed 08:00-16:00", location="Ward B", headcount=4)

    record = await week.get_next_week().get_record()

    assert record["recentTimes"] == [
        {"startTime": "08:00:00", "endTime": "16:00:00", "location": "Ward B", "headcount": 4},
        {"startTime": "16:00:00", "endTime": "08:00:00", "location": "Ward A", "headcount": 1},
    ]


@pytest.mark.usefixtures("shift_id")
async def test_week_awaiting_approval_is_summarised_with_its_fill_counts(
    week, admin, nurse, colleague
):
    await week.assign_staff(await week.create_shift("Wed 08:00-16:00", leader=nurse), colleague)
    await week.post_submission()

    [item] = (await admin.get_json("/approvals"))["items"]

    counts = [item["shiftWeek"][key] for key in ("shiftCount", "assignmentCount", "totalHeadcount")]
    assert counts == [2, 3, 6]
