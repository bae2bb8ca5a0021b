"""Answers to a checklist. They are appended, so concurrent answers never replace each other."""

from datetime import datetime

from koridor.core.actor import Actor
from koridor.core.database import Session
from koridor.core.errors import ConflictError
from koridor.core.outbox_handlers import EditResult
from koridor.core.records import apply_field_changes
from koridor.tasks import notifications
from koridor.tasks.access import lock_task_for_work, require_open_at
from koridor.tasks.checklist import (
    MAX_ANSWER_COUNT,
    VALUE_TYPES,
    ChecklistAnswer,
    ChecklistItem,
    calculate_progress,
    dump_models,
    find_current_answer,
    is_failing,
    list_item_answers,
    parse_answers,
    parse_checklist,
)
from koridor.tasks.errors import TaskErrorCode
from koridor.tasks.events import publish_task_change
from koridor.tasks.models import Task, TaskEventKind, TaskStatus
from koridor.tasks.schemas import TaskAnswerCreate, TaskAnswerItem, TaskEventPayload


async def answer_item(session: Session, *, actor: Actor, item: TaskAnswerItem) -> EditResult:
    task = await lock_task_for_work(session, item.record_id, actor=actor)
    checklist_item = get_answered_item(task, item.payload)
    earlier_answers = list_item_answers(checklist_item, parse_answers(task.answers))
    # A manager can still correct a mistyped value after an occurrence has closed.
    if not (earlier_answers and actor.is_manager_of(task.department_id)):
        require_open_at(task, item.updated_at)
    if len(task.answers) >= MAX_ANSWER_COUNT:
        raise ConflictError(
            TaskErrorCode.CHECKLIST_ANSWER_LIMIT_REACHED,
            f"task {task.id} cannot have more than {MAX_ANSWER_COUNT} answers",
            maxCount=MAX_ANSWER_COUNT,
        )

    answer = ChecklistAnswer(
        id=item.id, answered_by=actor.id, answered_at=item.updated_at, **dict(item.payload)
    )
    task.answers = [*task.answers, *dump_models([answer])]
    apply_field_changes(task, {}, item.updated_at)
    update_progress(task)
    if task.status == TaskStatus.OPEN:
        task.status = TaskStatus.IN_PROGRESS
    if task.template_id is not None and task.due_at is not None:
        update_occurrence_status(task, task.due_at)

    payloads = {TaskEventKind.ANSWER: TaskEventPayload(answer=answer)}
    change = await publish_task_change(session, task, actor=actor, item=item, payloads=payloads)
    was_failing = earlier_answers and is_failing(checklist_item, earlier_answers[-1].value)
    if is_failing(checklist_item, answer.value) and not was_failing:
        await notifications.notify_failed_answer(session, task, checklist_item, actor=actor)
    return EditResult(change)


def get_answered_item(task: Task, answer: TaskAnswerCreate) -> ChecklistItem:
    for item in parse_checklist(task.checklist):
        if item.id == answer.item_id and isinstance(answer.value, VALUE_TYPES[item.kind]):
            return item
    raise ConflictError(
        TaskErrorCode.CHECKLIST_ITEM_CHANGED,
        f"task {task.id} has no item {answer.item_id} that takes a {type(answer.value).__name__}",
    )


def update_progress(task: Task) -> None:
    task.progress = calculate_progress(parse_checklist(task.checklist), parse_answers(task.answers))


def update_occurrence_status(task: Task, due_at: datetime) -> None:
    """The last answer finishes an occurrence, since nobody may have seen all of them."""
    if task.progress < 100:
        task.status, task.completed_at = TaskStatus.IN_PROGRESS, None
    elif task.completed_at is None:
        task.status, task.completed_at = TaskStatus.DONE, min(task.updated_at, due_at)


def require_answered_items_kept(task: Task, checklist: list[ChecklistItem]) -> None:
    """Changing an answered item would change what its answer says."""
    answers = parse_answers(task.answers)
    for item in parse_checklist(task.checklist):
        if find_current_answer(item, answers) is not None and item not in checklist:
            raise ConflictError(
                TaskErrorCode.CHECKLIST_ITEM_ANSWERED,
                f"item {item.id} of task {task.id} has an answer",
                field="checklist",
                label=item.label,
            )
