from uuid import UUID

from fastapi import APIRouter

from koridor.administration import (
    archiving,
    deletion,
    department_service,
    facility_service,
    team_service,
)
from koridor.administration.schemas import (
    DepartmentCreate,
    DepartmentWrite,
    FacilityCreate,
    FacilityUpdate,
    TeamCreate,
    TeamUpdate,
)
from koridor.auth.schemas import SessionTokens
from koridor.directory.models import Department, Team
from koridor.directory.schemas import (
    DepartmentRead,
    FacilityRead,
    TeamRead,
)
from koridor.http.dependencies import ActorDep, ContextDep, SessionDep

router = APIRouter(tags=["administration"])


@router.post("/facilities", status_code=201)
async def create_facility(context: ContextDep, body: FacilityCreate) -> SessionTokens:
    return await facility_service.create_facility(context, values=body)


@router.put("/facility")
async def update_facility(
    session: SessionDep, actor: ActorDep, body: FacilityUpdate
) -> FacilityRead:
    return await facility_service.update_facility(session, actor=actor, values=body)


@router.post("/departments", status_code=201)
async def create_department(
    session: SessionDep, actor: ActorDep, body: DepartmentCreate
) -> DepartmentRead:
    return await department_service.create_department(session, actor=actor, values=body)


@router.put("/departments/{department_id}")
async def update_department(
    session: SessionDep, actor: ActorDep, department_id: UUID, body: DepartmentWrite
) -> DepartmentRead:
    return await department_service.update_department(
        session, actor=actor, department_id=department_id, values=body
    )


@router.delete("/departments/{department_id}", status_code=204)
async def delete_department(session: SessionDep, actor: ActorDep, department_id: UUID) -> None:
    await deletion.delete_department(session, actor=actor, department_id=department_id)


@router.post("/departments/{department_id}/archive", status_code=204)
async def archive_department(session: SessionDep, actor: ActorDep, department_id: UUID) -> None:
    await archiving.archive_department(session, actor=actor, department_id=department_id)


@router.post("/departments/{department_id}/restore", status_code=204)
async def restore_department(session: SessionDep, actor: ActorDep, department_id: UUID) -> None:
    await archiving.restore_record(session, actor=actor, model=Department, record_id=department_id)


@router.post("/teams", status_code=201)
async def create_team(session: SessionDep, actor: ActorDep, body: TeamCreate) -> TeamRead:
    return await team_service.create_team(session, actor=actor, values=body)


@router.put("/teams/{team_id}")
async def update_team(
    session: SessionDep, actor: ActorDep, team_id: UUID, body: TeamUpdate
) -> TeamRead:
    return await team_service.update_team(session, actor=actor, team_id=team_id, values=body)


@router.delete("/teams/{team_id}", status_code=204)
async def delete_team(session: SessionDep, actor: ActorDep, team_id: UUID) -> None:
    await deletion.delete_team(session, actor=actor, team_id=team_id)


@router.post("/teams/{team_id}/archive", status_code=204)
async def archive_team(session: SessionDep, actor: ActorDep, team_id: UUID) -> None:
    await archiving.archive_team(session, actor=actor, team_id=team_id)


@router.post("/teams/{team_id}/restore", status_code=204)
async def restore_team(session: SessionDep, actor: ActorDep, team_id: UUID) -> None:
    await archiving.restore_record(session, actor=actor, model=Team, record_id=team_id)
