from uuid import uuid4

import pytest

from tests.support.auth import request_code, verify_code
from tests.support.staff import list_audit_details
from tests.support.users import build_item


@pytest.fixture
async def deactivated_nurse(admin, nurse):
    (await admin.post(f"/staff/{nurse.id}/deactivate")).raise_for_status()
    return nurse


@pytest.fixture
async def reactivated_nurse(admin, deactivated_nurse):
    (await admin.post(f"/staff/{deactivated_nurse.id}/reactivate")).raise_for_status()
    return deactivated_nurse


async def test_deactivated_person_is_signed_out_at_the_next_sync(deactivated_nurse):
    body = {"items": [build_item("task.claim", uuid4())]}

    response = await deactivated_nurse.post("/sync/outbox", json=body)

    assert (response.status_code, response.json()["code"]) == (401, "account_deactivated")


async def test_deactivation_disconnects_the_person(admin, nurse, connect_socket):
    socket = await connect_socket(nurse)

    await admin.post(f"/staff/{nurse.id}/deactivate")

    assert await socket.wait_for_event("disconnect") == "server disconnect"


async def test_repeated_deactivation_is_audited_once(admin, deactivated_nurse):
    await admin.post(f"/staff/{deactivated_nurse.id}/deactivate")

    assert await list_audit_details(admin, "staff_deactivated") == [{}]


async def test_manager_cannot_deactivate(manager, nurse):
    assert (await manager.post(f"/staff/{nurse.id}/deactivate")).status_code == 403


async def test_admin_of_another_facility_cannot_deactivate(other_facility_admin, nurse):
    assert (await other_facility_admin.post(f"/staff/{nurse.id}/deactivate")).status_code == 404


async def test_reactivated_person_signs_in(context, anonymous_client, reactivated_nurse):
    code = await request_code(anonymous_client, context, reactivated_nurse.email)

    response = await verify_code(anonymous_client, reactivated_nurse.email, code)

    assert response.json()["tokens"]["staffId"] == reactivated_nurse.id


async def test_earlier_token_stays_invalid_after_reactivation(reactivated_nurse):
    assert (await reactivated_nurse.get("/staff")).status_code == 401


@pytest.mark.usefixtures("reactivated_nurse")
async def test_reactivation_is_audited(admin):
    assert await list_audit_details(admin, "staff_reactivated") == [{}]


async def test_anonymized_person_cannot_be_reactivated(hospital, admin, deactivated_nurse):
    await hospital.execute_owner_sql(
        "UPDATE staff SET is_anonymized = true, full_name = '' WHERE id = :id",
        id=deactivated_nurse.id,
    )

    response = await admin.post(f"/staff/{deactivated_nurse.id}/reactivate")

    assert response.json()["code"] == "staff_anonymized"
