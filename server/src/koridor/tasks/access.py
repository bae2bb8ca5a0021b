"""Whether an edit may proceed, with the reason that its author is shown if not."""

from collections.abc import Sequence
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import exists, func, select

from koridor.core.actor import Actor
from koridor.core.database import Session
from koridor.core.errors import ConflictError, CoreErrorCode, ForbiddenError, require_permission
from koridor.core.records import lock_record
from koridor.sync.field_edits import VersionedItem, list_unseen_events
from koridor.tasks.errors import TaskErrorCode
from koridor.tasks.models import ACTIVE_STATUSES, Task, TaskEvent, TaskEventKind, TaskStatus

# A phone's clock, even after its correction, can be this far behind the server's.
CLOCK_TOLERANCE = timedelta(minutes=2)


async def lock_active_task(session: Session, task_id: UUID) -> Task:
    """Lock a one-off task. An occurrence is changed through its template."""
    task = await lock_record(session, Task, task_id)
    require_active_task(task)
    require_permission(task.template_id is None, f"task {task.id} is an occurrence of a template")
    return task


def require_active_task(task: Task) -> None:
    if task.status not in ACTIVE_STATUSES:
        raise ConflictError(TaskErrorCode.TASK_CLOSED, f"task {task.id} has status '{task.status}'")


async def require_assignee_or_manager(session: Session, actor: Actor, task: Task) -> None:
    if task.assignee_id == actor.id or actor.is_manager_of(task.department_id):
        return
    was_assignee = exists().where(
        TaskEvent.task_id == task.id, TaskEvent.payload["assigneeId"].as_string() == str(actor.id)
    )
    is_reassigned = await session.scalar(select(was_assignee))
    raise ForbiddenError(
        TaskErrorCode.TASK_REASSIGNED if is_reassigned else CoreErrorCode.FORBIDDEN,
        f"staff {actor.id} is neither the assignee nor a manager of task {task.id}",
    )


async def lock_task_for_work(session: Session, task_id: UUID, *, actor: Actor) -> Task:
    """Lock a task for an answer or a photo, which an occurrence also takes after it is done."""
    task = await lock_record(session, Task, task_id)
    if task.template_id is None or task.status == TaskStatus.CANCELLED:
        require_active_task(task)
    await require_worker(session, actor, task)
    return task


async def require_worker(session: Session, actor: Actor, task: Task) -> None:
    if task.template_id is None:
        await require_assignee_or_manager(session, actor, task)
    elif not await session.scalar(select(func.can_answer_occurrence(task.id))):
        raise ForbiddenError(
            TaskErrorCode.CHECK_NOT_YOURS, f"occurrence {task.id} does not go to staff {actor.id}"
        )


def require_open_at(task: Task, edited_at: datetime) -> None:
    """Judge an edit of an occurrence by when it was made, however late it arrives."""
    if task.opens_at is None or task.due_at is None:
        return
    if edited_at < task.opens_at - CLOCK_TOLERANCE:
        raise ConflictError(
            TaskErrorCode.CHECK_NOT_OPEN, f"occurrence {task.id} opens at {task.opens_at}"
        )
    if edited_at > task.due_at:
        raise ConflictError(
            TaskErrorCode.CHECK_MISSED, f"occurrence {task.id} was due at {task.due_at}"
        )


async def list_unseen_task_events(
    session: Session, task: Task, item: VersionedItem
) -> Sequence[TaskEvent]:
    if item.seen_version == task.version:
        return []
    condition = TaskEvent.task_id == task.id
    return await list_unseen_events(session, TaskEvent, condition, seen_version=item.seen_version)


async def require_block_seen(
    session: Session, task: Task, *, actor: Actor, item: VersionedItem
) -> None:
    """Reject `item` if someone else blocked `task` after the version that `actor` saw."""
    status_payloads = [
        event.payload
        for event in await list_unseen_task_events(session, task, item)
        if event.kind == TaskEventKind.STATUS and event.actor_id != actor.id
    ]
    if status_payloads and status_payloads[-1]["status"] == TaskStatus.BLOCKED:
        raise ConflictError(
            TaskErrorCode.TASK_BLOCKED,
            f"task {task.id} was blocked after version {item.seen_version}",
            note=status_payloads[-1]["text"],
        )
