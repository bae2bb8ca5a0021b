from typing import Annotated

from fastapi import APIRouter, Query

from koridor.core.pagination import Page, PageQuery
from koridor.http.dependencies import ActorDep, SessionDep
from koridor.staff import invite_service, queries
from koridor.staff.schemas import StaffInvite, StaffRead

router = APIRouter(prefix="/staff", tags=["staff"])


@router.get("")
async def list_staff(session: SessionDep, query: Annotated[PageQuery, Query()]) -> Page[StaffRead]:
    return await queries.list_staff(session, query=query)


@router.post("", status_code=201)
async def invite_staff(session: SessionDep, actor: ActorDep, body: StaffInvite) -> StaffRead:
    return await invite_service.invite_staff(session, actor=actor, invite=body)
