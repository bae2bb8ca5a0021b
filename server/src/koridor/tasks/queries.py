"""Reads. Row security limits every statement to the tasks that the actor may see."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, and_, any_, func, or_, select

from koridor.core.actor import Actor
from koridor.core.clock import get_current_time
from koridor.core.conditions import match_any_id
from koridor.core.database import Session
from koridor.core.pagination import (
    Page,
    PageQuery,
    SortColumns,
    fetch_row_page,
    select_fields,
)
from koridor.core.records import get_record
from koridor.core.scoped_pages import RecordFilter, fetch_scoped_page
from koridor.core.search import build_candidate_condition
from koridor.directory.queries import list_offline_department_ids
from koridor.sync.queries import fetch_history_page, get_retention_start, list_item_events
from koridor.sync.schemas import OutboxItemBase
from koridor.tasks.models import IS_OCCURRENCE, IS_ONE_OFF, Task, TaskEvent, TaskStatus
from koridor.tasks.schemas import (
    TaskChange,
    TaskEventQuery,
    TaskEventRead,
    TaskQuery,
    TaskRead,
    TaskStatusFilter,
)

OCCURRENCE_RETENTION = timedelta(days=1)
CLOSED_FILTERS = (TaskStatusFilter.DONE, TaskStatusFilter.CANCELLED)
PRIORITY_ORDER: SortColumns = (Task.priority_rank, Task.due_order, Task.id)
RECENCY_ORDER: SortColumns = (Task.updated_at, Task.id)
SELECT_TASKS = select_fields(Task, TaskRead).add_columns(Task.priority_rank, Task.due_order)


def build_status_condition(status: TaskStatusFilter) -> ColumnElement[bool]:
    """Every condition names `is_closed` and `template_id`, which select a partial index."""
    if status == TaskStatusFilter.ACTIVE:
        return and_(IS_ONE_OFF, ~Task.is_closed)
    if status == TaskStatusFilter.OVERDUE:
        return and_(IS_ONE_OFF, ~Task.is_closed, Task.due_at < get_current_time())
    if status in CLOSED_FILTERS:
        return and_(IS_ONE_OFF, Task.is_closed, Task.status == TaskStatus(status))
    return and_(IS_ONE_OFF, ~Task.is_closed, Task.status == TaskStatus(status))


def build_reader_condition(actor: Actor) -> ColumnElement[bool]:
    """Repeat the read policy in a form that the indexes serve."""
    if actor.is_admin:
        return Task.facility_id == actor.facility_id
    is_in_department = match_any_id(Task.department_id, actor.visible_department_ids)
    return or_(is_in_department, Task.assignee_id == actor.id)


def build_completion_condition(completed_since: datetime) -> ColumnElement[bool]:
    # updated_at is never before completed_at, and bounds the index scan.
    return and_(Task.completed_at >= completed_since, Task.updated_at >= completed_since)


async def list_tasks(session: Session, *, actor: Actor, query: TaskQuery) -> Page[TaskRead]:
    """List active tasks by priority and due date, or closed tasks from the most recent."""
    is_closed = query.status in CLOSED_FILTERS
    scopes = list_closed_scopes(actor, query) if is_closed else [build_reader_condition(actor)]
    conditions = build_filter_conditions(actor, query)
    if is_closed and actor.is_admin and query.search and not has_scope_filter(query):
        conditions.append(
            await build_candidate_condition(
                session, Task, function_name="find_closed_task_ids", search=query.search
            )
        )
    rows, cursor = await fetch_scoped_page(
        session,
        SELECT_TASKS,
        RecordFilter(Task, scopes, conditions, query.search),
        query=query,
        sort_columns=RECENCY_ORDER if is_closed else PRIORITY_ORDER,
        descending=is_closed,
    )
    return Page[TaskRead](items=rows, next_cursor=cursor)


def has_scope_filter(query: TaskQuery) -> bool:
    """True if `query` has a filter with an index of its own."""
    return query.department_id is not None or query.assignee_id is not None


def list_closed_scopes(actor: Actor, query: TaskQuery) -> list[ColumnElement[bool]]:
    """Split the read policy by index."""
    if actor.is_admin or has_scope_filter(query):
        return [Task.facility_id == actor.facility_id]
    return [
        Task.assignee_id == actor.id,
        *(Task.department_id == department_id for department_id in actor.visible_department_ids),
    ]


def build_filter_conditions(actor: Actor, query: TaskQuery) -> list[ColumnElement[bool]]:
    conditions = [build_status_condition(query.status)]
    if query.department_id is not None:
        if query.department_id != actor.department_id:
            actor.require_manager_of(query.department_id)
        conditions.append(Task.department_id == query.department_id)
    if query.assignee_id is not None:
        conditions.append(Task.assignee_id == query.assignee_id)
    if query.team_ids:
        conditions.append(Task.team_id.in_(query.team_ids))
    if query.completed_since is not None:
        conditions.append(build_completion_condition(query.completed_since))
    return conditions


async def list_offline_tasks(session: Session, *, actor: Actor, query: PageQuery) -> Page[TaskRead]:
    department_ids = await list_offline_department_ids(session, actor=actor)
    is_recently_closed = and_(IS_ONE_OFF, Task.is_closed, Task.updated_at >= get_retention_start())
    is_active = build_status_condition(TaskStatusFilter.ACTIVE)
    is_current = and_(IS_OCCURRENCE, Task.due_at >= get_current_time() - OCCURRENCE_RETENTION)
    # Each conjunction matches one partial index.
    conditions = [
        and_(owner_condition, status_condition)
        for owner_condition in (
            Task.department_id.in_(department_ids),
            Task.assignee_id == actor.id,
        )
        for status_condition in (is_active, is_recently_closed, is_current)
    ]
    shift_task_ids = func.array(select(func.list_own_shift_task_ids()).scalar_subquery())
    statement = SELECT_TASKS.where(or_(*conditions, (Task.id == any_(shift_task_ids)) & is_current))
    rows, cursor = await fetch_row_page(
        session, statement, query=query, sort_columns=PRIORITY_ORDER
    )
    return Page[TaskRead](items=rows, next_cursor=cursor)


async def get_task(session: Session, *, task_id: UUID) -> TaskRead:
    return TaskRead.model_validate(await get_record(session, Task, task_id))


async def list_task_events(session: Session, *, query: TaskEventQuery) -> Page[TaskEventRead]:
    condition = match_any_id(TaskEvent.task_id, query.task_ids)
    rows, cursor = await fetch_history_page(session, TaskEvent, condition, query=query)
    return Page[TaskEventRead](items=rows, next_cursor=cursor)


async def load_task_change(
    session: Session, _actor: Actor, item: OutboxItemBase
) -> TaskChange | None:
    task = await session.get(Task, item.record_id)
    if task is None:
        return None
    events = await list_item_events(session, TaskEvent, TaskEvent.task_id == task.id, item=item)
    return TaskChange.model_validate({"task": task, "events": events})
