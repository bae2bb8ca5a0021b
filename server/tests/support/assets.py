from uuid import uuid4

from tests.support.maintenance import build_ticket_payload


def build_asset_body(department_id, **overrides):
    return {
        "id": str(uuid4()),
        "departmentId": department_id,
        "name": "Infusion pump 5",
        "assetNumber": f"BM-{uuid4().hex[:8]}",
        "category": "medical_device",
        **overrides,
    }


async def create_asset(user, department_id, **overrides):
    response = await user.post("/assets", json=build_asset_body(department_id, **overrides))
    return response.raise_for_status().json()["id"]


async def get_asset_status(user, asset_id):
    return (await user.get_json(f"/assets/{asset_id}"))["status"]


async def post_plan(user, department_id, **overrides):
    defaults = {"intervalDays": None, "intervalMonths": 12, "nextDue": "2040-03-05"}
    body = build_ticket_payload(department_id) | defaults | overrides
    return await user.post("/maintenance-plans", json=body)


async def create_maintenance_manager(hospital):
    """Mark the other department as the maintenance department, and return a manager of it."""
    await hospital.execute_owner_sql(
        "UPDATE departments SET is_maintenance = true WHERE id = :id",
        id=hospital.other_department_id,
    )
    return await hospital.create_manager(hospital.other_department_id)
