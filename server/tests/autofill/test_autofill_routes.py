from dataclasses import replace
from datetime import UTC, date, datetime, timedelta

import pytest

from tests.support.leave import insert_leave
from tests.support.rosters_api import (
    Month,
    request_days_off,
    save_qualification,
    save_restriction,
    save_settings,
)
from tests.support.shifts import MONDAY, Week, build_assignment

FEBRUARY_2027 = datetime(2027, 2, 1, tzinfo=UTC)


@pytest.fixture
def month(hospital, manager):
    return Month(manager, hospital.department_id)


@pytest.fixture
def week(month):
    return month.weeks[0]


@pytest.fixture(params=[0, 1])
def pair(request, nurse, colleague):
    """Both orders, so that no tie decides a test."""
    return (nurse, colleague) if request.param else (colleague, nurse)


def list_staff_ids(proposal):
    return [entry["staffId"] for entry in proposal["assignments"]]


def list_exclusions(entry):
    return {group["reason"]: group["staffIds"] for group in entry["exclusions"]}


async def set_employment(hospital, user, employment_type, weekly_hours):
    await hospital.execute_owner_sql(
        "UPDATE staff_entitlements SET employment_type = :type, weekly_hours = :hours "
        "WHERE staff_id = :id",
        type=employment_type,
        hours=weekly_hours,
        id=user.id,
    )


async def post_application(month, proposal):
    return await month.manager.post("/rosters/autofill/apply", json=proposal)


async def test_proposing_saves_nothing(month, week, nurse):
    shift_id = await week.create_shift()

    proposal = await month.propose_assignments()

    assert proposal["assignments"] == [build_assignment(shift_id, nurse, "leader")]
    assert (await week.get_record())["shifts"][0]["assignments"] == []


async def test_applying_keeps_existing_assignments(month, week, nurse, colleague):
    await week.create_shift(leader=colleague)

    [record] = await month.fill_shifts()

    assert record["shifts"][0]["assignments"] == [
        {"staffId": colleague.id, "role": "leader"},
        {"staffId": nurse.id, "role": "participant"},
    ]


async def test_a_week_is_filled_alone(month, nurse):
    shift_ids = [await week.create_shift() for week in month.weeks[:2]]

    proposal = await month.propose_assignments(weekStart="2080-01-08")

    assert proposal["assignments"] == [build_assignment(shift_ids[1], nurse, "leader")]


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
async def test_a_shift_that_has_started_is_not_filled(month):
    past_month = replace(month, month_start=date(2020, 6, 1))
    await past_month.weeks[0].create_shift()

    assert (await past_month.propose_assignments())["assignments"] == []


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


@pytest.mark.usefixtures("other_department_nurse")
async def test_only_active_members_are_proposed(hospital, month, week, nurse):
    await hospital.deactivate_user(nurse)
    await week.create_shift()

    assert (await month.propose_assignments())["assignments"] == []


@pytest.mark.usefixtures("colleague")
async def test_a_published_week_is_not_filled(month, week, admin, nurse):
    await week.create_shift(leader=nurse)
    await week.publish_shifts(admin)

    assert (await month.propose_assignments())["assignments"] == []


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


async def publish_and_delete_shift(week, approver, user, times):
    shift_id = await week.create_shift(times, leader=user, headcount=1)
    await week.publish_shifts(approver)
    await week.apply_item("shift.delete", shiftIds=[shift_id])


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


async def test_too_many_slots_are_rejected(month, week):
    shifts = [week.build_shift(headcount=50) for _ in range(121)]
    await week.apply_item("shift.create", shifts=shifts)

    response = await month.manager.post("/rosters/autofill/propose", json=month.key)

    assert (response.status_code, response.json()["code"]) == (422, "autofill_too_large")


async def test_no_database_connection_is_held_while_solving(context, month, week, monkeypatch):
    connection_counts = []

    async def record_and_solve(solve, on_progress):
        connection_counts.append(context.database.read_engine.pool.checkedout())
        return solve(on_progress)

    monkeypatch.setattr(context.executors.solver, "run_job_with_progress", record_and_solve)
    await week.create_shift()

    await month.propose_assignments()

    assert connection_counts == [0]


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
