from fastapi import APIRouter

from koridor.health import service
from koridor.health.schemas import Readiness
from koridor.http.dependencies import ContextDep

router = APIRouter(tags=["health"])


@router.get("/health")
async def check_health() -> dict[str, str]:
    return {"status": "ok"}


@router.get("/ready")
async def check_readiness(context: ContextDep) -> Readiness:
    return await service.check_readiness(context)
