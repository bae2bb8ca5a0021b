from uuid import uuid4

from tests.robustness.access_rules import (
    ANY_USER,
    DEPARTMENT,
    EVERYONE,
    MANAGERS,
    REPORTER,
    TECHNICIANS,
    Rule,
)
from tests.support.files import upload_image
from tests.support.maintenance import add_material, assign_ticket, create_ticket, insert_plan
from tests.support.shifts import MONDAY

RULES = [
    Rule(
        "ticket: read",
        DEPARTMENT | REPORTER | TECHNICIANS,
        operations=["getTicket", "listTicketEvents"],
        statements=[
            "SELECT 1 FROM tickets WHERE id = :ticketId",
            "SELECT 1 FROM ticket_materials WHERE ticket_id = :ticketId",
            "SELECT 1 FROM files WHERE owner_id = :ticketId",
        ],
        lists={"listTickets": "ticketId", "listOfflineTickets": "ticketId"},
    ),
    Rule("ticket: report", EVERYONE, operations=["ticket.create"]),
    Rule(
        "ticket: edit photos",
        MANAGERS | REPORTER | {"technician"},
        operations=["ticket.remove_photo"],
        statements=["DELETE FROM ticket_photos WHERE ticket_id = :ticketId"],
    ),
    Rule("ticket: claim", TECHNICIANS, operations=["ticket.claim"]),
    Rule(
        "ticket: write",
        MANAGERS | {"technician"},
        operations=[
            "ticket.update",
            "ticket.assign",
            "ticket.set_status",
            "ticket.set_labour_cost",
            "ticket.add_material",
            "ticket.update_material",
            "ticket.remove_material",
        ],
        statements=[
            "UPDATE tickets SET labour_cost = 500 WHERE id = :ticketId",
            "DELETE FROM ticket_materials WHERE ticket_id = :ticketId",
        ],
    ),
    Rule(
        "plan: read",
        DEPARTMENT | TECHNICIANS,
        operations=["getMaintenancePlan"],
        statements=["SELECT 1 FROM maintenance_plans WHERE id = :planId"],
        lists={"listMaintenancePlans": "planId"},
    ),
    Rule(
        "plan: write",
        MANAGERS | TECHNICIANS,
        operations=["createMaintenancePlan", "updateMaintenancePlan", "deleteMaintenancePlan"],
        statements=["UPDATE maintenance_plans SET interval_days = 30 WHERE id = :planId"],
    ),
    Rule("ticket: attach the reporter upload", REPORTER, operations=["ticket.add_photo"]),
    Rule(
        "visible assets and plans: list",
        ANY_USER,
        operations=["listAssetSuggestions", "listMaintenanceOccurrences"],
    ),
]


async def add_records(dataset, hospital, *, manager, nurse, technician, other_nurse, **_):
    """The reporter is from another department, and the ticket is assigned to the technician."""
    photo_id, material_id = await upload_image(other_nurse), str(uuid4())
    ticket_id = await create_ticket(other_nurse, hospital.department_id, photoFileIds=[photo_id])
    await assign_ticket(manager, ticket_id, technician.id)
    await add_material(technician, ticket_id, materialId=material_id)
    dataset.add_values(
        ticketId=ticket_id,
        ticketIds=ticket_id,
        technicianId=technician.id,
        photoFileIds=[],
        planId=await insert_plan(hospital, next_due=MONDAY),
    )
    dataset.add_values("ticket", recordId=ticket_id)
    dataset.add_values("ticket.create", recordId=str(uuid4()))
    dataset.add_values("ticket.claim", recordId=await create_ticket(nurse, hospital.department_id))
    dataset.add_values("ticket.set_status", status="in_progress")
    dataset.add_values("ticket.add_photo", fileId=await upload_image(other_nurse))
    dataset.add_values("ticket.remove_photo", fileId=photo_id)
    dataset.add_values("ticket.update_material", "ticket.remove_material", materialId=material_id)
    dataset.add_values("createMaintenancePlan", id=str(uuid4()), intervalDays=30)
