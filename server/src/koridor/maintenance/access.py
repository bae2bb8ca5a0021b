"""The checks that precede every edit of an existing ticket."""

from uuid import UUID

from koridor.core.actor import Actor, Role
from koridor.core.database import Session
from koridor.core.errors import ConflictError, CoreErrorCode, ForbiddenError
from koridor.core.records import lock_record
from koridor.maintenance.errors import MaintenanceErrorCode
from koridor.maintenance.models import Ticket, TicketStatus


async def lock_unclosed_ticket(session: Session, ticket_id: UUID) -> Ticket:
    ticket = await lock_record(session, Ticket, ticket_id)
    if ticket.status == TicketStatus.CLOSED:
        raise ConflictError(MaintenanceErrorCode.TICKET_CLOSED, f"ticket {ticket.id} is closed")
    return ticket


async def lock_editable_ticket(session: Session, actor: Actor, ticket_id: UUID) -> Ticket:
    ticket = await lock_unclosed_ticket(session, ticket_id)
    require_ticket_editor(actor, ticket)
    return ticket


def is_ticket_technician(actor: Actor, ticket: Ticket) -> bool:
    return ticket.technician_id == actor.id and Role.TECHNICIAN in actor.roles


def is_ticket_manager(actor: Actor, department_id: UUID) -> bool:
    return actor.is_maintenance_manager or actor.is_manager_of(department_id)


def require_ticket_editor(actor: Actor, ticket: Ticket) -> None:
    if is_ticket_technician(actor, ticket) or is_ticket_manager(actor, ticket.department_id):
        return
    # The app offers a technician edits only of their own tickets.
    is_technician = Role.TECHNICIAN in actor.roles
    raise ForbiddenError(
        MaintenanceErrorCode.TICKET_REASSIGNED if is_technician else CoreErrorCode.FORBIDDEN,
        f"staff {actor.id} is neither the technician nor a manager of ticket {ticket.id}",
    )
