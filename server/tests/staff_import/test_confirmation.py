import asyncio
from unittest.mock import ANY

from sqlalchemy import event

from tests.support.notifications import list_inbox
from tests.support.staff import (
    get_manager_ids_by_department,
    list_audit_details,
    list_mail_subjects,
    list_team_member_ids,
)
from tests.support.staff_import import import_rows, upload_and_preview

HEADER = ["Name", "Email", "Title", "Department", "Phone", "Role", "Annual leave", "Weekly hours"]
UNSET_TERMS = {"employmentType": None, "staffNumber": None, "startDate": None}
INVITE_SUBJECT = "Test Hospital sizi Koridor’a davet etti"


def build_rows(*emails, department="Radiology", role="Technician"):
    cells = ["Tekniker", department, "5005550100", role, 20, 40]
    return [HEADER, *(["İsmail Işık", email, *cells] for email in emails)]


async def get_profile_by_email(admin, email):
    rows = await admin.execute_sql(
        "SELECT staff_id FROM staff_contacts WHERE email = :email", email=email
    )
    return await admin.get_json(f"/staff/{rows[0].staff_id}")


async def count_import_statements(context, admin, rows):
    statements = []
    engine = context.database.restricted_engine.sync_engine

    def record_statement(_connection, _cursor, statement, *_):
        statements.append(statement)

    event.listen(engine, "before_cursor_execute", record_statement)
    try:
        await import_rows(admin, rows)
    finally:
        event.remove(engine, "before_cursor_execute", record_statement)
    return len(statements)


async def test_new_person_receives_every_column(hospital, admin, emails):
    await import_rows(admin, build_rows(emails[0]))

    profile = await get_profile_by_email(admin, emails[0])

    assert profile == {
        "staff": {
            "id": profile["staff"]["id"],
            "fullName": "İsmail Işık",
            "title": "Tekniker",
            "departmentId": hospital.other_department_id,
            "roles": ["technician"],
            "photoFileId": None,
            "isActive": True,
            "isAnonymized": False,
            "joinedAt": None,
        },
        "contact": {"email": emails[0], "phone": "+905005550100"},
        "entitlement": UNSET_TERMS | {"annualLeaveDays": 20, "weeklyHours": 40},
    }


async def test_name_and_address_alone_give_the_defaults(admin, emails):
    await import_rows(admin, [HEADER, ["Ali Can", emails[0]]])

    profile = await get_profile_by_email(admin, emails[0])

    assert profile["staff"]["roles"] == ["staff"]
    assert profile["entitlement"] == UNSET_TERMS | {"annualLeaveDays": None, "weeklyHours": None}


async def test_existing_person_is_updated_by_address(admin, nurse):
    await import_rows(admin, build_rows(nurse.email))

    profile = await nurse.get_json(f"/staff/{nurse.id}")

    assert profile["staff"]["fullName"] == "İsmail Işık"
    assert profile["contact"]["phone"] == "+905005550100"
    assert profile["entitlement"] == UNSET_TERMS | {"annualLeaveDays": 20, "weeklyHours": 40}


async def test_empty_cells_keep_the_stored_values(admin, nurse):
    await import_rows(admin, build_rows(nurse.email))
    expected_profile = await nurse.get_json(f"/staff/{nurse.id}")
    expected_profile["staff"]["fullName"] = "İsmail Kaya"

    await import_rows(admin, [HEADER, ["İsmail Kaya", nurse.email]])

    assert await nurse.get_json(f"/staff/{nurse.id}") == expected_profile


async def test_roles_are_added_and_never_removed(admin):
    await import_rows(admin, build_rows(admin.email))

    assert (await admin.get_json(f"/staff/{admin.id}"))["staff"]["roles"] == ["admin", "technician"]


async def test_new_manager_manages_their_department(admin, nurse):
    await import_rows(admin, build_rows(nurse.email, role="Manager"))

    assert (await get_manager_ids_by_department(admin))["Radiology"] == [nurse.id]


async def test_moved_person_leaves_the_previous_teams(hospital, admin, nurse):
    team_id = await hospital.create_team(nurse)

    await import_rows(admin, build_rows(nurse.email))

    assert await list_team_member_ids(admin, team_id) == []


async def test_moved_person_is_disconnected(admin, nurse, connect_socket):
    socket = await connect_socket(nurse)

    await import_rows(admin, build_rows(nurse.email))

    assert await socket.wait_for_event("disconnect") == "server disconnect"


async def test_unknown_department_is_created_once_on_request(admin, emails):
    rows = build_rows(*emails[:2], department="Eczane")

    result = await import_rows(admin, rows, create_departments=True)

    assert (result["createdCount"], result["createdDepartmentCount"]) == (2, 1)
    assert "Eczane" in await get_manager_ids_by_department(admin)


async def test_invalid_row_creates_no_department(admin, emails):
    rows = build_rows(emails[0]) + build_rows("invalid", department="Eczane")[1:]

    await import_rows(admin, rows, create_departments=True)

    assert set(await get_manager_ids_by_department(admin)) == {"Intensive Care", "Radiology"}


