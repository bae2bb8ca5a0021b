from uuid import uuid4

from tests.robustness.access_rules import DEPARTMENT, MANAGERS, SELF, Rule
from tests.support.files import upload_image
from tests.support.tasks import create_task

RULES = [
    Rule(
        "task: read",
        DEPARTMENT,
        operations=["getTask", "listTaskEvents"],
        statements=[
            "SELECT 1 FROM tasks WHERE id = :taskId",
            "SELECT 1 FROM task_events WHERE task_id = :taskId",
        ],
        lists={"listTasks": "taskId", "listOfflineTasks": "taskId"},
    ),
    Rule(
        "task: write",
        MANAGERS,
        operations=["task.create", "task.update"],
        statements=["UPDATE tasks SET title = 'New' WHERE id = :taskId"],
    ),
    Rule(
        "task: set progress",
        MANAGERS | SELF,
        operations=["task.set_status", "task.set_progress"],
        statements=["UPDATE tasks SET status = 'in_progress', progress = 50 WHERE id = :taskId"],
    ),
    Rule(
        "task: remove a photo",
        MANAGERS | SELF,
        operations=["task.remove_photo"],
        statements=["DELETE FROM task_photos WHERE task_id = :taskId"],
    ),
    Rule("task: attach the nurse's upload", SELF, operations=["task.add_photo"]),
    Rule("task: claim", {"colleague"}, operations=["task.claim"]),
    Rule("task: comment", DEPARTMENT, operations=["task.comment"]),
]


async def add_records(dataset, hospital, *, manager, nurse, colleague, **_):
    team_id = await hospital.create_team(colleague)
    team_task_id = await create_task(manager, hospital.department_id, teamId=team_id)
    task_id = await create_task(manager, hospital.department_id, assigneeId=nurse.id)
    dataset.add_values(taskId=task_id, taskIds=task_id, teamIds=team_id, assigneeId=nurse.id)
    dataset.add_values("task", recordId=task_id, minimum=2, maximum=8)
    photo_id = await upload_image(nurse)
    await nurse.send_item("task.add_photo", task_id, {"fileId": photo_id})
    dataset.add_values("task.remove_photo", fileId=photo_id)
    dataset.add_values("task.add_photo", fileId=await upload_image(nurse))
    dataset.add_values("task.claim", recordId=team_task_id)
    dataset.add_values("task.create", recordId=str(uuid4()))
