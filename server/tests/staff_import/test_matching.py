import pytest

from tests.support.privacy import create_completed_request
from tests.support.staff import list_mail_subjects
from tests.support.staff_import import import_rows, preview_rows

HEADER = ["Name", "Email", "Staff number", "Department"]


@pytest.fixture
async def nurse(hospital, admin):
    user = await hospital.create_user(department_id=hospital.department_id, full_name="Sena Gür")
    await admin.patch(f"/staff/{user.id}", json={"staffNumber": "0412"})
    return user


async def list_flags(admin, *cells):
    preview = await preview_rows(admin, [HEADER, cells])
    assert preview["created"] == preview["updated"] == []
    return [row["flag"] for row in preview["flagged"]]


async def test_deleted_person_is_flagged_by_address(admin, nurse):
    await create_completed_request(nurse, "deletion", admin=admin)

    assert await list_flags(admin, "Sena Gür", nurse.email) == ["deleted"]


async def test_deleted_person_is_flagged_by_staff_number(admin, nurse, emails):
    await create_completed_request(nurse, "deletion", admin=admin)

    assert await list_flags(admin, "Sena Gür", emails[0], "412") == ["deleted"]


async def test_former_address_is_flagged(admin, nurse, emails):
    await admin.patch(f"/staff/{nurse.id}", json={"email": emails[0]})

    assert await list_flags(admin, "Sena Kaya", nurse.email) == ["former_address"]


async def test_known_name_with_a_new_address_is_flagged(admin, nurse, emails):
    assert await list_flags(admin, "SENA GÜR", emails[0]) == ["same_name"]


async def test_namesake_with_another_staff_number_is_new(admin, nurse, emails):
    result = await import_rows(admin, [HEADER, ["Sena Gür", emails[0], "900"]])

    assert result["createdCount"] == 1


async def test_staff_number_with_another_address_is_flagged(admin, nurse, emails):
    assert await list_flags(admin, "Sena Kaya", emails[0], "412") == ["address_differs"]


async def test_move_of_a_manager_is_flagged(admin, manager):
    assert await list_flags(admin, "Deniz Ak", manager.email, "", "Radiology") == ["manager_moved"]


async def test_included_row_changes_the_address_and_invites(context, admin, nurse, emails):
    rows = [HEADER, ["Sena Gür", emails[0], "412"]]

    await import_rows(admin, rows, includedRowNumbers=[2])

    assert (await admin.get_json(f"/staff/{nurse.id}"))["contact"]["email"] == emails[0]
    assert len(await list_mail_subjects(context, emails[0])) == 1


async def test_dropped_leading_zero_changes_nothing(admin, nurse):
    result = await import_rows(admin, [HEADER, ["Sena Gür", nurse.email, "412"]])

    assert result["unchangedCount"] == 1


async def test_number_and_address_of_two_people_conflict(admin, nurse, colleague):
    preview = await preview_rows(admin, [HEADER, ["Deniz Ak", colleague.email, "412"]])

    assert [cause["code"] for cause in preview["refused"][0]["causes"]] == ["staff_number_conflict"]


async def test_two_rows_of_one_person_are_both_invalid(admin, nurse, emails):
    rows = [HEADER, ["Sena Gür", nurse.email], ["Sena Gür", emails[0], "412"]]

    assert len((await preview_rows(admin, rows))["refused"]) == 2
