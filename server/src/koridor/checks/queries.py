"""Reads. A missed occurrence is derived here, from its status and its due time."""

from collections.abc import Sequence
from datetime import date, datetime, timedelta
from uuid import UUID
from zoneinfo import ZoneInfo

from dateutil.relativedelta import relativedelta
from sqlalchemy import SelectBase, exists, select

from koridor.checks.models import TaskTemplate
from koridor.checks.schemas import (
    CheckLog,
    CheckLogEntry,
    CheckOutcome,
    CheckReading,
    TaskTemplateUsage,
)
from koridor.core.actor import Actor
from koridor.core.clock import get_current_time
from koridor.core.conditions import match_any_id
from koridor.core.database import Session
from koridor.core.local_time import get_day_start, get_month_start
from koridor.core.records import get_record
from koridor.directory.queries import get_facility
from koridor.tasks.checklist import (
    ChecklistItemKind,
    find_current_answer,
    parse_answers,
    parse_checklist,
)
from koridor.tasks.models import Task, TaskEvent, TaskEventKind, TaskStatus

READING_PERIOD = timedelta(days=7)


async def list_templates(
    session: Session, *, actor: Actor, department_id: UUID
) -> Sequence[TaskTemplate]:
    if department_id != actor.department_id:
        actor.require_manager_of(department_id)
    statement = select(TaskTemplate).filter_by(department_id=department_id)
    return (await session.scalars(statement.order_by(TaskTemplate.id))).all()


async def get_template_usage(session: Session, *, actor: Actor) -> TaskTemplateUsage:
    is_listed = match_any_id(TaskTemplate.department_id, actor.managed_department_ids) | (
        TaskTemplate.department_id == actor.department_id
    )
    return TaskTemplateUsage(has_templates=await session.scalar(select(exists().where(is_listed))))


def select_department_templates(department_id: UUID) -> SelectBase:
    return select(TaskTemplate.id).filter_by(department_id=department_id, is_paused=False)


def select_team_templates(team_id: UUID) -> SelectBase:
    return select(TaskTemplate.id).filter_by(team_id=team_id, is_paused=False)


async def list_readings(session: Session, *, template_id: UUID) -> list[CheckReading]:
    """List the current value of each number in the occurrences of the last seven days."""
    now = get_current_time()
    statement = select(Task.id, Task.checklist, Task.answers).where(
        Task.template_id == template_id, Task.opens_at.between(now - READING_PERIOD, now)
    )
    return [
        CheckReading(
            task_id=task_id, item_id=item.id, value=answer.value, answered_at=answer.answered_at
        )
        for task_id, checklist, answers in await session.execute(statement.order_by(Task.opens_at))
        for item in parse_checklist(checklist)
        if item.kind == ChecklistItemKind.NUMBER
        and (answer := find_current_answer(item, parse_answers(answers)))
    ]


async def get_check_log(
    session: Session, *, actor: Actor, template_id: UUID, month: date
) -> CheckLog:
    await get_record(session, TaskTemplate, template_id)
    time_zone = (await get_facility(session, actor=actor)).zone_info
    now = get_current_time()
    month_start = get_month_start(month)
    finisher_id = select(TaskEvent.actor_id).filter_by(task_id=Task.id, kind=TaskEventKind.STATUS)
    statement = select(Task, finisher_id.limit(1).scalar_subquery()).where(
        Task.template_id == template_id,
        Task.opens_at >= get_day_start(month_start, time_zone),
        Task.opens_at < get_day_start(month_start + relativedelta(months=1), time_zone),
        Task.opens_at <= now,
    )
    rows = await session.execute(statement.order_by(Task.opens_at))
    return CheckLog(entries=[build_log_entry(*row, time_zone=time_zone, now=now) for row in rows])


def build_log_entry(
    task: Task, finisher_id: UUID | None, *, time_zone: ZoneInfo, now: datetime
) -> CheckLogEntry:
    opens_at = (task.opens_at or task.created_at).astimezone(time_zone)
    answers = parse_answers(task.answers)
    staff_ids = dict.fromkeys([*(answer.answered_by for answer in answers), finisher_id])
    return CheckLogEntry(
        task_id=task.id,
        date=opens_at.date(),
        start_time=f"{opens_at:%H:%M}",
        outcome=get_outcome(task, now),
        checklist=task.checklist,
        answers=answers,
        staff_ids=[staff_id for staff_id in staff_ids if staff_id is not None],
    )


def get_outcome(task: Task, now: datetime) -> CheckOutcome:
    if task.status in (TaskStatus.DONE, TaskStatus.CANCELLED):
        return CheckOutcome(task.status)
    return CheckOutcome.MISSED if task.due_at and task.due_at <= now else CheckOutcome.OPEN
