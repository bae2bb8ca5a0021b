from tests.support.files import upload_file
from tests.support.staff_import import preview_rows


def list_cause_codes(preview):
    return [cause["code"] for row in preview["refused"] for cause in row["causes"]]


async def test_rows_are_classified_with_their_numbers(admin, nurse, colleague, emails):
    rows = [
        ["Name", "Email"],
        ["Ali Can", emails[0]],
        ["Deniz Kara", nurse.email.upper()],
        ["Deniz Ak", colleague.email],
        ["Ece Su", "ece"],
    ]

    preview = await preview_rows(admin, rows)

    assert [row["rowNumber"] for row in preview["created"]] == [2]
    assert [row["rowNumber"] for row in preview["updated"]] == [3]
    assert preview["unchangedCount"] == 1
    assert preview["refused"] == [
        {
            "rowNumber": 5,
            "fullName": "Ece Su",
            "email": None,
            "causes": [{"code": "invalid_email", "column": "email", "params": {"value": "ece"}}],
        }
    ]


async def test_preview_writes_nothing(admin, emails):
    await preview_rows(admin, [["Name", "Email"], ["Ali Can", emails[0]]])

    assert await admin.execute_sql("SELECT count(*) FROM staff") == [(1,)]


async def test_updated_row_shows_what_changes(admin, nurse):
    rows = [["Name", "Email", "Department"], ["Deniz Ak", nurse.email, "RADİOLOGY"]]

    (row,) = (await preview_rows(admin, rows))["updated"]

    assert row["changedColumns"] == ["department"]
    assert row["previousValues"]["department"] == "Intensive Care"
    assert row["values"]["department"] == "Radiology"


async def test_unknown_department_is_listed_once_and_rejects_its_rows(admin, emails):
    rows = [["Name", "Email", "Unit"], ["Ali", emails[0], "Göğüs"], ["Ece", emails[1], "GOGUS"]]

    preview = await preview_rows(admin, rows)

    assert preview["unknownDepartments"] == [{"name": "Göğüs", "rowCount": 2}]
    assert list_cause_codes(preview) == ["unknown_department", "unknown_department"]


async def test_deactivated_person_is_rejected(hospital, admin, nurse):
    await hospital.deactivate_user(nurse)

    preview = await preview_rows(admin, [["Name", "Email"], ["Deniz Ak", nurse.email]])

    assert list_cause_codes(preview) == ["staff_deactivated"]


async def test_address_of_another_facility_is_rejected(admin, other_facility_admin):
    preview = await preview_rows(admin, [["Name", "Email"], ["Ali", other_facility_admin.email]])

    assert list_cause_codes(preview) == ["email_taken"]


async def test_admin_role_is_not_granted(admin, nurse):
    rows = [["Name", "Email", "Rol"], ["Deniz Ak", nurse.email, "Yönetici"]]

    assert list_cause_codes(await preview_rows(admin, rows)) == ["admin_role_not_allowed"]


async def test_existing_admin_may_be_listed_as_admin(admin):
    rows = [["Name", "Email", "Role"], ["Deniz Ak", admin.email, "Admin"]]

    assert (await preview_rows(admin, rows))["unchangedCount"] == 1


async def test_manager_cannot_preview(manager):
    body = {"fileId": await upload_file(manager), "createDepartments": False}

    assert (await manager.post("/staff-import/preview", json=body)).status_code == 403
