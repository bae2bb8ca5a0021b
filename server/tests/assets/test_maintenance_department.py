import pytest

from tests.support.assets import post_plan
from tests.support.maintenance import (
    assign_ticket,
    create_ticket,
    get_accepted_ticket,
    set_labour_cost,
)

PERIOD = {"startDate": "2026-01-01", "endDate": "2028-12-31"}


@pytest.fixture
async def ticket_id(hospital, nurse):
    return await create_ticket(nurse, hospital.department_id)


@pytest.mark.parametrize(("is_maintenance", "expected_status"), [(True, 200), (False, 403)])
async def test_marking_the_department_gives_its_manager_access(
    hospital, admin, other_department_manager, ticket_id, is_maintenance, expected_status
):
    body = {"name": "Technical services", "managerIds": [other_department_manager.id]}
    path = f"/departments/{hospital.other_department_id}"
    await admin.put(path, json=body | {"isMaintenance": True})

    await admin.put(path, json=body | {"isMaintenance": is_maintenance})

    response = await other_department_manager.get(f"/tickets/{ticket_id}")
    assert response.status_code == expected_status


async def test_manager_assigns_any_ticket(maintenance_manager, technician, ticket_id):
    result = await assign_ticket(maintenance_manager, ticket_id, technician.id)

    assert get_accepted_ticket(result)["technicianId"] == technician.id


async def test_manager_keeps_every_open_ticket_offline(maintenance_manager, ticket_id):
    page = await maintenance_manager.get_json("/tickets/offline-set")

    assert [ticket["id"] for ticket in page["items"]] == [ticket_id]


async def test_manager_plans_for_any_asset(hospital, maintenance_manager, asset_id):
    response = await post_plan(maintenance_manager, hospital.department_id, assetId=asset_id)

    assert response.status_code == 201


async def test_manager_edits_any_asset(maintenance_manager, asset_id):
    response = await maintenance_manager.patch(f"/assets/{asset_id}", json={"brand": "Vela"})

    assert response.json()["brand"] == "Vela"


async def test_cost_report_covers_every_department(maintenance_manager, ticket_id):
    await set_labour_cost(maintenance_manager, ticket_id, "21413")

    report = await maintenance_manager.get_json("/reports/maintenance-cost", **PERIOD)

    assert report["cost"]["totalCost"] == "21413.00"


async def test_manager_gains_nothing_else_there(hospital, maintenance_manager, task_id):
    params = PERIOD | {"departmentId": hospital.department_id}

    responses = [
        await maintenance_manager.get(f"/tasks/{task_id}"),
        await maintenance_manager.get("/reports/tasks", params=params),
        await maintenance_manager.get("/reports/shift-fill", params=params),
    ]

    assert [response.status_code for response in responses] == [403, 403, 403]


@pytest.mark.usefixtures("maintenance_manager")
async def test_other_staff_of_the_department_gain_nothing(other_department_nurse, ticket_id):
    assert (await other_department_nurse.get(f"/tickets/{ticket_id}")).status_code == 403


async def test_manager_updates_no_ticket_of_another_facility(
    other_hospital, other_facility_admin, maintenance_manager
):
    await create_ticket(other_facility_admin, other_hospital.department_id)

    assert await maintenance_manager.execute_sql("UPDATE tickets SET labour_cost = 1") == 0
