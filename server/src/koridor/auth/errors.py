from enum import StrEnum, auto


class AuthErrorCode(StrEnum):
    CODE_ATTEMPTS_EXCEEDED = auto()
    CODE_EXPIRED = auto()
    CODE_INCORRECT = auto()
