from typing import Annotated

from fastapi import APIRouter, Query

from koridor.core.schemas import Language
from koridor.directory import queries
from koridor.directory.changes import load_directory_update
from koridor.directory.schemas import (
    DirectoryRead,
    DirectoryUpdate,
    DirectoryUpdateQuery,
)
from koridor.directory.time_zones import TimeZoneRead, list_geographic_time_zones
from koridor.http.dependencies import ActorDep, SessionDep

router = APIRouter(tags=["directory"])


@router.get("/time-zones")
def list_time_zones(_session: SessionDep, language: Language) -> list[TimeZoneRead]:
    return list_geographic_time_zones(language)


@router.get("/organization")
async def get_directory(session: SessionDep, actor: ActorDep) -> DirectoryRead:
    return await queries.get_directory(session, actor=actor)


@router.get("/organization/changes")
async def get_directory_update(
    session: SessionDep, actor: ActorDep, query: Annotated[DirectoryUpdateQuery, Query()]
) -> DirectoryUpdate | None:
    """Null means that the client must download GET /organization and GET /staff again."""
    return await load_directory_update(
        session, facility_id=actor.facility_id, after_version=query.after_version
    )
