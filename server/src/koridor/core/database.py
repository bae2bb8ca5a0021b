"""The engines and the session type."""

from collections.abc import Awaitable, Callable, Mapping
from typing import TYPE_CHECKING, Any
from urllib.parse import urlencode

import asyncpg
from pydantic_core import from_json
from sqlalchemy import URL, Executable, event, make_url
from sqlalchemy.exc import DisconnectionError
from sqlalchemy.ext.asyncio import AsyncConnection, AsyncEngine, AsyncSession, create_async_engine
from sqlalchemy.pool import ConnectionPoolEntry

from koridor.core.prepared_query import PreparedQuery

if TYPE_CHECKING:
    from koridor.core.context import AppContext

RESTRICTED_ROLE = "koridor_app"
# The application has more distinct statements than the default caches hold.
STATEMENT_CACHE_SIZE = 1000
# A stuck transaction holds its locks, and the connections that wait for them, no longer than this.
REQUEST_TIMEOUTS = {
    "lock_timeout": "3s",
    "statement_timeout": "15s",
    "idle_in_transaction_session_timeout": "60s",
}
OWNER_TIMEOUTS = REQUEST_TIMEOUTS | {"lock_timeout": "10s", "statement_timeout": "120s"}
READ_ONLY_OPTION = "is_read_only"
# libpq options that asyncpg lacks, and would send to the server as settings.
UNSUPPORTED_URL_OPTIONS = ("channel_binding", "connect_timeout")


def create_engine(
    database_url: str,
    *,
    role: str = "none",
    settings: Mapping[str, str] | None = None,
    pool_size: int = 5,
    pool_pre_ping: bool = False,
    is_read_only: bool = False,
) -> AsyncEngine:
    """`role="none"` keeps the login role, which owns the tables and bypasses row security.

    Each statement has its own snapshot anyway, so a read-only engine sends no BEGIN or COMMIT.
    """
    engine = create_async_engine(
        get_engine_url(database_url),
        pool_size=pool_size,
        max_overflow=0,
        pool_timeout=10,
        pool_pre_ping=pool_pre_ping,
        isolation_level="AUTOCOMMIT" if is_read_only else None,
        execution_options={READ_ONLY_OPTION: is_read_only},
        hide_parameters=True,
        json_deserializer=from_json,
        # The most recently used connection has the most prepared statements and cached plans.
        pool_use_lifo=True,
        query_cache_size=STATEMENT_CACHE_SIZE,
        connect_args={
            "dsn": get_options_dsn(database_url),
            "timeout": 10,
            "prepared_statement_cache_size": STATEMENT_CACHE_SIZE,
            "server_settings": {
                "role": role,
                "default_transaction_read_only": "on" if is_read_only else "off",
                # Starting either takes longer than a request's index scans. Reports enable workers.
                "jit": "off",
                "max_parallel_workers_per_gather": "0",
                **(settings or {}),
            },
        },
    )
    event.listen(engine.sync_engine, "checkout", reject_closed_connection)
    return engine


def reject_closed_connection(_: object, record: ConnectionPoolEntry, _proxy: object) -> None:
    """Make the pool replace a connection that PostgreSQL has closed, without a round trip."""
    if record.driver_connection is not None and record.driver_connection.is_closed():
        raise DisconnectionError("PostgreSQL closed the pooled connection")


def get_engine_url(database_url: str) -> URL:
    """Return the address without its options, which SQLAlchemy would pass as keyword arguments."""
    return make_url(database_url).set(drivername="postgresql+asyncpg", query={})


def get_options_dsn(database_url: str) -> str:
    """Return the options of `database_url`. asyncpg reads `sslmode` and its kin only from a DSN."""
    options = make_url(database_url).difference_update_query(UNSUPPORTED_URL_OPTIONS).query
    return f"postgresql://?{urlencode(options, doseq=True)}"


class Database:
    def __init__(self, database_url: str, *, request_role: str = RESTRICTED_ROLE) -> None:
        # The app retries a request whose connection was lost silently. Nothing retries a
        # notification or a scheduled job, so their engines test each connection before using it.
        self.owner_engine = create_engine(database_url, settings=OWNER_TIMEOUTS, pool_pre_ping=True)
        self.push_engine = create_engine(
            database_url,
            settings=OWNER_TIMEOUTS,
            pool_size=1,
            pool_pre_ping=True,
            is_read_only=True,
        )
        self.restricted_engine = create_engine(
            database_url, role=request_role, settings=REQUEST_TIMEOUTS, pool_size=10
        )
        self.read_engine = create_engine(
            database_url,
            role=request_role,
            settings=REQUEST_TIMEOUTS,
            pool_size=6,
            is_read_only=True,
        )

    async def close_connections(self) -> None:
        await self.owner_engine.dispose()
        await self.push_engine.dispose()
        await self.restricted_engine.dispose()
        await self.read_engine.dispose()


class Session(AsyncSession):
    """One transaction, with the application context and the side effects of its commit."""

    def __init__(self, connection: AsyncConnection, context: "AppContext") -> None:
        super().__init__(connection, expire_on_commit=False)
        self.context = context
        self.before_commit_callbacks: list[Callable[[], Awaitable[object]]] = []
        self.after_commit_callbacks: list[Callable[[], Awaitable[object]]] = []
        self._connection = connection
        self.is_read_only: bool = connection.sync_engine.get_execution_options()[READ_ONLY_OPTION]

    async def fetch_rows(
        self, statement: PreparedQuery | Executable, **values: object
    ) -> list[dict[str, Any]]:
        """Return a dict of the selected columns for each row, without the cost of the ORM."""
        await self.flush_changes()
        if isinstance(statement, PreparedQuery):
            query = statement.get_compiled(self._connection.dialect)
            arguments = query.list_arguments(values)
            if driver := self._find_ready_driver():
                return [dict(record) for record in await driver.fetch(query.sql, *arguments)]
            result = await self._connection.exec_driver_sql(query.sql, arguments)
        else:
            result = await self._connection.execute(statement, values)
        if not result.returns_rows:
            return []
        keys = list(result.keys())
        return [dict(zip(keys, row, strict=True)) for row in result.all()]

    async def fetch_value(self, statement: PreparedQuery | Executable, **values: object) -> Any:
        """Return the first column of the first row, or None."""
        rows = await self.fetch_rows(statement, **values)
        return next(iter(rows[0].values())) if rows else None

    async def flush_changes(self) -> None:
        """Like `flush`, and nearly free if nothing has changed."""
        if self.in_transaction() and (self.new or self.dirty or self.deleted):
            await self.flush()

    def _find_ready_driver(self) -> asyncpg.Connection | None:
        """Return None if SQLAlchemy must first send BEGIN, or report a lost connection."""
        assert self._connection.sync_connection is not None
        driver = self._connection.sync_connection.connection.driver_connection
        if driver is None or driver.is_closed():
            return None
        return driver if self.is_read_only or driver.is_in_transaction() else None

    def run_before_commit(self, callback: Callable[[], Awaitable[object]]) -> None:
        """Await `callback` as the last step of the transaction. A failure rolls it back."""
        self.before_commit_callbacks.append(callback)

    def run_after_commit(self, callback: Callable[[], Awaitable[object]]) -> None:
        """Await `callback` after the commit and before the response. A failure is only logged."""
        self.after_commit_callbacks.append(callback)

    def start_after_commit(self, callback: Callable[[], Awaitable[object]]) -> None:
        """Start `callback` in the background after the commit. For slow work that may be lost."""

        async def start_task() -> None:
            self.context.background_tasks.start_task(callback)

        self.run_after_commit(start_task)
