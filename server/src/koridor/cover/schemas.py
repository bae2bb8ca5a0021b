from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from pydantic import Field

from koridor.core.schemas import ApiModel, Date, Timestamp
from koridor.cover.models import CoverOfferStatus, CoverStatus
from koridor.shifts.models import ShiftRole

# Colleagues are asked for the nearest shifts only. A long leave is a reason to revise the roster.
MAX_LEAVE_COVER_COUNT = 15


class CoverConflict(StrEnum):
    """Why a person cannot take a shift. UNAVAILABLE stands for every reason that is private."""

    OVERLAP = auto()
    REST = auto()
    UNAVAILABLE = auto()


class CoverWarningKind(StrEnum):
    WEEKLY_HOURS = auto()
    CONSECUTIVE_DAYS = auto()
    MONTHLY_HOURS = auto()
    DAY_OFF_REQUEST = auto()
    QUALIFICATION = auto()


class CoverWarningKey(ApiModel):
    staff_id: UUID = Field(description="The person who gains the shift.")
    kind: CoverWarningKind


class CoverWarning(CoverWarningKey):
    excess_hours: float | None = Field(
        default=None, description="For monthly_hours: the month's overtime after the change."
    )


class CoverShift(ApiModel):
    id: UUID
    start_at: datetime
    end_at: datetime


class CoverRequestRead(ApiModel):
    id: UUID
    department_id: UUID
    week_id: UUID
    shift_id: UUID
    staff_id: UUID = Field(description="The person to be replaced.")
    role: ShiftRole
    start_at: datetime
    end_at: datetime
    location: str
    status: CoverStatus
    invitee_id: UUID | None = Field(description="The one colleague asked; null asks everyone.")
    replacement_id: UUID | None
    handover_at: datetime | None
    approver_id: UUID | None
    created_by: UUID
    created_at: datetime


class CoverOfferRead(ApiModel):
    staff_id: UUID
    status: CoverOfferStatus
    return_shift: CoverShift | None
    return_holder_id: UUID | None = Field(
        description="Which of the two is on the published return shift now, if either."
    )
    is_feasible: bool = Field(description="Whether a pending offer would pass the rules now.")
    warnings: list[CoverWarning] = Field(description="Only for the department's managers.")


class CoverRequestDetail(CoverRequestRead):
    holder_id: UUID | None = Field(
        description="Which of staffId and replacementId is on the published shift now, if either."
    )
    holder_start_at: datetime | None = Field(
        description="When the holder's part begins: later than startAt after a handover."
    )
    is_holder_unavailable: bool
    offers: list[CoverOfferRead] = Field(description="Those the caller may read, earliest first.")
    can_take: bool = Field(description="Whether the caller could offer with nothing in return.")
    return_shifts: list[CoverShift] = Field(description="The caller's shifts that suit a swap.")
    own_conflict: CoverConflict | None = Field(
        description="Why the caller cannot take this colleague's open shift outright."
    )


class CoverAssignmentKey(ApiModel):
    shift_id: UUID
    staff_id: UUID


class CoverRequestCreate(CoverAssignmentKey):
    id: UUID
    invitee_id: UUID | None = None


class CoverColleague(ApiModel):
    staff_id: UUID
    can_take: bool = Field(description="If false, only a swap works.")
    can_swap: bool


class CoverOptions(ApiModel):
    shift: CoverShift
    colleagues: list[CoverColleague] = Field(description="Those who could take it or swap for it.")


class CoverCandidate(ApiModel):
    staff_id: UUID
    phone: str | None
    rest_hours: float | None = Field(
        description="Time to the person's nearest shift; null if none is within 48 hours."
    )
    balance_hours: float = Field(description="The month's hours less required hours, before this.")
    warnings: list[CoverWarning] = Field(description="balanceHours stands for monthly_hours.")


class CoverOfferWrite(ApiModel):
    return_shift_id: UUID | None = None


class CoverOfferKey(CoverOfferWrite):
    """An offer as the caller saw it. The colleague may since have replaced it."""

    staff_id: UUID


class CoverHandover(ApiModel):
    handover_at: Timestamp
    has_worked: bool = Field(description="False if the replaced person worked none of the shift.")


class CoverAcceptance(CoverOfferKey):
    confirmed_warnings: list[CoverWarningKey] = Field(default=[], max_length=10)
    handover: CoverHandover | None = Field(
        default=None, description="Required once the shift has started."
    )


class SickCallQuery(ApiModel):
    staff_id: UUID
    start_date: Date
    end_date: Date


class SickCallShift(CoverShift):
    department_id: UUID


class LeaveCoverCreate(ApiModel):
    id: UUID = Field(description="A repeat returns the first result.")


class OpenedCover(ApiModel):
    request_ids: list[UUID] = Field(
        max_length=MAX_LEAVE_COVER_COUNT, description="The cover requests, earliest shift first."
    )
