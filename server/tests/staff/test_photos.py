import pytest

from tests.support.files import list_stored_paths, upload_file, upload_image


async def set_photo(user, staff_id, file_id):
    return await user.put(f"/staff/{staff_id}/photo", json={"fileId": file_id})


@pytest.fixture
async def photo_id(nurse):
    file_id = await upload_image(nurse)
    (await set_photo(nurse, nurse.id, file_id)).raise_for_status()
    return file_id


async def test_directory_lists_the_photo(nurse, colleague, photo_id):
    items = (await colleague.get_json("/staff"))["items"]

    assert {item["id"]: item["photoFileId"] for item in items} == {
        nurse.id: photo_id,
        colleague.id: None,
    }


async def test_everyone_in_the_facility_downloads_the_photo(other_department_nurse, photo_id):
    assert (await other_department_nurse.get(f"/files/{photo_id}")).status_code == 200


async def test_another_facility_cannot_download_the_photo(other_facility_admin, photo_id):
    assert (await other_facility_admin.get(f"/files/{photo_id}")).status_code == 404


async def test_new_photo_deletes_the_previous_file(context, nurse, photo_id):
    await set_photo(nurse, nurse.id, await upload_image(nurse))

    assert list_stored_paths(context, photo_id) == []


async def test_repeated_request_keeps_the_photo(nurse, photo_id):
    assert (await set_photo(nurse, nurse.id, photo_id)).json()["photoFileId"] == photo_id


@pytest.mark.usefixtures("photo_id")
async def test_admin_removes_a_photo(admin, nurse):
    assert (await set_photo(admin, nurse.id, None)).json()["photoFileId"] is None


async def test_colleague_cannot_set_the_photo(nurse, colleague):
    assert (await set_photo(colleague, nurse.id, await upload_image(colleague))).status_code == 403


async def test_document_is_rejected_as_a_photo(nurse):
    response = await set_photo(nurse, nurse.id, await upload_file(nurse))

    assert response.json()["code"] == "image_unreadable"
