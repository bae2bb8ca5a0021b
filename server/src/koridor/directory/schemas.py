from uuid import UUID

from pydantic import Field

from koridor.core.schemas import ApiModel
from koridor.directory.models import EmploymentType, LeaveCounting
from koridor.directory.staff_schemas import StaffRead


class FacilityRead(ApiModel):
    id: UUID
    name: str
    time_zone: str
    currency: str
    leave_counting: LeaveCounting
    min_rest_hours: int
    weekly_hours: int
    employment_type: EmploymentType
    erasure_count: int = Field(description="When it changes, stored text may have been erased.")


class DepartmentRead(ApiModel):
    id: UUID
    name: str
    is_archived: bool
    is_maintenance: bool
    manager_ids: list[UUID]


class TeamSummary(ApiModel):
    id: UUID
    department_id: UUID
    name: str
    is_archived: bool


class TeamRead(TeamSummary):
    member_ids: list[UUID]


class DirectoryRead(ApiModel):
    facility: FacilityRead
    departments: list[DepartmentRead]
    teams: list[TeamSummary] = Field(description="GET /staff pages through their members.")
    version: int = Field(description="The directory's version, which also covers GET /staff.")


class DirectoryUpdateQuery(ApiModel):
    after_version: int = Field(ge=0, lt=2**53)


class DirectoryUpdate(ApiModel):
    """The records that changed after `afterVersion`, up to and including `version`."""

    after_version: int
    version: int
    facility: FacilityRead | None = None
    departments: list[DepartmentRead] = Field(default_factory=list)
    teams: list[TeamRead] = Field(default_factory=list)
    staff: list[StaffRead] = Field(default_factory=list)
    deleted_ids: list[UUID] = Field(default_factory=list)
