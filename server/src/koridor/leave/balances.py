from collections import defaultdict
from collections.abc import Collection
from datetime import date
from decimal import Decimal
from uuid import UUID

from sqlalchemy import select

from koridor.core.database import Session
from koridor.core.errors import InvalidInputError
from koridor.directory.staff_models import StaffEntitlement
from koridor.leave.errors import LeaveErrorCode
from koridor.leave.filters import build_active_overlap_condition
from koridor.leave.models import LeaveRequest, LeaveStatus, LeaveType
from koridor.leave.schemas import LeaveBalance


def get_days_by_year(request: LeaveRequest) -> dict[int, Decimal]:
    days_by_year = {request.start_date.year: request.start_year_days}
    if request.end_date.year != request.start_date.year:
        days_by_year[request.end_date.year] = request.next_year_days
    return days_by_year


async def calculate_balances(
    session: Session, *, staff_id: UUID, years: Collection[int]
) -> list[LeaveBalance]:
    entitled_days = (await session.get_one(StaffEntitlement, staff_id)).annual_leave_days
    requests = await session.scalars(
        select(LeaveRequest)
        .filter_by(staff_id=staff_id, type=LeaveType.ANNUAL)
        .where(build_active_overlap_condition(date(min(years), 1, 1), date(max(years), 12, 31)))
    )
    totals: dict[tuple[int, LeaveStatus], Decimal] = defaultdict(Decimal)
    for request in requests:
        for year, days in get_days_by_year(request).items():
            totals[year, request.status] += days
    return [
        LeaveBalance(
            year=year,
            entitled_days=entitled_days,
            approved_days=totals[year, LeaveStatus.APPROVED],
            pending_days=totals[year, LeaveStatus.PENDING],
            remaining_days=entitled_days - totals[year, LeaveStatus.APPROVED],
        )
        for year in years
    ]


async def require_sufficient_balance(session: Session, request: LeaveRequest) -> None:
    """`request` must not be approved yet. The caller holds the requester's leave lock."""
    if request.type != LeaveType.ANNUAL:
        return
    days_by_year = get_days_by_year(request)
    for balance in await calculate_balances(session, staff_id=request.staff_id, years=days_by_year):
        requested_days = float(days_by_year[balance.year])
        # A balance is negative after its entitlement is reduced; a charge of 0 still fits.
        remaining_days = max(balance.remaining_days, 0)
        if requested_days > remaining_days:
            raise InvalidInputError(
                LeaveErrorCode.LEAVE_BALANCE_EXCEEDED,
                f"{requested_days:g} days requested in {balance.year}; {remaining_days:g} remain",
                field="endDate",
                year=balance.year,
                requestedDays=requested_days,
                remainingDays=remaining_days,
            )
