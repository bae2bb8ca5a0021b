"""Who decides a person's leave. PostgreSQL enforces the same rules."""

from collections.abc import Iterable
from uuid import UUID

from sqlalchemy import ColumnElement, SQLColumnExpression, func, literal, select

from koridor.core.actor import Actor
from koridor.core.database import Session
from koridor.core.errors import ForbiddenError
from koridor.core.records import acquire_advisory_lock, get_record
from koridor.directory.staff_models import Staff
from koridor.leave.errors import LeaveErrorCode


def build_supervised_condition(staff_id: SQLColumnExpression[UUID]) -> ColumnElement[bool]:
    """Match the staff whose leave the current actor decides."""
    return staff_id.in_(select(func.list_supervised_staff_ids()))


async def can_decide_leave(session: Session, *, staff_id: UUID) -> bool:
    return bool(await session.scalar(select(build_supervised_condition(literal(staff_id)))))


async def get_supervised_staff(session: Session, *, actor: Actor, staff_id: UUID) -> Staff:
    """Return the staff record; raise 403 unless `actor` decides its leave and absences."""
    staff = await get_record(session, Staff, staff_id)
    actor.require_manager_of(staff.department_id)
    if staff.id == actor.id and not await can_decide_leave(session, staff_id=staff.id):
        raise ForbiddenError(
            LeaveErrorCode.LEAVE_SELF_DECISION,
            f"staff {actor.id} cannot decide their own leave or absences",
        )
    return staff


async def acquire_leave_locks(session: Session, staff_ids: Iterable[UUID]) -> None:
    """Serialise the writes to each person's leave and absences, which check each other's rows."""
    await acquire_advisory_lock(session, *(f"leave:{staff_id}" for staff_id in staff_ids))
