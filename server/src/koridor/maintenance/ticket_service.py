"""Reporting, assignment and status. Each edit is an outbox item, also when the phone is online."""

from functools import partial
from uuid import UUID

from koridor.core.actor import Actor, Role
from koridor.core.database import Session
from koridor.core.errors import ConflictError, CoreErrorCode, InvalidInputError, require_permission
from koridor.core.records import apply_field_changes, is_superseded
from koridor.maintenance.access import (
    is_ticket_technician,
    lock_editable_ticket,
    lock_unclosed_ticket,
)
from koridor.maintenance.errors import MaintenanceErrorCode
from koridor.maintenance.events import (
    announce_ticket,
    list_participant_ids,
    list_reader_rooms,
    publish_ticket,
    publish_ticket_edit,
)
from koridor.maintenance.item_schemas import (
    TicketAssignItem,
    TicketClaimItem,
    TicketCreateItem,
    TicketStatusItem,
    TicketUpdateItem,
)
from koridor.maintenance.models import Ticket, TicketEventKind, TicketStatus
from koridor.maintenance.photo_service import attach_photos
from koridor.maintenance.schemas import TicketEventPayload
from koridor.notifications.kinds import NotificationKind
from koridor.notifications.service import send_notification
from koridor.realtime.events import invalidate_queries
from koridor.realtime.schemas import QueryTopic
from koridor.staff.queries import list_active_staff_ids
from koridor.sync.schemas import OutboxItemBase

# Only assignment leads to 'assigned'. Any open ticket can be resolved, a duplicate report too.
NEXT_OPEN_TICKET_STATUSES = {
    TicketStatus.REPORTED: {TicketStatus.RESOLVED},
    TicketStatus.ASSIGNED: {TicketStatus.IN_PROGRESS, TicketStatus.ON_HOLD, TicketStatus.RESOLVED},
    TicketStatus.IN_PROGRESS: {TicketStatus.ON_HOLD, TicketStatus.RESOLVED},
    TicketStatus.ON_HOLD: {TicketStatus.IN_PROGRESS, TicketStatus.RESOLVED},
}

STATUS_NOTIFICATION_KINDS = {
    TicketStatus.REPORTED: NotificationKind.TICKET_TECHNICIAN_REMOVED,
    TicketStatus.ASSIGNED: NotificationKind.TICKET_TECHNICIAN_ASSIGNED,
    TicketStatus.IN_PROGRESS: NotificationKind.TICKET_STARTED,
    TicketStatus.ON_HOLD: NotificationKind.TICKET_PUT_ON_HOLD,
    TicketStatus.RESOLVED: NotificationKind.TICKET_RESOLVED,
    TicketStatus.CLOSED: NotificationKind.TICKET_CLOSED,
}


async def create_ticket(session: Session, *, actor: Actor, item: TicketCreateItem) -> None:
    ticket = Ticket(
        id=item.record_id,
        facility_id=actor.facility_id,
        reporter_id=actor.id,
        reported_at=item.updated_at,
        updated_at=item.updated_at,
        **item.payload.model_dump(by_alias=False, exclude={"photo_file_ids"}),
    )
    session.add(ticket)
    await session.flush()
    await attach_photos(
        session, ticket, item.payload.photo_file_ids, actor=actor, taken_at=item.updated_at
    )
    await publish_ticket_edit(session, ticket, TicketEventKind.CREATE, actor=actor, item=item)
    await announce_ticket(session, ticket, NotificationKind.TICKET_REPORTED)


async def update_ticket(session: Session, *, actor: Actor, item: TicketUpdateItem) -> list[str]:
    ticket = await lock_editable_ticket(session, actor, item.record_id)
    if item.payload.department_id is not None and not is_ticket_technician(actor, ticket):
        actor.require_manager_of(item.payload.department_id)

    changes = item.payload.model_dump(by_alias=False, exclude_unset=True)
    previous_values = {field: getattr(ticket, field) for field in changes}
    previous_rooms = list_reader_rooms(ticket)
    superseded_fields = apply_field_changes(ticket, changes, item.updated_at)
    if any(getattr(ticket, field) != value for field, value in previous_values.items()):
        await publish_ticket_edit(session, ticket, TicketEventKind.EDIT, actor=actor, item=item)
    else:
        await publish_ticket(session, ticket, events=[])
    # Former readers get no record; their refetch drops the ticket if it is now hidden from them.
    former_rooms = previous_rooms - list_reader_rooms(ticket)
    invalidate_queries(session, QueryTopic.TICKETS, rooms=former_rooms)
    return superseded_fields


