from fastapi import APIRouter

from koridor.home import service
from koridor.home.schemas import HomeSummary
from koridor.http.dependencies import ActorDep, SessionDep

router = APIRouter(prefix="/home", tags=["home"])


@router.get("")
async def get_home_summary(session: SessionDep, actor: ActorDep) -> HomeSummary:
    return await service.get_home_summary(session, actor=actor)
