import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from koridor.core.schemas import ApiModel, Language, Note, Timestamp
from koridor.directory.models import EmploymentType


class MonthQuery(ApiModel):
    year: int = Field(ge=2000, le=2099)
    month: int = Field(ge=1, le=12)

    @property
    def month_start(self) -> datetime.date:
        return datetime.date(self.year, self.month, 1)


class TimesheetQuery(MonthQuery):
    department_id: UUID


class TimesheetExportQuery(MonthQuery):
    department_id: UUID | None = Field(default=None, description="Absent for every department.")
    language: Language


class StaffMonthQuery(MonthQuery):
    staff_id: UUID


class MonthHoursRead(ApiModel):
    required: float
    worked: float = Field(description="In every department, less a worker's breaks.")
    excess: float


class TimesheetRowRead(ApiModel):
    staff_id: UUID
    hours: float = Field(description="The length of the person's shifts in this department.")
    month_hours: MonthHoursRead | None = Field(description="Null outside their own department.")


class WorkedShiftRead(ApiModel):
    shift_id: UUID
    department_id: UUID
    start_at: datetime.datetime
    end_at: datetime.datetime
    is_corrected: bool
    is_counted: bool = Field(description="False on a day off or after a deactivation.")


class WorkedHoursRead(ApiModel):
    id: UUID
    shift_id: UUID
    start_at: datetime.datetime
    end_at: datetime.datetime
    reason: str = ""
    recorded_by: UUID
    recorded_at: datetime.datetime


class StaffMonthRead(ApiModel):
    """A manager of another department receives only the shifts that they manage."""

    employment_type: EmploymentType | None
    month_hours: MonthHoursRead | None
    first_counted_date: datetime.date | None = Field(
        description="Set if required hours begin later than the month, with the person's records."
    )
    night_hours: float
    weekend_hours: float
    holiday_hours: float
    leave_days: float
    absent_days: int
    shifts: list[WorkedShiftRead]
    corrections: list[WorkedHoursRead] = Field(description="Those of `shifts`, from the oldest.")


class WorkedHoursCreate(ApiModel):
    id: UUID = Field(description="A repeat changes nothing.")
    shift_id: UUID
    staff_id: UUID
    start_at: Timestamp
    end_at: Timestamp = Field(description="Equal to startAt if the person did not work.")
    reason: Annotated[Note, Field(min_length=1)]
