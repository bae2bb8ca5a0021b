from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import FetchedValue
from sqlalchemy.orm import Mapped, mapped_column

from koridor.core.models import HistoryEvent, SearchableRecord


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

    # Generated columns, for filtering and keyset pagination.
    is_closed: Mapped[bool] = mapped_column(server_default=FetchedValue(), deferred=True)
    priority_rank: Mapped[int] = mapped_column(server_default=FetchedValue())
    due_order: Mapped[datetime] = mapped_column(server_default=FetchedValue())


class TaskEvent(HistoryEvent):
    __tablename__ = "task_events"

    task_id: Mapped[UUID]
    kind: Mapped[TaskEventKind]
