from enum import StrEnum, auto


class LeaveErrorCode(StrEnum):
    ABSENCE_DURING_LEAVE = auto()
    ABSENCE_EXISTS = auto()
    ABSENCE_IN_FUTURE = auto()
    LEAVE_BALANCE_EXCEEDED = auto()
    LEAVE_END_BEFORE_START = auto()
    LEAVE_NOT_SHORTER = auto()
    LEAVE_OUT_OF_RANGE = auto()
    LEAVE_OVERLAP = auto()
    LEAVE_SELF_DECISION = auto()
    LEAVE_STATUS_CONFLICT = auto()
    LEAVE_TOO_LONG = auto()
    LEAVE_YEAR_OUT_OF_RANGE = auto()
