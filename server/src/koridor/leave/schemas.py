"""Day counts are JSON numbers: they are multiples of 0.5, which a float holds exactly."""

import datetime
from typing import Annotated, Literal
from uuid import UUID, uuid4

from pydantic import Field

from koridor.core.pagination import PageQuery
from koridor.core.schemas import ApiModel, Date, Note
from koridor.leave.models import AdjustmentKind, ChargeRule, LeaveEventKind, LeaveStatus, LeaveType
from koridor.shifts.models import ShiftRole
from koridor.sync.schemas import OutboxItemBase

MAX_OPENING_DAYS = 999


class LeaveRequestRead(ApiModel):
    id: UUID
    staff_id: UUID
    type: LeaveType
    start_date: datetime.date
    end_date: datetime.date
    start_year_days: float = Field(description="Days charged to the year of startDate.")
    next_year_days: float = Field(description="Days charged to the year after that of startDate.")
    start_year_refund: float = Field(description="The part of startYearDays that was returned.")
    next_year_refund: float
    status: LeaveStatus
    note: str = ""
    created_by: UUID
    created_at: datetime.datetime
    decided_by: UUID | None
    decided_at: datetime.datetime | None
    decision_note: str = ""
    version: int


class LeaveChange(ApiModel):
    """The payload of `leave:update` and the outbox record."""

    record_type: Literal["leave"] = "leave"
    request: LeaveRequestRead


class LeaveBalance(ApiModel):
    """Annual leave in one calendar year. Pending days do not reduce `remaining_days`."""

    year: int
    entitled_days: int
    carried_days: float
    adjusted_days: float
    approved_days: float
    pending_days: float
    remaining_days: float


class LeaveAdjustmentRead(ApiModel):
    id: UUID
    year: int
    kind: AdjustmentKind
    days: float
    note: str = ""
    created_by: UUID
    created_at: datetime.datetime


class LeaveLedgerRead(ApiModel):
    first_year: int
    opening_days: float | None = Field(description="Null until an admin confirms it.")
    has_carry_over: bool
    balances: list[LeaveBalance] = Field(description="From firstYear to next year.")
    adjustments: list[LeaveAdjustmentRead]


class LeaveEventRead(ApiModel):
    id: UUID
    kind: LeaveEventKind
    actor_id: UUID
    at: datetime.datetime
    note: str = ""
    refunded_days: float = Field(description="Negative if days were charged again.")
    previous_end_date: datetime.date | None


class LeaveDayWeight(ApiModel):
    date: datetime.date
    weight: float


class LeaveHoliday(ApiModel):
    date: datetime.date
    turkish_name: str
    english_name: str


class LeaveCalendar(ApiModel):
    """The dates that a request may cover, and their charge."""

    counting: ChargeRule
    min_date: datetime.date
    max_date: datetime.date
    max_day_count: int
    day_weights: list[LeaveDayWeight] = Field(description="A date that is absent has weight 1.")
    holidays: list[LeaveHoliday]


class LeaveOfflineSet(ApiModel):
    requests: list[LeaveRequestRead]
    balances: list[LeaveBalance]
    calendar: LeaveCalendar


class AbsenceRead(ApiModel):
    id: UUID
    staff_id: UUID
    date: datetime.date
    reason: str = ""


class LeaveAffectedShift(ApiModel):
    """Only the times are set for a shift of a department that the actor does not manage."""

    start_at: datetime.datetime
    end_at: datetime.datetime
    department_id: UUID | None = None
    week_id: UUID | None = None
    role: ShiftRole | None = None
    published_shift_id: UUID | None = Field(default=None, description="Null for a draft.")


class LeaveRequestDetail(ApiModel):
    request: LeaveRequestRead
    events: list[LeaveEventRead] = Field(description="From the oldest.")
    can_decide: bool = Field(description="Whether the actor may approve, reject and cancel.")
    balances: list[LeaveBalance] = Field(description="One for each year of the request.")
    absences: list[AbsenceRead] = Field(description="The requester's absences in the period.")
    affected_shifts: list[LeaveAffectedShift] = Field(description="Empty unless canDecide.")
    colleague_requests: list[LeaveRequestRead] = Field(
        description="The department's pending and approved leave in the period."
    )


class StaffPeriodQuery(PageQuery):
    staff_id: UUID | None = None
    department_id: UUID | None = None
    start_date: Date | None = None
    end_date: Date | None = None
    order: Literal["ascending", "descending"] = "descending"


class LeaveRequestQuery(StaffPeriodQuery):
    statuses: list[LeaveStatus] = Field(default=[], max_length=len(LeaveStatus))


class LeavePeriod(ApiModel):
    start_date: Date
    end_date: Date
    note: Note = ""


class LeaveRequestCreate(LeavePeriod):
    type: LeaveType


class SickLeaveCreate(LeavePeriod):
    id: UUID = Field(default_factory=uuid4, description="A repeat returns the first result.")
    staff_id: UUID


class LeaveDecision(ApiModel):
    note: Note = ""


class LeaveShortening(LeaveDecision):
    end_date: Date


class LeaveAdjustmentCreate(ApiModel):
    id: UUID = Field(description="A repeat returns the first result.")
    staff_id: UUID
    year: int = Field(ge=2000, le=2099)
    days: float = Field(ge=-365, le=365, multiple_of=0.5)
    note: Annotated[Note, Field(min_length=1)]


class OpeningBalanceUpdate(ApiModel):
    staff_id: UUID
    days: float = Field(
        ge=-MAX_OPENING_DAYS,
        le=MAX_OPENING_DAYS,
        multiple_of=0.5,
        description="What the person had left when they entered Koridor, older days included.",
    )


class AbsenceUpdate(ApiModel):
    date: Date
    reason: Annotated[Note, Field(min_length=1)]


class AbsenceCreate(AbsenceUpdate):
    id: UUID = Field(default_factory=uuid4, description="A repeat returns the first result.")
    staff_id: UUID


class LeaveRequestItem(OutboxItemBase):
    kind: Literal["leave.request"]
    payload: LeaveRequestCreate


class LeaveWithdrawItem(OutboxItemBase):
    kind: Literal["leave.withdraw"]
