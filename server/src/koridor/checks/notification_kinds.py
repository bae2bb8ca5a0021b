from sqlalchemy import select

from koridor.checks.models import TaskTemplate
from koridor.core.notification_kinds import (
    ANY_RECORD_ID,
    NotificationCategory,
    NotificationKind,
    Subject,
    Target,
)
from koridor.core.translation import Translation

SUBJECT_NAME = Translation("Tekrarlanan görev", "Repeating task")
SUBJECT = Subject(
    SUBJECT_NAME,
    select(TaskTemplate.id, TaskTemplate.title.label("name")).where(
        TaskTemplate.id == ANY_RECORD_ID
    ),
)
TEMPLATE = Target(NotificationCategory.TASKS, SUBJECT, "task-templates/{record_id}")


class TemplateNotification(NotificationKind):
    TEMPLATE_ASSIGNED = (
        TEMPLATE,
        "{actor} size tekrarlanan bir görev verdi.",
        "{actor} gave you a repeating task.",
    )
    TEMPLATE_UNASSIGNED = (
        TEMPLATE,
        "{actor} değişiklik yaptı; bu tekrarlanan görev artık size gelmeyecek.",
        "{actor} changed this repeating task. It no longer comes to you.",
    )
    TEMPLATE_DELETED = (
        Target(NotificationCategory.TASKS, Subject(SUBJECT_NAME), "tasks?scope=mine"),
        "{actor} size gelen tekrarlanan bir görevi sildi.",
        "{actor} deleted a repeating task that came to you.",
    )
    TEMPLATE_COPIED = (
        TEMPLATE,
        "{actor} biriminize tekrarlanan bir görev kopyaladı.",
        "{actor} copied a repeating task to your department.",
    )
    TEMPLATE_LOST_ASSIGNEE = (
        TEMPLATE,
        "Atanan kişinin hesabı kapatıldı. Görev artık vardiyadakilere gidiyor.",
        "Its assignee was deactivated, so it now goes to whoever is on shift.",
    )
