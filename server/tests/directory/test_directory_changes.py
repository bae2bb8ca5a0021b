import asyncio

import pytest

INSERT_DEPARTMENTS = """
    INSERT INTO departments
    SELECT gen_random_uuid(), :facility_id, 'Ward ' || n FROM generate_series(1, :row_count) AS n
"""


async def get_version(user):
    return (await user.get_json("/organization"))["version"]


async def get_update(user, after_version):
    return await user.get_json("/organization/changes", afterVersion=after_version)


async def test_current_version_has_no_changes(nurse):
    version = await get_version(nurse)

    assert await get_update(nurse, version) == {
        "afterVersion": version,
        "version": version,
        "facility": None,
        "departments": [],
        "teams": [],
        "staff": [],
        "deletedIds": [],
    }


async def test_update_holds_only_the_renamed_person(admin, nurse):
    version = await get_version(nurse)

    await admin.patch(f"/staff/{nurse.id}", json={"fullName": "Deniz Kara"})

    update = await get_update(nurse, version)
    assert [staff["fullName"] for staff in update["staff"]] == ["Deniz Kara"]


async def test_role_change_is_logged(admin, nurse):
    version = await get_version(nurse)
    body = {"roles": ["technician"], "managedDepartmentIds": []}

    await admin.put(f"/staff/{nurse.id}/roles", json=body)

    assert (await get_update(nurse, version))["staff"][0]["roles"] == ["technician"]


async def test_removing_the_manager_role_changes_the_department(admin, manager):
    version = await get_version(admin)
    body = {"roles": ["staff"], "managedDepartmentIds": []}

    await admin.put(f"/staff/{manager.id}/roles", json=body)

    assert (await get_update(admin, version))["departments"][0]["managerIds"] == []


async def test_department_move_changes_the_previous_team(hospital, admin, nurse, colleague):
    await hospital.create_team(nurse, colleague)
    version = await get_version(admin)

    await admin.patch(f"/staff/{nurse.id}", json={"departmentId": hospital.other_department_id})

    assert (await get_update(admin, version))["teams"][0]["memberIds"] == [colleague.id]


async def test_deleted_team_is_listed_by_id(hospital, admin, nurse):
    team_id = await hospital.create_team(nurse)
    version = await get_version(nurse)

    await admin.delete(f"/teams/{team_id}")

    assert (await get_update(nurse, version))["deletedIds"] == [team_id]


async def test_version_ignores_the_language(hospital, nurse):
    version = await get_version(nurse)

    await hospital.execute_owner_sql("UPDATE staff SET language = 'tr' WHERE id = :id", id=nurse.id)

    assert await get_version(nurse) == version


async def test_version_ignores_other_facilities(nurse, other_facility_admin):
    version = await get_version(nurse)

    await other_facility_admin.post("/departments", json={"name": "Acil", "managerIds": []})

    assert await get_version(nurse) == version


async def test_version_that_a_restore_lost_requires_a_download(admin, nurse):
    lost_version = await get_version(nurse) + 10**9

    assert await get_update(nurse, lost_version) is None


@pytest.mark.parametrize(("row_count", "requires_download"), [(500, False), (501, True)])
async def test_over_500_changes_require_a_download(hospital, nurse, row_count, requires_download):
    version = await get_version(nurse)

    await hospital.execute_owner_sql(
        INSERT_DEPARTMENTS, facility_id=hospital.id, row_count=row_count
    )

    assert (await get_update(nurse, version) is None) == requires_download


async def test_reader_misses_none_of_20_concurrent_changes(hospital, admin, nurse):
    version = await get_version(nurse)
    body = {"departmentId": hospital.department_id, "memberIds": []}
    writes = [admin.post("/teams", json={**body, "name": f"Team {index}"}) for index in range(20)]
    team_names = set()

    for write in asyncio.as_completed(writes):
        await write
        update = await get_update(nurse, version)
        version = update["version"]
        team_names |= {team["name"] for team in update["teams"]}

    assert len(team_names) == 20
