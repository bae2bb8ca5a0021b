"""Each WebSocket's queue of server events.

Engine.IO's own queue starts a task and a timer for every packet, which doubles the cost of sending
an event to a department.
"""

import asyncio
from collections.abc import AsyncIterator, Mapping
from contextlib import asynccontextmanager, suppress
from typing import Any

from starlette.types import Message, Scope, Send

QUEUE_SCOPE_KEY = "koridor.event_queue"


@asynccontextmanager
async def attach_event_queue(scope: Scope, send: Send) -> AsyncIterator[None]:
    scope[QUEUE_SCOPE_KEY] = queue = asyncio.Queue[Message]()
    writer = asyncio.create_task(send_queued_events(queue, send))
    try:
        yield
    finally:
        writer.cancel()


async def send_queued_events(queue: asyncio.Queue[Message], send: Send) -> None:
    # uvicorn raises these once the socket has closed, which Engine.IO notices by itself.
    with suppress(OSError, RuntimeError):
        while True:
            await send(await queue.get())


def get_event_queue(environ: Mapping[str, Any]) -> asyncio.Queue[Message]:
    queue: asyncio.Queue[Message] = environ["asgi.scope"][QUEUE_SCOPE_KEY]
    return queue
