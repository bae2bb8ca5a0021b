import asyncio
from collections import deque
from contextlib import suppress
from typing import Any

from engineio import packet as engineio_packet
from pydantic_core import to_json
from socketio import AsyncManager, AsyncRedisManager, AsyncServer
from socketio.packet import EVENT, Packet

from koridor.realtime.event_queue import get_event_queue

DISCONNECT_EVENT = "server:disconnect"
MAX_PACKET_BYTES = 64 * 1024
# While Redis does not answer, the oldest messages beyond this count are dropped.
MAX_UNPUBLISHED_COUNT = 10_000
FLUSH_TIMEOUT_SECONDS = 2


class ModelCodec:
    """A `json` module that encodes a Pydantic model directly, without a dict in between."""

    loads = staticmethod(Packet.json.loads)

    @staticmethod
    def dumps(value: object, **_options: object) -> str:
        return to_json(value).decode()


class JsonPacket(Packet):  # type: ignore[misc]
    json = ModelCodec
    # Payloads hold no bytes, and searching for some takes longer than encoding them.
    uses_binary_events = False


class LocalManager(AsyncManager):  # type: ignore[misc]
    """Delivers events to this worker's sockets, and treats DISCONNECT_EVENT as a command.

    python-socketio can emit to a room on every worker, but cannot list its remote members.
    """

    async def emit(
        self, event: str, data: object, namespace: str, room: list[str], **options: Any
    ) -> None:
        if options.get("skip_sid") or options.get("callback"):
            raise NotImplementedError(f"{event}: skip_sid and callback are not supported")
        if event == DISCONNECT_EVENT:
            await self._disconnect_rooms(namespace, room)
        else:
            self._enqueue_packet(JsonPacket(EVENT, [event, data], namespace), room)

    def _enqueue_packet(self, packet: JsonPacket, rooms: list[str]) -> None:
        text = engineio_packet.Packet(engineio_packet.MESSAGE, packet.encode()).encode()
        message = {"type": "websocket.send", "text": text}
        for socket_id, _ in self.get_participants(packet.namespace, rooms):
            # A socket that closed while it was authenticating is still in its rooms.
            if environ := self.server.get_environ(socket_id):
                get_event_queue(environ).put_nowait(message)

    async def _disconnect_rooms(self, namespace: str, rooms: list[str]) -> None:
        for socket_id, _ in list(self.get_participants(namespace, rooms)):
            await self.server.disconnect(socket_id, namespace=namespace, ignore_queue=True)
        # A socket that is still authenticating cannot be disconnected; it checks its rooms instead.
        for room in rooms:
            await super().close_room(room, namespace)


class RedisManager(AsyncRedisManager, LocalManager):  # type: ignore[misc]
    """Publishes each emit through Redis; every worker then delivers it with LocalManager.

    Publishing runs in the background, in order, so that no request waits for Redis.
    """

    def __init__(self, redis_url: str) -> None:
        super().__init__(redis_url)
        self._unpublished: deque[object] = deque(maxlen=MAX_UNPUBLISHED_COUNT)
        self._publisher: asyncio.Task[None] | None = None

    async def flush_messages(self) -> None:
        if self._publisher is not None:
            with suppress(TimeoutError):
                await asyncio.wait_for(self._publisher, FLUSH_TIMEOUT_SECONDS)

    async def _publish(self, data: object) -> None:
        self._unpublished.append(data)
        if self._publisher is None or self._publisher.done():
            self._publisher = asyncio.create_task(self._publish_in_order())

    async def _publish_in_order(self) -> None:
        while self._unpublished:
            await super()._publish(self._unpublished.popleft())


def create_socket_server(redis_url: str | None) -> AsyncServer:
    return AsyncServer(
        async_mode="asgi",
        client_manager=RedisManager(redis_url) if redis_url else LocalManager(),
        serializer=JsonPacket,
        transports=["websocket"],
        max_http_buffer_size=MAX_PACKET_BYTES,
        # A socket authenticates with a token, never a cookie, so its origin grants nothing.
        cors_allowed_origins="*",
    )


async def shut_down_socket_server(server: AsyncServer) -> None:
    if isinstance(server.manager, RedisManager):
        await server.manager.flush_messages()
    await server.shutdown()
