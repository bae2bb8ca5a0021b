from enum import StrEnum, auto


class ChatErrorCode(StrEnum):
    GROUP_TOO_LARGE = auto()
    MESSAGE_EMPTY = auto()
