"""Counts wrong guesses at codes, stops checking them past a budget, and tells the admins."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select

from koridor.core.actor import Role
from koridor.core.database import Session
from koridor.core.errors import RateLimitError
from koridor.core.mailer import MailPriority
from koridor.directory.models import Facility
from koridor.directory.staff_models import StaffRole
from koridor.notifications.service import send_notification
from koridor.sign_in import budgets
from koridor.sign_in.budgets import Balance, lock_balance, spend_balance
from koridor.sign_in.callers import Caller
from koridor.sign_in.errors import SignInErrorCode
from koridor.sign_in.notification_kinds import SignInNotification


async def lock_guess_balances(session: Session, caller: Caller) -> list[Balance]:
    """Return the budgets that a wrong guess spends. Raise 429 if one has nothing left."""
    balances = [await lock_balance(session, budgets.ADDRESS_GUESSES, caller.budget_key)]
    if caller.is_trusted:
        balances.append(await lock_balance(session, budgets.PHONE_GUESSES, caller.phone_digest))
    else:
        facility_id = await find_facility_id(session, caller)
        balances.append(await lock_balance(session, budgets.FACILITY_GUESSES, facility_id))
    if spent_balances := [balance for balance in balances if not balance.remaining_count]:
        balance = max(spent_balances, key=lambda balance: balance.retry_after_seconds)
        raise RateLimitError(
            SignInErrorCode.CODE_CHECKS_PAUSED,
            f"budget '{balance.budget.name}' of {balance.budget.limit} wrong guesses is spent",
            field="code",
            retryAfterSeconds=balance.retry_after_seconds,
        )
    return balances


async def find_facility_id(session: Session, caller: Caller) -> UUID | None:
    """An unknown address counts as the only facility's, so that the two pause together."""
    if caller.member is not None:
        return caller.member.facility_id
    if session.context.settings.allow_multiple_facilities:
        return None
    return await session.scalar(select(Facility.id).order_by(Facility.created_at).limit(1))


async def record_wrong_guess(session: Session, caller: Caller, balances: Sequence[Balance]) -> None:
    for balance in balances:
        spend_balance(session, balance)
        if balance.remaining_count > 1:
            continue
        if balance.budget == budgets.FACILITY_GUESSES:
            if facility_id := await find_facility_id(session, caller):
                kind = SignInNotification.FACILITY_CODES_PAUSED
                await alert_admins(session, kind, facility_id=facility_id, record_id=facility_id)
        elif member := caller.member:
            kind = SignInNotification.MEMBER_CODES_PAUSED
            await alert_admins(session, kind, facility_id=member.facility_id, record_id=member.id)


async def alert_admins(
    session: Session, kind: SignInNotification, *, facility_id: UUID, record_id: UUID
) -> None:
    """A rolling budget runs out again after each use that expires, so alerts have their own."""
    balance = await lock_balance(session, budgets.ADMIN_ALERTS, record_id)
    if not balance.remaining_count:
        return
    spend_balance(session, balance)
    admin_ids = select(StaffRole.staff_id).filter_by(facility_id=facility_id, role=Role.ADMIN)
    is_facility_wide = kind == SignInNotification.FACILITY_CODES_PAUSED
    send_notification(
        session,
        kind=kind,
        actor_id=None,
        record_id=record_id,
        recipient_ids=await session.scalars(admin_ids),
        mail_priority=MailPriority.ALERT if is_facility_wide else None,
    )
