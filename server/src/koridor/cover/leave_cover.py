"""Opening cover for the published shifts that fall in a person's leave."""

from collections.abc import Sequence
from uuid import UUID, uuid5

from sqlalchemy import bindparam, select

from koridor.core.actor import Actor
from koridor.core.clock import get_current_time
from koridor.core.conditions import match_id_parameter
from koridor.core.database import Session
from koridor.core.local_time import get_dates_range
from koridor.cover.models import CoverRequest, CoverStatus
from koridor.cover.notification_kinds import CoverNotification
from koridor.cover.records import lock_department_cover
from koridor.cover.schemas import MAX_LEAVE_COVER_COUNT, SickCallQuery, SickCallShift
from koridor.cover.service import announce_requests
from koridor.directory.queries import get_facility
from koridor.leave.access import get_supervised_staff
from koridor.leave.models import LeaveStatus
from koridor.leave.periods import exclude_recorded_sick_days
from koridor.leave.schemas import SickLeaveCreate
from koridor.leave.service import lock_leave_request, record_sick_leave, require_leave_status
from koridor.notifications.service import merge_notifications
from koridor.shifts.models import PublishedAssignment, PublishedShift, ShiftRole

SELECT_AFFECTED_SHIFTS = (
    select(PublishedShift, PublishedAssignment.role)
    .join(PublishedAssignment, PublishedAssignment.shift_id == PublishedShift.id)
    .where(
        PublishedAssignment.staff_id == bindparam("staff_id"),
        PublishedAssignment.end_at > bindparam("range_start"),
        PublishedAssignment.start_at < bindparam("range_end"),
        match_id_parameter(PublishedAssignment.department_id, "department_ids"),
    )
    .order_by(PublishedAssignment.start_at)
    .limit(MAX_LEAVE_COVER_COUNT)
    .execution_options(populate_existing=True)
)
SELECT_SHIFT_REQUESTS = select(CoverRequest).where(
    CoverRequest.staff_id == bindparam("staff_id"),
    match_id_parameter(CoverRequest.shift_id, "shift_ids"),
)
SUMMARY_KINDS = {
    CoverNotification.COVER_REQUESTED: CoverNotification.COVER_REQUESTED_MANY,
    CoverNotification.COVER_REQUESTED_FOR_YOU: CoverNotification.COVER_REQUESTED_FOR_YOU_MANY,
}


async def list_affected_shifts(
    session: Session, actor: Actor, period: SickCallQuery
) -> Sequence[tuple[PublishedShift, ShiftRole]]:
    """List the first shifts that have not ended, in the departments that `actor` manages."""
    time_zone = (await get_facility(session, actor=actor)).zone_info
    time_range = get_dates_range(period.start_date, period.end_date, time_zone)
    parameters = {
        "staff_id": period.staff_id,
        "range_start": max(time_range.start_at, get_current_time()),
        "range_end": time_range.end_at,
        "department_ids": list(actor.managed_department_ids),
    }
    return (await session.execute(SELECT_AFFECTED_SHIFTS, parameters)).all()


async def list_sick_call_shifts(
    session: Session, *, actor: Actor, query: SickCallQuery
) -> list[SickCallShift]:
    await get_supervised_staff(session, actor=actor, staff_id=query.staff_id)
    rows = await list_affected_shifts(session, actor, query)
    return [SickCallShift.model_validate(shift) for shift, _ in rows]


async def record_sick_call(
    session: Session, *, actor: Actor, values: SickLeaveCreate
) -> list[UUID]:
    values = await exclude_recorded_sick_days(session, values)
    # For a repeated id this is the first call's leave, whatever dates `values` has.
    leave = await record_sick_leave(session, actor=actor, values=values)
    if leave.status != LeaveStatus.APPROVED:
        return []
    return await open_requests(session, actor, SickCallQuery.model_validate(leave), leave.id)


async def open_leave_cover(
    session: Session, *, actor: Actor, leave_id: UUID, idempotency_key: UUID
) -> list[UUID]:
    leave = await lock_leave_request(session, leave_id)
    await get_supervised_staff(session, actor=actor, staff_id=leave.staff_id)
    require_leave_status(leave, LeaveStatus.APPROVED)
    return await open_requests(session, actor, SickCallQuery.model_validate(leave), idempotency_key)


async def open_requests(
    session: Session, actor: Actor, period: SickCallQuery, idempotency_key: UUID
) -> list[UUID]:
    """Ask the whole department for each affected shift, and return the requests' ids."""
    rows = await list_affected_shifts(session, actor, period)
    if not rows:
        return []
    # Publishing takes this lock too, so the shifts that are read under it stay as they are.
    await lock_department_cover(session, *(shift.department_id for shift, _ in rows))
    rows = await list_affected_shifts(session, actor, period)
    parameters = {"staff_id": period.staff_id, "shift_ids": [shift.id for shift, _ in rows]}
    stored_requests = (await session.scalars(SELECT_SHIFT_REQUESTS, parameters)).all()
    stored_by_id = {request.id: request for request in stored_requests}
    open_by_shift_id = {r.shift_id: r for r in stored_requests if r.status == CoverStatus.OPEN}

    request_ids, announced_requests = [], []
    for shift, role in rows:
        request_id = uuid5(idempotency_key, str(shift.id))
        request = open_by_shift_id.get(shift.id) or stored_by_id.get(request_id)
        if request is None:
            request = CoverRequest.from_shift(
                shift, role=role, id=request_id, staff_id=period.staff_id, created_by=actor.id
            )
            session.add(request)
            announced_requests.append(request)
        elif request.invitee_id is not None:
            request.invitee_id = None
            announced_requests.append(request)
        request_ids.append(request.id)
    await announce_requests(session, actor, announced_requests)
    for kind, summary_kind in SUMMARY_KINDS.items():
        merge_notifications(session, kinds=[kind], into=summary_kind)
    return request_ids
