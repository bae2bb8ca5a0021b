from uuid import UUID

from fastapi import APIRouter

from koridor.http.dependencies import ActorDep, SessionDep
from koridor.staff import invite_queries, invite_service
from koridor.staff.invite_schemas import InviteOverview, InviteState

router = APIRouter(prefix="/invites", tags=["staff"])


@router.get("")
async def get_invite_overview(session: SessionDep, actor: ActorDep) -> InviteOverview:
    return await invite_queries.get_invite_overview(session, actor=actor)


@router.post("/resend-failed", status_code=204)
async def resend_failed_invites(session: SessionDep, actor: ActorDep) -> None:
    await invite_service.resend_failed_invites(session, actor=actor)


@router.get("/{staff_id}")
async def get_invite_state(session: SessionDep, actor: ActorDep, staff_id: UUID) -> InviteState:
    return await invite_queries.get_invite_state(session, actor=actor, staff_id=staff_id)
