"""Completion rate and on-time rate.

A task counts in the period in which it is due. An undated task counts only toward the on-time
rate, as on time, in the period in which it was completed. Occurrences of templates count only
toward the check rate.
"""

from collections import defaultdict
from typing import TypeVar
from uuid import UUID

from sqlalchemy import Select, SQLColumnExpression, func, select

from koridor.core.clock import get_current_time
from koridor.core.conditions import match_any_id
from koridor.core.database import Session
from koridor.reports.schemas import (
    DepartmentCheckRate,
    Ratio,
    TaskGrouping,
    TaskPerformance,
    TaskRates,
    TaskReport,
    TaskReportPeriod,
)
from koridor.reports.scope import ReportScope
from koridor.tasks.models import IS_OCCURRENCE, IS_ONE_OFF, Task, TaskStatus

KeyT = TypeVar("KeyT")

GROUP_COLUMNS: dict[TaskGrouping, SQLColumnExpression[UUID | None]] = {
    TaskGrouping.DEPARTMENT: Task.department_id,
    TaskGrouping.TEAM: Task.team_id,
    TaskGrouping.ASSIGNEE: Task.assignee_id,
}


async def get_task_report(session: Session, *, scope: ReportScope) -> TaskReport:
    rates = await aggregate_rates(
        session,
        scope,
        dated_key=scope.build_period_index(Task.due_at),
        undated_key=scope.build_period_index(Task.completed_at),
    )
    return TaskReport(
        checks=await list_check_rates(session, scope=scope),
        rates=TaskRates(
            completion=sum((rate.completion for rate in rates.values()), Ratio()),
            on_time=sum((rate.on_time for rate in rates.values()), Ratio()),
        ),
        interval=scope.interval,
        periods=[
            TaskReportPeriod(**dict(period), rates=rates[index])
            for index, period in enumerate(scope.periods)
        ],
    )


async def list_task_performance(
    session: Session, *, scope: ReportScope, grouping: TaskGrouping
) -> list[TaskPerformance]:
    """List the groups that have tasks in the range, from the one with the most tasks due."""
    column = GROUP_COLUMNS[grouping]
    rates = await aggregate_rates(session, scope, dated_key=column, undated_key=column)
    groups = [TaskPerformance(group_id=group_id, rates=rates[group_id]) for group_id in rates]
    return sorted(groups, key=lambda group: (-group.rates.completion.total, str(group.group_id)))


async def list_check_rates(session: Session, *, scope: ReportScope) -> list[DepartmentCheckRate]:
    """Done ÷ (done + missed) occurrences, by the day on which they opened."""
    is_done = Task.status == TaskStatus.DONE
    statement = select(Task.department_id, func.count().filter(is_done), func.count()).where(
        IS_OCCURRENCE,
        match_any_id(Task.department_id, scope.department_ids),
        scope.build_range_condition(Task.opens_at),
        Task.status != TaskStatus.CANCELLED,
        is_done | (Task.due_at <= get_current_time()),
    )
    rows = await session.execute(
        statement.group_by(Task.department_id).order_by(Task.department_id)
    )
    return [
        DepartmentCheckRate(department_id=department_id, on_time=Ratio(count=count, total=total))
        for department_id, count, total in rows
    ]


async def aggregate_rates(
    session: Session,
    scope: ReportScope,
    *,
    dated_key: SQLColumnExpression[KeyT],
    undated_key: SQLColumnExpression[KeyT],
) -> defaultdict[KeyT, TaskRates]:
    # Two statements, because a UNION of them gets no parallel plan under row security.
    rates = await aggregate_dated_rates(session, scope, group_key=dated_key)
    undated_counts: Select[KeyT, int] = select(undated_key.label("group_key"), func.count()).where(
        match_any_id(Task.department_id, scope.department_ids),
        Task.due_at.is_(None),
        scope.build_range_condition(Task.completed_at),
    )
    for key, done_count in await session.execute(undated_counts.group_by("group_key")):
        rates[key].on_time += Ratio(count=done_count, total=done_count)
    return rates


async def aggregate_dated_rates(
    session: Session, scope: ReportScope, *, group_key: SQLColumnExpression[KeyT]
) -> defaultdict[KeyT, TaskRates]:
    """The completion rates are final; the on-time rates lack undated tasks."""
    dated_counts: Select[KeyT, int, int, int] = select(
        group_key.label("group_key"),
        func.count(),
        func.count(Task.completed_at),
        func.count().filter(Task.completed_at <= Task.due_at),
    ).where(
        match_any_id(Task.department_id, scope.department_ids),
        scope.build_range_condition(Task.due_at),
        Task.status != TaskStatus.CANCELLED,
        IS_ONE_OFF,
    )
    rates: defaultdict[KeyT, TaskRates] = defaultdict(TaskRates)
    dated_rows = await session.execute(dated_counts.group_by("group_key"))
    for key, due_count, done_count, on_time_count in dated_rows:
        rates[key] = TaskRates(
            completion=Ratio(count=done_count, total=due_count),
            on_time=Ratio(count=on_time_count, total=done_count),
        )
    return rates
