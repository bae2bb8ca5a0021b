import pytest

from koridor.privacy.redaction_job import redact_next_table, run_redactions
from tests.support.chat import list_messages, open_direct_chat, send_message
from tests.support.privacy import complete_request, create_completed_request, download_data_file
from tests.support.tasks import create_task
from tests.support.users import get_id


@pytest.fixture
async def send_colleague_messages(colleague, nurse):
    """Return a function that sends messages and returns a function that lists their bodies."""
    conversation_id = await open_direct_chat(colleague, nurse)

    async def list_bodies():
        return sorted(message["body"] for message in await list_messages(nurse, conversation_id))

    async def send_messages(*bodies):
        for body in bodies:
            await send_message(colleague, conversation_id, body)
        return list_bodies

    return send_messages


async def test_shared_name_is_kept_and_contact_details_are_replaced(
    hospital, admin, requester, send_colleague_messages
):
    await hospital.create_user(department_id=None, full_name="Ayşe Işıl Öztürk")
    list_bodies = await send_colleague_messages(f"Işıl Öztürk: 0500 555 01 99, {requester.email}")

    await create_completed_request(requester, "deletion", admin=admin)

    assert await list_bodies() == ["Işıl Öztürk: …, …"]


async def test_shared_name_is_replaced_in_the_persons_own_text(
    hospital, admin, requester, colleague, conversation_id
):
    await hospital.create_user(department_id=None, full_name="Işıl Öztürk")

    await create_completed_request(requester, "deletion", admin=admin)

    messages = await list_messages(colleague, conversation_id)
    assert {message["body"] for message in messages} == {"… here, on ….", "Saved it."}


async def test_admin_sees_counts(hospital, admin, requester, send_colleague_messages):
    await hospital.create_user(department_id=None, full_name="Işıl Öztürk")
    await send_colleague_messages("Call 05005550199", "Ask Işıl Öztürk", "Thanks, Işıl Öztürk")

    await create_completed_request(requester, "deletion", admin=admin)

    [request] = (await admin.get_json("/privacy-requests"))["items"]
    fields = ("isRedacting", "redactedTextCount", "keptTextCount")
    assert [request[field] for field in fields] == [False, 1, 2]


async def test_interrupted_job_resumes(
    context, hospital, admin, manager, requester, send_colleague_messages, monkeypatch
):
    async def redact_until_messages(context):
        while "…" not in await list_bodies():
            await redact_next_table(context)

    async def get_title():
        return await manager.execute_sql("SELECT title FROM tasks WHERE id = :id", id=task_id)

    list_bodies = await send_colleague_messages("Işıl Öztürk")
    task_id = await create_task(manager, hospital.department_id, title="Işıl Öztürk")
    monkeypatch.setattr("koridor.privacy.service.run_redactions", redact_until_messages)
    await create_completed_request(requester, "deletion", admin=admin)
    title_before = await get_title()

    await run_redactions(context)

    assert (title_before, await get_title()) == ([("Işıl Öztürk",)], [("…",)])


async def test_every_batch_is_searched(admin, requester, send_colleague_messages, monkeypatch):
    list_bodies = await send_colleague_messages(*["Işıl Öztürk"] * 3)
    monkeypatch.setattr("koridor.privacy.redaction.BATCH_SIZE", 2)

    await create_completed_request(requester, "deletion", admin=admin)

    assert await list_bodies() == ["…", "…", "…"]


async def test_redacted_record_gets_a_new_version(hospital, admin, manager, requester):
    task_id = await create_task(manager, hospital.department_id, title="Ask Işıl Öztürk")

    await create_completed_request(requester, "deletion", admin=admin)

    assert await manager.execute_sql("SELECT version FROM tasks WHERE id = :id", id=task_id) == [
        (2,)
    ]


async def test_phones_learn_of_the_erasure_from_the_directory(admin, requester, colleague):
    version = (await colleague.get_json("/organization"))["version"]

    await create_completed_request(requester, "deletion", admin=admin)

    update = await colleague.get_json("/organization/changes", afterVersion=version)
    assert update["facility"]["erasureCount"] == 1


async def record_request(admin, user, kind):
    return await admin.post("/privacy-requests", json={"kind": kind, "staffId": user.id})


async def test_admin_completes_a_former_employees_deletion(hospital, admin, requester):
    await hospital.deactivate_user(requester)

    await complete_request(admin, get_id(await record_request(admin, requester, "deletion")))

    assert (await admin.get_json(f"/staff/{requester.id}"))["staff"]["isAnonymized"]


async def test_admin_downloads_a_former_employees_data(hospital, admin, requester):
    await hospital.deactivate_user(requester)
    request_id = get_id(await record_request(admin, requester, "data"))

    await complete_request(admin, request_id)

    assert (await download_data_file(admin, request_id)).json()["staffId"] == requester.id


async def test_admin_withdraws_a_former_employees_request(hospital, admin, requester):
    await hospital.deactivate_user(requester)
    request_id = get_id(await record_request(admin, requester, "data"))

    response = await admin.post(f"/privacy-requests/{request_id}/withdraw")

    assert response.json()["status"] == "withdrawn"


async def test_admin_cannot_ask_for_an_active_person(admin, requester):
    assert (await record_request(admin, requester, "deletion")).status_code == 403
