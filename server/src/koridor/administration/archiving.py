"""An archived department or team keeps its history and has no people and no open work.

The `require_unarchived_*` triggers keep it so. They wait for the row lock that is taken
here, so a concurrent insert is either counted or rejected.
"""

from collections.abc import Mapping
from uuid import UUID

from sqlalchemy import SelectBase, delete, func, select

from koridor.administration.audit import record_structure_change
from koridor.administration.department_service import remove_managers
from koridor.administration.errors import AdministrationErrorCode
from koridor.administration.team_service import list_team_member_ids
from koridor.audit.models import AuditAction
from koridor.core.actor import Actor
from koridor.core.database import Session
from koridor.core.errors import ConflictError
from koridor.core.records import get_record
from koridor.directory.events import publish_directory_change
from koridor.directory.locks import lock_staff_administration
from koridor.directory.models import Department, Team, TeamMember
from koridor.directory.queries import list_manager_ids
from koridor.staff.notifications import watch_staff_changes


async def archive_department(session: Session, *, actor: Actor, department_id: UUID) -> None:
    await lock_staff_administration(session, actor=actor)
    department = await get_record(session, Department, department_id, for_update=True)
    dependents = {
        name: select_rows(department_id)
        for domain in session.context.domains
        for name, select_rows in domain.department_dependents.items()
    }
    await require_no_dependents(session, dependents)
    manager_ids = await list_manager_ids(session, department_id=department_id)
    await watch_staff_changes(session, actor=actor, staff_ids=manager_ids)
    await remove_managers(session, actor, department, manager_ids)
    if not department.is_archived:
        record_structure_change(session, actor, AuditAction.DEPARTMENT_ARCHIVED, department)
    department.is_archived = True
    await publish_directory_change(
        session, facility_id=actor.facility_id, access_changed_for=manager_ids
    )


async def archive_team(session: Session, *, actor: Actor, team_id: UUID) -> None:
    actor.require_admin()
    team = await get_record(session, Team, team_id, for_update=True)
    dependents = {
        name: select_rows(team_id)
        for domain in session.context.domains
        for name, select_rows in domain.team_dependents.items()
    }
    await require_no_dependents(session, dependents)
    member_ids = await list_team_member_ids(session, team_id=team_id)
    await watch_staff_changes(session, actor=actor, staff_ids=member_ids)
    await session.execute(delete(TeamMember).where(TeamMember.team_id == team_id))
    if not team.is_archived:
        record_structure_change(session, actor, AuditAction.TEAM_ARCHIVED, team)
    team.is_archived = True
    await publish_directory_change(session, facility_id=actor.facility_id)


async def restore_record(
    session: Session, *, actor: Actor, model: type[Department] | type[Team], record_id: UUID
) -> None:
    actor.require_admin()
    record = await get_record(session, model, record_id, for_update=True)
    if record.is_archived:
        action = AuditAction.TEAM_RESTORED if model is Team else AuditAction.DEPARTMENT_RESTORED
        record_structure_change(session, actor, action, record)
    record.is_archived = False
    await publish_directory_change(session, facility_id=actor.facility_id)


async def require_no_dependents(session: Session, statements: Mapping[str, SelectBase]) -> None:
    """The error's params hold the row count of each statement that selects any."""
    row_counts = {}
    for name, statement in statements.items():
        if row_count := await session.scalar(
            select(func.count()).select_from(statement.subquery())
        ):
            row_counts[name] = row_count
    if row_counts:
        raise ConflictError(
            AdministrationErrorCode.ARCHIVE_BLOCKED,
            f"the record has active dependents: {row_counts}",
            **row_counts,
        )
