from datetime import datetime, timedelta
from enum import StrEnum, auto
from typing import Any
from uuid import UUID

from sqlalchemy.orm import Mapped, mapped_column

from koridor.core.clock import get_current_time
from koridor.core.models import FacilityRecord

# Law 6698, article 13: the controller answers a request within thirty days.
RESPONSE_PERIOD = timedelta(days=30)
DOWNLOAD_PERIOD = timedelta(days=30)


class PrivacyRequestKind(StrEnum):
    DATA = auto()
    DELETION = auto()


class PrivacyRequestStatus(StrEnum):
    PENDING = auto()
    COMPLETED = auto()
    WITHDRAWN = auto()


class PrivacyRequest(FacilityRecord):
    __tablename__ = "privacy_requests"

    staff_id: Mapped[UUID]
    kind: Mapped[PrivacyRequestKind]
    status: Mapped[PrivacyRequestStatus] = mapped_column(default=PrivacyRequestStatus.PENDING)
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
    completed_at: Mapped[datetime | None]
    completed_by: Mapped[UUID | None]
    # A deleted person's name, address and phone, kept only until the redaction job has finished.
    encrypted_identifiers: Mapped[bytes | None]
    redaction_cursor: Mapped[dict[str, Any] | None]
    redacted_text_count: Mapped[int | None]
    kept_text_count: Mapped[int | None]

    @property
    def is_redacting(self) -> bool:
        return self.encrypted_identifiers is not None

    @property
    def due_at(self) -> datetime:
        return self.created_at + RESPONSE_PERIOD

    @property
    def download_expires_at(self) -> datetime | None:
        if self.kind != PrivacyRequestKind.DATA or self.completed_at is None:
            return None
        return self.completed_at + DOWNLOAD_PERIOD
