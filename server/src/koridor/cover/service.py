"""Asking for, offering and deciding cover. Only publishing the week changes who holds a shift."""

from functools import partial
from uuid import UUID

from sqlalchemy import delete, select

from koridor.core.actor import Actor
from koridor.core.clock import get_current_time
from koridor.core.database import Session
from koridor.core.errors import ConflictError, CoreErrorCode, NotFoundError
from koridor.core.periods import Period
from koridor.core.records import acquire_advisory_lock, get_record, lock_record
from koridor.cover.eligibility import find_cover_conflicts
from koridor.cover.errors import CoverErrorCode
from koridor.cover.events import (
    list_cover_approver_ids,
    notify_about_request,
    notify_eligible_staff,
    publish_cover_change,
)
from koridor.cover.models import CoverOffer, CoverRequest, CoverStatus
from koridor.cover.notification_kinds import CoverNotification
from koridor.cover.queries import describe_request
from koridor.cover.schemas import CoverAcceptance, CoverRequestDetail, CoverRequestRead
from koridor.shifts.approval_service import submit_weeks
from koridor.shifts.assignment_service import AssignmentKey, change_assignments, load_selection
from koridor.shifts.models import PublishedAssignment, PublishedShift, ShiftWeek
from koridor.shifts.rules import require_confirmed_warnings
from koridor.shifts.schemas import ShiftAssignmentWrite


async def create_cover_request(
    session: Session, *, actor: Actor, shift_id: UUID, staff_id: UUID
) -> CoverRequestDetail:
    shift = await get_record(session, PublishedShift, shift_id)
    if staff_id != actor.id:
        actor.require_manager_of(shift.department_id)
    role = await session.scalar(
        select(PublishedAssignment.role).filter_by(shift_id=shift_id, staff_id=staff_id)
    )
    if role is None:
        raise NotFoundError(
            CoreErrorCode.NOT_FOUND, f"published shift {shift_id} does not list staff {staff_id}"
        )
    require_not_ended(shift)
    await require_no_pending_request(session, shift_id=shift_id, staff_id=staff_id)

    request = CoverRequest.from_shift(shift, staff_id=staff_id, role=role, created_by=actor.id)
    session.add(request)
    await reload_offers(session, request)
    session.start_after_commit(partial(notify_eligible_staff, session.context, actor, request))
    publish_cover_change(session, request)
    return await describe_request(session, actor, request)


async def cancel_cover_request(
    session: Session, *, actor: Actor, request_id: UUID
) -> CoverRequestDetail:
    request = await lock_open_request(session, request_id)
    if not actor.id == request.staff_id == request.created_by:
        actor.require_manager_of(request.department_id)
    request.status = CoverStatus.CANCELLED
    staff_ids = [request.staff_id, *request.offer_staff_ids]
    notify_about_request(session, actor, request, CoverNotification.COVER_CANCELLED, staff_ids)
    publish_cover_change(session, request)
    return await describe_request(session, actor, request)


async def offer_cover(session: Session, *, actor: Actor, request_id: UUID) -> CoverRequestDetail:
    request = await lock_open_request(session, request_id)
    conflicts = await find_cover_conflicts(session, requests=[request], staff_ids=[actor.id])
    if conflict := conflicts[request.id, actor.id]:
        raise ConflictError(
            CoverErrorCode.COVER_NOT_ELIGIBLE,
            f"shift {request.shift_id} breaks rule '{conflict}' for staff {actor.id}",
            conflict=conflict,
        )
    if actor.id not in request.offer_staff_ids:
        session.add(
            CoverOffer(request_id=request.id, staff_id=actor.id, facility_id=actor.facility_id)
        )
        await reload_offers(session, request)
        staff_ids = [request.created_by, *await list_cover_approver_ids(session, request)]
        notify_about_request(session, actor, request, CoverNotification.COVER_OFFERED, staff_ids)
    publish_cover_change(session, request)
    return CoverRequestDetail(
        **dict(CoverRequestRead.model_validate(request)), can_offer=False, own_conflict=None
    )


async def withdraw_cover_offer(
    session: Session, *, actor: Actor, request_id: UUID
) -> CoverRequestDetail:
    request = await lock_open_request(session, request_id)
    await session.execute(delete(CoverOffer).filter_by(request_id=request.id, staff_id=actor.id))
    await reload_offers(session, request)
    publish_cover_change(session, request)
    return await describe_request(session, actor, request)


