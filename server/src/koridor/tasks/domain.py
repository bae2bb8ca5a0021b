from koridor.core.domain import Domain, OpenWorkSource
from koridor.core.outbox_handlers import OutboxHandler
from koridor.tasks import checklist_service, open_work, photo_service, schemas, service
from koridor.tasks.errors import TaskErrorCode
from koridor.tasks.notification_kinds import TaskNotification
from koridor.tasks.personal_data import PERSONAL_DATA
from koridor.tasks.queries import load_task_change
from koridor.tasks.router import router, staff_router
from koridor.tasks.team_work import list_sole_team_tasks

TASK_OUTBOX_HANDLER = OutboxHandler(
    operations={
        schemas.TaskCreateItem: service.create_task,
        schemas.TaskUpdateItem: service.update_task,
        schemas.TaskStatusItem: service.set_task_status,
        schemas.TaskProgressItem: service.set_task_progress,
        schemas.TaskClaimItem: service.claim_task,
        schemas.TaskCommentItem: service.add_task_comment,
        schemas.TaskAnswerItem: checklist_service.answer_item,
        schemas.TaskPhotoAddItem: photo_service.add_photo,
        schemas.TaskPhotoRemoveItem: photo_service.remove_photo,
    },
    record_type=schemas.TaskChange,
    load_record=load_task_change,
)

TASKS_DOMAIN = Domain(
    routers=[router, staff_router],
    error_codes=list(TaskErrorCode),
    outbox_handlers=[TASK_OUTBOX_HANDLER],
    server_event_payloads=[schemas.TaskChange],
    notification_kinds=list(TaskNotification),
    personal_data=PERSONAL_DATA,
    open_work={
        "tasks": OpenWorkSource(list[schemas.TaskRead], open_work.list_assigned_tasks),
        "team_tasks": OpenWorkSource(list[schemas.TaskRead], list_sole_team_tasks),
    },
    department_dependents={"tasks": open_work.select_department_tasks},
    team_dependents={"tasks": open_work.select_team_tasks},
)
