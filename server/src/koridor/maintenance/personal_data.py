from sqlalchemy import select

from koridor.core.personal_data import (
    FACILITY_ID,
    STAFF_ID,
    PersonalData,
    Section,
    TextSource,
    match_author_or_ids,
)
from koridor.maintenance.models import (
    Calibration,
    MaintenancePlan,
    Ticket,
    TicketEvent,
    TicketEventKind,
    TicketMaterial,
    TicketPhoto,
)

TICKET_IDS = select(TicketEvent.ticket_id).filter_by(actor_id=STAFF_ID).correlate(None)
EDITED_TICKET_IDS = TICKET_IDS.filter_by(kind=TicketEventKind.EDIT)
STATUS_TICKET_IDS = TICKET_IDS.filter_by(kind=TicketEventKind.STATUS)
IS_MATERIAL_EVENT = TicketEvent.payload.has_key("material")
MATERIAL_TICKET_IDS = TICKET_IDS.where(IS_MATERIAL_EVENT)

PERSONAL_DATA = PersonalData(
    sections={
        "reportedTickets": Section(
            Ticket.reporter_id, ("id", "number", "asset", "description", "urgency", "reported_at")
        ),
        "assignedTickets": Section(
            Ticket.technician_id, ("id", "number", "asset", "status", "resolution", "resolved_at")
        ),
        "ticketActivity": Section(TicketEvent.actor_id),
        "ticketPhotos": Section(TicketPhoto.added_by),
    },
    text_sources=[
        TextSource(
            match_author_or_ids(Ticket.reporter_id, EDITED_TICKET_IDS),
            [Ticket.asset, Ticket.description],
        ),
        TextSource(
            match_author_or_ids(Ticket.technician_id, STATUS_TICKET_IDS), [Ticket.resolution]
        ),
        TextSource(
            TicketMaterial.ticket_id.in_(MATERIAL_TICKET_IDS),
            [TicketMaterial.name, TicketMaterial.unit],
        ),
        TextSource(TicketEvent.actor_id == STAFF_ID, [TicketEvent.payload]),
        # Every event of a material repeats its name, whoever the event's actor is.
        TextSource(
            IS_MATERIAL_EVENT & TicketEvent.ticket_id.in_(MATERIAL_TICKET_IDS),
            [TicketEvent.payload],
        ),
        TextSource(
            MaintenancePlan.facility_id == FACILITY_ID,
            [MaintenancePlan.asset, MaintenancePlan.description],
        ),
        TextSource(
            (Ticket.facility_id == FACILITY_ID) & Ticket.plan_id.is_not(None),
            [Ticket.asset, Ticket.description],
        ),
    ],
    impersonal_columns=[Calibration.report_number],
)
