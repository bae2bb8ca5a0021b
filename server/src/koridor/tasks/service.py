"""Task edits. Each arrives as an outbox item, also when the phone is online."""

from datetime import datetime
from uuid import UUID

from koridor.core.actor import Actor
from koridor.core.database import Session
from koridor.core.errors import ConflictError, CoreErrorCode, InvalidInputError, require_permission
from koridor.core.outbox_handlers import EditResult
from koridor.core.records import (
    apply_field_changes,
    get_record,
    is_superseded,
    lock_record,
)
from koridor.directory.staff_queries import require_active_staff
from koridor.realtime.events import invalidate_queries
from koridor.realtime.schemas import QueryTopic
from koridor.sync.field_edits import (
    FieldChange,
    FieldEdit,
    apply_field_edit,
    list_replaced_author_ids,
)
from koridor.tasks import notifications
from koridor.tasks.access import (
    list_unseen_task_events,
    lock_active_task,
    require_active_task,
    require_assignee_or_manager,
    require_block_seen,
    require_open_at,
    require_worker,
)
from koridor.tasks.checklist import dump_models
from koridor.tasks.checklist_service import require_answered_items_kept, update_progress
from koridor.tasks.errors import TaskErrorCode
from koridor.tasks.events import list_reader_rooms, publish_task_change
from koridor.tasks.models import Task, TaskEventKind, TaskStatus
from koridor.tasks.notification_kinds import TaskNotification
from koridor.tasks.schemas import (
    TaskClaimItem,
    TaskCommentItem,
    TaskCreateItem,
    TaskEventPayload,
    TaskProgressItem,
    TaskStatusItem,
    TaskUpdateItem,
)

NEXT_STATUSES = {
    TaskStatus.OPEN: {TaskStatus.IN_PROGRESS, TaskStatus.BLOCKED, TaskStatus.CANCELLED},
    TaskStatus.IN_PROGRESS: {TaskStatus.DONE, TaskStatus.BLOCKED, TaskStatus.CANCELLED},
    TaskStatus.BLOCKED: {TaskStatus.IN_PROGRESS, TaskStatus.CANCELLED},
}
OCCURRENCE_STATUSES = {TaskStatus.DONE, TaskStatus.CANCELLED}
ASSIGNMENT_FIELDS = {"assigneeId", "teamId"}


async def create_task(session: Session, *, actor: Actor, item: TaskCreateItem) -> EditResult:
    actor.require_manager_of(item.payload.department_id)
    await require_active_assignee(session, item.payload.assignee_id)
    task = Task(
        id=item.record_id,
        facility_id=actor.facility_id,
        created_by=actor.id,
        created_at=item.updated_at,
        updated_at=item.updated_at,
        checklist=dump_models(item.payload.checklist),
        **item.payload.model_dump(by_alias=False, exclude={"checklist"}),
    )
    session.add(task)
    payloads = {TaskEventKind.CREATE: describe_assignment(task)}
    change = await publish_task_change(session, task, actor=actor, item=item, payloads=payloads)
    await notifications.notify_assignment(session, task, actor=actor)
    return EditResult(change)


async def update_task(session: Session, *, actor: Actor, item: TaskUpdateItem) -> EditResult:
    task = await lock_active_task(session, item.record_id)
    actor.require_manager_of(task.department_id)
    actor.require_manager_of(item.payload.department_id or task.department_id)
    await require_active_assignee(session, item.payload.assignee_id)

    unseen_events = await list_unseen_task_events(session, task, item)
    previous_rooms = list_reader_rooms(task)
    previous_holder_ids = await notifications.list_holder_ids(session, task)
    values = item.payload.model_dump(by_alias=False, exclude_unset=True)
    if "checklist" in values:
        require_answered_items_kept(task, item.payload.checklist)
        values["checklist"] = dump_models(item.payload.checklist)
    edit = apply_field_edit(task, values, item=item)
    if "checklist" in edit.changed_fields:
        update_progress(task)

    payloads = describe_edit(task, edit)
    change = await publish_task_change(session, task, actor=actor, item=item, payloads=payloads)
    # Former readers get no record; their refetch drops the task if it is now hidden from them.
    invalidate_queries(session, QueryTopic.TASKS, rooms=previous_rooms - list_reader_rooms(task))
    await notifications.notify_edit(
        session,
        task,
        actor=actor,
        changed_fields=edit.changed_fields,
        previous_holder_ids=previous_holder_ids,
        replaced_author_ids=list_replaced_author_ids(edit, unseen_events),
    )
    return EditResult(change, edit.superseded_fields)


def describe_edit(task: Task, edit: FieldEdit) -> dict[TaskEventKind, TaskEventPayload]:
    assignments = [
        change
        for change in edit.changes
        if change.field in ASSIGNMENT_FIELDS and not change.is_superseded
    ]
    other_changes = [change for change in edit.changes if change not in assignments]
    payloads = {}
    if other_changes:
        payloads[TaskEventKind.EDIT] = TaskEventPayload(changes=other_changes)
    if assignments:
        payloads[TaskEventKind.ASSIGN] = describe_assignment(task, assignments)
    return payloads


