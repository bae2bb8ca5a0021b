"""Creates the tickets of due plans. Every worker runs this, so it is idempotent."""

from datetime import date, datetime, timedelta
from uuid import UUID, uuid4

from sqlalchemy import Date, Select, exists, func, select

from koridor.core.clock import get_current_time
from koridor.core.context import AppContext
from koridor.core.database import Session
from koridor.core.transactions import begin_owner_transaction
from koridor.directory.models import Facility
from koridor.maintenance.events import list_reader_rooms, publish_ticket
from koridor.maintenance.models import MaintenancePlan, Ticket, TicketEventKind
from koridor.maintenance.notification_kinds import TicketNotification
from koridor.maintenance.notifications import notify_responders
from koridor.maintenance.recurrence import get_first_due_date
from koridor.realtime.events import invalidate_queries
from koridor.realtime.schemas import QueryTopic


def select_due_plans(now: datetime) -> Select[MaintenancePlan, date]:
    """Select each plan whose ticket is to open, with its facility's local date."""
    today = func.timezone(Facility.time_zone, now).cast(Date)
    return (
        select(MaintenancePlan, today)
        .join(Facility, Facility.id == MaintenancePlan.facility_id)
        .where(MaintenancePlan.is_active)
        .where(MaintenancePlan.next_due - MaintenancePlan.lead_days <= today)
    )


async def process_due_plans(context: AppContext, *, now: datetime | None = None) -> None:
    now = now or get_current_time()
    async with begin_owner_transaction(context) as session:
        plan_ids = [plan.id for plan in await session.scalars(select_due_plans(now))]
    # One transaction per plan, because allocating a ticket number blocks the facility's reports.
    for plan_id in plan_ids:
        await process_plan(context, plan_id=plan_id, now=now)


async def process_plan(context: AppContext, *, plan_id: UUID, now: datetime) -> None:
    """If the plan is due, create one ticket and advance `next_due` until it is after today."""
    async with begin_owner_transaction(context) as session:
        # A second worker waits for the row lock, and then finds that the plan is no longer due.
        statement = select_due_plans(now).where(MaintenancePlan.id == plan_id)
        row = (await session.execute(statement.with_for_update(of=MaintenancePlan))).first()
        if row is None:
            return
        plan, today = row
        # An edit may have moved next_due back to a date that already has a ticket.
        has_ticket = exists().where(Ticket.plan_id == plan.id, Ticket.due_date == plan.next_due)
        if not await session.scalar(select(has_ticket)):
            await create_planned_ticket(session, plan, now)
        plan.next_due = get_first_due_date(plan, max(today, plan.next_due) + timedelta(days=1))
        invalidate_queries(session, QueryTopic.PLANS, rooms=list_reader_rooms(plan))


async def create_planned_ticket(session: Session, plan: MaintenancePlan, now: datetime) -> None:
    ticket = build_planned_ticket(plan, due_date=plan.next_due, created_at=now)
    session.add(ticket)
    event: dict[str, object] = {
        "actor_id": None,
        "outbox_item_id": None,
        "kind": TicketEventKind.CREATE,
        "payload": {},
        "at": now,
    }
    await publish_ticket(session, ticket, event)
    await notify_responders(session, ticket, TicketNotification.TICKET_PLANNED, actor_id=None)


def build_planned_ticket(plan: MaintenancePlan, *, due_date: date, created_at: datetime) -> Ticket:
    return Ticket(
        id=uuid4(),
        facility_id=plan.facility_id,
        department_id=plan.department_id,
        asset=plan.asset,
        asset_id=plan.asset_id,
        is_calibration=plan.is_calibration,
        category=plan.category,
        description=plan.description,
        plan_id=plan.id,
        due_date=due_date,
        reported_at=created_at,
        updated_at=created_at,
    )
