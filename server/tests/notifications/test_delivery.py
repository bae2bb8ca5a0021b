from unittest.mock import AsyncMock
from uuid import UUID, uuid4

import pytest

from koridor.core.transactions import begin_owner_transaction
from koridor.domains import DOMAINS
from koridor.notifications import pushes
from koridor.notifications.service import send_notification
from koridor.tasks.notification_kinds import TaskNotification
from tests.support.notifications import list_inbox, set_preferences


@pytest.mark.parametrize(
    "kind", [kind.key for domain in DOMAINS for kind in domain.notification_kinds]
)
async def test_every_kind_is_pushed(notify_users, list_pushes, nurse, kind):
    await notify_users(nurse, kind=kind)

    assert [push.kind for push in await list_pushes(nurse)] == [kind]


async def test_actor_is_not_notified(notify_users, list_pushes, nurse):
    await notify_users(nurse, actor=nurse)

    assert await list_pushes(nurse) == []


async def test_repeated_recipient_is_notified_once(notify_users, list_pushes, nurse):
    await notify_users(nurse, nurse)

    assert len(await list_pushes(nurse)) == 1


async def test_deactivated_person_is_not_notified(notify_users, list_pushes, hospital, nurse):
    await hospital.deactivate_user(nurse)

    await notify_users(nurse)

    assert await list_pushes(nurse) == []


async def test_rolled_back_transaction_notifies_nobody(context, list_pushes, nurse):
    async def notify_then_raise():
        async with begin_owner_transaction(context) as session:
            send_notification(
                session,
                kind=TaskNotification.TASK_ASSIGNED,
                actor_id=None,
                record_id=uuid4(),
                recipient_ids=[UUID(nurse.id)],
            )
            raise RuntimeError

    with pytest.raises(RuntimeError):
        await notify_then_raise()

    assert await list_pushes(nurse) == []


async def test_notifications_of_one_batch_reach_only_their_own_recipients(
    context, list_pushes, manager, nurse
):
    async with begin_owner_transaction(context) as session:
        for user, kind in ((nurse, "task_assigned"), (manager, "task_completed")):
            send_notification(
                session,
                kind=context.notification_kinds[kind],
                actor_id=None,
                record_id=uuid4(),
                recipient_ids=[UUID(user.id)],
            )

    assert [push.kind for push in await list_pushes(nurse)] == ["task_assigned"]
    assert [push.kind for push in await list_pushes(manager)] == ["task_completed"]


async def test_disabled_category_records_no_send(notify_users, list_pushes, nurse):
    await set_preferences(nurse, disabled_categories=["tasks"])

    await notify_users(nurse, kind="task_assigned")
    await notify_users(nurse, kind="leave_approved")

    assert [push.category for push in await list_pushes(nurse)] == ["leave"]


async def test_disabled_category_still_reaches_the_inbox(notify_users, nurse):
    await set_preferences(nurse, disabled_categories=["tasks"])

    await notify_users(nurse, kind="task_assigned")

    assert [entry["kind"] for entry in await list_inbox(nurse)] == ["task_assigned"]


async def test_each_push_is_in_the_language_of_its_recipient(
    notify_users, list_pushes, nurse, colleague
):
    await set_preferences(nurse, language="tr")

    await notify_users(nurse, colleague, kind="shift_week_published")

    assert [(await list_pushes(user))[0].body for user in (nurse, colleague)] == [
        "Vardiyalarınız yayınlandı.",
        "Your shifts have been published.",
    ]


async def test_push_names_its_inbox_entry(notify_users, list_pushes, nurse):
    await notify_users(nurse)

    [push], [entry] = await list_pushes(nurse), await list_inbox(nurse)
    assert str(push.notification_id) == entry["id"]


async def test_chat_adds_no_inbox_entry(notify_users, nurse):
    await notify_users(nurse, kind="message_received")

    assert await list_inbox(nurse) == []


async def test_chat_push_is_sent_once_for_each_language(
    notify_users, context, manager, nurse, colleague, monkeypatch
):
    await set_preferences(manager, language="tr")
    monkeypatch.setattr(context.push_gateway, "send", AsyncMock())

    await notify_users(manager, nurse, colleague, kind="message_received")

    calls = context.push_gateway.send.await_args_list
    assert sorted(len(call.args[0]) for call in calls) == [1, 2]


async def test_gateway_failure_does_not_stop_later_sends(
    notify_users, context, nurse, colleague, monkeypatch
):
    monkeypatch.setattr(context.push_gateway, "send", AsyncMock(side_effect=ConnectionError))

    await notify_users(nurse, colleague)

    assert context.push_gateway.send.await_count == 2


async def test_every_category_is_enabled_by_default(nurse):
    preferences = await nurse.get_json("/notifications/preferences")

    assert preferences == {"language": "en", "disabledCategories": [], "isMailEnabled": True}


async def test_saved_preferences_replace_the_previous_ones(nurse):
    await set_preferences(nurse, disabled_categories=["tasks"])

    await set_preferences(nurse, language="tr", disabled_categories=["chat"])

    preferences = await nurse.get_json("/notifications/preferences")
    assert preferences == {"language": "tr", "disabledCategories": ["chat"], "isMailEnabled": True}


async def test_batch_closes_while_events_keep_arriving(context, monkeypatch):
    async def add_event(_seconds):
        context.pending_pushes.append(object())

    monkeypatch.setattr(context, "pending_pushes", [])
    monkeypatch.setattr(pushes, "sleep", add_event)

    await pushes.wait_for_batch(context)

    assert len(context.pending_pushes) == 6
