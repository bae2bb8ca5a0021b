import pytest

from koridor.chat import message_search
from tests.support.chat import search_messages, send_message
from tests.support.files import upload_file


def list_numbers(result):
    return [message["sequenceNumber"] for message in result["messages"]]


@pytest.fixture
async def history(nurse, channel_id, monkeypatch):
    """Seven messages, of which the odd ones match "ilac", read in batches of two."""
    monkeypatch.setattr(message_search, "BATCH_SIZE", 2)
    for number in range(1, 8):
        await send_message(nurse, channel_id, "İLAÇ sayımı" if number % 2 else "Tamam")


@pytest.mark.usefixtures("history")
async def test_search_reaches_the_first_message(nurse, channel_id):
    result = await search_messages(nurse, channel_id, "ilac")

    assert (list_numbers(result), result["beforeSequenceNumber"]) == ([7, 5, 3, 1], None)


@pytest.mark.usefixtures("history")
@pytest.mark.parametrize("limit_name", ["MAX_MATCH_COUNT", "MAX_SCANNED_COUNT"])
async def test_search_continues_after_a_limit(nurse, channel_id, monkeypatch, limit_name):
    monkeypatch.setattr(message_search, limit_name, 3)
    first = await search_messages(nurse, channel_id, "ilac")

    second = await search_messages(
        nurse, channel_id, "ilac", beforeSequenceNumber=first["beforeSequenceNumber"]
    )

    assert list_numbers(first) + list_numbers(second) == [7, 5, 3, 1]


async def test_search_matches_a_file_name(nurse, channel_id):
    await send_message(nurse, channel_id, "", fileId=await upload_file(nurse, name="Nöbet.pdf"))

    assert list_numbers(await search_messages(nurse, channel_id, "nobet")) == [1]
