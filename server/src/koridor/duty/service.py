"""Who is on duty, and the facility setting that shares the published roster with all staff."""

from uuid import UUID

from sqlalchemy import bindparam, delete, select, text
from sqlalchemy.dialects.postgresql import insert

from koridor.audit.models import AuditAction
from koridor.audit.service import record_audit_event
from koridor.core.actor import Actor
from koridor.core.clock import get_current_time
from koridor.core.database import Session
from koridor.core.local_time import get_dates_range, get_month_start
from koridor.core.prepared_query import PreparedQuery
from koridor.core.records import get_record
from koridor.core.rows import parse_rows
from koridor.directory.models import Department
from koridor.directory.queries import get_facility
from koridor.duty.models import DepartmentPhone, DutySettings
from koridor.duty.schemas import (
    DutyBoard,
    SharedRosterQuery,
)
from koridor.realtime.events import invalidate_queries
from koridor.realtime.rooms import get_facility_room
from koridor.realtime.schemas import QueryTopic
from koridor.rosters.months import get_planning_end
from koridor.shifts.models import PublishedAssignment, PublishedShift
from koridor.shifts.queries import build_members_column
from koridor.shifts.schemas import ShiftRead

SELECT_IS_SHARED = PreparedQuery(text("SELECT is_roster_shared()"))
SELECT_DUTY_SHIFTS = PreparedQuery(text("SELECT * FROM list_duty_shifts()"))
SELECT_PHONES = PreparedQuery(
    select(DepartmentPhone.department_id, DepartmentPhone.phone).filter_by(
        facility_id=bindparam("facility_id")
    )
)


async def is_roster_shared(session: Session) -> bool:
    return bool(await session.fetch_value(SELECT_IS_SHARED))


async def get_duty_board(session: Session, *, actor: Actor) -> DutyBoard:
    return DutyBoard(
        generated_at=get_current_time(),
        is_roster_shared=await is_roster_shared(session),
        shifts=await session.fetch_rows(SELECT_DUTY_SHIFTS),
        phones=await session.fetch_rows(SELECT_PHONES, facility_id=actor.facility_id),
    )


async def list_shared_shifts(
    session: Session, *, actor: Actor, query: SharedRosterQuery
) -> list[ShiftRead]:
    """Like the planner's month, it runs to the Sunday of its last week."""
    if query.department_id != actor.department_id or not await is_roster_shared(session):
        actor.require_manager_of(query.department_id)
    await get_record(session, Department, query.department_id)
    time_zone = (await get_facility(session, actor=actor)).zone_info
    month_start = get_month_start(query.month)
    period = get_dates_range(month_start, get_planning_end(month_start), time_zone)
    shift = PublishedShift
    rows = await session.execute(
        select(shift.id, shift.start_at, shift.end_at, shift.location, shift.headcount)
        .add_columns(shift.shift_type_id, build_members_column(PublishedShift, PublishedAssignment))
        .where(
            shift.department_id == query.department_id,
            shift.start_at >= period.start_at,
            shift.start_at < period.end_at,
        )
        .order_by(shift.start_at, shift.end_at, shift.id)
    )
    return parse_rows(ShiftRead, rows)


async def set_roster_sharing(session: Session, *, actor: Actor, is_shared: bool) -> None:
    actor.require_admin()
    if is_shared == await is_roster_shared(session):
        return
    values = {"is_roster_shared": is_shared}
    await session.execute(
        insert(DutySettings)
        .values(facility_id=actor.facility_id, **values)
        .on_conflict_do_update(index_elements=[DutySettings.facility_id], set_=values)
    )
    record_audit_event(
        session,
        actor=actor,
        action=AuditAction.FACILITY_UPDATED,
        details={"changedFields": ["isRosterShared"]},
    )
    invalidate_queries(session, QueryTopic.SHIFTS, rooms=[get_facility_room(actor.facility_id)])


async def set_department_phone(
    session: Session, *, actor: Actor, department_id: UUID, phone: str | None
) -> None:
    await get_record(session, Department, department_id)
    actor.require_manager_of(department_id)
    if phone is None:
        await session.execute(delete(DepartmentPhone).filter_by(department_id=department_id))
    else:
        await session.execute(
            insert(DepartmentPhone)
            .values(department_id=department_id, facility_id=actor.facility_id, phone=phone)
            .on_conflict_do_update(
                index_elements=[DepartmentPhone.department_id], set_={"phone": phone}
            )
        )
