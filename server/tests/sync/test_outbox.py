import asyncio
from datetime import datetime, timedelta

from koridor.core.clock import get_current_time
from tests.support.tasks import set_status
from tests.support.users import build_item


def get_past_time(minutes):
    return get_current_time() - timedelta(minutes=minutes)


async def list_comments(user, task_id):
    events = (await user.get_json("/tasks/events", taskIds=[task_id]))["items"]
    return [event["payload"]["text"] for event in events if event["kind"] == "comment"]


async def test_replaying_a_batch_returns_the_same_results(nurse, task_id):
    items = [
        build_item("task.set_status", task_id, {"status": "in_progress"}),
        build_item("task.comment", task_id, {"text": "Started"}),
    ]
    first_results = await nurse.send_items(*items)

    assert await nurse.send_items(*items) == first_results


async def test_rejected_item_stays_rejected_on_replay(nurse, task_id):
    items = [
        build_item("task.set_status", task_id, {"status": "done"}),
        build_item("task.set_status", task_id, {"status": "in_progress"}),
    ]
    await nurse.send_items(*items)

    assert [result["status"] for result in await nurse.send_items(*items)] == [409, 200]


async def test_concurrent_duplicates_apply_once(nurse, task_id):
    item = build_item("task.comment", task_id, {"text": "Once"})

    await asyncio.gather(*(nurse.send_items(item) for _ in range(5)))

    assert await list_comments(nurse, task_id) == ["Once"]


async def test_item_after_a_conflict_is_applied(manager, nurse, task_id):
    await set_status(manager, task_id, "cancelled")

    results = await nurse.send_items(
        build_item("task.set_status", task_id, {"status": "in_progress"}),
        build_item("task.comment", task_id, {"text": "I had started"}),
    )

    assert [result["status"] for result in results] == [409, 200]


async def test_item_after_a_malformed_item_is_applied(nurse, task_id):
    results = await nurse.send_items(
        build_item("task.unknown", task_id),
        build_item("task.set_progress", task_id, {"progress": 10}),
    )

    assert [result["status"] for result in results] == [422, 200]


async def test_edits_to_different_fields_both_survive(manager, nurse, task_id):
    await manager.send_item("task.update", task_id, {"title": "New title"})

    result = await nurse.send_item(
        "task.set_progress", task_id, {"progress": 60}, updated_at=get_past_time(10)
    )

    task = result["record"]["task"]
    assert (task["title"], task["progress"]) == ("New title", 60)


async def test_earlier_edit_to_the_same_field_is_superseded(admin, manager, task_id):
    await admin.send_item("task.update", task_id, {"title": "Later"})

    result = await manager.send_item(
        "task.update", task_id, {"title": "Earlier"}, updated_at=get_past_time(10)
    )

    assert (result["supersededFields"], result["record"]["task"]["title"]) == (["title"], "Later")


async def test_future_edit_time_is_capped_at_server_time(admin, manager, task_id):
    future_time = get_current_time() + timedelta(days=1)
    await admin.send_item("task.update", task_id, {"title": "First"}, updated_at=future_time)

    result = await manager.send_item("task.update", task_id, {"title": "Second"})

    assert result["record"]["task"]["title"] == "Second"


async def test_task_finished_offline_keeps_its_completion_time(nurse, task_id):
    completed_at = get_past_time(20)
    await set_status(nurse, task_id, "in_progress", updated_at=get_past_time(30))

    result = await set_status(nurse, task_id, "done", updated_at=completed_at)

    assert datetime.fromisoformat(result["record"]["task"]["completedAt"]) == completed_at


async def test_batch_of_101_items_is_rejected(nurse, task_id):
    items = [build_item("task.claim", task_id) for _ in range(101)]

    assert (await nurse.post("/sync/outbox", json={"items": items})).status_code == 422


async def test_body_over_one_megabyte_is_rejected(nurse):
    response = await nurse.post("/sync/outbox", json={"items": [], "padding": "x" * 2**20})

    assert (response.status_code, response.json()["code"]) == (413, "payload_too_large")
