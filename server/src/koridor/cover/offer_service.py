"""Making, withdrawing and answering offers. None of these changes a shift."""

from uuid import UUID

from koridor.core.actor import Actor
from koridor.core.database import Session
from koridor.core.errors import ConflictError, require_permission
from koridor.core.transactions import begin_owner_transaction
from koridor.cover.errors import CoverErrorCode
from koridor.cover.events import list_approver_ids, notify_about_request, publish_cover_change
from koridor.cover.models import CoverOffer, CoverOfferStatus, CoverRequest
from koridor.cover.notification_kinds import CoverNotification
from koridor.cover.records import (
    create_offer_missing_error,
    find_offer,
    get_offer,
    lock_request,
    require_open,
)
from koridor.cover.schedules import PublishedSchedules, load_published_schedules
from koridor.cover.schemas import CoverOfferKey


async def load_party_schedules(
    session: Session, request: CoverRequest, staff_id: UUID
) -> PublishedSchedules:
    async with begin_owner_transaction(session.context) as owner_session:
        return await load_published_schedules(owner_session, [request], [staff_id])


def create_not_eligible_error(request: CoverRequest, staff_id: UUID) -> ConflictError:
    return ConflictError(
        CoverErrorCode.COVER_NOT_ELIGIBLE,
        f"the offer of staff {staff_id} for cover request {request.id} breaks a scheduling rule",
    )


async def offer_cover(
    session: Session, *, actor: Actor, request_id: UUID, return_shift_id: UUID | None
) -> None:
    """Offer to take the shift. This replaces any earlier offer of the actor's."""
    request = await lock_request(session, request_id)
    require_permission(
        actor.id != request.staff_id and request.invitee_id in (None, actor.id),
        f"cover request {request.id} does not ask staff {actor.id}",
    )
    require_open(request)
    previous = await find_offer(session, request, actor.id)
    if previous and previous.is_pending and previous.return_shift_id == return_shift_id:
        return

    offer = CoverOffer(request_id=request.id, staff_id=actor.id, facility_id=actor.facility_id)
    schedules = await load_party_schedules(session, request, actor.id)
    for shift in schedules.find_return_shifts(request, actor.id):
        if shift.id == return_shift_id:
            offer.set_return_shift(shift)
    if offer.return_shift_id != return_shift_id or not schedules.is_offer_feasible(request, offer):
        raise create_not_eligible_error(request, actor.id)
    if previous:
        await session.delete(previous)
        await session.flush()
    session.add(offer)

    if return_shift_id is None:
        await request_approval(session, actor, request, offer)
        notify_about_request(
            session, actor.id, request, CoverNotification.COVER_OFFERED, [request.staff_id]
        )
    else:
        notify_about_request(
            session, actor.id, request, CoverNotification.COVER_SWAP_PROPOSED, [request.staff_id]
        )
    publish_cover_change(session, request)


async def request_approval(
    session: Session, actor: Actor, request: CoverRequest, offer: CoverOffer
) -> None:
    approver_ids = await list_approver_ids(session, request, offer.staff_id)
    if not approver_ids:
        raise ConflictError(
            CoverErrorCode.COVER_NO_APPROVER,
            f"every manager and admin who could approve cover request {request.id} is a party",
        )
    notify_about_request(
        session,
        actor.id,
        request,
        CoverNotification.COVER_AWAITS_APPROVAL,
        approver_ids,
        return_start_at=offer.return_start_at,
    )


async def withdraw_cover_offer(session: Session, *, actor: Actor, request_id: UUID) -> None:
    request = await lock_request(session, request_id)
    require_open(request)
    offer = await find_offer(session, request, actor.id)
    if offer is None or not offer.is_pending:
        return
    staff_ids = {request.staff_id}
    if offer.status == CoverOfferStatus.AGREED:
        staff_ids |= await list_approver_ids(session, request, actor.id)
    await session.delete(offer)
    notify_about_request(
        session, actor.id, request, CoverNotification.COVER_OFFER_WITHDRAWN, staff_ids
    )
    publish_cover_change(session, request)


async def agree_to_swap(
    session: Session, *, actor: Actor, request_id: UUID, key: CoverOfferKey
) -> None:
    request = await lock_request(session, request_id)
    require_permission(
        actor.id == request.staff_id, f"cover request {request.id} is not for staff {actor.id}"
    )
    require_open(request)
    offer = await get_offer(session, request, key)
    if offer.status == CoverOfferStatus.AGREED:
        return
    if not offer.is_pending:
        raise create_offer_missing_error(request, key)
    schedules = await load_party_schedules(session, request, offer.staff_id)
    if not schedules.is_offer_feasible(request, offer):
        raise create_not_eligible_error(request, offer.staff_id)
    offer.status = CoverOfferStatus.AGREED
    await request_approval(session, actor, request, offer)
    notify_about_request(
        session, actor.id, request, CoverNotification.COVER_SWAP_AGREED, [offer.staff_id]
    )
    publish_cover_change(session, request)


async def reject_cover_offer(
    session: Session, *, actor: Actor, request_id: UUID, key: CoverOfferKey
) -> None:
    """The requester may turn a swap down until it is approved, and a manager any offer."""
    request = await lock_request(session, request_id)
    is_requester = actor.id == request.staff_id and key.return_shift_id is not None
    if not is_requester:
        actor.require_manager_of(request.department_id)
    require_open(request)
    offer = await get_offer(session, request, key)
    if not offer.is_pending:
        return
    offer.status = CoverOfferStatus.DECLINED if is_requester else CoverOfferStatus.REJECTED
    staff_ids = [offer.staff_id, request.staff_id]
    notify_about_request(
        session, actor.id, request, CoverNotification.COVER_OFFER_REJECTED, staff_ids
    )
    publish_cover_change(session, request)
