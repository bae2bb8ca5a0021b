from datetime import timedelta

from koridor.core.domain import Domain, OpenWorkSource, ScheduledJob
from koridor.core.outbox_handlers import OutboxHandler
from koridor.maintenance import (
    asset_router,
    cost_service,
    open_work,
    outbox_schemas,
    photo_service,
    plan_router,
    router,
    status_service,
    ticket_service,
)
from koridor.maintenance.errors import MaintenanceErrorCode
from koridor.maintenance.escalation import escalate_unclaimed_tickets
from koridor.maintenance.jobs import process_due_plans
from koridor.maintenance.notification_kinds import TicketNotification
from koridor.maintenance.personal_data import PERSONAL_DATA
from koridor.maintenance.queries import load_ticket_change
from koridor.maintenance.reassignment import release_tickets_of_former_technician
from koridor.maintenance.schemas import StaffOpenTicket, TicketChange

TICKET_OUTBOX_HANDLER = OutboxHandler(
    operations={
        outbox_schemas.TicketCreateItem: ticket_service.create_ticket,
        outbox_schemas.TicketUpdateItem: ticket_service.update_ticket,
        outbox_schemas.TicketAssignItem: ticket_service.assign_ticket,
        outbox_schemas.TicketClaimItem: ticket_service.claim_ticket,
        outbox_schemas.TicketStatusItem: status_service.set_ticket_status,
        outbox_schemas.TicketLabourCostItem: cost_service.set_labour_cost,
        outbox_schemas.TicketMaterialAddItem: cost_service.add_material,
        outbox_schemas.TicketMaterialUpdateItem: cost_service.update_material,
        outbox_schemas.TicketMaterialRemoveItem: cost_service.remove_material,
        outbox_schemas.TicketPhotoAddItem: photo_service.add_photo,
        outbox_schemas.TicketPhotoRemoveItem: photo_service.remove_photo,
    },
    record_type=TicketChange,
    load_record=load_ticket_change,
)

MAINTENANCE_DOMAIN = Domain(
    routers=[router.router, router.staff_router, plan_router.router, asset_router.router],
    error_codes=list(MaintenanceErrorCode),
    outbox_handlers=[TICKET_OUTBOX_HANDLER],
    server_event_payloads=[TicketChange],
    jobs=[
        ScheduledJob(run=process_due_plans, interval=timedelta(minutes=5)),
        ScheduledJob(run=escalate_unclaimed_tickets, interval=timedelta(minutes=1)),
    ],
    notification_kinds=list(TicketNotification),
    personal_data=PERSONAL_DATA,
    open_work={"tickets": OpenWorkSource(list[StaffOpenTicket], open_work.list_assigned_tickets)},
    department_dependents={
        "tickets": open_work.select_department_tickets,
        "plans": open_work.select_department_plans,
    },
    role_change_handlers=[release_tickets_of_former_technician],
)
