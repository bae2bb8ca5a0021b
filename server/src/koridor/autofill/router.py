from uuid import UUID

from fastapi import APIRouter

from koridor.autofill import service
from koridor.autofill.schemas import AutofillApplication, AutofillOptions, AutofillProposal
from koridor.http.dependencies import ActorDep, ClaimsDep, ContextDep, SessionDep
from koridor.shifts.schemas import ShiftWeekRead

router = APIRouter(prefix="/shift-weeks/{week_id}/autofill", tags=["autofill"])


@router.post("/propose")
async def propose_autofill(
    context: ContextDep, claims: ClaimsDep, week_id: UUID, body: AutofillOptions
) -> AutofillProposal:
    return await service.propose_autofill(context, claims=claims, week_id=week_id, options=body)


@router.post("/apply")
async def apply_autofill(
    session: SessionDep, actor: ActorDep, week_id: UUID, body: AutofillApplication
) -> ShiftWeekRead:
    return await service.apply_autofill(session, actor=actor, week_id=week_id, proposal=body)
