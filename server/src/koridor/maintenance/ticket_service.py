"""Reporting, editing and assignment. Each is an outbox item, also when the phone is online."""

from uuid import UUID

from koridor.assets.notifications import notify_status_change
from koridor.core.actor import Actor, Role
from koridor.core.database import Session
from koridor.core.errors import ConflictError, CoreErrorCode, require_permission
from koridor.core.outbox_handlers import EditResult
from koridor.core.records import apply_field_changes, is_superseded, lock_record
from koridor.maintenance.access import (
    is_ticket_manager,
    is_ticket_technician,
    lock_editable_ticket,
    lock_unclosed_ticket,
    require_ticket_editor,
)
from koridor.maintenance.asset_service import set_asset_status
from koridor.maintenance.errors import MaintenanceErrorCode
from koridor.maintenance.events import (
    list_reader_rooms,
    publish_ticket,
    publish_ticket_edit,
)
from koridor.maintenance.models import (
    Ticket,
    TicketEvent,
    TicketEventKind,
    TicketStatus,
    TicketUrgency,
)
from koridor.maintenance.notification_kinds import TicketNotification
from koridor.maintenance.notifications import notify_assignment, notify_responders, notify_staff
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
from koridor.sync.field_edits import apply_field_edit, list_replaced_author_ids, list_unseen_events
from koridor.sync.schemas import OutboxItemBase


async def create_ticket(session: Session, *, actor: Actor, item: TicketCreateItem) -> EditResult:
    ticket = Ticket(
        id=item.record_id,
        facility_id=actor.facility_id,
        reporter_id=actor.id,
        reported_at=item.updated_at,
        updated_at=item.updated_at,
        **item.payload.model_dump(
            by_alias=False, exclude={"photo_file_ids", "is_asset_out_of_use"}
        ),
    )
    session.add(ticket)
    await session.flush()
    if file_ids := item.payload.photo_file_ids:
        await attach_photos(session, ticket, file_ids, actor=actor, taken_at=item.updated_at)
    payload = TicketEventPayload()
    if item.payload.is_asset_out_of_use and ticket.asset_id is not None:
        payload.is_asset_in_use = False
        if asset := await set_asset_status(
            session, ticket, is_in_use=False, actor=actor, decided_at=item.updated_at
        ):
            await notify_status_change(session, asset, actor=actor)
    change = await publish_ticket_edit(
        session, ticket, TicketEventKind.CREATE, payload, actor=actor, item=item
    )
    await notify_responders(session, ticket, TicketNotification.TICKET_REPORTED, actor_id=actor.id)
    return EditResult(change)


async def update_ticket(session: Session, *, actor: Actor, item: TicketUpdateItem) -> EditResult:
    # An asset's history includes the tickets that were closed before it was registered.
    is_link = item.payload.model_fields_set == {"asset_id"}
    if is_link:
        ticket = await lock_record(session, Ticket, item.record_id)
    else:
        ticket = await lock_unclosed_ticket(session, item.record_id)
    require_ticket_editor(actor, ticket)
    if item.payload.department_id is not None and not is_ticket_technician(actor, ticket):
        require_permission(
            is_ticket_manager(actor, item.payload.department_id),
            f"staff {actor.id} does not manage department {item.payload.department_id}",
        )

    unseen_events = await list_unseen_events(
        session, TicketEvent, TicketEvent.ticket_id == ticket.id, seen_version=item.seen_version
    )
    previous_rooms = list_reader_rooms(ticket)
    values = item.payload.model_dump(by_alias=False, exclude_unset=True)
    edit = apply_field_edit(ticket, values, item=item)
    if edit.changes:
        payload = TicketEventPayload(changes=edit.changes)
        change = await publish_ticket_edit(
            session, ticket, TicketEventKind.EDIT, payload, actor=actor, item=item
        )
    else:
        change = await publish_ticket(session, ticket)
    # Former readers get no record; their refetch drops the ticket if it is now hidden from them.
    former_rooms = previous_rooms - list_reader_rooms(ticket)
    invalidate_queries(session, QueryTopic.TICKETS, rooms=former_rooms)
    author_ids = list_replaced_author_ids(edit, unseen_events)
    notify_staff(
        session, ticket, TicketNotification.TICKET_EDIT_REPLACED, author_ids, actor_id=actor.id
    )
    is_critical = ticket.is_open and ticket.urgency == TicketUrgency.CRITICAL
    if is_critical and "urgency" in edit.changed_fields:
        await notify_responders(
            session, ticket, TicketNotification.TICKET_ESCALATED, actor_id=actor.id
        )
    elif is_critical and "department_id" in edit.changed_fields:
        await notify_responders(session, ticket, TicketNotification.TICKET_MOVED, actor_id=actor.id)
    return EditResult(change, edit.superseded_fields)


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

    previous_status, previous_technician_id = ticket.status, ticket.technician_id
    apply_field_changes(ticket, {"technician_id": technician_id}, item.updated_at)
    # A derived status gets no edit time, so it never supersedes a technician's offline work.
    if technician_id is None:
        ticket.status = TicketStatus.REPORTED
    elif ticket.status == TicketStatus.REPORTED:
        ticket.status = TicketStatus.ASSIGNED
    payload = TicketEventPayload(technician_id=technician_id)
    change = await publish_ticket_edit(
        session, ticket, TicketEventKind.ASSIGN, payload, actor=actor, item=item
    )
    await notify_assignment(
        session,
        ticket,
        actor=actor,
        previous_status=previous_status,
        previous_technician_id=previous_technician_id,
    )
    return EditResult(change)
