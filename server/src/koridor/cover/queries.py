from collections.abc import Sequence
from datetime import timedelta
from uuid import UUID

from sqlalchemy import Select, func, or_, select

from koridor.core.actor import Actor
from koridor.core.clock import get_current_time
from koridor.core.conditions import match_any_id
from koridor.core.database import Session
from koridor.core.local_time import ONE_HOUR
from koridor.core.pagination import Page, PageQuery, fetch_page
from koridor.core.periods import get_gap, get_total_duration, has_start_within
from koridor.core.records import get_record
from koridor.cover.eligibility import find_cover_conflict, find_cover_conflicts
from koridor.cover.models import CoverRequest, CoverStatus
from koridor.cover.schemas import CoverCandidate, CoverRequestDetail, CoverRequestRead
from koridor.directory.staff_queries import list_active_member_ids
from koridor.shifts.availability import load_week_schedules
from koridor.shifts.models import ShiftWeek
from koridor.shifts.periods import get_week_range
from koridor.shifts.rules import StaffSchedule

# Schedules are loaded at least this far on both sides of any shift of the week.
REST_HORIZON = timedelta(hours=48)
# Candidates with this much rest or more rank by their hours alone.
FULL_REST_HOURS = 24.0


def select_undecided_cover_requests(actor: Actor) -> Select[CoverRequest]:
    """Select the requests with an offer that `actor` could accept, earliest shift first."""
    return (
        select(CoverRequest)
        .where(
            match_any_id(CoverRequest.department_id, actor.managed_department_ids),
            CoverRequest.end_at > get_current_time(),
            CoverRequest.status == CoverStatus.OPEN,
            func.cardinality(CoverRequest.offer_staff_ids) > 0,
        )
        .order_by(CoverRequest.start_at, CoverRequest.id)
    )


async def list_cover_requests(
    session: Session, *, actor: Actor, query: PageQuery
) -> Page[CoverRequestDetail]:
    """List the requests that are neither cancelled nor past, earliest shift first."""
    is_in_department = match_any_id(CoverRequest.department_id, actor.visible_department_ids)
    statement = select(CoverRequest).where(
        or_(is_in_department, CoverRequest.staff_id == actor.id),
        CoverRequest.end_at > get_current_time(),
        CoverRequest.status != CoverStatus.CANCELLED,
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
    return await describe_request(session, actor, request)


async def describe_request(
    session: Session, actor: Actor, request: CoverRequest
) -> CoverRequestDetail:
    return (await describe_requests(session, actor, [request]))[0]


async def describe_requests(
    session: Session, actor: Actor, requests: Sequence[CoverRequest]
) -> list[CoverRequestDetail]:
    now = get_current_time()
    open_requests = [
        request
        for request in requests
        if request.status == CoverStatus.OPEN
        and request.staff_id != actor.id
        and request.end_at > now
    ]
    conflicts = await find_cover_conflicts(session, requests=open_requests, staff_ids=[actor.id])
    eligible_ids = {request.id for request in open_requests if not conflicts[request.id, actor.id]}
    return [
        CoverRequestDetail(
            **dict(CoverRequestRead.model_validate(request)),
            can_offer=request.id in eligible_ids and actor.id not in request.offer_staff_ids,
            own_conflict=conflicts.get((request.id, actor.id)),
        )
        for request in requests
    ]


async def list_cover_candidates(
    session: Session, *, actor: Actor, request_id: UUID
) -> list[CoverCandidate]:
    """List those who offered, then the other members who could, each from the best choice."""
    request = await get_record(session, CoverRequest, request_id)
    week = await get_record(session, ShiftWeek, request.week_id)
    member_ids = await list_active_member_ids(session, department_id=request.department_id)
    staff_ids = member_ids.union(request.offer_staff_ids) - {request.staff_id}
    schedules = await load_week_schedules(session, actor=actor, week=week, staff_ids=staff_ids)
    candidates = [describe_candidate(request, week, schedule) for schedule in schedules.values()]
    return sorted(
        (candidate for candidate in candidates if candidate.has_offered or not candidate.conflict),
        key=get_candidate_rank,
    )


def describe_candidate(
    request: CoverRequest, week: ShiftWeek, schedule: StaffSchedule
) -> CoverCandidate:
    gaps = (get_gap(request, other) for other in schedule.list_other_shifts(request.shift_id))
    rest = max(min(gaps, default=REST_HORIZON), timedelta(0))
    week_range = get_week_range(week.week_start, schedule.time_zone)
    return CoverCandidate(
        staff_id=schedule.staff_id,
        has_offered=schedule.staff_id in request.offer_staff_ids,
        conflict=find_cover_conflict(schedule, request),
        rest_hours=rest / ONE_HOUR if rest < REST_HORIZON else None,
        hours=get_total_duration(s for s in schedule.shifts if has_start_within(s, week_range))
        / ONE_HOUR,
        weekly_hours=schedule.max_duration_in_7_days / ONE_HOUR,
    )


def get_candidate_rank(candidate: CoverCandidate) -> tuple[bool, bool, float, float]:
    rest_hours = FULL_REST_HOURS if candidate.rest_hours is None else candidate.rest_hours
    return (
        not candidate.has_offered,
        candidate.conflict is not None,
        -min(rest_hours, FULL_REST_HOURS),
        candidate.hours,
    )
