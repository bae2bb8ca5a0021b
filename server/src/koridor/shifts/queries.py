"""Reads. Row security limits working copies to managers, and published shifts to their readers."""

from collections.abc import Iterable, Mapping, Set
from datetime import timedelta
from functools import cache
from typing import Any
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import Label, bindparam, select, text

from koridor.core.actor import Actor
from koridor.core.clock import get_current_time
from koridor.core.conditions import match_any_id
from koridor.core.database import Session
from koridor.core.errors import CoreErrorCode, NotFoundError
from koridor.core.json_columns import build_json_array, select_json_object
from koridor.core.prepared_query import PreparedQuery
from koridor.core.records import get_record
from koridor.directory.queries import get_facility
from koridor.directory.staff_queries import list_active_member_ids
from koridor.shifts.availability import list_availability, load_week_schedules
from koridor.shifts.changes import list_shift_changes
from koridor.shifts.models import (
    PublishedAssignment,
    PublishedShift,
    Shift,
    ShiftAssignment,
    ShiftRole,
    ShiftWeek,
)
from koridor.shifts.outbox_schemas import ShiftWeekItem
from koridor.shifts.periods import get_week_range
from koridor.shifts.schemas import (
    RecentShiftTime,
    ShiftRead,
    ShiftWeekHeader,
    ShiftWeekKey,
    ShiftWeekRead,
    StaffAvailability,
    StaffAvailabilityQuery,
)
from koridor.shifts.week_schedules import limit_schedule, load_schedules_for_weeks
from koridor.shifts.weeks import get_shift_week

ShiftModel = type[Shift | PublishedShift]
AssignmentModel = type[ShiftAssignment | PublishedAssignment]
# The working shifts of some weeks of one department, from the earliest week.
ShiftsByWeek = Mapping[ShiftWeek, list[ShiftRead]]

RECENT_TIMES_WINDOW = timedelta(weeks=8)
SELECT_RECENT_TIMES = text("""
    SELECT start_time, end_time, location, headcount
    FROM (
        SELECT DISTINCT ON (start_time, end_time)
            CAST(start_at AT TIME ZONE :time_zone AS time) AS start_time,
            CAST(end_at AT TIME ZONE :time_zone AS time) AS end_time,
            location, headcount, start_at
        FROM shifts
        WHERE department_id = :department_id AND start_at >= :range_start AND start_at < :range_end
        ORDER BY start_time, end_time, start_at DESC, id
    ) AS latest_shifts
    ORDER BY start_at DESC, end_time
    LIMIT 8
""")


async def get_week_by_key(session: Session, *, actor: Actor, key: ShiftWeekKey) -> ShiftWeekRead:
    week = await get_shift_week(
        session, actor=actor, department_id=key.department_id, week_start=key.week_start
    )
    return await build_week_record(session, actor=actor, week=week)


async def get_week_by_id(session: Session, *, actor: Actor, week_id: UUID) -> ShiftWeekRead:
    week = await get_record(session, ShiftWeek, week_id)
    return await build_week_record(session, actor=actor, week=week)


async def load_week_record(
    session: Session, actor: Actor, item: ShiftWeekItem
) -> ShiftWeekRead | None:
    if item.payload.department_id not in actor.managed_department_ids:
        return None
    return await get_week_by_key(session, actor=actor, key=item.payload)


async def build_week_record(session: Session, *, actor: Actor, week: ShiftWeek) -> ShiftWeekRead:
    [record] = await load_week_records(session, actor=actor, weeks=[week])
    return record


async def load_week_records(
    session: Session, *, actor: Actor, weeks: Iterable[ShiftWeek]
) -> list[ShiftWeekRead]:
    shifts_by_week = await load_working_shifts(session, weeks=weeks)
    return await build_week_records(session, actor=actor, shifts_by_week=shifts_by_week)


async def build_week_records(
    session: Session, *, actor: Actor, shifts_by_week: ShiftsByWeek
) -> list[ShiftWeekRead]:
    weeks = list(shifts_by_week)
    facility = await get_facility(session, actor=actor)
    member_ids = await list_active_member_ids(session, department_id=weeks[0].department_id)
    staff_ids = {week: member_ids | collect_staff_ids(shifts_by_week[week]) for week in weeks}
    schedules = await load_schedules_for_weeks(
        session, actor=actor, weeks=weeks, staff_ids=member_ids.union(*staff_ids.values())
    )
    records = []
    for week, shifts in shifts_by_week.items():
        changes = []
        if week.is_revision:
            published_shifts = await list_published_shifts(session, week_id=week.id)
            changes = list_shift_changes(published_shifts, shifts)
        week_range = get_week_range(week.week_start, facility.zone_info)
        week_schedules = {
            staff_id: limit_schedule(schedule, week.id, week_range)
            for staff_id, schedule in schedules.items()
            if staff_id in staff_ids[week]
        }
        recent_times = await list_recent_times(session, week=week, time_zone=facility.zone_info)
        records.append(
            ShiftWeekRead(
                **dict(ShiftWeekHeader.model_validate(week)),
                shifts=shifts,
                changes=changes,
                min_rest_hours=facility.min_rest_hours,
                availability=list_availability(week_schedules, {week.id}),
                recent_times=recent_times,
            )
        )
    return records


