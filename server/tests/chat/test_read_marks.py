from datetime import UTC, datetime

import pytest

from tests.support.chat import mark_read, send_message

pytestmark = pytest.mark.usefixtures("unread_messages")


@pytest.fixture
async def unread_messages(nurse, colleague, channel_id):
    """Three messages that the colleague sent after the nurse joined the channel."""
    for body in ("First", "Second", "Third"):
        await send_message(colleague, channel_id, body)


async def get_channel(user):
    [channel] = (await user.get_json("/conversations"))["items"]
    return channel


async def test_list_shows_the_last_message(nurse):
    assert (await get_channel(nurse))["lastMessage"]["body"] == "Third"


async def test_messages_of_others_are_unread(nurse):
    assert (await get_channel(nurse))["unreadCount"] == 3


async def test_own_messages_are_not_unread(colleague):
    assert (await get_channel(colleague))["unreadCount"] == 0


async def test_sending_does_not_mark_earlier_messages_read(nurse, channel_id):
    await send_message(nurse, channel_id)

    assert (await get_channel(nurse))["unreadCount"] == 3


async def test_messages_before_joining_are_not_unread(hospital):
    new_member = await hospital.create_user(department_id=hospital.department_id)

    assert (await get_channel(new_member))["unreadCount"] == 0


async def test_read_mark_lowers_the_unread_count(nurse, channel_id):
    await mark_read(nurse, channel_id, 2)

    assert (await get_channel(nurse))["unreadCount"] == 1


async def test_read_mark_never_moves_back(nurse, channel_id):
    await mark_read(nurse, channel_id, 3)

    result = await mark_read(nurse, channel_id, 1)

    assert result["record"]["member"]["lastReadSequenceNumber"] == 3


async def test_read_mark_stops_at_the_last_message(nurse, channel_id):
    result = await mark_read(nurse, channel_id, 99)

    assert result["record"]["member"]["lastReadSequenceNumber"] == 3


async def test_sender_sees_who_has_read_and_when(nurse, colleague, channel_id):
    await mark_read(nurse, channel_id, 2, updated_at=datetime(2026, 3, 2, 9, 40, tzinfo=UTC))

    assert {
        "staffId": nurse.id,
        "isOwner": False,
        "joinedSequenceNumber": 0,
        "lastReadSequenceNumber": 2,
        "lastReadAt": "2026-03-02T09:40:00Z",
    } in (await get_channel(colleague))["members"]


async def test_non_member_cannot_mark_read(admin, channel_id):
    assert (await mark_read(admin, channel_id, 1))["status"] == 403
