"""Who is notified of a task change. A push names the task, so each recipient has read access
to it, or had until this change.
"""

from functools import partial
from uuid import UUID

from sqlalchemy import bindparam, select, union

from koridor.core.actor import Actor, Role
from koridor.core.database import Session
from koridor.core.mailer import MailPriority
from koridor.core.notification_kinds import NotificationKind
from koridor.core.prepared_query import PreparedQuery
from koridor.directory.models import DepartmentManager, TeamMember
from koridor.directory.staff_models import Staff, StaffRole
from koridor.notifications.service import send_notification
from koridor.tasks.checklist import ChecklistItem, ChecklistItemKind
from koridor.tasks.models import Task, TaskPriority, TaskStatus
from koridor.tasks.notification_kinds import TaskNotification

KINDS_BY_STATUS = {
    TaskStatus.BLOCKED: TaskNotification.TASK_BLOCKED,
    TaskStatus.DONE: TaskNotification.TASK_COMPLETED,
    TaskStatus.CANCELLED: TaskNotification.TASK_CANCELLED,
}
SELECT_MANAGER_AND_CREATOR_IDS = PreparedQuery(
    union(
        select(DepartmentManager.staff_id).filter_by(department_id=bindparam("department_id")),
        select(StaffRole.staff_id).filter_by(staff_id=bindparam("creator_id"), role=Role.ADMIN),
    )
)
SELECT_TEAM_MEMBER_IDS = PreparedQuery(
    select(TeamMember.staff_id)
    .join(Staff, Staff.id == TeamMember.staff_id)
    .where(TeamMember.team_id == bindparam("team_id"))
    .where(Staff.department_id == bindparam("department_id"))
)


async def notify_assignment(session: Session, task: Task, *, actor: Actor) -> None:
    """Notify the assignee, or else the team members who can claim the task."""
    is_assigned = task.assignee_id is not None
    send_notification(
        session,
        kind=TaskNotification.TASK_ASSIGNED
        if is_assigned
        else TaskNotification.TASK_OFFERED_TO_TEAM,
        actor_id=actor.id,
        record_id=task.id,
        recipient_ids=await list_holder_ids(session, task),
        mail_priority=MailPriority.ALERT if task.priority == TaskPriority.URGENT else None,
    )


async def notify_edit(
    session: Session,
    task: Task,
    *,
    actor: Actor,
    changed_fields: set[str],
    previous_holder_ids: set[UUID],
    replaced_author_ids: set[UUID],
) -> None:
    send = partial(send_notification, session, actor_id=actor.id, record_id=task.id)
    holder_ids = await list_holder_ids(session, task)
    is_offered_to_new_team = task.assignee_id is None and "team_id" in changed_fields
    if "assignee_id" in changed_fields or is_offered_to_new_team:
        await notify_assignment(session, task, actor=actor)
    elif "priority" in changed_fields and task.priority == TaskPriority.URGENT:
        send(
            kind=TaskNotification.TASK_MADE_URGENT,
            recipient_ids=holder_ids,
            mail_priority=MailPriority.ALERT,
        )
    elif changed_fields:
        send(kind=TaskNotification.TASK_UPDATED, recipient_ids=holder_ids - replaced_author_ids)
    send(kind=TaskNotification.TASK_UNASSIGNED, recipient_ids=previous_holder_ids - holder_ids)
    send(kind=TaskNotification.TASK_EDIT_REPLACED, recipient_ids=replaced_author_ids)
    if "department_id" in changed_fields:
        manager_ids = await list_manager_and_creator_ids(session, task)
        send(kind=TaskNotification.TASK_MOVED, recipient_ids=manager_ids - holder_ids)


async def notify_status_change(
    session: Session, task: Task, *, actor: Actor, previous_status: TaskStatus
) -> None:
    if task.status in KINDS_BY_STATUS:
        await notify_participants(session, task, actor=actor, kind=KINDS_BY_STATUS[task.status])
    elif previous_status == TaskStatus.BLOCKED:
        await notify_participants(session, task, actor=actor, kind=TaskNotification.TASK_RESUMED)


async def notify_failed_answer(
    session: Session, task: Task, item: ChecklistItem, *, actor: Actor
) -> None:
    is_number = item.kind == ChecklistItemKind.NUMBER
    send_notification(
        session,
        kind=TaskNotification.CHECK_OUT_OF_RANGE if is_number else TaskNotification.CHECK_FAILED,
        actor_id=actor.id,
        record_id=task.id,
        recipient_ids=await list_manager_and_creator_ids(session, task),
    )


async def notify_participants(
    session: Session, task: Task, *, actor: Actor, kind: NotificationKind
) -> None:
    recipient_ids = [
        *await list_holder_ids(session, task),
        *await list_manager_and_creator_ids(session, task),
    ]
    send_notification(
        session, kind=kind, actor_id=actor.id, record_id=task.id, recipient_ids=recipient_ids
    )


async def list_holder_ids(session: Session, task: Task) -> set[UUID]:
    """Return the assignee, or else the team members who can claim the task."""
    if task.assignee_id is not None:
        return {task.assignee_id}
    if task.team_id is None:
        return set()
    rows = await session.fetch_rows(
        SELECT_TEAM_MEMBER_IDS, team_id=task.team_id, department_id=task.department_id
    )
    return {row["staff_id"] for row in rows}


async def list_manager_and_creator_ids(session: Session, task: Task) -> set[UUID]:
    """Return the managers of the task's department, and its creator if that is an admin."""
    rows = await session.fetch_rows(
        SELECT_MANAGER_AND_CREATOR_IDS, department_id=task.department_id, creator_id=task.created_by
    )
    return {row["staff_id"] for row in rows}
