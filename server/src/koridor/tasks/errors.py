from enum import StrEnum, auto


class TaskErrorCode(StrEnum):
    BLOCK_NOTE_REQUIRED = auto()
    CHECK_MISSED = auto()
    CHECK_NOT_OPEN = auto()
    CHECK_NOT_YOURS = auto()
    CHECKLIST_ANSWER_LIMIT_REACHED = auto()
    CHECKLIST_INCOMPLETE = auto()
    CHECKLIST_ITEM_ANSWERED = auto()
    CHECKLIST_ITEM_CHANGED = auto()
    TASK_PHOTO_LIMIT_REACHED = auto()
    TASK_ALREADY_CLAIMED = auto()
    TASK_BLOCKED = auto()
    TASK_CLOSED = auto()
    TASK_REASSIGNED = auto()
