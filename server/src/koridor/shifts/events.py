"""Live updates. A working copy goes only to those who manage its department."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import bindparam, select

from koridor.core.actor import Actor
from koridor.core.conditions import match_id_parameter
from koridor.core.database import Session
from koridor.directory.staff_models import Staff
from koridor.realtime.events import emit_event, invalidate_queries
from koridor.realtime.rooms import get_admins_room, get_department_room, get_managers_room
from koridor.realtime.schemas import QueryTopic
from koridor.shifts.models import ShiftWeek
from koridor.shifts.queries import ShiftsByWeek, build_week_records, load_working_shifts
from koridor.shifts.schemas import ShiftWeekRead
from koridor.shifts.weeks import list_manager_rooms

SELECT_OTHER_DEPARTMENT_IDS = select(Staff.department_id).where(
    match_id_parameter(Staff.id, "staff_ids"), Staff.department_id != bindparam("department_id")
)


async def emit_week_update(session: Session, *, actor: Actor, week: ShiftWeek) -> ShiftWeekRead:
    await session.flush()
    shifts_by_week = await load_working_shifts(session, weeks=[week])
    [record] = await emit_week_updates(session, actor=actor, shifts_by_week=shifts_by_week)
    return record


async def emit_week_updates(
    session: Session, *, actor: Actor, shifts_by_week: ShiftsByWeek
) -> list[ShiftWeekRead]:
    """Send the weeks to their managers after the commit, and return what is sent."""
    records = await build_week_records(session, actor=actor, shifts_by_week=shifts_by_week)
    for week, record in zip(shifts_by_week, records, strict=True):
        emit_event(session, "shift-week:update", record, rooms=list_manager_rooms(week))
    return records


async def invalidate_external_availability(
    session: Session, *, week: ShiftWeek, staff_ids: Collection[UUID]
) -> None:
    """Make the managers of people from other departments refetch those people's availability."""
    if not staff_ids:
        return
    parameters = {"staff_ids": list(staff_ids), "department_id": week.department_id}
    department_ids = await session.scalars(SELECT_OTHER_DEPARTMENT_IDS, parameters)
    rooms = [get_managers_room(department_id) for department_id in department_ids if department_id]
    invalidate_queries(session, QueryTopic.SHIFTS, rooms=rooms)


def invalidate_department_rosters(session: Session, actor: Actor, department_id: UUID) -> None:
    rooms = [
        get_department_room(department_id),
        get_managers_room(department_id),
        get_admins_room(actor.facility_id),
    ]
    invalidate_queries(session, QueryTopic.SHIFTS, rooms=rooms)
