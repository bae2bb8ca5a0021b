"""A month is planned in whole weeks, so it runs to the Sunday of its last week."""

from collections.abc import Sequence
from datetime import date, timedelta
from zoneinfo import ZoneInfo

from koridor.core.actor import Actor
from koridor.core.database import Session
from koridor.core.errors import CoreErrorCode, InvalidInputError
from koridor.core.local_time import get_dates_range, list_dates
from koridor.core.periods import TimeRange
from koridor.core.public_holidays import find_public_holiday
from koridor.core.records import get_record
from koridor.employment.hours import list_month_dates
from koridor.rosters.schemas import RosterKey, WeekVersion
from koridor.shifts.models import ShiftWeek
from koridor.shifts.weeks import lock_shift_week


def is_full_holiday(day: date) -> bool:
    holiday = find_public_holiday(day)
    return holiday is not None and not holiday.is_half_day


def get_week_start(day: date) -> date:
    return day - timedelta(days=day.weekday())


def list_week_starts(start_date: date, end_date: date) -> list[date]:
    return list_dates(get_week_start(start_date), end_date)[::7]


def get_planning_end(month_start: date) -> date:
    return get_week_start(list_month_dates(month_start)[-1]) + timedelta(days=6)


def get_month_range(month_start: date, time_zone: ZoneInfo) -> TimeRange:
    return get_dates_range(month_start, list_month_dates(month_start)[-1], time_zone)


async def lock_month_weeks(session: Session, *, actor: Actor, key: RosterKey) -> list[ShiftWeek]:
    return [
        await lock_shift_week(
            session, actor=actor, department_id=key.department_id, week_start=week_start
        )
        for week_start in list_week_starts(key.month_start, get_planning_end(key.month_start))
    ]


async def lock_listed_weeks(
    session: Session, versions: Sequence[WeekVersion]
) -> dict[ShiftWeek, int]:
    """Map each week to its listed version. Weeks are always locked from the earliest."""
    weeks = {await get_record(session, ShiftWeek, v.week_id): v.version for v in versions}
    if len({week.department_id for week in weeks}) > 1:
        raise InvalidInputError(
            CoreErrorCode.INVALID_INPUT, "weeks must belong to one department", field="weeks"
        )
    return {
        await get_record(session, ShiftWeek, week.id, for_update=True): weeks[week]
        for week in sorted(weeks, key=lambda week: week.week_start)
    }
