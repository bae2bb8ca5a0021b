import pytest

from koridor.chat.models import Message
from koridor.core.transactions import begin_owner_transaction
from tests.support.chat import send_message


@pytest.fixture
def insert_channel_messages(context, hospital, colleague, channel_id):
    async def insert_messages(message_count):
        async with begin_owner_transaction(context) as session:
            session.add_all(
                Message(
                    facility_id=hospital.id,
                    conversation_id=channel_id,
                    sender_id=colleague.id,
                    encrypted_body=context.cipher.encrypt_text("Noted."),
                )
                for _ in range(message_count)
            )

    return insert_messages


async def sync_messages(user, after_sequence_numbers):
    cursors = [
        {"conversationId": conversation_id, "afterSequenceNumber": sequence_number}
        for conversation_id, sequence_number in after_sequence_numbers.items()
    ]
    response = await user.post("/conversations/sync", json={"cursors": cursors})
    return response.raise_for_status().json()


def list_sequence_numbers(*pages):
    return [message["sequenceNumber"] for page in pages for message in page["messages"]]


@pytest.mark.parametrize(
    ("params", "expected_numbers", "expected_has_more"),
    [
        ({}, [4, 5], True),
        ({"beforeSequenceNumber": 4}, [2, 3], True),
        ({"beforeSequenceNumber": 3}, [1, 2], False),
        ({"beforeSequenceNumber": 2}, [1], False),
        ({"beforeSequenceNumber": 0}, [], False),
        ({"beforeSequenceNumber": 99}, [4, 5], True),
    ],
)
async def test_history_pages_backwards(
    nurse, channel_id, insert_channel_messages, params, expected_numbers, expected_has_more
):
    await insert_channel_messages(5)

    page = await nurse.get_json(f"/conversations/{channel_id}/messages", limit=2, **params)

    assert (list_sequence_numbers(page), page["hasMore"]) == (expected_numbers, expected_has_more)


async def test_300_missed_messages_leave_no_gap(nurse, channel_id, insert_channel_messages):
    await send_message(nurse, channel_id)
    await insert_channel_messages(300)

    [first_page] = await sync_messages(nurse, {channel_id: 1})
    [second_page] = await sync_messages(nurse, {channel_id: list_sequence_numbers(first_page)[-1]})

    assert (first_page["hasMore"], second_page["hasMore"]) == (True, False)
    assert list_sequence_numbers(first_page, second_page) == list(range(2, 302))


async def test_one_request_syncs_several_conversations(nurse, channel_id, direct_chat_id):
    await send_message(nurse, channel_id, "Already stored")
    await send_message(nurse, channel_id, "Channel")
    await send_message(nurse, direct_chat_id, "Direct")

    pages = await sync_messages(nurse, {channel_id: 1, direct_chat_id: 0})

    bodies = [[message["body"] for message in page["messages"]] for page in pages]
    assert bodies == [["Channel"], ["Direct"]]


async def test_non_member_syncs_no_messages(nurse, admin, direct_chat_id):
    await send_message(nurse, direct_chat_id)

    assert list_sequence_numbers(*await sync_messages(admin, {direct_chat_id: 0})) == []


async def test_non_member_cannot_read_history(admin, direct_chat_id):
    assert (await admin.get(f"/conversations/{direct_chat_id}/messages")).status_code == 403
