from enum import StrEnum, auto


class CoverErrorCode(StrEnum):
    COVER_ALREADY_REQUESTED = auto()
    COVER_NOT_ELIGIBLE = auto()
    COVER_OFFER_MISSING = auto()
    COVER_REQUEST_CLOSED = auto()
    COVER_SHIFT_CHANGED = auto()
    COVER_SHIFT_ENDED = auto()
