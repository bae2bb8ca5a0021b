"""Ticket history, live updates and notifications."""

from datetime import datetime
from uuid import UUID, uuid4

from koridor.core.actor import Actor, Role
from koridor.core.database import Session
from koridor.core.records import apply_field_changes
from koridor.maintenance.models import (
    MaintenancePlan,
    Ticket,
    TicketEvent,
    TicketEventKind,
    TicketUrgency,
)
from koridor.maintenance.schemas import TicketChange, TicketEventPayload
from koridor.notifications.kinds import NotificationKind
from koridor.notifications.service import send_notification
from koridor.realtime.events import emit_event
from koridor.realtime.rooms import (
    get_admins_room,
    get_department_room,
    get_staff_room,
    get_technicians_room,
)
from koridor.staff.queries import list_active_manager_ids, list_active_staff_ids
from koridor.sync.schemas import OutboxItemBase


def list_reader_rooms(record: Ticket | MaintenancePlan) -> set[str]:
    rooms = {
        get_department_room(record.department_id),
        get_technicians_room(record.facility_id),
        get_admins_room(record.facility_id),
    }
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
) -> None:
    """Append the history event of `item`, and send the ticket to its readers."""
    event = TicketEvent(
        id=uuid4(),
        facility_id=ticket.facility_id,
        ticket_id=ticket.id,
        actor_id=actor.id,
        outbox_item_id=item.id,
        kind=kind,
        payload=payload.model_dump(mode="json", exclude_none=True) if payload else {},
        at=item.updated_at,
    )
    await publish_ticket(session, ticket, events=[event])


async def publish_ticket(session: Session, ticket: Ticket, *, events: list[TicketEvent]) -> None:
    await session.flush()
    # The database computes the total and aggregates the materials and photos.
    await session.refresh(ticket)
    session.add_all(events)
    change = TicketChange.model_validate({"ticket": ticket, "events": events})
    session.published_record = change
    emit_event(session, "ticket:update", change, rooms=list_reader_rooms(ticket))


async def announce_ticket(session: Session, ticket: Ticket, kind: NotificationKind) -> None:
    """Notify the active technicians, or else the admins; for a critical fault, managers too."""
    facility_id = ticket.facility_id
    staff_ids = await list_active_staff_ids(session, facility_id=facility_id, role=Role.TECHNICIAN)
    if not staff_ids:
        staff_ids = await list_active_staff_ids(session, facility_id=facility_id, role=Role.ADMIN)
    if ticket.urgency == TicketUrgency.CRITICAL:
        staff_ids |= await list_active_manager_ids(session, department_id=ticket.department_id)
    send_notification(
        session,
        kind=kind,
        actor_id=ticket.reporter_id,
        record_id=ticket.id,
        recipient_ids=staff_ids,
    )


async def list_participant_ids(session: Session, ticket: Ticket) -> list[UUID | None]:
    """A push names the asset, so it skips a technician who has since lost the role."""
    technician_ids = await list_active_staff_ids(
        session, facility_id=ticket.facility_id, role=Role.TECHNICIAN
    )
    if ticket.technician_id in technician_ids:
        return [ticket.reporter_id, ticket.technician_id]
    return [ticket.reporter_id]
