"""Transactions under row security, on behalf of the holder of an access token."""

from collections.abc import AsyncIterator, Mapping, Sequence
from contextlib import AbstractAsyncContextManager, asynccontextmanager
from typing import Any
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
SELECT_VALID_ACTORS = PreparedQuery(
    text("""
    SELECT *
    FROM unnest(CAST(:staff_ids AS uuid[]), CAST(:session_ids AS uuid[])) AS _(staff_id, session_id)
    CROSS JOIN set_actor(staff_id, session_id, true)
    WHERE is_active AND has_valid_session
""")
)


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
    if rows and not rows[0]["is_active"]:
        raise create_deactivated_error(claims.staff_id)
    if not rows or not rows[0]["has_valid_session"]:
        raise create_invalid_token_error(f"session {claims.auth_session_id} is revoked")
    return build_actor(claims.staff_id, claims.auth_session_id, rows[0])


async def load_valid_actors(
    context: AppContext, all_claims: Sequence[AccessClaims]
) -> dict[UUID, Actor]:
    """Return the actors by sign-in session, without those that are deactivated or revoked."""
    async with begin_transaction(context, context.database.restricted_engine) as session:
        rows = await session.fetch_rows(
            SELECT_VALID_ACTORS,
            staff_ids=[claims.staff_id for claims in all_claims],
            session_ids=[claims.auth_session_id for claims in all_claims],
        )
    return {row["session_id"]: build_actor(row["staff_id"], row["session_id"], row) for row in rows}


def build_actor(staff_id: UUID, auth_session_id: UUID, row: Mapping[str, Any]) -> Actor:
    return Actor(
        id=staff_id,
        auth_session_id=auth_session_id,
        facility_id=row["facility_id"],
        department_id=row["department_id"],
        roles=frozenset(map(Role, row["roles"])),
        team_ids=frozenset(row["team_ids"]),
        managed_department_ids=frozenset(row["managed_department_ids"]),
        is_maintenance_manager=row["is_maintenance_manager"],
    )
