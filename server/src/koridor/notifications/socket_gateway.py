from uuid import UUID

from socketio import AsyncServer

from koridor.notifications.kinds import NotificationCategory
from koridor.realtime.rooms import get_staff_room


class SocketPushGateway:
    def __init__(self, socket_server: AsyncServer) -> None:
        self._socket_server = socket_server

    async def send(
        self, staff_id: UUID, category: NotificationCategory, title: str, body: str
    ) -> None:
        payload = {"category": category, "title": title, "body": body}
        await self._socket_server.emit("push:send", payload, to=get_staff_room(staff_id))
