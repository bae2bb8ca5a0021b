"""The dates and charge of a new request."""

from decimal import Decimal

from sqlalchemy import select

from koridor.core.actor import Actor
from koridor.core.database import Session
from koridor.core.errors import ConflictError
from koridor.core.local_time import ONE_DAY, list_dates
from koridor.directory.queries import get_facility
from koridor.employment.queries import load_employment
from koridor.leave.calendar import list_leave_years, validate_leave_period
from koridor.leave.charges import calculate_days_by_year, choose_charge_rule
from koridor.leave.errors import LeaveErrorCode
from koridor.leave.filters import build_active_overlap_condition
from koridor.leave.models import LeaveRequest, LeaveStatus, LeaveType
from koridor.leave.schemas import LeavePeriod, SickLeaveCreate


async def set_leave_period(
    session: Session, request: LeaveRequest, *, actor: Actor, period: LeavePeriod
) -> None:
    """Validate `period` and set the dates and charge of `request`, under the leave lock."""
    facility = await get_facility(session, actor=actor)
    validate_leave_period(period, list_leave_years(facility))
    request.start_date, request.end_date = period.start_date, period.end_date
    await require_no_overlap(session, request)
    history = await load_employment(session, staff_id=request.staff_id)
    request.charge_rule = choose_charge_rule(
        request.type, history.get_terms(period.start_date).employment_type, facility.leave_counting
    )
    dates = list_dates(period.start_date, period.end_date)
    days_by_year = calculate_days_by_year(dates, request.charge_rule)
    request.start_year_days = days_by_year[period.start_date.year]
    request.next_year_days = days_by_year[period.start_date.year + 1]
    request.start_year_refund = request.next_year_refund = Decimal(0)


async def require_no_overlap(session: Session, request: LeaveRequest) -> None:
    """Only sickness may interrupt annual leave."""
    statement = (
        select(LeaveRequest)
        .filter_by(staff_id=request.staff_id)
        .where(build_active_overlap_condition(request.start_date, request.end_date))
    )
    if request.type == LeaveType.SICK:
        statement = statement.where(LeaveRequest.type != LeaveType.ANNUAL)
    existing_request = await session.scalar(statement.order_by(LeaveRequest.start_date).limit(1))
    if existing_request is not None:
        raise ConflictError(
            LeaveErrorCode.LEAVE_OVERLAP,
            f"{request.start_date} to {request.end_date} overlaps request {existing_request.id}",
            field="startDate",
            requestId=existing_request.id,
            startDate=existing_request.start_date,
            endDate=existing_request.end_date,
        )


async def exclude_recorded_sick_days(session: Session, values: SickLeaveCreate) -> SickLeaveCreate:
    """Start `values` after the approved sick leave that it extends, if any day then remains."""
    overlapping_requests = await session.scalars(
        select(LeaveRequest)
        .filter_by(staff_id=values.staff_id, type=LeaveType.SICK, status=LeaveStatus.APPROVED)
        .where(build_active_overlap_condition(values.start_date, values.end_date))
        .order_by(LeaveRequest.start_date)
    )
    start_date = values.start_date
    for request in overlapping_requests:
        if request.start_date <= start_date:
            start_date = request.end_date + ONE_DAY
    if start_date > values.end_date:
        return values
    return values.model_copy(update={"start_date": start_date})
