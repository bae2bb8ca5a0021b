from enum import StrEnum, auto


class StaffImportErrorCode(StrEnum):
    """Failures of the whole file. `StaffImportCauseCode` lists those of one row."""

    IMPORT_DUPLICATE_COLUMN = auto()
    IMPORT_HEADER_NOT_FOUND = auto()
    IMPORT_MALFORMED_CSV = auto()
    IMPORT_MISSING_COLUMN = auto()
    IMPORT_MULTIPLE_SHEETS = auto()
    IMPORT_NO_ROWS = auto()
    IMPORT_PREVIEW_OUTDATED = auto()
    IMPORT_TOO_LARGE_UNPACKED = auto()
    IMPORT_TOO_MANY_ROWS = auto()
    IMPORT_UNSUPPORTED_FORMAT = auto()
