from enum import StrEnum, auto


class AutofillErrorCode(StrEnum):
    AUTOFILL_OUTDATED = auto()
    AUTOFILL_TOO_LARGE = auto()
