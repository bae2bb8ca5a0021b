"""Ticket photos. The reporter adds and removes their own; an editor removes any."""

from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import select

from koridor.core.actor import Actor
from koridor.core.database import Session
from koridor.core.errors import ConflictError
from koridor.core.outbox_handlers import EditResult
from koridor.files.models import FileOwnerKind
from koridor.files.service import attach_file, detach_file
from koridor.maintenance.access import lock_unclosed_ticket, require_ticket_editor
from koridor.maintenance.errors import MaintenanceErrorCode
from koridor.maintenance.events import increment_ticket_version, publish_ticket_edit
from koridor.maintenance.models import Ticket, TicketEventKind, TicketPhoto
from koridor.maintenance.outbox_schemas import (
    MAX_PHOTO_COUNT,
    TicketPhotoAddItem,
    TicketPhotoRemoveItem,
)


async def add_photo(session: Session, *, actor: Actor, item: TicketPhotoAddItem) -> EditResult:
    file_id = item.payload.file_id
    ticket = await lock_unclosed_ticket(session, item.record_id)
    if ticket.reporter_id != actor.id:
        require_ticket_editor(actor, ticket)
    if await find_photo(session, ticket, file_id) is not None:
        return EditResult()
    await attach_photos(session, ticket, [file_id], actor=actor, taken_at=item.updated_at)
    increment_ticket_version(ticket, item.updated_at)
    change = await publish_ticket_edit(
        session, ticket, TicketEventKind.PHOTO_ADD, actor=actor, item=item
    )
    return EditResult(change)


async def remove_photo(
    session: Session, *, actor: Actor, item: TicketPhotoRemoveItem
) -> EditResult:
    """Removing an absent photo succeeds, because another phone may have removed it first."""
    ticket = await lock_unclosed_ticket(session, item.record_id)
    photo = await find_photo(session, ticket, item.payload.file_id)
    if photo is None:
        return EditResult()
    if ticket.reporter_id != actor.id or photo.added_by != actor.id:
        require_ticket_editor(actor, ticket)
    await session.delete(photo)
    await session.flush()
    await detach_file(session, file_id=photo.file_id)
    increment_ticket_version(ticket, item.updated_at)
    change = await publish_ticket_edit(
        session, ticket, TicketEventKind.PHOTO_REMOVE, actor=actor, item=item
    )
    return EditResult(change)


async def attach_photos(
    session: Session, ticket: Ticket, file_ids: Sequence[UUID], *, actor: Actor, taken_at: datetime
) -> None:
    """The caller holds the ticket's lock, or has created the ticket in this transaction."""
    used_slots = set(
        await session.scalars(select(TicketPhoto.slot_index).filter_by(ticket_id=ticket.id))
    )
    free_slots = [index for index in range(MAX_PHOTO_COUNT) if index not in used_slots]
    if len(file_ids) > len(free_slots):
        raise ConflictError(
            MaintenanceErrorCode.PHOTO_LIMIT_REACHED,
            f"ticket {ticket.id} cannot have more than {MAX_PHOTO_COUNT} photos",
            maxCount=MAX_PHOTO_COUNT,
        )
    unique_file_ids = dict.fromkeys(file_ids)
    for file_id, slot_index in zip(unique_file_ids, free_slots, strict=False):
        await attach_file(
            session,
            actor=actor,
            file_id=file_id,
            owner_kind=FileOwnerKind.TICKET,
            owner_id=ticket.id,
            require_image=True,
        )
        session.add(
            TicketPhoto(
                file_id=file_id,
                facility_id=ticket.facility_id,
                ticket_id=ticket.id,
                slot_index=slot_index,
                added_by=actor.id,
                taken_at=taken_at,
            )
        )


async def find_photo(session: Session, ticket: Ticket, file_id: UUID) -> TicketPhoto | None:
    statement = select(TicketPhoto).filter_by(file_id=file_id, ticket_id=ticket.id)
    return (await session.scalars(statement)).one_or_none()
