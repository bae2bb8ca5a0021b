"""Direct chats and groups. Every member may rename a group and add people; owners remove them."""

from collections.abc import Set
from uuid import UUID

from sqlalchemy import delete, func, insert, or_, select, update

from koridor.chat.conversation_queries import get_conversation, list_member_ids
from koridor.chat.errors import ChatErrorCode
from koridor.chat.message_service import lock_conversation, publish_message
from koridor.chat.models import Conversation, ConversationKind, ConversationMember, MessageKind
from koridor.chat.notification_kinds import ChatNotification
from koridor.chat.schemas import MAX_GROUP_MEMBER_COUNT, ConversationRead, GroupCreate
from koridor.core.actor import Actor
from koridor.core.database import Session
from koridor.core.errors import (
    ConflictError,
    CoreErrorCode,
    InvalidInputError,
    NotFoundError,
    require_permission,
)
from koridor.core.records import acquire_advisory_lock
from koridor.directory.staff_queries import require_active_staff
from koridor.notifications.service import send_notification
from koridor.realtime.events import invalidate_queries
from koridor.realtime.rooms import get_staff_room
from koridor.realtime.schemas import QueryTopic


async def open_direct_conversation(
    session: Session, *, actor: Actor, peer_id: UUID
) -> ConversationRead:
    """Return the direct chat of the actor and `peer_id`, creating it if they have none."""
    if peer_id == actor.id:
        raise InvalidInputError(
            CoreErrorCode.INVALID_INPUT, f"staffId {peer_id} is the caller", field="staffId"
        )
    member_ids = {actor.id, peer_id}
    await acquire_advisory_lock(session, f"direct-chat:{min(member_ids)}:{max(member_ids)}")
    conversation = await session.scalar(
        select(Conversation)
        .join(ConversationMember, ConversationMember.conversation_id == Conversation.id)
        .where(
            ConversationMember.staff_id == actor.id,
            Conversation.kind == ConversationKind.DIRECT,
            or_(Conversation.created_by == peer_id, Conversation.peer_id == peer_id),
        )
    )
    if conversation is None:
        await require_active_staff(session, staff_ids={peer_id}, field="staffId")
        conversation = Conversation(
            facility_id=actor.facility_id,
            kind=ConversationKind.DIRECT,
            created_by=actor.id,
            peer_id=peer_id,
        )
        session.add(conversation)
        await session.flush()
        invalidate_chat_lists(session, member_ids)
    return await get_conversation(session, actor=actor, conversation_id=conversation.id)


async def create_group(session: Session, *, actor: Actor, values: GroupCreate) -> ConversationRead:
    await acquire_advisory_lock(session, f"group-creation:{values.id}")
    existing = await session.get(Conversation, values.id)
    if existing is None:
        await insert_group(session, actor, values)
    elif existing.kind != ConversationKind.GROUP or existing.created_by != actor.id:
        raise ConflictError(
            CoreErrorCode.ALREADY_EXISTS, f"id {values.id} belongs to another conversation"
        )
    return await get_conversation(session, actor=actor, conversation_id=values.id)


async def insert_group(session: Session, actor: Actor, values: GroupCreate) -> None:
    group = Conversation(
        id=values.id,
        facility_id=actor.facility_id,
        kind=ConversationKind.GROUP,
        name=values.name,
        created_by=actor.id,
    )
    session.add(group)
    await session.flush()
    member_ids = values.member_ids | {actor.id}
    require_group_size(member_ids)
    await insert_members(session, actor, group, member_ids - {actor.id})
    await publish_message(
        session,
        group.id,
        actor=actor,
        member_ids=member_ids,
        kind=MessageKind.GROUP_CREATED,
        body=values.name,
    )
    invalidate_chat_lists(session, member_ids)


async def rename_group(
    session: Session, *, actor: Actor, conversation_id: UUID, name: str
) -> ConversationRead:
    group, member_ids = await lock_group(session, conversation_id)
    if name != group.name:
        group.name = name
        await publish_message(
            session,
            group.id,
            actor=actor,
            member_ids=member_ids,
            kind=MessageKind.GROUP_RENAMED,
            body=name,
        )
        invalidate_chat_lists(session, member_ids)
    return await get_conversation(session, actor=actor, conversation_id=group.id)


async def add_group_members(
    session: Session, *, actor: Actor, conversation_id: UUID, staff_ids: Set[UUID]
) -> ConversationRead:
    group, member_ids = await lock_group(session, conversation_id)
    if added_ids := staff_ids - member_ids:
        member_ids |= added_ids
        require_group_size(member_ids)
        await insert_members(session, actor, group, added_ids)
        await publish_message(
            session,
            group.id,
            actor=actor,
            member_ids=member_ids,
            kind=MessageKind.MEMBERS_ADDED,
            subject_staff_ids=added_ids,
        )
        invalidate_chat_lists(session, member_ids)
    return await get_conversation(session, actor=actor, conversation_id=group.id)


