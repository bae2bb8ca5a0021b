"""What approving, cancelling and shortening leave do to cover, and what planners are told."""

from collections.abc import Collection, Sequence
from datetime import date
from uuid import UUID

from sqlalchemy import bindparam, select

from koridor.core.actor import Actor
from koridor.core.clock import get_current_time
from koridor.core.database import Session
from koridor.core.local_time import get_dates_range
from koridor.core.periods import Period, has_overlap
from koridor.cover.events import get_mail_priority, list_responsible_ids, publish_cover_change
from koridor.cover.models import CoverOffer, CoverRequest, CoverStatus
from koridor.cover.notification_kinds import CoverNotification
from koridor.cover.records import close_request, load_offers
from koridor.cover.resolution import lock_open_requests, outdate_offer
from koridor.directory.queries import get_facility
from koridor.leave.models import LeaveRequest
from koridor.notifications.service import merge_notifications, send_notification
from koridor.realtime.events import invalidate_queries
from koridor.realtime.rooms import get_admins_room, get_managers_room
from koridor.realtime.schemas import QueryTopic
from koridor.shifts.availability import load_schedules
from koridor.shifts.rules import ScheduledShift, StaffSchedule, is_absent

SELECT_FILLED = (
    select(CoverRequest.shift_id)
    .join(CoverOffer, CoverOffer.request_id == CoverRequest.id)
    .where(CoverRequest.replacement_id == CoverOffer.staff_id)
)
# The shifts that a person has gained through cover or a swap.
SELECT_GAINED_SHIFT_IDS = SELECT_FILLED.where(CoverOffer.staff_id == bindparam("staff_id")).union(
    SELECT_FILLED.with_only_columns(CoverOffer.return_shift_id).where(
        CoverRequest.staff_id == bindparam("staff_id")
    )
)
SUMMARY_KINDS = {
    CoverNotification.COVER_STAFF_UNAVAILABLE: CoverNotification.COVER_STAFF_UNAVAILABLE_MANY,
    CoverNotification.COVER_STAFF_AVAILABLE: CoverNotification.COVER_STAFF_AVAILABLE_MANY,
    CoverNotification.COVER_CANCELLED: CoverNotification.COVER_CANCELLED_MANY,
}


async def handle_leave_approval(session: Session, actor: Actor, leave_id: UUID) -> None:
    leave = await session.get_one(LeaveRequest, leave_id)
    time_zone = (await get_facility(session, actor=actor)).zone_info
    period = get_dates_range(leave.start_date, leave.end_date, time_zone)
    requests = await lock_open_requests(session, actor, [leave.staff_id])
    offers = await load_offers(session, requests)
    for request in requests:
        if request.staff_id == leave.staff_id:
            publish_cover_change(session, request)
        for offer in offers[request.id]:
            gained_shifts = {offer.staff_id: request.shift, request.staff_id: offer.return_shift}
            gained = gained_shifts.get(leave.staff_id)
            if offer.is_pending and gained and has_overlap(gained, period):
                outdate_offer(session, actor.id, request, offer)

    schedule = await load_published_schedule(session, actor, leave.staff_id, period)
    if shifts := list_remaining_shifts(schedule, period):
        # The actor decided on a list of shifts that a cover may have added to in the meantime.
        gained_ids = await session.scalars(SELECT_GAINED_SHIFT_IDS, {"staff_id": leave.staff_id})
        kind = CoverNotification.COVER_STAFF_UNAVAILABLE
        await notify_planners(session, actor, leave.staff_id, shifts, kind, set(gained_ids))


async def handle_leave_reduction(
    session: Session, actor: Actor, leave_id: UUID, first_date: date, last_date: date
) -> None:
    """The person can work again, so cancel the cover that a manager opened for the leave."""
    leave = await session.get_one(LeaveRequest, leave_id)
    time_zone = (await get_facility(session, actor=actor)).zone_info
    period = get_dates_range(first_date, last_date, time_zone)
    schedule = await load_published_schedule(session, actor, leave.staff_id, period)
    # Other leave, or the rest of this one, may still rule a shift out.
    shifts = [s for s in list_remaining_shifts(schedule, period) if not is_absent(schedule, s)]
    if not shifts:
        return
    shift_ids = {shift.id for shift in shifts}
    for request in await lock_open_requests(session, actor, [leave.staff_id]):
        if request.staff_id != leave.staff_id or request.shift_id not in shift_ids:
            continue
        # A request names no leave, because the whole department reads it.
        if request.created_by != leave.staff_id and request.created_at >= leave.created_at:
            await close_request(session, actor.id, request, CoverStatus.CANCELLED)
        else:
            publish_cover_change(session, request)
    kind = CoverNotification.COVER_STAFF_AVAILABLE
    await notify_planners(session, actor, leave.staff_id, shifts, kind)


async def load_published_schedule(
    session: Session, actor: Actor, staff_id: UUID, period: Period
) -> StaffSchedule:
    facility = await get_facility(session, actor=actor)
    schedules = await load_schedules(
        session, facility=facility, staff_ids=[staff_id], period=period, includes_drafts=False
    )
    return schedules[staff_id]


def list_remaining_shifts(schedule: StaffSchedule, period: Period) -> list[ScheduledShift]:
    now = get_current_time()
    return [
        s for s in schedule.shifts if s.is_assigned and s.end_at > now and has_overlap(s, period)
    ]


async def notify_planners(
    session: Session,
    actor: Actor,
    staff_id: UUID,
    shifts: Sequence[ScheduledShift],
    kind: CoverNotification,
    unreviewed_ids: Collection[UUID | None] = (),
) -> None:
    """Tell each shift's managers whether the person can work it, never why or until when.

    `actor` is told only of the shifts in `unreviewed_ids`.
    """
    for department_id in {shift.department_id for shift in shifts if shift.department_id}:
        planner_ids = await list_responsible_ids(
            session,
            facility_id=actor.facility_id,
            department_id=department_id,
            excluded_ids=[staff_id],
        )
        for shift in (shift for shift in shifts if shift.department_id == department_id):
            send_notification(
                session,
                kind=kind,
                # The body names the entry's actor.
                actor_id=staff_id,
                record_id=shift.id,
                recipient_ids=planner_ids - (set() if shift.id in unreviewed_ids else {actor.id}),
                details={"week_id": str(shift.week_id)},
                mail_priority=get_mail_priority(shift.start_at),
            )
        rooms = [get_managers_room(department_id), get_admins_room(actor.facility_id)]
        invalidate_queries(session, QueryTopic.SHIFTS, QueryTopic.COVER, rooms=rooms)
    for single_kind, summary_kind in SUMMARY_KINDS.items():
        merge_notifications(session, kinds=[single_kind], into=summary_kind)
