from enum import StrEnum, auto


class AuthErrorCode(StrEnum):
    ACCOUNT_DEACTIVATED = auto()
    CODE_ATTEMPTS_EXCEEDED = auto()
    CODE_EXPIRED = auto()
    CODE_INCORRECT = auto()
    INVALID_TOKEN = auto()
