"""Labour cost and material lines. The database computes the total."""

from uuid import UUID

from sqlalchemy import select

from koridor.core.actor import Actor
from koridor.core.database import Session
from koridor.core.errors import ConflictError
from koridor.core.outbox_handlers import EditResult
from koridor.core.records import apply_field_changes, is_superseded
from koridor.maintenance.access import lock_editable_ticket
from koridor.maintenance.errors import MaintenanceErrorCode
from koridor.maintenance.events import increment_ticket_version, publish_ticket_edit
from koridor.maintenance.models import Ticket, TicketEventKind, TicketMaterial
from koridor.maintenance.outbox_schemas import (
    TicketLabourCostItem,
    TicketMaterialAddItem,
    TicketMaterialRemoveItem,
    TicketMaterialUpdateItem,
)
from koridor.maintenance.schemas import TicketChange, TicketEventPayload, TicketMaterialRead
from koridor.sync.schemas import OutboxItemBase

MAX_MATERIAL_COUNT = 100


async def set_labour_cost(
    session: Session, *, actor: Actor, item: TicketLabourCostItem
) -> EditResult:
    ticket = await lock_editable_ticket(session, actor, item.record_id)
    if is_superseded(ticket, "labour_cost", item.updated_at):
        return EditResult(
            superseded_fields=[]
            if item.payload.labour_cost == ticket.labour_cost
            else ["labourCost"]
        )
    apply_field_changes(ticket, {"labour_cost": item.payload.labour_cost}, item.updated_at)
    payload = TicketEventPayload(labour_cost=ticket.labour_cost)
    change = await publish_ticket_edit(
        session, ticket, TicketEventKind.LABOUR_COST, payload, actor=actor, item=item
    )
    return EditResult(change)


async def add_material(
    session: Session, *, actor: Actor, item: TicketMaterialAddItem
) -> EditResult:
    ticket = await lock_editable_ticket(session, actor, item.record_id)
    if len(ticket.materials) >= MAX_MATERIAL_COUNT:
        raise ConflictError(
            MaintenanceErrorCode.MATERIAL_LIMIT_REACHED,
            f"ticket {ticket.id} already has {MAX_MATERIAL_COUNT} material lines",
            maxCount=MAX_MATERIAL_COUNT,
        )
    material = TicketMaterial(
        id=item.payload.material_id,
        facility_id=ticket.facility_id,
        ticket_id=ticket.id,
        created_at=item.updated_at,
        updated_at=item.updated_at,
        **item.payload.model_dump(by_alias=False, exclude={"material_id"}),
    )
    session.add(material)
    change = await publish_material_edit(
        session, ticket, material, TicketEventKind.MATERIAL_ADD, actor=actor, item=item
    )
    return EditResult(change)


async def update_material(
    session: Session, *, actor: Actor, item: TicketMaterialUpdateItem
) -> EditResult:
    ticket = await lock_editable_ticket(session, actor, item.record_id)
    material = await find_material(session, ticket, item.payload.material_id)
    if material is None:
        raise ConflictError(
            MaintenanceErrorCode.MATERIAL_REMOVED,
            f"ticket {ticket.id} has no material {item.payload.material_id}",
        )
    previous_material = TicketMaterialRead.model_validate(material)
    changes = item.payload.model_dump(by_alias=False, exclude={"material_id"}, exclude_unset=True)
    superseded_fields = apply_field_changes(material, changes, item.updated_at)
    # The table's constraints reject an explicit null before the material is serialised.
    await session.flush()
    change = None
    if TicketMaterialRead.model_validate(material) != previous_material:
        change = await publish_material_edit(
            session, ticket, material, TicketEventKind.MATERIAL_EDIT, actor=actor, item=item
        )
    return EditResult(change, superseded_fields)


async def remove_material(
    session: Session, *, actor: Actor, item: TicketMaterialRemoveItem
) -> EditResult:
    """Removing an absent material succeeds, because another phone may have removed it first."""
    ticket = await lock_editable_ticket(session, actor, item.record_id)
    material = await find_material(session, ticket, item.payload.material_id)
    if material is None:
        return EditResult()
    await session.delete(material)
    change = await publish_material_edit(
        session, ticket, material, TicketEventKind.MATERIAL_REMOVE, actor=actor, item=item
    )
    return EditResult(change)


async def find_material(
    session: Session, ticket: Ticket, material_id: UUID
) -> TicketMaterial | None:
    statement = select(TicketMaterial).filter_by(id=material_id, ticket_id=ticket.id)
    return (await session.scalars(statement)).one_or_none()


async def publish_material_edit(
    session: Session,
    ticket: Ticket,
    material: TicketMaterial,
    kind: TicketEventKind,
    *,
    actor: Actor,
    item: OutboxItemBase,
) -> TicketChange:
    increment_ticket_version(ticket, item.updated_at)
    payload = TicketEventPayload(material=TicketMaterialRead.model_validate(material))
    return await publish_ticket_edit(session, ticket, kind, payload, actor=actor, item=item)
