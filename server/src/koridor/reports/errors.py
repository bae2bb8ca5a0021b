from enum import StrEnum, auto


class ReportErrorCode(StrEnum):
    REPORT_RANGE_TOO_LONG = auto()
    REPORT_TOO_MANY_FAULTS = auto()
