from datetime import datetime
from uuid import UUID

from pydantic import Field

from koridor.core.schemas import ApiModel
from koridor.cover.models import CoverStatus
from koridor.shifts.models import ShiftRole
from koridor.shifts.schemas import ScheduleConflict, ShiftWarningConfirmation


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
    offer_staff_ids: list[UUID] = Field(description="From the earliest offer.")
    replacement_id: UUID | None
    created_by: UUID
    created_at: datetime


class CoverRequestDetail(CoverRequestRead):
    can_offer: bool
    own_conflict: ScheduleConflict | None = Field(
        description="Why the caller cannot take this colleague's open shift."
    )


class CoverRequestCreate(ApiModel):
    shift_id: UUID
    staff_id: UUID


class CoverCandidate(ApiModel):
    staff_id: UUID
    has_offered: bool
    conflict: ScheduleConflict | None
    rest_hours: float | None = Field(
        description="Time to the person's nearest shift; null if none is within 48 hours."
    )
    hours: float = Field(description="The person's hours in the week, before this shift.")
    weekly_hours: float


class CoverAcceptance(ApiModel):
    staff_id: UUID
    confirmed_warnings: list[ShiftWarningConfirmation] = Field(default=[], max_length=10)
