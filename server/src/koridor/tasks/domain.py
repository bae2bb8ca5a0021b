from koridor.http.domain import Domain
from koridor.sync.handlers import OutboxHandler
from koridor.tasks import schemas, service
from koridor.tasks.errors import TaskErrorCode
from koridor.tasks.queries import load_task_change
from koridor.tasks.router import router

TASK_OUTBOX_HANDLER = OutboxHandler(
    operations={
        schemas.TaskCreateItem: service.create_task,
        schemas.TaskUpdateItem: service.update_task,
        schemas.TaskStatusItem: service.set_task_status,
        schemas.TaskProgressItem: service.set_task_progress,
        schemas.TaskClaimItem: service.claim_task,
        schemas.TaskCommentItem: service.add_task_comment,
    },
    record_type=schemas.TaskChange,
    load_record=load_task_change,
)

TASKS_DOMAIN = Domain(
    routers=[router],
    error_codes=list(TaskErrorCode),
    outbox_handlers=[TASK_OUTBOX_HANDLER],
    server_event_payloads=[schemas.TaskChange],
)
