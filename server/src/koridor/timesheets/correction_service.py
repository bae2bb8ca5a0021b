"""A manager's correction of the hours that someone really worked on a shift."""

from datetime import timedelta

from sqlalchemy import exists, select

from koridor.core.actor import Actor
from koridor.core.clock import get_current_time
from koridor.core.database import Session
from koridor.core.errors import (
    ConflictError,
    CoreErrorCode,
    ForbiddenError,
    InvalidInputError,
    NotFoundError,
)
from koridor.core.local_time import get_month_start
from koridor.core.periods import get_gap, has_overlap
from koridor.core.records import acquire_advisory_lock, get_record
from koridor.directory.queries import get_facility
from koridor.directory.staff_models import Staff
from koridor.employment.models import WorkedHours
from koridor.employment.worked_hours import record_worked_hours
from koridor.leave.access import can_decide_leave
from koridor.notifications.service import send_notification
from koridor.shifts.models import PublishedAssignment, PublishedShift
from koridor.timesheets.attendance import load_attendance
from koridor.timesheets.errors import TimesheetErrorCode
from koridor.timesheets.notification_kinds import TimesheetNotification
from koridor.timesheets.schemas import WorkedHoursCreate

MAX_WORKED_DURATION = timedelta(hours=36)


async def correct_worked_hours(
    session: Session, *, actor: Actor, values: WorkedHoursCreate
) -> None:
    shift = await get_record(session, PublishedShift, values.shift_id)
    actor.require_manager_of(shift.department_id)
    if values.staff_id == actor.id and not await can_decide_leave(session, staff_id=actor.id):
        raise ForbiddenError(
            TimesheetErrorCode.WORKED_HOURS_SELF_CORRECTION,
            f"staff {actor.id} cannot correct their own hours",
        )
    await acquire_advisory_lock(session, f"worked-hours:{values.staff_id}")
    if await session.get(WorkedHours, values.id) is not None:
        return
    await require_participation(session, values)
    validate_period(shift, values)
    await require_no_overlap(session, actor=actor, shift=shift, values=values)
    record_worked_hours(
        session,
        actor=actor,
        correction_id=values.id,
        shift_id=shift.id,
        department_id=shift.department_id,
        staff_id=values.staff_id,
        period=values,
        reason=values.reason,
    )
    send_notification(
        session,
        kind=TimesheetNotification.WORKED_HOURS_CORRECTED,
        actor_id=actor.id,
        record_id=values.staff_id,
        recipient_ids=[values.staff_id],
    )


async def require_participation(session: Session, values: WorkedHoursCreate) -> None:
    """Someone who handed the shift over midway has worked hours but no assignment."""
    has_assignment, has_hours = (
        exists().where(model.shift_id == values.shift_id, model.staff_id == values.staff_id)
        for model in (PublishedAssignment, WorkedHours)
    )
    if not await session.scalar(select(has_assignment | has_hours)):
        raise NotFoundError(
            CoreErrorCode.NOT_FOUND, f"staff {values.staff_id} is not on shift {values.shift_id}"
        )


def validate_period(shift: PublishedShift, values: WorkedHoursCreate) -> None:
    if shift.start_at > get_current_time():
        raise ConflictError(
            TimesheetErrorCode.SHIFT_NOT_STARTED, f"shift {shift.id} starts at {shift.start_at}"
        )
    duration = values.end_at - values.start_at
    if not timedelta(0) <= duration <= MAX_WORKED_DURATION or get_gap(shift, values) > timedelta(0):
        raise InvalidInputError(
            TimesheetErrorCode.WORKED_HOURS_OUTSIDE_SHIFT,
            f"startAt to endAt must touch the shift and last at most {MAX_WORKED_DURATION}",
            field="endAt",
            maxHours=MAX_WORKED_DURATION // timedelta(hours=1),
        )


async def require_no_overlap(
    session: Session, *, actor: Actor, shift: PublishedShift, values: WorkedHoursCreate
) -> None:
    """An hour that is already counted on another shift would be paid twice."""
    zone = (await get_facility(session, actor=actor)).zone_info
    staff = await session.get_one(Staff, values.staff_id)
    attendances = await load_attendance(
        session,
        # A month's attendance includes the last days of the month before it.
        get_month_start(values.end_at.astimezone(zone).date()),
        staff_ids=[values.staff_id],
        department_ids=() if actor.is_manager_of(staff.department_id) else [shift.department_id],
    )
    for other in attendances[values.staff_id].shifts:
        is_worked = other.is_counted and other.end_at > other.start_at
        if is_worked and other.shift_id != shift.id and has_overlap(other, values):
            raise ConflictError(
                TimesheetErrorCode.WORKED_HOURS_OVERLAP,
                f"startAt to endAt overlaps shift {other.shift_id}",
                field="endAt",
            )
