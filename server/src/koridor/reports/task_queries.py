"""Completion rate and on-time rate."""

from typing import TypeVar

from sqlalchemy import ColumnElement, Subquery, func, select, union_all

from koridor.core.database import Session
from koridor.reports.schemas import (
    Ratio,
    TaskGrouping,
    TaskPerformance,
    TaskRates,
    TaskReport,
    TaskReportPeriod,
)
from koridor.reports.scope import ReportScope
from koridor.tasks.models import Task, TaskStatus

KeyT = TypeVar("KeyT")


async def get_task_report(session: Session, *, scope: ReportScope) -> TaskReport:
    tasks = select_report_tasks(scope)
    rates = await aggregate_rates(session, tasks, scope.build_period_index(tasks.c.counted_at))
    return TaskReport(
        rates=TaskRates(
            completion=sum((rate.completion for rate in rates.values()), Ratio()),
            on_time=sum((rate.on_time for rate in rates.values()), Ratio()),
        ),
        interval=scope.interval,
        periods=[
            TaskReportPeriod(**dict(period), rates=rates.get(index, TaskRates()))
            for index, period in enumerate(scope.periods)
        ],
    )


async def list_task_performance(
    session: Session, *, scope: ReportScope, grouping: TaskGrouping
) -> list[TaskPerformance]:
    """List the groups that have tasks in the range, from the one with the most tasks."""
    tasks = select_report_tasks(scope)
    group_columns = {
        TaskGrouping.DEPARTMENT: tasks.c.department_id,
        TaskGrouping.TEAM: tasks.c.team_id,
        TaskGrouping.ASSIGNEE: tasks.c.assignee_id,
    }
    rates = await aggregate_rates(session, tasks, group_columns[grouping])
    return [TaskPerformance(group_id=group_id, rates=rates[group_id]) for group_id in rates]


def select_report_tasks(scope: ReportScope) -> Subquery:
    """Select the tasks due in the range, and the undated tasks that were completed in it."""
    tasks = select(
        Task.department_id, Task.team_id, Task.assignee_id, Task.due_at, Task.completed_at
    ).where(Task.department_id.in_(scope.department_ids))
    dated_tasks = tasks.add_columns(Task.due_at.label("counted_at")).where(
        scope.build_range_condition(Task.due_at), Task.status != TaskStatus.CANCELLED
    )
    undated_tasks = tasks.add_columns(Task.completed_at.label("counted_at")).where(
        Task.due_at.is_(None), scope.build_range_condition(Task.completed_at)
    )
    return union_all(dated_tasks, undated_tasks).subquery()


async def aggregate_rates(
    session: Session, tasks: Subquery, group_key: ColumnElement[KeyT]
) -> dict[KeyT, TaskRates]:
    statement = (
        select(
            group_key.label("group_key"),
            func.count(tasks.c.due_at).label("due_count"),
            func.count(tasks.c.due_at)
            .filter(tasks.c.completed_at.is_not(None))
            .label("due_and_done_count"),
            func.count(tasks.c.completed_at).label("done_count"),
            func.count().filter(tasks.c.completed_at > tasks.c.due_at).label("late_count"),
        )
        .group_by("group_key")
        .order_by(func.count().desc(), "group_key")
    )
    return {
        row.group_key: TaskRates(
            completion=Ratio(count=row.due_and_done_count, total=row.due_count),
            on_time=Ratio(count=row.done_count - row.late_count, total=row.done_count),
        )
        for row in await session.execute(statement)
    }
