import asyncio
from uuid import uuid4

import pytest


@pytest.fixture(params=["department", "team"])
def kind(request):
    return request.param


@pytest.fixture
def body(hospital):
    """Valid for a department and for a team."""
    return {
        "id": str(uuid4()),
        "name": "Pharmacy",
        "departmentId": hospital.department_id,
        "managerIds": [],
        "memberIds": [],
    }


async def list_entries(admin):
    events = (await admin.get_json("/audit-events"))["items"]
    return [(event["action"], event["details"]["recordName"]) for event in reversed(events)]


async def test_life_cycle_is_audited_and_outlives_the_record(admin, kind, body):
    path = f"/{kind}s/{body['id']}"

    await admin.post(f"/{kind}s", json=body)
    await admin.put(path, json=body | {"name": "Dispensary"})
    await admin.post(f"{path}/archive")
    await admin.post(f"{path}/restore")
    await admin.delete(path)

    assert await list_entries(admin) == [
        (f"{kind}_created", "Pharmacy"),
        (f"{kind}_renamed", "Dispensary"),
        (f"{kind}_archived", "Dispensary"),
        (f"{kind}_restored", "Dispensary"),
        (f"{kind}_deleted", "Dispensary"),
    ]


async def test_maintenance_access_is_audited(hospital, admin):
    for is_maintenance in (True, True, False):
        values = {"name": "Intensive Care", "managerIds": [], "isMaintenance": is_maintenance}
        await admin.put(f"/departments/{hospital.department_id}", json=values)

    assert await list_entries(admin) == [
        ("maintenance_access_granted", "Intensive Care"),
        ("maintenance_access_revoked", "Intensive Care"),
    ]


async def test_repeated_requests_are_audited_once(admin, kind, body):
    for path in [f"/{kind}s"] * 2 + [f"/{kind}s/{body['id']}/archive"] * 2:
        await admin.post(path, json=body)

    assert await list_entries(admin) == [
        (f"{kind}_created", "Pharmacy"),
        (f"{kind}_archived", "Pharmacy"),
    ]


async def test_simultaneous_creations_with_one_id_give_the_same_result(admin, kind, body):
    first, second = await asyncio.gather(*(admin.post(f"/{kind}s", json=body) for _ in range(2)))

    assert (first.status_code, second.status_code) == (201, 201)
    assert first.json() == second.json()


async def test_id_of_another_facility_is_rejected(admin, other_hospital, body):
    response = await admin.post("/departments", json=body | {"id": other_hospital.department_id})

    assert (response.status_code, response.json()["code"]) == (409, "already_exists")
