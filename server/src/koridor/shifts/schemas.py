from datetime import date, datetime, time
from enum import StrEnum, auto
from typing import Annotated, Literal
from uuid import UUID

from pydantic import AfterValidator, Field

from koridor.core.pagination import PageQuery
from koridor.core.schemas import ApiModel, Date, Note, Timestamp
from koridor.shifts.models import ShiftChangeKind, ShiftRole, ShiftWeekStatus


def require_monday(value: date) -> date:
    if value.isoweekday() != 1:
        raise ValueError(f"{value} is not a Monday")
    return value


Monday = Annotated[Date, AfterValidator(require_monday)]


class ShiftWeekKey(ApiModel):
    """Addresses a week whether or not it has been saved."""

    department_id: UUID
    week_start: Monday


class ShiftMember(ApiModel):
    staff_id: UUID
    role: ShiftRole


class ShiftAssignmentWrite(ShiftMember):
    shift_id: UUID


class ShiftRead(ApiModel):
    id: UUID
    start_at: datetime
    end_at: datetime
    location: str
    headcount: int
    shift_type_id: UUID | None = None
    assignments: list[ShiftMember] = Field(default=[], description="The leader is first.")


class PublishedShiftRead(ShiftRead):
    department_id: UUID
    week_id: UUID
    is_being_revised: bool


class OwnShiftQuery(PageQuery):
    ends_after: Timestamp | None = Field(default=None, description="Defaults to now.")


class OwnShiftChange(ApiModel):
    shift_id: UUID
    department_id: UUID
    kind: ShiftChangeKind
    start_at: datetime
    end_at: datetime


class OwnWeek(ApiModel):
    department_id: UUID
    week_start: date
    shifts: list[PublishedShiftRead]
    changes: list[OwnShiftChange] = Field(description="Empty unless a revision affected them.")


class ShiftChange(ApiModel):
    """A shift that differs from its published copy: added, deleted or edited."""

    before: ShiftRead | None
    after: ShiftRead | None


class UnavailabilityKind(StrEnum):
    SHIFT = auto()
    LEAVE = auto()
    ABSENCE = auto()
    NO_NIGHTS = auto()
    NO_WEEKENDS = auto()
    NOT_ROSTERED = auto()
    DAY_OFF_REQUEST = auto()
    # The period of one shift that a person of another department cannot take, without the reason.
    UNAVAILABLE = auto()


class UnavailableRange(ApiModel):
    start_at: datetime
    end_at: datetime
    kind: UnavailabilityKind


class WorkedShift(ApiModel):
    id: UUID
    start_at: datetime
    end_at: datetime


class StaffAvailability(ApiModel):
    staff_id: UUID
    max_hours_in_7_days: int
    unavailable_ranges: list[UnavailableRange] = Field(
        description="Includes the shifts of other weeks and departments."
    )
    worked_shifts: list[WorkedShift] = Field(
        default=[], description="The person's own period in a shift that was divided or corrected."
    )


class StaffAvailabilityQuery(ShiftWeekKey):
    staff_ids: list[UUID] = Field(min_length=1, max_length=100)
    shift_ids: list[UUID] = Field(
        default=[], max_length=200, description="The shifts that they would be assigned to."
    )


class RecentShiftTime(ApiModel):
    """Times in the facility's zone, with the location and headcount of their latest use."""

    start_time: time
    end_time: time
    location: str
    headcount: int


class ShiftWeekHeader(ApiModel):
    id: UUID
    department_id: UUID
    week_start: date
    status: ShiftWeekStatus
    submitted_by: UUID | None
    submitted_at: datetime | None
    approver_id: UUID | None
    note: str | None
    published_at: datetime | None
    version: int


class ShiftWeekRead(ShiftWeekHeader):
    """A week as its managers see it: `shift-week:update` and the outbox record."""

    record_type: Literal["shift_week"] = "shift_week"
    shifts: list[ShiftRead]
    changes: list[ShiftChange] = Field(description="Empty until the first publication.")
    min_rest_hours: int
    availability: list[StaffAvailability] = Field(
        description="The department's active members and everyone assigned in the week."
    )
    recent_times: list[RecentShiftTime]


class ShiftWeekSummary(ShiftWeekHeader):
    month_start: date | None = Field(
        default=None, description="Set if the counts cover several weeks, submitted together."
    )
    shift_count: int
    assignment_count: int
    total_headcount: int


class ShiftOverlap(ApiModel):
    """The person cannot hold `shiftId`, because they hold a shift from `startAt` to `endAt`."""

    shift_id: UUID
    staff_id: UUID
    start_at: datetime
    end_at: datetime


class ScheduleConflict(StrEnum):
    """From the most severe."""

    OVERLAP = auto()
    LEAVE = auto()
    ABSENCE = auto()
    UNAVAILABLE = auto()
    RESTRICTION = auto()
    REST = auto()
    # More hours in seven consecutive dates than the department's limit.
    WEEKLY_HOURS = auto()
    # Shifts start on seven consecutive dates, so the person has no weekly rest day.
    CONSECUTIVE_DAYS = auto()
    DAY_OFF_REQUEST = auto()


class ShiftWarningConfirmation(ApiModel):
    staff_id: UUID
    kind: ScheduleConflict


class ShiftWarning(ShiftWarningConfirmation):
    shift_ids: list[UUID]


class WarningConfirmations(ApiModel):
    confirmed_warnings: list[ShiftWarningConfirmation] = Field(default=[], max_length=6000)


class ShiftWeekReview(ApiModel):
    version: int = Field(ge=0, lt=2**31, description="The version that the user saw.")


class ShiftWeekApproval(ShiftWeekReview, WarningConfirmations):
    pass


class ShiftWeekReturn(ShiftWeekReview):
    note: Annotated[Note, Field(min_length=1)]


class ShiftWeekEdit(ShiftWeekKey):
    is_revision_confirmed: bool = Field(
        default=False, description="Required to return a published week to draft."
    )


class ShiftWeekCopy(ShiftWeekEdit):
    source_week_start: Monday
    include_staff: bool


class ShiftSkipReason(StrEnum):
    INACTIVE = auto()
    OVERLAP = "clash"
    LEAVE = auto()
    ABSENCE = auto()
    UNAVAILABLE = auto()
    RESTRICTION = auto()
    REST = auto()
    WEEKLY_HOURS = auto()
    CONSECUTIVE_DAYS = auto()
    DAY_OFF_REQUEST = auto()
    SECOND_LEADER = auto()
    FULL = auto()
    STARTED = auto()


class SkippedShiftAssignment(ShiftAssignmentWrite):
    reason: ShiftSkipReason


class ShiftWeekCopyResult(ApiModel):
    week: ShiftWeekRead
    created_shift_count: int
    created_assignment_count: int
    skipped_assignments: list[SkippedShiftAssignment]


class StaffFutureShift(ApiModel):
    shift_id: UUID
    department_id: UUID
    week_id: UUID
    start_at: datetime
    end_at: datetime
