import asyncio

import pytest
from sqlalchemy import text

from tests.support.chat import list_conversation_ids, list_member_ids, mark_read, send_message
from tests.support.locks import wait_until_blocked_or_done


async def transfer_user(admin, user, department_id):
    response = await admin.patch(f"/staff/{user.id}", json={"departmentId": department_id})
    response.raise_for_status()


async def set_managers(admin, department_id, *managers):
    body = {"name": department_id, "managerIds": [manager.id for manager in managers]}
    (await admin.put(f"/departments/{department_id}", json=body)).raise_for_status()


@pytest.mark.usefixtures("admin", "other_department_nurse")
async def test_channel_holds_exactly_its_department(manager, nurse, channel_id):
    assert await list_member_ids(nurse, channel_id) == {manager.id, nurse.id}


async def test_admin_without_a_department_has_no_conversations(admin):
    assert await admin.get_json("/conversations") == {"items": [], "nextCursor": None}


async def test_new_department_has_a_channel_with_its_manager(admin, technician):
    body = {"name": "Pharmacy", "managerIds": [technician.id]}

    department = (await admin.post("/departments", json=body)).json()

    assert await list_conversation_ids(technician) == {department["id"]}


async def test_former_manager_from_elsewhere_leaves_the_channel(admin, technician, channel_id):
    await set_managers(admin, channel_id, technician)

    await set_managers(admin, channel_id)

    assert await list_conversation_ids(technician) == set()


async def test_losing_the_manager_role_ends_managed_channels(admin, technician, channel_id):
    await set_managers(admin, channel_id, technician)

    await admin.execute_sql("DELETE FROM staff_roles WHERE role = 'manager'")

    assert await list_conversation_ids(technician) == set()


async def test_former_manager_in_the_department_keeps_the_read_mark(admin, manager, channel_id):
    await send_message(manager, channel_id)
    await mark_read(manager, channel_id, 1)

    await set_managers(admin, channel_id)

    channel = await manager.get_json(f"/conversations/{channel_id}")
    assert channel["members"][0]["lastReadSequenceNumber"] == 1


async def test_transfer_replaces_the_channel_and_keeps_groups(hospital, admin, nurse, group_id):
    await transfer_user(admin, nurse, hospital.other_department_id)

    assert await list_conversation_ids(nurse) == {hospital.other_department_id, group_id}


async def test_transferred_nurse_cannot_read_the_old_channel(admin, nurse, channel_id):
    await transfer_user(admin, nurse, None)

    assert (await nurse.get(f"/conversations/{channel_id}/messages")).status_code == 403


async def test_concurrent_transfer_and_manager_removal_end_the_membership(context, admin, manager):
    async with context.database.owner_engine.begin() as connection:
        await connection.execute(
            text("UPDATE staff SET department_id = NULL WHERE id = :id"), {"id": manager.id}
        )
        removal = asyncio.create_task(admin.execute_sql("DELETE FROM department_managers"))
        await wait_until_blocked_or_done(removal, blocking_connection=connection)
    await removal

    assert await list_conversation_ids(manager) == set()


async def test_deactivated_person_leaves_the_channel(hospital, manager, nurse, channel_id):
    await hospital.deactivate_user(manager)

    assert await list_member_ids(nurse, channel_id) == {nurse.id}


async def test_channel_cannot_be_left(nurse, channel_id):
    response = await nurse.delete(f"/conversations/{channel_id}/members/{nurse.id}")

    assert response.status_code == 403


async def test_channel_cannot_be_renamed(manager, channel_id):
    response = await manager.patch(f"/conversations/{channel_id}", json={"name": "Changed"})

    assert response.status_code == 403
