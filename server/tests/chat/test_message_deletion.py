import pytest

from tests.support.chat import delete_message, list_messages, search_messages, send_message
from tests.support.files import upload_file
from tests.support.notifications import list_inbox
from tests.support.privacy import create_completed_request, download_data_file

SECRET = "Hasan Bey, room 412"


@pytest.fixture
async def deleted_message(nurse, colleague, channel_id):
    """The nurse's first message, which the colleague quoted before the nurse deleted it."""
    await send_message(nurse, channel_id, SECRET)
    await send_message(colleague, channel_id, "On my way", quotedSequenceNumber=1)
    await delete_message(nurse, channel_id)


@pytest.mark.usefixtures("deleted_message")
async def test_deleted_message_remains_as_an_empty_line(colleague, channel_id):
    message = (await list_messages(colleague, channel_id))[0]

    assert (message["isDeleted"], message["body"]) == (True, "")


@pytest.mark.usefixtures("deleted_message")
async def test_deleted_message_is_in_no_quote(colleague, channel_id):
    quote = (await list_messages(colleague, channel_id))[1]["quote"]

    assert (quote["isDeleted"], quote["body"]) == (True, "")


@pytest.mark.usefixtures("deleted_message")
async def test_deleted_message_is_in_no_search_result(colleague, channel_id):
    assert (await search_messages(colleague, channel_id, "Hasan"))["messages"] == []


@pytest.mark.usefixtures("deleted_message")
async def test_deleted_message_is_in_no_data_export(nurse, admin):
    response = await download_data_file(
        nurse, await create_completed_request(nurse, "data", admin=admin)
    )

    assert SECRET not in response.raise_for_status().text


@pytest.mark.usefixtures("deleted_message")
async def test_conversation_lists_deletions_for_a_phone_that_was_offline(colleague, channel_id):
    conversation = await colleague.get_json(f"/conversations/{channel_id}")

    assert conversation["deletedSequenceNumbers"] == [1]


@pytest.mark.usefixtures("deleted_message")
async def test_repeated_deletion_succeeds(nurse, channel_id):
    assert (await delete_message(nurse, channel_id))["status"] == 200


async def test_deletion_removes_the_file(context, nurse, channel_id):
    file_id = await upload_file(nurse)
    await send_message(nurse, channel_id, fileId=file_id)

    await delete_message(nurse, channel_id)

    assert list(context.settings.upload_directory.glob(f"*{file_id}*")) == []


async def test_deletion_reaches_a_connected_member(nurse, colleague, channel_id, connect_socket):
    await send_message(nurse, channel_id)
    socket = await connect_socket(colleague)

    await delete_message(nurse, channel_id)

    assert (await socket.wait_for_event("message:delete"))["sequenceNumber"] == 1


async def test_deletion_by_a_manager_is_audited(admin, manager, nurse, channel_id):
    await send_message(nurse, channel_id)

    await delete_message(manager, channel_id)

    [event] = (await admin.get_json("/audit-events", actions="message_deleted"))["items"]
    assert (event["actorId"], event["subjectStaffId"]) == (manager.id, nurse.id)


async def test_deletion_by_a_manager_tells_the_sender(manager, nurse, channel_id):
    await send_message(nurse, channel_id)

    await delete_message(manager, channel_id)

    assert [entry["kind"] for entry in await list_inbox(nurse)] == ["message_deleted"]


async def test_colleague_cannot_delete_in_a_channel(nurse, colleague, channel_id):
    await send_message(nurse, channel_id)

    assert (await delete_message(colleague, channel_id))["status"] == 403
