"""Ticket status changes."""

from koridor.core.actor import Actor
from koridor.core.database import Session
from koridor.core.errors import ConflictError, CoreErrorCode, InvalidInputError
from koridor.core.outbox_handlers import EditResult
from koridor.core.records import apply_field_changes, is_superseded
from koridor.maintenance.access import lock_editable_ticket
from koridor.maintenance.errors import MaintenanceErrorCode
from koridor.maintenance.events import publish_ticket_edit
from koridor.maintenance.models import Ticket, TicketEventKind, TicketStatus
from koridor.maintenance.notifications import notify_status_change
from koridor.maintenance.outbox_schemas import TicketStatusItem
from koridor.maintenance.schemas import TicketEventPayload
from koridor.maintenance.technicians import is_active_technician

REOPENED_STATUSES = {TicketStatus.REPORTED, TicketStatus.IN_PROGRESS}

# Only assignment leads to 'assigned'. Any open ticket can be resolved, a duplicate report too.
NEXT_STATUSES = {
    TicketStatus.REPORTED: {TicketStatus.RESOLVED},
    TicketStatus.ASSIGNED: {TicketStatus.IN_PROGRESS, TicketStatus.ON_HOLD, TicketStatus.RESOLVED},
    TicketStatus.IN_PROGRESS: {TicketStatus.ON_HOLD, TicketStatus.RESOLVED},
    TicketStatus.ON_HOLD: {TicketStatus.IN_PROGRESS, TicketStatus.RESOLVED},
    TicketStatus.RESOLVED: {TicketStatus.CLOSED, *REOPENED_STATUSES},
}


async def set_ticket_status(
    session: Session, *, actor: Actor, item: TicketStatusItem
) -> EditResult:
    status, note = item.payload.status, item.payload.note
    ticket = await lock_editable_ticket(session, actor, item.record_id)
    previous_status = ticket.status
    if status == TicketStatus.RESOLVED and not note:
        raise InvalidInputError(
            MaintenanceErrorCode.RESOLUTION_REQUIRED,
            "status 'resolved' requires a note",
            field="note",
        )
    if status != previous_status:
        if is_superseded(ticket, "status", item.updated_at):
            return EditResult(superseded_fields=["status"])
        require_status_transition(ticket, status)
    # The phone's directory can be stale, so the server chooses the status of a reopened ticket.
    if previous_status == TicketStatus.RESOLVED and status in REOPENED_STATUSES:
        keeps_technician = await is_active_technician(session, ticket.technician_id)
        status = TicketStatus.IN_PROGRESS if keeps_technician else TicketStatus.REPORTED

    changes: dict[str, object] = {"status": status}
    if status == TicketStatus.REPORTED:
        ticket.technician_id = None
    if status == TicketStatus.RESOLVED:
        changes["resolution"] = note
        ticket.resolved_at = ticket.resolved_at or max(item.updated_at, ticket.reported_at)
    elif status != TicketStatus.CLOSED:
        ticket.resolution = ticket.resolved_at = None
    superseded_fields = apply_field_changes(ticket, changes, item.updated_at)
    payload = TicketEventPayload(status=status, text=note or None)
    change = await publish_ticket_edit(
        session, ticket, TicketEventKind.STATUS, payload, actor=actor, item=item
    )
    if status != previous_status:
        await notify_status_change(session, ticket, actor=actor, previous_status=previous_status)
    return EditResult(change, superseded_fields)


def require_status_transition(ticket: Ticket, status: TicketStatus) -> None:
    if status not in NEXT_STATUSES[ticket.status]:
        raise ConflictError(
            CoreErrorCode.INVALID_TRANSITION,
            f"ticket status cannot change from '{ticket.status}' to '{status}'",
        )
