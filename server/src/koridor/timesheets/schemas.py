from uuid import UUID

from pydantic import Field

from koridor.core.schemas import ApiModel, Language


class TimesheetQuery(ApiModel):
    department_id: UUID
    year: int = Field(ge=2000, le=2099)
    month: int = Field(ge=1, le=12)
    language: Language
