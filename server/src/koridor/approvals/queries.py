"""Merges what each domain reports as waiting for the actor's decision."""

from typing import Any
from zoneinfo import ZoneInfo

from sqlalchemy import Select, func, select

from koridor.approvals.schemas import (
    ApprovalCounts,
    ApprovalList,
    PendingApproval,
    PendingCoverApproval,
    PendingLeaveApproval,
    PendingPrivacyApproval,
    PendingShiftWeekApproval,
)
from koridor.core.actor import Actor
from koridor.core.database import Session
from koridor.core.local_time import get_day_start
from koridor.cover.queries import select_undecided_cover_requests
from koridor.directory.queries import get_facility
from koridor.leave.queries import select_undecided_leave_requests
from koridor.leave.serializers import serialize_leave_request
from koridor.privacy.queries import list_open_privacy_requests
from koridor.shifts.approval_queries import list_approvable_weeks

# The list needs no cursor: deciding a request admits the next one.
MAX_REQUESTS_PER_KIND = 200


async def get_approval_counts(session: Session, *, actor: Actor) -> ApprovalCounts:
    if not actor.is_admin and not actor.managed_department_ids:
        return ApprovalCounts()
    return ApprovalCounts(
        leave_requests=await count_rows(session, select_undecided_leave_requests(actor)),
        shift_weeks=len(await list_approvable_weeks(session, actor=actor)),
        cover_requests=await count_rows(session, select_undecided_cover_requests(actor)),
        privacy_requests=len(await list_open_privacy_requests(session, actor=actor)),
    )


async def list_approvals(session: Session, *, actor: Actor) -> ApprovalList:
    time_zone = (await get_facility(session, actor=actor)).zone_info
    leave_items = await list_leave_approvals(session, actor, time_zone)
    week_items = await list_shift_week_approvals(session, actor, time_zone)
    cover_items = await list_cover_approvals(session, actor)
    privacy_items = await list_privacy_approvals(session, actor)
    if MAX_REQUESTS_PER_KIND in (len(leave_items), len(cover_items)):
        counts = await get_approval_counts(session, actor=actor)
    else:
        counts = ApprovalCounts(
            leave_requests=len(leave_items),
            shift_weeks=len(week_items),
            cover_requests=len(cover_items),
            privacy_requests=len(privacy_items),
        )
    items: list[PendingApproval] = [*leave_items, *week_items, *cover_items, *privacy_items]
    return ApprovalList(items=sorted(items, key=lambda item: item.due_at), counts=counts)


async def list_leave_approvals(
    session: Session, actor: Actor, time_zone: ZoneInfo
) -> list[PendingLeaveApproval]:
    statement = select_undecided_leave_requests(actor).limit(MAX_REQUESTS_PER_KIND)
    return [
        PendingLeaveApproval(
            id=request.id,
            due_at=get_day_start(request.start_date, time_zone),
            leave_request=serialize_leave_request(session, request),
        )
        for request in await session.scalars(statement)
    ]


async def list_shift_week_approvals(
    session: Session, actor: Actor, time_zone: ZoneInfo
) -> list[PendingShiftWeekApproval]:
    return [
        PendingShiftWeekApproval(
            id=week.id,
            due_at=get_day_start(week.week_start, time_zone),
            shift_week=week,
        )
        for week in await list_approvable_weeks(session, actor=actor)
    ]


async def list_cover_approvals(session: Session, actor: Actor) -> list[PendingCoverApproval]:
    statement = select_undecided_cover_requests(actor).limit(MAX_REQUESTS_PER_KIND)
    return [
        PendingCoverApproval(id=request.id, due_at=request.start_at, cover_request=request)
        for request in await session.scalars(statement)
    ]


async def list_privacy_approvals(session: Session, actor: Actor) -> list[PendingPrivacyApproval]:
    return [
        PendingPrivacyApproval(id=request.id, due_at=request.due_at, privacy_request=request)
        for request in await list_open_privacy_requests(session, actor=actor)
    ]


async def count_rows(session: Session, statement: Select[Any]) -> int:
    result = await session.execute(
        select(func.count()).select_from(statement.order_by(None).subquery())
    )
    return result.scalar_one()
