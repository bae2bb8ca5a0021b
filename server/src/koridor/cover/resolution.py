"""Keeps requests and offers true when published shifts, leave or accounts change."""

from collections import defaultdict
from collections.abc import Collection, Mapping, Sequence
from datetime import timedelta
from uuid import UUID

from sqlalchemy import any_, bindparam, func, or_, select

from koridor.core.actor import Actor
from koridor.core.clock import get_current_time
from koridor.core.conditions import UUID_ARRAY, match_id_parameter
from koridor.core.context import AppContext
from koridor.core.database import Session
from koridor.core.transactions import begin_owner_transaction
from koridor.cover.events import notify_about_request, publish_cover_change
from koridor.cover.models import CoverOffer, CoverOfferStatus, CoverRequest, CoverStatus
from koridor.cover.notification_kinds import CoverNotification
from koridor.cover.records import (
    close_request,
    list_pending_offers,
    load_offers,
    lock_department_cover,
)
from koridor.cover.schedules import MAX_SWAP_DISTANCE
from koridor.shifts.models import PublishedAssignment, PublishedShift, ShiftRole
from koridor.shifts.rules import ScheduledShift

EXPIRY_INTERVAL = timedelta(minutes=5)

SELECT_SHIFTS = (
    select(PublishedShift)
    .where(match_id_parameter(PublishedShift.id, "shift_ids"))
    .execution_options(populate_existing=True)
)
SELECT_ROLES = select(
    PublishedAssignment.shift_id, PublishedAssignment.staff_id, PublishedAssignment.role
).where(match_id_parameter(PublishedAssignment.shift_id, "shift_ids"))
SELECT_DEPARTMENT_REQUESTS = select(CoverRequest).where(
    CoverRequest.department_id == bindparam("department_id"),
    # A past shift may have been swapped for one that is still to come.
    CoverRequest.end_at > func.now() - MAX_SWAP_DISTANCE,
    CoverRequest.status.in_([CoverStatus.OPEN, CoverStatus.FILLED]),
)
SELECT_OTHER_SHIFT_REQUESTS = SELECT_DEPARTMENT_REQUESTS.where(
    CoverRequest.id != bindparam("request_id"),
    or_(
        match_id_parameter(CoverRequest.shift_id, "shift_ids"),
        select(CoverOffer)
        .where(
            CoverOffer.request_id == CoverRequest.id,
            CoverOffer.return_shift_id == any_(bindparam("shift_ids", type_=UUID_ARRAY)),
        )
        .exists(),
    ),
)
SELECT_OPEN_REQUESTS_OF_STAFF = (
    select(CoverRequest)
    .where(
        CoverRequest.status == CoverStatus.OPEN,
        match_id_parameter(CoverRequest.department_id, "department_ids"),
        or_(
            match_id_parameter(CoverRequest.staff_id, "staff_ids"),
            CoverRequest.invitee_id == any_(bindparam("staff_ids", type_=UUID_ARRAY)),
            CoverRequest.id.in_(
                select(CoverOffer.request_id).where(
                    match_id_parameter(CoverOffer.staff_id, "staff_ids")
                )
            ),
        ),
    )
    .execution_options(populate_existing=True)
)


class PublishedRoster:
    """Some published shifts as they are now. A deleted shift has no members."""

    def __init__(
        self, shifts: Mapping[UUID, PublishedShift], roles: Mapping[UUID, Mapping[UUID, ShiftRole]]
    ) -> None:
        self.shifts = shifts
        self.roles = roles

    def is_unchanged(self, copy: ScheduledShift, staff_id: UUID) -> bool:
        if staff_id not in self.roles[copy.id]:
            return False
        shift = self.shifts[copy.id]
        return (shift.start_at, shift.end_at) == (copy.start_at, copy.end_at)

    def has_passed(self, shift_id: UUID, giver_id: UUID, taker_id: UUID) -> bool:
        return taker_id in self.roles[shift_id] and giver_id not in self.roles[shift_id]

    def is_carried_out(self, request: CoverRequest, offer: CoverOffer) -> bool:
        return self.has_passed(request.shift_id, request.staff_id, offer.staff_id) and (
            offer.return_shift_id is None
            or self.has_passed(offer.return_shift_id, offer.staff_id, request.staff_id)
        )


