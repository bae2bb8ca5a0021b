from dataclasses import replace

import pytest
from alembic.config import Config
from alembic.script import ScriptDirectory
from pydantic import SecretStr

from dev.context import DEV_SECRET
from dev.database import SERVER_DIRECTORY
from koridor.core.encryption import Cipher
from koridor.health.startup import SCHEMA_REVISION, StartupError, run_startup_checks
from koridor.key_rotation.service import rotate_keys
from tests.support.applications import open_isolated_app
from tests.support.files import upload_file
from tests.support.hospital import create_test_hospital
from tests.support.users import execute_sql

OTHER_KEY = SecretStr("k" * 32)


@pytest.fixture(scope="module")
async def module_app(tmp_path_factory):
    async with open_isolated_app(tmp_path_factory.mktemp("uploads")) as app:
        yield app


@pytest.fixture
async def context(module_app):
    """A migrated database without rows. Migrating one for each test would take a second each."""
    context = module_app.state.context
    yield context
    await context.background_tasks.wait_until_idle()
    await run_sql(context, "TRUNCATE facilities, encryption_key_ids CASCADE")
    await run_sql(context, f"UPDATE alembic_version SET version_num = '{SCHEMA_REVISION}'")


@pytest.fixture
async def file_ids(module_app, context):
    hospital = await create_test_hospital(module_app)
    user = await hospital.create_user(department_id=None)
    return [await upload_file(user) for _ in range(3)]


async def run_sql(context, statement, **parameters):
    await execute_sql(context.database.owner_engine, statement, parameters)


async def check_settings(context, **settings):
    new_context = replace(context, settings=context.settings.model_copy(update=settings))
    try:
        await run_startup_checks(new_context)
    finally:
        await new_context.database.close_connections()


def test_expected_revision_is_the_last_migration():
    scripts = ScriptDirectory.from_config(Config(toml_file=SERVER_DIRECTORY / "pyproject.toml"))

    assert scripts.get_current_head() == SCHEMA_REVISION


@pytest.mark.parametrize(
    ("revision", "expected_advice"), [("0016", "alembic upgrade head"), ("9999", "Check out")]
)
async def test_other_revision_is_rejected_with_advice(context, revision, expected_advice):
    await run_sql(context, "UPDATE alembic_version SET version_num = :value", value=revision)

    with pytest.raises(StartupError, match=expected_advice):
        await run_startup_checks(context)


async def test_first_admin_is_required_while_no_facility_exists(context):
    with pytest.raises(StartupError, match="FIRST_ADMIN_EMAIL"):
        await check_settings(context, first_admin_email=None)


@pytest.mark.usefixtures("file_ids")
async def test_first_admin_is_optional_once_a_facility_exists(context):
    await check_settings(context, first_admin_email=None)


async def test_key_can_change_while_nothing_is_encrypted(context):
    await run_startup_checks(context)

    await check_settings(context, encryption_keys=[OTHER_KEY])


@pytest.mark.usefixtures("file_ids")
async def test_wrong_key_is_rejected(context):
    await run_startup_checks(context)

    with pytest.raises(StartupError, match="ENCRYPTION_KEYS"):
        await check_settings(context, encryption_keys=[OTHER_KEY])


@pytest.mark.usefixtures("file_ids")
async def test_wrong_key_is_rejected_at_the_first_start_after_an_upgrade(context):
    with pytest.raises(StartupError, match="ENCRYPTION_KEYS"):
        await check_settings(context, encryption_keys=[OTHER_KEY])


async def test_one_value_under_a_lost_key_does_not_prevent_a_start(context, file_ids):
    await run_sql(
        context,
        "UPDATE files SET encrypted_name = :name WHERE id = :id",
        name=Cipher([OTHER_KEY]).encrypt_text("a.pdf"),
        id=file_ids[0],
    )

    await run_startup_checks(context)


@pytest.mark.usefixtures("file_ids")
async def test_previous_key_is_required_before_a_rotation(context):
    await check_settings(context, encryption_keys=[OTHER_KEY, DEV_SECRET])

    with pytest.raises(StartupError, match="key_rotation"):
        await check_settings(context, encryption_keys=[OTHER_KEY])


@pytest.mark.usefixtures("file_ids")
async def test_previous_key_can_be_removed_after_a_rotation(context):
    keys = [OTHER_KEY, DEV_SECRET]
    await check_settings(context, encryption_keys=keys)

    await rotate_keys(context.database.owner_engine, Cipher(keys), context.file_store)

    await check_settings(context, encryption_keys=[OTHER_KEY])
