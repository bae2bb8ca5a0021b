"""Unassigns the open tickets of a person whose technician role is being removed."""

from uuid import UUID, uuid4

from sqlalchemy import select

from koridor.core.actor import Actor
from koridor.core.clock import get_current_time
from koridor.core.database import Session
from koridor.core.records import lock_record
from koridor.maintenance.models import Ticket
from koridor.maintenance.ticket_service import set_technician
from koridor.sync.schemas import OutboxItemBase


async def unassign_open_tickets(session: Session, *, actor: Actor, technician_id: UUID) -> None:
    """Each ticket gets the history event and the notification of a manual unassignment."""
    statement = select(Ticket.id).where(Ticket.technician_id == technician_id, Ticket.is_open)
    for ticket_id in await session.scalars(statement.order_by(Ticket.id)):
        ticket = await lock_record(session, Ticket, ticket_id)
        # A concurrent edit may have resolved or reassigned the ticket before the lock was granted.
        if ticket.is_open and ticket.technician_id == technician_id:
            item = OutboxItemBase(id=uuid4(), record_id=ticket_id, updated_at=get_current_time())
            await set_technician(session, ticket, None, actor=actor, item=item)
