"""The engines and the session type."""

from collections.abc import Awaitable, Callable, Mapping
from typing import TYPE_CHECKING
from urllib.parse import urlencode

from sqlalchemy import URL, make_url
from sqlalchemy.engine.interfaces import IsolationLevel
from sqlalchemy.ext.asyncio import AsyncConnection, AsyncEngine, AsyncSession, create_async_engine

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
# libpq options that asyncpg lacks, and would send to the server as settings.
UNSUPPORTED_URL_OPTIONS = ("channel_binding", "connect_timeout")


def create_engine(
    database_url: str,
    *,
    role: str = "none",
    settings: Mapping[str, str] | None = None,
    pool_size: int = 5,
    pool_pre_ping: bool = False,
    isolation_level: IsolationLevel | None = None,
) -> AsyncEngine:
    """`role="none"` keeps the login role, which owns the tables and bypasses row security."""
    return create_async_engine(
        get_engine_url(database_url),
        pool_size=pool_size,
        max_overflow=0,
        pool_timeout=10,
        pool_pre_ping=pool_pre_ping,
        isolation_level=isolation_level,
        hide_parameters=True,
        # The most recently used connection has the most prepared statements and cached plans.
        pool_use_lifo=True,
        query_cache_size=STATEMENT_CACHE_SIZE,
        connect_args={
            "dsn": get_options_dsn(database_url),
            "timeout": 10,
            "prepared_statement_cache_size": STATEMENT_CACHE_SIZE,
            "server_settings": {
                "role": role,
                # Starting either takes longer than a request's index scans. Reports enable workers.
                "jit": "off",
                "max_parallel_workers_per_gather": "0",
                **(settings or {}),
            },
        },
    )


def get_engine_url(database_url: str) -> URL:
    """Return the address without its options, which SQLAlchemy would pass as keyword arguments."""
    return make_url(database_url).set(drivername="postgresql+asyncpg", query={})


def get_options_dsn(database_url: str) -> str:
    """Return the options of `database_url`. asyncpg reads `sslmode` and its kin only from a DSN."""
    options = make_url(database_url).difference_update_query(UNSUPPORTED_URL_OPTIONS).query
    return f"postgresql://?{urlencode(options, doseq=True)}"


class Database:
    def __init__(self, database_url: str) -> None:
        # The app retries a request that meets a dropped connection. Nothing retries a notification
        # or a scheduled job, so their engines test each connection before using it.
        self.owner_engine = create_engine(database_url, settings=OWNER_TIMEOUTS, pool_pre_ping=True)
        # A batch of pushes only reads. Autocommit halves its round trips, the ping's included.
        self.push_engine = create_engine(
            database_url,
            settings=OWNER_TIMEOUTS | {"default_transaction_read_only": "on"},
            pool_size=1,
            pool_pre_ping=True,
            isolation_level="AUTOCOMMIT",
        )
        self.restricted_engine = create_engine(
            database_url, role=RESTRICTED_ROLE, settings=REQUEST_TIMEOUTS, pool_size=10
        )

    async def close_connections(self) -> None:
        await self.owner_engine.dispose()
        await self.push_engine.dispose()
        await self.restricted_engine.dispose()


class Session(AsyncSession):
    """One transaction, with the application context and the side effects of its commit."""

    def __init__(self, engine: AsyncEngine | AsyncConnection, context: "AppContext") -> None:
        super().__init__(engine, expire_on_commit=False)
        self.context = context
        self.before_commit_callbacks: list[Callable[[], Awaitable[object]]] = []
        self.after_commit_callbacks: list[Callable[[], Awaitable[object]]] = []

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
