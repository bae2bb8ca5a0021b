"""The only places where a transaction begins and commits."""

from collections.abc import AsyncIterator
from contextlib import AbstractAsyncContextManager, asynccontextmanager

from sqlalchemy.ext.asyncio import AsyncConnection, AsyncEngine

from koridor.core.background import run_side_effect
from koridor.core.context import AppContext
from koridor.core.database import Session
from koridor.core.database_errors import convert_connection_errors, convert_statement_errors


@asynccontextmanager
async def begin_transaction(
    context: AppContext, source: AsyncEngine | AsyncConnection
) -> AsyncIterator[Session]:
    """The connection owns the transaction, so a session that loads no ORM object costs little.

    If `source` is a connection, it stays open.
    """
    with convert_connection_errors():
        connection = await source.connect() if isinstance(source, AsyncEngine) else source
    session = Session(connection, context)
    with convert_statement_errors():
        try:
            if not session.is_read_only:
                await connection.begin()
            yield session
            for callback in session.before_commit_callbacks:
                await callback()
            await session.flush_changes()
            if not session.is_read_only:
                await connection.commit()
        finally:
            await (connection.rollback() if connection is source else connection.close())
            session.sync_session.close()
    for callback in session.after_commit_callbacks:
        await run_side_effect(callback)


def begin_owner_transaction(context: AppContext) -> AbstractAsyncContextManager[Session]:
    """Begin a transaction that bypasses row security.

    Reserved for sign-in, facility creation, mail, directory events, completing privacy
    requests, scheduled jobs, and reading the schedules that a cover request depends on.
    """
    return begin_transaction(context, context.database.owner_engine)
