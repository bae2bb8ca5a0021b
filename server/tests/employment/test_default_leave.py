"""Without an entitlement of their own, a person has the minimum of their employment type."""

from uuid import uuid4

import pytest

from tests.support.staff_import import import_rows
from tests.support.users import get_id


async def list_entitlements(admin, staff_id):
    """Return the person's yearly days, from the earliest."""
    rows = await admin.execute_sql(
        "SELECT days FROM leave_entitlements WHERE staff_id = :id ORDER BY year", id=staff_id
    )
    return [days for (days,) in rows]


async def invite_staff(admin, **values):
    invite = {
        "email": f"{uuid4().hex}@example.org",
        "fullName": "Ada Er",
        "roles": ["staff"],
        "language": "en",
    }
    return get_id(await admin.post("/staff", json=invite | values))


async def set_default_type(admin, employment_type):
    rules = await admin.get_json("/employment/rules")
    await admin.put("/employment/rules", json=rules | {"defaultType": employment_type})


@pytest.mark.parametrize(
    ("default_type", "own_type", "expected_days"),
    [
        ("worker", None, 14),
        ("worker", "civil_servant", 20),
        ("civil_servant", None, 20),
        ("civil_servant", "worker", 14),
    ],
)
async def test_invited_person(admin, default_type, own_type, expected_days):
    await set_default_type(admin, default_type)

    staff_id = await invite_staff(admin, employmentType=own_type)

    assert await list_entitlements(admin, staff_id) == [expected_days]


async def test_imported_civil_servant(admin):
    email = f"{uuid4().hex}@example.org"

    await import_rows(admin, [["Ad Soyad", "E-posta", "İstihdam türü"], ["Ada Er", email, "Memur"]])

    [(staff_id,)] = await admin.execute_sql("SELECT id FROM staff WHERE full_name = 'Ada Er'")
    assert await list_entitlements(admin, staff_id) == [20]


async def test_new_type_applies_from_this_year(admin, nurse):
    await admin.patch(f"/staff/{nurse.id}", json={"employmentType": "civil_servant"})

    assert await list_entitlements(admin, nurse.id) == [14, 20]


async def test_new_default_type_applies_from_this_year(admin, nurse):
    await set_default_type(admin, "civil_servant")

    assert await list_entitlements(admin, nurse.id) == [14, 20]


async def test_own_entitlement_outlasts_a_new_type(admin, nurse):
    await admin.patch(f"/staff/{nurse.id}", json={"annualLeaveDays": 26})

    await set_default_type(admin, "civil_servant")

    assert await list_entitlements(admin, nurse.id) == [14, 26]


async def test_cleared_entitlement_returns_to_the_default(admin):
    staff_id = await invite_staff(admin)
    await admin.patch(f"/staff/{staff_id}", json={"annualLeaveDays": 26})

    await admin.patch(f"/staff/{staff_id}", json={"annualLeaveDays": None})

    assert await list_entitlements(admin, staff_id) == [14]
