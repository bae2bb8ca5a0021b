from enum import StrEnum, auto


class CoverErrorCode(StrEnum):
    COVER_ALREADY_REQUESTED = auto()
    COVER_HANDOVER_INVALID = auto()
    COVER_HANDOVER_REQUIRED = auto()
    COVER_NO_APPROVER = auto()
    COVER_NOT_ELIGIBLE = auto()
    COVER_OFFER_MISSING = auto()
    COVER_REQUEST_CLOSED = auto()
    COVER_SELF_APPROVAL = auto()
    COVER_SHIFT_ENDED = auto()
    COVER_WARNINGS_CHANGED = auto()
