"""An archived department or team keeps its history and has no people and no open work.

The `require_unarchived_*` triggers keep it so. They wait for the row lock that is taken
here, so a concurrent insert is either counted or refused.
"""

from collections.abc import Mapping
from uuid import UUID

from sqlalchemy import SelectBase, delete, func, select, union

from koridor.core.actor import Actor
from koridor.core.clock import get_current_time
from koridor.core.database import Session
from koridor.core.errors import ConflictError
from koridor.core.records import get_record
from koridor.facilities.department_service import remove_managers
from koridor.facilities.errors import FacilityErrorCode
from koridor.facilities.events import publish_directory_change
from koridor.facilities.models import Department, Team, TeamMember
from koridor.facilities.queries import list_manager_ids
from koridor.maintenance.models import MaintenancePlan, Ticket
from koridor.shifts.models import PublishedShift, Shift
from koridor.staff.locks import lock_staff_administration
from koridor.staff.models import Staff
from koridor.tasks.models import Task


async def archive_department(session: Session, *, actor: Actor, department_id: UUID) -> None:
    await lock_staff_administration(session, actor=actor)
    department = await get_record(session, Department, department_id, for_update=True)
    await require_no_dependents(session, select_department_dependents(department_id))
    manager_ids = await list_manager_ids(session, department_id=department_id)
    await remove_managers(session, actor, department, manager_ids)
    department.is_archived = True
    await publish_directory_change(
        session, facility_id=actor.facility_id, access_changed_for=manager_ids
    )


async def archive_team(session: Session, *, actor: Actor, team_id: UUID) -> None:
    actor.require_admin()
    team = await get_record(session, Team, team_id, for_update=True)
    open_tasks = select(Task.id).where(
        Task.department_id == team.department_id, Task.team_id == team_id, ~Task.is_closed
    )
    await require_no_dependents(session, {"tasks": open_tasks})
    await session.execute(delete(TeamMember).where(TeamMember.team_id == team_id))
    team.is_archived = True
    await publish_directory_change(session, facility_id=actor.facility_id)


async def restore_record(
    session: Session, *, actor: Actor, model: type[Department] | type[Team], record_id: UUID
) -> None:
    actor.require_admin()
    record = await get_record(session, model, record_id, for_update=True)
    record.is_archived = False
    await publish_directory_change(session, facility_id=actor.facility_id)


def select_department_dependents(department_id: UUID) -> dict[str, SelectBase]:
    # A shift that was deleted from the working copy stands until its week is published again.
    upcoming_shifts = [
        select(model.id)
        .filter_by(department_id=department_id)
        .where(model.end_at > get_current_time())
        for model in (Shift, PublishedShift)
    ]
    return {
        "staff": select(Staff.id).filter_by(department_id=department_id, is_active=True),
        "tasks": select(Task.id).filter_by(department_id=department_id, is_closed=False),
        "tickets": select(Ticket.id).filter_by(department_id=department_id, is_open=True),
        "plans": select(MaintenancePlan.id).filter_by(department_id=department_id, is_active=True),
        "shifts": union(*upcoming_shifts),
    }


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
            FacilityErrorCode.ARCHIVE_BLOCKED,
            f"the record has active dependents: {row_counts}",
            **row_counts,
        )
