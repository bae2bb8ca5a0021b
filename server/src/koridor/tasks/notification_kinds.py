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
TASK_LIST = Target(
    NotificationCategory.TASKS, Subject(Translation("Görevler", "Tasks")), "tasks?scope=mine"
)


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
    TASK_RESUMED = TASK, "{actor} görevdeki engeli kaldırdı.", "{actor} lifted the task's block."
    TASK_MADE_URGENT = (
        TASK,
        "{actor} görevinizin önceliğini acil yaptı.",
        "{actor} made your task urgent.",
    )
    TASK_MOVED = (
        TASK,
        "{actor} görevi başka bir birimden aktardı.",
        "{actor} moved the task from another department.",
    )
    TASK_UNASSIGNED = (
        TASK,
        "{actor} atamayı değiştirdi; bu görev artık sizde değil.",
        "{actor} reassigned the task. It is no longer yours.",
    )
    TASK_EDIT_REPLACED = (
        TASK,
        "{actor} sizinle aynı alanı değiştirdi. Sizin yazdığınız görevin geçmişinde duruyor.",
        "{actor} replaced your edit. Your version is in the task's history.",
    )
    TASKS_ASSIGNED = (
        TASK_LIST,
        "{actor} size {count} görev atadı.",
        "{actor} assigned you {count} tasks.",
    )
    TASKS_OFFERED_TO_TEAM = (
        Target(NotificationCategory.TASKS, TASK_LIST.subject, "tasks?scope=team"),
        "{actor} ekibinize {count} görev verdi.",
        "{actor} gave your team {count} tasks.",
    )
    TASKS_UNASSIGNED = (
        TASK_LIST,
        "{actor} atamaları değiştirdi; {count} görev artık sizde değil.",
        "{actor} reassigned {count} of your tasks.",
    )
    CHECK_FAILED = (
        TASK,
        "{actor} bir kontrol maddesini uygunsuz buldu.",
        "{actor} marked an item as failed.",
    )
    CHECK_OUT_OF_RANGE = (
        TASK,
        "{actor} beklenen aralığın dışında bir değer girdi.",
        "{actor} recorded a value outside its expected range.",
    )
