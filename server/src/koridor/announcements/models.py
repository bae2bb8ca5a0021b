from datetime import date, datetime
from uuid import UUID

from sqlalchemy import ARRAY, Uuid
from sqlalchemy.orm import Mapped, mapped_column

from koridor.core.clock import get_current_time
from koridor.core.models import Base, FacilityRecord


class Announcement(FacilityRecord):
    __tablename__ = "announcements"

    author_id: Mapped[UUID]
    title: Mapped[str]
    encrypted_body: Mapped[bytes]
    is_urgent: Mapped[bool]
    # The audience is whoever matches both lists. An empty list matches everyone.
    department_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid))
    roles: Mapped[list[str]]
    end_date: Mapped[date]
    # The end of `end_date` in the facility's time zone.
    end_at: Mapped[datetime]
    # Rises with each correction, which earlier confirmations do not cover.
    revision: Mapped[int] = mapped_column(default=1)
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
    corrected_at: Mapped[datetime | None]
    corrected_by: Mapped[UUID | None]
    reminded_at: Mapped[datetime | None]
    withdrawn_at: Mapped[datetime | None]


class AnnouncementRevision(Base):
    """A text that a correction replaced. A trigger inserts it."""

    __tablename__ = "announcement_revisions"

    announcement_id: Mapped[UUID] = mapped_column(primary_key=True)
    revision: Mapped[int] = mapped_column(primary_key=True)
    facility_id: Mapped[UUID]
    author_id: Mapped[UUID]
    title: Mapped[str]
    encrypted_body: Mapped[bytes]
    created_at: Mapped[datetime]


class AnnouncementRecipient(Base):
    """Follows the audience until the announcement ends, and is then a fixed record."""

    __tablename__ = "announcement_recipients"

    announcement_id: Mapped[UUID] = mapped_column(primary_key=True)
    staff_id: Mapped[UUID] = mapped_column(primary_key=True)
    facility_id: Mapped[UUID]
    # The latest of the person's confirmations.
    confirmed_revision: Mapped[int] = mapped_column(default=0)
    confirmed_at: Mapped[datetime | None]


class AnnouncementConfirmation(Base):
    __tablename__ = "announcement_confirmations"

    announcement_id: Mapped[UUID] = mapped_column(primary_key=True)
    staff_id: Mapped[UUID] = mapped_column(primary_key=True)
    revision: Mapped[int] = mapped_column(primary_key=True)
    facility_id: Mapped[UUID]
    confirmed_at: Mapped[datetime]


class AnnouncementAttachment(Base):
    __tablename__ = "announcement_attachments"

    file_id: Mapped[UUID] = mapped_column(primary_key=True)
    announcement_id: Mapped[UUID]
    facility_id: Mapped[UUID]
    first_revision: Mapped[int] = mapped_column(default=1)
    # None until a correction removes the attachment.
    last_revision: Mapped[int | None]

    def is_in_revision(self, revision: int) -> bool:
        return self.first_revision <= revision <= (self.last_revision or revision)
