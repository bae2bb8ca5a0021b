from uuid import UUID

from sqlalchemy.exc import IntegrityError

from koridor.administration.audit import record_structure_change
from koridor.administration.errors import AdministrationErrorCode
from koridor.administration.team_service import list_team_member_ids
from koridor.audit.models import AuditAction
from koridor.core.actor import Actor
from koridor.core.database import Session
from koridor.core.errors import ConflictError
from koridor.core.records import get_record
from koridor.directory.events import publish_directory_change
from koridor.directory.locks import lock_staff_administration
from koridor.directory.models import Department, Team
from koridor.directory.queries import list_manager_ids
from koridor.staff.notifications import watch_staff_changes


async def delete_department(session: Session, *, actor: Actor, department_id: UUID) -> None:
    await lock_staff_administration(session, actor=actor)
    department = await get_record(session, Department, department_id, for_update=True)
    manager_ids = await list_manager_ids(session, department_id=department_id)
    await watch_staff_changes(session, actor=actor, staff_ids=manager_ids)
    await delete_unreferenced_record(session, department, AdministrationErrorCode.DEPARTMENT_IN_USE)
    record_structure_change(session, actor, AuditAction.DEPARTMENT_DELETED, department)


async def delete_team(session: Session, *, actor: Actor, team_id: UUID) -> None:
    actor.require_admin()
    team = await get_record(session, Team, team_id, for_update=True)
    member_ids = await list_team_member_ids(session, team_id=team_id)
    await watch_staff_changes(session, actor=actor, staff_ids=member_ids)
    await delete_unreferenced_record(session, team, AdministrationErrorCode.TEAM_IN_USE)
    record_structure_change(session, actor, AuditAction.TEAM_DELETED, team)


async def delete_unreferenced_record(
    session: Session, record: Department | Team, error_code: AdministrationErrorCode
) -> None:
    """Foreign keys do the check, because they also see rows that row security hides."""
    await session.delete(record)
    message = f"{record.__tablename__} row {record.id} is still referenced"
    try:
        await session.flush()
    except IntegrityError as error:
        raise ConflictError(error_code, message) from error
    await publish_directory_change(session, facility_id=record.facility_id)
