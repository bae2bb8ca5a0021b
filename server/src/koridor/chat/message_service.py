"""Messages and read marks. Each arrives as an outbox item, over HTTP or the socket."""

from collections.abc import Set
from uuid import UUID, uuid4

from sqlalchemy import update

from koridor.chat.conversation_queries import list_member_ids, load_mute_flags, serialize_read_mark
from koridor.chat.errors import ChatErrorCode
from koridor.chat.message_queries import get_user_message, load_message_change, serialize_message
from koridor.chat.models import (
    Conversation,
    ConversationKind,
    ConversationMember,
    Message,
    MessageKind,
)
from koridor.chat.notification_kinds import ChatNotification
from koridor.chat.schemas import MessageChange, MessageSendItem, ReadMarkItem
from koridor.core.actor import Actor
from koridor.core.database import Session
from koridor.core.errors import InvalidInputError
from koridor.core.outbox_handlers import EditResult
from koridor.core.records import get_record, lock_record
from koridor.directory.staff_queries import require_active_staff
from koridor.files.models import File, FileOwnerKind
from koridor.files.service import attach_file
from koridor.notifications.service import send_notification
from koridor.realtime.events import emit_event
from koridor.realtime.rooms import get_staff_room


async def send_message(session: Session, *, actor: Actor, item: MessageSendItem) -> EditResult:
    payload = item.payload
    if not payload.body and payload.file_id is None:
        raise InvalidInputError(
            ChatErrorCode.MESSAGE_EMPTY, "a message requires body or fileId", field="body"
        )
    conversation = await lock_conversation(session, item.record_id)
    # A manual retry may be a new outbox item, which the receipt does not recognise.
    if await load_message_change(session, actor, item) is not None:
        return EditResult()
    mute_flags = await load_mute_flags(session, conversation_id=conversation.id)
    member_ids = mute_flags.keys()
    # Someone who was mentioned offline may have left since.
    mentioned_ids = payload.mentioned_staff_ids & member_ids
    if conversation.kind == ConversationKind.DIRECT:
        await require_active_staff(session, staff_ids=member_ids, field="recordId")

    quoted = None
    if payload.quoted_sequence_number is not None:
        quoted = await get_user_message(
            session, conversation_id=conversation.id, sequence_number=payload.quoted_sequence_number
        )
    attachment = None
    if payload.file_id is not None:
        attachment = await attach_file(
            session,
            actor=actor,
            file_id=payload.file_id,
            owner_kind=FileOwnerKind.CONVERSATION,
            owner_id=conversation.id,
        )
    change = await publish_message(
        session,
        conversation,
        actor=actor,
        member_ids=member_ids,
        kind=MessageKind.USER,
        message_id=payload.message_id,
        body=payload.body,
        attachment=attachment,
        quoted=quoted,
        mentioned_staff_ids=mentioned_ids,
    )
    send_notification(
        session,
        kind=ChatNotification.MESSAGE_MENTIONED,
        actor_id=actor.id,
        record_id=conversation.id,
        recipient_ids=mentioned_ids,
        details={"sequence_number": change.message.sequence_number},
    )
    send_notification(
        session,
        kind=ChatNotification.MESSAGE_RECEIVED,
        actor_id=actor.id,
        record_id=conversation.id,
        recipient_ids=(
            staff_id for staff_id in member_ids - mentioned_ids if not mute_flags[staff_id]
        ),
    )
    return EditResult(change)


async def mark_conversation_read(
    session: Session, *, actor: Actor, item: ReadMarkItem
) -> EditResult:
    """Advance the actor's read mark. It never moves back, nor past the last message."""
    conversation = await get_record(session, Conversation, item.record_id)
    sequence_number = min(item.payload.sequence_number, conversation.last_sequence_number)
    member = await session.scalar(
        update(ConversationMember)
        .filter_by(conversation_id=conversation.id, staff_id=actor.id)
        .where(ConversationMember.last_read_sequence_number < sequence_number)
        .values(last_read_sequence_number=sequence_number, last_read_at=item.updated_at)
        .returning(ConversationMember)
    )
    if member is not None:
        member_ids = await list_member_ids(session, conversation_id=conversation.id)
        rooms = map(get_staff_room, member_ids)
        emit_event(session, "read:mark", serialize_read_mark(member), rooms=rooms)
    return EditResult()


async def lock_conversation(session: Session, conversation_id: UUID) -> Conversation:
    """Serialise sends with group changes, so that a message reaches exactly the current members."""
    # FOR UPDATE would check membership against a snapshot taken before the lock was granted.
    return await lock_record(session, Conversation, conversation_id)


async def publish_message(
    session: Session,
    conversation: Conversation,
    *,
    actor: Actor,
    member_ids: Set[UUID],
    kind: MessageKind,
    message_id: UUID | None = None,
    body: str = "",
    attachment: File | None = None,
    quoted: Message | None = None,
    mentioned_staff_ids: Set[UUID] = frozenset(),
    subject_staff_ids: Set[UUID] = frozenset(),
) -> MessageChange:
    """Append a message to a locked conversation and send it to `member_ids`."""
    message = Message(
        id=message_id or uuid4(),
        facility_id=conversation.facility_id,
        conversation_id=conversation.id,
        sender_id=actor.id,
        kind=kind,
        encrypted_body=session.context.cipher.encrypt_text(body),
        file_id=attachment.id if attachment else None,
        quoted_sequence_number=quoted.sequence_number if quoted else None,
        mentioned_staff_ids=sorted(mentioned_staff_ids),
        subject_staff_ids=sorted(subject_staff_ids),
    )
    session.add(message)
    await session.flush()
    change = MessageChange(message=serialize_message(session, message, attachment, quoted))
    emit_event(session, "message:new", change, rooms=map(get_staff_room, member_ids))
    return change