async def load_published_roster(session: Session, shift_ids: set[UUID]) -> PublishedRoster:
    parameters = {"shift_ids": list(shift_ids)}
    shifts = await session.scalars(SELECT_SHIFTS, parameters)
    roles: defaultdict[UUID, dict[UUID, ShiftRole]] = defaultdict(dict)
    for shift_id, staff_id, role in await session.execute(SELECT_ROLES, parameters):
        roles[shift_id][staff_id] = role
    return PublishedRoster({shift.id: shift for shift in shifts}, roles)


async def resolve_week_requests(session: Session, actor: Actor, department_id: UUID) -> None:
    await lock_department_cover(session, department_id)
    requests = await session.scalars(SELECT_DEPARTMENT_REQUESTS, {"department_id": department_id})
    await reconcile_requests(session, actor, requests.all())


async def resolve_exchanged_requests(
    session: Session, actor: Actor, request: CoverRequest, offer: CoverOffer
) -> None:
    """Update the other requests and offers for the shifts that `offer` has exchanged."""
    parameters = {
        "department_id": request.department_id,
        "request_id": request.id,
        "shift_ids": [shift.id for shift in request.list_offered_shifts(offer)],
    }
    requests = await session.scalars(SELECT_OTHER_SHIFT_REQUESTS, parameters)
    await reconcile_requests(session, actor, requests.all())


async def reconcile_requests(
    session: Session, actor: Actor, requests: Sequence[CoverRequest]
) -> None:
    """Compare open and filled requests with the published shifts."""
    if not requests:
        return
    offers = await load_offers(session, requests)
    shift_ids = {request.shift_id for request in requests}
    shift_ids |= {o.return_shift_id for each in offers.values() for o in each if o.return_shift_id}
    roster = await load_published_roster(session, shift_ids)
    for request in requests:
        if request.status == CoverStatus.FILLED:
            [offer] = [o for o in offers[request.id] if o.staff_id == request.replacement_id]
            reconcile_filled_request(session, actor, request, offer, roster)
        else:
            pending_offers = [offer for offer in offers[request.id] if offer.is_pending]
            await reconcile_open_request(session, actor, request, pending_offers, roster)


def reconcile_filled_request(
    session: Session,
    actor: Actor,
    request: CoverRequest,
    offer: CoverOffer,
    roster: PublishedRoster,
) -> None:
    if roster.is_carried_out(request, offer):
        copy_shift_details(session, request, offer.staff_id, roster)
        return
    request.status = CoverStatus.SUPERSEDED
    staff_ids = [request.staff_id, offer.staff_id]
    notify_about_request(session, actor.id, request, CoverNotification.COVER_SUPERSEDED, staff_ids)
    publish_cover_change(session, request)


async def reconcile_open_request(
    session: Session,
    actor: Actor,
    request: CoverRequest,
    offers: Sequence[CoverOffer],
    roster: PublishedRoster,
) -> None:
    if roster.is_unchanged(request.shift, request.staff_id):
        copy_shift_details(session, request, request.staff_id, roster)
        for offer in offers:
            if offer.return_shift and not roster.is_unchanged(offer.return_shift, offer.staff_id):
                outdate_offer(session, actor.id, request, offer)
    elif chosen := next((o for o in offers if roster.is_carried_out(request, o)), None):
        # A manager made the offered change in the schedule itself.
        request.status, request.replacement_id = CoverStatus.FILLED, chosen.staff_id
        copy_shift_details(session, request, chosen.staff_id, roster)
        await announce_handover(session, actor.id, request, chosen)
    else:
        await close_request(session, actor.id, request, CoverStatus.OUTDATED)


def copy_shift_details(
    session: Session, request: CoverRequest, holder_id: UUID, roster: PublishedRoster
) -> None:
    shift = roster.shifts[request.shift_id]
    details = shift.start_at, shift.end_at, shift.location, roster.roles[shift.id][holder_id]
    if details != (request.start_at, request.end_at, request.location, request.role):
        request.start_at, request.end_at, request.location, request.role = details
        publish_cover_change(session, request)


