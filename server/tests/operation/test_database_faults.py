import asyncio

import pytest
from sqlalchemy import text

from dev.database import create_maintenance_engine
from koridor.core.transactions import begin_owner_transaction
from tests.support.locks import wait_until_blocked_or_done
from tests.support.users import build_item

TERMINATE_BLOCKED_BACKENDS = text(
    "SELECT pg_terminate_backend(pid) FROM pg_locks"
    " WHERE NOT granted AND pg_backend_pid() = ANY (pg_blocking_pids(pid))"
)


@pytest.fixture
def database_name(context):
    return context.database.owner_engine.url.database


@pytest.fixture
async def maintenance_connection():
    async with create_maintenance_engine().connect() as connection:
        yield connection


@pytest.fixture
def drop_connections(context, database_name, maintenance_connection):
    async def terminate_backends():
        await context.background_tasks.wait_until_idle()
        await maintenance_connection.execute(
            text(
                "SELECT pg_terminate_backend(pid, 10000) FROM pg_stat_activity"
                " WHERE datname = :name AND backend_type = 'client backend'"
            ),
            {"name": database_name},
        )

    return terminate_backends


@pytest.fixture
async def database_outage(database_name, maintenance_connection, drop_connections):
    statement = f"ALTER DATABASE {database_name} ALLOW_CONNECTIONS"
    await maintenance_connection.execute(text(f"{statement} false"))
    await drop_connections()
    yield
    await maintenance_connection.execute(text(f"{statement} true"))


@pytest.fixture
def comment_batch(task_id):
    return {"items": [build_item("task.comment", task_id, {"text": "Which cart?"})]}


async def test_edit_recovers_from_dropped_connections(nurse, comment_batch, drop_connections):
    await drop_connections()

    response = await nurse.post("/sync/outbox", json=comment_batch)

    assert response.json()["results"][0]["status"] == 200


async def test_read_recovers_from_dropped_connections(nurse, drop_connections):
    await nurse.get("/tasks")
    await drop_connections()

    assert (await nurse.get("/tasks")).status_code == 200


@pytest.mark.parametrize(
    ("method", "path", "table"),
    [("POST", "/sync/outbox", "outbox_receipts"), ("GET", "/notifications/unread-count", "staff")],
)
async def test_connection_lost_during_a_statement_answers_503(
    context, nurse, comment_batch, method, path, table
):
    async with begin_owner_transaction(context) as session:
        await session.execute(text(f"LOCK TABLE {table}"))
        request = asyncio.create_task(nurse.request(method, path, json=comment_batch))
        await wait_until_blocked_or_done(request, blocking_connection=session)
        await session.execute(TERMINATE_BLOCKED_BACKENDS)
        response = await request

    assert (response.status_code, response.json()["code"]) == (503, "database_unavailable")


async def test_first_notification_after_dropped_connections_is_delivered(
    manager, nurse, comment_batch, drop_connections, list_pushes
):
    await drop_connections()

    await nurse.post("/sync/outbox", json=comment_batch)

    assert [push.kind for push in await list_pushes(manager)] == ["task_commented"]


@pytest.mark.usefixtures("database_outage")
async def test_worker_is_healthy_but_not_ready_without_the_database(anonymous_client):
    responses = [await anonymous_client.get(path) for path in ("/health", "/ready")]

    assert [response.status_code for response in responses] == [200, 503]
