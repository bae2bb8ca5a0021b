"""A stuck transaction, a silent Redis or a damaged value affects only what depends on it."""

import asyncio

import pytest
from socketio.exceptions import ConnectionError as SocketConnectionError
from sqlalchemy import text

from koridor.core.encryption import UNREADABLE_TEXT
from koridor.core.records import lock_record
from koridor.core.transactions import begin_owner_transaction
from koridor.health import service as health_service
from koridor.realtime import connections
from koridor.realtime.server import create_socket_server
from koridor.tasks.models import Task
from tests.support.chat import build_message_item, open_direct_chat
from tests.support.locks import wait_until_blocked_or_done
from tests.support.users import build_item


@pytest.fixture
async def silent_redis_url():
    """A server that accepts connections and never answers."""
    writers = []
    server = await asyncio.start_server(lambda _, writer: writers.append(writer), "127.0.0.1", 0)
    yield f"redis://127.0.0.1:{server.sockets[0].getsockname()[1]}"
    server.close()
    for writer in writers:
        writer.close()


def send_progress(user, task_id):
    items = [build_item("task.set_progress", task_id, {"progress": 50})]
    return asyncio.create_task(user.post("/sync/outbox", json={"items": items}))


async def test_request_connections_have_timeouts(nurse):
    rows = await nurse.execute_sql(
        "SELECT current_setting('lock_timeout'), current_setting('statement_timeout'),"
        " current_setting('idle_in_transaction_session_timeout')"
    )

    assert rows == [("3s", "15s", "1min")]


async def test_edit_of_a_stuck_record_answers_503(context, nurse, task_id):
    async with begin_owner_transaction(context) as session:
        await lock_record(session, Task, task_id)

        response = await send_progress(nurse, task_id)

    assert (response.status_code, response.json()["code"]) == (503, "database_unavailable")


async def test_ten_edits_of_a_stuck_record_leave_connections_for_others(
    context, nurse, colleague, task_id
):
    async with begin_owner_transaction(context) as session:
        await lock_record(session, Task, task_id)
        edits = [send_progress(nurse, task_id) for _ in range(10)]
        await wait_until_blocked_or_done(edits[0], blocking_connection=session)

        response = await colleague.get("/organization")
        connection_count = context.database.restricted_engine.pool.checkedout()
    await asyncio.gather(*edits)

    assert response.status_code == 200
    assert connection_count <= 2


async def test_deactivation_during_a_request_answers_401(context, nurse):
    async with begin_owner_transaction(context) as session:
        await session.execute(text("LOCK TABLE facilities"))
        request = asyncio.create_task(nurse.get("/home"))
        await wait_until_blocked_or_done(request, blocking_connection=session)
        await session.execute(
            text("UPDATE staff SET is_active = false WHERE id = :id"), {"id": nurse.id}
        )

    response = await request

    assert (response.status_code, response.json()["code"]) == (401, "account_deactivated")


async def test_emit_does_not_wait_for_a_silent_redis(silent_redis_url):
    emit = create_socket_server(silent_redis_url).emit("task:update", {}, to=["room"])

    # A coroutine that never suspends ends at its first step.
    with pytest.raises(StopIteration):
        emit.send(None)


async def test_silent_redis_is_reported_as_unreachable(silent_redis_url, monkeypatch):
    monkeypatch.setattr(health_service, "REDIS_TIMEOUT_SECONDS", 0.01)

    assert not await health_service.is_redis_reachable(silent_redis_url)


async def test_socket_beyond_the_limit_of_a_person_is_rejected(nurse, connect_socket, monkeypatch):
    monkeypatch.setattr(connections, "MAX_SOCKETS_PER_PERSON", 1)
    await connect_socket(nurse)

    with pytest.raises(SocketConnectionError):
        await connect_socket(nurse)


async def test_unreadable_message_does_not_fail_the_chat_list(hospital, nurse, colleague):
    conversation_id = await open_direct_chat(nurse, colleague)
    await nurse.send_items(build_message_item(conversation_id))
    await hospital.execute_owner_sql(
        "UPDATE messages SET encrypted_body = 'lost' || encrypted_body WHERE conversation_id = :id",
        id=conversation_id,
    )

    response = await nurse.get("/conversations")

    assert response.status_code == 200
    assert UNREADABLE_TEXT in response.text
