async def list_owner_ids(user, group_id):
    members = (await user.get_json(f"/conversations/{group_id}"))["members"]
    return {member["staffId"] for member in members if member["isOwner"]}


async def test_creator_is_the_first_owner(nurse, group_id):
    assert await list_owner_ids(nurse, group_id) == {nurse.id}


async def test_owner_adds_an_owner(nurse, colleague, group_id):
    await nurse.put(f"/conversations/{group_id}/owners/{colleague.id}")

    assert await list_owner_ids(nurse, group_id) == {nurse.id, colleague.id}


async def test_member_who_is_no_owner_can_leave(colleague, group_id):
    response = await colleague.delete(f"/conversations/{group_id}/members/{colleague.id}")

    assert response.status_code == 204


async def test_group_passes_to_a_member_when_its_last_owner_leaves(nurse, colleague, group_id):
    await nurse.delete(f"/conversations/{group_id}/members/{nurse.id}")

    assert await list_owner_ids(colleague, group_id) == {colleague.id}


async def test_group_gains_an_owner_when_its_last_is_deactivated(
    hospital, nurse, colleague, group_id
):
    await hospital.deactivate_user(nurse)

    assert colleague.id in await list_owner_ids(colleague, group_id)
