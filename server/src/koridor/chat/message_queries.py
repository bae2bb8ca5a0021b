"""Message reads. Sequence numbers have no gaps, so every page is one bounded index range."""

from collections.abc import Mapping
from uuid import UUID

from sqlalchemy import ARRAY, Integer, and_, bindparam, func, select
from sqlalchemy.orm import Bundle, aliased

from koridor.chat.models import Conversation, Message, MessageKind
from koridor.chat.schemas import (
    MAX_MESSAGE_PAGE_SIZE,
    MessageChange,
    MessagePage,
    MessageQuery,
    MessageQuote,
    MessageRead,
    MessageSendItem,
    MessageSyncRequest,
)
from koridor.core.actor import Actor
from koridor.core.conditions import UUID_ARRAY
from koridor.core.database import Session
from koridor.core.errors import CoreErrorCode, NotFoundError
from koridor.core.records import get_record
from koridor.files.models import File
from koridor.files.service import serialize_file

# Plain rows with the attributes of Message. A prefetch reads too many to build ORM instances.
MESSAGE_COLUMNS: Bundle[Message] = Bundle("message", *Message.__table__.columns)
QUOTED = aliased(Message)
QUOTE_COLUMNS: Bundle[Message] = Bundle(
    "quoted", QUOTED.sequence_number, QUOTED.sender_id, QUOTED.encrypted_body, QUOTED.is_deleted
)
MAX_QUOTE_LENGTH = 160
SELECT_MESSAGES = (
    select(MESSAGE_COLUMNS, File, QUOTE_COLUMNS)
    .select_from(Message)
    .outerjoin(File, File.id == Message.file_id)
    .outerjoin(
        QUOTED,
        and_(
            QUOTED.conversation_id == Message.conversation_id,
            QUOTED.sequence_number == Message.quoted_sequence_number,
        ),
    )
)
# With the sender in the statement, the planner scans the sender's messages instead of the key.
SELECT_MESSAGE = SELECT_MESSAGES.where(Message.id == bindparam("message_id"))
CURSORS = (
    func.unnest(
        bindparam("conversation_ids", type_=UUID_ARRAY),
        bindparam("sequence_numbers", type_=ARRAY(Integer)),
    )
    .table_valued("conversation_id", "sequence_number")
    .render_derived()
)
SELECT_MESSAGE_RANGES = SELECT_MESSAGES.join(
    CURSORS,
    and_(
        Message.conversation_id == CURSORS.c.conversation_id,
        Message.sequence_number > CURSORS.c.sequence_number,
        Message.sequence_number <= CURSORS.c.sequence_number + bindparam("limit", type_=Integer),
    ),
).order_by(Message.sequence_number)


def serialize_quote(session: Session, quoted: Message) -> MessageQuote:
    body = session.context.cipher.decrypt_optional_text(quoted.encrypted_body)
    return MessageQuote(
        sequence_number=quoted.sequence_number,
        sender_id=quoted.sender_id,
        body=body[:MAX_QUOTE_LENGTH],
        is_deleted=quoted.is_deleted,
    )


def serialize_message(
    session: Session, message: Message, file: File | None, quoted: Message | None
) -> MessageRead:
    return MessageRead(
        id=message.id,
        conversation_id=message.conversation_id,
        sequence_number=message.sequence_number,
        sender_id=message.sender_id,
        kind=message.kind,
        body=session.context.cipher.decrypt_optional_text(message.encrypted_body),
        attachment=serialize_file(session, file) if file else None,
        subject_staff_ids=message.subject_staff_ids,
        quote=serialize_quote(session, quoted) if quoted and quoted.sender_id else None,
        mentioned_staff_ids=message.mentioned_staff_ids,
        is_deleted=message.is_deleted,
        sent_at=message.sent_at,
    )


async def get_user_message(
    session: Session, *, conversation_id: UUID, sequence_number: int
) -> Message:
    message = await session.scalar(
        select(Message).filter_by(
            conversation_id=conversation_id, sequence_number=sequence_number, kind=MessageKind.USER
        )
    )
    if message is None:
        raise NotFoundError(
            CoreErrorCode.NOT_FOUND,
            f"conversation {conversation_id} has no user message {sequence_number}",
        )
    return message


async def load_message_ranges(
    session: Session, *, after_sequence_numbers: Mapping[UUID, int], limit: int
) -> dict[UUID, list[MessageRead]]:
    """Return, by conversation id, the `limit` messages that follow each sequence number."""
    parameters = {
        "conversation_ids": list(after_sequence_numbers.keys()),
        "sequence_numbers": list(after_sequence_numbers.values()),
        "limit": limit,
    }
    messages: dict[UUID, list[MessageRead]] = {key: [] for key in after_sequence_numbers}
    for message, file, quoted in await session.execute(SELECT_MESSAGE_RANGES, parameters):
        messages[message.conversation_id].append(serialize_message(session, message, file, quoted))
    return messages


async def list_messages(
    session: Session, *, conversation_id: UUID, query: MessageQuery
) -> MessagePage:
    """Return the messages that precede `query.before_sequence_number`, or the newest ones."""
    conversation = await get_record(session, Conversation, conversation_id)
    last_number = conversation.last_sequence_number
    if query.before_sequence_number is not None:
        last_number = min(last_number, query.before_sequence_number - 1)
    after_number = max(0, last_number - query.limit)
    messages = await load_message_ranges(
        session,
        after_sequence_numbers={conversation_id: after_number},
        limit=last_number - after_number,
    )
    return MessagePage(
        conversation_id=conversation_id,
        messages=messages[conversation_id],
        has_more=after_number > 0,
    )


async def sync_messages(session: Session, *, request: MessageSyncRequest) -> list[MessagePage]:
    """Return the messages that follow each cursor. A hidden conversation's page is empty."""
    messages_by_conversation = await load_message_ranges(
        session,
        after_sequence_numbers={
            cursor.conversation_id: cursor.after_sequence_number for cursor in request.cursors
        },
        limit=MAX_MESSAGE_PAGE_SIZE + 1,
    )
    return [
        MessagePage(
            conversation_id=conversation_id,
            messages=messages[:MAX_MESSAGE_PAGE_SIZE],
            has_more=len(messages) > MAX_MESSAGE_PAGE_SIZE,
        )
        for conversation_id, messages in messages_by_conversation.items()
    ]


async def load_message_change(
    session: Session, actor: Actor, item: MessageSendItem
) -> MessageChange | None:
    parameters = {"message_id": item.payload.message_id}
    row = (await session.execute(SELECT_MESSAGE, parameters)).one_or_none()
    if row is None:
        return None
    message = serialize_message(session, *row)
    is_same_send = (message.conversation_id, message.sender_id) == (item.record_id, actor.id)
    return MessageChange(message=message) if is_same_send else None
