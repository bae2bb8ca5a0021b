from uuid import UUID

from sqlalchemy import delete, select

from koridor.administration.audit import record_structure_change
from koridor.administration.errors import AdministrationErrorCode
from koridor.administration.names import require_unique_name
from koridor.administration.schemas import TeamCreate, TeamUpdate
from koridor.audit.models import AuditAction
from koridor.core.actor import Actor
from koridor.core.database import Session
from koridor.core.errors import InvalidInputError
from koridor.core.records import acquire_advisory_lock, get_record
from koridor.directory.events import publish_directory_change
from koridor.directory.models import Team, TeamMember
from koridor.directory.queries import list_teams
from koridor.directory.schemas import TeamRead
from koridor.directory.staff_models import Staff
from koridor.staff.notifications import watch_staff_changes


async def create_team(session: Session, *, actor: Actor, values: TeamCreate) -> TeamRead:
    actor.require_admin()
    await acquire_advisory_lock(session, f"teams:{values.id}")
    if existing_teams := await list_teams(session, Team.id == values.id):
        return existing_teams[0]
    team = Team(
        id=values.id,
        facility_id=actor.facility_id,
        department_id=values.department_id,
        name=values.name,
    )
    record_structure_change(session, actor, AuditAction.TEAM_CREATED, team)
    return await save_team(session, actor, team, values)


async def update_team(
    session: Session, *, actor: Actor, team_id: UUID, values: TeamUpdate
) -> TeamRead:
    actor.require_admin()
    team = await get_record(session, Team, team_id, for_update=True)
    return await save_team(session, actor, team, values)


async def save_team(session: Session, actor: Actor, team: Team, values: TeamUpdate) -> TeamRead:
    sibling_teams = (Team.id != team.id, Team.department_id == team.department_id)
    await require_unique_name(session, Team.name, values.name, *sibling_teams)
    await require_department_members(session, team.department_id, values.member_ids)
    if team.name != values.name:
        team.name = values.name
        record_structure_change(session, actor, AuditAction.TEAM_RENAMED, team)
    session.add(team)
    current_ids = await list_team_member_ids(session, team_id=team.id)
    await watch_staff_changes(session, actor=actor, staff_ids=values.member_ids ^ current_ids)
    await session.execute(delete(TeamMember).where(TeamMember.team_id == team.id))
    session.add_all(
        TeamMember(team_id=team.id, staff_id=staff_id, facility_id=team.facility_id)
        for staff_id in values.member_ids
    )
    await publish_directory_change(session, facility_id=team.facility_id)
    return TeamRead(
        id=team.id,
        department_id=team.department_id,
        name=team.name,
        is_archived=team.is_archived,
        member_ids=sorted(values.member_ids),
    )


async def list_team_member_ids(session: Session, *, team_id: UUID) -> set[UUID]:
    return set(await session.scalars(select(TeamMember.staff_id).filter_by(team_id=team_id)))


async def require_department_members(
    session: Session, department_id: UUID, staff_ids: set[UUID]
) -> None:
    member_ids = await session.scalars(select(Staff.id).filter_by(department_id=department_id))
    if non_member_ids := staff_ids - set(member_ids):
        raise InvalidInputError(
            AdministrationErrorCode.STAFF_NOT_IN_DEPARTMENT,
            f"staff {min(non_member_ids)} is not in department {department_id}",
            field="memberIds",
        )
