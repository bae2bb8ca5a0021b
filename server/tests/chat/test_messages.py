import asyncio
from datetime import datetime, timedelta
from uuid import uuid4

import pytest

from koridor.core.clock import get_current_time
from tests.support.chat import build_message_item, send_message


async def test_result_carries_the_stored_message(nurse, channel_id):
    message_id = str(uuid4())

    result = await send_message(nurse, channel_id, " Günaydın 👋 ", messageId=message_id)

    assert result["record"]["message"] | {"sentAt": None} == {
        "id": message_id,
        "conversationId": channel_id,
        "sequenceNumber": 1,
        "senderId": nurse.id,
        "kind": "user",
        "body": "Günaydın 👋",
        "attachment": None,
        "subjectStaffIds": [],
        "quote": None,
        "mentionedStaffIds": [],
        "isDeleted": False,
        "sentAt": None,
    }


async def test_queued_message_is_dated_by_the_server(nurse, channel_id):
    started_at = get_current_time()
    queued_at = started_at - timedelta(hours=1)

    [result] = await nurse.send_items(
        build_message_item(channel_id) | {"updatedAt": queued_at.isoformat()}
    )

    assert datetime.fromisoformat(result["record"]["message"]["sentAt"]) >= started_at


async def test_retry_as_a_new_item_returns_the_first_message(nurse, channel_id):
    message_id = str(uuid4())
    first_result = await send_message(nurse, channel_id, messageId=message_id)

    result = await send_message(nurse, channel_id, messageId=message_id)

    assert (result["status"], result["record"]) == (200, first_result["record"])


async def test_message_id_of_another_sender_is_a_conflict(nurse, colleague, channel_id):
    message_id = str(uuid4())
    await send_message(nurse, channel_id, messageId=message_id)

    result = await send_message(colleague, channel_id, messageId=message_id)

    assert (result["status"], result["record"]) == (409, None)


async def test_rejected_message_uses_no_sequence_number(nurse, colleague, channel_id):
    message_id = str(uuid4())
    await send_message(nurse, channel_id, messageId=message_id)
    await send_message(colleague, channel_id, messageId=message_id)

    result = await send_message(colleague, channel_id)

    assert result["record"]["message"]["sequenceNumber"] == 2


async def test_concurrent_messages_get_consecutive_sequence_numbers(nurse, colleague, channel_id):
    results = await asyncio.gather(
        *(send_message(user, channel_id) for user in [nurse, colleague] * 4)
    )

    sequence_numbers = sorted(result["record"]["message"]["sequenceNumber"] for result in results)
    assert sequence_numbers == [1, 2, 3, 4, 5, 6, 7, 8]


@pytest.mark.parametrize(
    ("body", "expected_code"),
    [(" \n", "message_empty"), ("a" * 4001, "invalid_input"), ("a\x00b", "invalid_input")],
    ids=["blank", "too_long", "nul"],
)
async def test_invalid_body_is_rejected(nurse, channel_id, body, expected_code):
    result = await send_message(nurse, channel_id, body)

    assert (result["status"], result["error"]["code"]) == (422, expected_code)


async def test_non_member_cannot_send(admin, channel_id):
    assert (await send_message(admin, channel_id))["status"] == 403


async def test_conversation_of_another_facility_is_not_found(other_facility_admin, channel_id):
    assert (await send_message(other_facility_admin, channel_id))["status"] == 404


async def test_database_holds_no_readable_message(hospital, nurse, channel_id):
    await send_message(nurse, channel_id, "Pump 12 is out of use.")

    [row] = await hospital.execute_owner_sql(
        "SELECT * FROM messages WHERE conversation_id = :id", id=channel_id
    )

    assert "Pump 12" not in repr(tuple(row))
