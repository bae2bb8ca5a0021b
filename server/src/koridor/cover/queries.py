from collections.abc import Sequence
from datetime import timedelta
from uuid import UUID

from sqlalchemy import Select, or_, select

from koridor.core.actor import Actor
from koridor.core.clock import get_current_time
from koridor.core.conditions import match_any_id, match_id_parameter
from koridor.core.database import Session
from koridor.core.local_time import ONE_HOUR
from koridor.core.pagination import Page, PageQuery, fetch_page
from koridor.core.periods import get_gap
from koridor.core.records import get_record
from koridor.core.transactions import begin_owner_transaction
from koridor.cover.models import CoverOffer, CoverOfferStatus, CoverRequest, CoverStatus
from koridor.cover.records import list_pending_offers, load_offers
from koridor.cover.schedules import PublishedSchedules, list_transfers, load_published_schedules
from koridor.cover.schemas import (
    CoverCandidate,
    CoverOfferRead,
    CoverRequestDetail,
    CoverRequestRead,
)
from koridor.cover.warnings import Workloads, load_workloads
from koridor.directory.staff_models import StaffContact
from koridor.directory.staff_queries import list_active_member_ids

REST_HORIZON = timedelta(hours=48)
# Candidates with this much rest or more rank by their hours alone.
FULL_REST_HOURS = 24.0
SELECT_PHONES = select(StaffContact.staff_id, StaffContact.phone).where(
    match_id_parameter(StaffContact.staff_id, "staff_ids")
)


def select_undecided_cover_requests(actor: Actor) -> Select[CoverRequest]:
    """Select the requests with an offer that `actor` could approve, earliest shift first."""
    agreed_offers = select(CoverOffer).where(
        CoverOffer.request_id == CoverRequest.id,
        CoverOffer.status == CoverOfferStatus.AGREED,
        CoverOffer.staff_id != actor.id,
    )
    return (
        select(CoverRequest)
        .where(
            match_any_id(CoverRequest.department_id, actor.managed_department_ids),
            CoverRequest.end_at > get_current_time(),
            CoverRequest.status == CoverStatus.OPEN,
            CoverRequest.staff_id != actor.id,
            agreed_offers.exists(),
        )
        .order_by(CoverRequest.start_at, CoverRequest.id)
    )


async def list_cover_requests(
    session: Session, *, actor: Actor, query: PageQuery
) -> Page[CoverRequestDetail]:
    """List the open requests, and the actor's own filled ones, whose shift has not ended."""
    is_own = or_(CoverRequest.staff_id == actor.id, CoverRequest.replacement_id == actor.id)
    statement = select(CoverRequest).where(
        match_any_id(CoverRequest.department_id, actor.visible_department_ids)
        | (CoverRequest.staff_id == actor.id),
        CoverRequest.end_at > get_current_time(),
        (CoverRequest.status == CoverStatus.OPEN)
        | ((CoverRequest.status == CoverStatus.FILLED) & is_own),
    )
    requests, cursor = await fetch_page(
        session, statement, query=query, sort_columns=[CoverRequest.start_at, CoverRequest.id]
    )
    items = await describe_requests(session, actor, requests)
    return Page[CoverRequestDetail](items=items, next_cursor=cursor)


async def get_cover_request(
    session: Session, *, actor: Actor, request_id: UUID
) -> CoverRequestDetail:
    request = await get_record(session, CoverRequest, request_id)
    return (await describe_requests(session, actor, [request]))[0]


async def describe_requests(
    session: Session, actor: Actor, requests: Sequence[CoverRequest]
) -> list[CoverRequestDetail]:
    if not requests:
        return []
    offers = await load_offers(session, requests)
    staff_ids = {actor.id, *(offer.staff_id for each in offers.values() for offer in each)}
    staff_ids |= {request.replacement_id for request in requests if request.replacement_id}
    # Only a manager reads warnings.
    offered_shifts = [
        shift
        for request in requests
        for offer in offers[request.id]
        if request.is_open and offer.is_pending and actor.is_manager_of(request.department_id)
        for shift in request.list_offered_shifts(offer)
    ]
    async with begin_owner_transaction(session.context) as owner_session:
        workloads = None
        if offered_shifts:
            workloads = await load_workloads(
                owner_session, requests, staff_ids, offered_shifts=offered_shifts
            )
            schedules = workloads.published
        else:
            schedules = await load_published_schedules(owner_session, requests, staff_ids)
    return [
        describe_request(actor, request, offers[request.id], schedules, workloads)
        for request in requests
    ]


