"""Creating, editing and deleting shifts. Each edit arrives as an outbox item."""

from collections.abc import Collection, Sequence
from datetime import datetime
from uuid import UUID

from pydantic.alias_generators import to_camel
from sqlalchemy import delete, func, select, text

from koridor.core.actor import Actor
from koridor.core.conditions import match_any_id
from koridor.core.database import Session
from koridor.core.errors import InvalidInputError
from koridor.core.outbox_handlers import EditResult
from koridor.core.periods import Period, has_start_within
from koridor.core.records import apply_field_changes, is_superseded
from koridor.directory.queries import get_facility
from koridor.shifts.availability import lock_week_schedules
from koridor.shifts.errors import ShiftErrorCode
from koridor.shifts.events import emit_week_update, invalidate_external_availability
from koridor.shifts.models import Shift, ShiftAssignment, ShiftWeek
from koridor.shifts.outbox_schemas import (
    MAX_SHIFTS_PER_WEEK,
    ShiftCreateItem,
    ShiftDeleteItem,
    ShiftUpdateItem,
    ShiftWrite,
)
from koridor.shifts.periods import get_week_range, has_valid_shift_duration
from koridor.shifts.queries import find_shifts, get_shift
from koridor.shifts.rules import ScheduledShift, check_schedules, require_confirmed_warnings
from koridor.shifts.schemas import ShiftRead, ShiftWarning
from koridor.shifts.weeks import lock_week_for_edit, mark_week_edited

# One statement for all rows, so that PostgreSQL prepares the policies and constraints once.
INSERT_SHIFTS = text("""
    INSERT INTO shifts (
        facility_id, department_id, week_id, updated_at, field_updated_at, version,
        id, start_at, end_at, location, headcount, shift_type_id
    )
    SELECT
        :facility_id, :department_id, :week_id, :created_at, '{}', 1,
        id, start_at, end_at, location, headcount, coalesce(shift_type_id, (
            SELECT t.id FROM shift_types t
            WHERE t.department_id = :department_id AND NOT t.is_archived
                AND t.location = entry.location
                AND t.start_time = CAST(start_at AT TIME ZONE :time_zone AS time)
                AND t.end_time = CAST(end_at AT TIME ZONE :time_zone AS time)
            LIMIT 1
        ))
    FROM unnest(
        CAST(:ids AS uuid[]), CAST(:start_times AS timestamptz[]),
        CAST(:end_times AS timestamptz[]), CAST(:locations AS text[]),
        CAST(:headcounts AS integer[]), CAST(:shift_type_ids AS uuid[])
    ) AS entry (id, start_at, end_at, location, headcount, shift_type_id)
""")


async def create_shifts(session: Session, *, actor: Actor, item: ShiftCreateItem) -> EditResult:
    week = await lock_week_for_edit(session, actor=actor, edit=item.payload)
    await mark_week_edited(session, actor, week)
    await insert_shifts(
        session, actor=actor, week=week, shifts=item.payload.shifts, created_at=item.updated_at
    )
    change = await emit_week_update(session, actor=actor, week=week)
    return EditResult(change)


async def insert_shifts(
    session: Session,
    *,
    actor: Actor,
    week: ShiftWeek,
    shifts: Sequence[ShiftWrite | ShiftRead],
    created_at: datetime,
) -> None:
    """Validate `shifts` and insert them into the draft `week`."""
    if not shifts:
        return
    await require_valid_periods(session, actor, week, shifts)
    counts = await session.scalars(select(func.count()).where(Shift.week_id == week.id))
    if (shift_count := counts.one() + len(shifts)) > MAX_SHIFTS_PER_WEEK:
        raise InvalidInputError(
            ShiftErrorCode.SHIFT_LIMIT_EXCEEDED,
            f"week {week.id} would have {shift_count} shifts; the limit is {MAX_SHIFTS_PER_WEEK}",
            limit=MAX_SHIFTS_PER_WEEK,
        )
    parameters = {
        "facility_id": week.facility_id,
        "department_id": week.department_id,
        "week_id": week.id,
        "created_at": created_at,
        "ids": [shift.id for shift in shifts],
        "start_times": [shift.start_at for shift in shifts],
        "end_times": [shift.end_at for shift in shifts],
        "locations": [shift.location for shift in shifts],
        "headcounts": [shift.headcount for shift in shifts],
        "shift_type_ids": [shift.shift_type_id for shift in shifts],
        "time_zone": (await get_facility(session, actor=actor)).time_zone,
    }
    await session.execute(INSERT_SHIFTS, parameters)


