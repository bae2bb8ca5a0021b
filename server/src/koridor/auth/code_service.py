"""One-time sign-in codes."""

import asyncio
import secrets
from datetime import timedelta

from passlib.context import CryptContext
from sqlalchemy import ColumnElement, delete, func, select

from koridor.auth.errors import AuthErrorCode
from koridor.auth.mail import create_code_mail
from koridor.auth.models import LoginCode
from koridor.auth.schemas import CodeRequest, CodeVerification, SignInResult
from koridor.auth.session_service import sign_in_address
from koridor.core.clock import get_current_time
from koridor.core.context import AppContext
from koridor.core.database import Session
from koridor.core.errors import CoreErrorCode, InvalidInputError, RateLimitError, UnavailableError
from koridor.core.records import acquire_advisory_lock
from koridor.core.tokens import compute_digest
from koridor.core.transactions import begin_owner_transaction

CODE_LIFETIME = timedelta(minutes=10)
MAX_CODE_ATTEMPTS = 5
RATE_LIMIT_WINDOW = timedelta(minutes=15)
MAX_CODES_PER_ADDRESS = 5
# A whole hospital signs in from one IP address at a shift change.
MAX_CODES_PER_CLIENT = 2000
# The input is an HMAC under secret_key. Anyone who holds that key can sign tokens without a code,
# so more rounds would add latency and no protection.
CODE_HASHER = CryptContext(["pbkdf2_sha256"], pbkdf2_sha256__default_rounds=1000)


async def send_code(context: AppContext, *, request: CodeRequest, client_host: str) -> None:
    code = f"{secrets.randbelow(1_000_000):06d}"
    email_digest = compute_digest(context.settings, request.email)
    client_digest = compute_digest(context.settings, client_host)
    async with begin_owner_transaction(context) as session:
        await acquire_advisory_lock(session, f"login-code:{email_digest}")
        await require_quota(session, LoginCode.email_digest == email_digest, MAX_CODES_PER_ADDRESS)
        await require_quota(session, LoginCode.client_digest == client_digest, MAX_CODES_PER_CLIENT)
        code_digest = compute_digest(context.settings, code)
        login_code = LoginCode(
            email_digest=email_digest,
            client_digest=client_digest,
            code_hash=await asyncio.to_thread(CODE_HASHER.hash, code_digest),
            created_at=get_current_time(),
        )
        session.add(login_code)
    try:
        await context.mailer.send_mail(create_code_mail(request.email, code, request.language))
    except UnavailableError:
        await delete_undelivered_code(context, login_code)
        raise


async def delete_undelivered_code(context: AppContext, login_code: LoginCode) -> None:
    """Keep an SMTP outage from using up the rate limit, unless the code was already guessed at."""
    async with begin_owner_transaction(context) as session:
        await session.execute(
            delete(LoginCode).where(LoginCode.id == login_code.id, LoginCode.attempt_count == 0)
        )


async def require_quota(session: Session, condition: ColumnElement[bool], max_count: int) -> None:
    window_start = get_current_time() - RATE_LIMIT_WINDOW
    statement = select(func.count()).where(condition, LoginCode.created_at > window_start)
    if (await session.execute(statement)).scalar_one() >= max_count:
        raise RateLimitError(
            CoreErrorCode.RATE_LIMITED, f"more than {max_count} codes in {RATE_LIMIT_WINDOW}"
        )


async def verify_code(context: AppContext, *, verification: CodeVerification) -> SignInResult:
    async with begin_owner_transaction(context) as session:
        login_code = await lock_usable_code(session, verification.email)
        login_code.attempt_count += 1
        code_digest = compute_digest(context.settings, verification.code)
        if await asyncio.to_thread(CODE_HASHER.verify, code_digest, login_code.code_hash):
            login_code.is_used = True
            return await sign_in_address(
                session, email=verification.email, language=verification.language
            )
    # Raised after the commit, so that the failed attempt is counted.
    raise InvalidInputError(AuthErrorCode.CODE_INCORRECT, "code does not match", field="code")


async def lock_usable_code(session: Session, email: str) -> LoginCode:
    login_code = await session.scalar(
        select(LoginCode)
        .where(
            LoginCode.email_digest == compute_digest(session.context.settings, email),
            LoginCode.created_at > get_current_time() - CODE_LIFETIME,
        )
        .order_by(LoginCode.created_at.desc())
        .limit(1)
        .with_for_update()
    )
    if login_code is None or login_code.is_used:
        raise InvalidInputError(AuthErrorCode.CODE_EXPIRED, "code is expired or used", field="code")
    if login_code.attempt_count >= MAX_CODE_ATTEMPTS:
        raise RateLimitError(
            AuthErrorCode.CODE_ATTEMPTS_EXCEEDED,
            f"code allows {MAX_CODE_ATTEMPTS} attempts",
            field="code",
        )
    return login_code
