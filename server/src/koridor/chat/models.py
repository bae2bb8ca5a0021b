from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ARRAY, FetchedValue, Uuid
from sqlalchemy.orm import Mapped, mapped_column

from koridor.core.clock import get_current_time
from koridor.core.models import Base, FacilityRecord


class ConversationKind(StrEnum):
    DEPARTMENT = auto()
    GROUP = auto()
    DIRECT = auto()


class MessageKind(StrEnum):
    """Every kind except USER records a change that the sender made to a group."""

    USER = auto()
    GROUP_CREATED = auto()
    GROUP_RENAMED = auto()
    MEMBERS_ADDED = auto()
    MEMBER_REMOVED = auto()
    MEMBER_LEFT = auto()
    OWNER_ADDED = auto()


class Conversation(FacilityRecord):
    __tablename__ = "conversations"

    kind: Mapped[ConversationKind]
    department_id: Mapped[UUID | None]
    name: Mapped[str | None]
    created_by: Mapped[UUID | None]
    # The member of a direct chat who did not create it.
    peer_id: Mapped[UUID | None]
    last_sequence_number: Mapped[int] = mapped_column(default=0)
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)


class ConversationMember(Base):
    """A membership and its read mark. Triggers maintain the rows of department channels."""

    __tablename__ = "conversation_members"

    conversation_id: Mapped[UUID] = mapped_column(primary_key=True)
    staff_id: Mapped[UUID] = mapped_column(primary_key=True)
    facility_id: Mapped[UUID]
    # Messages up to this number precede the membership: readable, but never counted as unread.
    joined_sequence_number: Mapped[int] = mapped_column(server_default=FetchedValue())
    last_read_sequence_number: Mapped[int] = mapped_column(server_default=FetchedValue())
    last_read_at: Mapped[datetime | None]
    # Triggers keep an active owner in every group.
    is_owner: Mapped[bool] = mapped_column(server_default=FetchedValue())
    is_muted: Mapped[bool] = mapped_column(server_default=FetchedValue())


class Message(FacilityRecord):
    __tablename__ = "messages"

    conversation_id: Mapped[UUID]
    sequence_number: Mapped[int] = mapped_column(server_default=FetchedValue())
    sender_id: Mapped[UUID]
    kind: Mapped[MessageKind] = mapped_column(default=MessageKind.USER)
    encrypted_body: Mapped[bytes | None]
    file_id: Mapped[UUID | None]
    subject_staff_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid), default=list)
    quoted_sequence_number: Mapped[int | None]
    mentioned_staff_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid), default=list)
    # A deleted message keeps only its sender, time and sequence number.
    is_deleted: Mapped[bool] = mapped_column(default=False)
    sent_at: Mapped[datetime] = mapped_column(default=get_current_time)
