"""Moves all of a person's open tasks at once."""

from uuid import UUID, uuid4

from sqlalchemy import select

from koridor.core.actor import Actor
from koridor.core.clock import get_current_time
from koridor.core.database import Session
from koridor.core.records import lock_record
from koridor.notifications.service import merge_notifications
from koridor.tasks.models import ACTIVE_STATUSES, IS_ONE_OFF, Task
from koridor.tasks.notification_kinds import TaskNotification
from koridor.tasks.schemas import TaskUpdate, TaskUpdateItem
from koridor.tasks.service import update_task

SUMMARY_KINDS = {
    TaskNotification.TASK_ASSIGNED: TaskNotification.TASKS_ASSIGNED,
    TaskNotification.TASK_OFFERED_TO_TEAM: TaskNotification.TASKS_OFFERED_TO_TEAM,
    TaskNotification.TASK_UNASSIGNED: TaskNotification.TASKS_UNASSIGNED,
}


async def reassign_open_tasks(
    session: Session, *, actor: Actor, from_staff_id: UUID, to_staff_id: UUID | None
) -> None:
    """Each task gets the history event of a manual reassignment; each person gets one entry."""
    for kind, summary_kind in SUMMARY_KINDS.items():
        merge_notifications(session, kinds=[kind], into=summary_kind)
    statement = select(Task.id).where(
        Task.assignee_id == from_staff_id, ~Task.is_closed, IS_ONE_OFF
    )
    for task_id in await session.scalars(statement.order_by(Task.id)):
        task = await lock_record(session, Task, task_id)
        # A concurrent edit may have closed or reassigned the task before the lock was granted.
        if task.status in ACTIVE_STATUSES and task.assignee_id == from_staff_id:
            item = TaskUpdateItem(
                kind="task.update",
                id=uuid4(),
                record_id=task_id,
                updated_at=get_current_time(),
                payload=TaskUpdate(assignee_id=to_staff_id),
            )
            await update_task(session, actor=actor, item=item)
