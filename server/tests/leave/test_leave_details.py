from datetime import date

import pytest

from tests.support.leave import create_pending_leave
from tests.support.shifts import Week

# The Monday of the `pending_leave_id` fixture, which lasts until Friday.
WEEK_START = date(2027, 2, 8)


async def get_detail(user, request_id):
    return await user.get_json(f"/leave/requests/{request_id}")


async def test_approver_sees_a_published_shift_once(
    hospital, admin, manager, nurse, pending_leave_id
):
    week = Week(manager, hospital.department_id, WEEK_START)
    shift_id = await week.create_shift("Tue 08:00-16:00", leader=nurse)
    await week.publish_shifts(admin)

    assert (await get_detail(manager, pending_leave_id))["affectedShifts"] == [
        {
            "startAt": "2027-02-09T05:00:00Z",
            "endAt": "2027-02-09T13:00:00Z",
            "departmentId": hospital.department_id,
            "weekId": week.id,
            "role": "leader",
            "publishedShiftId": shift_id,
        }
    ]


@pytest.mark.parametrize(
    ("times", "expected_count"),
    [
        ("Mon 16:00-00:00", 0),
        ("Mon 20:00-01:00", 1),
        ("Tue 23:00-07:00", 1),
        ("Wed 00:00-08:00", 0),
    ],
)
async def test_leave_affects_shifts_between_local_midnights(
    hospital, manager, nurse, times, expected_count
):
    await Week(manager, hospital.department_id, WEEK_START).create_shift(times, leader=nurse)
    request_id = await create_pending_leave(nurse, "2027-02-09", "2027-02-09")

    assert len((await get_detail(manager, request_id))["affectedShifts"]) == expected_count


async def test_approver_sees_only_the_times_of_a_shift_in_another_department(
    hospital, admin, manager, nurse, pending_leave_id
):
    await Week(admin, hospital.other_department_id, WEEK_START).create_shift(leader=nurse)

    assert (await get_detail(manager, pending_leave_id))["affectedShifts"] == [
        {
            "startAt": "2027-02-08T05:00:00Z",
            "endAt": "2027-02-08T13:00:00Z",
            "departmentId": None,
            "weekId": None,
            "role": None,
            "publishedShiftId": None,
        }
    ]


async def test_requester_sees_no_draft_shift(hospital, manager, nurse, pending_leave_id):
    await Week(manager, hospital.department_id, WEEK_START).create_shift(leader=nurse)

    assert (await get_detail(nurse, pending_leave_id))["affectedShifts"] == []


async def test_approved_leave_without_shifts_affects_none(manager, approved_leave_id):
    assert (await get_detail(manager, approved_leave_id))["affectedShifts"] == []


async def test_approver_sees_who_else_in_the_department_is_away(
    admin, colleague, other_department_nurse, pending_leave_id
):
    await create_pending_leave(colleague, "2027-02-12", "2027-02-15")
    await create_pending_leave(other_department_nurse, "2027-02-12", "2027-02-15")

    detail = await get_detail(admin, pending_leave_id)

    assert [request["staffId"] for request in detail["colleagueRequests"]] == [colleague.id]


async def test_requester_sees_no_leave_of_a_colleague(nurse, colleague, pending_leave_id):
    await create_pending_leave(colleague, "2027-02-12", "2027-02-15")

    assert (await get_detail(nurse, pending_leave_id))["colleagueRequests"] == []


async def test_backdated_request_lists_the_absences_that_it_covers(manager, nurse, absence_id):
    request_id = await create_pending_leave(nurse, "2027-01-18", "2027-01-19", type="sick")

    detail = await get_detail(manager, request_id)

    assert [absence["id"] for absence in detail["absences"]] == [absence_id]


async def test_request_across_new_year_has_both_balances(manager, nurse):
    request_id = await create_pending_leave(nurse, "2027-12-30", "2028-01-02")

    detail = await get_detail(manager, request_id)

    assert [balance["year"] for balance in detail["balances"]] == [2027, 2028]


async def test_only_the_admin_can_decide_the_request_of_a_manager(admin, manager):
    request_id = await create_pending_leave(manager, "2027-02-08", "2027-02-12")

    assert (await get_detail(admin, request_id))["canDecide"] is True
    assert (await get_detail(manager, request_id))["canDecide"] is False


async def test_colleague_cannot_open_a_request(colleague, pending_leave_id):
    assert (await colleague.get(f"/leave/requests/{pending_leave_id}")).status_code == 403
