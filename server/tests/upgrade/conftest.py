"""Restores what a release stored, and upgrades it.

format_1 holds a pg_dump and the upload directory that release f22a0a2 wrote with the development
keys: one facility with a record of every kind.
"""

import gzip
import json
import shutil
from contextlib import asynccontextmanager
from dataclasses import dataclass
from pathlib import Path
from uuid import uuid4

import asyncpg
import pytest
from fastapi import FastAPI
from sqlalchemy import make_url

from dev.context import create_dev_context
from dev.database import create_database, create_empty_database, drop_database
from koridor.app import create_app
from koridor.auth.session_service import start_auth_session
from koridor.core.transactions import begin_owner_transaction
from koridor.directory.staff_models import Staff
from tests.support.users import User, execute_sql

FIXTURE_DIRECTORY = Path(__file__).parent / "format_1"
DUMP = (FIXTURE_DIRECTORY / "database.sql.gz").read_bytes()


@dataclass
class UpgradedServer:
    app: FastAPI
    # The rows of each table before the upgrade, as dicts of JSON values.
    stored_rows: dict[str, list[dict]]

    async def execute_owner_sql(self, statement, **parameters):
        return await execute_sql(
            self.app.state.context.database.owner_engine, statement, parameters
        )

    async def sign_in(self, staff_id):
        async with begin_owner_transaction(self.app.state.context) as session:
            staff = await session.get_one(Staff, staff_id)
            return User(self.app, "", await start_auth_session(session, staff=staff))


async def restore_dump(database_url):
    """Restore the fixture and return its rows by table."""
    url = make_url(database_url).set(drivername="postgresql").render_as_string(hide_password=False)
    connection = await asyncpg.connect(url)
    try:
        await connection.execute(gzip.decompress(DUMP).decode())
        tables = await connection.fetch(
            "SELECT tablename FROM pg_tables WHERE schemaname = 'public'"
        )
        await connection.execute("SET TIME ZONE 'UTC'")
        return {
            table: [
                json.loads(row)
                for (row,) in await connection.fetch(f"SELECT to_json(t) FROM public.{table} t")
            ]
            for (table,) in tables
        }
    finally:
        await connection.close()


@asynccontextmanager
async def open_upgraded_server(temporary_directory):
    database_name = f"koridor_test_{uuid4().hex}"
    stored_rows = await restore_dump(await create_empty_database(database_name))
    uploads = shutil.copytree(FIXTURE_DIRECTORY / "uploads", temporary_directory / "files")
    context = create_dev_context(await create_database(database_name), upload_directory=uploads)
    yield UpgradedServer(create_app(context), stored_rows)
    await context.background_tasks.wait_until_idle()
    await context.database.close_connections()
    await drop_database(database_name)


@pytest.fixture(scope="session")
async def upgraded(app, tmp_path_factory):
    """Depends on `app`, whose migrations create the role that the dump's grants name."""
    async with open_upgraded_server(tmp_path_factory.mktemp("v1")) as server:
        yield server


@pytest.fixture
async def writable_upgraded(app, tmp_path):
    """A separate copy of `upgraded`, for a test that changes stored rows."""
    async with open_upgraded_server(tmp_path) as server:
        yield server
