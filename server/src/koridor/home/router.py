from fastapi import APIRouter

from koridor.home import service
from koridor.home.schemas import HomeSummary
from koridor.http.dependencies import ClaimsDep, ContextDep

router = APIRouter(prefix="/home", tags=["home"])


@router.get("")
async def get_home_summary(context: ContextDep, claims: ClaimsDep) -> HomeSummary:
    return await service.get_home_summary(context, claims=claims)
