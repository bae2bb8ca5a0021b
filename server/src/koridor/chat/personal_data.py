from sqlalchemy import select

from koridor.chat.models import Conversation, ConversationMember, Message, MessageKind
from koridor.core.personal_data import (
    STAFF_ID,
    PersonalData,
    Section,
    TextSource,
    match_author_or_ids,
)

RENAMED_GROUP_IDS = select(Message.conversation_id).filter_by(
    sender_id=STAFF_ID, kind=MessageKind.GROUP_RENAMED
)

PERSONAL_DATA = PersonalData(
    sections={
        "createdConversations": Section(
            Conversation.created_by, ("id", "kind", "created_at"), is_private=True
        ),
        "conversationMemberships": Section(ConversationMember.staff_id, is_private=True),
        "sentMessages": Section(Message.sender_id, is_private=True),
    },
    text_sources=[
        TextSource(
            match_author_or_ids(Conversation.created_by, RENAMED_GROUP_IDS), [Conversation.name]
        ),
        TextSource(Message.sender_id == STAFF_ID, [Message.encrypted_body]),
    ],
)
