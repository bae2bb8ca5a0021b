from uuid import uuid4

from koridor.maintenance.models import MaintenancePlan


def build_ticket_payload(department_id, **overrides):
    return {
        "departmentId": department_id,
        "asset": "Infusion pump 12",
        "category": "medical_device",
        "description": "",
        "urgency": "normal",
        "photoFileIds": [],
        **overrides,
    }


def build_material_payload(**overrides):
    return {
        "materialId": str(uuid4()),
        "name": "Pressure sensor",
        "quantity": "2",
        "unit": "pcs",
        "unitCost": "75.50",
        **overrides,
    }


def get_accepted_ticket(result):
    """Return the ticket of an outbox result, which must have succeeded."""
    assert result["status"] == 200, result["error"]
    return result["record"]["ticket"]


def get_rejection(result):
    return result["status"], result["error"] and result["error"]["code"]


async def create_ticket(reporter, department_id, *, updated_at=None, **overrides):
    """Report a fault through the outbox and return the ticket's id."""
    payload = build_ticket_payload(department_id, **overrides)
    result = await reporter.send_item("ticket.create", uuid4(), payload, updated_at=updated_at)
    return get_accepted_ticket(result)["id"]


async def assign_ticket(user, ticket_id, technician_id, *, updated_at=None):
    payload = {"technicianId": technician_id}
    return await user.send_item("ticket.assign", ticket_id, payload, updated_at=updated_at)


async def set_ticket_status(user, ticket_id, status, *, note="Sensor replaced", updated_at=None):
    payload = {"status": status, "note": note}
    return await user.send_item("ticket.set_status", ticket_id, payload, updated_at=updated_at)


async def close_ticket(user, ticket_id, *, updated_at=None):
    for status in ("resolved", "closed"):
        get_accepted_ticket(await set_ticket_status(user, ticket_id, status, updated_at=updated_at))


async def set_labour_cost(user, ticket_id, labour_cost, *, updated_at=None):
    payload = {"labourCost": labour_cost}
    return await user.send_item("ticket.set_labour_cost", ticket_id, payload, updated_at=updated_at)


async def add_material(user, ticket_id, **overrides):
    payload = build_material_payload(**overrides)
    return await user.send_item("ticket.add_material", ticket_id, payload)


async def insert_plan(hospital, *, next_due, **overrides):
    """Insert a weekly plan as the owner, which does not run the job, and return its id."""
    defaults = {
        "id": str(uuid4()),
        "facility_id": hospital.id,
        "department_id": hospital.department_id,
        "asset": "Generator",
        "category": "electrical",
        "interval_days": 7,
    }
    await hospital.insert_rows(MaintenancePlan(next_due=next_due, **defaults | overrides))
    return defaults["id"]
