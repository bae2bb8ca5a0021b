from datetime import timedelta

import pytest

from koridor.core.clock import get_current_time
from tests.support.notifications import list_inbox
from tests.support.tasks import set_status
from tests.support.users import build_item


async def send_seen_item(user, kind, task_id, payload, *, seen_version=1, minutes_ago=0):
    updated_at = get_current_time() - timedelta(minutes=minutes_ago)
    item = build_item(kind, task_id, payload, updated_at=updated_at)
    [result] = await user.send_items(item | {"seenVersion": seen_version})
    return result


async def list_last_changes(user, task_id, author):
    events = (await user.get_json("/tasks/events", taskIds=task_id))["items"]
    return [event for event in events if event["actorId"] == author.id][-1]["payload"]["changes"]


@pytest.fixture
async def edited_task_id(manager, task_id):
    """The manager has set the description, in version 2."""
    await send_seen_item(manager, "task.update", task_id, {"description": "Top drawer"})
    return task_id


async def test_history_keeps_the_replaced_and_the_new_value(admin, edited_task_id):
    await send_seen_item(admin, "task.update", edited_task_id, {"description": "All drawers"})

    assert await list_last_changes(admin, edited_task_id, admin) == [
        {
            "field": "description",
            "previousValue": "Top drawer",
            "newValue": "All drawers",
            "isSuperseded": False,
        }
    ]


async def test_history_keeps_a_superseded_value(admin, edited_task_id):
    payload = {"description": "All drawers"}

    await send_seen_item(admin, "task.update", edited_task_id, payload, minutes_ago=5)

    [change] = await list_last_changes(admin, edited_task_id, admin)
    assert (change["newValue"], change["isSuperseded"]) == ("All drawers", True)


@pytest.mark.parametrize(
    ("payload", "seen_version", "expected_kinds"),
    [
        ({"description": "All drawers"}, 1, ["task_edit_replaced"]),
        ({"description": "All drawers"}, 2, []),
        ({"description": "Top drawer"}, 1, []),
        ({"title": "Seal the cart"}, 1, []),
    ],
)
async def test_author_is_told_only_of_a_value_that_was_replaced_unseen(
    admin, manager, edited_task_id, payload, seen_version, expected_kinds
):
    await send_seen_item(admin, "task.update", edited_task_id, payload, seen_version=seen_version)

    assert [entry["kind"] for entry in await list_inbox(manager)] == expected_kinds


@pytest.mark.parametrize("minutes_ago", [0, 5])
async def test_start_without_seeing_a_block_is_rejected_with_its_note(
    manager, nurse, task_id, minutes_ago
):
    await set_status(manager, task_id, "blocked", note="The cart is recalled")

    result = await send_seen_item(
        nurse, "task.set_status", task_id, {"status": "in_progress"}, minutes_ago=minutes_ago
    )

    error = result["error"]
    assert (error["code"], error["params"]) == ("task_blocked", {"note": "The cart is recalled"})


async def test_block_that_was_seen_can_be_lifted(manager, nurse, task_id):
    await set_status(manager, task_id, "blocked", note="The cart is recalled")

    result = await send_seen_item(
        nurse, "task.set_status", task_id, {"status": "in_progress"}, seen_version=2
    )

    assert result["record"]["task"]["status"] == "in_progress"


async def test_own_queued_block_can_be_lifted(nurse, task_id):
    await set_status(nurse, task_id, "blocked", note="No stock")

    result = await send_seen_item(nurse, "task.set_status", task_id, {"status": "in_progress"})

    assert result["record"]["task"]["status"] == "in_progress"


async def test_former_assignee_learns_that_the_task_was_reassigned(
    manager, nurse, colleague, task_id
):
    await manager.send_item("task.update", task_id, {"assigneeId": colleague.id})

    result = await set_status(nurse, task_id, "in_progress")

    assert (result["status"], result["error"]["code"]) == (403, "task_reassigned")