async def assign_ticket(session: Session, *, actor: Actor, item: TicketAssignItem) -> list[str]:
    technician_id = item.payload.technician_id
    ticket = await lock_editable_ticket(session, actor, item.record_id)
    if technician_id is not None and technician_id not in await list_active_staff_ids(
        session, facility_id=actor.facility_id, role=Role.TECHNICIAN
    ):
        raise InvalidInputError(
            MaintenanceErrorCode.STAFF_NOT_TECHNICIAN,
            f"technicianId: {technician_id} is not an active technician of the facility",
            field="technicianId",
        )
    return await set_technician(session, ticket, technician_id, actor=actor, item=item)


async def claim_ticket(session: Session, *, actor: Actor, item: TicketClaimItem) -> list[str]:
    require_permission(
        Role.TECHNICIAN in actor.roles, f"staff {actor.id} does not have the technician role"
    )
    ticket = await lock_unclosed_ticket(session, item.record_id)
    if ticket.technician_id not in (None, actor.id):
        raise ConflictError(
            MaintenanceErrorCode.TICKET_ALREADY_CLAIMED,
            f"ticket {ticket.id} is assigned to {ticket.technician_id}",
            technicianId=ticket.technician_id,
        )
    return await set_technician(session, ticket, actor.id, actor=actor, item=item)


async def set_technician(
    session: Session,
    ticket: Ticket,
    technician_id: UUID | None,
    *,
    actor: Actor,
    item: OutboxItemBase,
) -> list[str]:
    if technician_id == ticket.technician_id:
        return []
    if is_superseded(ticket, "technician_id", item.updated_at):
        return ["technicianId"]
    if not ticket.is_open:
        raise ConflictError(
            CoreErrorCode.INVALID_TRANSITION,
            f"technicianId cannot change while ticket {ticket.id} has status '{ticket.status}'",
        )

    apply_field_changes(ticket, {"technician_id": technician_id}, item.updated_at)
    # A derived status gets no edit time, so it never supersedes a technician's offline work.
    previous_status = ticket.status
    if technician_id is None:
        ticket.status = TicketStatus.REPORTED
    elif ticket.status == TicketStatus.REPORTED:
        ticket.status = TicketStatus.ASSIGNED
    payload = TicketEventPayload(technician_id=technician_id)
    await publish_ticket_edit(
        session, ticket, TicketEventKind.ASSIGN, payload, actor=actor, item=item
    )

    notify_staff = partial(send_notification, session, actor_id=actor.id, record_id=ticket.id)
    notify_staff(kind=NotificationKind.TICKET_ASSIGNED, recipient_ids=[technician_id])
    if ticket.status != previous_status and ticket.reporter_id != technician_id:
        notify_staff(
            kind=STATUS_NOTIFICATION_KINDS[ticket.status], recipient_ids=[ticket.reporter_id]
        )
    return []


async def set_ticket_status(session: Session, *, actor: Actor, item: TicketStatusItem) -> list[str]:
    status, note = item.payload.status, item.payload.note
    ticket = await lock_editable_ticket(session, actor, item.record_id)
    if status == TicketStatus.RESOLVED and not note:
        raise InvalidInputError(
            MaintenanceErrorCode.RESOLUTION_REQUIRED,
            "status 'resolved' requires a note",
            field="note",
        )
    if status != ticket.status:
        if is_superseded(ticket, "status", item.updated_at):
            return ["status"]
        require_status_transition(ticket, status)
        send_notification(
            session,
            kind=get_status_notification_kind(ticket.status, status),
            actor_id=actor.id,
            record_id=ticket.id,
            recipient_ids=await list_participant_ids(session, ticket),
        )

    changes: dict[str, object] = {"status": status}
    if status == TicketStatus.RESOLVED:
        changes["resolution"] = note
        ticket.resolved_at = ticket.resolved_at or max(item.updated_at, ticket.reported_at)
    elif status != TicketStatus.CLOSED:
        ticket.resolution = ticket.resolved_at = None
    superseded_fields = apply_field_changes(ticket, changes, item.updated_at)
    payload = TicketEventPayload(status=status, text=note or None)
    await publish_ticket_edit(
        session, ticket, TicketEventKind.STATUS, payload, actor=actor, item=item
    )
    return superseded_fields


def list_next_statuses(ticket: Ticket) -> set[TicketStatus]:
    if ticket.is_open:
        return NEXT_OPEN_TICKET_STATUSES[ticket.status]
    reopened_status = TicketStatus.IN_PROGRESS if ticket.technician_id else TicketStatus.REPORTED
    return {TicketStatus.CLOSED, reopened_status}


def require_status_transition(ticket: Ticket, status: TicketStatus) -> None:
    if status not in list_next_statuses(ticket):
        raise ConflictError(
            CoreErrorCode.INVALID_TRANSITION,
            f"ticket status cannot change from '{ticket.status}' to '{status}'",
        )


def get_status_notification_kind(
    previous_status: TicketStatus, status: TicketStatus
) -> NotificationKind:
    if previous_status == TicketStatus.RESOLVED and status != TicketStatus.CLOSED:
        return NotificationKind.TICKET_REOPENED
    return STATUS_NOTIFICATION_KINDS[status]
