"""Plan and calendar reads, under row security."""

from datetime import timedelta
from functools import cache, partial
from uuid import UUID

from sqlalchemy import select

from koridor.core.actor import Actor
from koridor.core.database import Session
from koridor.core.errors import CoreErrorCode, InvalidInputError, NotFoundError
from koridor.core.pagination import Page, fetch_page, select_fields
from koridor.core.records import get_record
from koridor.maintenance.models import MaintenancePlan, Ticket
from koridor.maintenance.plan_schemas import (
    MaintenanceCalendarQuery,
    MaintenanceOccurrence,
    MaintenancePlanQuery,
    MaintenancePlanRead,
)
from koridor.maintenance.recurrence import Recurrence, list_due_dates
from koridor.maintenance.schemas import TicketSummary

# A month grid shows at most six weeks.
MAX_CALENDAR_DAY_COUNT = 42
# An admin's calendar reads every plan of the hospital, so these create no ORM objects.
SELECT_CALENDAR_PLANS = select(
    MaintenancePlan.id.label("plan_id"),
    MaintenancePlan.department_id,
    MaintenancePlan.asset,
    MaintenancePlan.category,
    *(getattr(MaintenancePlan, name) for name in Recurrence._fields),
).where(MaintenancePlan.is_active)
SELECT_CALENDAR_TICKETS = select_fields(Ticket, TicketSummary).add_columns(
    Ticket.plan_id, Ticket.department_id, Ticket.asset, Ticket.category, Ticket.due_date
)


async def list_plans(
    session: Session, *, actor: Actor, query: MaintenancePlanQuery
) -> Page[MaintenancePlanRead]:
    statement = select(MaintenancePlan).filter_by(facility_id=actor.facility_id, is_deleted=False)
    if query.department_id is not None:
        statement = statement.filter_by(department_id=query.department_id)
    rows, cursor = await fetch_page(
        session, statement, query=query, sort_columns=[MaintenancePlan.next_due, MaintenancePlan.id]
    )
    return Page[MaintenancePlanRead](items=rows, next_cursor=cursor)


async def get_plan(session: Session, *, plan_id: UUID) -> MaintenancePlanRead:
    return MaintenancePlanRead.model_validate(await get_undeleted_plan(session, plan_id))


async def get_undeleted_plan(
    session: Session, plan_id: UUID, *, for_update: bool = False
) -> MaintenancePlan:
    plan = await get_record(session, MaintenancePlan, plan_id, for_update=for_update)
    if plan.is_deleted:
        raise NotFoundError(CoreErrorCode.NOT_FOUND, f"plan {plan_id} is deleted")
    return plan


async def list_occurrences(
    session: Session, *, actor: Actor, query: MaintenanceCalendarQuery
) -> list[MaintenanceOccurrence]:
    """List the tickets that plans created in the range and the due dates to come, by date."""
    require_calendar_range(query)
    filters = {"facility_id": actor.facility_id}
    if query.department_id is not None:
        filters["department_id"] = query.department_id
    plans = await session.fetch_rows(
        SELECT_CALENDAR_PLANS.filter_by(**filters).where(MaintenancePlan.next_due <= query.to_date)
    )
    tickets = await session.fetch_rows(
        SELECT_CALENDAR_TICKETS.filter_by(**filters).where(
            Ticket.due_date.between(query.from_date, query.to_date)
        )
    )
    # Many plans have the same recurrence.
    list_dates = cache(partial(list_due_dates, from_date=query.from_date, to_date=query.to_date))
    rows = [
        plan | {"due_date": due_date, "ticket": None}
        for plan in plans
        for due_date in list_dates(Recurrence._make(plan[name] for name in Recurrence._fields))
    ]
    rows += [ticket | {"ticket": ticket} for ticket in tickets]
    # A ticket that the job created between the two statements replaces its planned occurrence.
    rows_by_key = {(row["due_date"], row["plan_id"]): row for row in rows}
    return [MaintenanceOccurrence.model_validate(rows_by_key[key]) for key in sorted(rows_by_key)]


def require_calendar_range(query: MaintenanceCalendarQuery) -> None:
    last_date = query.from_date + timedelta(days=MAX_CALENDAR_DAY_COUNT - 1)
    if not query.from_date <= query.to_date <= last_date:
        raise InvalidInputError(
            CoreErrorCode.INVALID_INPUT,
            f"toDate ({query.to_date}) must be between {query.from_date} and {last_date}",
            field="toDate",
            maxDays=MAX_CALENDAR_DAY_COUNT,
        )
