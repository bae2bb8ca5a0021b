from datetime import datetime
from enum import StrEnum, auto
from typing import Any
from uuid import UUID

from sqlalchemy import FetchedValue
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from koridor.core.models import Base, HistoryEvent, SearchableRecord


class TaskPriority(StrEnum):
    LOW = auto()
    NORMAL = auto()
    HIGH = auto()
    URGENT = auto()


class TaskStatus(StrEnum):
    OPEN = auto()
    IN_PROGRESS = auto()
    BLOCKED = auto()
    DONE = auto()
    CANCELLED = auto()


ACTIVE_STATUSES = (TaskStatus.OPEN, TaskStatus.IN_PROGRESS, TaskStatus.BLOCKED)


class TaskEventKind(StrEnum):
    CREATE = auto()
    EDIT = auto()
    STATUS = auto()
    ASSIGN = auto()
    COMMENT = auto()
    PROGRESS = auto()
    ANSWER = auto()
    PHOTO_ADD = auto()
    PHOTO_REMOVE = auto()


class Task(SearchableRecord):
    __tablename__ = "tasks"

    department_id: Mapped[UUID]
    team_id: Mapped[UUID | None]
    assignee_id: Mapped[UUID | None]
    title: Mapped[str]
    description: Mapped[str] = mapped_column(default="")
    priority: Mapped[TaskPriority] = mapped_column(default=TaskPriority.NORMAL)
    due_at: Mapped[datetime | None]
    status: Mapped[TaskStatus] = mapped_column(default=TaskStatus.OPEN)
    progress: Mapped[int] = mapped_column(default=0)
    created_by: Mapped[UUID]
    created_at: Mapped[datetime]
    completed_at: Mapped[datetime | None]
    # ChecklistItems, and every ChecklistAnswer in the order of arrival, as JSON.
    checklist: Mapped[list[dict[str, Any]]] = mapped_column(JSONB, default=list)
    answers: Mapped[list[dict[str, Any]]] = mapped_column(JSONB, default=list)

    # Set for an occurrence of a template, which is answered from `opens_at` until `due_at`.
    template_id: Mapped[UUID | None]
    opens_at: Mapped[datetime | None]
    is_rostered: Mapped[bool] = mapped_column(default=False)

    # Generated columns, for filtering and keyset pagination.
    is_closed: Mapped[bool] = mapped_column(server_default=FetchedValue(), deferred=True)
    priority_rank: Mapped[int] = mapped_column(server_default=FetchedValue())
    due_order: Mapped[datetime] = mapped_column(server_default=FetchedValue())


IS_OCCURRENCE = Task.template_id.is_not(None)
IS_ONE_OFF = Task.template_id.is_(None)


class TaskPhoto(Base):
    __tablename__ = "task_photos"

    file_id: Mapped[UUID] = mapped_column(primary_key=True)
    facility_id: Mapped[UUID]
    task_id: Mapped[UUID]
    slot_index: Mapped[int]
    added_by: Mapped[UUID]


class TaskEvent(HistoryEvent):
    __tablename__ = "task_events"

    task_id: Mapped[UUID]
    kind: Mapped[TaskEventKind]
