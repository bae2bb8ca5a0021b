from functools import partial

from koridor.chat.conversation_queries import load_read_mark_change
from koridor.chat.deletion_service import delete_message, load_message_deletion
from koridor.chat.errors import ChatErrorCode
from koridor.chat.message_queries import load_message_change
from koridor.chat.message_service import mark_conversation_read, send_message
from koridor.chat.notification_kinds import ChatNotification
from koridor.chat.personal_data import PERSONAL_DATA
from koridor.chat.router import router
from koridor.chat.schemas import (
    MessageChange,
    MessageDeleteItem,
    MessageDeletion,
    MessageSendItem,
    ReadMarkChange,
    ReadMarkItem,
)
from koridor.core.domain import ClientEvent, Domain
from koridor.core.outbox_handlers import OutboxHandler
from koridor.sync.service import apply_outbox_item

MESSAGE_HANDLER = OutboxHandler(
    operations={MessageSendItem: send_message},
    record_type=MessageChange,
    load_record=load_message_change,
)
READ_MARK_HANDLER = OutboxHandler(
    operations={ReadMarkItem: mark_conversation_read},
    record_type=ReadMarkChange,
    load_record=load_read_mark_change,
)
DELETION_HANDLER = OutboxHandler(
    operations={MessageDeleteItem: delete_message},
    record_type=MessageDeletion,
    load_record=load_message_deletion,
)

CHAT_DOMAIN = Domain(
    routers=[router],
    error_codes=list(ChatErrorCode),
    outbox_handlers=[MESSAGE_HANDLER, READ_MARK_HANDLER, DELETION_HANDLER],
    client_events=[
        ClientEvent(
            "message:send", MessageSendItem, partial(apply_outbox_item, handler=MESSAGE_HANDLER)
        ),
        ClientEvent(
            "read:mark", ReadMarkItem, partial(apply_outbox_item, handler=READ_MARK_HANDLER)
        ),
    ],
    server_event_payloads=[MessageChange, MessageDeletion, ReadMarkChange],
    notification_kinds=list(ChatNotification),
    personal_data=PERSONAL_DATA,
)
