from uuid import uuid4

import pytest

from tests.support.chat import list_messages, send_message
from tests.support.files import post_file, upload_file, upload_image


async def test_message_without_text_carries_its_attachment(nurse, colleague, channel_id):
    file = (await post_file(nurse, name="Nöbet listesi (Şubat).pdf")).json()

    await send_message(nurse, channel_id, "", fileId=file["id"])

    assert (await list_messages(colleague, channel_id))[0]["attachment"] == file


async def test_member_downloads_an_attachment(nurse, colleague, direct_chat_id):
    file_id = await upload_file(nurse, b"roster")

    await send_message(nurse, direct_chat_id, fileId=file_id)

    assert (await colleague.get(f"/files/{file_id}")).content == b"roster"


@pytest.mark.parametrize("variant", ["original", "thumbnail"])
async def test_admin_cannot_download_from_a_direct_chat(nurse, admin, direct_chat_id, variant):
    file_id = await upload_image(nurse)

    await send_message(nurse, direct_chat_id, fileId=file_id)

    assert (await admin.get(f"/files/{file_id}?variant={variant}")).status_code == 403


async def test_uploader_loses_the_file_with_the_membership(nurse, group_id):
    file_id = await upload_file(nurse)
    await send_message(nurse, group_id, fileId=file_id)

    await nurse.delete(f"/conversations/{group_id}/members/{nurse.id}")

    assert (await nurse.get(f"/files/{file_id}")).status_code == 403


async def test_missing_upload_is_reported_with_its_id(nurse, channel_id):
    file_id = str(uuid4())

    error = (await send_message(nurse, channel_id, fileId=file_id))["error"]

    assert (error["code"], error["params"]) == ("file_not_uploaded", {"fileId": file_id})


async def test_message_is_accepted_after_its_file_is_uploaded_again(nurse, channel_id):
    ids = {"messageId": str(uuid4()), "fileId": str(uuid4())}
    await send_message(nurse, channel_id, **ids)
    await upload_file(nurse, file_id=ids["fileId"])

    assert (await send_message(nurse, channel_id, **ids))["status"] == 200


async def test_repeated_upload_and_send_store_one_message(nurse, channel_id):
    ids = {"messageId": str(uuid4()), "fileId": await upload_file(nurse)}
    await send_message(nurse, channel_id, **ids)
    await upload_file(nurse, file_id=ids["fileId"])

    result = await send_message(nurse, channel_id, **ids)

    assert (result["status"], len(await list_messages(nurse, channel_id))) == (200, 1)


async def test_upload_of_a_colleague_cannot_be_attached(nurse, colleague, channel_id):
    result = await send_message(nurse, channel_id, fileId=await upload_file(colleague))

    assert result["error"]["code"] == "file_not_uploaded"


async def test_attachment_cannot_move_to_another_conversation(nurse, channel_id, direct_chat_id):
    file_id = await upload_file(nurse)
    await send_message(nurse, direct_chat_id, fileId=file_id)

    result = await send_message(nurse, channel_id, fileId=file_id)

    assert result["error"]["code"] == "file_not_uploaded"
