"""No inbox entry or mail is lost or doubled when a real worker is killed or restarted."""

import asyncio
from contextlib import suppress
from uuid import uuid4

import pytest
from httpx import TransportError

from tests.support.hospital import create_test_hospital
from tests.support.processes import wait_until
from tests.support.smtp import run_faulty_smtp_server, run_smtp_server
from tests.support.tasks import build_task_payload
from tests.support.users import build_item

TASK_COUNT = 40
INVITE_COUNT = 8


@pytest.fixture
async def hospital(empty_app):
    """In a database of its own, so that no other test's dispatcher takes the mail."""
    return await create_test_hospital(empty_app)


@pytest.fixture
async def smtp(smtp_port):
    async with run_faulty_smtp_server(smtp_port) as handler:
        yield handler


async def test_each_task_has_one_entry_after_a_kill_and_a_resend(hospital, worker, manager, nurse):
    payload = build_task_payload(hospital.department_id, assigneeId=nurse.id)
    items = [build_item("task.create", uuid4(), payload) for _ in range(TASK_COUNT)]

    async def count_tasks_and_entries():
        [counts] = await hospital.execute_owner_sql(
            "SELECT (SELECT count(*) FROM tasks), (SELECT count(*) FROM notifications)"
        )
        return counts

    request = asyncio.create_task(worker.send_items(manager, items))
    await wait_until(lambda: hospital.execute_owner_sql("SELECT 1 FROM tasks"))
    await worker.kill_process()
    with suppress(TransportError):
        await request
    task_count, entry_count = await count_tasks_and_entries()
    await worker.start_process()
    await worker.send_items(manager, items)

    assert entry_count == task_count
    assert await count_tasks_and_entries() == (TASK_COUNT, TASK_COUNT)


@pytest.mark.parametrize("signal_name", ["kill", "terminate"])
async def test_invites_behind_a_hanging_server_are_sent_after_a_restart(
    hospital, worker, smtp, admin, signal_name
):
    addresses = [f"person{index}@example.org" for index in range(INVITE_COUNT)]
    smtp.is_replying.clear()
    for address in addresses:
        body = {"email": address, "fullName": "Ece Su", "roles": ["staff"], "language": "en"}
        await worker.send_request("POST", "/staff", user=admin, json=body)

    getattr(worker.process, signal_name)()
    await worker.wait_for_exit()
    await worker.start_process()
    await worker.send_request("GET", "/health")
    smtp.is_replying.set()

    async def is_queue_empty():
        return not await hospital.execute_owner_sql("SELECT 1 FROM mails WHERE status <> 'sent'")

    await wait_until(is_queue_empty)
    assert sorted(smtp.recipients) == addresses


async def test_sign_in_recovers_from_an_smtp_outage_longer_than_the_rate_limit(
    worker, smtp_port, nurse
):
    failures = [await worker.request_code(nurse.email) for _ in range(6)]

    with run_smtp_server(smtp_port) as messages:
        await worker.request_code(nurse.email)

    assert {(failure.status_code, failure.json()["code"]) for failure in failures} == {
        (503, "mail_unavailable")
    }
    assert [message["To"] for message in messages] == [nurse.email]
