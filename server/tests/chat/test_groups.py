from uuid import uuid4

from tests.support.chat import (
    list_conversation_ids,
    list_member_ids,
    list_messages,
    post_group,
    send_message,
)


async def add_members(user, group_id, *staff_ids):
    return await user.post(f"/conversations/{group_id}/members", json={"memberIds": staff_ids})


async def describe_last_message(user, group_id):
    message = (await list_messages(user, group_id))[-1]
    return message["kind"], message["body"], message["subjectStaffIds"]


async def test_group_includes_its_creator(nurse, colleague, group_id):
    assert await list_member_ids(nurse, group_id) == {nurse.id, colleague.id}


async def test_new_group_starts_with_its_creation_message(nurse, colleague):
    message = (await post_group(nurse, colleague, name="Eğitim")).json()["lastMessage"]

    assert (message["kind"], message["body"]) == ("group_created", "Eğitim")


async def test_repeated_creation_returns_the_first_group(nurse, colleague, group_id):
    group = (await post_group(nurse, colleague, id=group_id)).json()

    assert (group["id"], group["lastSequenceNumber"]) == (group_id, 1)


async def test_id_of_a_hidden_group_is_a_conflict(admin, nurse, group_id):
    assert (await post_group(admin, nurse, id=group_id)).status_code == 409


async def test_id_of_a_channel_is_a_conflict(nurse, colleague, channel_id):
    assert (await post_group(nurse, colleague, id=channel_id)).status_code == 409


async def test_blank_name_is_rejected(nurse, colleague):
    assert (await post_group(nurse, colleague, name=" ")).json()["params"] == {"field": "name"}


async def test_deactivated_person_cannot_be_a_new_member(hospital, nurse, colleague):
    await hospital.deactivate_user(colleague)

    assert (await post_group(nurse, colleague)).json()["code"] == "staff_inactive"


async def test_member_renames_the_group(colleague, group_id):
    response = await colleague.patch(f"/conversations/{group_id}", json={"name": "Day team"})

    assert response.json()["name"] == "Day team"


async def test_history_records_a_rename(nurse, group_id):
    await nurse.patch(f"/conversations/{group_id}", json={"name": "Day team"})

    assert await describe_last_message(nurse, group_id) == ("group_renamed", "Day team", [])


async def test_added_member_reads_earlier_messages(nurse, technician, group_id):
    await send_message(nurse, group_id, "Before")

    await add_members(nurse, group_id, technician.id)

    assert (await list_messages(technician, group_id))[1]["body"] == "Before"


async def test_history_records_only_new_members(nurse, colleague, technician, group_id):
    await add_members(nurse, group_id, colleague.id, technician.id)

    assert await describe_last_message(nurse, group_id) == ("members_added", "", [technician.id])


async def test_group_is_limited_to_256_members(nurse, group_id):
    response = await add_members(nurse, group_id, *(str(uuid4()) for _ in range(255)))

    assert response.json()["code"] == "group_too_large"
    assert response.json()["params"] == {"field": "memberIds", "maxMemberCount": 256}


async def test_admin_cannot_join_the_group_of_others(admin, group_id):
    assert (await add_members(admin, group_id, admin.id)).status_code == 403


async def test_removed_member_loses_the_group(nurse, colleague, channel_id, group_id):
    await nurse.delete(f"/conversations/{group_id}/members/{colleague.id}")

    assert await list_conversation_ids(colleague) == {channel_id}


async def test_repeated_removal_is_recorded_once(nurse, colleague, group_id):
    for _ in range(2):
        await nurse.delete(f"/conversations/{group_id}/members/{colleague.id}")

    kinds = [message["kind"] for message in await list_messages(nurse, group_id)]
    assert kinds == ["group_created", "member_removed"]


async def test_creator_who_left_has_no_access(nurse, group_id):
    await nurse.delete(f"/conversations/{group_id}/members/{nurse.id}")

    assert (await nurse.get(f"/conversations/{group_id}")).status_code == 403


async def test_history_records_who_left(nurse, colleague, group_id):
    await nurse.delete(f"/conversations/{group_id}/members/{nurse.id}")

    assert await describe_last_message(colleague, group_id) == ("member_left", "", [nurse.id])
