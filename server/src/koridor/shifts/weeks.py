"""Addressing and locking a week. Every write to its shifts or assignments holds its row lock."""

from collections.abc import Iterable
from datetime import date
from uuid import UUID, uuid5

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert

from koridor.core.actor import Actor
from koridor.core.clock import get_current_time
from koridor.core.database import Session
from koridor.core.errors import ConflictError
from koridor.core.records import find_record, get_record
from koridor.directory.models import Department
from koridor.notifications.service import send_notification
from koridor.realtime.events import invalidate_queries
from koridor.realtime.rooms import get_admins_room, get_managers_room, get_staff_room
from koridor.realtime.schemas import QueryTopic
from koridor.shifts.errors import ShiftErrorCode
from koridor.shifts.models import PublishedAssignment, ShiftWeek, ShiftWeekStatus
from koridor.shifts.notification_kinds import ShiftNotification
from koridor.shifts.schemas import ShiftWeekEdit


def get_week_id(department_id: UUID, week_start: date) -> UUID:
    """Derive the id, so that a week has the same one before and after it is first saved."""
    return uuid5(department_id, week_start.isoformat())


async def get_shift_week(
    session: Session, *, actor: Actor, department_id: UUID, week_start: date
) -> ShiftWeek:
    """Return the week, or a transient draft with version 0 if it has no row."""
    actor.require_manager_of(department_id)
    week_id = get_week_id(department_id, week_start)
    week = await session.get(ShiftWeek, week_id)
    if week is not None:
        return week
    department = await get_record(session, Department, department_id)
    return ShiftWeek(
        id=week_id,
        facility_id=department.facility_id,
        department_id=department.id,
        week_start=week_start,
        status=ShiftWeekStatus.DRAFT,
        version=0,
    )


async def lock_shift_week(
    session: Session, *, actor: Actor, department_id: UUID, week_start: date
) -> ShiftWeek:
    """Lock the week until the transaction ends, inserting its row if it has none."""
    actor.require_manager_of(department_id)
    week_id = get_week_id(department_id, week_start)
    values = {
        "id": week_id,
        "facility_id": actor.facility_id,
        "department_id": department_id,
        "week_start": week_start,
    }
    return (
        await find_record(session, ShiftWeek, week_id, for_update=True)
        or await session.scalar(
            insert(ShiftWeek).on_conflict_do_nothing().returning(ShiftWeek), values
        )
        # A concurrent transaction inserted the row first.
        or await get_record(session, ShiftWeek, week_id, for_update=True)
    )


async def lock_week_for_edit(session: Session, *, actor: Actor, edit: ShiftWeekEdit) -> ShiftWeek:
    week = await lock_shift_week(
        session, actor=actor, department_id=edit.department_id, week_start=edit.week_start
    )
    # An edit queued against a draft must not undo an approval that was given in the meantime.
    if week.status == ShiftWeekStatus.PUBLISHED and not edit.is_revision_confirmed:
        raise ConflictError(
            ShiftErrorCode.SHIFT_WEEK_PUBLISHED,
            f"week {week.id} is published; editing it requires isRevisionConfirmed",
        )
    return week


async def set_week_status(session: Session, week: ShiftWeek, status: ShiftWeekStatus) -> None:
    """Save the week as a new version."""
    if ShiftWeekStatus.SUBMITTED in (week.status, status):
        rooms = list_manager_rooms(week)
        invalidate_queries(session, QueryTopic.APPROVALS, QueryTopic.HOME, rooms=rooms)
    week.status = status
    week.version += 1
    week.updated_at = get_current_time()
    await session.flush()


async def mark_week_edited(session: Session, actor: Actor, week: ShiftWeek) -> None:
    """Call this before writing shifts or assignments: row security permits that only in a draft."""
    if week.status == ShiftWeekStatus.PUBLISHED:
        # The published shifts are about to be marked as being revised.
        staff_ids = await session.scalars(
            select(PublishedAssignment.staff_id).filter_by(week_id=week.id).distinct()
        )
        invalidate_own_shifts(session, staff_ids)
    elif week.status == ShiftWeekStatus.SUBMITTED:
        send_notification(
            session,
            kind=ShiftNotification.SHIFT_WEEK_WITHDRAWN,
            actor_id=actor.id,
            record_id=week.id,
            recipient_ids=[week.submitted_by],
        )
    await set_week_status(session, week, ShiftWeekStatus.DRAFT)


def invalidate_own_shifts(session: Session, staff_ids: Iterable[UUID]) -> None:
    rooms = map(get_staff_room, staff_ids)
    invalidate_queries(session, QueryTopic.SHIFTS, QueryTopic.HOME, rooms=rooms)


def list_manager_rooms(week: ShiftWeek) -> list[str]:
    return [get_managers_room(week.department_id), get_admins_room(week.facility_id)]
