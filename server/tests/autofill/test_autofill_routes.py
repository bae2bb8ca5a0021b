from datetime import timedelta

import pytest

from koridor.autofill import service
from koridor.autofill.solver import solve_roster
from tests.support.leave import insert_leave
from tests.support.shifts import MONDAY, Week, build_assignment


@pytest.fixture
def week(hospital, manager):
    return Week(manager, hospital.department_id)


async def post_proposal(week, user=None):
    body = {"excludedStaffIds": [week.manager.id]}
    return await (user or week.manager).post(f"/shift-weeks/{week.id}/autofill/propose", json=body)


async def get_proposal(week):
    return (await post_proposal(week)).raise_for_status().json()


async def apply_proposal(week, proposal, user=None):
    path = f"/shift-weeks/{week.id}/autofill/apply"
    return await (user or week.manager).post(path, json=proposal)


async def test_proposing_saves_nothing(week, nurse):
    shift_id = await week.create_shift()

    proposal = await get_proposal(week)

    assert proposal["assignments"] == [build_assignment(shift_id, nurse, "leader")]
    assert (await week.get_record())["shifts"][0]["assignments"] == []


async def test_applying_keeps_existing_assignments(week, nurse, colleague):
    await week.create_shift(leader=colleague)

    response = await apply_proposal(week, await get_proposal(week))

    assert response.json()["shifts"][0]["assignments"] == [
        {"staffId": colleague.id, "role": "leader"},
        {"staffId": nurse.id, "role": "participant"},
    ]


async def test_a_full_shift_promotes_a_person_from_another_department(week, other_department_nurse):
    await week.assign_staff(await week.create_shift(headcount=1), other_department_nurse)

    response = await apply_proposal(week, await get_proposal(week))

    assert response.json()["shifts"][0]["assignments"] == [
        {"staffId": other_department_nurse.id, "role": "leader"}
    ]


async def test_workload_counts_hours_nights_and_weekends(week, nurse):
    await week.create_shift("Mon 16:00-00:00", leader=nurse)
    await week.create_shift("Sat 16:00-08:00")

    assert (await get_proposal(week))["workloads"] == [
        {
            "staffId": nurse.id,
            "addedShiftCount": 1,
            "hours": 24,
            "weeklyHours": 45,
            "nightCount": 1,
            "weekendCount": 1,
        }
    ]


async def test_shortage_counts_the_members_on_leave(hospital, week, nurse, colleague):
    await insert_leave(hospital, colleague, MONDAY, MONDAY)
    shift_id = await week.create_shift(headcount=3, leader=nurse)

    assert (await get_proposal(week))["shortages"] == [
        {
            "shiftId": shift_id,
            "unfilledCount": 2,
            "reasons": [{"conflict": "leave", "staffCount": 1}],
        }
    ]


async def test_rest_counts_from_another_departments_previous_week(
    hospital, week, nurse, other_department_manager
):
    previous_monday = MONDAY - timedelta(weeks=1)
    other_week = Week(other_department_manager, hospital.other_department_id, previous_monday)
    await other_week.create_shift("Sun 16:00-00:00", leader=nurse)
    await week.create_shift("Mon 08:00-16:00")

    [shortage] = (await get_proposal(week))["shortages"]

    assert shortage["reasons"] == [{"conflict": "rest", "staffCount": 1}]


async def test_personal_weekly_hours_replace_the_facility_default(hospital, week, nurse):
    await hospital.execute_owner_sql(
        "UPDATE staff_entitlements SET weekly_hours = 7 WHERE staff_id = :id", id=nurse.id
    )
    await week.create_shift()

    [shortage] = (await get_proposal(week))["shortages"]

    assert shortage["reasons"] == [{"conflict": "weekly_hours", "staffCount": 1}]


@pytest.mark.parametrize("leader_index", [0, 1])
async def test_the_person_who_has_led_before_leads(week, nurse, colleague, leader_index):
    past_leader = sorted([nurse, colleague], key=lambda user: user.id)[leader_index]
    await week.create_shift(leader=past_leader)
    next_week = week.get_next_week()
    shift_id = await next_week.create_shift()

    proposal = await get_proposal(next_week)

    assert build_assignment(shift_id, past_leader, "leader") in proposal["assignments"]


@pytest.mark.usefixtures("other_department_nurse")
async def test_only_active_members_are_proposed(hospital, week, nurse):
    await hospital.deactivate_user(nurse)
    await week.create_shift()

    assert (await get_proposal(week))["assignments"] == []


@pytest.mark.usefixtures("nurse")
async def test_applying_is_refused_after_the_week_changed(week):
    await week.create_shift()
    proposal = await get_proposal(week)
    await week.create_shift("Tue 08:00-16:00")

    response = await apply_proposal(week, proposal)

    assert (response.status_code, response.json()["code"]) == (409, "autofill_outdated")


async def test_applying_is_refused_after_leave_was_approved(hospital, week, nurse):
    await week.create_shift()
    proposal = await get_proposal(week)
    await insert_leave(hospital, nurse, MONDAY, MONDAY)

    response = await apply_proposal(week, proposal)

    assert response.json()["code"] == "autofill_outdated"
    assert (await week.get_record())["shifts"][0]["assignments"] == []


async def test_a_published_week_is_not_filled(week, admin, nurse):
    await week.create_shift(leader=nurse)
    await week.publish_shifts(admin)

    response = await post_proposal(week)

    assert (response.status_code, response.json()["code"]) == (409, "invalid_transition")


async def test_staff_cannot_propose(week, nurse):
    await week.create_shift()

    assert (await post_proposal(week, nurse)).status_code == 403


@pytest.mark.usefixtures("nurse")
async def test_another_departments_manager_cannot_apply(week, other_department_manager):
    await week.create_shift()

    response = await apply_proposal(week, await get_proposal(week), other_department_manager)

    assert response.status_code == 403


async def test_a_week_with_more_vacancies_than_one_bulk_assignment_is_refused(week):
    await week.apply_item(
        "shift.create", shifts=[week.build_shift(headcount=50) for _ in range(41)]
    )

    response = await post_proposal(week)

    assert (response.status_code, response.json()["code"]) == (422, "autofill_too_large")


async def test_no_database_connection_is_held_while_solving(context, week, monkeypatch):
    connection_counts = []

    def record_and_solve(problem, timeout):
        connection_counts.append(context.database.restricted_engine.pool.checkedout())
        return solve_roster(problem, timeout=timeout)

    monkeypatch.setattr(service, "solve_roster", record_and_solve)
    await week.create_shift()

    await get_proposal(week)

    assert connection_counts == [0]
