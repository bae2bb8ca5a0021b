"""Messages and read marks. Each arrives as an outbox item, over HTTP or the socket."""

from collections.abc import Set
from uuid import UUID, uuid4

from sqlalchemy import Integer, bindparam, exists, func, select, text, update

from koridor.chat.conversation_queries import (
    fetch_conversation_row,
    list_member_ids,
)
from koridor.chat.errors import ChatErrorCode
from koridor.chat.message_queries import get_user_message, load_message_change, serialize_messages
from koridor.chat.models import (
    Conversation,
    ConversationKind,
    ConversationMember,
    Message,
    MessageKind,
)
from koridor.chat.notification_kinds import ChatNotification
from koridor.chat.schemas import (
    ConversationMemberRead,
    MessageChange,
    MessageSendItem,
    ReadMarkChange,
    ReadMarkItem,
)
from koridor.core.actor import Actor
from koridor.core.clock import get_current_time
from koridor.core.database import Session
from koridor.core.errors import InvalidInputError
from koridor.core.outbox_handlers import EditResult
from koridor.core.pagination import select_fields
from koridor.core.prepared_query import PreparedQuery
from koridor.core.records import acquire_advisory_lock, get_record
from koridor.directory.staff_queries import require_active_staff
from koridor.files.models import FileOwnerKind
from koridor.files.service import attach_file
from koridor.notifications.service import send_notification
from koridor.realtime.events import emit_event
from koridor.realtime.rooms import get_staff_room

MEMBER_IDS = func.array_agg(ConversationMember.staff_id)
SELECT_SEND_STATE = PreparedQuery(
    select(
        Conversation.kind,
        MEMBER_IDS.label("member_ids"),
        MEMBER_IDS.filter(ConversationMember.is_muted).label("muted_ids"),
        exists().where(Message.id == bindparam("message_id")).label("is_message_id_used"),
    )
    .join(ConversationMember, ConversationMember.conversation_id == Conversation.id)
    .where(Conversation.id == bindparam("conversation_id"))
    .group_by(Conversation.id)
)
INSERT_MESSAGE = PreparedQuery(
    text("""
    INSERT INTO messages (
        id, facility_id, conversation_id, sender_id, kind, encrypted_body, file_id,
        quoted_sequence_number, mentioned_staff_ids, subject_staff_ids, sent_at
    ) VALUES (
        :id, :facility_id, :conversation_id, :sender_id, :kind, :encrypted_body, :file_id,
        :quoted_sequence_number, :mentioned_staff_ids, :subject_staff_ids, :sent_at
    )
    RETURNING *
""")
)
READ_NUMBER = func.least(bindparam("read_number", type_=Integer), Conversation.last_sequence_number)
ADVANCE_READ_MARK = PreparedQuery(
    update(ConversationMember)
    .where(
        Conversation.id == bindparam("record_id"),
        ConversationMember.conversation_id == Conversation.id,
        ConversationMember.staff_id == bindparam("actor_id"),
        ConversationMember.last_read_sequence_number < READ_NUMBER,
    )
    .values(last_read_sequence_number=READ_NUMBER, last_read_at=bindparam("read_at"))
    .returning(*select_fields(ConversationMember, ConversationMemberRead).selected_columns)
)


