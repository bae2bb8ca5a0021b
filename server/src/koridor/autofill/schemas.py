from uuid import UUID

from pydantic import Field

from koridor.autofill.eligibility import ScheduleConflict
from koridor.core.schemas import ApiModel
from koridor.shifts.outbox_schemas import MAX_BULK_ASSIGNMENTS
from koridor.shifts.schemas import ShiftAssignmentWrite


class AutofillOptions(ApiModel):
    excluded_staff_ids: list[UUID] = Field(
        default=[], max_length=2000, description="Members who get no further shift."
    )


class AutofillWorkload(ApiModel):
    """A person's week with the proposal applied, shifts in other departments included."""

    staff_id: UUID
    added_shift_count: int
    hours: float
    weekly_hours: float
    night_count: int
    weekend_count: int


class AutofillConflictCount(ApiModel):
    conflict: ScheduleConflict
    staff_count: int


class AutofillShortage(ApiModel):
    shift_id: UUID
    unfilled_count: int
    reasons: list[AutofillConflictCount] = Field(
        description="Why the other members cannot take the shift, from the most common."
    )


class AutofillProposal(ApiModel):
    week_version: int
    assignments: list[ShiftAssignmentWrite] = Field(
        description="New assignments, and existing ones whose person becomes the leader."
    )
    workloads: list[AutofillWorkload]
    shortages: list[AutofillShortage]


class AutofillApplication(ApiModel):
    week_version: int = Field(ge=0, lt=2**31)
    assignments: list[ShiftAssignmentWrite] = Field(min_length=1, max_length=MAX_BULK_ASSIGNMENTS)
