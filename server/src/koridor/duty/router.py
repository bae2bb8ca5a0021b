from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from koridor.duty import service
from koridor.duty.schemas import (
    DepartmentPhoneWrite,
    DutyBoard,
    RosterSharingWrite,
    SharedRosterQuery,
)
from koridor.http.dependencies import ActorDep, SessionDep
from koridor.shifts.schemas import ShiftRead

router = APIRouter(tags=["duty"])


@router.get("/duty-board")
async def get_duty_board(session: SessionDep, actor: ActorDep) -> DutyBoard:
    return await service.get_duty_board(session, actor=actor)


@router.get("/shared-roster")
async def list_shared_shifts(
    session: SessionDep, actor: ActorDep, query: Annotated[SharedRosterQuery, Query()]
) -> list[ShiftRead]:
    return await service.list_shared_shifts(session, actor=actor, query=query)


@router.put("/facility/roster-sharing", status_code=204)
async def set_roster_sharing(
    session: SessionDep, actor: ActorDep, body: RosterSharingWrite
) -> None:
    await service.set_roster_sharing(session, actor=actor, is_shared=body.is_roster_shared)


@router.put("/departments/{department_id}/phone", status_code=204)
async def set_department_phone(
    session: SessionDep, actor: ActorDep, department_id: UUID, body: DepartmentPhoneWrite
) -> None:
    await service.set_department_phone(
        session, actor=actor, department_id=department_id, phone=body.phone
    )
