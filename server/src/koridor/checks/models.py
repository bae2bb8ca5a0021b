from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from koridor.core.models import FacilityRecord
from koridor.tasks.models import TaskPriority


class TaskTemplate(FacilityRecord):
    """Without an assignee or a team, its occurrences go to whoever is on shift."""

    __tablename__ = "task_templates"

    department_id: Mapped[UUID]
    team_id: Mapped[UUID | None]
    assignee_id: Mapped[UUID | None]
    title: Mapped[str]
    description: Mapped[str]
    priority: Mapped[TaskPriority]
    checklist: Mapped[list[dict[str, Any]]] = mapped_column(JSONB)
    schedule: Mapped[dict[str, Any]]
    is_paused: Mapped[bool] = mapped_column(default=False)
    # Every occurrence that opens at or before this time has been created.
    generated_until: Mapped[datetime]
    updated_by: Mapped[UUID]
    version: Mapped[int] = mapped_column(default=1)
