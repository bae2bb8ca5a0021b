"""Whom a proposal prefers when several people could work a shift."""

from dataclasses import replace
from datetime import date

import pytest

from tests.support.autofill import (
    list_exclusions,
    list_staff_ids,
    post_application,
)
from tests.support.leave import insert_leave
from tests.support.rosters_api import (
    request_days_off,
    save_qualification,
    save_settings,
)
from tests.support.shifts import MONDAY, build_assignment


@pytest.fixture(params=[0, 1])
def pair(request, nurse, colleague):
    """Both orders, so that no tie decides a test."""
    return (nurse, colleague) if request.param else (colleague, nurse)


async def test_a_day_off_request_is_granted(month, week, pair):
    await save_settings(month)
    await request_days_off(pair[0], "2080-01-02")
    await week.create_shift("Tue 08:00-16:00", headcount=1)

    assert list_staff_ids(await month.propose_assignments()) == [pair[1].id]


async def test_a_denied_day_off_is_explained_and_can_be_applied(
    hospital, month, week, nurse, colleague
):
    await save_settings(month)
    await request_days_off(nurse, "2080-01-01")
    await insert_leave(hospital, colleague, MONDAY, MONDAY)
    await week.create_shift(headcount=1)

    proposal = await month.propose_assignments()

    [denial] = proposal["deniedDaysOff"]
    assert (denial["staffId"], list_exclusions(denial)) == (nurse.id, {"leave": [colleague.id]})
    assert (await post_application(month, proposal)).status_code == 200


async def test_pending_leave_is_avoided(hospital, month, week, pair):
    await insert_leave(hospital, pair[0], MONDAY, MONDAY, status="pending")
    await week.create_shift(headcount=1)

    assert list_staff_ids(await month.propose_assignments()) == [pair[1].id]


async def test_only_an_unexpired_qualification_counts(month, week, pair):
    await week.create_shift_type(requiredQualifications=[{"name": "ACLS", "count": 1}])
    await save_qualification(month.manager, pair[0], expiresOn="2079-12-31")
    await save_qualification(month.manager, pair[1], expiresOn="2080-01-01")
    await week.create_shift(headcount=1)

    assert list_staff_ids(await month.propose_assignments()) == [pair[1].id]


async def test_last_months_night_goes_to_the_other_person(month, week, pair):
    december_week = replace(week, week_start=date(2079, 12, 4))
    await december_week.create_shift("Tue 20:00-08:00", leader=pair[0])
    await december_week.create_shift("Tue 08:00-20:00", leader=pair[1])
    await week.create_shift("Tue 20:00-08:00", headcount=1)

    assert list_staff_ids(await month.propose_assignments()) == [pair[1].id]


async def test_the_person_who_has_led_before_leads(month, week, pair):
    await week.create_shift(headcount=1, leader=pair[0])
    shift_id = await week.get_next_week().create_shift()

    proposal = await month.propose_assignments()

    assert build_assignment(shift_id, pair[0], "leader") in proposal["assignments"]
