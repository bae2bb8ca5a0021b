"""Whom a proposal rules out, and the reasons that it gives."""

from datetime import timedelta

import pytest

from tests.support.autofill import list_exclusions, publish_and_delete_shift
from tests.support.leave import insert_leave
from tests.support.rosters_api import (
    save_restriction,
)
from tests.support.shifts import MONDAY, Week


async def set_employment(hospital, user, employment_type, weekly_hours):
    await hospital.execute_owner_sql(
        "UPDATE staff_entitlements SET employment_type = :type, weekly_hours = :hours "
        "WHERE staff_id = :id",
        type=employment_type,
        hours=weekly_hours,
        id=user.id,
    )


async def test_an_open_slot_names_who_is_ruled_out(hospital, month, week, nurse, colleague):
    await insert_leave(hospital, colleague, MONDAY, MONDAY)
    await save_restriction(month.manager, nurse, "no_nights")
    await week.create_shift("Mon 20:00-08:00")

    [shortage] = (await month.propose_assignments())["shortages"]

    assert list_exclusions(shortage) == {"leave": [colleague.id], "restriction": [nurse.id]}


async def test_rest_counts_from_another_departments_previous_week(
    hospital, month, week, nurse, other_department_manager
):
    previous_monday = MONDAY - timedelta(weeks=1)
    other_week = Week(other_department_manager, hospital.other_department_id, previous_monday)
    await other_week.create_shift("Sun 16:00-00:00", leader=nurse)
    await week.create_shift("Mon 08:00-16:00")

    [shortage] = (await month.propose_assignments())["shortages"]

    assert list_exclusions(shortage) == {"rest": [nurse.id]}


@pytest.mark.usefixtures("nurse")
async def test_rest_counts_across_the_months_end(month):
    await month.weeks[-1].create_shift("Wed 20:00-08:00", headcount=1)
    await month.weeks[-1].create_shift("Thu 08:00-16:00", headcount=1)

    assert len((await month.propose_assignments())["assignments"]) == 1


async def test_a_workers_hours_above_45_need_an_allowance(hospital, month, week, nurse):
    await set_employment(hospital, nurse, "worker", 45)
    for day in ("Mon", "Tue", "Wed", "Thu", "Fri"):
        await week.create_shift(f"{day} 08:00-20:00", headcount=1)

    proposal = await month.propose_assignments(overtimeAllowanceHours=0)

    # Five shifts of 10.5 paid hours are 7.5 hours of overtime.
    assert (len(proposal["assignments"]), proposal["suggestedAllowanceHours"]) == (4, 8)


@pytest.mark.usefixtures("other_department_nurse")
async def test_only_active_members_are_proposed(hospital, month, week, nurse):
    await hospital.deactivate_user(nurse)
    await week.create_shift()

    assert (await month.propose_assignments())["assignments"] == []


async def test_a_revised_weeks_published_copy_needs_no_rest(month, week, admin, nurse):
    await publish_and_delete_shift(week, admin, nurse, "Sun 16:00-00:00")
    shift_id = await week.get_next_week().create_shift("Mon 08:00-16:00")

    records = await month.fill_shifts()

    assert [(s["id"], len(s["assignments"])) for s in records[1]["shifts"]] == [(shift_id, 1)]


async def test_a_revised_weeks_published_copy_still_overlaps(month, week, admin, nurse):
    await publish_and_delete_shift(week, admin, nurse, "Sun 22:00-10:00")
    await week.get_next_week().create_shift("Mon 08:00-16:00")

    [shortage] = (await month.propose_assignments())["shortages"]

    assert list_exclusions(shortage) == {"overlap": [nurse.id]}
