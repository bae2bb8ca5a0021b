from tests.support.auth import request_code, verify_code


async def test_rename_sends_the_record(admin, nurse, colleague, connect_socket):
    socket = await connect_socket(colleague)

    await admin.patch(f"/staff/{nurse.id}", json={"fullName": "Deniz Kara"})

    update = await socket.wait_for_event("directory:update")
    assert [staff["fullName"] for staff in update["staff"]] == ["Deniz Kara"]


async def test_update_follows_the_previous_version(admin, nurse, connect_socket):
    socket = await connect_socket(nurse)
    version = (await nurse.get_json("/organization"))["version"]

    await admin.post("/departments", json={"name": "Acil", "managerIds": []})

    assert (await socket.wait_for_event("directory:update"))["afterVersion"] == version


async def test_first_sign_in_is_sent(
    context, anonymous_client, hospital, admin, nurse, connect_socket
):
    await hospital.execute_owner_sql(
        "UPDATE staff SET joined_at = NULL WHERE id = :id", id=nurse.id
    )
    socket = await connect_socket(admin)

    code = await request_code(anonymous_client, context, nurse.email)
    await verify_code(anonymous_client, nurse.email, code)

    assert (await socket.wait_for_event("directory:update"))["staff"][0]["joinedAt"] is not None


async def test_own_deactivation_is_sent(hospital, admin, nurse, connect_socket):
    await hospital.create_user(department_id=None, roles=["admin"])
    socket = await connect_socket(nurse)

    await admin.post(f"/staff/{admin.id}/deactivate")

    assert (await socket.wait_for_event("directory:update"))["staff"][0]["isActive"] is False


async def test_over_20_changes_invalidate_the_directory(hospital, admin, nurse, connect_socket):
    manager_ids = [(await hospital.create_user(department_id=None)).id for _ in range(20)]
    socket = await connect_socket(nurse)

    await admin.post("/departments", json={"name": "Acil", "managerIds": manager_ids})

    assert await socket.list_events("query:invalidate") == [{"topics": ["directory", "staff"]}]


async def test_other_facility_receives_no_update(admin, other_facility_admin, connect_socket):
    socket = await connect_socket(other_facility_admin)

    await admin.post("/departments", json={"name": "Acil", "managerIds": []})

    assert await socket.list_events("directory:update") == []
