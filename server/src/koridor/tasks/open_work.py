"""The open tasks of a person, a team or a department."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import SelectBase, select

from koridor.core.database import Session
from koridor.tasks.models import Task
from koridor.tasks.queries import PRIORITY_ORDER


async def list_assigned_tasks(session: Session, staff_id: UUID, limit: int) -> Sequence[Task]:
    statement = select(Task).filter_by(assignee_id=staff_id, is_closed=False, template_id=None)
    return (await session.scalars(statement.order_by(*PRIORITY_ORDER).limit(limit))).all()


def select_department_tasks(department_id: UUID) -> SelectBase:
    return select(Task.id).filter_by(department_id=department_id, is_closed=False, template_id=None)


def select_team_tasks(team_id: UUID) -> SelectBase:
    return select(Task.id).filter_by(team_id=team_id, is_closed=False, template_id=None)
