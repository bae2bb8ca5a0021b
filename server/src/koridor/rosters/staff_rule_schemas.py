from uuid import UUID

from pydantic import ValidationInfo, field_validator

from koridor.core.schemas import ApiModel, Date, Name
from koridor.shifts.rule_models import RestrictionKind


class RestrictionWrite(ApiModel):
    kind: RestrictionKind
    start_date: Date
    end_date: Date | None = None

    @field_validator("end_date")
    @classmethod
    def require_ordered_dates(cls, value: Date | None, info: ValidationInfo) -> Date | None:
        start_date = info.data.get("start_date")
        if value and start_date and value < start_date:
            raise ValueError(f"endDate ({value}) is before startDate ({start_date})")
        return value


class RestrictionRead(RestrictionWrite):
    id: UUID


class QualificationWrite(ApiModel):
    name: Name
    expires_on: Date | None = None


class QualificationRead(QualificationWrite):
    id: UUID


class StaffRules(ApiModel):
    restrictions: list[RestrictionRead]
    qualifications: list[QualificationRead]
