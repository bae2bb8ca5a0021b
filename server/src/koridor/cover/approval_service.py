"""Approving an offer. It changes the published and the working copy at once."""

from collections.abc import Sequence
from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import text

from koridor.audit.models import AuditAction
from koridor.audit.service import record_audit_event
from koridor.core.actor import Actor
from koridor.core.clock import get_current_time
from koridor.core.database import Session
from koridor.core.errors import ConflictError, ForbiddenError, InvalidInputError
from koridor.core.periods import TimeRange
from koridor.core.records import get_record
from koridor.core.transactions import begin_owner_transaction
from koridor.cover.errors import CoverErrorCode
from koridor.cover.models import CoverOffer, CoverOfferStatus, CoverRequest
from koridor.cover.offer_service import create_not_eligible_error
from koridor.cover.records import (
    create_offer_missing_error,
    get_offer,
    lock_department_cover,
    require_open,
)
from koridor.cover.resolution import announce_handover, resolve_exchanged_requests
from koridor.cover.schedules import PublishedSchedules
from koridor.cover.schemas import CoverAcceptance, CoverHandover, CoverWarning, CoverWarningKey
from koridor.cover.warnings import load_workloads
from koridor.cover.week_changes import announce_week_changes, mark_calendar_changes
from koridor.employment.worked_hours import record_worked_hours
from koridor.leave.access import acquire_leave_locks
from koridor.shifts.availability import lock_staff_schedules
from koridor.shifts.weeks import invalidate_own_shifts

LOCK_WEEKS = text("SELECT lock_cover_weeks(:request_id, :staff_id)")
FILL_REQUEST = text("SELECT * FROM fill_cover_request(:request_id, :staff_id, :handover_at)")


async def accept_cover_offer(
    session: Session, *, actor: Actor, request_id: UUID, acceptance: CoverAcceptance
) -> None:
    request = await lock_for_approval(session, actor, request_id, acceptance.staff_id)
    if request.replacement_id == acceptance.staff_id and request.approver_id == actor.id:
        return
    require_open(request)
    offer = await get_offer(session, request, acceptance)
    if offer.status != CoverOfferStatus.AGREED:
        raise create_offer_missing_error(request, acceptance)
    async with begin_owner_transaction(session.context) as owner_session:
        workloads = await load_workloads(
            owner_session,
            [request],
            [offer.staff_id],
            offered_shifts=request.list_offered_shifts(offer),
        )
    schedules = workloads.published
    handover_at = record_handover(session, actor, request, offer, schedules, acceptance.handover)
    if not schedules.is_offer_feasible(request, offer, handover_at):
        raise create_not_eligible_error(request, offer.staff_id)
    # These are the warnings that the approver read, before choosing `handover_at`.
    warnings = workloads.list_warnings(request, offer.staff_id, offer.return_shift)
    require_confirmed_warnings(warnings, acceptance.confirmed_warnings)

    parameters = {"request_id": request.id, "staff_id": offer.staff_id, "handover_at": handover_at}
    changed_weeks = (await session.execute(FILL_REQUEST, parameters)).all()
    await session.refresh(request)
    await announce_handover(session, actor.id, request, offer)
    await announce_week_changes(session, actor, changed_weeks)
    await mark_calendar_changes(session, request, offer)
    await resolve_exchanged_requests(session, actor, request, offer)
    invalidate_own_shifts(session, [request.staff_id, offer.staff_id])
    record_audit_event(
        session,
        actor=actor,
        action=AuditAction.COVER_APPROVED,
        subject_staff_id=request.staff_id,
        department_id=request.department_id,
        details={"requestId": request.id},
    )


async def lock_for_approval(
    session: Session, actor: Actor, request_id: UUID, staff_id: UUID
) -> CoverRequest:
    """Until the commit, nothing else can change either person's shifts or leave."""
    request = await get_record(session, CoverRequest, request_id)
    actor.require_manager_of(request.department_id)
    party_ids = {request.staff_id, staff_id}
    if actor.id in party_ids:
        raise ForbiddenError(
            CoverErrorCode.COVER_SELF_APPROVAL, f"staff {actor.id} is a party to {request.id}"
        )
    await session.execute(LOCK_WEEKS, {"request_id": request.id, "staff_id": staff_id})
    await lock_staff_schedules(session, party_ids)
    await acquire_leave_locks(session, party_ids)
    await lock_department_cover(session, request.department_id)
    await session.refresh(request)
    return request


def require_confirmed_warnings(
    warnings: Sequence[CoverWarning], confirmed: Sequence[CoverWarningKey]
) -> None:
    confirmed_keys = {(warning.staff_id, warning.kind) for warning in confirmed}
    for warning in warnings:
        if (warning.staff_id, warning.kind) not in confirmed_keys:
            raise ConflictError(
                CoverErrorCode.COVER_WARNINGS_CHANGED,
                f"confirmedWarnings lacks kind '{warning.kind}' for staff {warning.staff_id}",
            )


def record_handover(
    session: Session,
    actor: Actor,
    request: CoverRequest,
    offer: CoverOffer,
    schedules: PublishedSchedules,
    handover: CoverHandover | None,
) -> datetime | None:
    """If the shift has started, record what each person works and return the handover time."""
    if request.start_at > get_current_time():
        return None
    if handover is None:
        raise ConflictError(
            CoverErrorCode.COVER_HANDOVER_REQUIRED,
            f"handover is required, because the shift started at {request.start_at}",
        )
    # The requester may have taken this shift over during it.
    start_at = schedules.get_start_at(request.staff_id, request.shift_id)
    handover_at = handover.handover_at
    if not start_at <= handover_at < request.end_at:
        raise InvalidInputError(
            CoverErrorCode.COVER_HANDOVER_INVALID,
            f"handoverAt ({handover_at}) must be from {start_at} and before {request.end_at}",
            field="handoverAt",
        )
    periods = {
        request.staff_id: TimeRange(start_at, handover_at if handover.has_worked else start_at),
        offer.staff_id: TimeRange(handover_at, request.end_at),
    }
    for staff_id, period in periods.items():
        record_worked_hours(
            session,
            actor=actor,
            correction_id=uuid4(),
            shift_id=request.shift_id,
            department_id=request.department_id,
            staff_id=staff_id,
            period=period,
        )
    return handover_at
