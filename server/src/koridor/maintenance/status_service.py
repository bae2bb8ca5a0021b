"""Ticket status changes."""

from koridor.core.actor import Actor
from koridor.core.database import Session
from koridor.core.errors import ConflictError, CoreErrorCode, InvalidInputError
from koridor.core.outbox_handlers import EditResult
from koridor.core.records import apply_field_changes, is_superseded
from koridor.maintenance.access import lock_editable_ticket
from koridor.maintenance.asset_service import apply_resolution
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
    require_hold_seen(ticket, item)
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
    # A hold before any work is no response.
    if status in (TicketStatus.IN_PROGRESS, TicketStatus.RESOLVED):
        ticket.responded_at = ticket.responded_at or max(item.updated_at, ticket.reported_at)
    if status == TicketStatus.RESOLVED:
        changes["resolution"] = note
        ticket.resolved_at = ticket.resolved_at or max(item.updated_at, ticket.reported_at)
    elif status != TicketStatus.CLOSED:
        ticket.resolution = ticket.resolved_at = None
    superseded_fields = apply_field_changes(ticket, changes, item.updated_at)
    payload = TicketEventPayload(status=status, text=note or None)
    if status == TicketStatus.RESOLVED and not superseded_fields:
        await apply_resolution(session, ticket, actor=actor, item=item)
        payload.is_asset_in_use = item.payload.is_asset_in_use
        if ticket.is_calibration and item.payload.calibration is not None:
            payload.calibration_result = item.payload.calibration.result
    change = await publish_ticket_edit(
        session, ticket, TicketEventKind.STATUS, payload, actor=actor, item=item
    )
    if status != previous_status:
        await notify_status_change(session, ticket, actor=actor, previous_status=previous_status)
    return EditResult(change, superseded_fields)


def require_hold_seen(ticket: Ticket, item: TicketStatusItem) -> None:
    """A Start by someone who had not seen the hold would lift it silently."""
    is_start = item.payload.status == TicketStatus.IN_PROGRESS
    has_seen_hold = item.payload.seen_status in (None, TicketStatus.ON_HOLD)
    if ticket.status == TicketStatus.ON_HOLD and is_start and not has_seen_hold:
        raise ConflictError(
            MaintenanceErrorCode.TICKET_ON_HOLD,
            f"ticket {ticket.id} was put on hold after seenStatus '{item.payload.seen_status}'",
        )


def require_status_transition(ticket: Ticket, status: TicketStatus) -> None:
    if status not in NEXT_STATUSES[ticket.status]:
        raise ConflictError(
            CoreErrorCode.INVALID_TRANSITION,
            f"ticket status cannot change from '{ticket.status}' to '{status}'",
        )
