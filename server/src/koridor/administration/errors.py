from enum import StrEnum, auto


class AdministrationErrorCode(StrEnum):
    ARCHIVE_BLOCKED = auto()
    DEPARTMENT_IN_USE = auto()
    FACILITY_CREATION_CLOSED = auto()
    NAME_TAKEN = auto()
    STAFF_NOT_IN_DEPARTMENT = auto()
    TEAM_IN_USE = auto()
    TIME_ZONE_IN_USE = auto()
