"""Each fault gives a clear error, and the same request succeeds once the fault has ended."""

import asyncio
import socket
from contextlib import asynccontextmanager
from uuid import uuid4

import pytest
from httpx import TransportError

from koridor.core.records import lock_record
from koridor.core.transactions import begin_owner_transaction
from koridor.tasks.models import Task
from tests.support.files import upload_file
from tests.support.processes import WorkerProcess, wait_until
from tests.support.users import build_item

BLOCKED_BACKENDS = (
    "SELECT pid FROM pg_stat_activity"
    " WHERE datname = current_database() AND wait_event = 'advisory'"
)


@pytest.fixture
def batch_items(task_id):
    return [
        build_item("task.comment", task_id, {"text": "Starting"}),
        build_item("task.set_progress", task_id, {"progress": 50}),
        build_item("task.comment", task_id, {"text": "Half done"}),
    ]


@pytest.fixture
def suspend_batch(context, hospital, worker, nurse, task_id, batch_items):
    """Return a context manager that sends the batch and blocks it at its second item."""

    @asynccontextmanager
    async def hold_task_lock():
        async with begin_owner_transaction(context) as session:
            await lock_record(session, Task, task_id)
            request = asyncio.create_task(worker.send_items(nurse, batch_items))
            await wait_until(lambda: hospital.execute_owner_sql(BLOCKED_BACKENDS))
            yield request

    return hold_task_lock


async def list_event_kinds(user, task_id):
    page = await user.get_json("/tasks/events", taskIds=task_id)
    return [event["kind"] for event in page["items"]]


async def test_batch_cut_off_by_a_kill_applies_once_when_resent(
    worker, suspend_batch, nurse, task_id, batch_items
):
    async with suspend_batch() as request:
        await worker.kill_process()
    with pytest.raises(TransportError):
        await request
    kinds_after_kill = await list_event_kinds(nurse, task_id)

    await worker.start_process()
    await worker.send_items(nurse, batch_items)

    assert kinds_after_kill == ["create", "comment"]
    assert await list_event_kinds(nurse, task_id) == ["create", "comment", "progress", "comment"]


async def test_sigterm_lets_a_batch_and_its_notifications_finish(
    worker, suspend_batch, manager, connect_socket
):
    socket = await connect_socket(manager, worker.url)

    async with suspend_batch() as request:
        worker.process.terminate()
        await socket.wait_for_event("disconnect")
    response = await request
    await worker.wait_for_exit()

    assert [result["status"] for result in response.json()["results"]] == [200, 200, 200]
    assert (await manager.get_json("/notifications/unread-count"))["unreadCount"] == 2
    assert worker.read_log_entries()[-1]["message"] == "worker stopped"


async def test_upload_recovers_from_an_unwritable_directory(worker, upload_directory, nurse):
    file_id = str(uuid4())
    form = {"data": {"id": file_id, "name": "roster.txt"}, "files": {"file": b"roster"}}
    # Permissions do not restrict root; a regular file at the path fails for every user.
    upload_directory.touch()
    failure = await worker.send_request("POST", "/files", user=nurse, **form)

    upload_directory.unlink()
    await worker.send_request("POST", "/files", user=nurse, **form)

    assert (failure.status_code, failure.json()["code"]) == (503, "file_store_unavailable")
    assert (await worker.send_request("GET", f"/files/{file_id}", user=nurse)).content == b"roster"


async def test_worker_with_a_wrong_key_exits_and_names_the_setting(worker, nurse, tmp_path):
    await upload_file(nurse)
    environment = worker.environment | {"ENCRYPTION_KEYS": "k" * 32}

    with socket.create_server(("127.0.0.1", 0)) as listener:
        second_worker = WorkerProcess(listener, environment, tmp_path / "output.log")
        await second_worker.start_process()
        await second_worker.wait_for_exit()

    assert second_worker.process.returncode != 0
    assert "ENCRYPTION_KEYS cannot read" in second_worker.read_log_entries()[0]["message"]
