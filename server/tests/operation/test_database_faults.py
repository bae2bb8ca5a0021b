import pytest
from sqlalchemy import text

from dev.database import create_maintenance_engine
from tests.support.users import build_item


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

    failure = await nurse.post("/sync/outbox", json=comment_batch)
    retry = await nurse.post("/sync/outbox", json=comment_batch)

    assert (failure.status_code, failure.json()["code"]) == (503, "database_unavailable")
    assert retry.json()["results"][0]["status"] == 200


async def test_first_notification_after_dropped_connections_is_delivered(
    manager, nurse, comment_batch, drop_connections, list_pushes
):
    await drop_connections()

    await nurse.post("/sync/outbox", json=comment_batch)
    await nurse.post("/sync/outbox", json=comment_batch)

    assert [push.kind for push in await list_pushes(manager)] == ["task_commented"]


@pytest.mark.usefixtures("database_outage")
async def test_worker_is_healthy_but_not_ready_without_the_database(anonymous_client):
    # The first /ready meets a dropped connection and the second a refused one.
    responses = [await anonymous_client.get(path) for path in ("/health", "/ready", "/ready")]

    assert [response.status_code for response in responses] == [200, 503, 503]
