"""Who could take a shift, for callers to whom `get_unavailable_time_ranges` returns nothing."""

from collections import defaultdict
from collections.abc import Collection, Sequence
from datetime import timedelta
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import func, select, union

from koridor.autofill.eligibility import ScheduleConflict, find_conflict
from koridor.core.conditions import match_any_id
from koridor.core.database import Session
from koridor.core.local_time import get_dates_range
from koridor.core.periods import TimeRange
from koridor.cover.models import CoverRequest
from koridor.directory.models import Facility
from koridor.directory.staff_models import StaffEntitlement
from koridor.leave.models import LeaveRequest, LeaveStatus
from koridor.shifts.availability import WEEK_MARGIN
from koridor.shifts.models import PublishedAssignment, ShiftAssignment
from koridor.shifts.periods import MAX_SHIFT_DURATION, get_week_range
from koridor.shifts.rules import StaffSchedule


async def find_cover_conflicts(
    session: Session, *, requests: Sequence[CoverRequest], staff_ids: Collection[UUID]
) -> dict[tuple[UUID, UUID], ScheduleConflict | None]:
    """Map each (request id, staff id) to its conflict, judged by the rows that `session` reads.

    A nurse reads no drafts, so accepting an offer checks the rules again.
    """
    if not requests:
        return {}
    facility = await session.get_one(Facility, requests[0].facility_id)
    weeks = {request: get_request_week(request, facility.zone_info) for request in requests}
    window = TimeRange(
        min(week.start_at for week in weeks.values()) - WEEK_MARGIN,
        max(week.end_at for week in weeks.values()) + WEEK_MARGIN,
    )
    shifts = await load_shift_periods(session, staff_ids, window)
    leave = await load_leave_periods(session, staff_ids, window, facility.zone_info)
    limits = await session.execute(
        select(
            StaffEntitlement.staff_id,
            func.coalesce(StaffEntitlement.weekly_hours, facility.weekly_hours),
        ).where(match_any_id(StaffEntitlement.staff_id, staff_ids))
    )
    conflicts = {}
    for staff_id, weekly_hours in limits:
        for request, week_range in weeks.items():
            schedule = StaffSchedule(
                staff_id=staff_id,
                week_range=week_range,
                min_rest=timedelta(hours=facility.min_rest_hours),
                weekly_limit=timedelta(hours=weekly_hours),
                leave_periods=leave[staff_id],
                external_shifts=shifts[staff_id],
                week_shifts={},
            )
            conflicts[request.id, staff_id] = find_conflict(schedule, request.shift_id, request)
    return conflicts


def get_request_week(request: CoverRequest, time_zone: ZoneInfo) -> TimeRange:
    day = request.start_at.astimezone(time_zone).date()
    return get_week_range(day - timedelta(days=day.weekday()), time_zone)


async def load_shift_periods(
    session: Session, staff_ids: Collection[UUID], window: TimeRange
) -> defaultdict[UUID, list[TimeRange]]:
    statements = (
        select(model.staff_id, model.start_at, model.end_at).where(
            match_any_id(model.staff_id, staff_ids),
            model.end_at > window.start_at,
            model.start_at < window.end_at,
            # The maximum duration implies this condition, which bounds the index scan.
            model.end_at < window.end_at + MAX_SHIFT_DURATION,
        )
        for model in (PublishedAssignment, ShiftAssignment)
    )
    periods = defaultdict(list)
    for staff_id, start_at, end_at in await session.execute(union(*statements)):
        periods[staff_id].append(TimeRange(start_at, end_at))
    return periods


async def load_leave_periods(
    session: Session, staff_ids: Collection[UUID], window: TimeRange, time_zone: ZoneInfo
) -> defaultdict[UUID, list[TimeRange]]:
    statement = select(LeaveRequest.staff_id, LeaveRequest.start_date, LeaveRequest.end_date).where(
        match_any_id(LeaveRequest.staff_id, staff_ids),
        LeaveRequest.status == LeaveStatus.APPROVED,
        LeaveRequest.end_date >= window.start_at.date(),
        LeaveRequest.start_date <= window.end_at.date(),
    )
    periods = defaultdict(list)
    for staff_id, start_date, end_date in await session.execute(statement):
        periods[staff_id].append(get_dates_range(start_date, end_date, time_zone))
    return periods