async def set_task_status(session: Session, *, actor: Actor, item: TaskStatusItem) -> EditResult:
    status, note = item.payload.status, item.payload.note
    task = await lock_record(session, Task, item.record_id)
    require_active_task(task)
    await require_worker(session, actor, task)
    if status == TaskStatus.CANCELLED:
        actor.require_manager_of(task.department_id)
    if status == TaskStatus.BLOCKED and not note:
        raise InvalidInputError(
            TaskErrorCode.BLOCK_NOTE_REQUIRED, "status 'blocked' requires a note", field="note"
        )
    if task.status == TaskStatus.BLOCKED and status in (TaskStatus.IN_PROGRESS, TaskStatus.DONE):
        await require_block_seen(session, task, actor=actor, item=item)
    previous_status = task.status
    is_transition = status != previous_status
    if is_transition and is_superseded(task, "status", item.updated_at):
        return EditResult(superseded_fields=["status"])
    if is_transition:
        validate_transition(task, status, edited_at=item.updated_at)

    apply_field_changes(task, {"status": status}, item.updated_at)
    if status == TaskStatus.DONE:
        task.progress = 100
        task.completed_at = max(item.updated_at, task.created_at)
    payloads = {TaskEventKind.STATUS: TaskEventPayload(status=status, text=note or None)}
    change = await publish_task_change(session, task, actor=actor, item=item, payloads=payloads)
    is_routine = task.template_id is not None and status == TaskStatus.DONE
    if is_transition and not is_routine:
        await notifications.notify_status_change(
            session, task, actor=actor, previous_status=previous_status
        )
    return EditResult(change)


def validate_transition(task: Task, status: TaskStatus, *, edited_at: datetime) -> None:
    next_statuses = NEXT_STATUSES[task.status] if task.template_id is None else OCCURRENCE_STATUSES
    if status not in next_statuses:
        raise ConflictError(
            CoreErrorCode.INVALID_TRANSITION,
            f"task status cannot change from '{task.status}' to '{status}'",
        )
    if status == TaskStatus.DONE and task.checklist and task.progress < 100:
        raise ConflictError(
            TaskErrorCode.CHECKLIST_INCOMPLETE, f"task {task.id} has unanswered checklist items"
        )
    # An occurrence can be cancelled ahead of time, but not once it was missed.
    is_cancelled = status == TaskStatus.CANCELLED
    require_open_at(task, max(edited_at, task.opens_at or edited_at) if is_cancelled else edited_at)


async def set_task_progress(
    session: Session, *, actor: Actor, item: TaskProgressItem
) -> EditResult:
    task = await lock_active_task(session, item.record_id)
    await require_assignee_or_manager(session, actor, task)
    if task.checklist:
        raise ConflictError(
            TaskErrorCode.CHECKLIST_INCOMPLETE, f"the checklist of task {task.id} sets its progress"
        )
    if is_superseded(task, "progress", item.updated_at):
        return EditResult(superseded_fields=["progress"])
    apply_field_changes(task, {"progress": item.payload.progress}, item.updated_at)
    payloads = {TaskEventKind.PROGRESS: TaskEventPayload(progress=task.progress)}
    change = await publish_task_change(session, task, actor=actor, item=item, payloads=payloads)
    return EditResult(change)


async def claim_task(session: Session, *, actor: Actor, item: TaskClaimItem) -> EditResult:
    task = await lock_active_task(session, item.record_id)
    require_permission(
        task.team_id in actor.team_ids, f"staff {actor.id} is not in team {task.team_id}"
    )
    if task.assignee_id is not None:
        raise ConflictError(
            TaskErrorCode.TASK_ALREADY_CLAIMED, f"task {task.id} is assigned to {task.assignee_id}"
        )
    if is_superseded(task, "assignee_id", item.updated_at):
        return EditResult(superseded_fields=["assigneeId"])
    payloads = describe_edit(task, apply_field_edit(task, {"assignee_id": actor.id}, item=item))
    change = await publish_task_change(session, task, actor=actor, item=item, payloads=payloads)
    return EditResult(change)


async def add_task_comment(session: Session, *, actor: Actor, item: TaskCommentItem) -> EditResult:
    task = await get_record(session, Task, item.record_id)
    payloads = {TaskEventKind.COMMENT: TaskEventPayload(text=item.payload.text)}
    change = await publish_task_change(session, task, actor=actor, item=item, payloads=payloads)
    await notifications.notify_participants(
        session, task, actor=actor, kind=TaskNotification.TASK_COMMENTED
    )
    return EditResult(change)


async def require_active_assignee(session: Session, assignee_id: UUID | None) -> None:
    if assignee_id is not None:
        await require_active_staff(session, staff_ids={assignee_id}, field="assigneeId")


def describe_assignment(task: Task, changes: list[FieldChange] | None = None) -> TaskEventPayload:
    return TaskEventPayload(assignee_id=task.assignee_id, team_id=task.team_id, changes=changes)
