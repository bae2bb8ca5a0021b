"""The checks that a worker passes before it accepts a request."""

from sqlalchemy import func, select, text

from koridor.core.context import AppContext
from koridor.core.database import Session
from koridor.core.errors import UnavailableError
from koridor.core.transactions import begin_owner_transaction
from koridor.directory.models import Facility
from koridor.key_rotation.key_check import find_missing_key_ids, register_keys

# A test compares this with the last migration.
SCHEMA_REVISION = "0033"


class StartupError(Exception):
    """The message tells the operator what to do, and holds no secret."""


async def run_startup_checks(context: AppContext) -> None:
    try:
        async with begin_owner_transaction(context) as session:
            await check_schema_revision(session)
            await check_first_admin(session)
            await check_encryption_keys(session)
    except UnavailableError as error:
        raise StartupError(f"{error}. Start PostgreSQL, or correct DATABASE_URL.") from error


async def check_schema_revision(session: Session) -> None:
    revision = None
    if await session.scalar(select(func.to_regclass("alembic_version").is_not(None))):
        revision = await session.scalar(text("SELECT version_num FROM alembic_version"))
    if revision == SCHEMA_REVISION:
        return
    problem = (
        f"The schema is at revision {revision or 'none'}; this version needs {SCHEMA_REVISION}."
    )
    if revision is not None and revision > SCHEMA_REVISION:
        raise StartupError(
            f"{problem} Check out the version that migrated it, or restore a backup."
        )
    raise StartupError(f"{problem} Run `.venv/bin/alembic upgrade head` in the server directory.")


async def check_first_admin(session: Session) -> None:
    has_facility = await session.scalar(select(Facility.id).limit(1)) is not None
    if not has_facility and session.context.settings.first_admin_email is None:
        raise StartupError(
            "No facility exists. Set FIRST_ADMIN_EMAIL to the address that may create it."
        )


async def check_encryption_keys(session: Session) -> None:
    connection, cipher = await session.connection(), session.context.cipher
    if missing_ids := await find_missing_key_ids(connection, cipher):
        id_list = ", ".join(sorted(key_id.hex() for key_id in missing_ids))
        raise StartupError(
            f"ENCRYPTION_KEYS cannot read the stored data: it lacks the key with id {id_list}."
            " Add that key again. To retire it, run `python -m koridor.key_rotation` first."
        )
    await register_keys(connection, cipher)
