"""Loads an `AutofillInput`."""

from collections import defaultdict
from datetime import date, timedelta
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import select

from koridor.autofill.schemas import AutofillOptions
from koridor.autofill.solver_input import AutofillInput
from koridor.core.actor import Actor
from koridor.core.clock import get_current_time
from koridor.core.conditions import match_any_id
from koridor.core.database import Session
from koridor.core.errors import CoreErrorCode, InvalidInputError
from koridor.core.local_time import ONE_DAY, get_day_start, get_month_start, list_dates
from koridor.core.periods import TimeRange
from koridor.directory.staff_models import Staff
from koridor.directory.staff_queries import filter_inactive_staff_ids
from koridor.rosters.months import get_planning_end, get_week_start, list_week_starts
from koridor.rosters.queries import load_roster_people
from koridor.rosters.schemas import WeekVersion
from koridor.rosters.settings_service import get_roster_settings
from koridor.shifts.approval_service import EDITABLE_STATUSES
from koridor.shifts.models import (
    PublishedAssignment,
    Shift,
    ShiftAssignment,
    ShiftRole,
    ShiftWeek,
    ShiftWeekStatus,
)
from koridor.shifts.queries import list_working_shifts
from koridor.shifts.type_service import list_shift_types

HISTORY_MONTH_COUNT = 2


async def load_autofill_input(
    session: Session, *, actor: Actor, options: AutofillOptions
) -> AutofillInput:
    history_start = options.month_start
    for _ in range(HISTORY_MONTH_COUNT):
        history_start = get_month_start(history_start - ONE_DAY)
    people = await load_roster_people(
        session, actor=actor, key=options, history_start=history_start
    )
    time_zone = people.facility.zone_info
    weeks = await list_fillable_weeks(session, options)
    # The first week of a month is filled from the month's first day.
    first_day = options.week_start or options.month_start
    earliest_start = max(get_day_start(first_day, time_zone), get_current_time())
    shifts = [
        shift
        for week in weeks
        for shift in await list_working_shifts(session, week_id=week.id)
        if shift.start_at >= earliest_start
    ]
    shift_types = await list_shift_types(session, department_id=options.department_id)
    settings = await get_roster_settings(session, department_id=options.department_id)
    return AutofillInput(
        department_id=options.department_id,
        time_zone=time_zone,
        min_rest=timedelta(hours=people.facility.min_rest_hours),
        max_hours_in_7_days=settings.max_hours_in_7_days,
        overtime_allowance_hours=options.overtime_allowance_hours,
        weeks=[WeekVersion(week_id=week.id, version=week.version) for week in weeks],
        shifts=shifts,
        requirements={entry.id: entry.required_qualifications for entry in shift_types},
        candidate_ids=sorted(people.member_ids.difference(options.excluded_staff_ids)),
        inactive_ids=await filter_inactive_staff_ids(session, staff_ids=people.schedules.keys()),
        past_leader_ids=await list_past_leader_ids(session, set(people.schedules)),
        schedules=people.schedules,
        revised_shifts=await load_revised_shifts(session, people.week_ids),
        records=people.records,
        rostered_dates=await list_rostered_dates(session, options, history_start, time_zone),
    )


async def list_fillable_weeks(session: Session, options: AutofillOptions) -> list[ShiftWeek]:
    week_starts = list_week_starts(options.month_start, get_planning_end(options.month_start))
    if options.week_start is not None:
        if options.week_start not in week_starts:
            raise InvalidInputError(
                CoreErrorCode.INVALID_INPUT,
                f"weekStart ({options.week_start}) is not a week of {options.month_start}",
                field="weekStart",
            )
        week_starts = [options.week_start]
    weeks = await session.scalars(
        select(ShiftWeek)
        .filter_by(department_id=options.department_id)
        .where(ShiftWeek.week_start.in_(week_starts), ShiftWeek.status.in_(EDITABLE_STATUSES))
        .order_by(ShiftWeek.week_start)
    )
    return list(weeks)


async def load_revised_shifts(
    session: Session, week_ids: list[UUID]
) -> dict[UUID, list[TimeRange]]:
    row = PublishedAssignment
    rows = await session.execute(
        select(row.staff_id, row.start_at, row.end_at)
        .join(ShiftWeek, ShiftWeek.id == row.week_id)
        .where(match_any_id(row.week_id, week_ids), ShiftWeek.status != ShiftWeekStatus.PUBLISHED)
    )
    periods = defaultdict(list)
    for staff_id, start_at, end_at in rows:
        periods[staff_id].append(TimeRange(start_at, end_at))
    return periods


async def list_past_leader_ids(session: Session, staff_ids: set[UUID]) -> set[UUID]:
    has_led = select(ShiftAssignment).filter_by(staff_id=Staff.id, role=ShiftRole.LEADER).exists()
    statement = select(Staff.id).where(match_any_id(Staff.id, staff_ids), has_led)
    return set(await session.scalars(statement))


async def list_rostered_dates(
    session: Session, options: AutofillOptions, history_start: date, time_zone: ZoneInfo
) -> list[date]:
    end_date = get_planning_end(options.month_start)
    start_times = await session.scalars(
        select(Shift.start_at)
        .filter_by(department_id=options.department_id)
        .where(
            Shift.start_at >= get_day_start(history_start, time_zone),
            Shift.start_at < get_day_start(end_date + ONE_DAY, time_zone),
        )
    )
    shift_dates = {start_at.astimezone(time_zone).date() for start_at in start_times}
    week_starts = set(map(get_week_start, shift_dates))
    dates = list_dates(min(shift_dates, default=end_date), end_date)
    return [day for day in dates if get_week_start(day) in week_starts]
