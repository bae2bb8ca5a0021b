import logging

from koridor.core.context import AppContext
from koridor.core.errors import AppError, CoreErrorCode, InvalidInputError
from koridor.core.tokens import AccessClaims
from koridor.outbox_batch.schemas import (
    HANDLERS_BY_ITEM_TYPE,
    InvalidItem,
    OutboxBatch,
    OutboxBatchResult,
    OutboxResult,
)
from koridor.sync.schemas import OutboxItemBase
from koridor.sync.service import apply_outbox_item

logger = logging.getLogger(__name__)


async def replay_batch(
    context: AppContext, *, claims: AccessClaims, batch: OutboxBatch
) -> OutboxBatchResult:
    return OutboxBatchResult(
        results=[await replay_item(context, claims, item) for item in batch.items]
    )


async def replay_item(
    context: AppContext, claims: AccessClaims, item: OutboxItemBase | InvalidItem
) -> OutboxResult:
    if isinstance(item, InvalidItem):
        return OutboxResult(id=item.id, status=InvalidInputError.status_code, error=item.error)
    handler = HANDLERS_BY_ITEM_TYPE[type(item)]
    try:
        result = await apply_outbox_item(context, claims, item, handler=handler)
    except AppError:
        # 401 and 503 apply to the whole batch, which the app sends again.
        raise
    except Exception:
        # A defect that one item triggers must not block the phone's later items.
        logger.exception("outbox item %s of type %s failed", item.id, type(item).__name__)
        error = AppError(CoreErrorCode.INTERNAL_ERROR, f"unhandled error in item {item.id}")
        return OutboxResult(id=item.id, status=error.status_code, error=error.body)
    return OutboxResult.model_validate(result)