async def update_shift(session: Session, *, actor: Actor, item: ShiftUpdateItem) -> EditResult:
    edit = item.payload
    week = await lock_week_for_edit(session, actor=actor, edit=edit)
    shift = await get_shift(session, week=week, shift_id=edit.shift_id)
    changes = edit.model_dump(include={"location", "headcount"}, exclude_none=True, by_alias=False)
    if edit.period is not None:
        changes |= dict(edit.period)
    if all(is_superseded(shift, field, item.updated_at) for field in changes):
        # Nothing would be written, so a submitted or published week keeps its status.
        return EditResult(
            superseded_fields=[
                to_camel(field) for field in changes if getattr(shift, field) != changes[field]
            ]
        )

    if edit.period is not None and not is_superseded(shift, "start_at", item.updated_at):
        await require_valid_periods(session, actor, week, [edit.period])
        staff_ids = await list_assigned_staff_ids(session, {shift.id})
        warnings = await check_moved_shift(session, actor, week, shift.id, edit.period, staff_ids)
        require_confirmed_warnings(warnings, edit.confirmed_warnings)
        await invalidate_external_availability(session, week=week, staff_ids=staff_ids)
    await mark_week_edited(session, actor, week)
    superseded_fields = apply_field_changes(shift, changes, item.updated_at)
    change = await emit_week_update(session, actor=actor, week=week)
    return EditResult(change, superseded_fields)


async def delete_shifts(session: Session, *, actor: Actor, item: ShiftDeleteItem) -> EditResult:
    """Delete the shifts that still exist, except those that a later edit changed."""
    week = await lock_week_for_edit(session, actor=actor, edit=item.payload)
    shifts = await find_shifts(session, week=week, shift_ids=set(item.payload.shift_ids))
    deleted_ids = [
        shift.id
        for shift in shifts.values()
        if not any(is_superseded(shift, field, item.updated_at) for field in shift.field_updated_at)
    ]
    change = None
    if deleted_ids:
        staff_ids = await list_assigned_staff_ids(session, deleted_ids)
        await mark_week_edited(session, actor, week)
        await session.execute(delete(Shift).where(Shift.id.in_(deleted_ids)))
        await invalidate_external_availability(session, week=week, staff_ids=staff_ids)
        change = await emit_week_update(session, actor=actor, week=week)
    return EditResult(change, ["shifts"] if len(deleted_ids) < len(shifts) else [])


async def check_moved_shift(
    session: Session,
    actor: Actor,
    week: ShiftWeek,
    shift_id: UUID,
    period: Period,
    staff_ids: Collection[UUID],
) -> list[ShiftWarning]:
    schedules = await lock_week_schedules(session, actor=actor, week=week, staff_ids=staff_ids)
    moved_shift = ScheduledShift(shift_id, period.start_at, period.end_at, week.id)
    return check_schedules(schedules, dict.fromkeys(schedules, (moved_shift,)), {week.id})


async def list_assigned_staff_ids(session: Session, shift_ids: Collection[UUID]) -> set[UUID]:
    is_selected = match_any_id(ShiftAssignment.shift_id, shift_ids)
    return set(await session.scalars(select(ShiftAssignment.staff_id).where(is_selected)))


async def require_valid_periods(
    session: Session, actor: Actor, week: ShiftWeek, periods: Sequence[Period]
) -> None:
    facility = await get_facility(session, actor=actor)
    week_range = get_week_range(week.week_start, facility.zone_info)
    for period in periods:
        if not has_valid_shift_duration(period):
            raise InvalidInputError(
                ShiftErrorCode.SHIFT_DURATION_INVALID,
                f"endAt ({period.end_at}) must be after startAt ({period.start_at}), "
                "by at most 24 hours",
                field="endAt",
            )
        if not has_start_within(period, week_range):
            raise InvalidInputError(
                ShiftErrorCode.SHIFT_OUTSIDE_WEEK,
                f"startAt ({period.start_at}) is not in the week of {week.week_start}",
                field="startAt",
            )
