from datetime import datetime
from enum import StrEnum, auto
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field
from pydantic.json_schema import SkipJsonSchema

from koridor.core.pagination import PageQuery
from koridor.core.schemas import ApiModel, LongText, Name, Note, Timestamp
from koridor.sync.field_edits import VersionedEventPayload, VersionedItem
from koridor.sync.schemas import OutboxItemBase
from koridor.tasks.checklist import AnswerValue, Checklist, ChecklistAnswer, ChecklistItem
from koridor.tasks.models import TaskEventKind, TaskPriority, TaskStatus


class TaskRead(ApiModel):
    id: UUID
    department_id: UUID
    team_id: UUID | None
    assignee_id: UUID | None
    title: str
    description: str
    priority: TaskPriority
    due_at: datetime | None
    status: TaskStatus
    progress: int
    created_by: UUID
    created_at: datetime
    completed_at: datetime | None
    updated_at: datetime
    version: int
    checklist: list[ChecklistItem]
    answers: list[ChecklistAnswer]
    template_id: UUID | None
    opens_at: datetime | None
    is_rostered: bool = Field(description="The occurrence goes to the people on a published shift.")


class TaskEventPayload(VersionedEventPayload):
    """The event's `kind` decides which fields are set."""

    status: TaskStatus | None = None
    progress: int | None = None
    text: str | None = None
    assignee_id: UUID | None = None
    team_id: UUID | None = None
    answer: ChecklistAnswer | None = None
    file_id: UUID | None = None


class TaskEventRead(ApiModel):
    id: UUID
    task_id: UUID
    actor_id: UUID
    outbox_item_id: UUID
    kind: TaskEventKind
    payload: TaskEventPayload
    at: datetime


class TaskChange(ApiModel):
    """A task and the events of one edit: `task:update`, `task:progress` and the outbox record."""

    record_type: Literal["task"] = "task"
    task: TaskRead
    events: list[TaskEventRead]


class TaskStatusFilter(StrEnum):
    ACTIVE = auto()
    OVERDUE = auto()
    OPEN = auto()
    IN_PROGRESS = auto()
    BLOCKED = auto()
    DONE = auto()
    CANCELLED = auto()


class TaskQuery(PageQuery):
    status: TaskStatusFilter = TaskStatusFilter.ACTIVE
    department_id: UUID | None = None
    assignee_id: UUID | None = None
    team_ids: list[UUID] = Field(default=[], max_length=100)
    completed_since: Timestamp | None = None
    search: Name | None = None


class TaskEventQuery(PageQuery):
    task_ids: list[UUID] = Field(min_length=1, max_length=100)


class TaskCreate(ApiModel):
    department_id: UUID
    team_id: UUID | None
    assignee_id: UUID | None
    title: Name
    description: LongText
    priority: TaskPriority
    due_at: Timestamp | None
    checklist: Checklist = Field(default_factory=list)


class TaskUpdate(ApiModel):
    """Only the changed fields are present."""

    department_id: UUID | SkipJsonSchema[None] = None
    team_id: UUID | None = None
    assignee_id: UUID | None = None
    title: Name | SkipJsonSchema[None] = None
    description: LongText | SkipJsonSchema[None] = None
    priority: TaskPriority | SkipJsonSchema[None] = None
    due_at: Timestamp | None = None
    checklist: Checklist = Field(default_factory=list)


class TaskStatusUpdate(ApiModel):
    status: TaskStatus
    note: Note = ""


class TaskProgressUpdate(ApiModel):
    progress: int = Field(ge=0, le=100)


class TaskCommentCreate(ApiModel):
    text: Annotated[LongText, Field(min_length=1)]


class TaskAnswerCreate(ApiModel):
    item_id: UUID
    value: AnswerValue


class TaskPhotoReference(ApiModel):
    file_id: UUID


class TaskCreateItem(OutboxItemBase):
    kind: Literal["task.create"]
    payload: TaskCreate


class TaskUpdateItem(VersionedItem):
    kind: Literal["task.update"]
    payload: TaskUpdate


class TaskStatusItem(VersionedItem):
    kind: Literal["task.set_status"]
    payload: TaskStatusUpdate


class TaskProgressItem(OutboxItemBase):
    kind: Literal["task.set_progress"]
    payload: TaskProgressUpdate


class TaskClaimItem(OutboxItemBase):
    kind: Literal["task.claim"]


class TaskCommentItem(OutboxItemBase):
    kind: Literal["task.comment"]
    payload: TaskCommentCreate


class TaskAnswerItem(OutboxItemBase):
    kind: Literal["task.answer"]
    payload: TaskAnswerCreate


class TaskPhotoAddItem(OutboxItemBase):
    kind: Literal["task.add_photo"]
    payload: TaskPhotoReference


class TaskPhotoRemoveItem(OutboxItemBase):
    kind: Literal["task.remove_photo"]
    payload: TaskPhotoReference


class TaskReassignment(ApiModel):
    assignee_id: UUID | None
