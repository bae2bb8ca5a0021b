"""The figures of Home. Each uses the conditions of the list or the report that it opens."""

from datetime import datetime

from sqlalchemy import exists, func, select

from koridor.core.actor import Actor
from koridor.core.conditions import match_any_id
from koridor.core.database import Session
from koridor.directory.models import Department, DepartmentManager
from koridor.directory.staff_models import Staff
from koridor.home.schemas import (
    DepartmentTile,
    HomeTaskCounts,
    SetupChecklist,
)
from koridor.maintenance.models import Ticket
from koridor.maintenance.queries import build_status_condition as build_ticket_status_condition
from koridor.maintenance.schemas import TicketStatusFilter
from koridor.reports.cost_queries import get_maintenance_cost_report
from koridor.reports.schemas import CostSummary
from koridor.reports.scope import ReportScope
from koridor.reports.task_queries import aggregate_dated_rates
from koridor.shifts.models import Shift
from koridor.tasks.models import Task
from koridor.tasks.queries import (
    build_completion_condition,
    build_reader_condition,
    build_status_condition,
)
from koridor.tasks.schemas import TaskStatusFilter


async def count_tasks(
    session: Session, *, actor: Actor, completed_since: datetime
) -> HomeTaskCounts:
    assignee_id = None if actor.is_admin or actor.managed_department_ids else actor.id
    task_count = select(func.count()).where(
        build_reader_condition(actor) if assignee_id is None else Task.assignee_id == assignee_id
    )
    # An admin's count has an index of its own, which lacks updated_at.
    is_completed = (
        Task.completed_at >= completed_since
        if actor.is_admin
        else build_completion_condition(completed_since)
    )
    active_counts = task_count.add_columns(
        func.count().filter(build_status_condition(TaskStatusFilter.OVERDUE))
    ).where(build_status_condition(TaskStatusFilter.ACTIVE))
    done_count = task_count.where(build_status_condition(TaskStatusFilter.DONE), is_completed)
    active_count, overdue_count = (await session.execute(active_counts)).one()
    return HomeTaskCounts(
        assignee_id=assignee_id,
        active_count=active_count,
        overdue_count=overdue_count,
        done_count=(await session.execute(done_count)).scalar_one(),
    )


async def count_open_tickets(session: Session, *, actor: Actor) -> int:
    statement = select(func.count()).where(
        Ticket.facility_id == actor.facility_id,
        build_ticket_status_condition(TicketStatusFilter.OPEN),
    )
    return (await session.execute(statement)).scalar_one()


async def list_department_tiles(session: Session, *, scope: ReportScope) -> list[DepartmentTile]:
    rates = await aggregate_dated_rates(session, scope, group_key=Task.department_id)
    cost_report = await get_maintenance_cost_report(session, scope=scope)
    costs = {row.department_id: row.cost for row in cost_report.departments}
    return [
        DepartmentTile(
            department_id=department_id,
            completion=rates[department_id].completion,
            maintenance_cost=costs.get(department_id, CostSummary()).total_cost,
        )
        for department_id in sorted(scope.department_ids)
    ]


async def get_setup_checklist(session: Session, *, actor: Actor) -> SetupChecklist | None:
    if not actor.is_admin:
        return None
    department_ids = actor.managed_department_ids
    statement = select(
        exists().select_from(Department).label("has_departments"),
        exists().where(Staff.id != actor.id).label("has_invited_staff"),
        exists().select_from(DepartmentManager).label("has_department_managers"),
        exists().where(match_any_id(Task.department_id, department_ids)).label("has_tasks"),
        exists().where(match_any_id(Shift.department_id, department_ids)).label("has_shifts"),
    )
    steps = (await session.execute(statement)).one()
    return None if all(steps) else SetupChecklist.model_validate(steps)
