from collections import defaultdict
from collections.abc import Collection, Sequence
from dataclasses import replace
from datetime import date
from uuid import UUID

from sqlalchemy import select

from koridor.core.database import Session
from koridor.core.errors import InvalidInputError
from koridor.directory.models import CarryOverPolicy, CarryOverRule
from koridor.employment.queries import load_employment
from koridor.leave.errors import LeaveErrorCode
from koridor.leave.ledger import Ledger, calculate_ledger
from koridor.leave.models import (
    ACTIVE_LEAVE_STATUSES,
    AdjustmentKind,
    LeaveAdjustment,
    LeaveEntitlement,
    LeaveRequest,
    LeaveStatus,
    LeaveType,
)
from koridor.leave.schemas import LeaveBalance


def get_days_by_year(request: LeaveRequest) -> dict[int, float]:
    """Return the charge less its refunds."""
    year = request.start_date.year
    days_by_year = {year: float(request.start_year_days - request.start_year_refund)}
    if request.end_date.year != year:
        days_by_year[year + 1] = float(request.next_year_days - request.next_year_refund)
    return days_by_year


async def list_adjustments(session: Session, *, staff_id: UUID) -> Sequence[LeaveAdjustment]:
    statement = select(LeaveAdjustment).filter_by(staff_id=staff_id)
    return (await session.scalars(statement.order_by(LeaveAdjustment.created_at))).all()


async def load_ledger(session: Session, *, staff_id: UUID, last_year: int) -> Ledger:
    entitlement_rows = await session.scalars(select(LeaveEntitlement).filter_by(staff_id=staff_id))
    entitlements = {row.year: row.days for row in entitlement_rows}

    opening_difference = None
    adjustments: dict[int, float] = defaultdict(float)
    for adjustment in await list_adjustments(session, staff_id=staff_id):
        if adjustment.kind == AdjustmentKind.OPENING:
            opening_difference = (opening_difference or 0) + float(adjustment.days)
        else:
            adjustments[adjustment.year] += float(adjustment.days)

    totals: dict[LeaveStatus, dict[int, float]] = defaultdict(lambda: defaultdict(float))
    for request in await session.scalars(
        select(LeaveRequest)
        .filter_by(staff_id=staff_id, type=LeaveType.ANNUAL)
        .where(LeaveRequest.status.in_(ACTIVE_LEAVE_STATUSES))
    ):
        for year, days in get_days_by_year(request).items():
            totals[request.status][year] += days

    years = range(min(entitlements) + 1, last_year + 1)
    return Ledger(
        entitlements=entitlements,
        policies=await load_policies(session, staff_id=staff_id, years=years),
        opening_difference=opening_difference,
        adjustments=adjustments,
        used_days=totals[LeaveStatus.APPROVED],
        pending_days=totals[LeaveStatus.PENDING],
    )


async def load_policies(
    session: Session, *, staff_id: UUID, years: range
) -> dict[int, CarryOverPolicy]:
    """The person's employment type on 1 January decides what carries into a year."""
    rules = (await session.scalars(select(CarryOverRule).order_by(CarryOverRule.from_year))).all()
    if not rules:
        return {}
    history = await load_employment(session, staff_id=staff_id)
    return {
        year: rule.policy
        for year in years
        for rule in rules
        if rule.from_year <= year
        and rule.employment_type == history.get_terms(date(year, 1, 1)).employment_type
    }


async def calculate_balances(
    session: Session, *, staff_id: UUID, years: Collection[int]
) -> list[LeaveBalance]:
    """A year before the person's first has no balance."""
    ledger = await load_ledger(session, staff_id=staff_id, last_year=max(years))
    return [balance for balance in calculate_ledger(ledger, max(years)) if balance.year in years]


async def require_sufficient_balance(
    session: Session, request: LeaveRequest, *, last_year: int
) -> None:
    """`request` must not be approved yet. The caller holds the requester's leave lock.

    The years up to `last_year` are checked too, since their leave may rely on days carried over.
    """
    if request.type != LeaveType.ANNUAL:
        return
    ledger = await load_ledger(session, staff_id=request.staff_id, last_year=last_year)
    used_days = dict(ledger.used_days)
    for year, days in get_days_by_year(request).items():
        if year < ledger.first_year and days > 0:
            raise create_balance_error(year, requested_days=days, remaining_days=0)
        used_days[year] = used_days.get(year, 0) + days
    for before, after in zip(
        calculate_ledger(ledger, last_year),
        calculate_ledger(replace(ledger, used_days=used_days), last_year),
        strict=True,
    ):
        # A balance is negative after its entitlement is reduced; a charge of 0 still fits.
        if after.remaining_days < min(before.remaining_days, 0):
            raise create_balance_error(
                before.year,
                requested_days=before.remaining_days - after.remaining_days,
                remaining_days=max(before.remaining_days, 0),
            )


def create_balance_error(
    year: int, *, requested_days: float, remaining_days: float
) -> InvalidInputError:
    return InvalidInputError(
        LeaveErrorCode.LEAVE_BALANCE_EXCEEDED,
        f"{requested_days:g} days requested in {year}; {remaining_days:g} remain",
        field="endDate",
        year=year,
        requestedDays=requested_days,
        remainingDays=remaining_days,
    )
