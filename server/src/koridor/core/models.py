"""ORM base classes. Models map columns only; constraints and policies live in the migrations."""

from datetime import datetime
from enum import StrEnum
from typing import Any, ClassVar
from uuid import UUID, uuid4

from sqlalchemy import DateTime, Enum, FetchedValue, Text
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlalchemy.orm import DeclarativeBase, Mapped, mapped_column


class Base(DeclarativeBase):
    type_annotation_map: ClassVar[dict[object, object]] = {
        str: Text,
        datetime: DateTime(timezone=True),
        list[str]: ARRAY(Text),
        dict[str, Any]: JSONB(none_as_null=True),
        # Native enum equality is not leakproof, so row security would disable its indexes.
        StrEnum: Enum(
            StrEnum,
            native_enum=False,
            length=None,
            values_callable=lambda members: [member.value for member in members],
        ),
    }


class FacilityRecord(Base):
    __abstract__ = True

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    facility_id: Mapped[UUID]


class VersionedRecord(FacilityRecord):
    """A record that phones edit offline and receive live."""

    __abstract__ = True

    version: Mapped[int] = mapped_column(default=1)
    updated_at: Mapped[datetime]
    field_updated_at: Mapped[dict[str, Any]] = mapped_column(default=dict)


class SearchableRecord(VersionedRecord):
    __abstract__ = True

    # The database sets exactly one of these. Only the short one fits into an index.
    short_search_text: Mapped[str | None] = mapped_column(
        server_default=FetchedValue(), deferred=True
    )
    long_search_text: Mapped[str | None] = mapped_column(
        server_default=FetchedValue(), deferred=True
    )


class HistoryEvent(FacilityRecord):
    """One entry of a record's append-only history. A scheduled job's has no actor or item."""

    __abstract__ = True

    actor_id: Mapped[UUID | None]
    outbox_item_id: Mapped[UUID | None]
    payload: Mapped[dict[str, Any]]
    at: Mapped[datetime]
