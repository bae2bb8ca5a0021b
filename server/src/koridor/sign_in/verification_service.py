"""Signs in with the code or the link of a mail."""

from sqlalchemy import select

from koridor.auth.schemas import SignInResult
from koridor.auth.session_service import sign_in_address
from koridor.core.clock import get_current_time
from koridor.core.context import AppContext
from koridor.core.database import Session
from koridor.core.errors import InvalidInputError, RateLimitError
from koridor.core.tokens import compute_digest
from koridor.sign_in.budgets import refund_uses
from koridor.sign_in.callers import Caller, begin_sign_in_transaction, identify_caller
from koridor.sign_in.code_service import CODE_HASHER
from koridor.sign_in.errors import SignInErrorCode
from koridor.sign_in.guesses import lock_guess_balances, record_wrong_guess
from koridor.sign_in.models import CODE_LIFETIME, LINK_LIFETIME, LoginCode
from koridor.sign_in.schemas import CodeRequest, CodeVerification, LinkVerification

MAX_CODE_ATTEMPTS = 5


async def verify_code(
    context: AppContext, *, request: CodeVerification, client_host: str
) -> SignInResult:
    async with begin_sign_in_transaction(context, client_host) as session:
        caller = await identify_caller(session, request)
        balances = await lock_guess_balances(session, caller)
        login_code = await lock_usable_code(session, caller)
        if CODE_HASHER.verify(compute_digest(context.settings, request.code), login_code.code_hash):
            return await redeem_login_code(session, login_code, request)
        login_code.attempt_count += 1
        await record_wrong_guess(session, caller, balances)
    # Raised after the commit, so that the wrong guess is counted.
    raise InvalidInputError(SignInErrorCode.CODE_INCORRECT, "code does not match", field="code")


async def lock_usable_code(session: Session, caller: Caller) -> LoginCode:
    """Return the latest code of the caller's phone, so that a guess meets exactly one code."""
    login_code = await session.scalar(
        select(LoginCode)
        .filter_by(email_digest=caller.email_digest, phone_digest=caller.phone_digest)
        .where(LoginCode.created_at > get_current_time() - CODE_LIFETIME)
        .order_by(LoginCode.created_at.desc())
        .limit(1)
        .with_for_update()
    )
    if login_code is None or login_code.is_used:
        raise InvalidInputError(
            SignInErrorCode.CODE_EXPIRED, "code is expired or used", field="code"
        )
    if login_code.attempt_count >= MAX_CODE_ATTEMPTS:
        raise RateLimitError(
            SignInErrorCode.CODE_ATTEMPTS_EXCEEDED,
            f"code allows {MAX_CODE_ATTEMPTS} attempts",
            field="code",
        )
    return login_code


async def verify_link(
    context: AppContext, *, request: LinkVerification, client_host: str
) -> SignInResult:
    """A link's token has 256 random bits, so it needs no budget and works when one is spent."""
    async with begin_sign_in_transaction(context, client_host) as session:
        login_code = await session.scalar(
            select(LoginCode)
            .filter_by(
                link_digest=compute_digest(context.settings, request.link_token),
                email_digest=compute_digest(context.settings, request.email),
                is_used=False,
            )
            .where(LoginCode.created_at > get_current_time() - LINK_LIFETIME)
            .with_for_update()
        )
        if login_code is None:
            raise InvalidInputError(
                SignInErrorCode.LINK_EXPIRED, "linkToken is unknown, expired or used"
            )
        return await redeem_login_code(session, login_code, request)


async def redeem_login_code(
    session: Session, login_code: LoginCode, request: CodeRequest
) -> SignInResult:
    login_code.is_used = True
    await refund_uses(session, login_code.id)
    return await sign_in_address(
        session, email=request.email, language=request.language, phone_key=request.phone_key
    )
