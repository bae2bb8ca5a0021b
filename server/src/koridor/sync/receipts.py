"""Stores and loads the result of an outbox item, without its record."""

from uuid import UUID

from sqlalchemy import text, update

from koridor.core.actor import Actor
from koridor.core.database import Session
from koridor.core.prepared_query import PreparedQuery
from koridor.sync.models import OutboxReceipt
from koridor.sync.schemas import OutboxResultBase

INSERT_RECEIPT = PreparedQuery(
    text("""
    INSERT INTO outbox_receipts (staff_id, item_id, status, error, superseded_fields, created_at)
    VALUES (:staff_id, :item_id, :status, :error, '{}', now())
    ON CONFLICT DO NOTHING
    RETURNING item_id
""")
)


async def insert_receipt(session: Session, *, actor: Actor, result: OutboxResultBase) -> bool:
    """Return False if the item has a receipt. A concurrent duplicate waits for the first to end."""
    rows = await session.fetch_rows(
        INSERT_RECEIPT,
        staff_id=actor.id,
        item_id=result.id,
        status=result.status,
        error=result.error.model_dump_json() if result.error else None,
    )
    return bool(rows)


async def save_superseded_fields(
    session: Session, *, actor: Actor, result: OutboxResultBase
) -> None:
    if result.superseded_fields:
        await session.execute(
            update(OutboxReceipt)
            .filter_by(staff_id=actor.id, item_id=result.id)
            .values(superseded_fields=result.superseded_fields)
        )


async def load_stored_result(session: Session, *, actor: Actor, item_id: UUID) -> OutboxResultBase:
    receipt = await session.get_one(OutboxReceipt, (actor.id, item_id))
    return OutboxResultBase(
        id=item_id,
        status=receipt.status,
        error=receipt.error,
        superseded_fields=receipt.superseded_fields,
    )
