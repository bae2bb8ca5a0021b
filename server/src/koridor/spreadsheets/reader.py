"""Reads the rows of an .xlsx or .csv file. The content decides the format, never the name."""

import csv
import math
import re
from collections.abc import Iterable, Iterator, Sequence
from contextlib import closing
from io import BytesIO, StringIO
from itertools import islice
from zipfile import ZipFile

from charset_normalizer import from_bytes
from openpyxl import Workbook
from openpyxl.cell import Cell, MergedCell
from openpyxl.reader.excel import ExcelReader
from openpyxl.worksheet.cell_range import CellRange

from koridor.core.errors import AppError, InvalidInputError, PayloadTooLargeError
from koridor.spreadsheets.cells import convert_cell_to_text
from koridor.spreadsheets.errors import (
    MAX_ROW_COUNT,
    SpreadsheetErrorCode,
    create_format_error,
    create_row_limit_error,
)
from koridor.spreadsheets.headers import HEADER_SEARCH_ROW_COUNT, HeaderGuesser
from koridor.spreadsheets.schemas import MAX_COLUMN_COUNT

MAX_UNPACKED_BYTES = 20 * 1024 * 1024
EXCEL_MAX_ROW_COUNT = 1_048_576
ZIP_SIGNATURE = b"PK\x03\x04"
# An .xls file, or an .xlsx file with a password.
OLE_SIGNATURE = b"\xd0\xcf\x11\xe0"
ENCODINGS = ["utf_8", "utf_16", "cp1254"]
DELIMITERS = ",;\t|"
MERGED_RANGE_PATTERN = re.compile(rb"""mergeCell\s+ref=["']([A-Z]+\d+:[A-Z]+\d+)""")


def is_workbook(content: bytes) -> bool:
    return content.startswith(ZIP_SIGNATURE)


def read_sheet(content: bytes, guesser: HeaderGuesser) -> list[list[str]]:
    """Return every row, the empty ones too, so that an index gives the row number."""
    if is_workbook(content):
        return read_workbook(content, guesser)
    if content.startswith(OLE_SIGNATURE):
        raise create_format_error("the file is an OLE container")
    return collect_rows(iterate_csv_rows(decode_text(content), guesser))


def collect_rows(row_iterator: Iterable[Sequence[object]]) -> list[list[str]]:
    """Stop reading as soon as the sheet is certain to exceed MAX_ROW_COUNT."""
    rows: list[list[str]] = []
    filled_row_count = 0
    for cells in row_iterator:
        texts = list(map(convert_cell_to_text, cells)) if any(cells) else []
        is_filled = any(texts)
        rows.append(texts if is_filled else [])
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


def iterate_csv_rows(text: str, guesser: HeaderGuesser) -> Iterator[list[str]]:
    # Without `strict`, an unclosed quote would silently absorb every later row.
    reader = csv.reader(
        StringIO(text, newline=""),
        delimiter=choose_delimiter(text, guesser),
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
            SpreadsheetErrorCode.IMPORT_MALFORMED_CSV,
            f"row {row_number} is not valid CSV: {error}",
            rowNumber=row_number,
        ) from error


def choose_delimiter(text: str, guesser: HeaderGuesser) -> str:
    """Prefer the most recognised headers, then the most cells. A title misleads csv.Sniffer."""
    lines = list(islice(StringIO(text, newline=""), HEADER_SEARCH_ROW_COUNT))

    def score_delimiter(delimiter: str) -> tuple[int, int]:
        rows = [line.split(delimiter, MAX_COLUMN_COUNT) for line in lines]
        return max(guesser.count_fields(rows), 1), sum(map(len, rows))

    return max(DELIMITERS, key=score_delimiter)


def read_workbook(content: bytes, guesser: HeaderGuesser) -> list[list[str]]:
    try:
        require_unpacked_size_within_limit(content)
        reader = ExcelReader(BytesIO(content), read_only=True, data_only=True, keep_links=False)
        reader.read()
        with closing(reader.wb) as workbook:
            sheet_name = choose_sheet_name(workbook, guesser)
            rows = collect_rows(iterate_sheet_rows(workbook, sheet_name))
            fill_merged_cells(rows, list_merged_ranges(reader, sheet_name))
            return rows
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
            SpreadsheetErrorCode.IMPORT_TOO_LARGE_UNPACKED,
            f"the workbook unpacks to {unpacked_bytes} bytes; the limit is {MAX_UNPACKED_BYTES}",
            maxBytes=MAX_UNPACKED_BYTES,
        )


def iterate_sheet_rows(workbook: Workbook, sheet_name: str) -> Iterator[Sequence[object]]:
    sheet = workbook[sheet_name]
    # Some exporters declare wrong dimensions, which would truncate the sheet.
    sheet.reset_dimensions()
    return (list(map(get_shown_value, cells[:MAX_COLUMN_COUNT])) for cells in sheet.iter_rows())


def get_shown_value(cell: Cell | MergedCell) -> object:
    """Excel shows the number 412 as 00412 under the format 00000."""
    if type(cell.value) is int and set(cell.number_format) == {"0"}:
        return str(cell.value).zfill(len(cell.number_format))
    return cell.value


def choose_sheet_name(workbook: Workbook, guesser: HeaderGuesser) -> str:
    """Return the visible sheet that holds the list. A cover or a guide has far fewer fields."""
    field_counts = {
        sheet.title: guesser.count_fields(
            collect_rows(islice(iterate_sheet_rows(workbook, sheet.title), HEADER_SEARCH_ROW_COUNT))
        )
        for sheet in workbook.worksheets
        if sheet.sheet_state == "visible"
    }
    min_count = max(2, max(field_counts.values()) / 2)
    list_names = [name for name, count in field_counts.items() if count >= min_count]
    if len(list_names) > 1:
        raise InvalidInputError(
            SpreadsheetErrorCode.IMPORT_MULTIPLE_SHEETS,
            f"{len(list_names)} sheets hold a list; expected 1",
            sheetNames=list_names,
        )
    return (list_names or list(field_counts))[0]


def list_merged_ranges(reader: ExcelReader, sheet_name: str) -> list[CellRange]:
    """Read-only sheets omit merges, and an editable one allocates every cell of a merged range."""
    paths = {sheet.name: relation.target for sheet, relation in reader.parser.find_sheets()}
    references = MERGED_RANGE_PATTERN.findall(reader.archive.read(paths[sheet_name]))
    return [CellRange(reference.decode()) for reference in references]


def fill_merged_cells(rows: list[list[str]], ranges: list[CellRange]) -> None:
    """Copy the value of each range to every filled row that it spans."""
    spanned_row_count = 0
    for merged_range in ranges:
        index = merged_range.min_col - 1
        spanned_rows = rows[merged_range.min_row - 1 : merged_range.max_row]
        spanned_row_count += len(spanned_rows)
        if spanned_row_count > MAX_ROW_COUNT * MAX_COLUMN_COUNT:
            raise create_format_error("its merged ranges overlap")
        if not spanned_rows or index >= len(spanned_rows[0]):
            continue
        for row in filter(None, spanned_rows[1:]):
            row.extend([""] * (index + 1 - len(row)))
            row[index] = spanned_rows[0][index]
