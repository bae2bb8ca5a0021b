from uuid import uuid4

import pytest
from sqlalchemy.exc import DBAPIError

from tests.support.leave import (
    create_approved_leave,
    create_pending_leave,
    decide_leave,
    get_remaining_days_by_year,
    record_sick_leave,
    shorten_leave,
)
from tests.support.users import get_id


async def get_remaining_days(user):
    return (await get_remaining_days_by_year(user))[2027]


async def list_events(user, request_id, *fields):
    detail = await user.get_json(f"/leave/requests/{request_id}")
    return [tuple(event[field] for field in fields) for event in detail["events"]]


async def test_cancellation_keeps_the_approval_and_its_note(manager, admin, pending_leave_id):
    await decide_leave(manager, pending_leave_id, "approve", "Enjoy")
    await decide_leave(admin, pending_leave_id, "cancel", "Outbreak")

    assert await list_events(manager, pending_leave_id, "kind", "actorId", "note") == [
        ("approved", manager.id, "Enjoy"),
        ("cancelled", admin.id, "Outbreak"),
    ]


@pytest.mark.usefixtures("approved_leave_id")
async def test_sick_days_within_approved_leave_return(manager, nurse):
    await record_sick_leave(manager, nurse, "2027-02-11", "2027-02-15")

    assert await get_remaining_days(nurse) == 11


async def test_sick_days_within_pending_leave_are_not_charged(manager, nurse, pending_leave_id):
    await record_sick_leave(manager, nurse, "2027-02-09", "2027-02-10")

    await decide_leave(manager, pending_leave_id, "approve")

    assert await get_remaining_days(nurse) == 11


@pytest.mark.usefixtures("approved_leave_id")
async def test_requested_sick_leave_refunds_only_once_approved(manager, nurse):
    sick_id = await create_pending_leave(nurse, "2027-02-09", "2027-02-10", type="sick")
    days_before = await get_remaining_days(nurse)

    await decide_leave(manager, sick_id, "approve")

    assert (days_before, await get_remaining_days(nurse)) == (9, 11)


async def test_refund_keeps_the_stored_charge_and_end_date(manager, nurse, approved_leave_id):
    await record_sick_leave(manager, nurse, "2027-02-11", "2027-02-12")

    request = (await nurse.get_json(f"/leave/requests/{approved_leave_id}"))["request"]

    assert (request["startYearDays"], request["endDate"]) == (5, "2027-02-12")


async def test_cancelled_sick_leave_is_charged_again(manager, nurse, approved_leave_id):
    sick_id = get_id(await record_sick_leave(manager, nurse, "2027-02-09", "2027-02-10"))

    await decide_leave(manager, sick_id, "cancel")

    assert await list_events(nurse, approved_leave_id, "refundedDays") == [(0,), (2,), (-2,)]


@pytest.mark.usefixtures("approved_leave_id")
async def test_shortened_sick_leave_is_charged_again(manager, nurse):
    sick_id = get_id(await record_sick_leave(manager, nurse, "2027-02-09", "2027-02-11"))

    await shorten_leave(manager, sick_id, "2027-02-09")

    assert await get_remaining_days(nurse) == 10


@pytest.mark.usefixtures("working_day_counting")
async def test_refund_follows_the_rule_of_the_charge(manager, admin, nurse):
    await create_approved_leave(manager, nurse, "2027-02-12", "2027-02-15")
    await admin.execute_sql("UPDATE facilities SET leave_counting = 'calendar_days'")

    await record_sick_leave(manager, nurse, "2027-02-13", "2027-02-14")

    assert await get_remaining_days(nurse) == 12


@pytest.mark.usefixtures("working_day_counting")
async def test_sick_leave_on_a_sunday_is_one_day(manager, nurse):
    response = await record_sick_leave(manager, nurse, "2027-02-14", "2027-02-14")

    assert response.json()["startYearDays"] == 1


async def test_another_manager_shortens_leave_across_new_year(manager, admin, nurse):
    request_id = await create_approved_leave(manager, nurse, "2027-12-29", "2028-01-03")

    await shorten_leave(admin, request_id, "2027-12-30")

    assert await get_remaining_days_by_year(nurse) == {2026: 14, 2027: 12, 2028: 14}


async def test_day_that_is_both_sick_and_cut_returns_once(manager, nurse, approved_leave_id):
    await record_sick_leave(manager, nurse, "2027-02-10", "2027-02-11")

    await shorten_leave(manager, approved_leave_id, "2027-02-10")

    assert await get_remaining_days(nurse) == 12


async def test_repeated_shortening_adds_one_entry(manager, approved_leave_id):
    for _ in range(2):
        (await shorten_leave(manager, approved_leave_id, "2027-02-10")).raise_for_status()

    assert await list_events(manager, approved_leave_id, "kind", "previousEndDate") == [
        ("approved", None),
        ("shortened", "2027-02-12"),
    ]


async def test_person_is_told_of_a_shortening(manager, nurse, approved_leave_id, list_pushes):
    await shorten_leave(manager, approved_leave_id, "2027-02-10")

    assert (await list_pushes(nurse))[-1].kind == "leave_shortened"


@pytest.mark.parametrize("end_date", ["2027-02-07", "2027-02-13"])
async def test_new_last_day_must_be_within_the_leave(manager, approved_leave_id, end_date):
    response = await shorten_leave(manager, approved_leave_id, end_date)

    assert response.json()["code"] == "leave_not_shorter"


@pytest.mark.usefixtures("approved_leave_id")
async def test_database_rejects_an_extension(manager):
    with pytest.raises(DBAPIError, match="may not increase"):
        await manager.execute_sql("UPDATE leave_requests SET end_date = end_date + 1")


async def test_repeated_sick_leave_gives_the_first_result(manager, nurse):
    arguments, request_id = (manager, nurse, "2027-02-09", "2027-02-10"), str(uuid4())

    ids = [get_id(await record_sick_leave(*arguments, id=request_id)) for _ in range(2)]

    assert ids == [request_id, request_id]


async def test_repeated_absence_gives_the_first_result(manager, nurse):
    absence_id = str(uuid4())
    values = {"id": absence_id, "staffId": nurse.id, "date": "2027-01-18", "reason": "Snow"}

    ids = [get_id(await manager.post("/absences", json=values)) for _ in range(2)]

    assert ids == [absence_id, absence_id]
