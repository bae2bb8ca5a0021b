from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import FetchedValue
from sqlalchemy.orm import Mapped, mapped_column

from koridor.core.mailer import MailFailureCause, MailKind
from koridor.core.models import Base


class MailStatus(StrEnum):
    QUEUED = auto()
    SENT = auto()
    FAILED = auto()


class QueuedMail(Base):
    __tablename__ = "mails"

    id: Mapped[UUID] = mapped_column(primary_key=True, server_default=FetchedValue())
    kind: Mapped[MailKind]
    # A MailPriority.
    priority: Mapped[int]
    facility_id: Mapped[UUID | None]
    staff_id: Mapped[UUID | None]
    encrypted_content: Mapped[bytes | None]
    status: Mapped[MailStatus] = mapped_column(server_default=FetchedValue())
    # Of the latest failure, also while the mail waits for a retry.
    failure_cause: Mapped[MailFailureCause | None]
    reply_code: Mapped[int | None]
    attempt_count: Mapped[int] = mapped_column(server_default=FetchedValue())
    attempted_at: Mapped[datetime | None]
    next_attempt_at: Mapped[datetime] = mapped_column(server_default=FetchedValue())
    expires_at: Mapped[datetime]
