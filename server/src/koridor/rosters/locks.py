from collections.abc import Sequence

from koridor.core.actor import Actor
from koridor.core.database import Session
from koridor.core.errors import CoreErrorCode, InvalidInputError
from koridor.core.records import get_record
from koridor.rosters.months import get_planning_end, list_week_starts
from koridor.rosters.schemas import RosterKey, WeekVersion
from koridor.shifts.models import ShiftWeek
from koridor.shifts.weeks import lock_shift_week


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
