from datetime import date, timedelta
from uuid import UUID
from zoneinfo import ZoneInfo

import pytest

from koridor.core.local_time import get_local_date
from koridor.core.transactions import begin_owner_transaction
from koridor.employment.queries import load_employment
from tests.support.staff import get_manager_ids_by_department

PAST_DATE = date(2026, 6, 1)


@pytest.fixture
def load_terms(context, nurse):
    """Return a function that loads the nurse's past and present terms."""

    async def load_past_and_present_terms():
        async with begin_owner_transaction(context) as session:
            history = await load_employment(session, staff_id=UUID(nurse.id))
        return history.get_terms(PAST_DATE), history.periods[-1]

    return load_past_and_present_terms


async def test_move_keeps_the_past_department(hospital, admin, nurse, load_terms):
    await admin.patch(f"/staff/{nurse.id}", json={"departmentId": hospital.other_department_id})

    department_ids = [str(terms.department_id) for terms in await load_terms()]

    assert department_ids == [hospital.department_id, hospital.other_department_id]


async def test_facility_default_keeps_the_past_hours(admin, load_terms):
    await admin.execute_sql("UPDATE facilities SET weekly_hours = 40")

    assert [terms.weekly_hours for terms in await load_terms()] == [45, 40]


async def test_civil_servant_among_workers_has_a_40_hour_week(admin, load_terms):
    await admin.execute_sql("UPDATE staff_entitlements SET employment_type = 'civil_servant'")

    assert [terms.weekly_hours for terms in await load_terms()] == [45, 40]


async def test_move_applies_from_its_effective_date(hospital, admin, nurse):
    today = get_local_date(ZoneInfo("Europe/Istanbul"))
    last_month_end = str(today.replace(day=1) - timedelta(days=1))
    await admin.patch(f"/staff/{nurse.id}", json={"title": "Ebe"})

    move = {"departmentId": hospital.other_department_id, "effectiveDate": last_month_end}
    await admin.patch(f"/staff/{nurse.id}", json=move)

    periods = await nurse.get_json("/employment/periods", staffId=nurse.id)
    assert [(row["validFrom"], row["departmentId"], row["title"]) for row in periods] == [
        (str(today), hospital.other_department_id, "Ebe"),
        (last_month_end, hospital.other_department_id, ""),
        ("2020-01-01", hospital.department_id, ""),
    ]


async def test_change_cannot_reach_a_closed_month(admin, nurse):
    changes = {"weeklyHours": 20, "effectiveDate": str(PAST_DATE)}

    response = await admin.patch(f"/staff/{nurse.id}", json=changes)

    assert response.json()["code"] == "effective_date_out_of_range"


async def test_moved_manager_manages_the_departments_chosen_with_the_move(hospital, admin, manager):
    department_id = hospital.other_department_id
    move = {"departmentId": department_id, "managedDepartmentIds": [department_id]}

    await admin.patch(f"/staff/{manager.id}", json=move)

    assert await get_manager_ids_by_department(admin) == {
        "Intensive Care": [],
        "Radiology": [manager.id],
    }


async def test_staff_number_is_unique_without_its_leading_zeros(admin, nurse, colleague):
    await admin.patch(f"/staff/{nurse.id}", json={"staffNumber": "0412"})

    response = await admin.patch(f"/staff/{colleague.id}", json={"staffNumber": "412"})

    assert response.json()["code"] == "staff_number_taken"
