from datetime import timedelta

import pytest

from tests.support.cover import (
    accept_with_warnings,
    create_request,
    offer_cover,
    publish_current_shift,
)
from tests.support.leave import insert_leave, record_absence
from tests.support.shifts import MONDAY, Week


@pytest.fixture
async def current_shift(hospital, admin, manager, nurse, colleague):
    """The id and start of a shift in progress for three, with the nurse leading the colleague."""
    return await publish_current_shift(manager, admin, hospital.department_id, nurse, colleague)


async def share_roster(admin, *, is_shared=True):
    response = await admin.put("/facility/roster-sharing", json={"isRosterShared": is_shared})
    response.raise_for_status()


async def list_staffing(user):
    shifts = (await user.get_json("/duty-board"))["shifts"]
    return [(shift["presentCount"], shift["headcount"], shift["leaderId"]) for shift in shifts]


@pytest.mark.usefixtures("current_shift")
async def test_by_default_only_the_departments_managers_and_admins_see_it(
    admin, manager, nurse, other_department_manager
):
    staffing = [await list_staffing(u) for u in (admin, manager, nurse, other_department_manager)]

    assert staffing == [[(2, 3, nurse.id)], [(2, 3, nurse.id)], [], []]


@pytest.mark.usefixtures("current_shift")
async def test_sharing_opens_it_to_the_facility_only(
    admin, nurse, other_department_nurse, other_facility_admin
):
    await share_roster(admin)
    await share_roster(other_facility_admin)

    assert await list_staffing(other_department_nurse) == [(2, 3, nurse.id)]
    assert await list_staffing(other_facility_admin) == []


async def test_a_leader_on_sick_leave_is_neither_counted_nor_named(
    hospital, manager, nurse, current_shift
):
    day = current_shift[1].date()

    await insert_leave(hospital, nurse, day, day, type="sick")

    assert await list_staffing(manager) == [(1, 3, None)]


async def test_an_absent_person_is_not_counted(manager, nurse, colleague, current_shift):
    (await record_absence(manager, colleague, str(current_shift[1].date()))).raise_for_status()

    assert await list_staffing(manager) == [(1, 3, nurse.id)]


@pytest.mark.parametrize(("hours", "is_handed_over"), [(3, True), (5, False)])
async def test_the_leader_changes_at_the_handover_time(
    hospital, manager, nurse, current_shift, hours, is_handed_over
):
    shift_id, start_at = current_shift
    replacement = await hospital.create_user(department_id=hospital.department_id)
    path = await create_request(nurse, shift_id)
    await offer_cover(path, replacement)
    handover = {"handoverAt": (start_at + timedelta(hours=hours)).isoformat(), "hasWorked": True}

    await accept_with_warnings(manager, path, replacement, handover=handover)

    assert await list_staffing(manager) == [(2, 3, (replacement if is_handed_over else nurse).id)]


async def test_staff_get_the_departments_number_only_while_the_roster_is_shared(
    hospital, admin, manager, nurse
):
    await manager.put(f"/departments/{hospital.department_id}/phone", json={"phone": "444 0 123"})
    before = (await nurse.get_json("/duty-board"))["phones"]

    await share_roster(admin)

    [entry] = (await nurse.get_json("/duty-board"))["phones"]
    assert (before, entry["phone"]) == ([], "444 0 123")


async def test_a_number_with_letters_is_rejected(hospital, manager):
    path = f"/departments/{hospital.department_id}/phone"

    assert (await manager.put(path, json={"phone": "desk"})).status_code == 422


@pytest.fixture
async def get_shared_month(hospital, admin, manager, colleague):
    """The colleague has a published shift and a draft one."""
    week = Week(manager, hospital.department_id)
    await week.create_shift(leader=colleague)
    await week.publish_shifts(admin)
    await week.create_shift("Fri 08:00-16:00", leader=colleague)
    query = {"departmentId": hospital.department_id, "month": MONDAY.isoformat()}
    return lambda user: user.get("/shared-roster", params=query)


async def test_staff_read_their_departments_published_month(
    admin, nurse, colleague, get_shared_month
):
    await share_roster(admin)

    [shift] = (await get_shared_month(nurse)).json()

    assert shift["assignments"] == [{"staffId": colleague.id, "role": "leader"}]


async def test_the_shared_month_runs_to_the_end_of_its_last_week(hospital, admin, manager, nurse):
    week = Week(manager, hospital.department_id, MONDAY + timedelta(weeks=4))
    shift_id = await week.create_shift("Sun 08:00-16:00", leader=nurse)
    await week.publish_shifts(admin)

    query = {"departmentId": hospital.department_id, "month": MONDAY.isoformat()}
    shifts = await manager.get_json("/shared-roster", **query)

    assert [shift["id"] for shift in shifts] == [shift_id]


async def test_another_departments_month_stays_hidden(
    admin, other_department_nurse, get_shared_month
):
    await share_roster(admin)

    assert (await get_shared_month(other_department_nurse)).status_code == 403
    assert await other_department_nurse.execute_sql("SELECT 1 FROM published_assignments") == []


async def test_turning_sharing_off_hides_the_month_again(admin, nurse, get_shared_month):
    await share_roster(admin)

    await share_roster(admin, is_shared=False)

    assert (await get_shared_month(nurse)).status_code == 403
    assert await nurse.execute_sql("SELECT 1 FROM published_assignments") == []