def describe_request(
    actor: Actor,
    request: CoverRequest,
    offers: Sequence[CoverOffer],
    schedules: PublishedSchedules,
    workloads: Workloads | None,
) -> CoverRequestDetail:
    holder_id = schedules.find_holder(request.shift_id, request.staff_id, request.replacement_id)
    is_asked = (
        request.is_open and request.staff_id != actor.id and request.invitee_id in (None, actor.id)
    )
    conflict = schedules.find_conflict(*list_transfers(request, actor.id)) if is_asked else None
    visible_workloads = workloads if actor.is_manager_of(request.department_id) else None
    return CoverRequestDetail(
        **{name: getattr(request, name) for name in CoverRequestRead.model_fields},
        holder_id=holder_id,
        holder_start_at=holder_id and schedules.get_start_at(holder_id, request.shift_id),
        is_holder_unavailable=bool(
            holder_id and schedules.is_unavailable(holder_id, request.shift)
        ),
        offers=[describe_offer(request, offer, schedules, visible_workloads) for offer in offers],
        can_take=is_asked and conflict is None,
        return_shifts=list(schedules.find_return_shifts(request, actor.id)) if is_asked else [],
        own_conflict=conflict,
    )


def describe_offer(
    request: CoverRequest,
    offer: CoverOffer,
    schedules: PublishedSchedules,
    workloads: Workloads | None,
) -> CoverOfferRead:
    return_shift = offer.return_shift
    is_feasible = (
        request.is_open and offer.is_pending and schedules.is_offer_feasible(request, offer)
    )
    warnings = []
    if is_feasible and workloads:
        warnings = workloads.list_warnings(request, offer.staff_id, return_shift)
    return CoverOfferRead(
        staff_id=offer.staff_id,
        status=offer.status,
        return_shift=return_shift,
        return_holder_id=return_shift
        and schedules.find_holder(return_shift.id, offer.staff_id, request.staff_id),
        is_feasible=is_feasible,
        warnings=warnings,
    )


async def list_cover_candidates(
    session: Session, *, actor: Actor, request_id: UUID
) -> list[CoverCandidate]:
    """List the members who have not offered and could take the shift outright, best first."""
    request = await get_record(session, CoverRequest, request_id)
    actor.require_manager_of(request.department_id)
    if not request.is_open:
        return []
    member_ids = await list_active_member_ids(session, department_id=request.department_id)
    member_ids -= {offer.staff_id for offer in await list_pending_offers(session, request)}
    async with begin_owner_transaction(session.context) as owner_session:
        workloads = await load_workloads(
            owner_session, [request], member_ids, offered_shifts=[request.shift]
        )
    staff_ids = [key for key in member_ids if workloads.published.is_feasible(request, key, None)]
    phones = dict((await session.execute(SELECT_PHONES, {"staff_ids": staff_ids})).all())
    candidates = [describe_candidate(request, key, phones.get(key), workloads) for key in staff_ids]
    return sorted(candidates, key=get_candidate_rank)


def describe_candidate(
    request: CoverRequest, staff_id: UUID, phone: str | None, workloads: Workloads
) -> CoverCandidate:
    [transfer] = list_transfers(request, staff_id)
    gained = transfer.get_gained_part()
    gaps = (get_gap(gained, shift) for shift in workloads.published.schedules[staff_id].shifts)
    rest = min(gaps, default=REST_HORIZON)
    return CoverCandidate(
        staff_id=staff_id,
        phone=phone,
        rest_hours=rest / ONE_HOUR if rest < REST_HORIZON else None,
        balance_hours=workloads.get_balance_hours(staff_id, gained),
        warnings=workloads.list_rule_warnings(transfer),
    )


def get_candidate_rank(candidate: CoverCandidate) -> tuple[int, float, float, UUID]:
    rest_hours = FULL_REST_HOURS if candidate.rest_hours is None else candidate.rest_hours
    return (
        len(candidate.warnings),
        -min(rest_hours, FULL_REST_HOURS),
        candidate.balance_hours,
        candidate.staff_id,
    )
