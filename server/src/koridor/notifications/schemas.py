from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from koridor.core.notification_kinds import NotificationCategory
from koridor.core.pagination import PageQuery
from koridor.core.push import NotificationContent, PushPlatform
from koridor.core.schemas import ApiModel, Language
from koridor.sync.schemas import OutboxItemBase


class NotificationRead(NotificationContent):
    id: UUID
    actor_id: UUID | None
    is_read: bool
    is_available: bool = Field(
        description="False if the record was deleted, or the reader may no longer open it."
    )
    created_at: datetime


class NotificationQuery(PageQuery):
    language: Language


class UnreadNotificationCount(ApiModel):
    record_type: Literal["unread_notification_count"] = "unread_notification_count"
    unread_count: int


class NotificationPreferences(ApiModel):
    language: Language
    disabled_categories: list[NotificationCategory]
    is_mail_enabled: bool


class NotificationPreferencesUpdate(ApiModel):
    language: Language
    disabled_categories: list[NotificationCategory] = Field(max_length=len(NotificationCategory))
    is_mail_enabled: bool | None = Field(default=None, description="Null keeps its value.")


class PushDeviceRegistration(ApiModel):
    # Printable ASCII, so that the longest token still fits in an index entry.
    token: Annotated[str, Field(pattern=r"^[!-~]+$", max_length=2000)]
    platform: PushPlatform | None = None


class NotificationReadItem(OutboxItemBase):
    kind: Literal["notification.mark_read"]


class NotificationReadAllItem(OutboxItemBase):
    """Marks the notification `recordId` and every older one. Later arrivals stay unread."""

    kind: Literal["notification.mark_all_read"]
