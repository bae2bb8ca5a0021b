import shutil

import pytest
from redis.asyncio import Redis

from dev.redis_server import run_redis_server
from tests.support.chat import build_message_item, open_direct_chat
from tests.support.notifications import register_device
from tests.support.processes import find_free_port, wait_until
from tests.support.smtp import run_smtp_server

pytestmark = pytest.mark.skipif(
    shutil.which("redis-server") is None, reason="redis-server is not on PATH"
)


@pytest.fixture(scope="module")
async def redis_url():
    async with run_redis_server() as url:
        yield url


@pytest.fixture(scope="module")
def worker_options(redis_url):
    smtp_port = find_free_port()
    with run_smtp_server(smtp_port):
        yield {"smtp_port": smtp_port, "REDIS_URL": redis_url}


@pytest.fixture(scope="module")
async def first_worker(run_worker, worker_options):
    async with run_worker(**worker_options) as worker:
        yield worker


@pytest.fixture(scope="module")
async def second_worker(run_worker, worker_options):
    async with run_worker(**worker_options) as worker:
        yield worker


@pytest.fixture
async def remote_socket(second_worker, redis_url, nurse, connect_socket):
    """The nurse's socket on the second worker, which subscribes to Redis at its first socket."""
    socket = await connect_socket(nurse, second_worker.url)
    async with Redis.from_url(redis_url) as client:
        await wait_until(client.pubsub_channels)
    return socket


async def test_message_reaches_a_client_on_another_worker(
    first_worker, remote_socket, nurse, colleague
):
    conversation_id = await open_direct_chat(colleague, nurse)

    await first_worker.send_items(colleague, [build_message_item(conversation_id, "Bed 4 is free")])

    event = await remote_socket.wait_for_event("message:new")
    assert event["message"]["body"] == "Bed 4 is free"


async def test_push_reaches_a_device_on_another_worker(
    first_worker, remote_socket, nurse, colleague
):
    await register_device(nurse)
    conversation_id = await open_direct_chat(colleague, nurse)

    await first_worker.send_items(colleague, [build_message_item(conversation_id)])

    assert (await remote_socket.wait_for_event("push:send"))["path"] == f"chat/{conversation_id}"


async def test_deactivation_disconnects_a_client_on_another_worker(
    first_worker, remote_socket, admin, nurse
):
    await first_worker.send_request("POST", f"/staff/{nurse.id}/deactivate", user=admin)

    assert await remote_socket.wait_for_event("disconnect") == "server disconnect"


async def test_worker_finds_a_deactivation_that_redis_did_not_deliver(
    hospital, remote_socket, nurse
):
    await hospital.execute_owner_sql(
        "UPDATE staff SET is_active = false WHERE id = :id", id=nurse.id
    )

    assert await remote_socket.wait_for_event("disconnect") == "server disconnect"


async def test_rate_limit_is_shared_by_the_workers(first_worker, second_worker, nurse):
    workers = [first_worker, second_worker] * 3

    responses = [await worker.request_code(nurse.email) for worker in workers]

    assert [response.status_code for response in responses] == [204, 204, 204, 204, 204, 429]


async def test_worker_with_redis_is_ready(first_worker):
    response = await first_worker.send_request("GET", "/ready")

    assert response.json() == {"unavailableServices": []}
