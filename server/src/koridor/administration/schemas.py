from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field

from koridor.auth.schemas import PhoneKey
from koridor.core.schemas import ApiModel, ClientId, Language, Name, Token
from koridor.directory.models import CarryOverPolicy, EmploymentType, LeaveCounting
from koridor.directory.time_zones import validate_time_zone
from koridor.staff.schemas import WeeklyHours


class FacilityCreate(ApiModel):
    id: ClientId
    facility_creation_token: Token
    name: Name
    admin_full_name: Name
    leave_counting: LeaveCounting
    employment_type: EmploymentType = EmploymentType.WORKER
    civil_servant_carry_over: CarryOverPolicy = CarryOverPolicy.NONE
    worker_carry_over: CarryOverPolicy = CarryOverPolicy.NONE
    language: Language
    phone_key: PhoneKey = None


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
    is_maintenance: bool | None = Field(default=None, description="Null leaves it as it is.")


class DepartmentCreate(DepartmentWrite):
    id: ClientId


class TeamUpdate(ApiModel):
    name: Name
    member_ids: set[UUID] = Field(max_length=2000)


class TeamCreate(TeamUpdate):
    id: ClientId
    department_id: UUID
