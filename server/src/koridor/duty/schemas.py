from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from koridor.core.schemas import ApiModel, Date, Text


class DutyShift(ApiModel):
    id: UUID
    department_id: UUID
    start_at: datetime
    end_at: datetime
    location: str
    headcount: int
    present_count: int = Field(description="Assignees who are active, not on leave and not absent.")
    leader_id: UUID | None = Field(description="Null if the leader will not be there.")


class DepartmentPhoneRead(ApiModel):
    department_id: UUID
    phone: str


class DutyBoard(ApiModel):
    """Every department while the roster is shared, and otherwise those the caller manages."""

    generated_at: datetime
    is_roster_shared: bool
    shifts: list[DutyShift] = Field(description="From now to the end of tomorrow.")
    phones: list[DepartmentPhoneRead]


class DepartmentPhoneWrite(ApiModel):
    # Kept as typed, because it may be an extension or a short number.
    phone: Annotated[Text, Field(max_length=32, pattern=r"^\+?[ ().-]*([0-9][ ().-]*){2,}$")] | None


class RosterSharingWrite(ApiModel):
    is_roster_shared: bool


class SharedRosterQuery(ApiModel):
    department_id: UUID
    month: Date = Field(description="Any date of the month.")
