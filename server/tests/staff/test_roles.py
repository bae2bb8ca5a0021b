from tests.support.staff import get_manager_ids_by_department, list_audit_details, set_roles


async def test_roles_are_replaced(admin, nurse):
    response = await set_roles(admin, nurse.id, "technician", "admin")

    assert response.json()["roles"] == ["admin", "technician"]


async def test_managed_departments_are_replaced(hospital, admin, manager):
    await set_roles(admin, manager.id, "manager", department_ids=[hospital.other_department_id])

    assert await get_manager_ids_by_department(admin) == {
        "Intensive Care": [],
        "Radiology": [manager.id],
    }


async def test_new_manager_reads_contacts_with_the_same_token(hospital, admin, nurse, colleague):
    await set_roles(admin, nurse.id, "manager", department_ids=[hospital.department_id])

    assert (await nurse.get_json(f"/staff/{colleague.id}"))["contact"]["email"] == colleague.email


async def test_demoted_manager_manages_no_department(hospital, admin, manager):
    await set_roles(admin, manager.id, "staff", department_ids=[hospital.department_id])

    assert await get_manager_ids_by_department(admin) == {"Intensive Care": [], "Radiology": []}


async def test_empty_role_set_is_rejected(admin, nurse):
    assert (await set_roles(admin, nurse.id)).status_code == 422


async def test_manager_cannot_change_roles(manager, nurse):
    assert (await set_roles(manager, nurse.id, "technician")).status_code == 403


async def test_role_change_disconnects_the_person(admin, nurse, connect_socket):
    socket = await connect_socket(nurse)

    await set_roles(admin, nurse.id, "technician")

    assert await socket.wait_for_event("disconnect") == "server disconnect"


async def test_role_change_is_audited(admin, nurse):
    await set_roles(admin, nurse.id, "technician")

    assert await list_audit_details(admin, "roles_changed") == [
        {
            "addedRoles": ["technician"],
            "removedRoles": ["staff"],
            "addedDepartmentIds": [],
            "removedDepartmentIds": [],
        }
    ]


async def test_unchanged_roles_are_not_audited(admin, nurse):
    await set_roles(admin, nurse.id, "staff")

    assert await list_audit_details(admin, "roles_changed") == []
