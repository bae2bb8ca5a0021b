"""Ticket history and its live updates."""

from collections.abc import Mapping
from datetime import datetime
from uuid import uuid4

from sqlalchemy import bindparam, select

from koridor.assets.access import list_department_reader_rooms
from koridor.core.actor import Actor
from koridor.core.database import Session
from koridor.core.records import apply_field_changes, insert_row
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

REFRESH_TICKET = (
    select(Ticket).filter_by(id=bindparam("ticket_id")).execution_options(populate_existing=True)
)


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
    event = {
        "actor_id": actor.id,
        "outbox_item_id": item.id,
        "kind": kind,
        "payload": values | {"version": ticket.version},
        "at": item.updated_at,
    }
    return await publish_ticket(session, ticket, event)


async def publish_ticket(
    session: Session, ticket: Ticket, event: Mapping[str, object] | None = None
) -> TicketChange:
    """`event` holds the columns of a TicketEvent to append, except its id and its ticket's."""
    await session.flush_changes()
    # The database computes the total and aggregates the materials and photos.
    (await session.scalars(REFRESH_TICKET, {"ticket_id": ticket.id})).one()
    events = []
    if event is not None:
        row = {"id": uuid4(), "facility_id": ticket.facility_id, "ticket_id": ticket.id, **event}
        await insert_row(session, TicketEvent, row)
        events.append(row)
    change = TicketChange.model_validate({"ticket": ticket, "events": events})
    emit_event(session, "ticket:update", change, rooms=list_reader_rooms(ticket))
    return change
