from enum import StrEnum, auto


class MaintenanceErrorCode(StrEnum):
    ASSET_REQUIRED = auto()
    CALIBRATION_IN_FUTURE = auto()
    CALIBRATION_REQUIRED = auto()
    LEAD_TIME_TOO_LONG = auto()
    MATERIAL_LIMIT_REACHED = auto()
    MATERIAL_REMOVED = auto()
    PHOTO_LIMIT_REACHED = auto()
    REPAIR_TARGET_TOO_SHORT = auto()
    RESOLUTION_REQUIRED = auto()
    STAFF_NOT_TECHNICIAN = auto()
    TICKET_ALREADY_CLAIMED = auto()
    TICKET_CLOSED = auto()
    TICKET_ON_HOLD = auto()
    TICKET_REASSIGNED = auto()
    VALIDITY_TOO_EARLY = auto()
