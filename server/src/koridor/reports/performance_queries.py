"""How often maintenance meets its deadlines, and which assets cost the most."""

from datetime import datetime

from sqlalchemy import ColumnElement, SQLColumnExpression, func, select

from koridor.assets.models import Asset
from koridor.core.clock import get_current_time
from koridor.core.conditions import match_any_id
from koridor.core.database import Session
from koridor.core.rows import parse_rows
from koridor.maintenance.models import Ticket
from koridor.reports.maintenance_schemas import AssetCost, MaintenancePerformanceReport
from koridor.reports.schemas import Ratio
from koridor.reports.scope import ReportScope

MAX_ASSET_COUNT = 10

TimeColumn = SQLColumnExpression[datetime | None]


def build_outcome_counts(reached_at: TimeColumn, due_at: TimeColumn) -> list[ColumnElement[int]]:
    """Count those on time, and those that are decided: reached, or past their deadline."""
    is_decided = reached_at.is_not(None) | (due_at < get_current_time())
    return [func.count().filter(reached_at <= due_at), func.count().filter(is_decided)]


async def get_performance_report(
    session: Session, *, scope: ReportScope
) -> MaintenancePerformanceReport:
    in_scope = match_any_id(Ticket.department_id, scope.department_ids)
    repair_counts = build_outcome_counts(Ticket.resolved_at, Ticket.repair_due_at)
    faults = select(
        *build_outcome_counts(Ticket.responded_at, Ticket.response_due_at), *repair_counts
    ).where(in_scope, Ticket.plan_id.is_(None), scope.build_range_condition(Ticket.reported_at))
    planned_jobs = select(*repair_counts).where(
        in_scope,
        Ticket.facility_id == scope.facility_id,
        Ticket.due_date.between(scope.start_date, scope.end_date),
    )
    counts = [*(await session.execute(faults)).one(), *(await session.execute(planned_jobs)).one()]
    response, repair, planned = (
        Ratio(count=count, total=total)
        for count, total in zip(counts[::2], counts[1::2], strict=True)
    )
    return MaintenancePerformanceReport(
        response=response,
        repair=repair,
        planned=planned,
        costliest_assets=await list_costliest_assets(session, scope),
    )


async def list_costliest_assets(session: Session, scope: ReportScope) -> list[AssetCost]:
    total_cost = func.sum(Ticket.total_cost).label("total_cost")
    statement = (
        select(Asset.id.label("asset_id"), Asset.name, Asset.asset_number, total_cost)
        .add_columns(func.count().label("ticket_count"))
        .join(Ticket, Ticket.asset_id == Asset.id)
        .where(
            match_any_id(Ticket.department_id, scope.department_ids),
            scope.build_range_condition(Ticket.cost_at),
        )
        .group_by(Asset.id)
        .having(total_cost > 0)
        .order_by(total_cost.desc(), Asset.id)
        .limit(MAX_ASSET_COUNT)
    )
    return parse_rows(AssetCost, await session.execute(statement))
