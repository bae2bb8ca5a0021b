"""Reports critical faults that nobody takes. Every worker runs this, so it is idempotent."""

from datetime import datetime, timedelta

from sqlalchemy import select

from koridor.core.clock import get_current_time
from koridor.core.context import AppContext
from koridor.core.records import lock_record
from koridor.core.transactions import begin_owner_transaction
from koridor.maintenance.events import increment_ticket_version, publish_ticket
from koridor.maintenance.models import Ticket
from koridor.maintenance.notifications import notify_unclaimed

ESCALATION_DELAY = timedelta(minutes=15)


async def escalate_unclaimed_tickets(context: AppContext, *, now: datetime | None = None) -> None:
    now = now or get_current_time()
    statement = select(Ticket.id).where(
        Ticket.critical_since <= now - ESCALATION_DELAY, Ticket.escalated_at.is_(None)
    )
    async with begin_owner_transaction(context) as session:
        ticket_ids = list(await session.scalars(statement))
    for ticket_id in ticket_ids:
        async with begin_owner_transaction(context) as session:
            ticket = await lock_record(session, Ticket, ticket_id)
            # A claim or another worker may have come first.
            if await session.scalar(statement.filter_by(id=ticket_id)):
                ticket.escalated_at = now
                increment_ticket_version(ticket, ticket.updated_at)
                await publish_ticket(session, ticket)
                await notify_unclaimed(session, ticket)
