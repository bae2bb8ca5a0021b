"""Conversation reads. Row security limits every statement to the actor's conversations."""

from collections import defaultdict
from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, Select, bindparam, func, select
from sqlalchemy.orm import with_expression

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
from koridor.core.pagination import Page, PageQuery, fetch_page, select_fields
from koridor.core.records import get_record

SELECT_MEMBERS = (
    select_fields(ConversationMember, ConversationMemberRead)
    .add_columns(ConversationMember.conversation_id)
    .where(match_id_parameter(ConversationMember.conversation_id, "conversation_ids"))
    .order_by(ConversationMember.staff_id)
)
SELECT_MEMBER_IDS = select(ConversationMember.staff_id, ConversationMember.is_muted).filter_by(
    conversation_id=bindparam("conversation_id")
)


def select_conversations(actor: Actor) -> Select[Conversation]:
    """The join repeats the policy, so that the plan starts from the actor's memberships."""
    return (
        select(Conversation)
        .join(ConversationMember, ConversationMember.conversation_id == Conversation.id)
        .where(ConversationMember.staff_id == actor.id)
    )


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


# A phone stores 200 messages of a conversation, so older deletions cannot concern it.
MAX_DELETION_COUNT = 1000
DELETED_SEQUENCE_NUMBERS = (
    select(Message.sequence_number)
    .where(Message.conversation_id == Conversation.id, Message.is_deleted)
    .order_by(Message.sequence_number.desc())
    .limit(MAX_DELETION_COUNT)
)
WITH_MEMBER_STATE = (
    with_expression(Conversation.unread_count, build_unread_count()),
    with_expression(Conversation.is_muted, ConversationMember.is_muted),
    with_expression(
        Conversation.deleted_sequence_numbers,
        func.array(DELETED_SEQUENCE_NUMBERS.scalar_subquery()),
    ),
)


def select_conversations_with_unread_count(actor: Actor) -> Select[Conversation]:
    """One statement reads `unread_count` and `last_sequence_number`, so they always agree."""
    return (
        select_conversations(actor)
        .options(*WITH_MEMBER_STATE)
        .execution_options(populate_existing=True)
    )


async def list_conversations(
    session: Session, *, actor: Actor, query: PageQuery
) -> Page[ConversationRead]:
    statement = select_conversations_with_unread_count(actor)
    rows, cursor = await fetch_page(session, statement, query=query, sort_columns=[Conversation.id])
    items = await serialize_conversations(session, rows)
    return Page[ConversationRead](items=items, next_cursor=cursor)


async def get_conversation(
    session: Session, *, actor: Actor, conversation_id: UUID
) -> ConversationRead:
    conversation = await session.scalar(
        select_conversations_with_unread_count(actor).where(Conversation.id == conversation_id)
    )
    # get_record tells a hidden conversation from an absent one.
    conversation = conversation or await get_record(session, Conversation, conversation_id)
    return (await serialize_conversations(session, [conversation]))[0]


async def serialize_conversations(
    session: Session, conversations: Sequence[Conversation]
) -> list[ConversationRead]:
    members = await load_members(session, [conversation.id for conversation in conversations])
    last_messages = await load_message_ranges(
        session,
        after_sequence_numbers={
            conversation.id: conversation.last_sequence_number - 1 for conversation in conversations
        },
        limit=1,
    )
    return [
        ConversationRead(
            id=conversation.id,
            kind=conversation.kind,
            department_id=conversation.department_id,
            name=conversation.name,
            created_by=conversation.created_by,
            created_at=conversation.created_at,
            members=members[conversation.id],
            last_sequence_number=conversation.last_sequence_number,
            last_message=next(iter(last_messages[conversation.id]), None),
            unread_count=conversation.unread_count,
            is_muted=conversation.is_muted,
            deleted_sequence_numbers=conversation.deleted_sequence_numbers,
        )
        for conversation in conversations
    ]


async def load_members(
    session: Session, conversation_ids: Sequence[UUID]
) -> dict[UUID, list[ConversationMemberRead]]:
    members = defaultdict(list)
    for row in await session.execute(SELECT_MEMBERS, {"conversation_ids": conversation_ids}):
        members[row.conversation_id].append(ConversationMemberRead.model_validate(row._asdict()))
    return members


async def list_member_ids(session: Session, *, conversation_id: UUID) -> set[UUID]:
    return set(await session.scalars(SELECT_MEMBER_IDS, {"conversation_id": conversation_id}))


async def load_mute_flags(session: Session, *, conversation_id: UUID) -> dict[UUID, bool]:
    """Return, by staff id, whether each member has muted the conversation."""
    rows = await session.execute(SELECT_MEMBER_IDS, {"conversation_id": conversation_id})
    return {row.staff_id: row.is_muted for row in rows}


def serialize_read_mark(member: ConversationMember) -> ReadMarkChange:
    return ReadMarkChange(
        conversation_id=member.conversation_id, member=ConversationMemberRead.model_validate(member)
    )


async def load_read_mark_change(
    session: Session, actor: Actor, item: ReadMarkItem
) -> ReadMarkChange | None:
    member = await session.get(ConversationMember, (item.record_id, actor.id))
    return serialize_read_mark(member) if member else None
