from tests.support.staff import list_audit_details, list_team_member_ids


async def set_managers(admin, department_id, *managers):
    body = {"name": "Intensive Care", "managerIds": [manager.id for manager in managers]}
    return await admin.put(f"/departments/{department_id}", json=body)


async def test_new_department_is_listed_with_its_manager(admin, nurse):
    response = await admin.post("/departments", json={"name": "Acil", "managerIds": [nurse.id]})

    departments = (await nurse.get_json("/organization"))["departments"]

    assert {
        "id": response.json()["id"],
        "name": "Acil",
        "isArchived": False,
        "isMaintenance": False,
        "managerIds": [nurse.id],
    } in departments


async def test_manager_cannot_create_a_department(manager):
    response = await manager.post("/departments", json={"name": "Acil", "managerIds": []})

    assert response.status_code == 403


async def test_duplicate_department_name_is_rejected(admin):
    response = await admin.post("/departments", json={"name": "RADIOLOGY", "managerIds": []})

    assert response.json()["code"] == "name_taken"


async def test_new_manager_receives_the_manager_role(hospital, admin, nurse):
    await set_managers(admin, hospital.department_id, nurse)

    roles = {staff["id"]: staff["roles"] for staff in (await nurse.get_json("/staff"))["items"]}

    assert roles[nurse.id] == ["manager", "staff"]


async def test_removed_manager_is_disconnected(hospital, admin, manager, connect_socket):
    socket = await connect_socket(manager)

    await set_managers(admin, hospital.department_id)

    assert await socket.wait_for_event("disconnect") == "server disconnect"


async def test_giving_a_manager_a_second_department_is_audited(
    hospital, admin, other_department_manager
):
    await set_managers(admin, hospital.department_id, other_department_manager)

    events = await list_audit_details(admin, "roles_changed")
    assert [event["addedDepartmentIds"] for event in events] == [[hospital.department_id]]


async def test_removing_a_manager_is_audited(hospital, admin, manager):
    await set_managers(admin, hospital.department_id)

    events = await list_audit_details(admin, "roles_changed")
    assert [event["removedDepartmentIds"] for event in events] == [[hospital.department_id]]


async def test_manager_from_another_facility_is_rejected(hospital, admin, other_facility_admin):
    response = await set_managers(admin, hospital.department_id, other_facility_admin)

    assert response.status_code == 422


async def test_updating_a_team_replaces_its_members(hospital, admin, nurse, colleague):
    team_id = await hospital.create_team(nurse)

    await admin.put(f"/teams/{team_id}", json={"name": "Night", "memberIds": [colleague.id]})

    assert await list_team_member_ids(nurse, team_id) == [colleague.id]


async def test_updating_a_team_renames_it(hospital, admin, nurse):
    team_id = await hospital.create_team(nurse)

    await admin.put(f"/teams/{team_id}", json={"name": "Night", "memberIds": [nurse.id]})

    teams = (await nurse.get_json("/organization"))["teams"]
    assert [team["name"] for team in teams] == ["Night"]


async def test_team_member_must_be_in_the_department(hospital, admin, other_department_nurse):
    body = {
        "departmentId": hospital.department_id,
        "name": "Night",
        "memberIds": [other_department_nurse.id],
    }

    assert (await admin.post("/teams", json=body)).json()["code"] == "staff_not_in_department"
