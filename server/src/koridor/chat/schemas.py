from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from koridor.chat.models import ConversationKind, MessageKind
from koridor.core.schemas import ApiModel, LongText, Name
from koridor.files.schemas import FileRead
from koridor.sync.schemas import OutboxItemBase

MAX_GROUP_MEMBER_COUNT = 256
MAX_MESSAGE_PAGE_SIZE = 200

SequenceNumber = Annotated[int, Field(ge=0, le=1_000_000_000)]
MemberIds = Annotated[set[UUID], Field(min_length=1, max_length=MAX_GROUP_MEMBER_COUNT)]


class MessageQuote(ApiModel):
    """The start of the message that another one replies to."""

    sequence_number: int
    sender_id: UUID
    body: str
    is_deleted: bool


class MessageRead(ApiModel):
    id: UUID
    conversation_id: UUID
    sequence_number: int = Field(description="Starts at 1 in each conversation and has no gaps.")
    sender_id: UUID
    kind: MessageKind
    body: str = Field(description="The group's name for group_created and group_renamed.")
    attachment: FileRead | None
    subject_staff_ids: list[UUID] = Field(description="Who was added, removed or left.")
    quote: MessageQuote | None
    mentioned_staff_ids: list[UUID]
    is_deleted: bool
    sent_at: datetime


class MessageChange(ApiModel):
    """`message:new` and the outbox record of `message.send`."""

    record_type: Literal["message"] = "message"
    message: MessageRead


class MessageDeletion(ApiModel):
    """`message:delete` and the outbox record of `message.delete`."""

    record_type: Literal["message_deletion"] = "message_deletion"
    conversation_id: UUID
    sequence_number: int


class ConversationMemberRead(ApiModel):
    staff_id: UUID
    is_owner: bool
    joined_sequence_number: int
    last_read_sequence_number: int
    last_read_at: datetime | None


class ReadMarkChange(ApiModel):
    """`read:mark` from the server and the outbox record of `conversation.mark_read`."""

    record_type: Literal["read_mark"] = "read_mark"
    conversation_id: UUID
    member: ConversationMemberRead


class ConversationRead(ApiModel):
    id: UUID
    kind: ConversationKind
    department_id: UUID | None
    name: str | None = Field(description="Set for a group. The directory names the other kinds.")
    created_by: UUID | None
    created_at: datetime
    members: list[ConversationMemberRead]
    last_sequence_number: int
    last_message: MessageRead | None
    unread_count: int
    is_muted: bool
    deleted_sequence_numbers: list[int] = Field(
        description="The latest deleted messages, which a phone that was offline removes."
    )


class MessageQuery(ApiModel):
    before_sequence_number: SequenceNumber | None = None
    limit: int = Field(default=50, ge=1, le=MAX_MESSAGE_PAGE_SIZE)


class MessageCursor(ApiModel):
    conversation_id: UUID
    after_sequence_number: SequenceNumber


class MessageSyncRequest(ApiModel):
    cursors: list[MessageCursor] = Field(min_length=1, max_length=10)


class MessagePage(ApiModel):
    """Consecutive messages from the oldest. `has_more` refers to the direction of the request."""

    conversation_id: UUID
    messages: list[MessageRead]
    has_more: bool


class MessageSearch(ApiModel):
    text: Name
    before_sequence_number: SequenceNumber | None = None


class MessageSearchResult(ApiModel):
    """Matches from the newest."""

    messages: list[MessageRead]
    before_sequence_number: int | None = Field(
        description="Continues the search. Null once it has reached the first message."
    )


class ConversationMute(ApiModel):
    is_muted: bool


class DirectConversationCreate(ApiModel):
    staff_id: UUID


class GroupCreate(ApiModel):
    id: UUID = Field(description="Generated on the device. Repeating it returns the first group.")
    name: Name
    member_ids: MemberIds


class GroupUpdate(ApiModel):
    name: Name


class GroupMembersAdd(ApiModel):
    member_ids: MemberIds


class MessageCreate(ApiModel):
    message_id: UUID = Field(description="Generated on the device. A retry keeps it.")
    body: LongText
    file_id: UUID | None = None
    quoted_sequence_number: SequenceNumber | None = None
    mentioned_staff_ids: set[UUID] = Field(default_factory=set, max_length=50)


class MessageReference(ApiModel):
    sequence_number: SequenceNumber


class MessageSendItem(OutboxItemBase):
    """`record_id` is the conversation. Also the payload of `message:send`."""

    kind: Literal["message.send"]
    payload: MessageCreate


class ReadMarkItem(OutboxItemBase):
    """`record_id` is the conversation. Also the payload of `read:mark` from a client."""

    kind: Literal["conversation.mark_read"]
    payload: MessageReference


class MessageDeleteItem(OutboxItemBase):
    """`record_id` is the conversation."""

    kind: Literal["message.delete"]
    payload: MessageReference
