"""The open tickets and active plans of a person or a department."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import SelectBase, select

from koridor.core.database import Session
from koridor.maintenance.models import MaintenancePlan, Ticket


async def list_assigned_tickets(session: Session, staff_id: UUID, limit: int) -> Sequence[Ticket]:
    statement = select(Ticket).filter_by(technician_id=staff_id, is_open=True)
    statement = statement.order_by(Ticket.urgency_rank, Ticket.reported_at).limit(limit)
    return (await session.scalars(statement)).all()


def select_department_tickets(department_id: UUID) -> SelectBase:
    return select(Ticket.id).filter_by(department_id=department_id, is_open=True)


def select_department_plans(department_id: UUID) -> SelectBase:
    return select(MaintenancePlan.id).filter_by(department_id=department_id, is_active=True)
