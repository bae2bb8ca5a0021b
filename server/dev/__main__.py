"""Development entry: prepares a database and serves the API with fake mail and test logins."""

import argparse
import asyncio
import shutil
import sys

import uvicorn
from asyncpg import PostgresError
from fastapi.middleware.cors import CORSMiddleware
from sqlalchemy.exc import DBAPIError

from dev.context import FIRST_ADMIN_EMAIL, create_dev_context
from dev.database import (
    SERVER_DIRECTORY,
    create_database,
    drop_database,
    get_database_url,
    get_server_url,
)
from dev.demo.seed import seed_demo_hospital
from dev.router import router
from koridor.app import create_app
from koridor.core.context import AppContext
from koridor.server_options import SERVER_OPTIONS


def parse_arguments() -> argparse.Namespace:
    parser = argparse.ArgumentParser(prog="python -m dev", description=__doc__)
    parser.add_argument("--database", default="koridor_dev", help="database name")
    parser.add_argument("--host", default="127.0.0.1")
    parser.add_argument("--port", type=int, default=8000)
    parser.add_argument("--reset", action="store_true", help="drop the database first")
    parser.add_argument("--empty", action="store_true", help="do not seed the demo hospital")
    parser.add_argument("--allow-multiple-facilities", action="store_true")
    return parser.parse_args()


async def prepare_database(context: AppContext, arguments: argparse.Namespace) -> None:
    try:
        if arguments.reset:
            await drop_database(arguments.database)
            shutil.rmtree(context.settings.upload_directory, ignore_errors=True)
        await create_database(arguments.database)
    except (OSError, PostgresError, DBAPIError) as error:
        server_url = get_server_url().set(drivername="postgresql")
        cause = str(error).partition("\n")[0]
        sys.exit(f"Cannot use PostgreSQL at {server_url} ({cause}). Start it or set DATABASE_URL.")
    if arguments.empty:
        print(f"Sign in as {FIRST_ADMIN_EMAIL} to create the first facility.", flush=True)
    else:
        await seed_demo_hospital(context)
    await context.background_tasks.wait_until_idle()
    await context.database.close_connections()


def run_dev_server() -> None:
    arguments = parse_arguments()
    context = create_dev_context(
        get_database_url(arguments.database),
        upload_directory=SERVER_DIRECTORY / ".uploads" / arguments.database,
        allow_multiple_facilities=arguments.allow_multiple_facilities,
    )
    asyncio.run(prepare_database(context, arguments))
    app = create_app(context)
    app.include_router(router)
    # The browser preview is served from another port.
    app.add_middleware(
        CORSMiddleware,
        allow_origin_regex=r"http://(localhost|127\.0\.0\.1)(:\d+)?",
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["*"],
    )
    uvicorn.run(app, host=arguments.host, port=arguments.port, access_log=False, **SERVER_OPTIONS)


run_dev_server()
