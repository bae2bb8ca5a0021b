"""Reads. Row security limits every statement to the tasks that the actor may see."""

from uuid import UUID

from sqlalchemy import ColumnElement, and_, or_, select

from koridor.core.actor import Actor
from koridor.core.clock import get_current_time
from koridor.core.database import Session
from koridor.core.pagination import Page, PageQuery, SortColumns, fetch_page
from koridor.core.records import get_record
from koridor.core.search import build_search_condition, require_search_scope
from koridor.facilities.queries import list_offline_department_ids
from koridor.sync.queries import fetch_history_page, get_retention_start, list_item_events
from koridor.sync.schemas import OutboxItemBase
from koridor.tasks.models import Task, TaskEvent, TaskStatus
from koridor.tasks.schemas import (
    TaskChange,
    TaskEventQuery,
    TaskEventRead,
    TaskQuery,
    TaskRead,
    TaskStatusFilter,
)

CLOSED_FILTERS = (TaskStatusFilter.DONE, TaskStatusFilter.CANCELLED)
PRIORITY_ORDER: SortColumns = (Task.priority_rank, Task.due_order, Task.id)
RECENCY_ORDER: SortColumns = (Task.updated_at, Task.id)


def build_status_condition(status: TaskStatusFilter) -> ColumnElement[bool]:
    """Every condition names `is_closed`, which selects the matching partial index."""
    if status == TaskStatusFilter.ACTIVE:
        return ~Task.is_closed
    if status == TaskStatusFilter.OVERDUE:
        return and_(~Task.is_closed, Task.due_at < get_current_time())
    if status in CLOSED_FILTERS:
        return and_(Task.is_closed, Task.status == TaskStatus(status))
    return and_(~Task.is_closed, Task.status == TaskStatus(status))


async def list_tasks(session: Session, *, actor: Actor, query: TaskQuery) -> Page[TaskRead]:
    """List active tasks by priority and due date, or closed tasks from the most recent."""
    statement = select(Task).where(
        Task.facility_id == actor.facility_id, build_status_condition(query.status)
    )
    if query.department_id is not None:
        if query.department_id != actor.department_id:
            actor.require_manager_of(query.department_id)
        statement = statement.where(Task.department_id == query.department_id)
    if query.assignee_id is not None:
        statement = statement.where(Task.assignee_id == query.assignee_id)
    if query.team_ids:
        statement = statement.where(Task.team_id.in_(query.team_ids))
    if query.completed_since is not None:
        # updated_at is never before completed_at, and bounds the index scan.
        statement = statement.where(
            Task.completed_at >= query.completed_since, Task.updated_at >= query.completed_since
        )
    if query.search is not None:
        require_search_scope(
            departmentId=query.department_id, assigneeId=query.assignee_id, teamIds=query.team_ids
        )
        statement = statement.where(build_search_condition(Task.search_text, query.search))
    is_closed = query.status in CLOSED_FILTERS
    rows, cursor = await fetch_page(
        session,
        statement,
        query=query,
        sort_columns=RECENCY_ORDER if is_closed else PRIORITY_ORDER,
        descending=is_closed,
    )
    return Page[TaskRead](items=rows, next_cursor=cursor)


async def list_offline_tasks(session: Session, *, actor: Actor, query: PageQuery) -> Page[TaskRead]:
    department_ids = await list_offline_department_ids(session, actor=actor)
    is_recently_closed = and_(Task.is_closed, Task.updated_at >= get_retention_start())
    # Each conjunction matches one partial index.
    conditions = [
        and_(owner_condition, status_condition)
        for owner_condition in (
            Task.department_id.in_(department_ids),
            Task.assignee_id == actor.id,
        )
        for status_condition in (~Task.is_closed, is_recently_closed)
    ]
    statement = select(Task).where(or_(*conditions))
    rows, cursor = await fetch_page(session, statement, query=query, sort_columns=PRIORITY_ORDER)
    return Page[TaskRead](items=rows, next_cursor=cursor)


async def get_task(session: Session, *, task_id: UUID) -> TaskRead:
    return TaskRead.model_validate(await get_record(session, Task, task_id))


async def list_task_events(session: Session, *, query: TaskEventQuery) -> Page[TaskEventRead]:
    condition = TaskEvent.task_id.in_(query.task_ids)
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
