"""Saving a proposal."""

from dataclasses import replace
from datetime import UTC, date, datetime

import pytest

from tests.support.autofill import (
    post_application,
    publish_and_delete_shift,
)
from tests.support.leave import insert_leave
from tests.support.shifts import MONDAY, build_assignment

FEBRUARY_2027 = datetime(2027, 2, 1, tzinfo=UTC)


async def test_applying_keeps_existing_assignments(month, week, nurse, colleague):
    await week.create_shift(leader=colleague)

    [record] = await month.fill_shifts()

    assert record["shifts"][0]["assignments"] == [
        {"staffId": colleague.id, "role": "leader"},
        {"staffId": nurse.id, "role": "participant"},
    ]


async def test_a_full_shift_promotes_a_person_from_another_department(
    month, week, other_department_nurse
):
    await week.assign_staff(await week.create_shift(headcount=1), other_department_nurse)

    [record] = await month.fill_shifts()

    assert record["shifts"][0]["assignments"][0]["role"] == "leader"


async def test_a_leader_on_leave_is_replaced(hospital, month, week, nurse, colleague):
    await week.create_shift(headcount=1, leader=nurse)
    await insert_leave(hospital, nurse, MONDAY, MONDAY)

    [record] = await month.fill_shifts()

    assert record["shifts"][0]["assignments"] == [
        {"staffId": colleague.id, "role": "leader"},
        {"staffId": nurse.id, "role": "participant"},
    ]


@pytest.mark.usefixtures("nurse")
async def test_applying_is_rejected_after_a_week_changed(month, week):
    await week.create_shift()
    proposal = await month.propose_assignments()
    await week.create_shift("Tue 08:00-16:00")

    response = await post_application(month, proposal)

    assert (response.status_code, response.json()["code"]) == (409, "autofill_outdated")


@pytest.mark.usefixtures("nurse")
async def test_repeated_application_gives_the_first_result(month, week):
    await week.create_shift()
    proposal = await month.propose_assignments()
    first_response = await post_application(month, proposal)

    response = await post_application(month, proposal)

    assert (response.status_code, response.json()) == (200, first_response.json())


async def test_leave_approved_since_the_proposal_saves_no_week(hospital, month, week, nurse):
    await week.create_shift()
    await week.get_next_week().create_shift()
    proposal = await month.propose_assignments()
    await insert_leave(hospital, nurse, date(2080, 1, 8), date(2080, 1, 8))

    response = await post_application(month, proposal)

    assert response.json()["code"] == "autofill_outdated"
    assert (await week.get_record())["shifts"][0]["assignments"] == []


async def test_an_overlap_with_a_published_copy_cannot_be_applied(month, week, admin, nurse):
    await publish_and_delete_shift(week, admin, nurse, "Sun 22:00-10:00")
    shift_id = await week.get_next_week().create_shift("Mon 08:00-16:00")
    proposal = await month.propose_assignments()

    assignments = [build_assignment(shift_id, nurse)]
    response = await post_application(month, proposal | {"assignments": assignments})

    assert response.json()["code"] == "shift_clash"


@pytest.mark.usefixtures("colleague")
async def test_applying_returns_each_week_as_it_is_read(month, week, admin, nurse):
    await publish_and_delete_shift(week, admin, nurse, "Tue 08:00-16:00")
    for other_week in month.weeks:
        await other_week.create_shift("Wed 08:00-16:00")

    records = await month.fill_shifts()

    assert records == [await other_week.get_record() for other_week in month.weeks]


@pytest.mark.usefixtures("nurse", "colleague")
async def test_march_april_and_may_2027_are_planned_in_a_row(
    hospital, month, week, admin, monkeypatch
):
    for module in ("rosters.month_service", "autofill.queries", "autofill.service"):
        monkeypatch.setattr(f"koridor.{module}.get_current_time", lambda: FEBRUARY_2027)
    for _ in range(2):
        await hospital.create_user(department_id=hospital.department_id)
    await week.create_shift_type("08:00-08:00", headcount=1)
    shifts = {}

    for month_number in (3, 4, 5):
        planned_month = replace(month, month_start=date(2027, month_number, 1))
        await planned_month.create_shifts()
        await planned_month.fill_shifts()
        await planned_month.publish_shifts(admin)
        shifts |= {shift["id"]: shift for shift in await planned_month.list_shifts()}

    # From 1 March to Sunday 6 June, each day has one shift with one person.
    assert [len(shift["assignments"]) for shift in shifts.values()] == [1] * 98
    assert set(await planned_month.list_statuses()) == {"published"}
