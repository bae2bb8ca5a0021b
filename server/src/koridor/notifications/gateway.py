from typing import Protocol
from uuid import UUID

from koridor.notifications.kinds import NotificationCategory


class PushGateway(Protocol):
    async def send(
        self, staff_id: UUID, category: NotificationCategory, title: str, body: str
    ) -> None: ...
