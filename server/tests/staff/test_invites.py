from uuid import uuid4

import pytest
from sqlalchemy.exc import DBAPIError

from tests.support.auth import request_code, verify_code
from tests.support.staff import list_mail_subjects


@pytest.fixture
def invite():
    return {
        "email": f"{uuid4().hex}@example.org",
        "fullName": "Deniz Ak",
        "roles": ["staff"],
        "language": "en",
    }


async def test_invite_sends_a_mail(context, admin, invite):
    await admin.post("/staff", json=invite)
    await context.background_tasks.wait_until_idle()

    subjects = [mail.subject for mail in context.mailer.list_mails(invite["email"])]

    assert subjects == ["Test Hospital invited you to Koridor"]


@pytest.mark.parametrize(
    ("urls", "expected_text"),
    [
        ({}, "Ask your admin where to get the app."),
        (
            {"android_app_url": "https://example.org/apk"},
            "Install the app on your phone:\nAndroid: https://example.org/apk",
        ),
        (
            {"android_app_url": "https://example.org/a", "ios_app_url": "https://example.org/i"},
            "Install the app on your phone:\n"
            "Android: https://example.org/a\niPhone: https://example.org/i",
        ),
    ],
)
async def test_invite_says_where_to_get_the_app(
    context, admin, invite, monkeypatch, urls, expected_text
):
    for name, url in urls.items():
        monkeypatch.setattr(context.settings, name, url)

    await admin.post("/staff", json=invite)

    await context.background_tasks.wait_until_idle()
    [mail] = context.mailer.list_mails(invite["email"])
    assert expected_text in mail.body.split("\n\n")


async def test_invited_address_joins_by_signing_in(anonymous_client, context, admin, invite):
    staff = (await admin.post("/staff", json=invite)).json()
    code = await request_code(anonymous_client, context, invite["email"])

    response = await verify_code(anonymous_client, invite["email"], code)

    assert response.json()["tokens"]["staffId"] == staff["id"]


@pytest.mark.parametrize(("role", "is_manager"), [("manager", True), ("staff", False)])
async def test_only_an_invited_manager_manages_their_department(
    hospital, admin, invite, role, is_manager
):
    changes = {"roles": [role], "departmentId": hospital.department_id}

    staff = (await admin.post("/staff", json=invite | changes)).json()

    departments = (await admin.get_json("/organization"))["departments"]
    manager_ids = {department["id"]: department["managerIds"] for department in departments}
    assert (staff["id"] in manager_ids[hospital.department_id]) is is_manager


async def test_manager_without_a_department_can_be_invited(admin, invite):
    assert (await admin.post("/staff", json=invite | {"roles": ["manager"]})).status_code == 201


async def test_address_in_use_is_rejected(admin, nurse, invite):
    response = await admin.post("/staff", json=invite | {"email": nurse.email.upper()})

    assert response.json()["code"] == "email_taken"


async def test_manager_cannot_invite(manager, invite):
    assert (await manager.post("/staff", json=invite)).status_code == 403


async def test_nurse_cannot_grant_herself_a_role_by_sql(hospital, nurse):
    with pytest.raises(DBAPIError, match="row-level security"):
        await nurse.execute_sql(
            "INSERT INTO staff_roles VALUES (:id, 'admin', :facility_id)",
            id=nurse.id,
            facility_id=hospital.id,
        )


@pytest.fixture
async def invited_id(context, admin, invite):
    response = await admin.post("/staff", json=invite)
    await context.background_tasks.wait_until_idle()
    return response.json()["id"]


async def test_repeated_invite_returns_the_first_person(admin, invite):
    body = invite | {"id": str(uuid4())}
    first_response = await admin.post("/staff", json=body)

    response = await admin.post("/staff", json=body)

    assert response.json() == first_response.json()


async def test_resending_sends_a_second_mail(context, admin, invite, invited_id):
    await admin.post(f"/staff/{invited_id}/resend-invite")

    assert len(await list_mail_subjects(context, invite["email"])) == 2


async def test_resending_to_a_joined_person_is_rejected(admin, nurse):
    response = await admin.post(f"/staff/{nurse.id}/resend-invite")

    assert response.json()["code"] == "staff_already_joined"


async def test_resending_to_a_deactivated_person_is_rejected(admin, invited_id):
    await admin.post(f"/staff/{invited_id}/deactivate")

    response = await admin.post(f"/staff/{invited_id}/resend-invite")

    assert response.json()["code"] == "staff_inactive"


async def test_manager_cannot_resend_an_invite(manager, invited_id):
    assert (await manager.post(f"/staff/{invited_id}/resend-invite")).status_code == 403
