from enum import StrEnum, auto


class RosterErrorCode(StrEnum):
    DAY_OFF_LIMIT_EXCEEDED = auto()
    DAY_OFF_REQUESTS_CLOSED = auto()
    ROSTER_EMPTY = auto()
    STAFF_RULE_LIMIT_EXCEEDED = auto()