def outdate_offer(
    session: Session, actor_id: UUID, request: CoverRequest, offer: CoverOffer
) -> None:
    offer.status = CoverOfferStatus.OUTDATED
    staff_ids = [offer.staff_id, request.staff_id]
    notify_about_request(
        session, actor_id, request, CoverNotification.COVER_OFFER_OUTDATED, staff_ids
    )
    publish_cover_change(session, request)


async def announce_handover(
    session: Session, actor_id: UUID, request: CoverRequest, offer: CoverOffer
) -> None:
    party_ids = {request.staff_id, offer.staff_id}
    volunteer_ids = {other.staff_id for other in await list_pending_offers(session, request)}
    staff_ids_by_kind = {
        CoverNotification.COVER_OFFER_DECLINED: volunteer_ids - party_ids,
        CoverNotification.COVER_APPROVED: {request.created_by} - party_ids - volunteer_ids,
    }
    if offer.return_shift_id:
        staff_ids_by_kind[CoverNotification.COVER_SWAPPED] = party_ids
    else:
        staff_ids_by_kind[CoverNotification.COVER_TAKEN] = {offer.staff_id}
        staff_ids_by_kind[CoverNotification.COVER_HANDED_OVER] = {request.staff_id}
    for kind, staff_ids in staff_ids_by_kind.items():
        notify_about_request(
            session, actor_id, request, kind, staff_ids, return_start_at=offer.return_start_at
        )
    publish_cover_change(session, request)


async def lock_open_requests(
    session: Session, actor: Actor, staff_ids: Collection[UUID]
) -> Sequence[CoverRequest]:
    """Lock the open requests that `staff_ids` take part in, in the departments of `actor`."""

    async def list_requests(department_ids: Collection[UUID]) -> Sequence[CoverRequest]:
        parameters = {"department_ids": list(department_ids), "staff_ids": list(staff_ids)}
        return (await session.scalars(SELECT_OPEN_REQUESTS_OF_STAFF, parameters)).all()

    requests = await list_requests(actor.managed_department_ids)
    if not requests:
        return []
    department_ids = {request.department_id for request in requests}
    await lock_department_cover(session, *department_ids)
    return await list_requests(department_ids)


async def end_deactivated_offers(session: Session, actor: Actor, staff_id: UUID) -> None:
    """The person's own requests stay open, because their shifts still need someone."""
    requests = await lock_open_requests(session, actor, [staff_id])
    offers = await load_offers(session, requests)
    for request in requests:
        if request.invitee_id == staff_id:
            await close_request(session, actor.id, request, CoverStatus.DECLINED)
            continue
        for offer in offers[request.id]:
            takes_return_shift = offer.return_shift_id and request.staff_id == staff_id
            if offer.is_pending and (offer.staff_id == staff_id or takes_return_shift):
                outdate_offer(session, actor.id, request, offer)


async def end_moved_offers(
    session: Session, actor: Actor, previous_department_ids: Mapping[UUID, UUID]
) -> None:
    """End what each person offered, or was asked, in the department that they have left."""
    requests = await lock_open_requests(session, actor, previous_department_ids)
    offers = await load_offers(session, requests)
    for request in requests:
        moved_ids = {
            staff_id
            for staff_id, department_id in previous_department_ids.items()
            if department_id == request.department_id
        }
        if request.invitee_id in moved_ids:
            await close_request(session, actor.id, request, CoverStatus.DECLINED)
            continue
        for offer in offers[request.id]:
            if offer.is_pending and offer.staff_id in moved_ids:
                outdate_offer(session, actor.id, request, offer)


async def expire_requests(context: AppContext) -> None:
    async with begin_owner_transaction(context) as session:
        requests = await session.scalars(
            select(CoverRequest)
            .filter_by(status=CoverStatus.OPEN)
            .where(CoverRequest.end_at <= get_current_time())
            .with_for_update(skip_locked=True)
        )
        for request in list(requests):
            await close_request(session, None, request, CoverStatus.EXPIRED)
