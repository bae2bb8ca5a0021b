from enum import StrEnum, auto


class FacilityErrorCode(StrEnum):
    FACILITY_CREATION_CLOSED = auto()
    NAME_TAKEN = auto()
    STAFF_NOT_IN_DEPARTMENT = auto()
