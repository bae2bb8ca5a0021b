"""The work to reassign when a person is deactivated."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import Select, select, union

from koridor.core.actor import Actor
from koridor.core.clock import get_current_time
from koridor.core.database import Session
from koridor.core.records import get_record
from koridor.maintenance.models import Ticket
from koridor.maintenance.reassignment import reassign_open_tickets
from koridor.shifts.models import PublishedAssignment, ShiftAssignment
from koridor.staff.models import Staff
from koridor.staff.open_work_schemas import StaffOpenWork
from koridor.tasks.models import Task
from koridor.tasks.queries import PRIORITY_ORDER
from koridor.tasks.reassignment import reassign_open_tasks

MAX_ITEM_COUNT = 200


async def require_open_work_access(session: Session, *, actor: Actor, staff_id: UUID) -> None:
    actor.require_admin()
    await get_record(session, Staff, staff_id)


async def reassign_tasks(
    session: Session, *, actor: Actor, staff_id: UUID, assignee_id: UUID | None
) -> None:
    await require_open_work_access(session, actor=actor, staff_id=staff_id)
    await reassign_open_tasks(session, actor=actor, from_staff_id=staff_id, to_staff_id=assignee_id)


async def reassign_tickets(
    session: Session, *, actor: Actor, staff_id: UUID, technician_id: UUID | None
) -> None:
    await require_open_work_access(session, actor=actor, staff_id=staff_id)
    await reassign_open_tickets(
        session, actor=actor, from_staff_id=staff_id, to_staff_id=technician_id
    )


async def get_open_work(session: Session, *, actor: Actor, staff_id: UUID) -> StaffOpenWork:
    await require_open_work_access(session, actor=actor, staff_id=staff_id)
    tasks = await session.scalars(
        select(Task)
        .where(Task.assignee_id == staff_id, ~Task.is_closed)
        .order_by(*PRIORITY_ORDER)
        .limit(MAX_ITEM_COUNT)
    )
    tickets = await session.scalars(
        select(Ticket)
        .where(Ticket.technician_id == staff_id, Ticket.is_open)
        .order_by(Ticket.urgency_rank, Ticket.reported_at)
        .limit(MAX_ITEM_COUNT)
    )
    # A removal from the working copy takes effect only when its week is published again.
    shifts = await session.execute(
        union(
            select_future_shifts(ShiftAssignment, staff_id),
            select_future_shifts(PublishedAssignment, staff_id),
        )
        .order_by("start_at")
        .limit(MAX_ITEM_COUNT)
    )
    return StaffOpenWork.model_validate(
        {"tasks": tasks.all(), "tickets": tickets.all(), "shifts": shifts.all()}
    )


def select_future_shifts(
    model: type[ShiftAssignment | PublishedAssignment], staff_id: UUID
) -> Select[UUID, UUID, UUID, datetime, datetime]:
    return select(
        model.shift_id, model.department_id, model.week_id, model.start_at, model.end_at
    ).where(model.staff_id == staff_id, model.end_at > get_current_time())
