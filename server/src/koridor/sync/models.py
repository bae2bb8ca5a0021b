from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy.orm import Mapped, mapped_column

from koridor.core.models import Base


class OutboxReceipt(Base):
    """The outcome of an outbox item, without its payload. It makes a replay idempotent."""

    __tablename__ = "outbox_receipts"

    staff_id: Mapped[UUID] = mapped_column(primary_key=True)
    item_id: Mapped[UUID] = mapped_column(primary_key=True)
    status: Mapped[int]
    error: Mapped[dict[str, Any] | None]
    superseded_fields: Mapped[list[str]]
    created_at: Mapped[datetime]
