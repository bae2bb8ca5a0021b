from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from koridor.core.pagination import Page
from koridor.http.dependencies import ActorDep, SessionDep
from koridor.leave import absence_service, queries
from koridor.leave.schemas import AbsenceCreate, AbsenceRead, AbsenceUpdate, StaffPeriodQuery

router = APIRouter(prefix="/absences", tags=["leave"])


@router.get("")
async def list_absences(
    session: SessionDep, actor: ActorDep, query: Annotated[StaffPeriodQuery, Query()]
) -> Page[AbsenceRead]:
    return await queries.list_absences(session, actor=actor, query=query)


@router.post("", status_code=201)
async def create_absence(session: SessionDep, actor: ActorDep, body: AbsenceCreate) -> AbsenceRead:
    return await absence_service.create_absence(session, actor=actor, values=body)


@router.put("/{absence_id}")
async def update_absence(
    session: SessionDep, actor: ActorDep, absence_id: UUID, body: AbsenceUpdate
) -> AbsenceRead:
    return await absence_service.update_absence(
        session, actor=actor, absence_id=absence_id, values=body
    )


@router.delete("/{absence_id}", status_code=204)
async def delete_absence(session: SessionDep, actor: ActorDep, absence_id: UUID) -> None:
    await absence_service.delete_absence(session, actor=actor, absence_id=absence_id)
