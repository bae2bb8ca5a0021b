from uuid import uuid4

import pytest

from tests.support.assets import build_asset_body, create_asset, post_plan
from tests.support.files import upload_file, upload_image
from tests.support.maintenance import create_ticket
from tests.support.notifications import list_inbox


async def list_names(user, **params):
    return [asset["name"] for asset in (await user.get_json("/assets", **params))["items"]]


async def test_repeated_create_gives_one_asset(hospital, manager):
    body = build_asset_body(hospital.department_id, photoFileId=await upload_image(manager))

    responses = [await manager.post("/assets", json=body) for _ in range(2)]

    assert responses[1].json() == responses[0].json()
    assert await list_names(manager) == ["Infusion pump 5"]


async def test_number_of_a_hidden_asset_is_rejected_at_the_field(
    hospital, manager, other_department_manager
):
    await create_asset(manager, hospital.department_id, assetNumber="BM-1")
    body = build_asset_body(hospital.other_department_id, assetNumber="bm-1")

    error = (await other_department_manager.post("/assets", json=body)).json()

    assert (error["code"], error["params"]) == ("asset_number_taken", {"field": "assetNumber"})


@pytest.mark.parametrize(
    ("params", "expected_names"),
    [
        ({}, ["Infusion pump 5", "Klima"]),
        ({"search": "PUMP bed 4"}, ["Infusion pump 5"]),
        ({"search": "vp7-22"}, ["Infusion pump 5"]),
        ({"category": "hvac"}, ["Klima"]),
        ({"status": "retired"}, ["Old monitor"]),
        ({"includesRetired": True}, ["Infusion pump 5", "Klima", "Old monitor"]),
    ],
)
@pytest.mark.usefixtures("asset_id")
async def test_list_filters(hospital, manager, params, expected_names):
    await create_asset(manager, hospital.department_id, name="Klima", category="hvac")
    await create_asset(manager, hospital.department_id, name="Old monitor", status="retired")

    assert await list_names(manager, **params) == expected_names


@pytest.mark.parametrize("code", ["00412", "vp7-220431"])
async def test_another_department_looks_up_only_the_label(
    hospital, nurse, other_department_nurse, asset_id, code
):
    await create_ticket(nurse, hospital.department_id, assetId=asset_id)

    assert await other_department_nurse.get_json("/assets/lookup", code=code) == [
        {
            "id": asset_id,
            "departmentId": hospital.department_id,
            "name": "Infusion pump 5",
            "assetNumber": "00412",
            "category": "medical_device",
            "location": "Bed 4",
            "status": "in_use",
            "hasOpenFault": True,
        }
    ]


@pytest.mark.parametrize("params", [{}, {"code": "412"}, {"assetId": str(uuid4())}])
@pytest.mark.usefixtures("asset_id")
async def test_lookup_needs_a_whole_code(nurse, params):
    assert await nurse.get_json("/assets/lookup", **params) == []


async def test_another_facility_finds_no_label(other_facility_admin, asset_id):
    assert await other_facility_admin.get_json("/assets/lookup", assetId=asset_id) == []


@pytest.mark.usefixtures("asset_id")
async def test_only_a_technician_keeps_other_departments_offline(
    other_department_nurse, technician
):
    users = (other_department_nurse, technician)

    versions = [await user.get_json("/assets/offline-versions") for user in users]

    assert [(row["hasAssets"], len(row["departments"])) for row in versions] == [
        (True, 0),
        (True, 1),
    ]


async def test_edit_changes_the_offline_digest(manager, asset_id):
    previous_versions = await manager.get_json("/assets/offline-versions")

    await manager.patch(f"/assets/{asset_id}", json={"location": "Bed 5"})

    assert await manager.get_json("/assets/offline-versions") != previous_versions


async def test_manager_cannot_move_an_asset_to_an_unmanaged_department(hospital, manager, asset_id):
    body = {"departmentId": hospital.other_department_id}

    assert (await manager.patch(f"/assets/{asset_id}", json=body)).status_code == 403


@pytest.mark.parametrize(
    ("field", "plan_field"),
    [("departmentId", "departmentId"), ("status", "isActive"), ("name", "asset")],
)
async def test_plan_follows_its_asset(hospital, admin, asset_id, field, plan_field):
    plan = (
        await post_plan(admin, hospital.department_id, assetId=asset_id, asset="Infusion pump 5")
    ).json()
    values = {
        "departmentId": hospital.other_department_id,
        "status": "retired",
        "isActive": False,
        "name": "Pump 6",
        "asset": "Pump 6",
    }

    await admin.patch(f"/assets/{asset_id}", json={field: values[field]})

    plan = await admin.get_json(f"/maintenance-plans/{plan['id']}")
    assert plan[plan_field] == values[plan_field]


async def test_manager_is_told_when_an_asset_is_retired(manager, technician, asset_id):
    await technician.patch(f"/assets/{asset_id}", json={"status": "retired"})

    assert [entry["kind"] for entry in await list_inbox(manager)] == ["asset_retired"]


async def test_replaced_photo_is_deleted(manager, asset_id):
    file_ids = [await upload_image(manager), await upload_image(manager)]

    for file_id in file_ids:
        await manager.patch(f"/assets/{asset_id}", json={"photoFileId": file_id})

    responses = [await manager.get(f"/files/{file_id}") for file_id in file_ids]
    assert [response.status_code for response in responses] == [404, 200]


async def test_document_that_is_added_twice_is_listed_once(manager, nurse, asset_id):
    file_id = await upload_file(manager)

    for _ in range(2):
        (await manager.put(f"/assets/{asset_id}/documents/{file_id}")).raise_for_status()

    documents = (await nurse.get_json(f"/assets/{asset_id}"))["documents"]
    assert [document["id"] for document in documents] == [file_id]


async def test_department_with_assets_cannot_be_archived(hospital, admin):
    await create_asset(admin, hospital.other_department_id)

    response = await admin.post(f"/departments/{hospital.other_department_id}/archive")

    assert response.json()["params"] == {"assets": 1}


@pytest.mark.parametrize(
    ("search", "expected_names"),
    [
        ("PUMP", ["Infusion pump 5"]),
        ("vp7-22  5 bed infusion", ["Infusion pump 5"]),
        ("pump bed absent infusion", []),
    ],
)
@pytest.mark.usefixtures("asset_id")
async def test_technician_searches_every_word(technician, search, expected_names):
    assert await list_names(technician, search=search) == expected_names
