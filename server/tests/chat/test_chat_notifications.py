from uuid import uuid4

from tests.support.chat import send_message
from tests.support.notifications import list_inbox


async def test_recipient_gets_a_push_that_opens_the_chat(
    nurse, colleague, direct_chat_id, list_pushes
):
    await send_message(nurse, direct_chat_id)

    [push] = await list_pushes(colleague)
    assert (push.kind, push.path) == ("message_received", f"chat/{direct_chat_id}")


async def test_sender_gets_no_push(nurse, direct_chat_id, list_pushes):
    await send_message(nurse, direct_chat_id)

    assert await list_pushes(nurse) == []


async def test_push_holds_no_message_body(nurse, colleague, channel_id, list_pushes):
    await send_message(nurse, channel_id, "Pump 12 is out of use.")

    [push] = await list_pushes(colleague)
    assert "Pump 12" not in repr(push)


async def test_retried_message_is_pushed_once(nurse, colleague, channel_id, list_pushes):
    message_id = str(uuid4())

    for _ in range(2):
        await send_message(nurse, channel_id, messageId=message_id)

    assert len(await list_pushes(colleague)) == 1


async def test_new_group_member_gets_a_push(colleague, group_id, list_pushes):
    [push] = await list_pushes(colleague)

    assert (push.kind, push.path) == ("group_member_added", f"chat/{group_id}")


async def test_removed_member_is_told_in_the_inbox(nurse, colleague, group_id):
    await nurse.delete(f"/conversations/{group_id}/members/{colleague.id}")

    entry = (await list_inbox(colleague))[0]

    assert (entry["kind"], entry["isAvailable"]) == ("group_member_removed", False)


async def test_new_owner_is_told_in_the_inbox(nurse, colleague, group_id):
    await nurse.put(f"/conversations/{group_id}/owners/{colleague.id}")

    assert (await list_inbox(colleague))[0]["kind"] == "group_owner_added"
