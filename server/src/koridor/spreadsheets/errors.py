from enum import StrEnum, auto

from koridor.core.errors import InvalidInputError, PayloadTooLargeError

MAX_ROW_COUNT = 10_000


class SpreadsheetErrorCode(StrEnum):
    """Failures of a whole file. `CellErrorCode` lists those of one cell."""

    IMPORT_HEADER_NOT_FOUND = auto()
    IMPORT_MALFORMED_CSV = auto()
    IMPORT_MISSING_COLUMN = auto()
    IMPORT_MULTIPLE_SHEETS = auto()
    IMPORT_NO_ROWS = auto()
    IMPORT_PREVIEW_OUTDATED = auto()
    IMPORT_TOO_LARGE_UNPACKED = auto()
    IMPORT_TOO_MANY_ROWS = auto()
    IMPORT_UNSUPPORTED_FORMAT = auto()


def create_format_error(cause: str) -> InvalidInputError:
    return InvalidInputError(
        SpreadsheetErrorCode.IMPORT_UNSUPPORTED_FORMAT, f"expected .xlsx or .csv, but {cause}"
    )


def create_row_limit_error() -> PayloadTooLargeError:
    return PayloadTooLargeError(
        SpreadsheetErrorCode.IMPORT_TOO_MANY_ROWS,
        f"the sheet has more than {MAX_ROW_COUNT} rows",
        maxRows=MAX_ROW_COUNT,
    )


def create_missing_column_error(column: str) -> InvalidInputError:
    return InvalidInputError(
        SpreadsheetErrorCode.IMPORT_MISSING_COLUMN,
        f"mapping has no column for {column}",
        column=column,
    )
