from enum import StrEnum, auto


class StaffErrorCode(StrEnum):
    EMAIL_TAKEN = auto()
    STAFF_INACTIVE = auto()
