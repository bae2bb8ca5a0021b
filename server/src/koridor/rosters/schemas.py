from datetime import date
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field

from koridor.core.schemas import ApiModel, Date, Note
from koridor.leave.models import LeaveType
from koridor.shifts.outbox_schemas import ShiftPeriod
from koridor.shifts.schemas import (
    OwnShiftChange,
    PublishedShiftRead,
    ShiftWeekReview,
    StaffAvailability,
    WarningConfirmations,
)

MAX_WEEKS_PER_MONTH = 6
MAX_DAY_OFF_REQUESTS = 15


def require_month_start(value: date) -> date:
    if value.day != 1:
        raise ValueError(f"{value} is not the first day of a month")
    return value


MonthStart = Annotated[Date, AfterValidator(require_month_start)]


class MonthQuery(ApiModel):
    month_start: MonthStart


class RosterKey(MonthQuery):
    """A department's month: every week that has one of its days."""

    department_id: UUID


class RosterSettingsValues(ApiModel):
    max_hours_in_7_days: int = Field(ge=24, le=168)
    day_off_request_limit: int = Field(
        ge=0, le=MAX_DAY_OFF_REQUESTS, description="Per person and month."
    )
    day_off_deadline_day: int = Field(
        ge=1, le=28, description="The last day for requests, in the month before."
    )


class RosterHoliday(ApiModel):
    date: date
    is_half_day: bool


class RosterTimeOff(ApiModel):
    start_date: date
    end_date: date
    leave_type: LeaveType | None = Field(description="Null for an absence.")
    is_pending: bool


class UnpaidBreak(ApiModel):
    max_shift_hours: float
    break_hours: float


class RosterQualification(ApiModel):
    name: str
    valid_until: date


class RosterPerson(ApiModel):
    """A person whose records the reader may not see has only `staffId`."""

    staff_id: UUID
    required_hours: float | None = None
    breaks: list[UnpaidBreak] = Field(default=[], description="The first that fits applies.")
    time_off: list[RosterTimeOff] = Field(default=[])
    qualifications: list[RosterQualification] = Field(default=[])


class RosterRead(RosterKey):
    """What the month grid shows besides the shifts, which the app reads and edits by week."""

    holidays: list[RosterHoliday]
    people: list[RosterPerson] = Field(description="Active members and everyone assigned.")
    min_rest_hours: int
    availability: list[StaffAvailability]


class DayOffRequests(ApiModel):
    dates: list[date]
    limit: int = Field(description="0 if the department takes no requests.")
    deadline: date


class DayOffRequestsWrite(MonthQuery):
    dates: list[Date] = Field(max_length=31)


class OwnMonth(MonthQuery):
    holidays: list[RosterHoliday]
    person: RosterPerson
    shifts: list[PublishedShiftRead]
    worked_periods: list[ShiftPeriod] = Field(
        description="What the totals count. A divided shift has the person's own part."
    )
    changes: list[OwnShiftChange]
    day_off_requests: DayOffRequests


class WeekVersion(ShiftWeekReview):
    week_id: UUID


class WeekVersions(ApiModel):
    weeks: list[WeekVersion] = Field(min_length=1, max_length=MAX_WEEKS_PER_MONTH)


class RosterApproval(WeekVersions, WarningConfirmations):
    pass


class RosterReturn(WeekVersions):
    note: Annotated[Note, Field(min_length=1)]
