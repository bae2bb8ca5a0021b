from enum import StrEnum, auto


class PrivacyErrorCode(StrEnum):
    DATA_REQUEST_PENDING = auto()
    PERSONAL_DATA_UNAVAILABLE = auto()
    PRIVACY_REQUEST_CLOSED = auto()
