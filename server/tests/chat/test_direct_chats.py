import asyncio

from tests.support.chat import list_member_ids, open_direct_chat, send_message


async def test_direct_chat_has_both_people_as_members(nurse, colleague, direct_chat_id):
    assert await list_member_ids(colleague, direct_chat_id) == {nurse.id, colleague.id}


async def test_two_people_starting_at_once_get_one_conversation(nurse, technician):
    conversation_ids = await asyncio.gather(
        *(open_direct_chat(*pair) for pair in [(nurse, technician), (technician, nurse)] * 3)
    )

    assert len(set(conversation_ids)) == 1


async def test_each_pair_has_its_own_conversation(nurse, technician, direct_chat_id):
    assert await open_direct_chat(technician, nurse) != direct_chat_id


async def test_chat_with_oneself_is_rejected(nurse):
    response = await nurse.post("/conversations/direct", json={"staffId": nurse.id})

    assert (response.status_code, response.json()["params"]) == (422, {"field": "staffId"})


async def test_chat_across_facilities_is_rejected(nurse, other_facility_admin):
    response = await nurse.post("/conversations/direct", json={"staffId": other_facility_admin.id})

    assert response.json()["code"] == "staff_inactive"


async def test_message_to_a_deactivated_peer_is_rejected(
    hospital, nurse, colleague, direct_chat_id
):
    await hospital.deactivate_user(colleague)

    assert (await send_message(nurse, direct_chat_id))["error"]["code"] == "staff_inactive"


async def test_chat_with_a_deactivated_peer_still_opens(hospital, nurse, colleague, direct_chat_id):
    await hospital.deactivate_user(colleague)

    assert await open_direct_chat(nurse, colleague) == direct_chat_id


async def test_admin_cannot_read_the_direct_chat_of_others(admin, direct_chat_id):
    assert (await admin.get(f"/conversations/{direct_chat_id}")).status_code == 403


async def test_third_person_cannot_be_added(nurse, admin, direct_chat_id):
    response = await nurse.post(
        f"/conversations/{direct_chat_id}/members", json={"memberIds": [admin.id]}
    )

    assert response.status_code == 403
