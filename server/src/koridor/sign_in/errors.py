from enum import StrEnum, auto


class SignInErrorCode(StrEnum):
    CODE_ATTEMPTS_EXCEEDED = auto()
    CODE_CHECKS_PAUSED = auto()
    CODE_EXPIRED = auto()
    CODE_INCORRECT = auto()
    LINK_EXPIRED = auto()
