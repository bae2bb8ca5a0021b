"""What leave does to published shifts, and the sick call that also opens cover for them."""

from collections.abc import Sequence
from uuid import UUID, uuid5

from sqlalchemy import select

from koridor.core.actor import Actor
from koridor.core.clock import get_current_time
from koridor.core.database import Session
from koridor.core.local_time import get_dates_range
from koridor.core.periods import Period, has_overlap
from koridor.core.records import get_record
from koridor.core.transactions import begin_owner_transaction
from koridor.cover.events import get_mail_priority, list_responsible_ids, publish_cover_change
from koridor.cover.models import CoverOffer, CoverRequest
from koridor.cover.notification_kinds import CoverNotification
from koridor.cover.records import load_offers, lock_department_cover
from koridor.cover.resolution import lock_open_requests, outdate_offer
from koridor.cover.schemas import CoverRequestCreate, SickCallQuery, SickCallResult, SickCallShift
from koridor.cover.service import announce_request, create_cover_request, find_open_request
from koridor.directory.queries import get_facility
from koridor.leave.access import get_supervised_staff
from koridor.leave.models import LeaveRequest
from koridor.leave.schemas import SickLeaveCreate
from koridor.leave.service import record_sick_leave
from koridor.notifications.service import merge_notifications, send_notification
from koridor.realtime.events import invalidate_queries
from koridor.realtime.rooms import get_admins_room, get_managers_room
from koridor.realtime.schemas import QueryTopic
from koridor.shifts.models import PublishedAssignment

# Colleagues are asked for the nearest shifts only. A long leave is a reason to revise the roster.
MAX_SICK_CALL_SHIFTS = 15


async def list_hit_assignments(
    session: Session, staff_id: UUID, period: Period
) -> Sequence[PublishedAssignment]:
    assignments = await session.scalars(
        select(PublishedAssignment)
        .where(
            PublishedAssignment.staff_id == staff_id,
            PublishedAssignment.end_at > max(period.start_at, get_current_time()),
            PublishedAssignment.start_at < period.end_at,
        )
        .order_by(PublishedAssignment.start_at)
    )
    return assignments.all()


async def list_sick_call_shifts(
    session: Session, *, actor: Actor, query: SickCallQuery
) -> list[SickCallShift]:
    """List the shifts that the leave would hit, in the departments that `actor` manages."""
    await get_supervised_staff(session, actor=actor, staff_id=query.staff_id)
    time_zone = (await get_facility(session, actor=actor)).zone_info
    period = get_dates_range(query.start_date, query.end_date, time_zone)
    return [
        SickCallShift(
            id=row.shift_id,
            department_id=row.department_id,
            start_at=row.start_at,
            end_at=row.end_at,
        )
        for row in await list_hit_assignments(session, query.staff_id, period)
        if actor.is_manager_of(row.department_id)
    ][:MAX_SICK_CALL_SHIFTS]


async def record_sick_call(
    session: Session, *, actor: Actor, values: SickLeaveCreate
) -> SickCallResult:
    # For a repeated id this is the first call's leave, whatever dates `values` has.
    leave = await record_sick_leave(session, actor=actor, values=values)
    query = SickCallQuery.model_validate(leave)
    shifts = await list_sick_call_shifts(session, actor=actor, query=query)
    await lock_department_cover(session, *(shift.department_id for shift in shifts))
    request_ids = []
    for shift in shifts:
        request_values = CoverRequestCreate(
            id=uuid5(leave.id, str(shift.id)), shift_id=shift.id, staff_id=leave.staff_id
        )
        request = await find_open_request(session, request_values)
        if request is None:
            request = await create_cover_request(session, actor=actor, values=request_values)
        elif request.invitee_id is not None:
            request.invitee_id = None
            await announce_request(session, actor, request)
        request_ids.append(request.id)
    for kind, summary_kind in (
        (CoverNotification.COVER_REQUESTED, CoverNotification.COVER_REQUESTED_MANY),
        (CoverNotification.COVER_REQUESTED_FOR_YOU, CoverNotification.COVER_REQUESTED_FOR_YOU_MANY),
    ):
        merge_notifications(session, kinds=[kind], into=summary_kind)
    return SickCallResult(request_ids=request_ids)


async def handle_leave_approval(session: Session, actor: Actor, leave_id: UUID) -> None:
    leave = await get_record(session, LeaveRequest, leave_id)
    time_zone = (await get_facility(session, actor=actor)).zone_info
    period = get_dates_range(leave.start_date, leave.end_date, time_zone)
    await outdate_offers_during_leave(session, actor, leave.staff_id, period)
    await notify_short_shifts(session, actor, leave.staff_id, period)


async def outdate_offers_during_leave(
    session: Session, actor: Actor, staff_id: UUID, period: Period
) -> None:
    requests = await lock_open_requests(session, actor)
    offers = await load_offers(session, requests)
    for request in requests:
        if request.staff_id == staff_id:
            publish_cover_change(session, request)
        for offer in offers[request.id]:
            gained_shifts = {offer.staff_id: request.shift, request.staff_id: offer.return_shift}
            gained = gained_shifts.get(staff_id)
            if offer.is_pending and gained and has_overlap(gained, period):
                outdate_offer(session, actor.id, request, offer)


async def notify_short_shifts(
    session: Session, actor: Actor, staff_id: UUID, period: Period
) -> None:
    """Tell each shift's managers that the person is unavailable, never why or until when."""
    # The shifts may be in departments that the actor does not manage.
    async with begin_owner_transaction(session.context) as owner_session:
        assignments = await list_hit_assignments(owner_session, staff_id, period)
        # The actor decided on a list of shifts that a cover may have added to in the meantime.
        covered_shift_ids = await list_covered_shift_ids(owner_session, staff_id)
    for row in assignments:
        recipient_ids = await list_responsible_ids(
            session,
            facility_id=row.facility_id,
            department_id=row.department_id,
            excluded_ids=[staff_id],
        )
        if row.shift_id not in covered_shift_ids:
            recipient_ids.discard(actor.id)
        send_notification(
            session,
            kind=CoverNotification.COVER_STAFF_UNAVAILABLE,
            # The body names the entry's actor.
            actor_id=staff_id,
            record_id=row.shift_id,
            recipient_ids=recipient_ids,
            details={"week_id": str(row.week_id)},
            mail_priority=get_mail_priority(row.start_at),
        )
        rooms = [get_managers_room(row.department_id), get_admins_room(row.facility_id)]
        invalidate_queries(session, QueryTopic.SHIFTS, rooms=rooms)
    merge_notifications(
        session,
        kinds=[CoverNotification.COVER_STAFF_UNAVAILABLE],
        into=CoverNotification.COVER_STAFF_UNAVAILABLE_MANY,
    )


async def list_covered_shift_ids(session: Session, staff_id: UUID) -> set[UUID | None]:
    """Return the shifts that the person has gained through cover or a swap."""
    filled = (
        select(CoverRequest.shift_id)
        .join(CoverOffer, CoverOffer.request_id == CoverRequest.id)
        .where(CoverRequest.replacement_id == CoverOffer.staff_id)
    )
    taken = filled.where(CoverOffer.staff_id == staff_id)
    returned = filled.with_only_columns(CoverOffer.return_shift_id).where(
        CoverRequest.staff_id == staff_id
    )
    return set(await session.scalars(taken.union(returned)))
