import pytest
from sqlalchemy.exc import DBAPIError

from tests.support.chat import send_message
from tests.support.files import upload_file

CHAT_TABLES = ["conversations", "conversation_members", "messages", "files"]
INSERT_MEMBER = """
    INSERT INTO conversation_members (conversation_id, staff_id, facility_id)
    VALUES (:conversation_id, :staff_id, get_current_facility_id())
"""
INSERT_MESSAGE = """
    INSERT INTO messages (
        id, facility_id, conversation_id, sender_id, kind, encrypted_body, subject_staff_ids,
        sent_at
    ) VALUES (
        gen_random_uuid(), get_current_facility_id(), :conversation_id, :staff_id, 'user', '', '{}',
        now()
    )
"""
INSERT_DIRECT_CHAT = """
    INSERT INTO conversations (
        id, facility_id, kind, created_by, peer_id, last_sequence_number, created_at
    ) VALUES (
        gen_random_uuid(), get_current_facility_id(), 'direct', :created_by, :peer_id, 0, now()
    )
"""


@pytest.fixture
async def direct_message(nurse, direct_chat_id):
    return await send_message(nurse, direct_chat_id, fileId=await upload_file(nurse))


@pytest.mark.usefixtures("direct_message")
@pytest.mark.parametrize("table", ["messages", "files"])
async def test_member_reads_the_rows_of_a_direct_chat(colleague, table):
    assert await colleague.execute_sql(f"SELECT count(*) FROM {table}") == [(1,)]


@pytest.mark.usefixtures("direct_message")
@pytest.mark.parametrize("table", CHAT_TABLES)
async def test_admin_reads_no_rows_without_membership(admin, table):
    assert await admin.execute_sql(f"SELECT 1 FROM {table}") == []


@pytest.mark.usefixtures("direct_message")
@pytest.mark.parametrize("table", CHAT_TABLES)
async def test_admin_reads_no_rows_of_another_facility(other_facility_admin, table):
    assert await other_facility_admin.execute_sql(f"SELECT 1 FROM {table}") == []


@pytest.mark.parametrize("statement", [INSERT_MEMBER, INSERT_MESSAGE], ids=["member", "message"])
async def test_non_member_inserts_nothing(admin, group_id, statement):
    with pytest.raises(DBAPIError, match="row-level security"):
        await admin.execute_sql(statement, conversation_id=group_id, staff_id=admin.id)


@pytest.mark.usefixtures("group_id")
@pytest.mark.parametrize(
    "statement", ["UPDATE conversations SET name = 'Changed'", "DELETE FROM conversation_members"]
)
async def test_non_member_changes_nothing(admin, statement):
    assert await admin.execute_sql(statement) == 0


async def test_member_cannot_send_as_a_colleague(nurse, colleague, group_id):
    with pytest.raises(DBAPIError, match="row-level security"):
        await nurse.execute_sql(INSERT_MESSAGE, conversation_id=group_id, staff_id=colleague.id)


async def test_member_cannot_add_to_a_channel(nurse, admin, channel_id):
    with pytest.raises(DBAPIError, match="row-level security"):
        await nurse.execute_sql(INSERT_MEMBER, conversation_id=channel_id, staff_id=admin.id)


@pytest.mark.usefixtures("direct_chat_id")
async def test_member_removes_nobody_from_a_channel_or_direct_chat(nurse):
    assert await nurse.execute_sql("DELETE FROM conversation_members") == 0


@pytest.mark.usefixtures("colleague")
async def test_member_updates_only_their_own_read_mark(nurse):
    assert await nurse.execute_sql("UPDATE conversation_members SET last_read_at = now()") == 1


@pytest.mark.parametrize(
    "statement",
    [
        "DELETE FROM messages",
        "UPDATE messages SET sent_at = now()",
        "UPDATE conversations SET last_sequence_number = 9",
    ],
)
async def test_history_is_append_only(nurse, statement):
    with pytest.raises(DBAPIError, match="permission denied"):
        await nurse.execute_sql(statement)


async def test_conversation_cannot_be_created_as_a_colleague(nurse, colleague):
    with pytest.raises(DBAPIError, match="row-level security"):
        await nurse.execute_sql(INSERT_DIRECT_CHAT, created_by=colleague.id, peer_id=nurse.id)


@pytest.mark.usefixtures("direct_chat_id")
async def test_pair_cannot_have_a_second_direct_chat(nurse, colleague):
    with pytest.raises(DBAPIError, match="conversations_direct_key"):
        await colleague.execute_sql(INSERT_DIRECT_CHAT, created_by=colleague.id, peer_id=nurse.id)


async def test_sender_cannot_rewrite_a_message(nurse, channel_id):
    await send_message(nurse, channel_id)

    with pytest.raises(DBAPIError, match="row-level security"):
        await nurse.execute_sql("UPDATE messages SET encrypted_body = ''")
