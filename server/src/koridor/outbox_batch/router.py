from fastapi import APIRouter

from koridor.http.dependencies import ClaimsDep, ContextDep
from koridor.outbox_batch.schemas import OutboxBatch, OutboxBatchResult
from koridor.outbox_batch.service import replay_batch

router = APIRouter(prefix="/sync", tags=["sync"])


@router.post("/outbox")
async def replay_outbox(
    context: ContextDep, claims: ClaimsDep, body: OutboxBatch
) -> OutboxBatchResult:
    return await replay_batch(context, claims=claims, batch=body)
