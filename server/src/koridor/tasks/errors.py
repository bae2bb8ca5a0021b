from enum import StrEnum, auto


class TaskErrorCode(StrEnum):
    BLOCK_NOTE_REQUIRED = auto()
    TASK_ALREADY_CLAIMED = auto()
    TASK_BLOCKED = auto()
    TASK_CLOSED = auto()
    TASK_REASSIGNED = auto()
