"""People's schedules around several weeks of one department, loaded once."""

from collections.abc import Collection, Sequence
from dataclasses import replace
from uuid import UUID

from koridor.core.actor import Actor
from koridor.core.database import Session
from koridor.core.periods import TimeRange, has_overlap
from koridor.directory.queries import get_facility
from koridor.shifts.availability import RULE_MARGIN, load_schedules
from koridor.shifts.models import ShiftWeek
from koridor.shifts.periods import get_week_range
from koridor.shifts.rules import StaffSchedule, is_published_in


async def load_schedules_for_weeks(
    session: Session,
    *,
    actor: Actor,
    weeks: Sequence[ShiftWeek],
    staff_ids: Collection[UUID],
    includes_drafts: bool = True,
) -> dict[UUID, StaffSchedule]:
    """`weeks` are in order. The published copy of one is loaded only while it is being revised."""
    facility = await get_facility(session, actor=actor)
    period = TimeRange(
        get_week_range(weeks[0].week_start, facility.zone_info).start_at,
        get_week_range(weeks[-1].week_start, facility.zone_info).end_at,
    )
    return await load_schedules(
        session,
        facility=facility,
        staff_ids=staff_ids,
        period=period,
        edited_week_ids={week.id for week in weeks if not week.is_revision},
        includes_drafts=includes_drafts,
    )


def limit_schedule(schedule: StaffSchedule, week_id: UUID, week_range: TimeRange) -> StaffSchedule:
    """Keep what the rules need for the working copy of one week."""
    period = TimeRange(week_range.start_at - RULE_MARGIN, week_range.end_at + RULE_MARGIN)
    return replace(
        schedule,
        shifts=[
            shift
            for shift in schedule.shifts
            if has_overlap(shift, period) and not is_published_in(shift, [week_id])
        ],
        ranges=[entry for entry in schedule.ranges if has_overlap(entry, period)],
    )
