from datetime import date

import pytest

from koridor.evaluations.models import Evaluation
from koridor.leave.models import Absence
from tests.support.chat import open_direct_chat, send_message
from tests.support.files import upload_image
from tests.support.leave import insert_leave
from tests.support.reports import insert_shift_week, insert_task, insert_ticket, mark_week_published
from tests.support.tasks import create_task


@pytest.fixture
async def requester(hospital):
    user = await hospital.create_user(department_id=hospital.department_id, full_name="Işıl Öztürk")
    await hospital.execute_owner_sql(
        "UPDATE staff_contacts SET phone = '+905005550199' WHERE staff_id = :id", id=user.id
    )
    return user


@pytest.fixture
async def photo_id(requester):
    file_id = await upload_image(requester)
    response = await requester.put(f"/staff/{requester.id}/photo", json={"fileId": file_id})
    response.raise_for_status()
    return file_id


@pytest.fixture
async def conversation_id(requester, colleague):
    conversation_id = await open_direct_chat(requester, colleague)
    await send_message(requester, conversation_id, "Işıl Öztürk here, on 05005550199.")
    await send_message(colleague, conversation_id, "Saved it.")
    return conversation_id


@pytest.fixture
async def personnel_records(context, hospital, requester, manager):
    encrypt_text = context.cipher.encrypt_text
    day = date(2026, 3, 20)
    person = {"facility_id": hospital.id, "staff_id": requester.id}
    scores = {"quality": 4, "punctuality": 3, "teamwork": 5, "initiative": 4}
    await insert_leave(
        hospital, requester, day, day, status="pending", encrypted_note=encrypt_text("Wedding")
    )
    await hospital.insert_rows(
        Absence(**person, date=day, recorded_by=manager.id, encrypted_reason=encrypt_text("Snow")),
        Evaluation(
            **person | scores,
            evaluator_id=manager.id,
            period="2026-Q1",
            encrypted_comment=encrypt_text("Calm under pressure"),
        ),
    )


@pytest.fixture
async def work_records(context, hospital, requester, manager, admin):
    task_id = await create_task(manager, hospital.department_id, assigneeId=requester.id)
    await requester.send_item("task.comment", task_id, {"text": f"Write to {requester.email}"})
    await insert_task(
        hospital, manager, assignee_id=requester.id, due_at="2026-03-10", completed_at="2026-03-09"
    )
    await insert_ticket(hospital, requester, description="Ask for Işıl Öztürk", labour_cost="500")
    week_id = await insert_shift_week(
        hospital, start_at="2026-03-10T08:00", headcount=2, assignees=[requester]
    )
    await mark_week_published(hospital, week_id, submitter=manager, approver=admin)
    await context.background_tasks.wait_until_idle()
