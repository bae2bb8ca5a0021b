"""Message reads. Sequence numbers have no gaps, so every page is one bounded index range."""

from collections.abc import Collection, Mapping, Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import ARRAY, Integer, and_, bindparam, func, select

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
from koridor.core.conditions import UUID_ARRAY, match_id_parameter
from koridor.core.database import Session
from koridor.core.errors import CoreErrorCode, NotFoundError
from koridor.core.prepared_query import PreparedQuery
from koridor.core.records import get_record
from koridor.files.models import File
from koridor.files.schemas import FileRead
from koridor.files.service import serialize_file

# The columns of Message. A prefetch reads too many to build ORM instances.
MessageRow = dict[str, Any]

MAX_QUOTE_LENGTH = 160
# With the sender in the statement, the planner scans the sender's messages instead of the key.
SELECT_MESSAGES = PreparedQuery(
    select(Message)
    .where(match_id_parameter(Message.id, "message_ids"))
    .order_by(Message.sequence_number.desc())
)
CURSORS = (
    func.unnest(
        bindparam("conversation_ids", type_=UUID_ARRAY),
        bindparam("sequence_numbers", type_=ARRAY(Integer)),
    )
    .table_valued("conversation_id", "sequence_number")
    .render_derived()
)
SELECT_MESSAGE_RANGES = PreparedQuery(
    select(Message)
    .join(
        CURSORS,
        and_(
            Message.conversation_id == CURSORS.c.conversation_id,
            Message.sequence_number > CURSORS.c.sequence_number,
            Message.sequence_number
            <= CURSORS.c.sequence_number + bindparam("limit", type_=Integer),
        ),
    )
    .order_by(Message.sequence_number)
)
SELECT_FILES = select(File).where(match_id_parameter(File.id, "file_ids"))


async def fetch_range_rows(
    session: Session, cursors: Collection[tuple[UUID, int]], *, limit: int
) -> list[MessageRow]:
    """Return the `limit` messages that follow each (conversation id, sequence number)."""
    if not cursors:
        return []
    return await session.fetch_rows(
        SELECT_MESSAGE_RANGES,
        conversation_ids=[conversation_id for conversation_id, _ in cursors],
        sequence_numbers=[sequence_number for _, sequence_number in cursors],
        limit=limit,
    )


async def load_attachments(session: Session, rows: Sequence[MessageRow]) -> dict[UUID, FileRead]:
    file_ids = [row["file_id"] for row in rows if row["file_id"]]
    if not file_ids:
        return {}
    files = await session.scalars(SELECT_FILES, {"file_ids": file_ids})
    return {file.id: serialize_file(session, file) for file in files}


async def load_quotes(
    session: Session, rows: Sequence[MessageRow]
) -> dict[tuple[UUID, int], MessageQuote]:
    """Return the messages that `rows` quote, by conversation id and sequence number."""
    cursors = {
        (row["conversation_id"], row["quoted_sequence_number"] - 1)
        for row in rows
        if row["quoted_sequence_number"]
    }
    decrypt_text = session.context.cipher.decrypt_optional_text
    return {
        (row["conversation_id"], row["sequence_number"]): MessageQuote(
            **row, body=decrypt_text(row["encrypted_body"])[:MAX_QUOTE_LENGTH]
        )
        for row in await fetch_range_rows(session, cursors, limit=1)
    }


async def serialize_messages(session: Session, rows: Sequence[MessageRow]) -> list[MessageRead]:
    """Few messages have a file or a quote, and a join would run their policies for all."""
    attachments, quotes = await load_attachments(session, rows), await load_quotes(session, rows)
    return [
        MessageRead(
            **row,
            body=session.context.cipher.decrypt_optional_text(row["encrypted_body"]),
            attachment=attachments.get(row["file_id"]),
            quote=quotes.get((row["conversation_id"], row["quoted_sequence_number"])),
        )
        for row in rows
    ]


async def load_messages(session: Session, message_ids: Sequence[UUID]) -> list[MessageRead]:
    """Return the readable ones of `message_ids`, from the newest."""
    rows = await session.fetch_rows(SELECT_MESSAGES, message_ids=message_ids)
    return await serialize_messages(session, rows)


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
    rows = await fetch_range_rows(session, after_sequence_numbers.items(), limit=limit)
    messages: dict[UUID, list[MessageRead]] = {key: [] for key in after_sequence_numbers}
    for message in await serialize_messages(session, rows):
        messages[message.conversation_id].append(message)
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
    for message in await load_messages(session, [item.payload.message_id]):
        if (message.conversation_id, message.sender_id) == (item.record_id, actor.id):
            return MessageChange(message=message)
    return None
