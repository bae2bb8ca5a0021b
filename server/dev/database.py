"""Creates, migrates and drops databases on the PostgreSQL server at DATABASE_URL."""

import asyncio
import os
from pathlib import Path

from alembic import command
from alembic.config import Config
from sqlalchemy import URL, NullPool, make_url, text
from sqlalchemy.ext.asyncio import AsyncEngine, create_async_engine

from koridor.core.database import get_engine_url, get_options_dsn

# No host and no user: the local socket, as the operating system user.
DEFAULT_SERVER_URL = "postgresql:///postgres"
SERVER_DIRECTORY = Path(__file__).parent.parent


def get_server_url() -> URL:
    return make_url(os.environ.get("DATABASE_URL", DEFAULT_SERVER_URL))


def get_database_url(database_name: str) -> str:
    return get_server_url().set(database=database_name).render_as_string(hide_password=False)


def create_maintenance_engine() -> AsyncEngine:
    database_url = get_database_url("postgres")
    return create_async_engine(
        get_engine_url(database_url),
        connect_args={"dsn": get_options_dsn(database_url)},
        isolation_level="AUTOCOMMIT",
        poolclass=NullPool,
    )


async def create_empty_database(database_name: str) -> str:
    """Create the database if it is missing, and return its URL."""
    async with create_maintenance_engine().connect() as connection:
        lookup = text("SELECT true FROM pg_database WHERE datname = :name")
        if not await connection.scalar(lookup, {"name": database_name}):
            quoted_name = connection.dialect.identifier_preparer.quote(database_name)
            await connection.exec_driver_sql(
                f"CREATE DATABASE {quoted_name} ENCODING 'UTF8' TEMPLATE template0"
            )
    return get_database_url(database_name)


async def create_database(database_name: str, *, revision: str = "head") -> str:
    """Like `create_empty_database`, and migrate it to `revision`."""
    database_url = await create_empty_database(database_name)
    config = Config(
        toml_file=SERVER_DIRECTORY / "pyproject.toml", attributes={"database_url": database_url}
    )
    await asyncio.to_thread(command.upgrade, config, revision)
    return database_url


async def drop_database(database_name: str) -> None:
    async with create_maintenance_engine().connect() as connection:
        quoted_name = connection.dialect.identifier_preparer.quote(database_name)
        await connection.exec_driver_sql(f"DROP DATABASE IF EXISTS {quoted_name} WITH (FORCE)")
