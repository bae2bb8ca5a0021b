"""Who could take a shift."""

from collections.abc import Collection, Sequence
from uuid import UUID

from koridor.core.database import Session
from koridor.core.periods import TimeRange
from koridor.cover.models import CoverRequest
from koridor.directory.models import Facility
from koridor.shifts.availability import load_schedules
from koridor.shifts.rules import ScheduledShift, StaffSchedule, find_conflict
from koridor.shifts.schemas import ScheduleConflict


async def find_cover_conflicts(
    session: Session, *, requests: Sequence[CoverRequest], staff_ids: Collection[UUID]
) -> dict[tuple[UUID, UUID], ScheduleConflict | None]:
    """Map each (request id, staff id) to its conflict, judged by the rows that `session` reads.

    A nurse reads no drafts, so accepting an offer checks the rules again.
    """
    if not requests:
        return {}
    facility = await session.get_one(Facility, requests[0].facility_id)
    period = TimeRange(min(r.start_at for r in requests), max(r.end_at for r in requests))
    schedules = await load_schedules(session, facility=facility, staff_ids=staff_ids, period=period)
    return {
        (request.id, staff_id): find_cover_conflict(schedule, request)
        for staff_id, schedule in schedules.items()
        for request in requests
    }


def find_cover_conflict(schedule: StaffSchedule, request: CoverRequest) -> ScheduleConflict | None:
    if any(shift.id == request.shift_id for shift in schedule.shifts):
        return ScheduleConflict.OVERLAP
    return find_conflict(
        schedule, ScheduledShift(request.shift_id, request.start_at, request.end_at)
    )
