"""Inbox entries are part of the edit's transaction."""

from contextlib import AsyncExitStack
from uuid import UUID, uuid4

from pydantic_core import to_json

from koridor.core.mailer import MailPriority
from koridor.core.transactions import begin_owner_transaction
from koridor.notifications.service import merge_notifications, send_notification
from koridor.staff.notification_kinds import StaffNotification
from tests.support.notifications import list_inbox, list_inbox_kinds
from tests.support.tasks import create_task
from tests.support.users import build_item

JOINED = StaffNotification.STAFF_JOINED_DEPARTMENT
SUMMARY = StaffNotification.DEPARTMENT_STAFF_CHANGED


def notify_joined(session, *users, record_id=None, **options):
    send_notification(
        session,
        kind=JOINED,
        actor_id=None,
        record_id=record_id or uuid4(),
        recipient_ids=[UUID(user.id) for user in users],
        **options,
    )


async def test_entries_are_stored_while_the_owner_pool_is_exhausted(
    context, hospital, manager, nurse
):
    engine = context.database.owner_engine
    await context.background_tasks.wait_until_idle()

    async with AsyncExitStack() as stack:
        for _ in range(engine.pool.size()):
            await stack.enter_async_context(engine.connect())
        for _ in range(5):
            await create_task(manager, hospital.department_id, assigneeId=nurse.id)

        assert await list_inbox_kinds(nurse) == ["task_assigned"] * 5


async def test_resent_edit_adds_no_second_entry(manager, nurse, task_id):
    item = build_item("task.comment", task_id, {"text": "Which cart?"})

    await nurse.send_items(item)
    await nurse.send_items(item)

    assert await list_inbox_kinds(manager) == ["task_commented"]


async def test_repeat_within_a_transaction_gives_one_entry(context, nurse):
    record_id = uuid4()

    async with begin_owner_transaction(context) as session:
        notify_joined(session, nurse, record_id=record_id)
        notify_joined(session, nurse, record_id=record_id)

    assert len(await list_inbox(nurse)) == 1


async def test_bulk_action_gives_each_person_one_entry(context, nurse, colleague):
    async with begin_owner_transaction(context) as session:
        merge_notifications(session, kinds=[JOINED], into=SUMMARY)
        notify_joined(session, nurse, colleague)
        notify_joined(session, nurse)
        notify_joined(session, nurse)

    assert [[entry["body"] for entry in await list_inbox(user)] for user in (nurse, colleague)] == [
        ["3 people joined or left the departments that you manage."],
        ["Joined a department that you manage."],
    ]


async def test_merged_entry_has_the_highest_mail_priority(context, nurse):
    async with begin_owner_transaction(context) as session:
        merge_notifications(session, kinds=[JOINED], into=SUMMARY)
        for priority in (None, MailPriority.CRITICAL_FAULT, MailPriority.ALERT):
            notify_joined(session, nurse, mail_priority=priority)

    rows = await nurse.execute_sql("SELECT mail_priority FROM notifications")

    assert rows == [(MailPriority.CRITICAL_FAULT,)]


async def test_request_cannot_notify_another_facility(nurse, other_facility_admin):
    entry = {
        "id": uuid4(),
        "staff_id": other_facility_admin.id,
        "kind": JOINED.key,
        "record_id": uuid4(),
        "created_at": "2027-01-04T08:00:00Z",
    }

    await nurse.execute_sql(
        "SELECT insert_notifications(CAST(CAST(:entries AS text) AS json))",
        entries=to_json([entry]).decode(),
    )

    assert await list_inbox(other_facility_admin) == []


async def test_entry_of_a_readable_record_is_available(nurse, task_id):
    assert [entry["isAvailable"] for entry in await list_inbox(nurse)] == [True]


async def test_entry_of_a_deleted_record_is_unavailable(notify_users, colleague):
    await notify_users(colleague, record_id=uuid4())

    assert [entry["isAvailable"] for entry in await list_inbox(colleague)] == [False]


async def test_entry_of_a_hidden_record_is_unavailable(
    notify_users, other_department_nurse, task_id
):
    await notify_users(other_department_nurse, record_id=task_id)

    assert [entry["isAvailable"] for entry in await list_inbox(other_department_nurse)] == [False]
