import asyncio

import pytest
from aiohttp import ClientSession, WSCloseCode

from tests.support.processes import TIMEOUT_SECONDS


@pytest.fixture
async def websocket(worker):
    """A connection that offers compression, as Android does, and has not authenticated."""
    url = f"{worker.url}/socket.io/?EIO=4&transport=websocket"
    async with ClientSession() as client, client.ws_connect(url, compress=15) as websocket:
        await websocket.receive(TIMEOUT_SECONDS)
        yield websocket


async def test_compression_is_declined(websocket):
    assert websocket.compress == 0


async def test_message_over_64_kilobytes_is_rejected_by_the_transport(websocket):
    await websocket.send_str("x" * 65_537)

    message = await asyncio.wait_for(websocket.receive(), TIMEOUT_SECONDS)

    assert message.data == WSCloseCode.MESSAGE_TOO_BIG
