"""Applies one outbox item exactly once, whichever transport delivered it."""

from datetime import timedelta

from koridor.core.access import begin_actor_transaction
from koridor.core.clock import get_current_time
from koridor.core.context import AppContext
from koridor.core.errors import (
    AppError,
    ConflictError,
    ForbiddenError,
    InvalidInputError,
    NotFoundError,
)
from koridor.core.outbox_handlers import OutboxHandler
from koridor.core.tokens import AccessClaims
from koridor.sync.receipts import insert_receipt, load_stored_result, save_superseded_fields
from koridor.sync.schemas import OutboxItemBase, OutboxResultBase


async def apply_outbox_item(
    context: AppContext, claims: AccessClaims, item: OutboxItemBase, *, handler: OutboxHandler
) -> OutboxResultBase:
    # An older time comes from a wrong device clock rather than from a phone that was offline.
    earliest_time = get_current_time() - timedelta(days=context.settings.max_edit_age_days)
    if item.updated_at < earliest_time:
        item = item.model_copy(update={"updated_at": earliest_time})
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
    result = OutboxResultBase(
        id=item.id,
        status=rejection.status_code if rejection else 200,
        error=rejection.body if rejection else None,
    )
    async with begin_actor_transaction(context, claims) as (session, actor):
        if not await insert_receipt(session, actor=actor, result=result):
            result = await load_stored_result(session, actor=actor, item_id=item.id)
        elif rejection is None:
            apply_item = handler.operations[type(item)]
            edit = await apply_item(session, actor=actor, item=item)
            result.record, result.superseded_fields = edit.record, list(edit.superseded_fields)
            await session.flush_changes()
            await save_superseded_fields(session, actor=actor, result=result)
        result.record = result.record or await handler.load_record(session, actor, item)
    return result
