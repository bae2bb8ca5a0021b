from uuid import uuid4

from tests.support.users import build_item


def build_message_item(conversation_id, body="Pump 12 is out of use.", **overrides):
    payload = {"messageId": str(uuid4()), "body": body, "fileId": None, **overrides}
    return build_item("message.send", conversation_id, payload)


async def send_message(user, conversation_id, body="Pump 12 is out of use.", **overrides):
    """Send a message through the outbox and return the outbox result."""
    [result] = await user.send_items(build_message_item(conversation_id, body, **overrides))
    return result


async def mark_read(user, conversation_id, sequence_number, **options):
    payload = {"sequenceNumber": sequence_number}
    return await user.send_item("conversation.mark_read", conversation_id, payload, **options)


async def open_direct_chat(user, peer):
    """Return the id of the direct chat of `user` and `peer`."""
    response = await user.post("/conversations/direct", json={"staffId": peer.id})
    return response.raise_for_status().json()["id"]


async def post_group(user, *members, **overrides):
    body = {
        "id": str(uuid4()),
        "name": "Night team",
        "memberIds": [member.id for member in members],
    }
    return await user.post("/conversations/groups", json=body | overrides)


async def list_messages(user, conversation_id, **params):
    page = await user.get_json(f"/conversations/{conversation_id}/messages", **params)
    return page["messages"]


async def list_conversation_ids(user):
    return {conversation["id"] for conversation in (await user.get_json("/conversations"))["items"]}


async def list_member_ids(user, conversation_id):
    conversation = await user.get_json(f"/conversations/{conversation_id}")
    return {member["staffId"] for member in conversation["members"]}


async def delete_message(user, conversation_id, sequence_number=1):
    return await user.send_item(
        "message.delete", conversation_id, {"sequenceNumber": sequence_number}
    )


async def search_messages(user, conversation_id, text, **options):
    path = f"/conversations/{conversation_id}/messages/search"
    return (await user.post(path, json={"text": text, **options})).raise_for_status().json()
