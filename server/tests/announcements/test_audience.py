import pytest

from tests.support.announcements import (
    confirm_announcement,
    get_confirmations,
    post_announcement,
    publish_announcement,
)
from tests.support.notifications import list_inbox


@pytest.fixture
def move_staff(admin, context):
    async def update_department(user, department_id):
        response = await admin.patch(f"/staff/{user.id}", json={"departmentId": department_id})
        response.raise_for_status()
        await context.background_tasks.wait_until_idle()

    return update_department


async def list_announcement_kinds(user):
    return [
        entry["kind"] for entry in await list_inbox(user) if entry["category"] == "announcements"
    ]


@pytest.mark.usefixtures("other_department_nurse")
async def test_department_audience_is_its_staff(path, manager, nurse, colleague):
    assert await get_confirmations(manager, path) == {nurse.id: False, colleague.id: False}


@pytest.mark.usefixtures("nurse")
async def test_role_audience_is_its_holders(admin, technician):
    path = await publish_announcement(admin, roles=["technician"])

    assert await get_confirmations(admin, path) == {technician.id: False}


@pytest.mark.usefixtures("other_facility_admin")
async def test_empty_audience_is_the_whole_facility(admin, nurse, technician):
    path = await publish_announcement(admin)

    assert await get_confirmations(admin, path) == {nurse.id: False, technician.id: False}


async def test_manager_cannot_address_everyone(manager):
    assert (await post_announcement(manager)).status_code == 403


async def test_person_who_joins_the_audience_is_told(
    path, hospital, move_staff, other_department_nurse
):
    await move_staff(other_department_nurse, hospital.department_id)

    assert await list_announcement_kinds(other_department_nurse) == ["announcement_published"]


async def test_person_who_joins_after_the_end_date_is_no_recipient(
    path, hospital, move_staff, end_announcements, other_department_nurse
):
    await end_announcements()

    await move_staff(other_department_nurse, hospital.department_id)

    assert (await other_department_nurse.get(path)).status_code == 403


async def test_leaving_the_audience_removes_only_those_who_have_not_confirmed(
    path, hospital, move_staff, manager, nurse, colleague
):
    await confirm_announcement(nurse, path)

    for user in (nurse, colleague):
        await move_staff(user, hospital.other_department_id)

    assert await get_confirmations(manager, path) == {nurse.id: True}
