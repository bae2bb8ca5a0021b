"""When people can work, including commitments that row security hides from the manager."""

from collections.abc import Collection
from datetime import timedelta
from itertools import groupby
from operator import itemgetter
from uuid import UUID

from sqlalchemy import text

from koridor.core.actor import Actor
from koridor.core.database import Session
from koridor.core.periods import Period, TimeRange
from koridor.core.records import acquire_advisory_lock
from koridor.directory.queries import get_facility
from koridor.shifts.models import ShiftWeek
from koridor.shifts.periods import get_week_range
from koridor.shifts.rules import StaffSchedule
from koridor.shifts.schemas import StaffAvailability, UnavailabilityKind, UnavailableRange

# The longest shift (24 hours) plus the largest min_rest_hours (48).
WEEK_MARGIN = timedelta(hours=72)

SELECT_AVAILABILITY = text("""
    SELECT staff_id, weekly_hours, start_at, end_at, kind
    FROM get_weekly_hour_limits(:staff_ids)
    LEFT JOIN get_unavailable_time_ranges(:staff_ids, :range_start, :range_end, :week_id)
        USING (staff_id)
    ORDER BY staff_id, start_at, end_at
""")
SELECT_WEEK_ASSIGNMENTS = text("""
    SELECT staff_id, shift_id, start_at, end_at FROM shift_assignments
    WHERE week_id = :week_id AND staff_id = ANY (:staff_ids)
    ORDER BY start_at
""")


async def list_staff_availability(
    session: Session, *, actor: Actor, week: ShiftWeek, staff_ids: Collection[UUID]
) -> list[StaffAvailability]:
    """Return each person's commitments around `week`, except their assignments in `week`."""
    facility = await get_facility(session, actor=actor)
    week_range = get_week_range(week.week_start, facility.zone_info)
    return await load_availability(
        session,
        staff_ids=staff_ids,
        period=TimeRange(week_range.start_at - WEEK_MARGIN, week_range.end_at + WEEK_MARGIN),
        excluded_week_id=week.id,
    )


async def load_availability(
    session: Session, *, staff_ids: Collection[UUID], period: Period, excluded_week_id: UUID | None
) -> list[StaffAvailability]:
    """Return each person with the approved leave and the shifts that overlap `period`, in order."""
    parameters = {
        "staff_ids": list(staff_ids),
        "range_start": period.start_at,
        "range_end": period.end_at,
        "week_id": excluded_week_id,
    }
    rows = (await session.execute(SELECT_AVAILABILITY, parameters)).all()
    return [
        StaffAvailability(
            staff_id=staff_id,
            weekly_hours=weekly_hours,
            unavailable_ranges=[
                {"start_at": start_at, "end_at": end_at, "kind": kind}
                for _, _, start_at, end_at, kind in staff_rows
                if kind is not None
            ],
        )
        for (staff_id, weekly_hours), staff_rows in groupby(rows, key=itemgetter(0, 1))
    ]


async def load_schedules(
    session: Session, *, actor: Actor, week: ShiftWeek, staff_ids: Collection[UUID]
) -> dict[UUID, StaffSchedule]:
    facility = await get_facility(session, actor=actor)
    entries = await list_staff_availability(session, actor=actor, week=week, staff_ids=staff_ids)
    week_range = get_week_range(week.week_start, facility.zone_info)
    schedules = {
        entry.staff_id: StaffSchedule(
            staff_id=entry.staff_id,
            week_range=week_range,
            min_rest=timedelta(hours=facility.min_rest_hours),
            weekly_limit=timedelta(hours=entry.weekly_hours),
            leave_periods=filter_ranges(entry, UnavailabilityKind.LEAVE),
            external_shifts=filter_ranges(entry, UnavailabilityKind.SHIFT),
            week_shifts={},
        )
        for entry in entries
    }
    if week.has_been_edited:
        assignments = await session.execute(
            SELECT_WEEK_ASSIGNMENTS, {"week_id": week.id, "staff_ids": list(staff_ids)}
        )
        for staff_id, shift_id, start_at, end_at in assignments:
            schedules[staff_id].week_shifts[shift_id] = TimeRange(start_at, end_at)
    return schedules


async def lock_schedules(
    session: Session, *, actor: Actor, week: ShiftWeek, staff_ids: Collection[UUID]
) -> dict[UUID, StaffSchedule]:
    """Load schedules to which no other transaction can add a shift until this one ends."""
    await acquire_advisory_lock(session, *(f"schedule:{staff_id}" for staff_id in staff_ids))
    return await load_schedules(session, actor=actor, week=week, staff_ids=staff_ids)


def filter_ranges(entry: StaffAvailability, kind: UnavailabilityKind) -> list[UnavailableRange]:
    return [time_range for time_range in entry.unavailable_ranges if time_range.kind == kind]
