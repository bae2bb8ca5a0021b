import asyncio
import subprocess
import sys

import pytest
from pydantic import SecretStr

from dev.context import DEV_SECRET
from koridor.core.encryption import Cipher
from koridor.key_rotation.service import RotationReport, rotate_keys
from tests.support.announcements import build_content, publish_announcement
from tests.support.chat import list_messages, open_direct_chat, send_message
from tests.support.files import list_stored_paths, upload_file, upload_image
from tests.support.processes import build_environment

NEW_KEY = SecretStr("n" * 32)


@pytest.fixture
def app(empty_app):
    """Rotation rewrites the whole database, so each test has its own."""
    return empty_app


@pytest.fixture
async def context(app):
    yield app.state.context
    await app.state.context.background_tasks.wait_until_idle()
    await app.state.context.database.close_connections()


async def rotate_and_remove_old_key(context):
    cipher = Cipher([NEW_KEY, DEV_SECRET])
    report = await rotate_keys(context.database.owner_engine, cipher, context.file_store)
    context.cipher = Cipher([NEW_KEY])
    return report


async def test_messages_are_readable_without_the_old_key(context, nurse, colleague, monkeypatch):
    monkeypatch.setattr("koridor.key_rotation.service.BATCH_SIZE", 2)
    conversation_id = await open_direct_chat(nurse, colleague)
    for body in ("Bir", "İki", "Üç"):
        await send_message(nurse, conversation_id, body)

    await rotate_and_remove_old_key(context)

    messages = await list_messages(colleague, conversation_id)
    assert [message["body"] for message in messages] == ["Bir", "İki", "Üç"]


async def test_replaced_announcement_text_is_readable_without_the_old_key(context, admin):
    path = await publish_announcement(admin, body="Perşembe")
    await admin.put(path, json=build_content(body="Cuma"))

    await rotate_and_remove_old_key(context)

    revisions = (await admin.get_json(f"{path}/revisions"))["items"]
    assert [revision["body"] for revision in revisions] == ["Perşembe"]


@pytest.mark.parametrize("variant", ["original", "thumbnail"])
async def test_image_is_readable_without_the_old_key(context, nurse, variant):
    path = f"/files/{await upload_image(nurse)}?variant={variant}"
    expected_content = (await nurse.get(path)).raise_for_status().content

    await rotate_and_remove_old_key(context)

    assert (await nurse.get(path)).content == expected_content


async def test_second_run_changes_nothing(context, nurse):
    await upload_file(nurse)

    reports = [await rotate_and_remove_old_key(context) for _ in range(2)]

    assert reports == [RotationReport(value_count=1, file_count=1), RotationReport()]


async def test_damaged_file_is_reported_and_the_others_are_rotated(context, nurse):
    damaged_file_id = await upload_file(nurse)
    await upload_file(nurse)
    [path] = list_stored_paths(context, damaged_file_id)
    path.write_bytes(path.read_bytes()[:-1])

    report = await rotate_and_remove_old_key(context)

    assert (report.file_count, report.failures) == (1, [f"file {path.name}: InvalidTag()"])


async def test_command_fails_when_the_old_key_is_missing(context, nurse):
    await upload_file(nurse)

    result = await asyncio.to_thread(
        subprocess.run,
        [sys.executable, "-m", "koridor.key_rotation"],
        env=build_environment(context.settings, ENCRYPTION_KEYS=NEW_KEY.get_secret_value()),
        capture_output=True,
        text=True,
    )

    assert (result.returncode, result.stderr.splitlines()[-1]) == (
        1,
        "Failure count: 2. Keep the previous keys in ENCRYPTION_KEYS.",
    )
