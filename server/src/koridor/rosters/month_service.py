"""Actions on a whole month. Each is one transaction, so it changes every week or none."""

from collections import Counter
from collections.abc import Iterator, Sequence
from datetime import date, timedelta
from uuid import uuid4
from zoneinfo import ZoneInfo

from koridor.core.actor import Actor
from koridor.core.clock import get_current_time
from koridor.core.database import Session
from koridor.core.errors import InvalidInputError
from koridor.core.local_time import ONE_DAY, convert_local_time, list_dates
from koridor.directory.queries import get_facility
from koridor.notifications.service import merge_notifications
from koridor.rosters.errors import RosterErrorCode
from koridor.rosters.locks import lock_listed_weeks, lock_month_weeks
from koridor.rosters.months import is_full_holiday
from koridor.rosters.schemas import RosterApproval, RosterKey, RosterReturn, WeekVersions
from koridor.shifts import approval_service
from koridor.shifts.events import emit_week_updates
from koridor.shifts.models import ShiftWeekStatus
from koridor.shifts.notification_kinds import ShiftNotification
from koridor.shifts.periods import MAX_SHIFT_DURATION
from koridor.shifts.queries import list_working_shifts, load_week_records, load_working_shifts
from koridor.shifts.schemas import ShiftRead, ShiftWeekRead
from koridor.shifts.shift_service import insert_shifts
from koridor.shifts.type_schemas import ShiftTypeRead
from koridor.shifts.type_service import list_shift_types
from koridor.shifts.weeks import mark_week_edited


async def create_month_shifts(
    session: Session, *, actor: Actor, key: RosterKey
) -> list[ShiftWeekRead]:
    """Add the pattern's missing shifts to the editable weeks, and return those that changed."""
    weeks = await lock_month_weeks(session, actor=actor, key=key)
    time_zone = (await get_facility(session, actor=actor)).zone_info
    shift_types = await list_shift_types(session, department_id=key.department_id)
    now = get_current_time()
    changed_weeks = []
    for week in weeks:
        if week.status not in approval_service.EDITABLE_STATUSES:
            continue
        dates = list_dates(max(week.week_start, key.month_start), week.week_start + timedelta(6))
        shifts = exclude_existing_shifts(
            [s for s in list_pattern_shifts(shift_types, dates, time_zone) if s.start_at > now],
            await list_working_shifts(session, week_id=week.id),
            time_zone,
        )
        if shifts:
            await mark_week_edited(session, actor, week)
            await insert_shifts(session, actor=actor, week=week, shifts=shifts, created_at=now)
            changed_weeks.append(week)
    if not changed_weeks:
        return []
    shifts_by_week = await load_working_shifts(session, weeks=changed_weeks)
    return await emit_week_updates(session, actor=actor, shifts_by_week=shifts_by_week)


def get_pattern_headcount(shift_type: ShiftTypeRead, day: date) -> int:
    """The eve of a holiday is staffed as its weekday."""
    if is_full_holiday(day):
        return shift_type.holiday_headcount
    return shift_type.weekday_headcounts[day.weekday()]


def list_pattern_shifts(
    shift_types: Sequence[ShiftTypeRead], dates: Sequence[date], time_zone: ZoneInfo
) -> Iterator[ShiftRead]:
    for day in dates:
        for shift_type in shift_types:
            headcount = get_pattern_headcount(shift_type, day)
            if shift_type.is_archived or headcount == 0:
                continue
            end_day = day if shift_type.end_time > shift_type.start_time else day + ONE_DAY
            start_at = convert_local_time(day, shift_type.start_time, time_zone)
            end_at = convert_local_time(end_day, shift_type.end_time, time_zone)
            yield ShiftRead(
                id=uuid4(),
                start_at=start_at,
                # The end of daylight saving time would make a 24-hour duty an hour too long.
                end_at=min(end_at, start_at + MAX_SHIFT_DURATION),
                location=shift_type.location,
                headcount=headcount,
                shift_type_id=shift_type.id,
            )


def exclude_existing_shifts(
    shifts: Sequence[ShiftRead], existing_shifts: Sequence[ShiftRead], time_zone: ZoneInfo
) -> list[ShiftRead]:
    """A shift exists if its day has one of its type, or one with its times and no type."""
    typed_keys = {
        (s.shift_type_id, s.start_at.astimezone(time_zone).date()) for s in existing_shifts
    }
    untyped_counts = Counter((s.start_at, s.end_at) for s in existing_shifts if not s.shift_type_id)
    missing_shifts = []
    for shift in shifts:
        if (shift.shift_type_id, shift.start_at.astimezone(time_zone).date()) in typed_keys:
            continue
        if untyped_counts[shift.start_at, shift.end_at] > 0:
            untyped_counts[shift.start_at, shift.end_at] -= 1
        else:
            missing_shifts.append(shift)
    return missing_shifts


async def submit_month(session: Session, *, actor: Actor, key: RosterKey) -> list[ShiftWeekRead]:
    """Submit the editable weeks that have shifts or revise a publication."""
    all_weeks = await lock_month_weeks(session, actor=actor, key=key)
    weeks = [
        week
        for week in all_weeks
        if week.status in approval_service.EDITABLE_STATUSES
        and (week.published_at or await list_working_shifts(session, week_id=week.id))
    ]
    if weeks:
        return await approval_service.submit_weeks(session, actor=actor, weeks=weeks)
    # A request that is repeated after a lost response gets the first result.
    if weeks := [week for week in all_weeks if week.status == ShiftWeekStatus.SUBMITTED]:
        return await load_week_records(session, actor=actor, weeks=weeks)
    raise InvalidInputError(
        RosterErrorCode.ROSTER_EMPTY, f"the month of {key.month_start} has no week to submit"
    )


async def approve_month(
    session: Session, *, actor: Actor, approval: RosterApproval
) -> list[ShiftWeekRead]:
    versions = await lock_listed_weeks(session, approval.weeks)
    return await approval_service.approve_weeks(
        session, actor=actor, reviewed_versions=versions, confirmations=approval.confirmed_warnings
    )


async def return_month(
    session: Session, *, actor: Actor, decision: RosterReturn
) -> list[ShiftWeekRead]:
    versions = await lock_listed_weeks(session, decision.weeks)
    return await approval_service.return_weeks(
        session, actor=actor, reviewed_versions=versions, note=decision.note
    )


async def discard_revisions(
    session: Session, *, actor: Actor, versions: WeekVersions
) -> list[ShiftWeekRead]:
    merge_notifications(
        session,
        kinds=[ShiftNotification.SHIFT_WEEK_WITHDRAWN],
        into=ShiftNotification.SHIFT_WEEKS_WITHDRAWN,
    )
    records = []
    for week, version in (await lock_listed_weeks(session, versions.weeks)).items():
        if week.status != ShiftWeekStatus.PUBLISHED:
            approval_service.require_version(week, version)
        records.append(await approval_service.discard_revision(session, actor=actor, week=week))
    return records
