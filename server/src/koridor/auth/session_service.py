"""Sessions and refresh token rotation."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from uuid import UUID

from sqlalchemy import select, update

from koridor.auth.models import AuthSession, RefreshToken
from koridor.auth.schemas import RefreshRequest, SessionTokens, SignInResult
from koridor.auth.trusted_phones import trust_phone
from koridor.core.access import create_deactivated_error
from koridor.core.clock import get_current_time
from koridor.core.context import AppContext
from koridor.core.database import Session
from koridor.core.schemas import Language
from koridor.core.tokens import (
    ACCESS_TOKEN,
    FACILITY_CREATION_TOKEN,
    REFRESH_TOKEN,
    compute_digest,
    create_invalid_token_error,
    decode_token,
    encode_token,
)
from koridor.core.transactions import begin_owner_transaction
from koridor.directory.events import publish_directory_change
from koridor.directory.models import Facility
from koridor.directory.staff_models import Staff, StaffContact
from koridor.realtime.events import disconnect_sockets
from koridor.realtime.rooms import get_auth_session_room


async def can_create_facility(session: Session, *, email: str) -> bool:
    settings = session.context.settings
    if await session.scalar(select(Facility.id).limit(1)) is None:
        return email == settings.first_admin_email
    return settings.allow_multiple_facilities


async def find_staff_by_email(session: Session, email: str) -> Staff | None:
    return await session.scalar(
        select(Staff)
        .join(StaffContact, StaffContact.staff_id == Staff.id)
        .where(StaffContact.email == email)
    )


async def sign_in_address(
    session: Session, *, email: str, language: Language, phone_key: UUID | None
) -> SignInResult:
    """Sign in `email`, whose ownership the caller has verified."""
    staff = await find_staff_by_email(session, email)
    if staff is not None:
        staff.language = language
        if staff.joined_at is None:
            await publish_directory_change(session, facility_id=staff.facility_id)
        tokens = await start_auth_session(session, staff=staff, phone_key=phone_key)
        return SignInResult(tokens=tokens)
    if not await can_create_facility(session, email=email):
        return SignInResult()
    token = encode_token(session.context.settings, FACILITY_CREATION_TOKEN, sub=email)
    return SignInResult(facility_creation_token=token)


async def start_auth_session(
    session: Session, *, staff: Staff, phone_key: UUID | None = None
) -> SessionTokens:
    if not staff.is_active:
        raise create_deactivated_error(staff.id)
    staff.joined_at = staff.joined_at or get_current_time()
    auth_session = AuthSession(staff_id=staff.id, created_at=get_current_time())
    session.add(auth_session)
    await session.flush()
    await trust_phone(session, staff_id=staff.id, phone_key=phone_key)
    return issue_tokens(session, auth_session, parent_digest=None)


def issue_tokens(
    session: Session, auth_session: AuthSession, *, parent_digest: str | None
) -> SessionTokens:
    settings = session.context.settings
    claims = {"sub": str(auth_session.staff_id), "sid": str(auth_session.id)}
    refresh_token = encode_token(settings, REFRESH_TOKEN, **claims)
    session.add(
        RefreshToken(
            token_digest=compute_digest(settings, refresh_token),
            auth_session_id=auth_session.id,
            parent_digest=parent_digest,
            expires_at=get_current_time() + REFRESH_TOKEN.lifetime,
        )
    )
    return SessionTokens(
        staff_id=auth_session.staff_id,
        access_token=encode_token(settings, ACCESS_TOKEN, **claims),
        refresh_token=refresh_token,
    )


@asynccontextmanager
async def begin_session_transaction(context: AppContext, staff_id: UUID) -> AsyncIterator[Session]:
    async with context.limits.sign_ins.hold_slot(staff_id):
        await context.limits.refresh_rate.spend_amount(staff_id)
        async with begin_owner_transaction(context) as session:
            yield session


async def rotate_tokens(context: AppContext, *, request: RefreshRequest) -> SessionTokens:
    """Issue successors. The refresh token stays valid until one is used: a response can be lost."""
    claims = decode_token(context.settings, REFRESH_TOKEN, request.refresh_token)
    digest = compute_digest(context.settings, request.refresh_token)
    async with begin_session_transaction(context, UUID(claims["sub"])) as session:
        staff = await session.get(Staff, claims["sub"])
        if staff is not None and not staff.is_active:
            raise create_deactivated_error(staff.id)
        auth_session = await session.get(AuthSession, claims["sid"], with_for_update=True)
        stored_token = await session.get(RefreshToken, digest)
        if auth_session is None or auth_session.is_revoked or stored_token is None:
            raise create_invalid_token_error(f"session {claims['sid']} is revoked")
        if not stored_token.is_superseded:
            await supersede_predecessors(session, stored_token)
            await trust_phone(session, staff_id=auth_session.staff_id, phone_key=request.phone_key)
            return issue_tokens(session, auth_session, parent_digest=digest)
        revoke_auth_session(session, auth_session)
    # Raised after the commit, so that the revocation persists.
    raise create_invalid_token_error("refresh token was reused after its successor")


async def supersede_predecessors(session: Session, token: RefreshToken) -> None:
    """Supersede every token of the family except `token` and its direct successors."""
    await session.execute(
        update(RefreshToken)
        .where(
            RefreshToken.auth_session_id == token.auth_session_id,
            RefreshToken.token_digest != token.token_digest,
            RefreshToken.parent_digest.is_distinct_from(token.token_digest),
            ~RefreshToken.is_superseded,
        )
        .values(is_superseded=True)
    )


def revoke_auth_session(session: Session, auth_session: AuthSession) -> None:
    auth_session.is_revoked = True
    auth_session.push_token = None
    disconnect_sockets(session, rooms=[get_auth_session_room(auth_session.id)])


async def end_auth_session(context: AppContext, *, refresh_token: str) -> None:
    claims = decode_token(context.settings, REFRESH_TOKEN, refresh_token)
    async with begin_session_transaction(context, UUID(claims["sub"])) as session:
        auth_session = await session.get(AuthSession, claims["sid"])
        if auth_session is not None:
            revoke_auth_session(session, auth_session)
