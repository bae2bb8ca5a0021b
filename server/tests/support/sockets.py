import asyncio
import socket
from collections import defaultdict
from contextlib import asynccontextmanager

import socketio
import uvicorn

from koridor.server_options import SERVER_OPTIONS

EVENT_TIMEOUT_SECONDS = 20


@asynccontextmanager
async def serve_app(app):
    """Serve `app` on a free loopback port, without its scheduled jobs, and yield its URL."""
    with socket.create_server(("127.0.0.1", 0)) as listener:
        server = uvicorn.Server(
            uvicorn.Config(app, lifespan="off", log_config=None, **SERVER_OPTIONS)
        )
        task = asyncio.create_task(server.serve([listener]))
        try:
            yield f"http://127.0.0.1:{listener.getsockname()[1]}"
        finally:
            server.should_exit = True
            await task
            await app.state.context.socket_server.shutdown()


class SocketClient(socketio.AsyncClient):
    """Queues every event that it receives, by name."""

    def __init__(self):
        super().__init__(reconnection=False, handle_sigint=False)
        self._queues = defaultdict(asyncio.Queue)
        self.on("*", lambda event, payload: self._queues[event].put_nowait(payload))
        self.on("disconnect", lambda reason: self._queues["disconnect"].put_nowait(reason))

    async def connect_with_token(self, url, token):
        await self.connect(
            url, auth={"token": token}, transports=["websocket"], wait_timeout=EVENT_TIMEOUT_SECONDS
        )

    async def wait_for_event(self, event):
        return await asyncio.wait_for(self._queues[event].get(), EVENT_TIMEOUT_SECONDS)

    async def list_events(self, event):
        """Return the payloads emitted so far. The round trip orders this call after them."""
        await self.call("auth:refresh", {})
        queue = self._queues[event]
        return [queue.get_nowait() for _ in range(queue.qsize())]
