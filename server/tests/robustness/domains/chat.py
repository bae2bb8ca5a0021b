from tests.robustness.access_rules import ANY_USER, CHAT_MEMBERS, EVERYONE, SELF, Rule
from tests.support.chat import post_group, send_message
from tests.support.files import upload_file
from tests.support.users import get_id

RULES = [
    Rule(
        "conversation: read",
        CHAT_MEMBERS,
        operations=[
            "getConversation",
            "listMessages",
            "downloadFile",
            "searchMessages",
            "setConversationMuted",
        ],
        statements=[
            "SELECT 1 FROM conversations WHERE id = :conversationId",
            "SELECT 1 FROM messages WHERE conversation_id = :conversationId",
            "SELECT 1 FROM files WHERE owner_id = :conversationId",
        ],
        lists={"listConversations": "conversationId"},
    ),
    Rule(
        "conversation: write",
        CHAT_MEMBERS,
        operations=["message.send", "renameGroup", "addGroupMembers"],
        statements=["UPDATE conversations SET name = 'New' WHERE id = :conversationId"],
    ),
    Rule(
        "group: manage members",
        SELF,
        operations=["removeGroupMember", "addGroupOwner"],
        statements=[
            "DELETE FROM conversation_members WHERE conversation_id = :conversationId"
            " AND staff_id <> get_current_staff_id()"
        ],
    ),
    Rule(
        "message: delete the nurse's",
        SELF,
        operations=["message.delete"],
        statements=[
            "UPDATE messages SET is_deleted = true, encrypted_body = NULL, file_id = NULL"
            " WHERE kind = 'user'"
        ],
    ),
    Rule("conversation: start", EVERYONE, operations=["createGroup"]),
    Rule(
        "conversation: start with the nurse", EVERYONE - SELF, operations=["openDirectConversation"]
    ),
    Rule(
        "conversation: mark read",
        CHAT_MEMBERS,
        operations=["conversation.mark_read"],
    ),
    Rule("own conversations: catch up", ANY_USER, operations=["syncMessages"]),
]


async def add_records(dataset, _hospital, *, nurse, other_nurse, **_):
    conversation_id = get_id(await post_group(nurse, other_nurse))
    file_id = await upload_file(nurse)
    await send_message(nurse, conversation_id, fileId=file_id)
    dataset.add_values(conversationId=conversation_id)
    dataset.add_values("message", "conversation", recordId=conversation_id)
    await send_message(nurse, conversation_id)
    dataset.add_values("message.delete", sequenceNumber=3)
    dataset.add_values("downloadFile", fileId=file_id)
