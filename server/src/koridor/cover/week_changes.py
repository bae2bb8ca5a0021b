"""Tells the people and the planners of the weeks that an approval changed."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import delete, select

from koridor.core.actor import Actor
from koridor.core.conditions import match_any_id, match_id_parameter
from koridor.core.database import Session
from koridor.core.records import get_record
from koridor.core.transactions import begin_owner_transaction
from koridor.cover.events import list_responsible_ids
from koridor.cover.models import CoverOffer, CoverRequest
from koridor.cover.notification_kinds import CoverNotification
from koridor.cover.schedules import list_transfers
from koridor.directory.staff_queries import list_active_manager_ids
from koridor.notifications.service import send_notification
from koridor.realtime.events import invalidate_queries
from koridor.realtime.rooms import get_department_room
from koridor.realtime.schemas import QueryTopic
from koridor.shifts.models import (
    PublishedChange,
    PublishedShift,
    ShiftChangeKind,
    ShiftWeek,
    ShiftWeekStatus,
)
from koridor.shifts.weeks import list_manager_rooms

SELECT_WEEKS = select(ShiftWeek).where(match_id_parameter(ShiftWeek.id, "week_ids"))


async def mark_calendar_changes(session: Session, request: CoverRequest, offer: CoverOffer) -> None:
    """Mark each shift as added on one person's calendar and as removed on the other's."""
    for transfer in list_transfers(request, offer.staff_id, offer.return_shift):
        shift = await get_record(session, PublishedShift, transfer.gained.id)
        kinds = {
            transfer.giver_id: ShiftChangeKind.DELETED,
            transfer.staff_id: ShiftChangeKind.ADDED,
        }
        await session.execute(
            delete(PublishedChange)
            .filter_by(week_id=shift.week_id, shift_id=shift.id)
            .where(match_any_id(PublishedChange.staff_id, kinds))
        )
        session.add_all(
            PublishedChange(
                facility_id=shift.facility_id,
                department_id=shift.department_id,
                week_id=shift.week_id,
                staff_id=staff_id,
                shift_id=shift.id,
                kind=kind,
                start_at=shift.start_at,
                end_at=shift.end_at,
            )
            for staff_id, kind in kinds.items()
        )


async def announce_week_changes(
    session: Session, actor: Actor, changed_weeks: Sequence[tuple[UUID, UUID | None]]
) -> None:
    """`changed_weeks` pairs a week's id with a person who lost a draft assignment, or None."""
    week_ids = {week_id for week_id, _ in changed_weeks}
    parameters = {"week_ids": list(week_ids)}
    weeks = (await session.scalars(SELECT_WEEKS, parameters)).all()
    if len(weeks) < len(week_ids):
        # A removed draft assignment is in a department that the actor does not manage.
        async with begin_owner_transaction(session.context) as owner_session:
            weeks = (await owner_session.scalars(SELECT_WEEKS, parameters)).all()
    for week in weeks:
        rooms = [*list_manager_rooms(week), get_department_room(week.department_id)]
        invalidate_queries(session, QueryTopic.SHIFTS, rooms=rooms)
        if any(week_id == week.id and staff_id for week_id, staff_id in changed_weeks):
            manager_ids = await list_active_manager_ids(session, department_id=week.department_id)
            send_notification(
                session,
                kind=CoverNotification.COVER_DRAFT_CHANGED,
                # With no actor the approver is told too, who has not seen the draft.
                actor_id=None,
                record_id=week.id,
                recipient_ids=manager_ids or await list_week_contact_ids(session, week),
            )
        if week.status == ShiftWeekStatus.SUBMITTED:
            send_notification(
                session,
                kind=CoverNotification.COVER_SUBMISSION_CHANGED,
                actor_id=actor.id,
                record_id=week.id,
                recipient_ids=await list_week_contact_ids(session, week),
            )


async def list_week_contact_ids(session: Session, week: ShiftWeek) -> set[UUID]:
    is_submitted = week.status == ShiftWeekStatus.SUBMITTED
    return await list_responsible_ids(
        session,
        facility_id=week.facility_id,
        department_id=week.department_id,
        excluded_ids=[week.submitted_by] if is_submitted and week.submitted_by else [],
    )
