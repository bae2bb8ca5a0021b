from enum import StrEnum, auto


class MaintenanceErrorCode(StrEnum):
    MATERIAL_LIMIT_REACHED = auto()
    MATERIAL_REMOVED = auto()
    PHOTO_LIMIT_REACHED = auto()
    RESOLUTION_REQUIRED = auto()
    STAFF_NOT_TECHNICIAN = auto()
    TICKET_ALREADY_CLAIMED = auto()
    TICKET_CLOSED = auto()
