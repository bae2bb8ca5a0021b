"""When people can work, including commitments that row security hides from a manager."""

from collections.abc import Collection, Iterable, Mapping
from datetime import datetime, timedelta
from functools import lru_cache
from uuid import UUID

from sqlalchemy import text

from koridor.core.actor import Actor
from koridor.core.database import Session
from koridor.core.local_time import ONE_HOUR
from koridor.core.periods import Period
from koridor.core.prepared_query import PreparedQuery
from koridor.core.records import acquire_advisory_lock
from koridor.directory.models import Facility
from koridor.directory.queries import get_facility
from koridor.shifts.models import ShiftWeek
from koridor.shifts.periods import get_week_range
from koridor.shifts.rule_models import DEFAULT_MAX_HOURS_IN_7_DAYS
from koridor.shifts.rules import ScheduledShift, StaffSchedule, find_range_conflicts
from koridor.shifts.schemas import (
    StaffAvailability,
    UnavailabilityKind,
    UnavailableRange,
    WorkedShift,
)

# The hour limit reaches six dates to each side, which is further than any rest period.
RULE_MARGIN = timedelta(days=7)

SELECT_COMMITMENTS = PreparedQuery(
    text("""
    SELECT * FROM (
        SELECT * FROM list_commitments_as_manager(:staff_ids, :range_start, :range_end, :time_zone)
        UNION ALL
        SELECT * FROM list_commitments(:staff_ids, :range_start, :range_end, :time_zone)
        WHERE (SELECT coalesce(cardinality(get_managed_department_ids()), 0) = 0)
    ) commitments
    WHERE shift_id IS NULL OR CASE
        WHEN is_published THEN NOT (is_assigned AND week_id = ANY (:edited_week_ids))
        ELSE :includes_drafts
    END
    ORDER BY start_at, end_at
""")
)
# Entitlements have the same readers as leave, restrictions and day-off requests.
SELECT_LIMITS = PreparedQuery(
    text("""
    SELECT staff.id, max_hours_in_7_days, staff_entitlements.staff_id IS NULL AS is_masked
    FROM staff
    LEFT JOIN roster_settings USING (department_id)
    LEFT JOIN staff_entitlements ON staff_entitlements.staff_id = staff.id
    WHERE staff.id = ANY (:staff_ids)
    ORDER BY staff.id
""")
)


async def load_schedules(
    session: Session,
    *,
    facility: Facility,
    staff_ids: Collection[UUID],
    period: Period,
    edited_week_ids: Collection[UUID] = (),
    includes_drafts: bool = True,
) -> dict[UUID, StaffSchedule]:
    """Load what the rules need for shifts that start in `period`.

    The published copies of `edited_week_ids` are omitted, because their working copies will replace
    them. A caller who manages no department gets only the rows that row security shows. A shift
    with worked hours, as after a handover, has that person's period in place of the planned one.
    """
    schedules = {
        row["id"]: StaffSchedule(
            staff_id=row["id"],
            time_zone=facility.zone_info,
            min_rest=timedelta(hours=facility.min_rest_hours),
            max_duration_in_7_days=timedelta(
                hours=row["max_hours_in_7_days"] or DEFAULT_MAX_HOURS_IN_7_DAYS
            ),
            is_masked=row["is_masked"],
        )
        for row in await session.fetch_rows(SELECT_LIMITS, staff_ids=list(staff_ids))
    }
    for row in await session.fetch_rows(
        SELECT_COMMITMENTS,
        staff_ids=list(schedules),
        range_start=period.start_at - RULE_MARGIN,
        range_end=period.end_at + RULE_MARGIN,
        time_zone=facility.time_zone,
        edited_week_ids=list(edited_week_ids),
        includes_drafts=includes_drafts,
    ):
        schedule, kind, shift_id = (
            schedules[row.pop("staff_id")],
            row.pop("kind"),
            row.pop("shift_id"),
        )
        if shift_id is None:
            start_at, end_at = row["start_at"], row["end_at"]
            schedule.ranges.append(UnavailableRange(start_at=start_at, end_at=end_at, kind=kind))
        else:
            schedule.shifts.append(ScheduledShift(id=shift_id, **row))
    return schedules


async def lock_staff_schedules(session: Session, staff_ids: Iterable[UUID]) -> None:
    """No other transaction can give these people a shift until this one ends."""
    await acquire_advisory_lock(session, *(f"schedule:{staff_id}" for staff_id in staff_ids))


async def load_week_schedules(
    session: Session, *, actor: Actor, week: ShiftWeek, staff_ids: Collection[UUID]
) -> dict[UUID, StaffSchedule]:
    facility = await get_facility(session, actor=actor)
    return await load_schedules(
        session,
        facility=facility,
        staff_ids=staff_ids,
        period=get_week_range(week.week_start, facility.zone_info),
        edited_week_ids={week.id},
    )


async def lock_week_schedules(
    session: Session, *, actor: Actor, week: ShiftWeek, staff_ids: Collection[UUID]
) -> dict[UUID, StaffSchedule]:
    await lock_staff_schedules(session, staff_ids)
    return await load_week_schedules(session, actor=actor, week=week, staff_ids=staff_ids)


def list_availability(
    schedules: Mapping[UUID, StaffSchedule],
    week_ids: Collection[UUID],
    chosen_shifts: Collection[Period] = (),
) -> list[StaffAvailability]:
    """Describe everything except the shifts of `week_ids`, which the app has from their weeks."""
    return [describe_schedule(schedule, week_ids, chosen_shifts) for schedule in schedules.values()]


def describe_schedule(
    schedule: StaffSchedule, week_ids: Collection[UUID], chosen_shifts: Collection[Period]
) -> StaffAvailability:
    held_shifts, other_shifts = [], []
    for shift in schedule.shifts:
        if shift.is_assigned and shift.week_id in week_ids:
            held_shifts.append(shift)
        else:
            other_shifts.append(shift)
    ranges = schedule.ranges
    if schedule.is_masked:
        ranges = build_ranges(
            UnavailabilityKind.UNAVAILABLE,
            (s for s in (*held_shifts, *chosen_shifts) if find_range_conflicts(schedule, s)),
        )
    return StaffAvailability(
        staff_id=schedule.staff_id,
        max_hours_in_7_days=schedule.max_duration_in_7_days // ONE_HOUR,
        unavailable_ranges=build_ranges(UnavailabilityKind.SHIFT, other_shifts) + ranges,
        worked_shifts=[WorkedShift.model_validate(s) for s in held_shifts if s.has_worked_hours],
    )


def build_ranges(kind: UnavailabilityKind, periods: Iterable[Period]) -> list[UnavailableRange]:
    distinct_periods = dict.fromkeys((period.start_at, period.end_at) for period in periods)
    return [build_range(kind, start_at, end_at) for start_at, end_at in distinct_periods]


@lru_cache(maxsize=1024)
def build_range(kind: UnavailabilityKind, start_at: datetime, end_at: datetime) -> UnavailableRange:
    """A month's people repeat a hundred periods thousands of times, and share these objects."""
    return UnavailableRange(start_at=start_at, end_at=end_at, kind=kind)
