from sqlalchemy import select, union_all

from koridor.core.personal_data import (
    STAFF_ID,
    PersonalData,
    Section,
    TextSource,
    match_author_or_ids,
)
from koridor.tasks.models import Task, TaskEvent, TaskEventKind, TaskPhoto

EDITED_TASK_IDS = select(TaskEvent.task_id).filter_by(actor_id=STAFF_ID, kind=TaskEventKind.EDIT)
AUTHORED_TASK_IDS = union_all(
    select(Task.id).filter_by(created_by=STAFF_ID), EDITED_TASK_IDS.correlate(None)
)
IS_EDIT_OF_AUTHORED_TASK = TaskEvent.task_id.in_(AUTHORED_TASK_IDS) & (
    TaskEvent.kind == TaskEventKind.EDIT
)

PERSONAL_DATA = PersonalData(
    sections={
        "assignedTasks": Section(
            Task.assignee_id,
            ("id", "department_id", "title", "description", "due_at", "status", "completed_at"),
        ),
        "createdTasks": Section(Task.created_by, ("id", "department_id", "title", "created_at")),
        "taskActivity": Section(TaskEvent.actor_id),
        "taskPhotos": Section(TaskPhoto.added_by),
    },
    text_sources=[
        TextSource(
            match_author_or_ids(Task.created_by, EDITED_TASK_IDS),
            [Task.title, Task.description, Task.checklist, Task.answers],
        ),
        # Another person's edit records the text that it replaced.
        TextSource(
            (TaskEvent.actor_id == STAFF_ID) | IS_EDIT_OF_AUTHORED_TASK, [TaskEvent.payload]
        ),
    ],
)
