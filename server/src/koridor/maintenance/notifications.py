"""Who is notified of a ticket change. A push names the asset, so every recipient is a reader."""

from collections.abc import Iterable
from functools import partial
from uuid import UUID

from koridor.assets.notifications import list_responsible_manager_ids
from koridor.core.actor import Actor, Role
from koridor.core.database import Session
from koridor.core.mailer import MailPriority
from koridor.directory.staff_queries import list_active_staff_ids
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
# What asks someone to act says so if the ticket is critical, and is then also mailed.
CRITICAL_KINDS = {
    TicketNotification.TICKET_REPORTED: TicketNotification.CRITICAL_TICKET_REPORTED,
    TicketNotification.TICKET_ASSIGNED: TicketNotification.CRITICAL_TICKET_ASSIGNED,
    TicketNotification.TICKET_RELEASED: TicketNotification.CRITICAL_TICKET_RELEASED,
    TicketNotification.TICKET_REOPENED: TicketNotification.CRITICAL_TICKET_REOPENED,
    TicketNotification.TICKET_ESCALATED: TicketNotification.TICKET_ESCALATED,
    TicketNotification.TICKET_MOVED: TicketNotification.TICKET_MOVED,
    TicketNotification.TICKET_UNCLAIMED: TicketNotification.TICKET_UNCLAIMED,
}


def notify_staff(
    session: Session,
    ticket: Ticket,
    kind: TicketNotification,
    recipient_ids: Iterable[UUID | None],
    *,
    actor_id: UUID | None,
) -> None:
    is_critical = ticket.urgency == TicketUrgency.CRITICAL and kind in CRITICAL_KINDS
    send_notification(
        session,
        kind=CRITICAL_KINDS[kind] if is_critical else kind,
        actor_id=actor_id,
        record_id=ticket.id,
        recipient_ids=recipient_ids,
        mail_priority=MailPriority.CRITICAL_FAULT if is_critical else None,
    )


async def notify_responders(
    session: Session, ticket: Ticket, kind: TicketNotification, *, actor_id: UUID | None
) -> None:
    recipient_ids = await list_responder_ids(session, ticket)
    notify_staff(session, ticket, kind, recipient_ids, actor_id=actor_id)


async def notify_assignment(
    session: Session,
    ticket: Ticket,
    *,
    actor: Actor,
    previous_status: TicketStatus,
    previous_technician_id: UUID | None,
) -> None:
    """Each person gets one entry: the first below that applies to them."""
    notify = partial(notify_staff, session, ticket, actor_id=actor.id)
    notified_ids = {ticket.technician_id, previous_technician_id}
    notify(TicketNotification.TICKET_ASSIGNED, [ticket.technician_id])
    notify(TicketNotification.TICKET_UNASSIGNED, [previous_technician_id])
    if ticket.technician_id is None:
        staff_ids = await list_responder_ids(session, ticket) | await list_manager_ids(
            session, ticket
        )
        notify(TicketNotification.TICKET_RELEASED, staff_ids - notified_ids)
        notified_ids |= staff_ids
    if ticket.status != previous_status:
        notify(KINDS_BY_STATUS[ticket.status], {ticket.reporter_id} - notified_ids)


async def notify_status_change(
    session: Session, ticket: Ticket, *, actor: Actor, previous_status: TicketStatus
) -> None:
    kind, recipient_ids = KINDS_BY_STATUS[ticket.status], {ticket.reporter_id}
    if previous_status == TicketStatus.RESOLVED and ticket.is_open:
        kind = TicketNotification.TICKET_REOPENED
        recipient_ids |= await list_responder_ids(session, ticket)
    elif await is_active_technician(session, ticket.technician_id):
        recipient_ids.add(ticket.technician_id)
    if previous_status == TicketStatus.ON_HOLD and kind == TicketNotification.TICKET_STARTED:
        kind = TicketNotification.TICKET_RESUMED
    notify_staff(session, ticket, kind, recipient_ids, actor_id=actor.id)


async def notify_unclaimed(session: Session, ticket: Ticket) -> None:
    manager_ids = await list_manager_ids(session, ticket) or await list_active_staff_ids(
        session, facility_id=ticket.facility_id, role=Role.ADMIN
    )
    notify = partial(notify_staff, session, ticket, actor_id=None)
    notify(TicketNotification.TICKET_UNCLAIMED, manager_ids)
    notify(TicketNotification.OWN_TICKET_UNCLAIMED, {ticket.reporter_id} - manager_ids)


async def list_manager_ids(session: Session, ticket: Ticket) -> set[UUID]:
    return await list_responsible_manager_ids(
        session, facility_id=ticket.facility_id, department_id=ticket.department_id
    )


async def list_responder_ids(session: Session, ticket: Ticket) -> set[UUID]:
    """Return its technician, else every technician, else the admins; if critical, managers too."""
    list_ids = partial(list_active_staff_ids, session, facility_id=ticket.facility_id)
    technician_ids = await list_ids(role=Role.TECHNICIAN)
    assignee_ids = technician_ids & {ticket.technician_id}
    staff_ids = assignee_ids or technician_ids or await list_ids(role=Role.ADMIN)
    if ticket.urgency == TicketUrgency.CRITICAL:
        staff_ids |= await list_manager_ids(session, ticket)
    return staff_ids
