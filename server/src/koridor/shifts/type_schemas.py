from datetime import time
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field

from koridor.core.schemas import ApiModel, Name, Text

MAX_HEADCOUNT = 50


def require_whole_minute(value: time) -> time:
    if value != time(value.hour, value.minute) or value.tzinfo is not None:
        raise ValueError(f"{value} is not a local time in whole minutes")
    return value


LocalTime = Annotated[time, AfterValidator(require_whole_minute)]
Location = Annotated[Text, Field(max_length=120)]
PatternHeadcount = Annotated[int, Field(ge=0, le=MAX_HEADCOUNT)]


class QualificationRequirement(ApiModel):
    name: Name
    count: int = Field(ge=1, le=MAX_HEADCOUNT)


class ShiftTypeQuery(ApiModel):
    department_id: UUID


class ShiftTypeWrite(ShiftTypeQuery):
    name: Name
    start_time: LocalTime
    end_time: LocalTime = Field(description="On the next day, unless it is after startTime.")
    location: Location
    weekday_headcounts: list[PatternHeadcount] = Field(
        min_length=7, max_length=7, description="From Monday. 0 creates no shift."
    )
    holiday_headcount: PatternHeadcount
    required_qualifications: list[QualificationRequirement] = Field(default=[], max_length=10)
    is_archived: bool = False


class ShiftTypeRead(ShiftTypeWrite):
    id: UUID
