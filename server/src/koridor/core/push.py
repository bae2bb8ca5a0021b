from collections.abc import Sequence
from dataclasses import dataclass
from enum import StrEnum, auto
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


class PushPlatform(StrEnum):
    ANDROID = auto()
    IOS = auto()


@dataclass(frozen=True)
class PushDevice:
    staff_id: UUID
    auth_session_id: UUID
    token: str
    # None until a phone that registered without a platform registers again.
    platform: PushPlatform | None


def build_push_data(push: Push, device: PushDevice) -> dict[str, str]:
    """Return the data that a vendor must deliver with `push`, for a tap to open its record."""
    data = {"staffId": str(device.staff_id), "path": push.path}
    if push.notification_id is not None:
        data["notificationId"] = str(push.notification_id)
    return data


class PushGateway(Protocol):
    """The server stores the registrations and checks the toggles; a gateway only transmits."""

    async def register(self, device: PushDevice) -> None:
        """Called after each registration is stored, for a vendor that must enrol a token."""

    async def send(
        self, staff_ids: Sequence[UUID], push: Push, devices: Sequence[PushDevice]
    ) -> None:
        """Send `push` to `devices`: the registered, signed-in devices of `staff_ids`, if any."""
