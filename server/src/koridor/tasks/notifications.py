"""Who is notified of a task change. A push names the task, so every recipient is a reader."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import bindparam, select, union

from koridor.core.actor import Actor, Role
from koridor.core.database import Session
from koridor.core.notification_kinds import NotificationKind
from koridor.directory.models import DepartmentManager, TeamMember
from koridor.directory.staff_models import Staff, StaffRole
from koridor.notifications.service import send_notification
from koridor.tasks.models import Task, TaskStatus
from koridor.tasks.notification_kinds import TaskNotification

KINDS_BY_STATUS = {
    TaskStatus.BLOCKED: TaskNotification.TASK_BLOCKED,
    TaskStatus.DONE: TaskNotification.TASK_COMPLETED,
    TaskStatus.CANCELLED: TaskNotification.TASK_CANCELLED,
}
SELECT_MANAGER_AND_CREATOR_IDS = union(
    select(DepartmentManager.staff_id).filter_by(department_id=bindparam("department_id")),
    select(StaffRole.staff_id).filter_by(staff_id=bindparam("creator_id"), role=Role.ADMIN),
)


async def notify_assignment(session: Session, task: Task, *, actor: Actor) -> None:
    """Notify the assignee, or else the team members who can claim the task."""
    if task.assignee_id is not None:
        kind, recipient_ids = TaskNotification.TASK_ASSIGNED, [task.assignee_id]
    else:
        kind = TaskNotification.TASK_OFFERED_TO_TEAM
        recipient_ids = await list_claimant_ids(session, task)
    send_notification(
        session, kind=kind, actor_id=actor.id, record_id=task.id, recipient_ids=recipient_ids
    )


async def notify_edit(
    session: Session, task: Task, *, actor: Actor, changed_fields: set[str]
) -> None:
    is_offered_to_new_team = task.assignee_id is None and "team_id" in changed_fields
    if "assignee_id" in changed_fields or is_offered_to_new_team:
        await notify_assignment(session, task, actor=actor)
    elif changed_fields:
        send_notification(
            session,
            kind=TaskNotification.TASK_UPDATED,
            actor_id=actor.id,
            record_id=task.id,
            recipient_ids=[task.assignee_id],
        )


async def notify_status_change(session: Session, task: Task, *, actor: Actor) -> None:
    if task.status in KINDS_BY_STATUS:
        await notify_participants(session, task, actor=actor, kind=KINDS_BY_STATUS[task.status])


async def notify_participants(
    session: Session, task: Task, *, actor: Actor, kind: NotificationKind
) -> None:
    recipient_ids = [task.assignee_id, *await list_manager_and_creator_ids(session, task)]
    send_notification(
        session, kind=kind, actor_id=actor.id, record_id=task.id, recipient_ids=recipient_ids
    )


async def list_claimant_ids(session: Session, task: Task) -> list[UUID]:
    statement = (
        select(Staff.id)
        .join(TeamMember, TeamMember.staff_id == Staff.id)
        .where(TeamMember.team_id == task.team_id, Staff.department_id == task.department_id)
    )
    return list(await session.scalars(statement))


async def list_manager_and_creator_ids(session: Session, task: Task) -> Sequence[UUID]:
    """Return the managers of the task's department, and its creator if that is an admin."""
    parameters = {"department_id": task.department_id, "creator_id": task.created_by}
    return (await session.scalars(SELECT_MANAGER_AND_CREATOR_IDS, parameters)).all()
