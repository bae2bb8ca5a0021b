"""The dates on which a person would like no shift to start."""

from datetime import date

from sqlalchemy import delete, select

from koridor.core.actor import Actor
from koridor.core.database import Session
from koridor.core.errors import ConflictError, CoreErrorCode, InvalidInputError
from koridor.core.local_time import ONE_DAY, get_local_date
from koridor.core.records import acquire_advisory_lock
from koridor.directory.queries import get_facility
from koridor.directory.staff_models import Staff
from koridor.directory.staff_readers import list_self_and_manager_rooms
from koridor.employment.hours import list_month_dates
from koridor.realtime.events import invalidate_queries
from koridor.realtime.schemas import QueryTopic
from koridor.rosters.errors import RosterErrorCode
from koridor.rosters.schemas import DayOffRequests, DayOffRequestsWrite
from koridor.rosters.settings_service import get_roster_settings
from koridor.shifts.rule_models import DayOffRequest


async def get_day_off_requests(
    session: Session, *, actor: Actor, month_start: date
) -> DayOffRequests:
    settings = await get_roster_settings(session, department_id=actor.department_id)
    dates = await session.scalars(
        select(DayOffRequest.date)
        .filter_by(staff_id=actor.id)
        .where(DayOffRequest.date.between(month_start, list_month_dates(month_start)[-1]))
        .order_by(DayOffRequest.date)
    )
    return DayOffRequests(
        dates=list(dates),
        limit=settings.day_off_request_limit,
        deadline=(month_start - ONE_DAY).replace(day=settings.day_off_deadline_day),
    )


async def save_day_off_requests(
    session: Session, *, actor: Actor, values: DayOffRequestsWrite
) -> DayOffRequests:
    """Replace the actor's requests for the month."""
    dates = set(values.dates)
    if other_dates := dates.difference(list_month_dates(values.month_start)):
        raise InvalidInputError(
            CoreErrorCode.INVALID_INPUT,
            f"{min(other_dates)} is not in the month of monthStart ({values.month_start})",
            field="dates",
        )
    await acquire_advisory_lock(session, f"day-off-requests:{actor.id}")
    requests = await get_day_off_requests(session, actor=actor, month_start=values.month_start)
    stored_dates = set(requests.dates)
    if dates == stored_dates:
        return requests
    facility = await get_facility(session, actor=actor)
    if get_local_date(facility.zone_info) > requests.deadline:
        raise ConflictError(
            RosterErrorCode.DAY_OFF_REQUESTS_CLOSED, f"the deadline was {requests.deadline}"
        )
    # Someone above a limit that has since been lowered may still withdraw requests.
    if len(dates) > requests.limit and not dates < stored_dates:
        raise InvalidInputError(
            RosterErrorCode.DAY_OFF_LIMIT_EXCEEDED,
            f"dates has {len(dates)} entries; the limit is {requests.limit}",
            limit=requests.limit,
        )

    is_withdrawn = DayOffRequest.date.in_(stored_dates - dates)
    await session.execute(delete(DayOffRequest).filter_by(staff_id=actor.id).where(is_withdrawn))
    session.add_all(
        DayOffRequest(facility_id=actor.facility_id, staff_id=actor.id, date=day)
        for day in dates - stored_dates
    )
    rooms = list_self_and_manager_rooms(await session.get_one(Staff, actor.id))
    invalidate_queries(session, QueryTopic.SHIFTS, rooms=rooms)
    return requests.model_copy(update={"dates": sorted(dates)})
