"""An absence is a day on which a person missed work without approved leave."""

from datetime import date
from uuid import UUID

from sqlalchemy import select

from koridor.core.actor import Actor
from koridor.core.clock import get_current_time
from koridor.core.database import Session
from koridor.core.errors import ConflictError, InvalidInputError
from koridor.core.local_time import get_local_date
from koridor.core.records import get_record
from koridor.directory.queries import get_facility
from koridor.directory.staff_queries import require_active_staff
from koridor.directory.staff_readers import list_self_and_manager_rooms
from koridor.leave.access import acquire_leave_locks, get_supervised_staff
from koridor.leave.errors import LeaveErrorCode
from koridor.leave.filters import build_active_overlap_condition
from koridor.leave.models import Absence, LeaveRequest, LeaveStatus
from koridor.leave.notification_kinds import LeaveNotification
from koridor.leave.schemas import AbsenceCreate, AbsenceRead, AbsenceUpdate
from koridor.leave.serializers import serialize_absence
from koridor.notifications.service import send_notification
from koridor.realtime.events import invalidate_queries
from koridor.realtime.schemas import QueryTopic


async def create_absence(session: Session, *, actor: Actor, values: AbsenceCreate) -> AbsenceRead:
    await get_supervised_staff(session, actor=actor, staff_id=values.staff_id)
    await acquire_leave_locks(session, [values.staff_id])
    if stored_absence := await session.get(Absence, values.id):
        return serialize_absence(session, stored_absence)
    absence = Absence(id=values.id, facility_id=actor.facility_id, staff_id=values.staff_id)
    notify_absentee(session, absence, actor=actor, kind=LeaveNotification.ABSENCE_RECORDED)
    return await save_absence(session, absence, actor=actor, values=values)


async def update_absence(
    session: Session, *, actor: Actor, absence_id: UUID, values: AbsenceUpdate
) -> AbsenceRead:
    absence = await get_record(session, Absence, absence_id)
    stored = serialize_absence(session, absence)
    if (stored.date, stored.reason) != (values.date, values.reason):
        notify_absentee(session, absence, actor=actor, kind=LeaveNotification.ABSENCE_UPDATED)
    return await save_absence(session, absence, actor=actor, values=values)


async def delete_absence(session: Session, *, actor: Actor, absence_id: UUID) -> None:
    absence = await get_record(session, Absence, absence_id)
    staff = await get_supervised_staff(session, actor=actor, staff_id=absence.staff_id)
    await session.delete(absence)
    notify_absentee(session, absence, actor=actor, kind=LeaveNotification.ABSENCE_DELETED)
    invalidate_queries(
        session, QueryTopic.LEAVE, QueryTopic.SHIFTS, rooms=list_self_and_manager_rooms(staff)
    )


def notify_absentee(
    session: Session, absence: Absence, *, actor: Actor, kind: LeaveNotification
) -> None:
    staff_id = absence.staff_id
    send_notification(
        session, kind=kind, actor_id=actor.id, record_id=staff_id, recipient_ids=[staff_id]
    )


async def save_absence(
    session: Session, absence: Absence, *, actor: Actor, values: AbsenceUpdate
) -> AbsenceRead:
    staff = await get_supervised_staff(session, actor=actor, staff_id=absence.staff_id)
    await require_active_staff(session, staff_ids={staff.id}, field="staffId")
    facility = await get_facility(session, actor=actor)
    today = get_local_date(facility.zone_info)
    if values.date > today:
        raise InvalidInputError(
            LeaveErrorCode.ABSENCE_IN_FUTURE,
            f"date ({values.date}) must not be after {today}",
            field="date",
        )
    if values.date != absence.date:
        await acquire_leave_locks(session, [staff.id])
        await require_unrecorded_date(session, staff_id=staff.id, day=values.date)
    absence.date = values.date
    absence.encrypted_reason = session.context.cipher.encrypt_optional_text(values.reason)
    absence.recorded_by = actor.id
    absence.recorded_at = get_current_time()
    session.add(absence)
    invalidate_queries(
        session, QueryTopic.LEAVE, QueryTopic.SHIFTS, rooms=list_self_and_manager_rooms(staff)
    )
    return serialize_absence(session, absence)


async def require_unrecorded_date(session: Session, *, staff_id: UUID, day: date) -> None:
    if await session.scalar(select(Absence.id).filter_by(staff_id=staff_id, date=day)):
        raise ConflictError(
            LeaveErrorCode.ABSENCE_EXISTS, f"staff {staff_id} has an absence on {day}", field="date"
        )
    approved_leave_id = await session.scalar(
        select(LeaveRequest.id)
        .filter_by(staff_id=staff_id, status=LeaveStatus.APPROVED)
        .where(build_active_overlap_condition(day, day))
    )
    if approved_leave_id is not None:
        raise ConflictError(
            LeaveErrorCode.ABSENCE_DURING_LEAVE,
            f"date ({day}) is within approved leave {approved_leave_id}",
            field="date",
            requestId=approved_leave_id,
        )
