from datetime import date, datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from koridor.core.actor import Role
from koridor.core.schemas import ApiModel, Date, Language, LongText, Name
from koridor.files.schemas import FileRead
from koridor.sync.schemas import OutboxItemBase

Revision = Annotated[int, Field(ge=1, le=1_000_000)]


class AnnouncementContent(ApiModel):
    title: Name
    body: Annotated[LongText, Field(min_length=1)]
    is_urgent: bool
    end_date: Date
    file_ids: set[UUID] = Field(max_length=5)


class AnnouncementUpdate(AnnouncementContent):
    revision: Revision | None = Field(
        default=None,
        description="The revision that was edited. Null replaces whichever is current.",
    )


class AnnouncementCreate(AnnouncementContent):
    """The audience is whoever matches both lists. An empty list matches everyone."""

    id: UUID = Field(description="Generated on the device. Repeating it returns the first result.")
    department_ids: set[UUID] = Field(max_length=500)
    roles: set[Role] = Field(max_length=len(Role))


class AnnouncementRead(ApiModel):
    record_type: Literal["announcement"] = "announcement"
    id: UUID
    author_id: UUID
    title: str
    body: str
    attachments: list[FileRead]
    is_urgent: bool
    department_ids: list[UUID]
    roles: list[Role]
    end_date: date
    end_at: datetime
    revision: int
    earlier_revision_count: int = Field(description="The replaced texts that the reader may read.")
    created_at: datetime
    corrected_at: datetime | None
    withdrawn_at: datetime | None
    confirmed_revision: int | None = Field(
        description="The reader's: 0 until they confirm, and null if they are not a recipient."
    )


class AnnouncementRevisionRead(ApiModel):
    """A text that a correction replaced."""

    revision: int
    author_id: UUID
    title: str
    body: str
    attachments: list[FileRead]
    created_at: datetime
    confirmed_at: datetime | None = Field(description="When the reader confirmed this text.")
    confirmation_count: int | None = Field(description="Null except for the author and admins.")


class AnnouncementRecipientRead(ApiModel):
    staff_id: UUID
    confirmed_at: datetime | None = Field(description="Null until the current text is confirmed.")
    is_on_duty: bool


class AnnouncementExportQuery(ApiModel):
    language: Language


class AnnouncementConfirmationCreate(ApiModel):
    revision: Revision = Field(description="The revision that the person read.")


class AnnouncementConfirmItem(OutboxItemBase):
    kind: Literal["announcement.confirm"]
    payload: AnnouncementConfirmationCreate
