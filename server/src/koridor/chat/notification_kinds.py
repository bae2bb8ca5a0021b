from sqlalchemy import Executable, func, select

from koridor.chat.models import Conversation
from koridor.core.notification_kinds import (
    ANY_RECORD_ID,
    NotificationCategory,
    NotificationKind,
    Subject,
    Target,
)
from koridor.core.translation import Translation
from koridor.directory.models import Department


def select_named_conversations() -> Executable:
    name = func.coalesce(Conversation.name, Department.name)
    return (
        select(Conversation.id, name.label("name"))
        .outerjoin(Department, Department.id == Conversation.department_id)
        .where(Conversation.id == ANY_RECORD_ID, name.is_not(None))
    )


SUBJECT = Subject(Translation("Yeni mesaj", "New message"), select_named_conversations())
# The chat list has its own unread counts.
CONVERSATION = Target(NotificationCategory.CHAT, SUBJECT, "chat/{record_id}", is_stored=False)
MESSAGE = Target(
    NotificationCategory.CHAT, SUBJECT, "chat/{record_id}?sequenceNumber={sequence_number}"
)
GROUP = Target(
    NotificationCategory.CHAT,
    Subject(Translation("Grup sohbeti", "Group chat"), select_named_conversations()),
    "chat/{record_id}",
)


class ChatNotification(NotificationKind):
    MESSAGE_RECEIVED = CONVERSATION, "{actor} bir mesaj gönderdi.", "{actor} sent a message."
    MESSAGE_MENTIONED = MESSAGE, "{actor} bir mesajda sizden bahsetti.", "{actor} mentioned you."
    MESSAGE_DELETED = (
        MESSAGE,
        "{actor} bir mesajınızı sildi.",
        "{actor} deleted a message of yours.",
    )
    GROUP_MEMBER_ADDED = (
        GROUP,
        "{actor} sizi gruba ekledi.",
        "{actor} added you to the group.",
    )
    GROUP_MEMBER_REMOVED = (
        GROUP,
        "{actor} sizi gruptan çıkardı.",
        "{actor} removed you from the group.",
    )
    GROUP_OWNER_ADDED = (
        GROUP,
        "{actor} sizi grup sahibi yaptı.",
        "{actor} made you an owner of the group.",
    )
