from uuid import uuid4

import pytest

from tests.support.staff import list_audit_details, list_mail_subjects, list_team_member_ids

UNSET_TERMS = {"employmentType": None, "staffNumber": None, "startDate": None}


@pytest.fixture
def new_email():
    return f"{uuid4().hex}@example.org"


@pytest.mark.parametrize("viewer_name", ["self", "manager", "admin"])
async def test_permitted_viewer_reads_contact_and_entitlement(nurse, manager, admin, viewer_name):
    viewer = {"self": nurse, "manager": manager, "admin": admin}[viewer_name]

    profile = await viewer.get_json(f"/staff/{nurse.id}")

    assert profile["contact"] == {"email": nurse.email, "phone": None}
    assert profile["entitlement"] == UNSET_TERMS | {"annualLeaveDays": None, "weeklyHours": None}


async def test_colleague_reads_only_the_directory_entry(nurse, colleague):
    profile = await colleague.get_json(f"/staff/{nurse.id}")

    assert profile["staff"]["fullName"] == "Deniz Ak"
    assert (profile["contact"], profile["entitlement"]) == (None, None)


async def test_manager_of_another_department_reads_no_contact(nurse, other_department_manager):
    assert (await other_department_manager.get_json(f"/staff/{nurse.id}"))["contact"] is None


async def test_profile_in_another_facility_is_not_found(nurse, other_facility_admin):
    assert (await other_facility_admin.get(f"/staff/{nurse.id}")).status_code == 404


@pytest.mark.parametrize(
    ("section", "field", "value"),
    [
        ("staff", "fullName", "İsmail Işık"),
        ("staff", "title", "Hemşire"),
        ("staff", "departmentId", None),
        ("contact", "email", "edited.address@example.org"),
        ("contact", "phone", "+905005550100"),
        ("entitlement", "annualLeaveDays", 0),
        ("entitlement", "weeklyHours", 30),
    ],
)
async def test_admin_edit_is_stored(admin, nurse, section, field, value):
    await admin.patch(f"/staff/{nurse.id}", json={field: value})

    assert (await admin.get_json(f"/staff/{nurse.id}"))[section][field] == value


async def test_absent_field_keeps_its_value(admin, nurse):
    await admin.patch(f"/staff/{nurse.id}", json={"weeklyHours": 30})

    response = await admin.patch(f"/staff/{nurse.id}", json={"annualLeaveDays": 20})

    assert response.json()["entitlement"] == UNSET_TERMS | {
        "annualLeaveDays": 20,
        "weeklyHours": 30,
    }


async def test_audit_event_names_only_the_changed_fields(admin, nurse):
    await admin.patch(f"/staff/{nurse.id}", json={"fullName": "Deniz Ak", "annualLeaveDays": 20})

    assert await list_audit_details(admin, "staff_updated") == [
        {"changedFields": ["annualLeaveDays"]}
    ]


async def test_nurse_sets_her_own_phone(nurse):
    response = await nurse.patch(f"/staff/{nurse.id}", json={"phone": "0 (500) 555 01 00"})

    assert response.json()["contact"]["phone"] == "+905005550100"


async def test_invalid_phone_names_its_field(nurse):
    response = await nurse.patch(f"/staff/{nurse.id}", json={"phone": "555 01"})

    assert (response.status_code, response.json()["params"]) == (422, {"field": "phone"})


async def test_nurse_cannot_edit_her_own_entitlement(nurse):
    response = await nurse.patch(f"/staff/{nurse.id}", json={"annualLeaveDays": 30})

    assert response.status_code == 403


async def test_manager_cannot_edit_a_phone(manager, nurse):
    response = await manager.patch(f"/staff/{nurse.id}", json={"phone": "05005550100"})

    assert response.status_code == 403


async def test_department_move_leaves_the_previous_teams(hospital, admin, nurse, colleague):
    team_id = await hospital.create_team(nurse, colleague)

    await admin.patch(f"/staff/{nurse.id}", json={"departmentId": hospital.other_department_id})

    assert await list_team_member_ids(admin, team_id) == [colleague.id]


async def test_department_move_disconnects_the_person(hospital, admin, nurse, connect_socket):
    socket = await connect_socket(nurse)

    await admin.patch(f"/staff/{nurse.id}", json={"departmentId": hospital.other_department_id})

    assert await socket.wait_for_event("disconnect") == "server disconnect"


async def test_department_of_another_facility_is_rejected(other_hospital, admin, nurse):
    body = {"departmentId": other_hospital.department_id}

    response = await admin.patch(f"/staff/{nurse.id}", json=body)

    assert response.json()["code"] == "unknown_reference"


@pytest.mark.parametrize("event", ["directory:update", "query:invalidate"])
async def test_phone_change_sends_a_colleague_no_event(nurse, colleague, connect_socket, event):
    socket = await connect_socket(colleague)

    await nurse.patch(f"/staff/{nurse.id}", json={"phone": "05005550100"})

    assert await socket.list_events(event) == []


async def test_email_of_another_person_is_rejected(admin, nurse, colleague):
    response = await admin.patch(f"/staff/{nurse.id}", json={"email": colleague.email})

    assert (response.status_code, response.json()["code"]) == (409, "email_taken")


async def test_email_change_invites_the_new_address(context, admin, nurse, new_email):
    await admin.patch(f"/staff/{nurse.id}", json={"email": new_email})

    assert await list_mail_subjects(context, new_email) == ["Test Hospital invited you to Koridor"]


async def test_email_change_revokes_the_sessions_of_the_previous_address(admin, nurse, new_email):
    await admin.patch(f"/staff/{nurse.id}", json={"email": new_email})

    assert (await nurse.get("/staff")).status_code == 401


async def test_admin_stays_signed_in_after_changing_their_own_email(admin, new_email):
    await admin.patch(f"/staff/{admin.id}", json={"email": new_email})

    assert (await admin.get_json(f"/staff/{admin.id}"))["contact"]["email"] == new_email
