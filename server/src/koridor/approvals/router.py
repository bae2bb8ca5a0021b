from fastapi import APIRouter

from koridor.approvals import queries
from koridor.approvals.schemas import ApprovalList
from koridor.http.dependencies import ActorDep, SessionDep

router = APIRouter(prefix="/approvals", tags=["approvals"])


@router.get("")
async def list_approvals(session: SessionDep, actor: ActorDep) -> ApprovalList:
    return await queries.list_approvals(session, actor=actor)
