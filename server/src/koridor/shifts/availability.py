"""When people can work, including commitments that row security hides from a manager."""

from collections.abc import Collection, Iterable, Mapping
from datetime import timedelta
from uuid import UUID

from sqlalchemy import text

from koridor.core.actor import Actor
from koridor.core.database import Session
from koridor.core.local_time import ONE_HOUR
from koridor.core.periods import Period
from koridor.core.records import acquire_advisory_lock
from koridor.directory.models import Facility
from koridor.directory.queries import get_facility
from koridor.shifts.models import ShiftWeek
from koridor.shifts.periods import get_week_range
from koridor.shifts.rule_models import DEFAULT_MAX_HOURS_IN_7_DAYS
from koridor.shifts.rules import ScheduledShift, StaffSchedule, find_range_conflicts
from koridor.shifts.schemas import StaffAvailability, UnavailabilityKind, UnavailableRange

# The hour limit reaches six dates to each side, which is further than any rest period.
RULE_MARGIN = timedelta(days=7)

SELECT_COMMITMENTS = text("""
    SELECT * FROM list_commitments_as_manager(:staff_ids, :range_start, :range_end, :time_zone)
    UNION ALL
    SELECT * FROM list_commitments(:staff_ids, :range_start, :range_end, :time_zone)
    WHERE (SELECT coalesce(cardinality(get_managed_department_ids()), 0) = 0)
    ORDER BY start_at, end_at
""")
# Entitlements have the same readers as leave, restrictions and day-off requests.
SELECT_LIMITS = text("""
    SELECT staff.id, max_hours_in_7_days, staff_entitlements.staff_id IS NULL AS is_masked
    FROM staff
    LEFT JOIN roster_settings USING (department_id)
    LEFT JOIN staff_entitlements ON staff_entitlements.staff_id = staff.id
    WHERE staff.id = ANY (:staff_ids)
    ORDER BY staff.id
""")


async def load_schedules(
    session: Session,
    *,
    facility: Facility,
    staff_ids: Collection[UUID],
    period: Period,
    edited_week_ids: Collection[UUID] = (),
) -> dict[UUID, StaffSchedule]:
    """Load what the rules need for shifts that start in `period`.

    The published copies of `edited_week_ids` are omitted, because their working copies will replace
    them. A caller who manages no department gets only the rows that row security shows.
    """
    limits = await session.execute(SELECT_LIMITS, {"staff_ids": list(staff_ids)})
    schedules = {
        staff_id: StaffSchedule(
            staff_id=staff_id,
            time_zone=facility.zone_info,
            min_rest=timedelta(hours=facility.min_rest_hours),
            max_duration_in_7_days=timedelta(hours=max_hours or DEFAULT_MAX_HOURS_IN_7_DAYS),
            is_masked=is_masked,
        )
        for staff_id, max_hours, is_masked in limits
    }
    parameters = {
        "staff_ids": list(schedules),
        "range_start": period.start_at - RULE_MARGIN,
        "range_end": period.end_at + RULE_MARGIN,
        "time_zone": facility.time_zone,
    }
    rows = await session.execute(SELECT_COMMITMENTS, parameters)
    for staff_id, kind, start_at, end_at, shift_id, week_id, is_published in rows:
        schedule = schedules[staff_id]
        if shift_id is None:
            schedule.ranges.append(UnavailableRange(start_at=start_at, end_at=end_at, kind=kind))
        elif not (is_published and week_id in edited_week_ids):
            schedule.shifts.append(
                ScheduledShift(shift_id, start_at, end_at, week_id, is_published)
            )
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
    ranges = schedule.ranges
    if schedule.is_masked:
        held_shifts = [shift for shift in schedule.shifts if shift.week_id in week_ids]
        ranges = build_ranges(
            UnavailabilityKind.UNAVAILABLE,
            (s for s in (*held_shifts, *chosen_shifts) if find_range_conflicts(schedule, s)),
        )
    other_shifts = (shift for shift in schedule.shifts if shift.week_id not in week_ids)
    return StaffAvailability(
        staff_id=schedule.staff_id,
        max_hours_in_7_days=schedule.max_duration_in_7_days // ONE_HOUR,
        unavailable_ranges=build_ranges(UnavailabilityKind.SHIFT, other_shifts) + ranges,
    )


def build_ranges(kind: UnavailabilityKind, periods: Iterable[Period]) -> list[UnavailableRange]:
    distinct_periods = dict.fromkeys((period.start_at, period.end_at) for period in periods)
    return [
        UnavailableRange(start_at=start_at, end_at=end_at, kind=kind)
        for start_at, end_at in distinct_periods
    ]
