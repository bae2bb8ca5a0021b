from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field

from koridor.core.schemas import ApiModel, Language, Name, Token
from koridor.facilities.models import LeaveCounting
from koridor.facilities.time_zones import validate_time_zone
from koridor.staff.schemas import StaffRead, WeeklyHours


class FacilityCreate(ApiModel):
    facility_creation_token: Token
    name: Name
    admin_full_name: Name
    leave_counting: LeaveCounting
    language: Language


class FacilityRead(ApiModel):
    id: UUID
    name: str
    time_zone: str
    currency: str
    leave_counting: LeaveCounting
    min_rest_hours: int
    weekly_hours: int


class FacilityUpdate(ApiModel):
    name: Name
    # PostgreSQL reads a name without an area, such as CET, as a fixed offset.
    time_zone: Annotated[
        str, Field(max_length=64, pattern=r"^(UTC|\w+/.+)$"), AfterValidator(validate_time_zone)
    ]
    currency: str = Field(pattern=r"^[A-Z]{3}$", max_length=3)
    leave_counting: LeaveCounting
    min_rest_hours: int = Field(ge=0, le=48)
    weekly_hours: WeeklyHours


class DepartmentWrite(ApiModel):
    name: Name
    manager_ids: set[UUID] = Field(max_length=50)


class DepartmentRead(ApiModel):
    id: UUID
    name: str
    is_archived: bool
    manager_ids: list[UUID]


class TeamUpdate(ApiModel):
    name: Name
    member_ids: set[UUID] = Field(max_length=2000)


class TeamCreate(TeamUpdate):
    department_id: UUID


class TeamSummary(ApiModel):
    id: UUID
    department_id: UUID
    name: str
    is_archived: bool


class TeamRead(TeamSummary):
    member_ids: list[UUID]


class OrganizationRead(ApiModel):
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