async def accept_cover_offer(
    session: Session, *, actor: Actor, request_id: UUID, acceptance: CoverAcceptance
) -> CoverRequestDetail:
    # Publishing locks the week and then its requests, so this takes them in the same order.
    unlocked_request = await get_record(session, CoverRequest, request_id)
    week = await get_record(session, ShiftWeek, unlocked_request.week_id, for_update=True)
    # The session would otherwise answer with this copy, which predates both locks.
    session.expunge(unlocked_request)
    request = await lock_open_request(session, request_id)
    if acceptance.staff_id not in request.offer_staff_ids:
        raise ConflictError(
            CoverErrorCode.COVER_OFFER_MISSING,
            f"staff {acceptance.staff_id} has no offer for cover request {request.id}",
        )
    await replace_assignment(session, actor, week, request, acceptance)
    await submit_weeks(session, actor=actor, weeks=[week])

    request.status = CoverStatus.ACCEPTED
    request.replacement_id = acceptance.staff_id
    staff_ids_by_kind = {
        CoverNotification.COVER_OFFER_ACCEPTED: {acceptance.staff_id},
        CoverNotification.COVER_OFFER_DECLINED: {*request.offer_staff_ids} - {acceptance.staff_id},
        CoverNotification.COVER_FILLED: {request.staff_id},
    }
    for kind, staff_ids in staff_ids_by_kind.items():
        notify_about_request(session, actor, request, kind, staff_ids)
    publish_cover_change(session, request)
    return await describe_request(session, actor, request)


async def replace_assignment(
    session: Session,
    actor: Actor,
    week: ShiftWeek,
    request: CoverRequest,
    acceptance: CoverAcceptance,
) -> None:
    """Give the working copy's assignment, with its role, to the person who offered."""
    shift_id = request.shift_id
    selection = await load_selection(session, week=week, shift_ids={shift_id})
    original_key = AssignmentKey(shift_id, request.staff_id)
    shift = selection.shifts.get(shift_id)
    if (
        shift is None
        or (shift.start_at, shift.end_at) != (request.start_at, request.end_at)
        or original_key not in selection.roles
        or AssignmentKey(shift_id, acceptance.staff_id) in selection.roles
    ):
        raise ConflictError(
            CoverErrorCode.COVER_SHIFT_CHANGED,
            f"the working copy of shift {shift_id} no longer matches cover request {request.id}",
        )
    replacement = ShiftAssignmentWrite(
        shift_id=shift_id, staff_id=acceptance.staff_id, role=selection.roles[original_key]
    )
    warnings = await change_assignments(
        session,
        actor=actor,
        selection=selection,
        assignments=[replacement],
        removed_keys={original_key},
    )
    require_confirmed_warnings(warnings, acceptance.confirmed_warnings)


async def reload_offers(session: Session, request: CoverRequest) -> None:
    await session.flush()
    await session.refresh(request)


async def lock_open_request(session: Session, request_id: UUID) -> CoverRequest:
    # Colleagues have no UPDATE policy, so FOR UPDATE would hide the row from them.
    request = await lock_record(session, CoverRequest, request_id)
    if request.status != CoverStatus.OPEN:
        raise ConflictError(
            CoverErrorCode.COVER_REQUEST_CLOSED,
            f"cover request {request.id} has status '{request.status}'",
            status=request.status,
        )
    require_not_ended(request)
    return request


def require_not_ended(shift: Period) -> None:
    if shift.end_at <= get_current_time():
        raise ConflictError(CoverErrorCode.COVER_SHIFT_ENDED, f"the shift ended at {shift.end_at}")


async def require_no_pending_request(session: Session, *, shift_id: UUID, staff_id: UUID) -> None:
    await acquire_advisory_lock(session, f"cover-assignment:{shift_id}:{staff_id}")
    request_id = await session.scalar(
        select(CoverRequest.id)
        .filter_by(shift_id=shift_id, staff_id=staff_id)
        .where(CoverRequest.status.in_([CoverStatus.OPEN, CoverStatus.ACCEPTED]))
    )
    if request_id is not None:
        raise ConflictError(
            CoverErrorCode.COVER_ALREADY_REQUESTED,
            f"staff {staff_id} already has cover request {request_id} for shift {shift_id}",
            requestId=request_id,
        )
