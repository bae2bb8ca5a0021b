import asyncio

import pytest

from tests.support.chat import (
    build_message_item,
    list_messages,
    mark_read,
    open_direct_chat,
    post_group,
    send_message,
)
from tests.support.users import build_item


async def test_member_receives_the_acknowledged_message(
    nurse, colleague, channel_id, connect_socket
):
    sender_socket, recipient_socket = await connect_socket(nurse), await connect_socket(colleague)

    acknowledgement = await sender_socket.call("message:send", build_message_item(channel_id))

    assert await recipient_socket.wait_for_event("message:new") == acknowledgement["record"]


async def test_acknowledgement_equals_the_outbox_result(nurse, channel_id, connect_socket):
    socket = await connect_socket(nurse)
    item = build_message_item(channel_id)

    acknowledgement = await socket.call("message:send", item)

    assert [acknowledgement] == await nurse.send_items(item)


async def test_resend_after_a_lost_acknowledgement_emits_once(nurse, channel_id, connect_socket):
    socket = await connect_socket(nurse)
    item = build_message_item(channel_id)
    await socket.call("message:send", item)

    await socket.call("message:send", item)

    assert len(await socket.list_events("message:new")) == 1


async def test_item_sent_over_both_transports_at_once_is_one_message(
    nurse, channel_id, connect_socket
):
    socket = await connect_socket(nurse)
    item = build_message_item(channel_id)

    await asyncio.gather(socket.call("message:send", item), nurse.send_items(item))

    assert len(await list_messages(nurse, channel_id)) == 1


@pytest.mark.parametrize(("character_count", "expected_status"), [(4000, 200), (4001, 422)])
async def test_socket_applies_the_body_limit(
    nurse, channel_id, connect_socket, character_count, expected_status
):
    socket = await connect_socket(nurse)
    item = build_message_item(channel_id, "👍" * character_count)

    assert (await socket.call("message:send", item))["status"] == expected_status


async def test_chat_created_after_connecting_is_live(nurse, technician, connect_socket):
    socket = await connect_socket(technician)

    await send_message(nurse, await open_direct_chat(nurse, technician), "Hello")

    assert (await socket.wait_for_event("message:new"))["message"]["body"] == "Hello"


async def test_admin_receives_nothing_of_a_direct_chat(
    nurse, admin, direct_chat_id, connect_socket
):
    socket = await connect_socket(admin)

    await send_message(nurse, direct_chat_id)

    assert await socket.list_events("message:new") == []


async def test_connected_nurse_receives_nothing_after_a_transfer(
    hospital, nurse, colleague, channel_id, connect_socket
):
    socket = await connect_socket(nurse)
    # Raw SQL keeps her socket connected, which the staff route would not.
    await hospital.execute_owner_sql(
        "UPDATE staff SET department_id = :department_id WHERE id = :id",
        department_id=hospital.other_department_id,
        id=nurse.id,
    )

    await send_message(colleague, channel_id)

    assert await socket.list_events("message:new") == []


async def test_removed_member_receives_no_more_messages(nurse, colleague, group_id, connect_socket):
    socket = await connect_socket(colleague)
    await nurse.delete(f"/conversations/{group_id}/members/{colleague.id}")

    await send_message(nurse, group_id)

    assert await socket.list_events("message:new") == []


async def test_removed_member_is_told_to_refetch(nurse, colleague, group_id, connect_socket):
    socket = await connect_socket(colleague)

    await nurse.delete(f"/conversations/{group_id}/members/{colleague.id}")

    assert {"topics": ["chat"]} in await socket.list_events("query:invalidate")


async def test_member_of_a_new_group_is_told_to_refetch(nurse, colleague, connect_socket):
    socket = await connect_socket(colleague)

    await post_group(nurse, colleague)

    assert {"topics": ["chat"]} in await socket.list_events("query:invalidate")


async def test_empty_recipient_list_emits_to_nobody(
    nurse, colleague, admin, group_id, connect_socket
):
    await nurse.delete(f"/conversations/{group_id}/members/{colleague.id}")
    socket = await connect_socket(admin)

    response = await nurse.delete(f"/conversations/{group_id}/members/{nurse.id}")

    assert (response.status_code, await socket.list_events("message:new")) == (204, [])


async def test_sender_receives_a_read_mark(nurse, colleague, channel_id, connect_socket):
    await send_message(nurse, channel_id)
    sender_socket, reader_socket = await connect_socket(nurse), await connect_socket(colleague)
    item = build_item("conversation.mark_read", channel_id, {"sequenceNumber": 1})

    await reader_socket.call("read:mark", item)

    member = (await sender_socket.wait_for_event("read:mark"))["member"]
    assert (member["staffId"], member["lastReadSequenceNumber"]) == (colleague.id, 1)


async def test_unchanged_read_mark_is_not_emitted(nurse, colleague, channel_id, connect_socket):
    await send_message(nurse, channel_id)
    await mark_read(colleague, channel_id, 1)
    socket = await connect_socket(nurse)

    await mark_read(colleague, channel_id, 1)

    assert await socket.list_events("read:mark") == []
