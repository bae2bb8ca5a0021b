"""Reporting, editing and assignment. Each is an outbox item, also when the phone is online."""

from uuid import UUID

from koridor.core.actor import Actor, Role
from koridor.core.database import Session
from koridor.core.errors import ConflictError, CoreErrorCode, require_permission
from koridor.core.outbox_handlers import EditResult
from koridor.core.records import apply_field_changes, is_superseded
from koridor.maintenance.access import (
    is_ticket_technician,
    lock_editable_ticket,
    lock_unclosed_ticket,
)
from koridor.maintenance.errors import MaintenanceErrorCode
from koridor.maintenance.events import (
    list_reader_rooms,
    publish_ticket,
    publish_ticket_edit,
)
from koridor.maintenance.models import Ticket, TicketEventKind, TicketStatus, TicketUrgency
from koridor.maintenance.notification_kinds import TicketNotification
from koridor.maintenance.notifications import notify_assignment, notify_responders
from koridor.maintenance.outbox_schemas import (
    TicketAssignItem,
    TicketClaimItem,
    TicketCreateItem,
    TicketUpdateItem,
)
from koridor.maintenance.photo_service import attach_photos
from koridor.maintenance.schemas import TicketEventPayload
from koridor.maintenance.technicians import require_active_technician
from koridor.realtime.events import invalidate_queries
from koridor.realtime.schemas import QueryTopic
from koridor.sync.schemas import OutboxItemBase


async def create_ticket(session: Session, *, actor: Actor, item: TicketCreateItem) -> EditResult:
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
    change = await publish_ticket_edit(
        session, ticket, TicketEventKind.CREATE, actor=actor, item=item
    )
    await notify_responders(session, ticket, TicketNotification.TICKET_REPORTED, actor_id=actor.id)
    return EditResult(change)


async def update_ticket(session: Session, *, actor: Actor, item: TicketUpdateItem) -> EditResult:
    ticket = await lock_editable_ticket(session, actor, item.record_id)
    if item.payload.department_id is not None and not is_ticket_technician(actor, ticket):
        actor.require_manager_of(item.payload.department_id)

    changes = item.payload.model_dump(by_alias=False, exclude_unset=True)
    previous_values = {field: getattr(ticket, field) for field in changes}
    previous_rooms = list_reader_rooms(ticket)
    superseded_fields = apply_field_changes(ticket, changes, item.updated_at)
    changed_fields = {name for name in changes if getattr(ticket, name) != previous_values[name]}
    if changed_fields:
        change = await publish_ticket_edit(
            session, ticket, TicketEventKind.EDIT, actor=actor, item=item
        )
    else:
        change = await publish_ticket(session, ticket, events=[])
    # Former readers get no record; their refetch drops the ticket if it is now hidden from them.
    former_rooms = previous_rooms - list_reader_rooms(ticket)
    invalidate_queries(session, QueryTopic.TICKETS, rooms=former_rooms)
    if "urgency" in changed_fields and ticket.urgency == TicketUrgency.CRITICAL and ticket.is_open:
        await notify_responders(
            session, ticket, TicketNotification.TICKET_ESCALATED, actor_id=actor.id
        )
    return EditResult(change, superseded_fields)


async def assign_ticket(session: Session, *, actor: Actor, item: TicketAssignItem) -> EditResult:
    technician_id = item.payload.technician_id
    ticket = await lock_editable_ticket(session, actor, item.record_id)
    await require_active_technician(session, technician_id=technician_id)
    return await set_technician(session, ticket, technician_id, actor=actor, item=item)


async def claim_ticket(session: Session, *, actor: Actor, item: TicketClaimItem) -> EditResult:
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
) -> EditResult:
    if technician_id == ticket.technician_id:
        return EditResult()
    if is_superseded(ticket, "technician_id", item.updated_at):
        return EditResult(superseded_fields=["technicianId"])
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
    change = await publish_ticket_edit(
        session, ticket, TicketEventKind.ASSIGN, payload, actor=actor, item=item
    )
    notify_assignment(session, ticket, actor=actor, previous_status=previous_status)
    return EditResult(change)
