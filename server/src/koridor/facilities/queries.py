from uuid import UUID

from sqlalchemy import func, select, text

from koridor.core.actor import Actor
from koridor.core.database import Session
from koridor.facilities.models import Department, DepartmentManager, Facility, Team, TeamMember
from koridor.facilities.schemas import DepartmentRead, FacilityRead, OrganizationRead, TeamRead

SELECT_STAFF_CHECKSUM = text("""
    SELECT concat_ws(
        ':',
        (SELECT sum(hashtextextended(CAST(s AS text), 0)) FROM staff s
            WHERE facility_id = :facility_id),
        (SELECT sum(hashtextextended(staff_id || role, 0)) FROM staff_roles
            WHERE facility_id = :facility_id)
    )
""")


async def get_facility(session: Session, *, actor: Actor) -> Facility:
    facility = await session.get_one(Facility, actor.facility_id)
    # The identity map is weak; this reference spares later calls their query.
    session.info["facility"] = facility
    return facility


async def list_manager_ids(session: Session, *, department_id: UUID) -> set[UUID]:
    statement = select(DepartmentManager.staff_id).filter_by(department_id=department_id)
    return set(await session.scalars(statement))


async def get_organization(session: Session, *, actor: Actor) -> OrganizationRead:
    manager_ids = select(DepartmentManager.staff_id).filter_by(department_id=Department.id)
    member_ids = select(TeamMember.staff_id).filter_by(team_id=Team.id)
    departments = await session.execute(
        select(Department.__table__, func.array(manager_ids.scalar_subquery()).label("manager_ids"))
    )
    teams = await session.execute(
        select(Team.__table__, func.array(member_ids.scalar_subquery()).label("member_ids"))
    )
    return OrganizationRead(
        facility=FacilityRead.model_validate(await get_facility(session, actor=actor)),
        departments=[DepartmentRead.model_validate(row) for row in departments.mappings()],
        teams=[TeamRead.model_validate(row) for row in teams.mappings()],
        staff_checksum=(
            await session.execute(SELECT_STAFF_CHECKSUM, {"facility_id": actor.facility_id})
        ).scalar_one(),
    )


async def list_offline_department_ids(session: Session, *, actor: Actor) -> set[UUID]:
    """Return the actor's own department and those that list the actor as a manager."""
    statement = select(DepartmentManager.department_id).filter_by(staff_id=actor.id)
    department_ids = set(await session.scalars(statement))
    if actor.department_id is not None:
        department_ids.add(actor.department_id)
    return department_ids
