import datetime
from enum import StrEnum, auto
from typing import Annotated, Literal, Self
from uuid import UUID

from pydantic import Field, model_validator

from koridor.core.schemas import ApiModel, Date, Language, LongText, Name
from koridor.tasks.checklist import Checklist, ChecklistAnswer, ChecklistItem
from koridor.tasks.models import TaskPriority

MAX_SHIFT_TYPE_COUNT = 12

LocalTime = Annotated[str, Field(pattern=r"^([01][0-9]|2[0-3]):[0-5][0-9]$", max_length=5)]


class WeeklySchedule(ApiModel):
    kind: Literal["weekly"]
    weekdays: list[Annotated[int, Field(ge=0, le=6)]] = Field(
        min_length=1, max_length=7, description="Monday is 0."
    )
    start_time: LocalTime


class MonthlySchedule(ApiModel):
    kind: Literal["monthly"]
    day: int = Field(ge=1, le=31, description="A shorter month uses its last day.")
    start_time: LocalTime


class ShiftSchedule(ApiModel):
    kind: Literal["shifts"]
    shift_type_ids: list[UUID] = Field(min_length=1, max_length=MAX_SHIFT_TYPE_COUNT)


Schedule = Annotated[WeeklySchedule | MonthlySchedule | ShiftSchedule, Field(discriminator="kind")]


class TaskTemplateValues(ApiModel):
    team_id: UUID | None
    assignee_id: UUID | None
    title: Name
    description: LongText
    priority: TaskPriority
    checklist: Checklist
    schedule: Schedule

    @model_validator(mode="after")
    def drop_team_of_assignee(self) -> Self:
        if self.assignee_id is not None:
            self.team_id = None
        return self


class TaskTemplateCreate(TaskTemplateValues):
    id: UUID = Field(description="Generated on the device. A repeat returns the first result.")
    department_id: UUID


class TaskTemplateUpdate(TaskTemplateValues):
    version: int = Field(ge=1, lt=2**31, description="The version that the author saw.")


class TaskTemplateRead(TaskTemplateValues):
    id: UUID
    department_id: UUID
    is_paused: bool
    version: int


class TaskTemplateQuery(ApiModel):
    department_id: UUID


class TaskTemplateUsage(ApiModel):
    has_templates: bool = Field(
        description="True if the caller's own or a managed department has one."
    )


class TaskTemplatePause(ApiModel):
    is_paused: bool


class TaskTemplateCopy(ApiModel):
    id: UUID = Field(description="Generated on the device. A repeat makes no further copies.")
    department_ids: list[UUID] = Field(min_length=1, max_length=100)


class CheckReading(ApiModel):
    task_id: UUID
    item_id: UUID
    value: float
    answered_at: datetime.datetime


class CheckLogQuery(ApiModel):
    month: Date = Field(description="Any day of the month.")


class CheckLogExportQuery(CheckLogQuery):
    language: Language


class CheckOutcome(StrEnum):
    DONE = auto()
    MISSED = auto()
    OPEN = auto()
    CANCELLED = auto()


class CheckLogEntry(ApiModel):
    task_id: UUID
    date: datetime.date
    start_time: str
    outcome: CheckOutcome
    checklist: list[ChecklistItem]
    answers: list[ChecklistAnswer]
    staff_ids: list[UUID] = Field(description="Who answered it, or marked it done.")


class CheckLog(ApiModel):
    """The month's occurrences that have opened, in order."""

    entries: list[CheckLogEntry]
