import pytest

from tests.support.chat import send_message
from tests.support.notifications import list_inbox


@pytest.fixture
async def muted_channel_id(colleague, channel_id):
    response = await colleague.put(f"/conversations/{channel_id}/mute", json={"isMuted": True})
    response.raise_for_status()
    return channel_id


async def test_reply_quotes_the_message(nurse, colleague, channel_id):
    await send_message(nurse, channel_id, "Who has the key?")

    result = await send_message(colleague, channel_id, "I do", quotedSequenceNumber=1)

    assert result["record"]["message"]["quote"]["body"] == "Who has the key?"


async def test_mention_opens_the_message_from_the_inbox(nurse, colleague, channel_id):
    await send_message(nurse, channel_id, mentionedStaffIds=[colleague.id])

    [entry] = await list_inbox(colleague)
    assert entry["path"] == f"chat/{channel_id}?sequenceNumber=1"


async def test_mention_of_a_non_member_tells_nobody(nurse, other_department_nurse, channel_id):
    await send_message(nurse, channel_id, mentionedStaffIds=[other_department_nurse.id])

    assert await list_inbox(other_department_nurse) == []


async def test_muted_conversation_pushes_no_message(
    nurse, colleague, muted_channel_id, list_pushes
):
    await send_message(nurse, muted_channel_id)

    assert await list_pushes(colleague) == []


async def test_muted_conversation_pushes_a_mention(nurse, colleague, muted_channel_id, list_pushes):
    await send_message(nurse, muted_channel_id, mentionedStaffIds=[colleague.id])

    assert [push.kind for push in await list_pushes(colleague)] == ["message_mentioned"]


async def test_muting_affects_only_the_member(nurse, muted_channel_id):
    assert (await nurse.get_json(f"/conversations/{muted_channel_id}"))["isMuted"] is False
