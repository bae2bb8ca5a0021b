from enum import StrEnum, auto


class TimesheetErrorCode(StrEnum):
    SHIFT_NOT_STARTED = auto()
    WORKED_HOURS_OUTSIDE_SHIFT = auto()
    WORKED_HOURS_OVERLAP = auto()
    WORKED_HOURS_SELF_CORRECTION = auto()
