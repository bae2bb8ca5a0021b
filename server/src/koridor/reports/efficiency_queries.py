"""Median time from creation to completion, over the records that were completed in the range."""

from datetime import datetime

from sqlalchemy import BigInteger, ColumnElement, SQLColumnExpression, func, select

from koridor.core.conditions import match_any_id
from koridor.core.database import Session
from koridor.maintenance.models import Ticket
from koridor.reports.schemas import EfficiencyReport, MedianDuration
from koridor.reports.scope import ReportScope
from koridor.tasks.models import Task
from koridor.tasks.queries import build_status_condition
from koridor.tasks.schemas import TaskStatusFilter


async def get_efficiency_report(session: Session, *, scope: ReportScope) -> EfficiencyReport:
    task_conditions = [
        Task.facility_id == scope.facility_id,
        build_status_condition(TaskStatusFilter.DONE),
        match_any_id(Task.department_id, scope.department_ids),
        scope.build_range_condition(Task.completed_at),
    ]
    ticket_conditions = [
        match_any_id(Ticket.department_id, scope.department_ids),
        ~Ticket.is_open,
        # Equal to resolved_at for these tickets, and indexed.
        scope.build_range_condition(Ticket.cost_at),
    ]
    return EfficiencyReport(
        task_completion=await get_median_duration(
            session, Task.created_at, Task.completed_at, task_conditions
        ),
        ticket_resolution=await get_median_duration(
            session, Ticket.reported_at, Ticket.resolved_at, ticket_conditions
        ),
    )


async def get_median_duration(
    session: Session,
    start_at: SQLColumnExpression[datetime],
    end_at: SQLColumnExpression[datetime | None],
    conditions: list[ColumnElement[bool]],
) -> MedianDuration:
    seconds = func.date_part("epoch", end_at - start_at).cast(BigInteger).label("seconds")
    # percentile_cont sorts floats in one process. Parallel workers presort these integers for it.
    durations = select(seconds).where(*conditions).order_by(seconds).subquery()
    statement = select(func.count(), func.percentile_cont(0.5).within_group(durations.c.seconds))
    record_count, median_seconds = (await session.execute(statement)).one()
    # Both times come from phones' clocks, so their difference can be negative.
    return MedianDuration(
        record_count=record_count,
        median_seconds=None if median_seconds is None else max(0, round(median_seconds)),
    )
