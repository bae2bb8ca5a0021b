"""Plan and calendar reads, under row security."""

from datetime import date, timedelta
from uuid import UUID

from sqlalchemy import select

from koridor.core.actor import Actor
from koridor.core.database import Session
from koridor.core.errors import CoreErrorCode, InvalidInputError, NotFoundError
from koridor.core.pagination import Page, fetch_page
from koridor.core.records import get_record
from koridor.maintenance.models import MaintenancePlan, Ticket
from koridor.maintenance.plan_schemas import (
    MaintenanceCalendarQuery,
    MaintenanceOccurrence,
    MaintenancePlanQuery,
    MaintenancePlanRead,
)
from koridor.maintenance.recurrence import list_due_dates
from koridor.maintenance.schemas import TicketSummary

# A month grid shows at most six weeks.
MAX_CALENDAR_DAY_COUNT = 42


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
    plans = await session.scalars(
        select(MaintenancePlan)
        .filter_by(**filters)
        .where(MaintenancePlan.is_active, MaintenancePlan.next_due <= query.to_date)
    )
    tickets = await session.scalars(
        select(Ticket)
        .filter_by(**filters)
        .where(Ticket.due_date.between(query.from_date, query.to_date))
    )
    occurrences = [
        build_planned_occurrence(plan, due_date)
        for plan in plans
        for due_date in list_due_dates(plan, query.from_date, query.to_date)
    ]
    occurrences += [build_ticket_occurrence(ticket) for ticket in tickets]
    # A ticket that the job created between the two statements replaces its planned occurrence.
    occurrences_by_key = {(entry.due_date, entry.plan_id): entry for entry in occurrences}
    return [occurrences_by_key[key] for key in sorted(occurrences_by_key)]


def require_calendar_range(query: MaintenanceCalendarQuery) -> None:
    last_date = query.from_date + timedelta(days=MAX_CALENDAR_DAY_COUNT - 1)
    if not query.from_date <= query.to_date <= last_date:
        raise InvalidInputError(
            CoreErrorCode.INVALID_INPUT,
            f"toDate ({query.to_date}) must be between {query.from_date} and {last_date}",
            field="toDate",
            maxDays=MAX_CALENDAR_DAY_COUNT,
        )


def build_planned_occurrence(plan: MaintenancePlan, due_date: date) -> MaintenanceOccurrence:
    return MaintenanceOccurrence(
        due_date=due_date,
        plan_id=plan.id,
        department_id=plan.department_id,
        asset=plan.asset,
        category=plan.category,
        ticket=None,
    )


def build_ticket_occurrence(ticket: Ticket) -> MaintenanceOccurrence:
    return MaintenanceOccurrence(
        due_date=ticket.due_date,
        plan_id=ticket.plan_id,
        department_id=ticket.department_id,
        asset=ticket.asset,
        category=ticket.category,
        ticket=TicketSummary.model_validate(ticket),
    )