async def remove_group_member(
    session: Session, *, actor: Actor, conversation_id: UUID, staff_id: UUID
) -> None:
    """Remove `staff_id` from the group. With the actor's own id, leave it."""
    group, member_ids = await lock_group(session, conversation_id)
    if staff_id not in member_ids:
        return
    if staff_id != actor.id:
        await require_group_owner(session, actor, group)
    # The message comes first: an actor who has left can no longer insert one.
    await publish_message(
        session,
        group.id,
        actor=actor,
        member_ids=member_ids - {staff_id},
        kind=MessageKind.MEMBER_LEFT if staff_id == actor.id else MessageKind.MEMBER_REMOVED,
        subject_staff_ids={staff_id},
    )
    await session.execute(
        delete(ConversationMember).filter_by(conversation_id=group.id, staff_id=staff_id)
    )
    notify_members(session, actor, group, ChatNotification.GROUP_MEMBER_REMOVED, {staff_id})
    invalidate_chat_lists(session, member_ids)


async def add_group_owner(
    session: Session, *, actor: Actor, conversation_id: UUID, staff_id: UUID
) -> ConversationRead:
    group, member_ids = await lock_group(session, conversation_id)
    await require_group_owner(session, actor, group)
    member = await session.get(ConversationMember, (group.id, staff_id))
    if member is None:
        raise NotFoundError(CoreErrorCode.NOT_FOUND, f"staff {staff_id} is not in group {group.id}")
    if not member.is_owner:
        await session.execute(select(func.add_group_owner(group.id, staff_id)))
        notify_members(session, actor, group, ChatNotification.GROUP_OWNER_ADDED, {staff_id})
        await publish_message(
            session,
            group.id,
            actor=actor,
            member_ids=member_ids,
            kind=MessageKind.OWNER_ADDED,
            subject_staff_ids={staff_id},
        )
        invalidate_chat_lists(session, member_ids)
    return await get_conversation(session, actor=actor, conversation_id=group.id)


async def set_conversation_muted(
    session: Session, *, actor: Actor, conversation_id: UUID, is_muted: bool
) -> ConversationRead:
    await session.execute(
        update(ConversationMember)
        .filter_by(conversation_id=conversation_id, staff_id=actor.id)
        .values(is_muted=is_muted)
    )
    invalidate_chat_lists(session, {actor.id})
    return await get_conversation(session, actor=actor, conversation_id=conversation_id)


async def require_group_owner(session: Session, actor: Actor, group: Conversation) -> None:
    member = await session.get_one(ConversationMember, (group.id, actor.id))
    require_permission(member.is_owner, f"staff {actor.id} is not an owner of group {group.id}")


async def lock_group(session: Session, conversation_id: UUID) -> tuple[Conversation, set[UUID]]:
    """Return the locked group and the ids of its members."""
    conversation = await lock_conversation(session, conversation_id)
    require_permission(
        conversation.kind == ConversationKind.GROUP,
        f"conversation {conversation_id} has kind '{conversation.kind}'; only a group can change",
    )
    return conversation, await list_member_ids(session, conversation_id=conversation_id)


async def insert_members(
    session: Session, actor: Actor, group: Conversation, staff_ids: Set[UUID]
) -> None:
    if not staff_ids:
        return
    await require_active_staff(session, staff_ids=staff_ids, field="memberIds")
    rows = [
        {"conversation_id": group.id, "staff_id": staff_id, "facility_id": group.facility_id}
        for staff_id in staff_ids
    ]
    await session.execute(insert(ConversationMember), rows)
    notify_members(session, actor, group, ChatNotification.GROUP_MEMBER_ADDED, staff_ids)


def notify_members(
    session: Session,
    actor: Actor,
    group: Conversation,
    kind: ChatNotification,
    staff_ids: Set[UUID],
) -> None:
    send_notification(
        session, kind=kind, actor_id=actor.id, record_id=group.id, recipient_ids=staff_ids
    )


def require_group_size(member_ids: Set[UUID]) -> None:
    if len(member_ids) > MAX_GROUP_MEMBER_COUNT:
        raise InvalidInputError(
            ChatErrorCode.GROUP_TOO_LARGE,
            f"member count {len(member_ids)} exceeds {MAX_GROUP_MEMBER_COUNT}",
            field="memberIds",
            maxMemberCount=MAX_GROUP_MEMBER_COUNT,
        )


def invalidate_chat_lists(session: Session, staff_ids: Set[UUID]) -> None:
    invalidate_queries(session, QueryTopic.CHAT, rooms=map(get_staff_room, staff_ids))
