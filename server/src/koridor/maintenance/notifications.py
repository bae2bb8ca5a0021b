"""Who is notified of a ticket change. A push names the asset, so every recipient is a reader."""

from functools import partial
from uuid import UUID

from koridor.core.actor import Actor, Role
from koridor.core.database import Session
from koridor.core.notification_kinds import NotificationKind
from koridor.directory.staff_queries import list_active_manager_ids, list_active_staff_ids
from koridor.maintenance.models import Ticket, TicketStatus, TicketUrgency
from koridor.maintenance.notification_kinds import TicketNotification
from koridor.maintenance.technicians import is_active_technician
from koridor.notifications.service import send_notification

KINDS_BY_STATUS = {
    TicketStatus.REPORTED: TicketNotification.TICKET_TECHNICIAN_REMOVED,
    TicketStatus.ASSIGNED: TicketNotification.TICKET_TECHNICIAN_ASSIGNED,
    TicketStatus.IN_PROGRESS: TicketNotification.TICKET_STARTED,
    TicketStatus.ON_HOLD: TicketNotification.TICKET_PUT_ON_HOLD,
    TicketStatus.RESOLVED: TicketNotification.TICKET_RESOLVED,
    TicketStatus.CLOSED: TicketNotification.TICKET_CLOSED,
}


async def notify_responders(
    session: Session, ticket: Ticket, kind: NotificationKind, *, actor_id: UUID | None
) -> None:
    recipient_ids = await list_responder_ids(session, ticket)
    send_notification(
        session, kind=kind, actor_id=actor_id, record_id=ticket.id, recipient_ids=recipient_ids
    )


def notify_assignment(
    session: Session, ticket: Ticket, *, actor: Actor, previous_status: TicketStatus
) -> None:
    notify_staff = partial(send_notification, session, actor_id=actor.id, record_id=ticket.id)
    notify_staff(kind=TicketNotification.TICKET_ASSIGNED, recipient_ids=[ticket.technician_id])
    if ticket.status != previous_status and ticket.reporter_id != ticket.technician_id:
        notify_staff(kind=KINDS_BY_STATUS[ticket.status], recipient_ids=[ticket.reporter_id])


async def notify_status_change(
    session: Session, ticket: Ticket, *, actor: Actor, previous_status: TicketStatus
) -> None:
    kind, recipient_ids = KINDS_BY_STATUS[ticket.status], {ticket.reporter_id}
    if previous_status == TicketStatus.RESOLVED and ticket.is_open:
        kind = TicketNotification.TICKET_REOPENED
        recipient_ids |= await list_responder_ids(session, ticket)
    elif await is_active_technician(session, ticket.technician_id):
        recipient_ids.add(ticket.technician_id)
    send_notification(
        session, kind=kind, actor_id=actor.id, record_id=ticket.id, recipient_ids=recipient_ids
    )


async def list_responder_ids(session: Session, ticket: Ticket) -> set[UUID]:
    """Return its technician, else every technician, else the admins; if critical, managers too."""
    list_ids = partial(list_active_staff_ids, session, facility_id=ticket.facility_id)
    technician_ids = await list_ids(role=Role.TECHNICIAN)
    assignee_ids = technician_ids & {ticket.technician_id}
    staff_ids = assignee_ids or technician_ids or await list_ids(role=Role.ADMIN)
    if ticket.urgency == TicketUrgency.CRITICAL:
        staff_ids |= await list_active_manager_ids(session, department_id=ticket.department_id)
    return staff_ids
