"""Days that return to the balance when leave is shortened or sickness interrupts it."""

from datetime import date
from decimal import Decimal

from sqlalchemy import select

from koridor.core.actor import Actor
from koridor.core.database import Session
from koridor.core.local_time import list_dates
from koridor.directory.staff_models import Staff
from koridor.leave.charges import calculate_days_by_year
from koridor.leave.events import append_leave_event, publish_leave_change
from koridor.leave.filters import build_active_overlap_condition
from koridor.leave.models import LeaveEventKind, LeaveRequest, LeaveStatus, LeaveType


async def update_refund(session: Session, request: LeaveRequest) -> Decimal:
    """Refund each charged day that `request` no longer uses. Return the change in days."""
    dates = set(list_dates(request.start_date, request.end_date))
    if request.type == LeaveType.ANNUAL:
        dates -= await list_sick_dates(session, request)
    used_days = calculate_days_by_year(dates, request.charge_rule)
    previous_refund = request.start_year_refund + request.next_year_refund
    year = request.start_date.year
    request.start_year_refund = max(request.start_year_days - used_days[year], Decimal(0))
    request.next_year_refund = max(request.next_year_days - used_days[year + 1], Decimal(0))
    return request.start_year_refund + request.next_year_refund - previous_refund


async def list_sick_dates(session: Session, request: LeaveRequest) -> set[date]:
    periods = await session.execute(
        select(LeaveRequest.start_date, LeaveRequest.end_date)
        .filter_by(staff_id=request.staff_id, type=LeaveType.SICK, status=LeaveStatus.APPROVED)
        .where(build_active_overlap_condition(request.start_date, request.end_date))
    )
    return {day for start_date, end_date in periods for day in list_dates(start_date, end_date)}


async def refund_sick_days(
    session: Session, *, actor: Actor, requester: Staff, start_date: date, end_date: date
) -> None:
    """Update the annual leave within a period whose sick leave has changed."""
    requests = await session.scalars(
        select(LeaveRequest)
        .filter_by(staff_id=requester.id, type=LeaveType.ANNUAL)
        .where(build_active_overlap_condition(start_date, end_date))
    )
    for request in requests.all():
        if refunded_days := await update_refund(session, request):
            request.version += 1
            append_leave_event(
                session,
                request,
                actor=actor,
                kind=LeaveEventKind.SICKNESS_REFUND,
                refunded_days=refunded_days,
            )
            await publish_leave_change(session, request, requester=requester)
