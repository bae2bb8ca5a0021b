"""The upcoming shifts of a person or a department.

A removal from the working copy takes effect only when its week is published, so both copies count.
"""

from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import Select, SelectBase, select, union

from koridor.core.clock import get_current_time
from koridor.core.database import Session
from koridor.shifts.models import PublishedAssignment, PublishedShift, Shift, ShiftAssignment


async def list_future_shifts(session: Session, staff_id: UUID, limit: int) -> Sequence[object]:
    copies = (
        select_future_shifts(model, staff_id) for model in (ShiftAssignment, PublishedAssignment)
    )
    return (await session.execute(union(*copies).order_by("start_at").limit(limit))).all()


def select_future_shifts(
    model: type[ShiftAssignment | PublishedAssignment], staff_id: UUID
) -> Select[UUID, UUID, UUID, datetime, datetime]:
    return select(
        model.shift_id, model.department_id, model.week_id, model.start_at, model.end_at
    ).where(model.staff_id == staff_id, model.end_at > get_current_time())


def select_department_shifts(department_id: UUID) -> SelectBase:
    copies = (
        select(model.id).where(
            model.department_id == department_id, model.end_at > get_current_time()
        )
        for model in (Shift, PublishedShift)
    )
    return union(*copies)
