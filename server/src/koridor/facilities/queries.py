from uuid import UUID

from sqlalchemy import ColumnElement, Text, func, select

from koridor.core.actor import Actor
from koridor.core.database import Session
from koridor.facilities.models import (
    Department,
    DepartmentManager,
    DirectoryChange,
    Facility,
    Team,
    TeamMember,
)
from koridor.facilities.schemas import DepartmentRead, FacilityRead, OrganizationRead, TeamRead


async def get_facility(session: Session, *, actor: Actor) -> Facility:
    facility = await session.get_one(Facility, actor.facility_id)
    # The identity map is weak; with this reference, later calls need no query.
    session.info["facility"] = facility
    return facility


async def list_manager_ids(session: Session, *, department_id: UUID) -> set[UUID]:
    statement = select(DepartmentManager.staff_id).filter_by(department_id=department_id)
    return set(await session.scalars(statement))


async def list_departments(
    session: Session, *conditions: ColumnElement[bool]
) -> list[DepartmentRead]:
    manager_ids = select(DepartmentManager.staff_id).filter_by(department_id=Department.id)
    statement = select(
        Department.__table__, func.array(manager_ids.scalar_subquery()).label("manager_ids")
    )
    rows = await session.execute(statement.where(*conditions))
    return [DepartmentRead.model_validate(row) for row in rows.mappings()]


async def list_teams(session: Session, *conditions: ColumnElement[bool]) -> list[TeamRead]:
    member_ids = select(TeamMember.staff_id.cast(Text)).where(TeamMember.team_id == Team.id)
    statement = select(Team.__table__, func.array(member_ids.scalar_subquery()).label("member_ids"))
    rows = await session.execute(statement.where(*conditions))
    return [TeamRead.model_validate(row) for row in rows.mappings()]


async def get_directory_version(session: Session, *, facility_id: UUID) -> int:
    statement = (
        select(DirectoryChange.version)
        .filter_by(facility_id=facility_id)
        .order_by(DirectoryChange.version.desc())
        .limit(1)
    )
    return (await session.execute(statement)).scalar_one()


async def get_organization(session: Session, *, actor: Actor) -> OrganizationRead:
    return OrganizationRead(
        # Read first, so that a change which commits during the other queries is newer than it.
        version=await get_directory_version(session, facility_id=actor.facility_id),
        facility=FacilityRead.model_validate(await get_facility(session, actor=actor)),
        departments=await list_departments(session),
        teams=await list_teams(session),
    )


async def list_offline_department_ids(session: Session, *, actor: Actor) -> set[UUID]:
    """Return the actor's own department and those that list the actor as a manager."""
    statement = select(DepartmentManager.department_id).filter_by(staff_id=actor.id)
    department_ids = set(await session.scalars(statement))
    if actor.department_id is not None:
        department_ids.add(actor.department_id)
    return department_ids
