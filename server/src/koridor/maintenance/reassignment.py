"""Moves all of a technician's open tickets at once."""

from collections.abc import Set
from uuid import UUID, uuid4

from sqlalchemy import select

from koridor.core.actor import Actor, Role
from koridor.core.clock import get_current_time
from koridor.core.database import Session
from koridor.core.records import lock_record
from koridor.maintenance.models import Ticket
from koridor.maintenance.notification_kinds import TicketNotification
from koridor.maintenance.technicians import require_active_technician
from koridor.maintenance.ticket_service import set_technician
from koridor.notifications.service import merge_notifications
from koridor.sync.schemas import OutboxItemBase

# Critical faults get an entry of their own, which says that they are critical.
MERGED_KINDS = {
    TicketNotification.TICKETS_ASSIGNED: [TicketNotification.TICKET_ASSIGNED],
    TicketNotification.CRITICAL_TICKETS_ASSIGNED: [TicketNotification.CRITICAL_TICKET_ASSIGNED],
    TicketNotification.TICKETS_UNASSIGNED: [TicketNotification.TICKET_UNASSIGNED],
    TicketNotification.TICKETS_RELEASED: [
        TicketNotification.TICKET_RELEASED,
        TicketNotification.TICKET_TECHNICIAN_REMOVED,
    ],
    TicketNotification.CRITICAL_TICKETS_RELEASED: [TicketNotification.CRITICAL_TICKET_RELEASED],
}


async def reassign_open_tickets(
    session: Session, *, actor: Actor, from_staff_id: UUID, to_staff_id: UUID | None
) -> None:
    """Each ticket gets the history event of a manual assignment. Notifications are merged."""
    for merged_kind, kinds in MERGED_KINDS.items():
        merge_notifications(session, kinds=kinds, into=merged_kind)
    await require_active_technician(session, technician_id=to_staff_id)
    statement = select(Ticket.id).where(Ticket.technician_id == from_staff_id, Ticket.is_open)
    for ticket_id in await session.scalars(statement.order_by(Ticket.id)):
        ticket = await lock_record(session, Ticket, ticket_id)
        # A concurrent edit may have resolved or reassigned the ticket before the lock was granted.
        if ticket.is_open and ticket.technician_id == from_staff_id:
            item = OutboxItemBase(id=uuid4(), record_id=ticket_id, updated_at=get_current_time())
            await set_technician(session, ticket, to_staff_id, actor=actor, item=item)


async def release_tickets_of_former_technician(
    session: Session, actor: Actor, staff_id: UUID, roles: Set[Role]
) -> None:
    if Role.TECHNICIAN not in roles:
        await reassign_open_tickets(session, actor=actor, from_staff_id=staff_id, to_staff_id=None)
