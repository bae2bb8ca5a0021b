from collections.abc import Sequence
from uuid import UUID

from socketio import AsyncServer

from koridor.core.push import Push, PushDevice
from koridor.realtime.rooms import get_auth_session_room


class SocketPushGateway:
    """Delivers over each device's open socket; the app then raises a local notification."""

    def __init__(self, socket_server: AsyncServer) -> None:
        self._socket_server = socket_server

    async def register(self, device: PushDevice) -> None:
        """Needs no enrolment: a socket joins the room of its session when it connects."""

    async def send(
        self, staff_ids: Sequence[UUID], push: Push, devices: Sequence[PushDevice]
    ) -> None:
        rooms = [get_auth_session_room(device.auth_session_id) for device in devices]
        # python-socketio broadcasts to every client when `to` is empty.
        if rooms:
            await self._socket_server.emit("push:send", push, to=rooms)