def collect_staff_ids(shifts: Iterable[ShiftRead]) -> set[UUID]:
    return {member.staff_id for shift in shifts for member in shift.assignments}


async def list_recent_times(
    session: Session, *, week: ShiftWeek, time_zone: ZoneInfo
) -> list[RecentShiftTime]:
    week_range = get_week_range(week.week_start, time_zone)
    parameters = {
        "department_id": week.department_id,
        "time_zone": time_zone.key,
        # A week far ahead still offers the times that are in use today.
        "range_start": min(week_range.start_at, get_current_time()) - RECENT_TIMES_WINDOW,
        "range_end": week_range.end_at,
    }
    rows = await session.execute(SELECT_RECENT_TIMES, parameters)
    return [RecentShiftTime.model_validate(row._asdict()) for row in sorted(rows)]


async def list_availability_by_key(
    session: Session, *, actor: Actor, query: StaffAvailabilityQuery
) -> list[StaffAvailability]:
    week = await get_shift_week(
        session, actor=actor, department_id=query.department_id, week_start=query.week_start
    )
    schedules = await load_week_schedules(
        session, actor=actor, week=week, staff_ids=query.staff_ids
    )
    shifts = await find_shifts(session, week=week, shift_ids=set(query.shift_ids))
    return list_availability(schedules, {week.id}, shifts.values())


async def list_working_shifts(session: Session, *, week_id: UUID) -> list[ShiftRead]:
    return await list_week_shifts(session, week_id, Shift, ShiftAssignment)


async def load_working_shifts(session: Session, *, weeks: Iterable[ShiftWeek]) -> ShiftsByWeek:
    return {week: await list_working_shifts(session, week_id=week.id) for week in weeks}


async def list_published_shifts(session: Session, *, week_id: UUID) -> list[ShiftRead]:
    return await list_week_shifts(session, week_id, PublishedShift, PublishedAssignment)


async def list_week_shifts(
    session: Session, week_id: UUID, model: ShiftModel, assignment_model: AssignmentModel
) -> list[ShiftRead]:
    rows = await session.fetch_rows(select_week_shifts(model, assignment_model), week_id=week_id)
    return [ShiftRead.model_validate(row) for row in rows]


@cache
def select_week_shifts(model: ShiftModel, assignment_model: AssignmentModel) -> PreparedQuery:
    return PreparedQuery(
        select(model.id, model.start_at, model.end_at, model.location, model.headcount)
        .add_columns(model.shift_type_id, build_members_column(model, assignment_model))
        .where(model.week_id == bindparam("week_id"))
        .order_by(model.start_at, model.end_at, model.location, model.id)
    )


@cache
def build_members_column(model: ShiftModel, assignment_model: AssignmentModel) -> Label[Any]:
    """Build the `assignments` of each selected shift."""
    members = (
        select_json_object(staff_id=assignment_model.staff_id, role=assignment_model.role)
        .where(assignment_model.shift_id == model.id)
        .order_by(assignment_model.role != ShiftRole.LEADER, assignment_model.staff_id)
        .correlate(model)
    )
    return build_json_array(members).label("assignments")


async def find_shifts(
    session: Session, *, week: ShiftWeek, shift_ids: Set[UUID]
) -> dict[UUID, Shift]:
    statement = select(Shift).where(Shift.week_id == week.id, match_any_id(Shift.id, shift_ids))
    return {shift.id: shift for shift in await session.scalars(statement)}


async def get_shift(session: Session, *, week: ShiftWeek, shift_id: UUID) -> Shift:
    shifts = await find_shifts(session, week=week, shift_ids={shift_id})
    require_shifts(week, {shift_id}, shifts)
    return shifts[shift_id]


def require_shifts(week: ShiftWeek, shift_ids: Set[UUID], shifts: Mapping[UUID, Shift]) -> None:
    if missing_ids := shift_ids - shifts.keys():
        raise NotFoundError(
            CoreErrorCode.NOT_FOUND, f"week {week.id} has no shift {min(missing_ids)}"
        )