async def test_only_new_people_are_invited(context, admin, nurse, emails):
    await import_rows(admin, build_rows(nurse.email, emails[0]))

    assert await list_mail_subjects(context, emails[0]) == [INVITE_SUBJECT]
    assert await list_mail_subjects(context, nurse.email) == []


async def test_second_import_of_a_file_changes_nothing(admin, nurse, emails):
    rows = build_rows(nurse.email, emails[0], department="Eczane")
    await import_rows(admin, rows, create_departments=True)

    assert await import_rows(admin, rows, create_departments=True) == {
        "createdCount": 0,
        "updatedCount": 0,
        "refusedCount": 0,
        "skippedCount": 0,
        "unchangedCount": 2,
        "createdDepartmentCount": 0,
    }


async def test_second_import_of_a_file_invites_nobody(context, admin, emails):
    await import_rows(admin, build_rows(emails[0]))
    await import_rows(admin, build_rows(emails[0]))

    assert await list_mail_subjects(context, emails[0]) == [INVITE_SUBJECT]


async def test_repeated_confirmation_gives_the_first_result(admin, emails):
    _, confirmation = await upload_and_preview(admin, build_rows(emails[0]))

    responses = await asyncio.gather(
        *(admin.post("/staff-import/confirm", json=confirmation) for _ in range(2))
    )

    assert [response.json()["createdCount"] for response in responses] == [1, 1]
    assert len(await list_audit_details(admin, "staff_imported")) == 1


async def test_edit_after_the_preview_rejects_the_confirmation(admin, nurse):
    _, confirmation = await upload_and_preview(admin, build_rows(nurse.email))
    await admin.patch(f"/staff/{nurse.id}", json={"title": "Sorumlu hemşire"})

    response = await admin.post("/staff-import/confirm", json=confirmation)

    assert (response.status_code, response.json()["code"]) == (409, "import_preview_outdated")


async def test_import_is_audited_with_its_counts(admin, nurse, emails):
    await import_rows(admin, build_rows(nurse.email, "invalid", *emails[:2]))

    assert await list_audit_details(admin, "staff_imported") == [
        {
            "createdCount": 2,
            "updatedCount": 1,
            "refusedCount": 1,
            "skippedCount": 0,
            "confirmation": ANY,
            "unchangedCount": 0,
            "createdDepartmentCount": 0,
        }
    ]


async def test_role_added_to_an_existing_person_is_audited(admin, nurse):
    await import_rows(admin, build_rows(nurse.email))

    assert await list_audit_details(admin, "roles_changed") == [
        {
            "addedRoles": ["technician"],
            "removedRoles": [],
            "addedDepartmentIds": [],
            "removedDepartmentIds": [],
        }
    ]


async def test_statement_count_is_independent_of_the_row_count(context, admin, emails):
    expected_count = await count_import_statements(context, admin, build_rows(emails[0]))

    assert await count_import_statements(context, admin, build_rows(*emails)) == expected_count


async def test_each_persons_change_is_audited(admin, nurse, emails):
    await import_rows(admin, [HEADER, ["Deniz Ak", nurse.email, "Ebe"], ["Ali Can", emails[0]]])

    assert await list_audit_details(admin, "staff_updated") == [{"changedFields": ["title"]}]
    assert await list_audit_details(admin, "staff_invited") == [{"addedRoles": ["staff"]}]


async def test_manager_imported_without_a_department_manages_her_first_one(admin, emails):
    await import_rows(admin, build_rows(emails[0], role="Manager", department=""))

    await import_rows(admin, build_rows(emails[0], role="Manager"))

    assert len((await get_manager_ids_by_department(admin))["Radiology"]) == 1


async def test_employment_columns_are_stored(admin, nurse):
    header = ["Name", "Email", "Sicil No", "İstihdam türü", "İşe giriş tarihi"]

    await import_rows(admin, [header, ["Deniz Ak", nurse.email, "0412", "MEMUR", "03.09.1998"]])

    terms = (await nurse.get_json(f"/staff/{nurse.id}"))["entitlement"]
    assert [terms[field] for field in UNSET_TERMS] == ["civil_servant", "0412", "1998-09-03"]


async def test_latest_imported_opening_balance_applies(admin, nurse):
    for days in ("22,5", "9"):
        await import_rows(
            admin, [["Name", "Email", "Opening balance"], ["Deniz Ak", nurse.email, days]]
        )

    assert (await nurse.get_json("/leave/ledger", staffId=nurse.id))["openingDays"] == 9


async def test_import_gives_a_manager_one_entry(admin, manager, other_department_nurse, emails):
    rows = build_rows(other_department_nurse.email, *emails[:2], department="Intensive Care")

    await import_rows(admin, rows)

    assert [entry["body"] for entry in await list_inbox(manager)] == [
        "3 people joined or left the departments that you manage."
    ]


async def test_opening_balance_of_the_file_holds_when_its_entitlement_changes(admin, emails):
    header = ["Name", "Email", "Annual leave", "Opening balance"]
    for annual_days in (14, 20):
        await import_rows(admin, [header, ["Ali Can", emails[0], annual_days, 9]])

    result = await import_rows(admin, [header, ["Ali Can", emails[0], 20, 9]])

    assert result["unchangedCount"] == 1
