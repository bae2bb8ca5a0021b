import pytest

from tests.support.tasks import create_task, set_status
from tests.support.users import build_item


@pytest.fixture
def list_kinds(list_pushes):
    """Deliveries run concurrently, so the kinds are sorted."""

    async def list_sorted_kinds(user):
        return sorted(push.kind for push in await list_pushes(user))

    return list_sorted_kinds


async def test_assignee_gets_a_push_that_opens_the_task(nurse, task_id, list_pushes):
    [push] = await list_pushes(nurse)

    assert (push.title, push.body, push.path) == (
        "Restock the crash cart",
        "Deniz Ak assigned you a task.",
        f"tasks/{task_id}",
    )


async def test_unassigned_team_task_notifies_only_the_team(
    hospital, manager, nurse, colleague, list_kinds
):
    await create_task(manager, hospital.department_id, teamId=await hospital.create_team(nurse))

    assert (await list_kinds(nurse), await list_kinds(colleague)) == (["task_offered_to_team"], [])


async def test_reassignment_notifies_the_new_assignee(manager, colleague, task_id, list_kinds):
    await manager.send_item("task.update", task_id, {"assigneeId": colleague.id})

    assert await list_kinds(colleague) == ["task_assigned"]


async def test_edit_notifies_the_assignee(manager, nurse, task_id, list_kinds):
    await manager.send_item("task.update", task_id, {"priority": "high"})

    assert await list_kinds(nurse) == ["task_assigned", "task_updated"]


async def test_edit_that_changes_nothing_is_silent(manager, nurse, task_id, list_kinds):
    await manager.send_item("task.update", task_id, {"assigneeId": nurse.id})

    assert await list_kinds(nurse) == ["task_assigned"]


@pytest.mark.parametrize(
    ("statuses", "expected_kinds"),
    [
        (["in_progress"], []),
        (["in_progress", "done"], ["task_completed"]),
        (["blocked", "blocked"], ["task_blocked"]),
    ],
)
async def test_status_changes_that_notify_the_manager(
    manager, nurse, task_id, list_kinds, statuses, expected_kinds
):
    for status in statuses:
        await set_status(nurse, task_id, status, note="No stock")

    assert await list_kinds(manager) == expected_kinds


async def test_cancellation_notifies_the_assignee(manager, nurse, task_id, list_kinds):
    await set_status(manager, task_id, "cancelled")

    assert await list_kinds(nurse) == ["task_assigned", "task_cancelled"]


async def test_comment_notifies_the_admin_who_created_the_task(hospital, admin, nurse, list_kinds):
    task_id = await create_task(admin, hospital.department_id)

    await nurse.send_item("task.comment", task_id, {"text": "Which cart?"})

    assert await list_kinds(admin) == ["task_commented"]


async def test_creator_who_lost_access_is_not_notified(
    hospital, admin, manager, task_id, list_kinds
):
    await admin.send_item("task.update", task_id, {"departmentId": hospital.other_department_id})

    await admin.send_item("task.comment", task_id, {"text": "Moved"})

    assert await list_kinds(manager) == []


async def test_replayed_item_notifies_once(manager, nurse, task_id, list_kinds):
    item = build_item("task.comment", task_id, {"text": "Which cart?"})

    await nurse.send_items(item, item)

    assert await list_kinds(manager) == ["task_commented"]


async def test_reassignment_notifies_the_former_assignee(
    manager, nurse, colleague, task_id, list_kinds
):
    await manager.send_item("task.update", task_id, {"assigneeId": colleague.id})

    assert await list_kinds(nurse) == ["task_assigned", "task_unassigned"]


async def test_reassignment_notifies_the_former_team(
    hospital, manager, nurse, colleague, list_kinds
):
    team_id = await hospital.create_team(nurse)
    task_id = await create_task(manager, hospital.department_id, teamId=team_id)

    await manager.send_item("task.update", task_id, {"assigneeId": colleague.id})

    assert await list_kinds(nurse) == ["task_offered_to_team", "task_unassigned"]


async def test_lifting_a_block_notifies_the_assignee(manager, nurse, task_id, list_kinds):
    await set_status(nurse, task_id, "blocked", note="No stock")

    await set_status(manager, task_id, "in_progress")

    assert await list_kinds(nurse) == ["task_assigned", "task_resumed"]


async def test_bulk_reassignment_sends_one_entry(hospital, admin, nurse, colleague, list_pushes):
    for _ in range(3):
        await create_task(admin, hospital.department_id, assigneeId=nurse.id)

    await admin.post(f"/staff/{nurse.id}/reassign-tasks", json={"assigneeId": colleague.id})

    assert [push.body for push in await list_pushes(colleague)] == [
        "Deniz Ak assigned you 3 tasks."
    ]


@pytest.mark.parametrize(("priority", "is_mailed"), [("urgent", True), ("high", False)])
async def test_only_an_urgent_task_awaits_a_mail(hospital, manager, nurse, priority, is_mailed):
    await create_task(manager, hospital.department_id, assigneeId=nurse.id, priority=priority)

    rows = await nurse.execute_sql("SELECT mail_priority IS NOT NULL FROM notifications")

    assert rows == [(is_mailed,)]
