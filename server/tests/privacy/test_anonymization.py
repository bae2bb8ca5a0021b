from datetime import date

import pytest

from koridor.maintenance.jobs import process_due_plans
from tests.support.auth import request_code, verify_code
from tests.support.chat import list_messages, post_group
from tests.support.checks import (
    build_checklist_item,
    create_template,
    list_occurrences,
    send_answer,
)
from tests.support.files import list_stored_paths, upload_file
from tests.support.maintenance import build_material_payload, create_ticket, insert_plan
from tests.support.privacy import complete_request, create_completed_request, create_request
from tests.support.reports import MARCH
from tests.support.shifts import Week
from tests.support.staff import set_roles
from tests.support.tasks import create_task

NAME_TEXT = "Ask Işıl Öztürk"


@pytest.fixture
def delete_requester(requester, admin):
    return lambda: create_completed_request(requester, "deletion", admin=admin)


async def find_tables_containing(hospital, texts):
    """Search every column of the facility's rows, after decrypting the encrypted ones."""
    cipher = hospital.app.state.context.cipher
    tables = await hospital.execute_owner_sql(
        "SELECT tablename FROM pg_tables WHERE schemaname = 'public'"
    )
    matching_tables = set()
    for (table,) in tables:
        rows = await hospital.execute_owner_sql(
            f"SELECT * FROM {table} t WHERE coalesce(to_jsonb(t) ->> 'facility_id', :id) = :id",
            id=hospital.id,
        )
        content = " ".join(
            cipher.decrypt_text(value) if isinstance(value, bytes) else str(value)
            for row in rows
            for value in row
        )
        if any(text in content for text in texts):
            matching_tables.add(table)
    return matching_tables


@pytest.mark.usefixtures("work_records", "personnel_records", "conversation_id", "photo_id")
async def test_name_address_and_phone_appear_in_no_table(hospital, requester, delete_requester):
    identifiers = ["Öztürk", requester.email, "5005550199"]
    tables_before = await find_tables_containing(hospital, identifiers)

    await delete_requester()

    assert tables_before == {"staff", "staff_contacts", "task_events", "tickets", "messages"}
    assert await find_tables_containing(hospital, identifiers) == set()


@pytest.mark.usefixtures("personnel_records")
async def test_personnel_notes_are_erased(hospital, delete_requester):
    await delete_requester()

    assert await find_tables_containing(hospital, ["Wedding", "Snow", "Calm under"]) == set()


@pytest.mark.usefixtures("work_records")
async def test_report_changes_only_in_the_name(admin, delete_requester):
    parameters = {**MARCH, "language": "en"}
    report_before = (await admin.get("/reports/export", params=parameters)).text

    await delete_requester()

    report_after = (await admin.get("/reports/export", params=parameters)).text
    assert '"Former staff member","1","1","100.0"' in report_after
    assert report_after == report_before.replace("Işıl Öztürk", "Former staff member")


async def test_directory_entry_is_anonymized(requester, colleague, delete_requester):
    await delete_requester()

    directory = (await colleague.get_json("/staff"))["items"]

    entry = next(entry for entry in directory if entry["id"] == requester.id)
    assert (entry["fullName"], entry["isAnonymized"], entry["roles"]) == ("", True, [])


async def test_conversation_keeps_the_rest_of_its_text(
    colleague, conversation_id, delete_requester
):
    await delete_requester()

    messages = await list_messages(colleague, conversation_id)

    assert {message["body"] for message in messages} == {"… here, on ….", "Saved it."}


async def test_photo_is_deleted_from_storage(context, photo_id, delete_requester):
    await delete_requester()

    assert list_stored_paths(context, photo_id) == []


async def test_unattached_upload_is_deleted_from_storage(context, requester, delete_requester):
    file_id = await upload_file(requester)

    await delete_requester()

    assert list_stored_paths(context, file_id) == []


@pytest.mark.usefixtures("personnel_records")
async def test_pending_leave_is_withdrawn(manager, delete_requester):
    await delete_requester()

    assert await manager.execute_sql("SELECT status FROM leave_requests") == [("withdrawn",)]


async def test_sessions_are_deleted(hospital, requester, delete_requester):
    await delete_requester()

    statement = "SELECT id FROM auth_sessions WHERE staff_id = :id"
    assert await hospital.execute_owner_sql(statement, id=requester.id) == []


async def test_refresh_reports_a_deactivated_account(requester, anonymous_client, delete_requester):
    await delete_requester()

    body = {"refreshToken": requester.tokens.refresh_token}
    response = await anonymous_client.post("/auth/refresh", json=body)

    assert (response.status_code, response.json()["code"]) == (401, "account_deactivated")


async def test_address_no_longer_signs_in(context, requester, anonymous_client, delete_requester):
    await delete_requester()

    code = await request_code(anonymous_client, context, requester.email)

    assert (await verify_code(anonymous_client, requester.email, code)).json()["tokens"] is None


async def test_socket_is_disconnected(requester, connect_socket, delete_requester):
    socket = await connect_socket(requester)

    await delete_requester()

    assert await socket.wait_for_event("disconnect") == "server disconnect"


async def test_last_admin_is_not_anonymized(admin):
    response = await complete_request(admin, await create_request(admin, "deletion"))

    assert (response.status_code, response.json()["code"]) == (409, "last_admin")


