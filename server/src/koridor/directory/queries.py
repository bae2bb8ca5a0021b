from uuid import UUID

from sqlalchemy import ColumnElement, bindparam, func, select

from koridor.core.actor import Actor
from koridor.core.database import Session
from koridor.core.pagination import select_fields
from koridor.core.rows import parse_rows
from koridor.directory.models import (
    Department,
    DepartmentManager,
    DirectoryChange,
    Facility,
    Team,
    TeamMember,
)
from koridor.directory.schemas import (
    DepartmentRead,
    DirectoryRead,
    FacilityRead,
    TeamRead,
    TeamSummary,
)

SELECT_FACILITY = select(Facility).filter_by(id=bindparam("facility_id"))
MANAGER_IDS = select(DepartmentManager.staff_id).filter_by(department_id=Department.id)
SELECT_DEPARTMENTS = select(
    Department.__table__, func.array(MANAGER_IDS.scalar_subquery()).label("manager_ids")
)
SELECT_TEAM_SUMMARIES = select_fields(Team, TeamSummary)
MEMBER_IDS = select(TeamMember.staff_id).filter_by(team_id=Team.id)
SELECT_TEAMS = SELECT_TEAM_SUMMARIES.add_columns(
    func.array(MEMBER_IDS.scalar_subquery()).label("member_ids")
)
SELECT_MANAGED_DEPARTMENT_IDS = select(DepartmentManager.department_id).filter_by(
    staff_id=bindparam("staff_id")
)


async def get_facility(session: Session, *, actor: Actor) -> Facility:
    """Load the facility once per transaction."""
    if "facility" not in session.info:
        result = await session.scalars(SELECT_FACILITY, {"facility_id": actor.facility_id})
        session.info["facility"] = result.one()
    facility: Facility = session.info["facility"]
    return facility


async def list_manager_ids(session: Session, *, department_id: UUID) -> set[UUID]:
    statement = select(DepartmentManager.staff_id).filter_by(department_id=department_id)
    return set(await session.scalars(statement))


async def list_departments(
    session: Session, *conditions: ColumnElement[bool]
) -> list[DepartmentRead]:
    return parse_rows(DepartmentRead, await session.execute(SELECT_DEPARTMENTS.where(*conditions)))


async def list_teams(session: Session, *conditions: ColumnElement[bool]) -> list[TeamRead]:
    return parse_rows(TeamRead, await session.execute(SELECT_TEAMS.where(*conditions)))


async def get_directory_version(session: Session, *, facility_id: UUID) -> int:
    statement = (
        select(DirectoryChange.version)
        .filter_by(facility_id=facility_id)
        .order_by(DirectoryChange.version.desc())
        .limit(1)
    )
    return (await session.execute(statement)).scalar_one()


async def get_directory(session: Session, *, actor: Actor) -> DirectoryRead:
    return DirectoryRead(
        # Read first, so that a change which commits during the other queries is newer than it.
        version=await get_directory_version(session, facility_id=actor.facility_id),
        facility=FacilityRead.model_validate(await get_facility(session, actor=actor)),
        departments=await list_departments(session),
        teams=parse_rows(TeamSummary, await session.execute(SELECT_TEAM_SUMMARIES)),
    )


async def list_offline_department_ids(session: Session, *, actor: Actor) -> set[UUID]:
    """Return the actor's own department and those that list the actor as a manager."""
    parameters = {"staff_id": actor.id}
    department_ids = set(await session.scalars(SELECT_MANAGED_DEPARTMENT_IDS, parameters))
    if actor.department_id is not None:
        department_ids.add(actor.department_id)
    return department_ids
