from tests.robustness.access_rules import (
    CHAT_MEMBERS,
    Rule,
)
from tests.support.chat import post_group, send_message
from tests.support.files import upload_file
from tests.support.users import get_id

RULES = [
    Rule(
        "conversation: read",
        CHAT_MEMBERS,
        operations=["getConversation", "listMessages", "downloadFile"],
        statements=[
            "SELECT 1 FROM conversations WHERE id = :conversationId",
            "SELECT 1 FROM messages WHERE conversation_id = :conversationId",
            "SELECT 1 FROM files WHERE owner_id = :conversationId",
        ],
    ),
    Rule(
        "conversation: write",
        CHAT_MEMBERS,
        operations=["message.send", "renameGroup", "addGroupMembers", "removeGroupMember"],
        statements=["UPDATE conversations SET name = 'New' WHERE id = :conversationId"],
    ),
]


async def add_records(dataset, _hospital, *, nurse, other_nurse, **_):
    conversation_id = get_id(await post_group(nurse, other_nurse))
    file_id = await upload_file(nurse)
    await send_message(nurse, conversation_id, fileId=file_id)
    dataset.add_values(conversationId=conversation_id)
    dataset.add_values("message", "conversation", "replayOutbox", recordId=conversation_id)
    dataset.add_values("downloadFile", fileId=file_id)
