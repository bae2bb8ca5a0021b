from uuid import uuid4

import pytest

from tests.support.announcements import (
    build_content,
    confirm_announcement,
    get_confirmations,
    post_announcement,
    publish_announcement,
)
from tests.support.files import upload_file
from tests.support.notifications import list_inbox


async def list_inbox_kinds(user):
    return [entry["kind"] for entry in await list_inbox(user)]


async def test_repeated_publication_notifies_once(admin, nurse):
    announcement_id = str(uuid4())

    for _ in range(2):
        await publish_announcement(admin, id=announcement_id)

    assert await list_inbox_kinds(nurse) == ["announcement_published"]


async def test_past_end_date_is_a_field_error(admin):
    response = await post_announcement(admin, endDate="2020-01-01")

    assert response.json()["params"] == {"field": "endDate"}


async def test_confirmation_reaches_the_author(path, manager, nurse, colleague):
    await confirm_announcement(nurse, path)

    assert await get_confirmations(manager, path) == {nurse.id: True, colleague.id: False}


async def test_correction_asks_for_confirmation_again(path, manager, nurse):
    await confirm_announcement(nurse, path)

    await manager.put(path, json=build_content(body="Use cylinders on Friday."))

    assert (await get_confirmations(manager, path))[nurse.id] is False


async def test_repeated_correction_notifies_once(path, manager, nurse):
    for _ in range(2):
        await manager.put(path, json=build_content(title="Oxygen work"))

    assert await list_inbox_kinds(nurse) == ["announcement_corrected", "announcement_published"]


async def test_late_confirmation_does_not_cover_a_corrected_text(path, manager, nurse):
    await manager.put(path, json=build_content(body="Use cylinders on Friday."))

    result = await confirm_announcement(nurse, path, revision=1)

    assert (result["record"]["confirmedRevision"], result["record"]["revision"]) == (1, 2)


async def test_confirmation_that_arrives_after_the_end_date_counts(
    path, end_announcements, manager, nurse
):
    await end_announcements()

    await confirm_announcement(nurse, path)

    assert (await get_confirmations(manager, path))[nurse.id] is True


async def test_reminder_skips_those_who_confirmed(path, manager, nurse):
    await confirm_announcement(nurse, path)

    await manager.post(f"{path}/remind")

    assert await list_inbox_kinds(nurse) == ["announcement_published"]


async def test_repeated_reminder_is_sent_once(path, manager, nurse):
    for _ in range(2):
        await manager.post(f"{path}/remind")

    assert await list_inbox_kinds(nurse) == ["announcement_reminder", "announcement_published"]


async def test_withdrawn_announcement_is_no_longer_active(path, manager, nurse):
    await manager.post(f"{path}/withdraw")

    assert await nurse.get_json("/announcements/active") == []


async def test_withdrawal_by_an_admin_tells_the_author(path, admin, manager):
    await admin.post(f"{path}/withdraw")

    assert await list_inbox_kinds(manager) == ["announcement_withdrawn"]


async def test_ended_announcement_cannot_be_corrected(path, end_announcements, manager):
    await end_announcements()

    response = await manager.put(path, json=build_content(title="New"))

    assert response.json()["code"] == "announcement_closed"


@pytest.mark.parametrize(("roles", "expected_status"), [(["staff"], 200), (["manager"], 403)])
async def test_only_the_audience_reads_an_attachment(admin, nurse, roles, expected_status):
    file_id = await upload_file(admin)
    await publish_announcement(admin, roles=roles, fileIds=[file_id])

    assert (await nurse.get(f"/files/{file_id}")).status_code == expected_status


async def test_export_lists_each_recipient_with_their_status(path, manager, nurse):
    await confirm_announcement(nurse, path)

    response = await manager.get(f"{path}/export", params={"language": "en"})

    statuses = [line.split(",")[2] for line in response.text.splitlines()[2:]]
    assert sorted(statuses) == ['"Confirmed"', '"Not confirmed"']
