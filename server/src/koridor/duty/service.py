"""Who is on duty, and the facility setting that shares the published roster with all staff."""

from uuid import UUID

from dateutil.relativedelta import relativedelta
from sqlalchemy import delete, func, select, text
from sqlalchemy.dialects.postgresql import insert

from koridor.audit.models import AuditAction
from koridor.audit.service import record_audit_event
from koridor.core.actor import Actor
from koridor.core.clock import get_current_time
from koridor.core.database import Session
from koridor.core.local_time import get_day_start, get_month_start
from koridor.core.records import get_record
from koridor.core.rows import parse_rows
from koridor.directory.models import Department
from koridor.directory.queries import get_facility
from koridor.duty.models import DepartmentPhone, DutySettings
from koridor.duty.schemas import (
    DepartmentPhoneRead,
    DutyBoard,
    DutyShift,
    SharedRosterQuery,
)
from koridor.realtime.events import invalidate_queries
from koridor.realtime.rooms import get_facility_room
from koridor.realtime.schemas import QueryTopic
from koridor.shifts.models import PublishedAssignment, PublishedShift
from koridor.shifts.queries import build_members_column
from koridor.shifts.schemas import ShiftRead


async def is_roster_shared(session: Session) -> bool:
    return bool(await session.scalar(select(func.is_roster_shared())))


async def get_duty_board(session: Session, *, actor: Actor) -> DutyBoard:
    shifts = await session.execute(text("SELECT * FROM list_duty_shifts()"))
    phones = await session.scalars(select(DepartmentPhone).filter_by(facility_id=actor.facility_id))
    return DutyBoard(
        generated_at=get_current_time(),
        is_roster_shared=await is_roster_shared(session),
        shifts=parse_rows(DutyShift, shifts),
        phones=[DepartmentPhoneRead.model_validate(phone) for phone in phones],
    )


async def list_shared_shifts(
    session: Session, *, actor: Actor, query: SharedRosterQuery
) -> list[ShiftRead]:
    if query.department_id != actor.department_id or not await is_roster_shared(session):
        actor.require_manager_of(query.department_id)
    await get_record(session, Department, query.department_id)
    time_zone = (await get_facility(session, actor=actor)).zone_info
    month_start = get_month_start(query.month)
    shift = PublishedShift
    rows = await session.execute(
        select(shift.id, shift.start_at, shift.end_at, shift.location, shift.headcount)
        .add_columns(shift.shift_type_id, build_members_column(PublishedShift, PublishedAssignment))
        .where(
            shift.department_id == query.department_id,
            shift.start_at >= get_day_start(month_start, time_zone),
            shift.start_at < get_day_start(month_start + relativedelta(months=1), time_zone),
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
