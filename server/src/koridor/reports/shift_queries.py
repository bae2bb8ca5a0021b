"""Shift fill rate, over the published shifts that start in the range."""

from collections import defaultdict
from uuid import UUID

from sqlalchemy import ColumnElement, func, select

from koridor.core.conditions import match_any_id
from koridor.core.database import Session
from koridor.reports.schemas import DepartmentShiftFill, Ratio, ShiftFillPeriod, ShiftFillReport
from koridor.reports.scope import ReportScope
from koridor.shifts.models import PublishedAssignment, PublishedShift


async def get_shift_fill_report(session: Session, *, scope: ReportScope) -> ShiftFillReport:
    headcounts = await aggregate_by_department_and_period(
        session, scope, PublishedShift, func.sum(PublishedShift.headcount)
    )
    assignment_counts = await aggregate_by_department_and_period(
        session, scope, PublishedAssignment, func.count()
    )
    department_fills: dict[UUID, Ratio] = defaultdict(Ratio)
    period_fills: dict[int, Ratio] = defaultdict(Ratio)
    for (department_id, period_index), headcount in sorted(headcounts.items()):
        fill = Ratio(count=assignment_counts.get((department_id, period_index), 0), total=headcount)
        department_fills[department_id] += fill
        period_fills[period_index] += fill
    return ShiftFillReport(
        fill=sum(department_fills.values(), Ratio()),
        interval=scope.interval,
        periods=[
            ShiftFillPeriod(**dict(period), fill=period_fills[index])
            for index, period in enumerate(scope.periods)
        ],
        departments=[
            DepartmentShiftFill(department_id=department_id, fill=fill)
            for department_id, fill in department_fills.items()
        ],
    )


async def aggregate_by_department_and_period(
    session: Session,
    scope: ReportScope,
    model: type[PublishedShift | PublishedAssignment],
    aggregate: ColumnElement[int],
) -> dict[tuple[UUID, int], int]:
    period_index = scope.build_period_index(model.start_at).label("period_index")
    rows = await session.execute(
        select(model.department_id, period_index, aggregate.label("value"))
        .where(
            match_any_id(model.department_id, scope.department_ids),
            scope.build_range_condition(model.start_at),
        )
        .group_by(model.department_id, "period_index")
    )
    return {(row.department_id, row.period_index): row.value for row in rows}
