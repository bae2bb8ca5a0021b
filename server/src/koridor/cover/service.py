"""Asking for cover, and ending a request with no handover. Each write can be repeated."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select

from koridor.core.actor import Actor
from koridor.core.database import Session
from koridor.core.errors import ConflictError, CoreErrorCode, NotFoundError, require_permission
from koridor.core.records import find_record, get_record
from koridor.core.transactions import begin_owner_transaction
from koridor.cover.errors import CoverErrorCode
from koridor.cover.events import list_approver_ids, notify_about_request, publish_cover_change
from koridor.cover.models import CoverRequest, CoverStatus
from koridor.cover.notification_kinds import CoverNotification
from koridor.cover.records import (
    close_request,
    lock_department_cover,
    lock_request,
    require_not_ended,
    require_open,
)
from koridor.cover.schedules import PublishedSchedules, load_published_schedules
from koridor.cover.schemas import (
    CoverAssignmentKey,
    CoverOptions,
    CoverRequestCreate,
)
from koridor.directory.staff_queries import list_active_member_ids
from koridor.shifts.models import PublishedAssignment, PublishedShift


async def build_request(session: Session, actor: Actor, key: CoverAssignmentKey) -> CoverRequest:
    """Return an unsaved request for the published assignment."""
    shift = await get_record(session, PublishedShift, key.shift_id)
    if key.staff_id != actor.id:
        actor.require_manager_of(shift.department_id)
    role = await session.scalar(
        select(PublishedAssignment.role).filter_by(shift_id=shift.id, staff_id=key.staff_id)
    )
    if role is None:
        raise NotFoundError(
            CoreErrorCode.NOT_FOUND, f"published shift {shift.id} does not list {key.staff_id}"
        )
    require_not_ended(shift)
    return CoverRequest.from_shift(shift, role=role, staff_id=key.staff_id, created_by=actor.id)


async def load_member_schedules(
    session: Session, actor: Actor, requests: Sequence[CoverRequest]
) -> PublishedSchedules:
    """Load the active members of the department that all of `requests` are in."""
    member_ids = await list_active_member_ids(session, department_id=requests[0].department_id)
    if actor.managed_department_ids:
        # Another transaction would miss the sick leave that this one has just recorded.
        return await load_published_schedules(session, requests, member_ids)
    async with begin_owner_transaction(session.context) as owner_session:
        return await load_published_schedules(owner_session, requests, member_ids)


async def get_cover_options(
    session: Session, *, actor: Actor, key: CoverAssignmentKey
) -> CoverOptions:
    request = await build_request(session, actor, key)
    schedules = await load_member_schedules(session, actor, [request])
    return CoverOptions(shift=request.shift, colleagues=schedules.list_colleagues(request))


async def create_cover_request(
    session: Session, *, actor: Actor, values: CoverRequestCreate
) -> CoverRequest:
    # Publishing takes this lock too, so it cannot miss a request for a shift that it changes.
    statement = select(PublishedShift.department_id).filter_by(id=values.shift_id)
    await lock_department_cover(session, *await session.scalars(statement))
    if saved_request := await find_record(session, CoverRequest, values.id):
        require_permission(saved_request.created_by == actor.id, f"id {values.id} is in use")
        return saved_request

    request = await build_request(session, actor, values)
    if open_request := await find_open_request(session, values):
        raise ConflictError(
            CoverErrorCode.COVER_ALREADY_REQUESTED,
            f"staff {values.staff_id} already has cover request {open_request.id} for this shift",
            requestId=open_request.id,
        )
    request.id, request.invitee_id = values.id, values.invitee_id
    if request.invitee_id is None:
        await announce_requests(session, actor, [request])
    else:
        await invite_colleague(session, actor, request, request.invitee_id)
    session.add(request)
    await session.flush()
    return request


async def find_open_request(session: Session, key: CoverAssignmentKey) -> CoverRequest | None:
    return await session.scalar(
        select(CoverRequest).filter_by(
            shift_id=key.shift_id, staff_id=key.staff_id, status=CoverStatus.OPEN
        )
    )


async def announce_requests(
    session: Session, actor: Actor, requests: Sequence[CoverRequest]
) -> None:
    """Tell the colleagues who could help, and the approvers. `requests` replace one person."""
    for department_id in {request.department_id for request in requests}:
        department_requests = [each for each in requests if each.department_id == department_id]
        schedules = await load_member_schedules(session, actor, department_requests)
        approver_ids = await list_approver_ids(session, department_requests[0])
        for request in department_requests:
            colleague_ids = {key for key in schedules.schedules if schedules.can_help(request, key)}
            kind = CoverNotification.COVER_REQUESTED
            if not colleague_ids:
                kind = CoverNotification.COVER_NO_CANDIDATES
            notify_asked_staff(session, actor, request, kind, colleague_ids | approver_ids)


async def invite_colleague(
    session: Session, actor: Actor, request: CoverRequest, invitee_id: UUID
) -> None:
    schedules = await load_member_schedules(session, actor, [request])
    if invitee_id not in schedules.schedules or not schedules.can_help(request, invitee_id):
        raise ConflictError(
            CoverErrorCode.COVER_NOT_ELIGIBLE,
            f"inviteeId {invitee_id} can neither take nor swap shift {request.shift_id}",
        )
    notify_asked_staff(session, actor, request, CoverNotification.COVER_INVITED, {invitee_id})


def notify_asked_staff(
    session: Session,
    actor: Actor,
    request: CoverRequest,
    kind: CoverNotification,
    staff_ids: set[UUID],
) -> None:
    """Notify `staff_ids`, and the person whose shift it is."""
    notify_about_request(session, actor.id, request, kind, staff_ids)
    notify_about_request(
        session, actor.id, request, CoverNotification.COVER_REQUESTED_FOR_YOU, [request.staff_id]
    )
    publish_cover_change(session, request)


async def cancel_cover_request(session: Session, *, actor: Actor, request_id: UUID) -> None:
    request = await lock_request(session, request_id)
    if not actor.id == request.staff_id == request.created_by:
        actor.require_manager_of(request.department_id)
    if request.status != CoverStatus.CANCELLED:
        require_open(request)
        await close_request(session, actor.id, request, CoverStatus.CANCELLED)


async def decline_cover_request(session: Session, *, actor: Actor, request_id: UUID) -> None:
    request = await lock_request(session, request_id)
    require_permission(
        actor.id == request.invitee_id, f"request {request.id} does not ask staff {actor.id}"
    )
    if request.status != CoverStatus.DECLINED:
        require_open(request)
        await close_request(session, actor.id, request, CoverStatus.DECLINED)
