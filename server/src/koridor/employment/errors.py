from enum import StrEnum, auto


class EmploymentErrorCode(StrEnum):
    CARRY_OVER_YEAR_OUT_OF_RANGE = auto()
    EFFECTIVE_DATE_OUT_OF_RANGE = auto()
