from enum import StrEnum, auto


class CheckErrorCode(StrEnum):
    TEMPLATE_CHANGED = auto()
    TEMPLATE_HAS_LOG = auto()
    TEMPLATE_LIMIT_REACHED = auto()
