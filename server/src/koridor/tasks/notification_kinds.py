from sqlalchemy import select

from koridor.core.notification_kinds import (
    ANY_RECORD_ID,
    NotificationCategory,
    NotificationKind,
    Subject,
    Target,
)
from koridor.core.translation import Translation
from koridor.tasks.models import Task

SUBJECT = Subject(
    Translation("Görev", "Task"),
    select(Task.id, Task.title.label("name")).where(Task.id == ANY_RECORD_ID),
)
TASK = Target(NotificationCategory.TASKS, SUBJECT, "tasks/{record_id}")


class TaskNotification(NotificationKind):
    TASK_ASSIGNED = TASK, "{actor} size bir görev atadı.", "{actor} assigned you a task."
    TASK_OFFERED_TO_TEAM = (
        TASK,
        "{actor} ekibinize bir görev verdi.",
        "{actor} gave your team a task.",
    )
    TASK_UPDATED = TASK, "{actor} görevinizi güncelledi.", "{actor} updated your task."
    TASK_COMMENTED = TASK, "{actor} göreve yorum yazdı.", "{actor} commented on the task."
    TASK_BLOCKED = (
        TASK,
        "{actor} görevde bir engel bildirdi.",
        "{actor} marked the task as blocked.",
    )
    TASK_COMPLETED = TASK, "{actor} görevi tamamladı.", "{actor} completed the task."
    TASK_CANCELLED = TASK, "{actor} görevi iptal etti.", "{actor} cancelled the task."
