from datetime import datetime
from uuid import UUID

from pydantic import Field

from koridor.core.schemas import ApiModel
from koridor.cover.models import CoverStatus
from koridor.shifts.models import ShiftRole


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
