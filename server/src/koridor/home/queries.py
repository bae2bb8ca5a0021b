"""The figures of Home. Each uses the conditions of the list or the report that it opens."""

from datetime import datetime
from decimal import Decimal
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import ColumnElement, bindparam, exists, func, or_, select

from koridor.core.actor import Actor
from koridor.core.conditions import match_id_parameter
from koridor.core.database import Session
from koridor.core.periods import TimeRange
from koridor.core.prepared_query import PreparedQuery
from koridor.directory.models import Department, DepartmentManager, Facility
from koridor.directory.staff_models import Staff
from koridor.home.schemas import DepartmentTile, HomeTaskCounts, SetupChecklist
from koridor.maintenance.models import Ticket
from koridor.reports.schemas import Ratio
from koridor.shifts.models import Shift
from koridor.tasks.models import IS_ONE_OFF, Task, TaskStatus
from koridor.tasks.queries import build_status_condition
from koridor.tasks.schemas import TaskStatusFilter

NO_COST = Decimal("0.00")
START_AT = bindparam("start_at", type_=Task.due_at.type)
END_AT = bindparam("end_at", type_=Task.due_at.type)


def build_counts_query(
    is_in_scope: ColumnElement[bool], *done_conditions: ColumnElement[bool]
) -> PreparedQuery:
    """Select the active, overdue and done tasks that match `is_in_scope`, and the open tickets."""
    done_count = select(func.count()).where(
        is_in_scope,
        build_status_condition(TaskStatusFilter.DONE),
        Task.completed_at >= START_AT,
        *done_conditions,
    )
    ticket_count = select(func.count()).where(
        Ticket.facility_id == bindparam("facility_id"), Ticket.is_open
    )
    counts = select(
        func.count().label("active_count"),
        func.count().filter(Task.due_at < bindparam("now")).label("overdue_count"),
        done_count.correlate(None).label("done_count"),
        ticket_count.label("open_ticket_count"),
    )
    return PreparedQuery(counts.where(is_in_scope, build_status_condition(TaskStatusFilter.ACTIVE)))


IS_OWN_TASK = Task.assignee_id == bindparam("staff_id")
# updated_at is never before completed_at, and bounds the index scan. An admin's index lacks it.
WAS_UPDATED = Task.updated_at >= START_AT
SELECT_OWN_COUNTS = build_counts_query(IS_OWN_TASK, WAS_UPDATED)
SELECT_MANAGER_COUNTS = build_counts_query(
    or_(match_id_parameter(Task.department_id, "department_ids"), IS_OWN_TASK), WAS_UPDATED
)
SELECT_ADMIN_COUNTS = build_counts_query(Task.facility_id == bindparam("facility_id"))

SELECT_TIME_ZONE = PreparedQuery(select(Facility.time_zone).filter_by(id=bindparam("facility_id")))

COMPLETIONS = (
    select(
        Task.department_id,
        func.count(Task.completed_at).label("done_count"),
        func.count().label("due_count"),
    )
    .where(
        match_id_parameter(Task.department_id, "department_ids"),
        Task.due_at >= START_AT,
        Task.due_at < END_AT,
        Task.status != TaskStatus.CANCELLED,
        IS_ONE_OFF,
    )
    .group_by(Task.department_id)
    .subquery()
)
COSTS = (
    select(Ticket.department_id, func.sum(Ticket.total_cost).label("total_cost"))
    .where(
        match_id_parameter(Ticket.department_id, "department_ids"),
        Ticket.cost_at >= START_AT,
        Ticket.cost_at < END_AT,
    )
    .group_by(Ticket.department_id)
    .subquery()
)
SELECT_TILES = PreparedQuery(
    select(Department.id, COMPLETIONS.c.done_count, COMPLETIONS.c.due_count, COSTS.c.total_cost)
    .outerjoin(COMPLETIONS, COMPLETIONS.c.department_id == Department.id)
    .outerjoin(COSTS, COSTS.c.department_id == Department.id)
    .where(match_id_parameter(Department.id, "department_ids"))
    .order_by(Department.id)
)
SELECT_SETUP_STEPS = PreparedQuery(
    select(
        exists().select_from(Department).label("has_departments"),
        exists().where(Staff.id != bindparam("staff_id")).label("has_invited_staff"),
        exists().select_from(DepartmentManager).label("has_department_managers"),
        exists().where(match_id_parameter(Task.department_id, "department_ids")).label("has_tasks"),
        exists()
        .where(match_id_parameter(Shift.department_id, "department_ids"))
        .label("has_shifts"),
    )
)


async def get_time_zone(session: Session, *, actor: Actor) -> ZoneInfo:
    return ZoneInfo(await session.fetch_value(SELECT_TIME_ZONE, facility_id=actor.facility_id))


async def count_tasks_and_tickets(
    session: Session, *, actor: Actor, completed_since: datetime, now: datetime
) -> tuple[HomeTaskCounts, int]:
    """Return the task counts and the number of open tickets."""
    assignee_id: UUID | None = None
    if actor.is_admin:
        query = SELECT_ADMIN_COUNTS
    elif actor.managed_department_ids:
        query = SELECT_MANAGER_COUNTS
    else:
        query, assignee_id = SELECT_OWN_COUNTS, actor.id
    [counts] = await session.fetch_rows(
        query,
        staff_id=actor.id,
        facility_id=actor.facility_id,
        department_ids=list(actor.visible_department_ids),
        start_at=completed_since,
        now=now,
    )
    open_ticket_count = counts.pop("open_ticket_count")
    return HomeTaskCounts(assignee_id=assignee_id, **counts), open_ticket_count


async def list_department_tiles(
    session: Session, *, actor: Actor, period: TimeRange
) -> list[DepartmentTile]:
    if not actor.managed_department_ids:
        return []
    rows = await session.fetch_rows(
        SELECT_TILES,
        department_ids=list(actor.managed_department_ids),
        start_at=period.start_at,
        end_at=period.end_at,
    )
    return [
        DepartmentTile(
            department_id=row["id"],
            completion=Ratio(count=row["done_count"] or 0, total=row["due_count"] or 0),
            maintenance_cost=row["total_cost"] or NO_COST,
        )
        for row in rows
    ]


async def get_setup_checklist(session: Session, *, actor: Actor) -> SetupChecklist | None:
    if not actor.is_admin:
        return None
    [steps] = await session.fetch_rows(
        SELECT_SETUP_STEPS, staff_id=actor.id, department_ids=list(actor.managed_department_ids)
    )
    return None if all(steps.values()) else SetupChecklist(**steps)
