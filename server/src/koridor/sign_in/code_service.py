"""Issues a one-time code and link. The answer does not depend on whether an address is known."""

import secrets
from uuid import UUID, uuid4

from passlib.context import CryptContext
from sqlalchemy import delete

from koridor.auth.session_service import can_create_facility
from koridor.core.clock import get_current_time
from koridor.core.context import AppContext
from koridor.core.database import Session
from koridor.core.errors import UnavailableError, create_rate_limit_error
from koridor.core.mailer import MailPriority
from koridor.core.tokens import compute_digest
from koridor.mail.queue import confirm_mail_attempt, queue_mail
from koridor.sign_in import budgets
from koridor.sign_in.budgets import Balance, lock_balance, refund_uses, spend_balance
from koridor.sign_in.callers import Caller, begin_sign_in_transaction, identify_caller
from koridor.sign_in.mail import create_code_mail
from koridor.sign_in.models import LINK_LIFETIME, LoginCode
from koridor.sign_in.schemas import CodeRequest

# The input is an HMAC under secret_key. Anyone who holds that key can sign tokens without a code,
# so more rounds would add no protection. This many take under a millisecond and need no thread.
CODE_HASHER = CryptContext(["pbkdf2_sha256"], pbkdf2_sha256__default_rounds=1000)


async def send_code(context: AppContext, *, request: CodeRequest, client_host: str) -> None:
    code, link_token = f"{secrets.randbelow(1_000_000):06d}", secrets.token_urlsafe(32)
    mail_id = None
    async with begin_sign_in_transaction(context, client_host) as session:
        caller = await identify_caller(session, request)
        use_ids = [await spend_code_request(session, caller)]
        # Stored even if it is not mailed, so that guesses at it get the usual answers.
        login_code = add_login_code(session, caller, code=code, link_token=link_token)
        mail_balance = await lock_mail_balance(session, caller, request.email)
        if mail_balance is None or mail_balance.remaining_count:
            mail = create_code_mail(context.settings, request, code=code, link_token=link_token)
            expires_at = login_code.created_at + LINK_LIFETIME
            priority = await choose_priority(session, caller, login_code, client_host)
            mail_id = await queue_mail(session, mail, priority=priority, expires_at=expires_at)
            use_ids += [spend_balance(session, mail_balance)] if mail_balance else []
    try:
        if mail_id is None:
            await context.code_mail_attempts.replay_attempt()
        else:
            await context.code_mail_attempts.record_attempt(confirm_mail_attempt(context, mail_id))
    except UnavailableError:
        # An SMTP outage must not use up the budgets. Guesses that were made stay counted.
        async with begin_sign_in_transaction(context, client_host) as session:
            await session.execute(delete(LoginCode).filter_by(id=login_code.id))
            await refund_uses(session, login_code.id, *use_ids)
        raise


async def spend_code_request(session: Session, caller: Caller) -> UUID:
    balance = await lock_balance(session, budgets.CODE_REQUESTS, caller.budget_key)
    if not balance.remaining_count:
        raise create_rate_limit_error(
            balance.budget.name,
            limit=balance.budget.limit,
            retry_after_seconds=balance.retry_after_seconds,
        )
    return spend_balance(session, balance)


def add_login_code(session: Session, caller: Caller, *, code: str, link_token: str) -> LoginCode:
    settings = session.context.settings
    login_code = LoginCode(
        id=uuid4(),
        email_digest=caller.email_digest,
        phone_digest=caller.phone_digest,
        code_hash=CODE_HASHER.hash(compute_digest(settings, code)),
        link_digest=compute_digest(settings, link_token),
        created_at=get_current_time(),
    )
    session.add(login_code)
    return login_code


async def lock_mail_balance(session: Session, caller: Caller, email: str) -> Balance | None:
    """Return None for a member or the first admin, whose mail no stranger can use up."""
    if caller.member is not None:
        return None
    if not await can_create_facility(session, email=email):
        return await lock_balance(session, budgets.OUTSIDER_MAILS)
    if email == session.context.settings.first_admin_email:
        return None
    return await lock_balance(session, budgets.FOUNDER_MAILS)


async def choose_priority(
    session: Session, caller: Caller, login_code: LoginCode, client_host: str
) -> MailPriority:
    """SMTP has a rate, so codes that nobody uses must not queue ahead of other codes and alerts."""
    if caller.is_trusted or caller.member is None:
        return MailPriority.CODE
    balance = await lock_balance(session, budgets.PRIORITY_MAILS, client_host)
    if not balance.remaining_count:
        return MailPriority.INVITE
    spend_balance(session, balance, use_id=login_code.id)
    return MailPriority.CODE
