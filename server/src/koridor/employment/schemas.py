from datetime import date
from uuid import UUID

from pydantic import Field

from koridor.core.schemas import ApiModel
from koridor.directory.models import CarryOverPolicy, EmploymentType


class CarryOverSetting(ApiModel):
    policy: CarryOverPolicy
    from_year: int = Field(ge=2000, le=2099, description="The first year that receives days.")


class EmploymentRules(ApiModel):
    default_type: EmploymentType
    civil_servant: CarryOverSetting
    worker: CarryOverSetting


class EmploymentPeriodRead(ApiModel):
    valid_from: date
    department_id: UUID | None
    title: str
    is_active: bool
    employment_type: EmploymentType
    weekly_hours: int
