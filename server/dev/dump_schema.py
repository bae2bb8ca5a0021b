"""Writes schema.sql: the tables, policies, functions and triggers that the migrations produce."""

import asyncio
import re
import subprocess
from uuid import uuid4

from sqlalchemy import make_url

from dev.database import SERVER_DIRECTORY, create_database, drop_database

HEADER = "-- Generated from migrations/ by `npm run generate`. Do not edit.\n\n"
# pg_dump's headings and session settings, which differ between PostgreSQL versions.
BOILERPLATE_PATTERN = re.compile(
    r"^(--.*|SET .*|SELECT pg_catalog\.set_config.*|\\(un)?restrict .*)\n", re.MULTILINE
)


def dump_schema(database_url: str) -> str:
    url = make_url(database_url).set(drivername="postgresql").render_as_string(hide_password=False)
    command = ["pg_dump", "--schema-only", "--no-owner", "--encoding", "UTF8", "--dbname", url]
    output = subprocess.run(command, check=True, stdout=subprocess.PIPE, encoding="utf-8").stdout
    return re.sub(r"\n{3,}", "\n\n", BOILERPLATE_PATTERN.sub("", output)).strip() + "\n"


async def write_schema_file() -> None:
    database_name = f"koridor_schema_{uuid4().hex}"
    try:
        schema = dump_schema(await create_database(database_name))
    finally:
        await drop_database(database_name)
    (SERVER_DIRECTORY / "schema.sql").write_text(HEADER + schema, encoding="utf-8")


if __name__ == "__main__":
    asyncio.run(write_schema_file())
