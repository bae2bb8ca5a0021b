from datetime import date
from uuid import UUID

from pydantic import Field

from koridor.autofill.problem import ExclusionReason
from koridor.core.schemas import ApiModel
from koridor.rosters.schemas import RosterKey, WeekVersion, WeekVersions
from koridor.shifts.schemas import Monday, ShiftAssignmentWrite
from koridor.shifts.type_schemas import QualificationRequirement

MAX_ASSIGNMENTS = 6000


class AutofillOptions(RosterKey):
    week_start: Monday | None = Field(
        default=None, description="Fills only this week of the month."
    )
    excluded_staff_ids: list[UUID] = Field(
        default=[], max_length=2000, description="Members who get no further shift."
    )
    overtime_allowance_hours: int | None = Field(
        default=None, ge=0, le=300, description="Per person and month. Null selects the suggestion."
    )


class AutofillProgress(RosterKey):
    """The `autofill:progress` event."""

    fraction: float


class AutofillExclusion(ApiModel):
    reason: ExclusionReason
    staff_ids: list[UUID]


class AutofillShortage(ApiModel):
    shift_id: UUID
    unfilled_count: int
    missing_qualifications: list[QualificationRequirement]
    exclusions: list[AutofillExclusion] = Field(description="Why nobody else can be added.")


class AutofillDeniedDayOff(ApiModel):
    staff_id: UUID
    date: date
    shift_id: UUID
    is_existing_assignment: bool
    exclusions: list[AutofillExclusion] = Field(description="Why nobody else can take the slot.")


class AutofillProposal(ApiModel):
    weeks: list[WeekVersion]
    assignments: list[ShiftAssignmentWrite] = Field(
        description="New assignments, and existing ones whose role changes."
    )
    shortages: list[AutofillShortage]
    denied_days_off: list[AutofillDeniedDayOff]
    overtime_allowance_hours: int
    suggested_allowance_hours: int = Field(description="The smallest that fills the most slots.")


class AutofillApplication(WeekVersions):
    assignments: list[ShiftAssignmentWrite] = Field(min_length=1, max_length=MAX_ASSIGNMENTS)
