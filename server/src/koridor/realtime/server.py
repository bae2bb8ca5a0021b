from typing import Any

from socketio import AsyncManager, AsyncRedisManager, AsyncServer
from socketio.packet import Packet

DISCONNECT_EVENT = "server:disconnect"
MAX_PACKET_BYTES = 64 * 1024


class JsonPacket(Packet):  # type: ignore[misc]
    """Payloads hold no bytes, and searching for some takes longer than encoding them."""

    uses_binary_events = False


class LocalManager(AsyncManager):  # type: ignore[misc]
    """Treats DISCONNECT_EVENT as a command to disconnect this worker's sockets in the room.

    python-socketio can emit to a room on every worker, but cannot list its remote members.
    """

    async def emit(
        self, event: str, data: object, namespace: str, room: Any = None, **options: Any
    ) -> None:
        if event != DISCONNECT_EVENT:
            await super().emit(event, data, namespace, room=room, **options)
            return
        for socket_id, _ in list(self.get_participants(namespace, room)):
            await self.server.disconnect(socket_id, namespace=namespace, ignore_queue=True)
        # A socket that is still authenticating cannot be disconnected; it checks its rooms instead.
        for room_name in room:
            await super().close_room(room_name, namespace)


class RedisManager(AsyncRedisManager, LocalManager):  # type: ignore[misc]
    """Publishes each emit through Redis; every worker then delivers it with LocalManager."""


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
