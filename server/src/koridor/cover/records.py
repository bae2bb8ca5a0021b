"""Locking, loading and closing requests.

Locks are taken in this order: weeks, people's schedules and leave, then the department's cover.
"""

from collections import defaultdict
from collections.abc import Collection
from uuid import UUID

from sqlalchemy import select

from koridor.core.clock import get_current_time
from koridor.core.conditions import match_id_parameter
from koridor.core.database import Session
from koridor.core.errors import ConflictError
from koridor.core.periods import Period
from koridor.core.records import acquire_advisory_lock, get_record
from koridor.cover.errors import CoverErrorCode
from koridor.cover.events import notify_about_request, publish_cover_change
from koridor.cover.models import CoverOffer, CoverRequest, CoverStatus
from koridor.cover.notification_kinds import CoverNotification
from koridor.cover.schemas import CoverOfferKey

CLOSING_KINDS = {
    CoverStatus.CANCELLED: CoverNotification.COVER_CANCELLED,
    CoverStatus.DECLINED: CoverNotification.COVER_DECLINED,
    CoverStatus.OUTDATED: CoverNotification.COVER_OUTDATED,
    CoverStatus.EXPIRED: CoverNotification.COVER_EXPIRED,
}
SELECT_OFFERS = (
    select(CoverOffer)
    .where(match_id_parameter(CoverOffer.request_id, "request_ids"))
    .order_by(CoverOffer.created_at)
    .execution_options(populate_existing=True)
)


async def lock_department_cover(session: Session, *department_ids: UUID) -> None:
    """One lock for all of a department's requests, because an approval can end several of them."""
    await acquire_advisory_lock(session, *(f"cover:{key}" for key in set(department_ids)))


async def lock_request(session: Session, request_id: UUID) -> CoverRequest:
    request = await get_record(session, CoverRequest, request_id)
    await lock_department_cover(session, request.department_id)
    await session.refresh(request)
    return request


def require_open(request: CoverRequest) -> None:
    require_not_ended(request)
    if request.status != CoverStatus.OPEN:
        raise ConflictError(
            CoverErrorCode.COVER_REQUEST_CLOSED,
            f"cover request {request.id} has status '{request.status}'",
            status=request.status,
        )


def require_not_ended(shift: Period) -> None:
    if shift.end_at <= get_current_time():
        raise ConflictError(CoverErrorCode.COVER_SHIFT_ENDED, f"the shift ended at {shift.end_at}")


async def load_offers(
    session: Session, requests: Collection[CoverRequest]
) -> defaultdict[UUID, list[CoverOffer]]:
    """Return the offers that `session` may read, by request id and from the earliest."""
    offers = defaultdict(list)
    if requests:
        parameters = {"request_ids": [request.id for request in requests]}
        for offer in await session.scalars(SELECT_OFFERS, parameters):
            offers[offer.request_id].append(offer)
    return offers


async def list_pending_offers(session: Session, request: CoverRequest) -> list[CoverOffer]:
    offers = await load_offers(session, [request])
    return [offer for offer in offers[request.id] if offer.is_pending]


async def find_offer(session: Session, request: CoverRequest, staff_id: UUID) -> CoverOffer | None:
    return await session.get(CoverOffer, (request.id, staff_id), populate_existing=True)


async def get_offer(session: Session, request: CoverRequest, key: CoverOfferKey) -> CoverOffer:
    offer = await find_offer(session, request, key.staff_id)
    if offer is None or offer.return_shift_id != key.return_shift_id:
        raise create_offer_missing_error(request, key)
    return offer


def create_offer_missing_error(request: CoverRequest, key: CoverOfferKey) -> ConflictError:
    return ConflictError(
        CoverErrorCode.COVER_OFFER_MISSING,
        f"cover request {request.id} has no pending offer of staff {key.staff_id} with "
        f"returnShiftId {key.return_shift_id}",
    )


async def close_request(
    session: Session, actor_id: UUID | None, request: CoverRequest, status: CoverStatus
) -> None:
    """End an open request with no handover, and tell everyone who takes part in it."""
    offer_ids = [offer.staff_id for offer in await list_pending_offers(session, request)]
    request.status = status
    staff_ids = [request.staff_id, request.created_by, request.invitee_id, *offer_ids]
    notify_about_request(session, actor_id, request, CLOSING_KINDS[status], staff_ids)
    publish_cover_change(session, request)