async def test_one_of_two_admins_completes_her_own_deletion(hospital, admin):
    await hospital.create_user(roles=["admin"], department_id=None)

    response = await complete_request(admin, await create_request(admin, "deletion"))

    assert response.json()["status"] == "completed"


async def test_manager_is_removed_from_her_department(manager, admin):
    await create_completed_request(manager, "deletion", admin=admin)

    assert await admin.execute_sql("SELECT staff_id FROM department_managers") == []


async def test_pending_data_request_blocks_the_deletion(requester, admin):
    await create_request(requester, "data")

    response = await complete_request(admin, await create_request(requester, "deletion"))

    assert (response.status_code, response.json()["code"]) == (409, "data_request_pending")


@pytest.fixture
async def editor(hospital, admin, requester):
    """The requester as a manager, who edits records that others created."""
    await set_roles(admin, requester.id, "manager", department_ids=[hospital.department_id])
    return requester


@pytest.fixture
def find_name_before_and_after_deletion(hospital, delete_requester):
    async def find_tables():
        tables_before = await find_tables_containing(hospital, ["Öztürk"])
        await delete_requester()
        return tables_before - {"staff"}, await find_tables_containing(hospital, ["Öztürk"])

    return find_tables


@pytest.mark.parametrize(
    ("kind", "payload", "expected_tables"),
    [
        (
            "ticket.update",
            {"asset": NAME_TEXT, "description": NAME_TEXT},
            {"tickets", "ticket_events"},
        ),
        (
            "ticket.set_status",
            {"status": "resolved", "note": NAME_TEXT},
            {"tickets", "ticket_events"},
        ),
        (
            "ticket.add_material",
            build_material_payload(name=NAME_TEXT, unit=NAME_TEXT),
            {"ticket_materials", "ticket_events"},
        ),
    ],
)
async def test_edit_of_another_persons_ticket_is_redacted(
    hospital, editor, nurse, find_name_before_and_after_deletion, kind, payload, expected_tables
):
    await editor.send_item(kind, await create_ticket(nurse, hospital.department_id), payload)

    assert await find_name_before_and_after_deletion() == (expected_tables, set())


async def test_material_name_is_redacted_in_another_persons_history_event(
    hospital, editor, admin, find_name_before_and_after_deletion
):
    ticket_id = await create_ticket(admin, hospital.department_id)
    material = build_material_payload(name=NAME_TEXT)
    await editor.send_item("ticket.add_material", ticket_id, material)
    await admin.send_item(
        "ticket.remove_material", ticket_id, {"materialId": material["materialId"]}
    )

    assert await find_name_before_and_after_deletion() == ({"ticket_events"}, set())


async def test_edit_of_another_persons_task_is_redacted(
    hospital, editor, admin, find_name_before_and_after_deletion
):
    task_id = await create_task(admin, hospital.department_id)
    await editor.send_item("task.update", task_id, {"title": NAME_TEXT, "description": NAME_TEXT})

    assert await find_name_before_and_after_deletion() == ({"tasks", "task_events"}, set())


async def test_text_that_another_persons_edit_replaced_is_redacted(
    hospital, editor, admin, find_name_before_and_after_deletion
):
    task_id = await create_task(editor, hospital.department_id, description=NAME_TEXT)
    await admin.send_item("task.update", task_id, {"description": "Top drawer"})

    assert await find_name_before_and_after_deletion() == ({"task_events"}, set())


async def test_template_and_its_answers_are_redacted(
    hospital, editor, find_name_before_and_after_deletion
):
    item = build_checklist_item("text", label=NAME_TEXT)
    await create_template(editor, hospital.department_id, checklist=[item])
    await send_answer(editor, (await list_occurrences(editor))[0]["id"], item, NAME_TEXT)

    expected_tables = {"task_templates", "tasks", "task_events"}
    assert await find_name_before_and_after_deletion() == (expected_tables, set())


async def test_rename_of_another_persons_group_is_redacted(
    requester, colleague, find_name_before_and_after_deletion
):
    group_id = (await post_group(colleague, requester)).json()["id"]
    await requester.patch(f"/conversations/{group_id}", json={"name": NAME_TEXT})

    assert await find_name_before_and_after_deletion() == ({"conversations", "messages"}, set())


async def test_plan_and_its_ticket_are_redacted(
    context, hospital, find_name_before_and_after_deletion
):
    await insert_plan(hospital, next_due=date(2026, 3, 1), asset=NAME_TEXT, description=NAME_TEXT)
    await process_due_plans(context)

    assert await find_name_before_and_after_deletion() == ({"maintenance_plans", "tickets"}, set())


async def test_shift_location_is_redacted(
    hospital, editor, nurse, admin, find_name_before_and_after_deletion
):
    week = Week(editor, hospital.department_id)
    await week.create_shift(leader=nurse, location=NAME_TEXT)
    await week.publish_shifts(admin)

    assert await find_name_before_and_after_deletion() == ({"shifts", "published_shifts"}, set())


async def test_text_that_another_person_typed_is_redacted(
    hospital, nurse, find_name_before_and_after_deletion
):
    await create_ticket(nurse, hospital.department_id, description=NAME_TEXT)

    assert await find_name_before_and_after_deletion() == ({"tickets"}, set())
