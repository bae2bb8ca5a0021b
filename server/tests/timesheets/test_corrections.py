from datetime import date
from uuid import uuid4

import pytest

from tests.support.leave import insert_leave
from tests.support.shifts import Week
from tests.support.staff import list_audit_details

MONDAY = date(2026, 6, 1)


@pytest.fixture
def week(hospital, manager):
    return Week(manager, hospital.department_id, MONDAY)


@pytest.fixture
async def correct_hours(week, manager, admin, nurse):
    """Publish the nurse's Monday and Tuesday shifts; return a function that corrects Monday's."""
    shift_id = await week.create_shift("Mon 08:00-20:00", leader=nurse)
    await week.assign_staff(shift_id, manager)
    await week.create_shift("Tue 08:00-16:00", leader=nurse)
    await week.publish_shifts(admin)

    async def post_correction(times, **overrides):
        values = {
            "id": str(uuid4()),
            "shiftId": shift_id,
            "staffId": nurse.id,
            "reason": "Left ill",
        }
        body = values | week.build_period(times) | overrides
        return await manager.post("/timesheets/corrections", json=body)

    return post_correction


async def get_month(user):
    return await user.get_json("/timesheets/staff-month", staffId=user.id, year=2026, month=6)


async def test_latest_correction_counts(nurse, correct_hours):
    await correct_hours("Mon 08:00-10:00")
    await correct_hours("Mon 08:00-12:00")

    assert (await get_month(nurse))["monthHours"]["worked"] == 3.75 + 7


async def test_every_correction_stays_with_its_reason(nurse, correct_hours):
    await correct_hours("Mon 08:00-10:00")
    await correct_hours("Mon 08:00-12:00", reason="Typo")

    assert [row["reason"] for row in (await get_month(nurse))["corrections"]] == [
        "Left ill",
        "Typo",
    ]


async def test_corrected_hours_count_on_a_day_of_sick_leave(hospital, nurse, correct_hours):
    await insert_leave(hospital, nurse, MONDAY, date(2026, 6, 2), type="sick")

    await correct_hours("Mon 08:00-12:00")

    assert (await get_month(nurse))["monthHours"]["worked"] == 3.75


async def test_repeated_correction_is_audited_once(admin, correct_hours):
    correction_id = str(uuid4())

    responses = [await correct_hours("Mon 08:00-12:00", id=correction_id) for _ in range(2)]

    assert [response.status_code for response in responses] == [204, 204]
    assert len(await list_audit_details(admin, "worked_hours_corrected")) == 1


async def test_person_is_told(nurse, correct_hours, list_pushes):
    await correct_hours("Mon 08:00-12:00")

    assert (await list_pushes(nurse))[-1].kind == "worked_hours_corrected"


@pytest.mark.parametrize(
    ("times", "expected_code"),
    [
        ("Wed 08:00-12:00", "worked_hours_outside_shift"),
        ("Mon 10:00-09:00", "worked_hours_overlap"),
    ],
)
async def test_invalid_period_is_rejected(correct_hours, times, expected_code):
    assert (await correct_hours(times)).json()["code"] == expected_code


async def test_manager_cannot_correct_her_own_hours(manager, correct_hours):
    assert (await correct_hours("Mon 08:00-22:00", staffId=manager.id)).status_code == 403


async def test_person_without_the_shift_has_no_hours_to_correct(colleague, correct_hours):
    assert (await correct_hours("Mon 08:00-12:00", staffId=colleague.id)).status_code == 404


async def test_future_shift_cannot_be_corrected(hospital, manager, admin, nurse):
    week = Week(manager, hospital.department_id)
    shift_id = await week.create_shift(leader=nurse)
    await week.publish_shifts(admin)
    values = {"id": str(uuid4()), "shiftId": shift_id, "staffId": nurse.id, "reason": "Planned"}

    response = await manager.post(
        "/timesheets/corrections", json=values | week.build_period("Mon 08:00-12:00")
    )

    assert response.json()["code"] == "shift_not_started"


async def test_manager_of_a_guest_sees_only_her_own_shifts(
    week, manager, admin, other_department_nurse
):
    await week.create_shift(leader=other_department_nurse)
    await week.publish_shifts(admin)

    month = await manager.get_json(
        "/timesheets/staff-month", staffId=other_department_nurse.id, year=2026, month=6
    )

    assert (month["monthHours"], len(month["shifts"])) == (None, 1)