async def send_message(session: Session, *, actor: Actor, item: MessageSendItem) -> EditResult:
    conversation_id, payload = item.record_id, item.payload
    if not payload.body and payload.file_id is None:
        raise InvalidInputError(
            ChatErrorCode.MESSAGE_EMPTY, "a message requires body or fileId", field="body"
        )
    await acquire_conversation_lock(session, conversation_id)
    state = await fetch_conversation_row(
        session, SELECT_SEND_STATE, conversation_id, message_id=payload.message_id
    )
    # A manual retry may be a new outbox item, which the receipt does not recognise.
    if state["is_message_id_used"] and (change := await load_message_change(session, actor, item)):
        return EditResult(change)
    member_ids = set(state["member_ids"])
    # Someone who was mentioned offline may have left since.
    mentioned_ids = payload.mentioned_staff_ids & member_ids
    if state["kind"] == ConversationKind.DIRECT:
        await require_active_staff(session, staff_ids=member_ids, field="recordId")

    if payload.quoted_sequence_number is not None:
        await get_user_message(
            session, conversation_id=conversation_id, sequence_number=payload.quoted_sequence_number
        )
    if payload.file_id is not None:
        await attach_file(
            session,
            actor=actor,
            file_id=payload.file_id,
            owner_kind=FileOwnerKind.CONVERSATION,
            owner_id=conversation_id,
        )
    change = await publish_message(
        session,
        conversation_id,
        actor=actor,
        member_ids=member_ids,
        kind=MessageKind.USER,
        message_id=payload.message_id,
        body=payload.body,
        file_id=payload.file_id,
        quoted_sequence_number=payload.quoted_sequence_number,
        mentioned_staff_ids=mentioned_ids,
    )
    send_notification(
        session,
        kind=ChatNotification.MESSAGE_MENTIONED,
        actor_id=actor.id,
        record_id=conversation_id,
        recipient_ids=mentioned_ids,
        details={"sequence_number": change.message.sequence_number},
    )
    send_notification(
        session,
        kind=ChatNotification.MESSAGE_RECEIVED,
        actor_id=actor.id,
        record_id=conversation_id,
        recipient_ids=member_ids.difference(mentioned_ids, state["muted_ids"] or ()),
    )
    return EditResult(change)


async def mark_conversation_read(
    session: Session, *, actor: Actor, item: ReadMarkItem
) -> EditResult:
    """Advance the actor's read mark. It never moves back, nor past the last message."""
    rows = await session.fetch_rows(
        ADVANCE_READ_MARK,
        record_id=item.record_id,
        actor_id=actor.id,
        read_number=item.payload.sequence_number,
        read_at=item.updated_at,
    )
    if not rows:
        # Raises unless the actor is a member whose mark is already there.
        await get_record(session, Conversation, item.record_id)
        return EditResult()
    change = ReadMarkChange(
        conversation_id=item.record_id, member=ConversationMemberRead(**rows[0])
    )
    member_ids = await list_member_ids(session, conversation_id=item.record_id)
    emit_event(session, "read:mark", change, rooms=map(get_staff_room, member_ids))
    return EditResult(change)


async def acquire_conversation_lock(session: Session, conversation_id: UUID) -> None:
    """Serialise sends with group changes, so that a message reaches exactly the current members."""
    # FOR UPDATE would check membership against a snapshot taken before the lock was granted.
    await acquire_advisory_lock(session, f"conversations:{conversation_id}")


async def lock_conversation(session: Session, conversation_id: UUID) -> Conversation:
    await acquire_conversation_lock(session, conversation_id)
    return await get_record(session, Conversation, conversation_id)


async def publish_message(
    session: Session,
    conversation_id: UUID,
    *,
    actor: Actor,
    member_ids: Set[UUID],
    kind: MessageKind,
    message_id: UUID | None = None,
    body: str = "",
    file_id: UUID | None = None,
    quoted_sequence_number: int | None = None,
    mentioned_staff_ids: Set[UUID] = frozenset(),
    subject_staff_ids: Set[UUID] = frozenset(),
) -> MessageChange:
    """Append a message to a locked conversation and send it to `member_ids`."""
    rows = await session.fetch_rows(
        INSERT_MESSAGE,
        id=message_id or uuid4(),
        facility_id=actor.facility_id,
        conversation_id=conversation_id,
        sender_id=actor.id,
        kind=kind,
        encrypted_body=session.context.cipher.encrypt_text(body),
        file_id=file_id,
        quoted_sequence_number=quoted_sequence_number,
        mentioned_staff_ids=sorted(mentioned_staff_ids),
        subject_staff_ids=sorted(subject_staff_ids),
        sent_at=get_current_time(),
    )
    [message] = await serialize_messages(session, rows)
    change = MessageChange(message=message)
    emit_event(session, "message:new", change, rooms=map(get_staff_room, member_ids))
    return change
