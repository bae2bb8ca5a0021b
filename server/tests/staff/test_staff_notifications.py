from uuid import uuid4

import pytest

from tests.support.notifications import list_inbox, list_inbox_kinds
from tests.support.staff import set_roles


async def move_user(admin, user, department_id):
    response = await admin.patch(f"/staff/{user.id}", json={"departmentId": department_id})
    response.raise_for_status()


async def set_team_members(admin, team_id, *members):
    body = {"name": "Night team", "memberIds": [user.id for user in members]}
    (await admin.put(f"/teams/{team_id}", json=body)).raise_for_status()


async def set_managers(admin, hospital, *managers):
    body = {"name": "Intensive Care", "managerIds": [user.id for user in managers]}
    (await admin.put(f"/departments/{hospital.department_id}", json=body)).raise_for_status()


@pytest.fixture
async def other_admin(hospital):
    return await hospital.create_user(roles=["admin"], department_id=None)


async def test_move_is_told_to_the_person_and_both_managers(
    hospital, admin, nurse, manager, other_department_manager
):
    await move_user(admin, nurse, hospital.other_department_id)

    assert [
        await list_inbox_kinds(user) for user in (nurse, manager, other_department_manager)
    ] == [
        ["own_department_changed"],
        ["staff_left_department"],
        ["staff_joined_department"],
    ]


async def test_role_change_opens_the_own_profile(admin, nurse):
    await set_roles(admin, nurse.id, "staff", "technician")

    [entry] = await list_inbox(nurse)

    assert (entry["kind"], entry["path"]) == ("own_roles_changed", f"staff/{nurse.id}")


async def test_unchanged_roles_notify_nobody(admin, nurse, manager):
    await set_roles(admin, nurse.id, "staff")

    assert [await list_inbox(user) for user in (nurse, manager)] == [[], []]


async def test_changed_working_terms_are_told(admin, nurse):
    await admin.patch(f"/staff/{nurse.id}", json={"weeklyHours": 30})

    assert await list_inbox_kinds(nurse) == ["own_profile_updated"]


async def test_replacing_a_manager_is_told_to_both(hospital, admin, manager, nurse):
    await set_managers(admin, hospital, nurse)

    assert [await list_inbox_kinds(user) for user in (nurse, manager)] == [
        ["own_management_granted"],
        ["own_management_revoked"],
    ]


async def test_team_edit_is_told_to_whoever_joins_or_leaves(
    hospital, admin, nurse, colleague, manager
):
    team_id = await hospital.create_team(nurse, manager)

    await set_team_members(admin, team_id, colleague, manager)

    assert [await list_inbox_kinds(user) for user in (nurse, colleague, manager)] == [
        ["own_team_left"],
        ["own_team_joined"],
        [],
    ]


async def test_archiving_a_team_is_told_only_to_its_members(hospital, admin, nurse, manager):
    team_id = await hospital.create_team(nurse)

    await admin.post(f"/teams/{team_id}/archive")

    assert [await list_inbox_kinds(user) for user in (nurse, manager)] == [["own_team_left"], []]


async def test_invite_is_told_to_the_manager(hospital, admin, manager):
    invite = {"email": f"{uuid4().hex}@example.org", "fullName": "Ece Su", "language": "en"}

    await admin.post(
        "/staff", json=invite | {"roles": ["staff"], "departmentId": hospital.department_id}
    )

    assert [entry["title"] for entry in await list_inbox(manager)] == ["Ece Su"]


async def test_deactivation_and_reactivation_are_told_to_the_manager(admin, nurse, manager):
    await admin.post(f"/staff/{nurse.id}/deactivate")
    await admin.post(f"/staff/{nurse.id}/reactivate")

    assert await list_inbox_kinds(manager) == ["staff_reactivated", "staff_deactivated"]


async def test_deactivating_the_last_team_member_is_told_to_the_manager(
    hospital, admin, nurse, manager
):
    await hospital.create_team(nurse)

    await admin.post(f"/staff/{nurse.id}/deactivate")

    assert "team_vacated" in await list_inbox_kinds(manager)


async def test_moving_the_last_team_member_is_told_to_the_manager(hospital, admin, nurse, manager):
    await hospital.create_team(nurse)

    await move_user(admin, nurse, hospital.other_department_id)

    assert "team_vacated" in await list_inbox_kinds(manager)


async def test_team_with_another_member_is_not_vacated(hospital, admin, nurse, colleague, manager):
    await hospital.create_team(nurse, colleague)

    await admin.post(f"/staff/{nurse.id}/deactivate")

    assert await list_inbox_kinds(manager) == ["staff_deactivated"]


async def test_deactivating_the_only_manager_is_told_to_the_other_admins(
    admin, other_admin, manager
):
    await admin.post(f"/staff/{manager.id}/deactivate")

    assert await list_inbox_kinds(other_admin) == ["department_vacated"]


async def test_admin_who_deactivates_themselves_still_notifies(hospital, admin, other_admin):
    await set_managers(admin, hospital, admin)

    await admin.post(f"/staff/{admin.id}/deactivate")

    assert await list_inbox_kinds(other_admin) == ["department_vacated"]
