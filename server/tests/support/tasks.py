from uuid import uuid4


def build_task_payload(department_id, **overrides):
    return {
        "departmentId": department_id,
        "teamId": None,
        "assigneeId": None,
        "title": "Restock the crash cart",
        "description": "",
        "priority": "normal",
        "dueAt": None,
        **overrides,
    }


async def create_task(manager, department_id, *, updated_at=None, **overrides):
    """Create a task through the outbox and return its id."""
    payload = build_task_payload(department_id, **overrides)
    result = await manager.send_item("task.create", uuid4(), payload, updated_at=updated_at)
    assert result["status"] == 200, result["error"]
    return result["record"]["task"]["id"]


async def set_status(user, task_id, status, *, note="", updated_at=None):
    payload = {"status": status, "note": note}
    return await user.send_item("task.set_status", task_id, payload, updated_at=updated_at)
