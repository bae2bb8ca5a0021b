"""Transactions under row security, on behalf of the holder of an access token."""

from collections.abc import AsyncIterator
from contextlib import AbstractAsyncContextManager, asynccontextmanager
from uuid import UUID

from sqlalchemy import text
from sqlalchemy.ext.asyncio import AsyncEngine

from koridor.core.actor import Actor, Role
from koridor.core.context import AppContext
from koridor.core.database import Session
from koridor.core.errors import (
    ConflictError,
    CoreErrorCode,
    InvalidInputError,
    RateLimitError,
    UnauthorizedError,
    UnavailableError,
)
from koridor.core.prepared_query import PreparedQuery
from koridor.core.tokens import AccessClaims, create_invalid_token_error
from koridor.core.transactions import begin_transaction

SET_ACTOR = PreparedQuery(text("SELECT * FROM set_actor(:staff_id, :auth_session_id, :is_local)"))


def create_deactivated_error(staff_id: UUID) -> UnauthorizedError:
    return UnauthorizedError(CoreErrorCode.ACCOUNT_DEACTIVATED, f"staff {staff_id} is deactivated")


def begin_actor_transaction(
    context: AppContext, claims: AccessClaims
) -> AbstractAsyncContextManager[tuple[Session, Actor]]:
    return open_actor_session(context, claims, context.database.restricted_engine)


def open_read_session(
    context: AppContext, claims: AccessClaims
) -> AbstractAsyncContextManager[tuple[Session, Actor]]:
    """Without a transaction: a write fails, and a lock or a local setting lasts one statement."""
    return open_actor_session(context, claims, context.database.read_engine)


@asynccontextmanager
async def open_actor_session(
    context: AppContext, claims: AccessClaims, engine: AsyncEngine
) -> AsyncIterator[tuple[Session, Actor]]:
    """Never nest two of these: a person's sessions wait for each other's slots."""
    async with context.limits.transactions.hold_slot(claims.staff_id):
        await context.limits.transaction_rate.spend_amount(claims.staff_id)
        try:
            async with begin_transaction(context, engine) as session:
                yield session, await set_actor(session, claims)
        except (
            UnauthorizedError,
            ConflictError,
            InvalidInputError,
            RateLimitError,
            UnavailableError,
        ):
            raise
        except Exception:
            # A deactivation hides every row from the statements after it, which then fail in any
            # way. In that case this raises the 401 instead.
            async with begin_transaction(context, engine) as session:
                await set_actor(session, claims)
            raise


async def set_actor(session: Session, claims: AccessClaims) -> Actor:
    rows = await session.fetch_rows(
        SET_ACTOR,
        staff_id=claims.staff_id,
        auth_session_id=claims.auth_session_id,
        is_local=not session.is_read_only,
    )
    row = rows[0] if rows else None
    if row is not None and not row["is_active"]:
        raise create_deactivated_error(claims.staff_id)
    if row is None or not row["has_valid_session"]:
        raise create_invalid_token_error(f"session {claims.auth_session_id} is revoked")
    return Actor(
        id=claims.staff_id,
        auth_session_id=claims.auth_session_id,
        facility_id=row["facility_id"],
        department_id=row["department_id"],
        roles=frozenset(map(Role, row["roles"])),
        team_ids=frozenset(row["team_ids"]),
        managed_department_ids=frozenset(row["managed_department_ids"]),
        is_maintenance_manager=row["is_maintenance_manager"],
    )
