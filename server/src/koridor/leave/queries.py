"""Reads. Row security limits every statement to the actor and the staff that they manage."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import Select, or_, select

from koridor.core.actor import Actor
from koridor.core.database import Session
from koridor.core.pagination import Page, fetch_page
from koridor.directory.queries import get_facility
from koridor.directory.staff_models import Staff
from koridor.directory.staff_readers import require_self_or_manager
from koridor.employment.queries import load_employment
from koridor.leave.access import build_supervised_condition
from koridor.leave.balances import calculate_balances
from koridor.leave.calendar import MAX_DAY_COUNT, get_leave_calendar, list_leave_years
from koridor.leave.filters import build_staff_conditions
from koridor.leave.models import Absence, LeaveRequest, LeaveStatus
from koridor.leave.schemas import (
    AbsenceRead,
    LeaveBalance,
    LeaveChange,
    LeaveOfflineSet,
    LeaveRequestQuery,
    LeaveRequestRead,
    StaffPeriodQuery,
)
from koridor.leave.serializers import serialize_absence, serialize_leave_request
from koridor.sync.schemas import OutboxItemBase

MAX_OFFLINE_REQUEST_COUNT = 500


async def get_offline_leave(session: Session, *, actor: Actor) -> LeaveOfflineSet:
    facility = await get_facility(session, actor=actor)
    history = await load_employment(session, staff_id=actor.id)
    calendar = get_leave_calendar(facility, history.periods[-1].employment_type)
    requests = await session.scalars(
        select(LeaveRequest)
        .filter_by(staff_id=actor.id)
        .where(
            or_(
                LeaveRequest.end_date >= calendar.min_date,
                LeaveRequest.status == LeaveStatus.PENDING,
            )
        )
        .order_by(LeaveRequest.start_date.desc(), LeaveRequest.id.desc())
        .limit(MAX_OFFLINE_REQUEST_COUNT)
    )
    balances = await calculate_balances(
        session, staff_id=actor.id, years=list_leave_years(facility)
    )
    return LeaveOfflineSet(
        requests=[serialize_leave_request(session, request) for request in requests],
        balances=balances,
        calendar=calendar,
    )


async def list_leave_balances(
    session: Session, *, actor: Actor, staff_id: UUID
) -> list[LeaveBalance]:
    await require_self_or_manager(session, actor=actor, staff_id=staff_id)
    years = list_leave_years(await get_facility(session, actor=actor))
    return await calculate_balances(session, staff_id=staff_id, years=years)


async def list_leave_requests(
    session: Session, *, actor: Actor, query: LeaveRequestQuery
) -> Page[LeaveRequestRead]:
    conditions = await build_staff_conditions(session, LeaveRequest, actor=actor, query=query)
    if query.statuses:
        conditions.append(LeaveRequest.status.in_(query.statuses))
    if query.start_date is not None:
        conditions.append(LeaveRequest.end_date >= query.start_date)
        # The maximum length implies this condition, which bounds the index scan.
        conditions.append(LeaveRequest.start_date > query.start_date - timedelta(MAX_DAY_COUNT))
    if query.end_date is not None:
        conditions.append(LeaveRequest.start_date <= query.end_date)
    requests, cursor = await fetch_page(
        session,
        select(LeaveRequest).where(*conditions),
        query=query,
        sort_columns=[LeaveRequest.start_date, LeaveRequest.id],
        descending=query.order == "descending",
    )
    items = [serialize_leave_request(session, request) for request in requests]
    return Page[LeaveRequestRead](items=items, next_cursor=cursor)


def select_undecided_leave_requests(actor: Actor) -> Select[LeaveRequest]:
    """Select the pending requests of active staff that `actor` may decide, earliest first."""
    return (
        select(LeaveRequest)
        .join(Staff, Staff.id == LeaveRequest.staff_id)
        .where(
            LeaveRequest.facility_id == actor.facility_id,
            LeaveRequest.status == LeaveStatus.PENDING,
            Staff.is_active,
            build_supervised_condition(LeaveRequest.staff_id),
        )
        .order_by(LeaveRequest.start_date, LeaveRequest.id)
    )


async def list_absences(
    session: Session, *, actor: Actor, query: StaffPeriodQuery
) -> Page[AbsenceRead]:
    conditions = await build_staff_conditions(session, Absence, actor=actor, query=query)
    if query.start_date is not None:
        conditions.append(Absence.date >= query.start_date)
    if query.end_date is not None:
        conditions.append(Absence.date <= query.end_date)
    absences, cursor = await fetch_page(
        session,
        select(Absence).where(*conditions),
        query=query,
        sort_columns=[Absence.date, Absence.id],
        descending=query.order == "descending",
    )
    items = [serialize_absence(session, absence) for absence in absences]
    return Page[AbsenceRead](items=items, next_cursor=cursor)


async def load_leave_change(
    session: Session, _actor: Actor, item: OutboxItemBase
) -> LeaveChange | None:
    request = await session.get(LeaveRequest, item.record_id)
    if request is None:
        return None
    return LeaveChange(request=serialize_leave_request(session, request))
