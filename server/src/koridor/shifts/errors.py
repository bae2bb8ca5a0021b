from enum import StrEnum, auto


class ShiftErrorCode(StrEnum):
    SHIFT_OVERLAP = "shift_clash"
    SHIFT_DURATION_INVALID = auto()
    SHIFT_LEADER_MISSING = auto()
    SHIFT_LIMIT_EXCEEDED = auto()
    SHIFT_OUTSIDE_WEEK = auto()
    SHIFT_SECOND_LEADER = auto()
    SHIFT_TYPE_DUPLICATE = auto()
    SHIFT_TYPE_LIMIT_EXCEEDED = auto()
    SHIFT_WARNINGS_UNCONFIRMED = auto()
    SHIFT_WEEK_CHANGED = auto()
    SHIFT_WEEK_EMPTY = auto()
    SHIFT_WEEK_NO_APPROVER = auto()
    SHIFT_WEEK_PUBLISHED = auto()
    SHIFT_WEEK_SELF_APPROVAL = auto()
