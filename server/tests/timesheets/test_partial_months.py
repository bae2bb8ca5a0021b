"""Months in which a facility starts using Koridor, or a person joins or leaves.

February 2027 has 20 working days, and a civil servant's day is 8 hours.
"""

from datetime import date

import pytest

from tests.support.reports import insert_shift_week

EARLIER_START_DATE = date(2019, 5, 2)


@pytest.fixture
def set_added_date(hospital, civil_servant):
    async def update_person(added_on, *, start_date=None):
        await hospital.execute_owner_sql(
            "UPDATE staff_entitlements SET added_on = :added_on WHERE staff_id = :id",
            id=civil_servant.id,
            added_on=added_on,
        )
        await hospital.execute_owner_sql(
            "UPDATE employment_periods"
            " SET employment_type = 'civil_servant', weekly_hours = 40, start_date = :start_date"
            " WHERE staff_id = :id",
            id=civil_servant.id,
            start_date=start_date,
        )

    return update_person


async def get_february(user):
    return await user.get_json("/timesheets/staff-month", staffId=user.id, year=2027, month=2)


@pytest.mark.parametrize(
    ("added_on", "start_date", "first_shift_date", "expected_hours"),
    [
        pytest.param(date(2027, 2, 10), None, "2027-02-15", 80, id="facility starts"),
        pytest.param(date(2027, 1, 20), None, "2027-02-15", 80, id="starts a month later"),
        pytest.param(date(2027, 2, 10), EARLIER_START_DATE, "2027-02-15", 80, id="older staff"),
        pytest.param(date(2027, 2, 10), EARLIER_START_DATE, "2027-02-01", 160, id="whole roster"),
        pytest.param(date(2027, 2, 22), None, "2026-06-01", 40, id="person joins"),
        pytest.param(date(2027, 2, 24), date(2027, 2, 22), "2026-06-01", 40, id="added late"),
        pytest.param(date(2027, 2, 22), None, "2027-04-05", 40, id="closed month"),
        pytest.param(None, None, "2027-02-15", 160, id="added by an earlier version"),
    ],
)
async def test_required_hours(
    hospital, nurse, set_added_date, added_on, start_date, first_shift_date, expected_hours
):
    await set_added_date(added_on, start_date=start_date)
    await insert_shift_week(hospital, start_at=f"{first_shift_date}T08:00", headcount=1)

    assert (await get_february(nurse))["monthHours"]["required"] == expected_hours


async def test_shift_before_the_person_was_added_counts_the_whole_roster(
    hospital, nurse, set_added_date, publish_shifts
):
    await set_added_date(date(2027, 2, 15))
    await publish_shifts(2, {10: "08:00-16:00"})
    await insert_shift_week(hospital, start_at="2027-02-01T08:00", headcount=1)

    assert (await get_february(nurse))["monthHours"]["required"] == 160


async def test_month_names_its_first_counted_date(nurse, set_added_date):
    await set_added_date(date(2027, 2, 22))

    assert (await get_february(nurse))["firstCountedDate"] == "2027-02-22"


async def test_grid_has_the_same_required_hours(hospital, manager, nurse, set_added_date):
    await set_added_date(date(2027, 2, 10))
    await insert_shift_week(hospital, start_at="2027-02-15T08:00", headcount=1)

    month = await manager.get_json(
        "/rosters", departmentId=hospital.department_id, monthStart="2027-02-01"
    )

    assert {row["staffId"]: row["requiredHours"] for row in month["people"]}[nurse.id] == 80


async def test_own_month_counts_from_a_first_shift_that_the_person_cannot_read(
    hospital, nurse, set_added_date
):
    await set_added_date(date(2027, 2, 10))
    await insert_shift_week(hospital, start_at="2027-02-15T08:00", headcount=1)

    month = await nurse.get_json("/rosters/mine", monthStart="2027-02-01")

    assert month["person"]["requiredHours"] == 80


async def test_grid_counts_from_the_first_shift_of_a_former_department(
    hospital, admin, nurse, set_added_date
):
    other_manager = await hospital.create_manager(hospital.other_department_id)
    body = {"departmentId": hospital.other_department_id}
    (await admin.patch(f"/staff/{nurse.id}", json=body)).raise_for_status()
    await set_added_date(date(2027, 2, 10))
    await insert_shift_week(hospital, start_at="2027-02-15T08:00", headcount=1)

    month = await other_manager.get_json("/rosters", **body, monthStart="2027-02-01")

    assert {row["staffId"]: row["requiredHours"] for row in month["people"]}[nurse.id] == 80


async def test_shift_after_a_deactivation_is_not_counted(hospital, civil_servant, publish_shifts):
    await publish_shifts(2, dict.fromkeys([4, 8, 11], "08:00-08:00"))
    await hospital.execute_owner_sql(
        "INSERT INTO employment_periods"
        " SELECT '2027-02-08', staff_id, facility_id, department_id, title, false,"
        " employment_type, weekly_hours FROM employment_periods WHERE staff_id = :id AND is_active",
        id=civil_servant.id,
    )

    month = await get_february(civil_servant)

    assert [shift["isCounted"] for shift in month["shifts"]] == [True, True, False]
