from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy.orm import Mapped, mapped_column

from koridor.core.clock import get_current_time
from koridor.core.models import FacilityRecord


class FileOwnerKind(StrEnum):
    ANNOUNCEMENT = auto()
    ASSET = auto()
    CONVERSATION = auto()
    STAFF = auto()
    TASK = auto()
    TICKET = auto()


class File(FacilityRecord):
    __tablename__ = "files"

    uploader_id: Mapped[UUID]
    encrypted_name: Mapped[bytes]
    mime_type: Mapped[str]
    size_bytes: Mapped[int]
    # Set only for a raster image that the server decoded and encoded again.
    width: Mapped[int | None]
    height: Mapped[int | None]
    # False until the file store holds the content.
    is_stored: Mapped[bool] = mapped_column(default=False)
    # The record whose readers read the file. Null until the file is attached.
    owner_kind: Mapped[FileOwnerKind | None]
    owner_id: Mapped[UUID | None]
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)

    @property
    def is_image(self) -> bool:
        return self.width is not None
