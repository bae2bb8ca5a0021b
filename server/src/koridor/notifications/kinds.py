from enum import StrEnum, auto


class NotificationCategory(StrEnum):
    TASKS = auto()
    SHIFTS = auto()
    MAINTENANCE = auto()
    CHAT = auto()
    LEAVE = auto()
    APPROVALS = auto()
