"""Deleting a message for everyone."""

from sqlalchemy import select

from koridor.audit.models import AuditAction
from koridor.audit.service import record_audit_event
from koridor.chat.conversation_queries import list_member_ids
from koridor.chat.message_queries import get_user_message
from koridor.chat.message_service import lock_conversation
from koridor.chat.models import Message
from koridor.chat.notification_kinds import ChatNotification
from koridor.chat.schemas import MessageDeleteItem, MessageDeletion
from koridor.core.actor import Actor
from koridor.core.database import Session
from koridor.core.errors import require_permission
from koridor.core.outbox_handlers import EditResult
from koridor.files.service import detach_file
from koridor.notifications.service import send_notification
from koridor.realtime.events import emit_event
from koridor.realtime.rooms import get_staff_room


async def delete_message(session: Session, *, actor: Actor, item: MessageDeleteItem) -> EditResult:
    """Its sender deletes a message, and so does a manager in their department's channel."""
    conversation = await lock_conversation(session, item.record_id)
    message = await get_user_message(
        session, conversation_id=conversation.id, sequence_number=item.payload.sequence_number
    )
    require_permission(
        message.sender_id == actor.id or conversation.department_id in actor.managed_department_ids,
        f"staff {actor.id} neither sent message {message.id} nor manages its channel",
    )
    deletion = serialize_deletion(message)
    if message.is_deleted:
        return EditResult(deletion)
    await clear_message(session, message)
    if message.sender_id != actor.id:
        record_audit_event(
            session,
            actor=actor,
            action=AuditAction.MESSAGE_DELETED,
            subject_staff_id=message.sender_id,
            department_id=conversation.department_id,
        )
        send_notification(
            session,
            kind=ChatNotification.MESSAGE_DELETED,
            actor_id=actor.id,
            record_id=conversation.id,
            recipient_ids=[message.sender_id],
            details={"sequence_number": message.sequence_number},
        )
    member_ids = await list_member_ids(session, conversation_id=conversation.id)
    emit_event(session, "message:delete", deletion, rooms=map(get_staff_room, member_ids))
    return EditResult(deletion)


async def clear_message(session: Session, message: Message) -> None:
    file_id = message.file_id
    message.encrypted_body = message.file_id = message.quoted_sequence_number = None
    message.mentioned_staff_ids = []
    message.is_deleted = True
    await session.flush()
    if file_id is not None:
        await detach_file(session, file_id=file_id)


def serialize_deletion(message: Message) -> MessageDeletion:
    return MessageDeletion(
        conversation_id=message.conversation_id, sequence_number=message.sequence_number
    )


async def load_message_deletion(
    session: Session, _actor: Actor, item: MessageDeleteItem
) -> MessageDeletion | None:
    message = await session.scalar(
        select(Message).filter_by(
            conversation_id=item.record_id,
            sequence_number=item.payload.sequence_number,
            is_deleted=True,
        )
    )
    return serialize_deletion(message) if message else None
