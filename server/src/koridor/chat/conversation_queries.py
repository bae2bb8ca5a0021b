"""Conversation reads. Row security limits every statement to the actor's conversations."""

from collections import defaultdict
from collections.abc import Sequence
from operator import getitem
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Uuid, bindparam, func, or_, select

from koridor.chat.message_queries import load_message_ranges
from koridor.chat.models import Conversation, ConversationMember, Message
from koridor.chat.schemas import (
    ConversationMemberRead,
    ConversationRead,
    ReadMarkChange,
    ReadMarkItem,
)
from koridor.core.actor import Actor
from koridor.core.conditions import match_id_parameter
from koridor.core.database import Session
from koridor.core.errors import CoreErrorCode, ForbiddenError
from koridor.core.pagination import (
    Page,
    PageQuery,
    decode_cursor,
    select_fields,
    split_page,
)
from koridor.core.prepared_query import PreparedQuery
from koridor.core.records import get_record

SELECT_MEMBERS = PreparedQuery(
    select_fields(ConversationMember, ConversationMemberRead)
    .add_columns(ConversationMember.conversation_id)
    .where(match_id_parameter(ConversationMember.conversation_id, "conversation_ids"))
    .order_by(ConversationMember.staff_id)
)
SELECT_MEMBER_IDS = PreparedQuery(
    select(func.array_agg(ConversationMember.staff_id)).filter_by(
        conversation_id=bindparam("conversation_id")
    )
)
# A phone stores 200 messages of a conversation, so older deletions cannot concern it.
MAX_DELETION_COUNT = 1000


def build_unread_count() -> ColumnElement[int]:
    """Count the messages after the read mark of the joined member."""
    read_number = func.greatest(
        ConversationMember.last_read_sequence_number, ConversationMember.joined_sequence_number
    )
    # Subtracting the actor's own messages avoids a scan of everything unread.
    own_message_count = select(func.count()).where(
        Message.sender_id == ConversationMember.staff_id,
        Message.conversation_id == Conversation.id,
        Message.sequence_number > read_number,
    )
    return Conversation.last_sequence_number - read_number - own_message_count.scalar_subquery()


def build_deleted_sequence_numbers() -> ColumnElement[list[int]]:
    return func.array(
        select(Message.sequence_number)
        .where(Message.conversation_id == Conversation.id, Message.is_deleted)
        .order_by(Message.sequence_number.desc())
        .limit(MAX_DELETION_COUNT)
        .scalar_subquery()
    )


# One statement reads `unread_count` and `last_sequence_number`, so they always agree.
CONVERSATIONS = (
    select(
        Conversation,
        ConversationMember.is_muted,
        build_unread_count().label("unread_count"),
        build_deleted_sequence_numbers().label("deleted_sequence_numbers"),
    )
    .join(ConversationMember, ConversationMember.conversation_id == Conversation.id)
    .where(ConversationMember.staff_id == bindparam("staff_id"))
)
SELECT_CONVERSATION = PreparedQuery(
    CONVERSATIONS.where(Conversation.id == bindparam("conversation_id"))
)
AFTER_ID = bindparam("after_id", type_=Uuid)
SELECT_CONVERSATION_PAGE = PreparedQuery(
    CONVERSATIONS.where(or_(AFTER_ID.is_(None), Conversation.id > AFTER_ID))
    .order_by(Conversation.id)
    .limit(bindparam("row_count"))
)


async def list_conversations(
    session: Session, *, actor: Actor, query: PageQuery
) -> Page[ConversationRead]:
    sort_columns = [Conversation.id]
    [after_id] = decode_cursor(query.cursor, sort_columns) if query.cursor else [None]
    rows = await session.fetch_rows(
        SELECT_CONVERSATION_PAGE, staff_id=actor.id, after_id=after_id, row_count=query.limit + 1
    )
    rows, cursor = split_page(rows, query, sort_columns, get_value=getitem)
    items = await serialize_conversations(session, rows)
    return Page[ConversationRead](items=items, next_cursor=cursor)


async def get_conversation(
    session: Session, *, actor: Actor, conversation_id: UUID
) -> ConversationRead:
    row = await fetch_conversation_row(
        session, SELECT_CONVERSATION, conversation_id, staff_id=actor.id
    )
    return (await serialize_conversations(session, [row]))[0]


async def fetch_conversation_row(
    session: Session, query: PreparedQuery, conversation_id: UUID, **values: object
) -> dict[str, Any]:
    """Raise 403 or 404 if `query` selects no row for `conversation_id`."""
    if rows := await session.fetch_rows(query, conversation_id=conversation_id, **values):
        return rows[0]
    await get_record(session, Conversation, conversation_id)
    # The actor joined between the two statements.
    raise ForbiddenError(
        CoreErrorCode.FORBIDDEN, f"access to conversation {conversation_id} is denied"
    )


async def serialize_conversations(
    session: Session, rows: Sequence[dict[str, Any]]
) -> list[ConversationRead]:
    cursors = {row["id"]: row["last_sequence_number"] - 1 for row in rows}
    last_messages = await load_message_ranges(session, after_sequence_numbers=cursors, limit=1)
    members = defaultdict(list)
    for member in await session.fetch_rows(SELECT_MEMBERS, conversation_ids=list(cursors)):
        members[member["conversation_id"]].append(member)
    return [
        ConversationRead(
            **row,
            members=members[row["id"]],
            last_message=next(iter(last_messages[row["id"]]), None),
        )
        for row in rows
    ]


async def list_member_ids(session: Session, *, conversation_id: UUID) -> set[UUID]:
    return set(await session.fetch_value(SELECT_MEMBER_IDS, conversation_id=conversation_id) or ())


async def load_read_mark_change(
    session: Session, actor: Actor, item: ReadMarkItem
) -> ReadMarkChange | None:
    member = await session.get(ConversationMember, (item.record_id, actor.id))
    if member is None:
        return None
    return ReadMarkChange(
        conversation_id=item.record_id, member=ConversationMemberRead.model_validate(member)
    )
