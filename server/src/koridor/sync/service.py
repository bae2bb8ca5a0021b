"""Applies one outbox item exactly once, whichever transport delivered it."""

from sqlalchemy.dialects.postgresql import insert

from koridor.auth.access import begin_actor_transaction
from koridor.auth.tokens import AccessClaims
from koridor.core.context import AppContext
from koridor.core.errors import (
    AppError,
    ConflictError,
    ErrorBody,
    ForbiddenError,
    InvalidInputError,
    NotFoundError,
)
from koridor.sync.handlers import OutboxHandler
from koridor.sync.models import OutboxReceipt
from koridor.sync.schemas import OutboxItemBase, OutboxResultBase

INSERT_RECEIPT = insert(OutboxReceipt).on_conflict_do_nothing().returning(OutboxReceipt)


async def apply_outbox_item(
    context: AppContext, claims: AccessClaims, item: OutboxItemBase, *, handler: OutboxHandler
) -> OutboxResultBase:
    try:
        return await commit_outcome(context, claims, item, handler, rejection=None)
    except (ForbiddenError, NotFoundError, ConflictError, InvalidInputError) as error:
        return await commit_outcome(context, claims, item, handler, rejection=error)


async def commit_outcome(
    context: AppContext,
    claims: AccessClaims,
    item: OutboxItemBase,
    handler: OutboxHandler,
    *,
    rejection: AppError | None,
) -> OutboxResultBase:
    """Commit the receipt with the edit, or with `rejection`. An existing receipt prevails."""
    async with begin_actor_transaction(context, claims) as (session, actor):
        receipt_values = {
            "staff_id": actor.id,
            "item_id": item.id,
            "status": rejection.status_code if rejection else 200,
            "error": rejection.body.model_dump(mode="json") if rejection else None,
        }
        # A concurrent duplicate blocks on this insert until the first transaction ends.
        receipt = await session.scalar(INSERT_RECEIPT, receipt_values)
        if receipt is None:
            receipt = await session.get_one(OutboxReceipt, (actor.id, item.id))
        elif rejection is None:
            apply_item = handler.operations[type(item)]
            receipt.superseded_fields = await apply_item(session, actor=actor, item=item) or []
            await session.flush()
        return OutboxResultBase(
            id=item.id,
            status=receipt.status,
            error=ErrorBody.model_validate(receipt.error) if receipt.error else None,
            superseded_fields=receipt.superseded_fields,
            record=session.published_record or await handler.load_record(session, actor, item),
        )
