from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy.orm import Mapped, mapped_column

from koridor.core.models import Base, FacilityRecord


class Notification(FacilityRecord):
    """An inbox entry. It stores no text, which is rendered when it is read."""

    __tablename__ = "notifications"

    staff_id: Mapped[UUID]
    actor_id: Mapped[UUID | None]
    # The `key` of a NotificationKind.
    kind: Mapped[str]
    record_id: Mapped[UUID]
    details: Mapped[dict[str, Any] | None]
    # A MailPriority, while the entry waits to be mailed.
    mail_priority: Mapped[int | None]
    is_read: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[datetime]


class NotificationPreference(Base):
    __tablename__ = "notification_preferences"

    staff_id: Mapped[UUID] = mapped_column(primary_key=True)
    facility_id: Mapped[UUID]
    disabled_categories: Mapped[list[str]]
    is_mail_enabled: Mapped[bool] = mapped_column(default=True)
