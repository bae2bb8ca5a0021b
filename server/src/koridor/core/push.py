from collections.abc import Sequence
from dataclasses import dataclass
from typing import Protocol
from uuid import UUID

from koridor.core.notification_kinds import NotificationCategory
from koridor.core.schemas import ApiModel


class NotificationContent(ApiModel):
    """A notification rendered in one language. `path` is the app's deep link."""

    kind: str
    category: NotificationCategory
    record_id: UUID
    title: str
    body: str
    path: str


class Push(NotificationContent):
    """The payload of `push:send`. `notificationId` is its inbox entry, or null for chat."""

    notification_id: UUID | None


@dataclass(frozen=True)
class PushDevice:
    auth_session_id: UUID
    token: str


class PushGateway(Protocol):
    """The server stores the registrations and checks the toggles; a gateway only transmits."""

    async def register(self, device: PushDevice) -> None:
        """Called after each registration is stored, for a vendor that must enrol a token."""

    async def send(
        self, staff_ids: Sequence[UUID], push: Push, devices: Sequence[PushDevice]
    ) -> None:
        """Send `push` to `devices`: the registered, signed-in devices of `staff_ids`, if any."""
