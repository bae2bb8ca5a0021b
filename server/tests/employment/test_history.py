from datetime import date
from uuid import UUID

import pytest

from koridor.core.transactions import begin_owner_transaction
from koridor.employment.queries import load_employment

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
