import asyncio

from tests.support.files import list_stored_paths, upload_file, upload_image
from tests.support.maintenance import close_ticket, get_accepted_ticket, get_rejection


async def add_photo(user, ticket_id, file_id=None):
    payload = {"fileId": file_id or await upload_image(user)}
    return await user.send_item("ticket.add_photo", ticket_id, payload)


async def add_photos(user, ticket_id, *, photo_count):
    for _ in range(photo_count):
        get_accepted_ticket(await add_photo(user, ticket_id))


async def remove_photo(user, ticket_id, file_id):
    return await user.send_item("ticket.remove_photo", ticket_id, {"fileId": file_id})


async def test_sixth_photo_is_rejected(technician, ticket_id):
    await add_photos(technician, ticket_id, photo_count=5)

    assert get_rejection(await add_photo(technician, ticket_id)) == (409, "photo_limit_reached")


async def test_two_concurrent_fifth_photos_leave_five(nurse, technician, ticket_id):
    await add_photos(technician, ticket_id, photo_count=4)
    uploads = [(user, await upload_image(user)) for user in (nurse, technician)]

    results = await asyncio.gather(
        *(add_photo(user, ticket_id, file_id) for user, file_id in uploads)
    )

    assert sorted(map(get_rejection, results)) == [(200, None), (409, "photo_limit_reached")]
    assert len((await nurse.get_json(f"/tickets/{ticket_id}"))["photos"]) == 5


async def test_removed_photo_does_not_count_towards_the_limit(technician, ticket_id, photo_file_id):
    await add_photos(technician, ticket_id, photo_count=4)
    await remove_photo(technician, ticket_id, photo_file_id)

    result = await add_photo(technician, ticket_id)

    assert len(get_accepted_ticket(result)["photos"]) == 5


async def test_adding_the_same_file_again_changes_nothing(nurse, ticket_id, photo_file_id):
    result = await add_photo(nurse, ticket_id, photo_file_id)

    assert len(get_accepted_ticket(result)["photos"]) == 1


async def test_photo_by_the_reporter_increments_the_ticket_version(nurse, ticket_id):
    assert get_accepted_ticket(await add_photo(nurse, ticket_id))["version"] == 3


async def test_document_is_rejected_as_a_photo(technician, ticket_id):
    result = await add_photo(technician, ticket_id, await upload_file(technician))

    assert get_rejection(result) == (422, "image_unreadable")


async def test_upload_of_another_person_cannot_be_attached(nurse, technician, ticket_id):
    result = await add_photo(technician, ticket_id, await upload_image(nurse))

    assert get_rejection(result) == (422, "file_not_uploaded")


async def test_reader_who_is_not_the_reporter_cannot_add_a_photo(colleague, ticket_id):
    assert (await add_photo(colleague, ticket_id))["status"] == 403


async def test_closed_ticket_takes_no_photo(nurse, technician, ticket_id):
    await close_ticket(technician, ticket_id)

    assert get_rejection(await add_photo(nurse, ticket_id)) == (409, "ticket_closed")


async def test_ticket_reader_downloads_its_photo(colleague, photo_file_id):
    assert (await colleague.get(f"/files/{photo_file_id}")).status_code == 200


async def test_other_department_cannot_download_the_photo(other_department_nurse, photo_file_id):
    assert (await other_department_nurse.get(f"/files/{photo_file_id}")).status_code == 403


async def test_reporter_removes_her_own_photo(nurse, ticket_id, photo_file_id):
    result = await remove_photo(nurse, ticket_id, photo_file_id)

    assert get_accepted_ticket(result)["photos"] == []


async def test_reporter_cannot_remove_a_photo_of_the_technician(nurse, technician, ticket_id):
    file_id = await upload_image(technician)
    await add_photo(technician, ticket_id, file_id)

    assert (await remove_photo(nurse, ticket_id, file_id))["status"] == 403


async def test_removing_a_photo_deletes_its_content(context, manager, ticket_id, photo_file_id):
    await remove_photo(manager, ticket_id, photo_file_id)

    assert list_stored_paths(context, photo_file_id) == []


async def test_removing_a_removed_photo_succeeds(nurse, technician, ticket_id, photo_file_id):
    await remove_photo(technician, ticket_id, photo_file_id)

    assert (await remove_photo(nurse, ticket_id, photo_file_id))["status"] == 200
