from sqlalchemy import func, select, tuple_

from koridor.core.conditions import match_any_id
from koridor.core.database import Session
from koridor.maintenance.models import Ticket
from koridor.reports.schemas import CategoryCost, CostSummary, DepartmentCost, MaintenanceCostReport
from koridor.reports.scope import ReportScope


async def get_maintenance_cost_report(
    session: Session, *, scope: ReportScope
) -> MaintenanceCostReport:
    total_cost = func.sum(Ticket.total_cost)
    labour_cost = func.sum(Ticket.labour_cost)
    statement = (
        select(
            Ticket.department_id,
            Ticket.category,
            func.count().label("ticket_count"),
            labour_cost.label("labour_cost"),
            # A ticket is rounded only on its total, so the difference keeps the parts consistent.
            (total_cost - labour_cost).label("materials_cost"),
            total_cost.label("total_cost"),
        )
        .where(
            match_any_id(Ticket.department_id, scope.department_ids),
            scope.build_range_condition(Ticket.cost_at),
        )
        .group_by(func.grouping_sets(Ticket.department_id, Ticket.category, tuple_()))
        .having(func.count() > 0)
        .order_by(total_cost.desc(), Ticket.department_id, Ticket.category)
    )
    report = MaintenanceCostReport(cost=CostSummary(), departments=[], categories=[])
    for row in await session.execute(statement):
        cost = CostSummary.model_validate(row._asdict())
        if row.department_id is not None:
            report.departments.append(DepartmentCost(department_id=row.department_id, cost=cost))
        elif row.category is not None:
            report.categories.append(CategoryCost(category=row.category, cost=cost))
        else:
            report.cost = cost
    return report
