from fastapi import APIRouter

from koridor.autofill import service
from koridor.autofill.schemas import AutofillApplication, AutofillOptions, AutofillProposal
from koridor.http.dependencies import ActorDep, ClaimsDep, ContextDep, SessionDep
from koridor.shifts.schemas import ShiftWeekRead

router = APIRouter(prefix="/rosters/autofill", tags=["autofill"])


@router.post("/propose")
async def propose_autofill(
    context: ContextDep, claims: ClaimsDep, body: AutofillOptions
) -> AutofillProposal:
    return await service.propose_autofill(context, claims=claims, options=body)


@router.post("/apply")
async def apply_autofill(
    session: SessionDep, actor: ActorDep, body: AutofillApplication
) -> list[ShiftWeekRead]:
    return await service.apply_autofill(session, actor=actor, proposal=body)
