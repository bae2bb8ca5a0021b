from uuid import UUID, uuid4

import pytest

from koridor.core.mailer import MailDeliveryError, MailFailureCause, MailPriority
from koridor.core.transactions import begin_owner_transaction
from koridor.notifications.alert_mail import queue_alert_mails
from koridor.notifications.service import send_notification
from koridor.tasks.notification_kinds import TaskNotification
from tests.support.mail import advance_mail_queue
from tests.support.notifications import list_inbox, set_preferences
from tests.support.tasks import create_task


@pytest.fixture
def send_alert(context, hospital, manager, nurse):
    """Return a function that sends the nurse an alert about a new task, `age_seconds` ago."""

    async def send_task_alert(
        title="Restock", *, priority=MailPriority.ALERT, age_seconds=121, record_id=None
    ):
        task_id = record_id or await create_task(manager, hospital.department_id, title=title)
        async with begin_owner_transaction(context) as session:
            send_notification(
                session,
                kind=TaskNotification.TASK_ASSIGNED,
                actor_id=UUID(manager.id),
                record_id=UUID(task_id),
                recipient_ids=[UUID(nurse.id)],
                mail_priority=priority,
            )
        await hospital.execute_owner_sql(
            "UPDATE notifications SET created_at = now() - make_interval(secs => :age)"
            " WHERE record_id = :id",
            age=age_seconds,
            id=task_id,
        )
        return task_id

    return send_task_alert


@pytest.fixture
def run_mail_job(context, nurse):
    """Return a function that runs the job and lists every mail that the nurse has received."""

    async def run_job_and_list_mails():
        await queue_alert_mails(context)
        await context.background_tasks.wait_until_idle()
        return context.mailer.list_mails(nurse.email)

    return run_job_and_list_mails


@pytest.fixture
def run_job_during_outage(context, run_mail_job, monkeypatch):
    async def raise_deferral(_mail):
        raise MailDeliveryError(MailFailureCause.DEFERRED, 451)

    async def run_failing_job():
        with monkeypatch.context() as patch:
            patch.setattr(context.mailer, "send_mail", raise_deferral)
            await run_mail_job()

    return run_failing_job


async def mark_inbox_read(user):
    await user.send_item("notification.mark_all_read", (await list_inbox(user))[0]["id"])


async def test_unread_alert_is_mailed_with_a_link_to_its_record(send_alert, run_mail_job):
    task_id = await send_alert()

    [mail] = await run_mail_job()

    assert mail.body.split("\n\n")[0].splitlines() == [
        "Restock",
        "Deniz Ak assigned you a task.",
        f"https://koridor.example.org/open/tasks/{task_id}",
    ]


async def test_mail_is_in_the_language_of_its_recipient(send_alert, run_mail_job, nurse):
    await set_preferences(nurse, language="tr")
    await send_alert()

    [mail] = await run_mail_job()

    assert mail.subject == "Restock: Deniz Ak size bir görev atadı."


async def test_alert_is_mailed_once(send_alert, run_mail_job):
    await send_alert()
    await run_mail_job()

    assert len(await run_mail_job()) == 1


@pytest.mark.parametrize(
    "options",
    [{"age_seconds": 60}, {"age_seconds": 90_000}, {"priority": None}, {"record_id": str(uuid4())}],
    ids=["recent", "older than a day", "ordinary", "deleted record"],
)
async def test_entry_is_not_mailed(send_alert, run_mail_job, options):
    await send_alert(**options)

    assert await run_mail_job() == []


async def test_read_alert_is_not_mailed(send_alert, run_mail_job, nurse):
    await send_alert()
    await mark_inbox_read(nurse)

    assert await run_mail_job() == []


async def test_alert_that_is_read_while_queued_is_not_mailed(
    context, send_alert, run_job_during_outage, nurse
):
    await send_alert()
    await run_job_during_outage()
    await mark_inbox_read(nurse)

    await advance_mail_queue(context)

    assert context.mailer.list_mails(nurse.email) == []


async def test_alerts_of_an_outage_arrive_as_one_mail(
    context, send_alert, run_job_during_outage, run_mail_job
):
    for title in ("First", "Second"):
        await send_alert(title)
        await run_job_during_outage()

    await advance_mail_queue(context)

    assert [mail.subject[-9:] for mail in await run_mail_job()] == ["(+1 more)"]


async def test_merged_mail_starts_with_the_most_urgent_alert(send_alert, run_mail_job):
    await send_alert("Older")
    await send_alert("Critical", priority=MailPriority.CRITICAL_FAULT, age_seconds=10)

    [mail] = await run_mail_job()

    assert mail.subject == "Critical: Deniz Ak assigned you a task. (+1 more)"


@pytest.mark.parametrize(
    "preferences", [{"disabledCategories": ["tasks"]}, {"isMailEnabled": False}], ids=str
)
async def test_toggle_stops_the_mail(send_alert, run_mail_job, nurse, preferences):
    body = {"language": "en", "disabledCategories": []} | preferences
    await nurse.put("/notifications/preferences", json=body)
    await send_alert()

    assert await run_mail_job() == []


async def test_preferences_without_the_mail_toggle_keep_it(nurse):
    body = {"language": "en", "disabledCategories": [], "isMailEnabled": False}
    await nurse.put("/notifications/preferences", json=body)

    await set_preferences(nurse, language="tr")

    assert (await nurse.get_json("/notifications/preferences"))["isMailEnabled"] is False


async def test_deactivated_person_gets_no_mail(hospital, send_alert, run_mail_job, nurse):
    await send_alert()
    await hospital.deactivate_user(nurse)

    assert await run_mail_job() == []
