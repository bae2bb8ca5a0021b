"""Reads the rows of an .xlsx or .csv file. The content decides the format, never the name."""

import csv
import math
from collections.abc import Iterable, Iterator
from contextlib import closing
from io import BytesIO, StringIO
from itertools import islice
from zipfile import ZipFile

from charset_normalizer import from_bytes
from openpyxl import Workbook, load_workbook

from koridor.core.errors import AppError, InvalidInputError, PayloadTooLargeError
from koridor.staff_import.errors import StaffImportErrorCode
from koridor.staff_import.header import (
    HEADER_SEARCH_ROW_COUNT,
    Cells,
    find_header_index,
    list_known_columns,
)
from koridor.staff_import.schemas import StaffImportColumn

MAX_ROW_COUNT = 10_000
MAX_UNPACKED_BYTES = 20 * 1024 * 1024
MAX_COLUMN_COUNT = 256
EXCEL_MAX_ROW_COUNT = 1_048_576
ZIP_SIGNATURE = b"PK\x03\x04"
# An .xls file, or an .xlsx file with a password.
OLE_SIGNATURE = b"\xd0\xcf\x11\xe0"
ENCODINGS = ["utf_8", "utf_16", "cp1254"]
DELIMITERS = ",;\t"


def read_sheet(content: bytes) -> list[Cells]:
    """Return every row, the empty ones too, so that an index gives the row number."""
    if content.startswith(ZIP_SIGNATURE):
        return read_workbook(content)
    if content.startswith(OLE_SIGNATURE):
        raise create_format_error("the file is an OLE container")
    return collect_rows(iterate_csv_rows(content))


def collect_rows(row_iterator: Iterable[Cells]) -> list[Cells]:
    """Stop reading as soon as the sheet is certain to exceed MAX_ROW_COUNT."""
    rows: list[Cells] = []
    filled_row_count = 0
    for cells in row_iterator:
        is_filled = any(cells)
        rows.append(cells if is_filled else ())
        filled_row_count += is_filled
        if (
            filled_row_count > MAX_ROW_COUNT + HEADER_SEARCH_ROW_COUNT
            or len(rows) > EXCEL_MAX_ROW_COUNT
        ):
            raise create_row_limit_error()
    return rows


def decode_text(content: bytes) -> str:
    # The library scores valid UTF-8 below cp1254 if the text has invisible characters, so its
    # score neither excludes nor ranks a match.
    matches = from_bytes(content, cp_isolation=ENCODINGS, threshold=math.inf)
    if not matches:
        raise create_format_error(f"the file is not text in any of {ENCODINGS}")
    return str(min(matches, key=lambda match: ENCODINGS.index(match.encoding)))


def iterate_csv_rows(content: bytes) -> Iterator[Cells]:
    text = decode_text(content)
    # Without `strict`, an unclosed quote would silently absorb every later row.
    reader = csv.reader(
        StringIO(text, newline=""),
        delimiter=choose_delimiter(text),
        skipinitialspace=True,
        strict=True,
    )
    row_number = 1
    try:
        for cells in reader:
            yield cells[:MAX_COLUMN_COUNT]
            row_number += 1
    except csv.Error as error:
        raise InvalidInputError(
            StaffImportErrorCode.IMPORT_MALFORMED_CSV,
            f"row {row_number} is not valid CSV: {error}",
            rowNumber=row_number,
        ) from error


def choose_delimiter(text: str) -> str:
    """Return the delimiter that yields the most known headers. A title misleads csv.Sniffer."""
    lines = list(islice(StringIO(text, newline=""), HEADER_SEARCH_ROW_COUNT))

    def count_known_columns(delimiter: str) -> int:
        rows = (line.split(delimiter, MAX_COLUMN_COUNT) for line in lines)
        return max((len(list_known_columns(cells)) for cells in rows), default=0)

    return max(DELIMITERS, key=count_known_columns)


def read_workbook(content: bytes) -> list[Cells]:
    try:
        require_unpacked_size_within_limit(content)
        workbook = load_workbook(BytesIO(content), read_only=True, data_only=True, keep_links=False)
        with closing(workbook):
            return collect_rows(iterate_sheet_rows(workbook, choose_sheet_name(workbook)))
    except AppError:
        raise
    # openpyxl has no base exception: a damaged file raises zip, XML, key, type or value errors.
    except Exception as error:
        raise create_format_error(f"reading the workbook raised {type(error).__name__}") from error


def require_unpacked_size_within_limit(content: bytes) -> None:
    # ZipFile never returns more of a member than its declared size.
    with ZipFile(BytesIO(content)) as archive:
        unpacked_bytes = sum(member.file_size for member in archive.infolist())
    if unpacked_bytes > MAX_UNPACKED_BYTES:
        raise PayloadTooLargeError(
            StaffImportErrorCode.IMPORT_TOO_LARGE_UNPACKED,
            f"the workbook unpacks to {unpacked_bytes} bytes; the limit is {MAX_UNPACKED_BYTES}",
            maxBytes=MAX_UNPACKED_BYTES,
        )


def iterate_sheet_rows(workbook: Workbook, sheet_name: str) -> Iterator[Cells]:
    sheet = workbook[sheet_name]
    # Some exporters declare wrong dimensions, which would truncate the sheet.
    sheet.reset_dimensions()
    return sheet.iter_rows(max_col=MAX_COLUMN_COUNT, values_only=True)


def choose_sheet_name(workbook: Workbook) -> str:
    """Return the visible sheet whose header has an e-mail column, or else the first one."""
    visible_names = [sheet.title for sheet in workbook.worksheets if sheet.sheet_state == "visible"]
    staff_sheet_names = [name for name in visible_names if has_email_header(workbook, name)]
    if len(staff_sheet_names) > 1:
        raise InvalidInputError(
            StaffImportErrorCode.IMPORT_MULTIPLE_SHEETS,
            f"{len(staff_sheet_names)} sheets hold a staff list; expected 1",
            sheetNames=staff_sheet_names,
        )
    return (staff_sheet_names or visible_names)[0]


def has_email_header(workbook: Workbook, sheet_name: str) -> bool:
    rows = list(islice(iterate_sheet_rows(workbook, sheet_name), HEADER_SEARCH_ROW_COUNT))
    index = find_header_index(rows)
    return index is not None and StaffImportColumn.EMAIL in list_known_columns(rows[index])


def create_format_error(cause: str) -> InvalidInputError:
    return InvalidInputError(
        StaffImportErrorCode.IMPORT_UNSUPPORTED_FORMAT, f"expected .xlsx or .csv, but {cause}"
    )


def create_row_limit_error() -> PayloadTooLargeError:
    return PayloadTooLargeError(
        StaffImportErrorCode.IMPORT_TOO_MANY_ROWS,
        f"the sheet has more than {MAX_ROW_COUNT} rows",
        maxRows=MAX_ROW_COUNT,
    )
