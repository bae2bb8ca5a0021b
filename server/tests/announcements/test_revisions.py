import pytest

from tests.support.announcements import (
    build_content,
    confirm_announcement,
    publish_announcement,
)
from tests.support.files import upload_file
from tests.support.privacy import create_completed_request, download_data_file

FIRST_BODY = "Use cylinders on Thursday."


async def correct_announcement(editor, path, body="Use cylinders on Friday.", **overrides):
    return await editor.put(path, json=build_content(body=body, **overrides))


async def list_revision_values(user, path, field):
    return [item[field] for item in (await user.get_json(f"{path}/revisions"))["items"]]


async def test_author_reads_every_replaced_text_from_the_newest(path, manager):
    await correct_announcement(manager, path, "Second")
    await correct_announcement(manager, path, "Third")

    assert await list_revision_values(manager, path, "body") == ["Second", FIRST_BODY]


async def test_revision_names_who_wrote_it(path, admin, manager):
    await correct_announcement(admin, path, "Second")
    await correct_announcement(manager, path, "Third")

    assert await list_revision_values(manager, path, "authorId") == [admin.id, manager.id]


async def test_new_end_date_or_urgency_adds_no_revision(path, manager):
    response = await correct_announcement(manager, path, FIRST_BODY, isUrgent=True)

    assert response.json()["earlierRevisionCount"] == 0


async def test_recipient_reads_only_the_texts_that_they_confirmed(path, manager, nurse):
    await confirm_announcement(nurse, path)

    await correct_announcement(manager, path, "Second")
    await correct_announcement(manager, path, "Third")

    assert await list_revision_values(nurse, path, "body") == [FIRST_BODY]
    assert (await nurse.get_json(path))["earlierRevisionCount"] == 1


async def test_only_editors_see_how_many_confirmed_a_revision(path, manager, nurse, colleague):
    for user in (nurse, colleague):
        await confirm_announcement(user, path)

    await correct_announcement(manager, path)

    assert [
        await list_revision_values(user, path, "confirmationCount") for user in (manager, nurse)
    ] == [[2], [None]]


@pytest.mark.parametrize("revisions", [(1, 2), (2, 1), (1, 2, 1)])
async def test_export_keeps_each_confirmation_in_any_order(path, manager, nurse, revisions):
    await correct_announcement(manager, path)
    for revision in revisions:
        await confirm_announcement(nurse, path, revision=revision)

    response = await manager.get(f"{path}/export", params={"language": "en"})

    statuses = [line.split(",")[2] for line in response.text.splitlines()[2:]]
    assert sorted(statuses) == [
        '"Confirmed before the correction"',
        '"Confirmed"',
        '"Not confirmed"',
    ]


async def test_correction_of_an_outdated_revision_is_rejected(path, admin, manager):
    await correct_announcement(admin, path, "By the admin", revision=1)

    response = await correct_announcement(manager, path, "By the manager", revision=1)

    assert (response.status_code, response.json()["code"]) == (409, "announcement_changed")


async def test_repeated_correction_returns_the_first_result(path, manager):
    responses = [await correct_announcement(manager, path, revision=1) for _ in range(2)]

    assert [response.json()["revision"] for response in responses] == [2, 2]


async def test_each_revision_keeps_its_attachments(admin):
    first_id, second_id = await upload_file(admin), await upload_file(admin)
    path = await publish_announcement(admin, fileIds=[first_id])
    await correct_announcement(admin, path, fileIds=[second_id])

    response = await correct_announcement(admin, path)

    attachments = await list_revision_values(admin, path, "attachments")
    assert [[file["id"] for file in files] for files in attachments] == [[second_id], [first_id]]
    assert response.json()["attachments"] == []


async def test_removed_attachment_stays_with_editors_and_those_who_confirmed_it(
    admin, nurse, colleague
):
    file_id = await upload_file(admin)
    path = await publish_announcement(admin, fileIds=[file_id])
    await confirm_announcement(nurse, path)

    await correct_announcement(admin, path)

    responses = [await user.get(f"/files/{file_id}") for user in (admin, nurse, colleague)]
    assert [response.status_code for response in responses] == [200, 200, 403]


async def test_erasure_redacts_a_replaced_text(hospital, admin):
    person = await hospital.create_user(department_id=None, full_name="Işıl Öztürk")
    path = await publish_announcement(admin, body="Ask Işıl Öztürk.")
    await correct_announcement(admin, path)

    await create_completed_request(person, "deletion", admin=admin)

    assert await list_revision_values(admin, path, "body") == ["Ask …."]


async def test_data_file_holds_the_authors_replaced_text(path, admin, manager):
    await correct_announcement(admin, path)
    request_id = await create_completed_request(manager, "data", admin=admin)

    sections = (await download_data_file(manager, request_id)).json()["sections"]

    assert [row["body"] for row in sections["replacedAnnouncementTexts"]] == [FIRST_BODY]
