from datetime import date

import pytest

from tests.support.maintenance import insert_plan


async def post_plan(user, department_id, **overrides):
    body = {
        "departmentId": department_id,
        "asset": "Air handler",
        "category": "hvac",
        "description": "",
        "intervalDays": 30,
        "nextDue": "2090-01-01",
    }
    return await user.post("/maintenance-plans", json=body | overrides)


@pytest.fixture
async def plan_path(hospital):
    return f"/maintenance-plans/{await insert_plan(hospital, next_due=date(2090, 1, 1))}"


async def test_technician_creates_a_plan_for_any_department(hospital, technician):
    response = await post_plan(technician, hospital.other_department_id)

    assert (response.status_code, response.json()["isActive"]) == (201, True)


async def test_manager_cannot_create_a_plan_for_another_department(hospital, manager):
    assert (await post_plan(manager, hospital.other_department_id)).status_code == 403


async def test_nurse_cannot_create_a_plan(hospital, nurse):
    assert (await post_plan(nurse, hospital.department_id)).status_code == 403


@pytest.mark.parametrize("interval_days", [0, 366])
async def test_interval_outside_one_year_is_rejected(hospital, manager, interval_days):
    response = await post_plan(manager, hospital.department_id, intervalDays=interval_days)

    assert (response.status_code, response.json()["params"]) == (422, {"field": "intervalDays"})


async def test_plan_that_is_already_due_gets_its_ticket_at_once(context, hospital, manager):
    await post_plan(manager, hospital.department_id, nextDue="2026-03-01")
    await context.background_tasks.wait_until_idle()

    tickets = (await manager.get_json("/tickets"))["items"]
    assert [ticket["asset"] for ticket in tickets] == ["Air handler"]


async def test_pausing_changes_no_other_field(manager, plan_path):
    plan = await manager.get_json(plan_path)

    await manager.patch(plan_path, json={"isActive": False})

    assert await manager.get_json(plan_path) == plan | {"isActive": False}


async def test_null_for_a_required_field_is_rejected(manager, plan_path):
    assert (await manager.patch(plan_path, json={"nextDue": None})).status_code == 422


async def test_nurse_cannot_edit_a_plan(nurse, plan_path):
    assert (await nurse.patch(plan_path, json={"isActive": False})).status_code == 403


async def test_manager_cannot_move_a_plan_to_an_unmanaged_department(hospital, manager, plan_path):
    response = await manager.patch(plan_path, json={"departmentId": hospital.other_department_id})

    assert response.status_code == 403


async def test_edit_invalidates_the_plans_of_readers(technician, nurse, plan_path, connect_socket):
    socket = await connect_socket(nurse)

    await technician.patch(plan_path, json={"intervalDays": 14})

    assert await socket.wait_for_event("query:invalidate") == {"topics": ["plans"]}


async def test_department_plans_are_listed_by_next_due(hospital, technician):
    await insert_plan(hospital, next_due=date(2090, 2, 1))
    await insert_plan(hospital, next_due=date(2090, 1, 1))
    await post_plan(technician, hospital.other_department_id)

    page = await technician.get_json("/maintenance-plans", departmentId=hospital.department_id)

    assert [plan["nextDue"] for plan in page["items"]] == ["2090-01-01", "2090-02-01"]
