"""The only places where a transaction begins and commits."""

from collections.abc import AsyncIterator
from contextlib import AbstractAsyncContextManager, AsyncExitStack, asynccontextmanager

from sqlalchemy.ext.asyncio import AsyncConnection, AsyncEngine

from koridor.core.background import run_side_effect
from koridor.core.context import AppContext
from koridor.core.database import Session
from koridor.core.database_errors import convert_connection_errors, convert_statement_errors


@asynccontextmanager
async def begin_transaction(
    context: AppContext, engine: AsyncEngine | AsyncConnection
) -> AsyncIterator[Session]:
    session = Session(engine, context)
    with convert_statement_errors():
        async with AsyncExitStack() as rollback_stack:
            await rollback_stack.enter_async_context(session)
            with convert_connection_errors():
                await session.connection()
            yield session
            for callback in session.before_commit_callbacks:
                await callback()
            await session.commit()
            # The commit has released the connection, so closing needs no task of its own.
            rollback_stack.pop_all()
            session.sync_session.close()
    for callback in session.after_commit_callbacks:
        await run_side_effect(callback)


def begin_owner_transaction(context: AppContext) -> AbstractAsyncContextManager[Session]:
    """Begin a transaction that bypasses row security.

    Reserved for sign-in, facility creation, mail, directory events, completing privacy
    requests, scheduled jobs, and reading the schedules that a cover request depends on.
    """
    return begin_transaction(context, context.database.owner_engine)
