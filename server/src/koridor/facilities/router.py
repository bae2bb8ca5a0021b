from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from koridor.auth.schemas import SessionTokens
from koridor.core.schemas import Language
from koridor.facilities import (
    archiving,
    deletion,
    department_service,
    facility_service,
    queries,
    team_service,
)
from koridor.facilities.directory_changes import load_directory_update
from koridor.facilities.models import Department, Team
from koridor.facilities.schemas import (
    DepartmentRead,
    DepartmentWrite,
    DirectoryUpdate,
    DirectoryUpdateQuery,
    FacilityCreate,
    FacilityRead,
    FacilityUpdate,
    OrganizationRead,
    TeamCreate,
    TeamRead,
    TeamUpdate,
)
from koridor.facilities.time_zones import TimeZoneRead, list_geographic_time_zones
from koridor.http.dependencies import ActorDep, ContextDep, SessionDep

router = APIRouter(tags=["facilities"])


@router.post("/facilities", status_code=201)
async def create_facility(context: ContextDep, body: FacilityCreate) -> SessionTokens:
    return await facility_service.create_facility(context, values=body)


@router.put("/facility")
async def update_facility(
    session: SessionDep, actor: ActorDep, body: FacilityUpdate
) -> FacilityRead:
    return await facility_service.update_facility(session, actor=actor, values=body)


@router.get("/time-zones")
def list_time_zones(_actor: ActorDep, language: Language) -> list[TimeZoneRead]:
    return list_geographic_time_zones(language)


@router.get("/organization")
async def get_organization(session: SessionDep, actor: ActorDep) -> OrganizationRead:
    return await queries.get_organization(session, actor=actor)


@router.get("/organization/changes")
async def get_directory_update(
    session: SessionDep, actor: ActorDep, query: Annotated[DirectoryUpdateQuery, Query()]
) -> DirectoryUpdate | None:
    """Null means that the client must download GET /organization and GET /staff again."""
    return await load_directory_update(
        session, facility_id=actor.facility_id, after_version=query.after_version
    )


@router.post("/departments", status_code=201)
async def create_department(
    session: SessionDep, actor: ActorDep, body: DepartmentWrite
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
