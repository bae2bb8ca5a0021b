from enum import StrEnum, auto


class AnnouncementErrorCode(StrEnum):
    ANNOUNCEMENT_CHANGED = auto()
    ANNOUNCEMENT_CLOSED = auto()
    ANNOUNCEMENT_END_DATE_INVALID = auto()
