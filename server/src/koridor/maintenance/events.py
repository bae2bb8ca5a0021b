"""Ticket history and its live updates."""

from datetime import datetime
from uuid import uuid4

from koridor.assets.access import list_department_reader_rooms
from koridor.core.actor import Actor
from koridor.core.database import Session
from koridor.core.records import apply_field_changes
from koridor.maintenance.models import (
    MaintenancePlan,
    Ticket,
    TicketEvent,
    TicketEventKind,
)
from koridor.maintenance.schemas import TicketChange, TicketEventPayload
from koridor.realtime.events import emit_event
from koridor.realtime.rooms import get_staff_room
from koridor.sync.schemas import OutboxItemBase


def list_reader_rooms(record: Ticket | MaintenancePlan) -> set[str]:
    rooms = list_department_reader_rooms(record.facility_id, record.department_id)
    if isinstance(record, Ticket) and record.reporter_id is not None:
        rooms.add(get_staff_room(record.reporter_id))
    return rooms


def increment_ticket_version(ticket: Ticket, edited_at: datetime) -> None:
    """Materials and photos are part of the ticket record, so their edits need a new version."""
    apply_field_changes(ticket, {}, edited_at)


async def publish_ticket_edit(
    session: Session,
    ticket: Ticket,
    kind: TicketEventKind,
    payload: TicketEventPayload | None = None,
    *,
    actor: Actor,
    item: OutboxItemBase,
) -> TicketChange:
    """Append the history event of `item`, and send the ticket to its readers."""
    values = payload.model_dump(mode="json", exclude_none=True) if payload else {}
    event = TicketEvent(
        id=uuid4(),
        facility_id=ticket.facility_id,
        ticket_id=ticket.id,
        actor_id=actor.id,
        outbox_item_id=item.id,
        kind=kind,
        payload=values | {"version": ticket.version},
        at=item.updated_at,
    )
    return await publish_ticket(session, ticket, events=[event])


async def publish_ticket(
    session: Session, ticket: Ticket, *, events: list[TicketEvent]
) -> TicketChange:
    await session.flush()
    # The database computes the total and aggregates the materials and photos.
    await session.refresh(ticket)
    session.add_all(events)
    change = TicketChange.model_validate({"ticket": ticket, "events": events})
    emit_event(session, "ticket:update", change, rooms=list_reader_rooms(ticket))
    return change
