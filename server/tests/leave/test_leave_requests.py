import asyncio

import pytest

from tests.support.leave import (
    create_approved_leave,
    decide_leave,
    get_remaining_days_by_year,
    request_leave,
)


async def test_new_request_is_pending(nurse):
    result = await request_leave(nurse, "2027-02-08", "2027-02-12")

    assert result["record"]["request"]["status"] == "pending"


@pytest.mark.usefixtures("balance_of_four_days")
async def test_request_above_the_balance_is_rejected(nurse):
    result = await request_leave(nurse, "2027-02-08", "2027-02-12")

    assert (result["status"], result["error"]["code"]) == (422, "leave_balance_exceeded")
    assert result["error"]["params"] == {
        "field": "endDate",
        "year": 2027,
        "requestedDays": 5,
        "remainingDays": 4,
    }


@pytest.mark.usefixtures("balance_of_four_days")
async def test_request_may_use_the_whole_balance(nurse):
    assert (await request_leave(nurse, "2027-02-08", "2027-02-11"))["status"] == 200


@pytest.mark.parametrize("leave_type", ["sick", "unpaid", "other"])
async def test_only_annual_leave_uses_the_balance(manager, nurse, leave_type):
    await create_approved_leave(manager, nurse, "2027-02-01", "2027-02-28", type=leave_type)

    assert (await get_remaining_days_by_year(nurse))[2027] == 14


async def test_leave_across_new_year_is_charged_to_each_year(manager, nurse):
    await create_approved_leave(manager, nurse, "2027-12-30", "2028-01-02")

    assert await get_remaining_days_by_year(nurse) == {2026: 14, 2027: 12, 2028: 12}


async def test_balance_of_the_second_year_is_checked(nurse):
    result = await request_leave(nurse, "2027-12-30", "2028-01-15")

    assert result["error"]["params"]["year"] == 2028


@pytest.mark.usefixtures("working_day_counting")
async def test_working_day_counting_skips_holidays_and_sundays(manager, nurse):
    await create_approved_leave(manager, nurse, "2027-10-25", "2027-10-31")

    assert (await get_remaining_days_by_year(nurse))[2027] == 9.5


@pytest.mark.usefixtures("balance_of_four_days")
async def test_changing_the_counting_keeps_earlier_charges(admin, nurse):
    await admin.execute_sql("UPDATE facilities SET leave_counting = 'working_days'")

    assert (await get_remaining_days_by_year(nurse))[2027] == 4


async def test_request_within_approved_leave_is_rejected(nurse, approved_leave_id):
    result = await request_leave(nurse, "2027-02-09", "2027-02-11")

    assert (result["status"], result["error"]["code"]) == (409, "leave_overlap")
    assert result["error"]["params"] == {
        "field": "startDate",
        "requestId": approved_leave_id,
        "startDate": "2027-02-08",
        "endDate": "2027-02-12",
    }


@pytest.mark.usefixtures("pending_leave_id")
@pytest.mark.parametrize(
    ("day", "expected_status"),
    [("2027-02-07", 200), ("2027-02-08", 409), ("2027-02-12", 409), ("2027-02-13", 200)],
)
async def test_pending_leave_blocks_its_first_and_last_day(nurse, day, expected_status):
    assert (await request_leave(nurse, day, day))["status"] == expected_status


async def test_rejected_dates_can_be_requested_again(manager, nurse, pending_leave_id):
    await decide_leave(manager, pending_leave_id, "reject")

    assert (await request_leave(nurse, "2027-02-08", "2027-02-12"))["status"] == 200


async def test_one_of_two_simultaneous_overlapping_requests_is_rejected(nurse):
    results = await asyncio.gather(
        request_leave(nurse, "2027-02-08", "2027-02-12"),
        request_leave(nurse, "2027-02-10", "2027-02-14"),
    )

    assert [result["error"]["code"] for result in results if result["error"]] == ["leave_overlap"]


@pytest.mark.parametrize(
    ("start_date", "end_date", "expected_code", "expected_field"),
    [
        ("2027-02-08", "2027-02-07", "leave_end_before_start", "endDate"),
        ("2025-12-31", "2026-01-02", "leave_out_of_range", "startDate"),
        ("2028-12-30", "2029-01-01", "leave_out_of_range", "endDate"),
        ("2026-12-31", "2028-01-01", "leave_too_long", "endDate"),
        ("2027-02-30", "2027-03-01", "invalid_input", "startDate"),
    ],
)
async def test_invalid_period_is_rejected(
    nurse, start_date, end_date, expected_code, expected_field
):
    error = (await request_leave(nurse, start_date, end_date, type="unpaid"))["error"]

    assert (error["code"], error["params"]["field"]) == (expected_code, expected_field)


async def test_request_may_last_366_days(nurse):
    result = await request_leave(nurse, "2028-01-01", "2028-12-31", type="unpaid")

    assert result["record"]["request"]["startYearDays"] == 366


async def test_note_is_encrypted_at_rest(hospital, pending_leave_id):
    [(stored_note,)] = await hospital.execute_owner_sql(
        "SELECT encrypted_note FROM leave_requests WHERE id = :id", id=pending_leave_id
    )

    assert b"Family visit" not in stored_note


async def test_requester_withdraws_a_pending_request(nurse, pending_leave_id):
    result = await nurse.send_item("leave.withdraw", pending_leave_id)

    assert result["record"]["request"]["status"] == "withdrawn"


async def test_approved_leave_cannot_be_withdrawn(nurse, approved_leave_id):
    error = (await nurse.send_item("leave.withdraw", approved_leave_id))["error"]

    assert (error["code"], error["params"]) == ("leave_status_conflict", {"status": "approved"})


async def test_manager_cannot_withdraw_a_request(manager, pending_leave_id):
    assert (await manager.send_item("leave.withdraw", pending_leave_id))["status"] == 403
