"""Converts a file to validated rows, without the database."""

from collections import defaultdict
from dataclasses import dataclass, field

from koridor.core.actor import Role
from koridor.core.errors import InvalidInputError
from koridor.staff_import.cells import MAX_TEXT_LENGTH, CellError, convert_cell_to_text, parse_cell
from koridor.staff_import.errors import StaffImportErrorCode
from koridor.staff_import.header import (
    HEADER_SEARCH_ROW_COUNT,
    Cells,
    Header,
    find_header_index,
    parse_header,
)
from koridor.staff_import.schemas import StaffImportCause
from koridor.staff_import.schemas import StaffImportCauseCode as CauseCode
from koridor.staff_import.schemas import StaffImportColumn as Column
from koridor.staff_import.sheet_reader import MAX_ROW_COUNT, create_row_limit_error, read_sheet


@dataclass
class ParsedRow:
    """A field is None if its cell is absent, empty or invalid. Any cause invalidates the row."""

    row_number: int
    full_name: str | None = None
    email: str | None = None
    title: str | None = None
    department: str | None = None
    phone: str | None = None
    roles: list[Role] | None = None
    annual_leave_days: int | None = None
    weekly_hours: int | None = None
    causes: list[StaffImportCause] = field(default_factory=list)

    def add_cause(self, code: CauseCode, column: Column | None, **params: str | int) -> None:
        self.causes.append(StaffImportCause(code=code, column=column, params=params))


@dataclass(frozen=True)
class ParsedFile:
    rows: list[ParsedRow]
    ignored_headers: list[str]


def parse_staff_file(content: bytes) -> ParsedFile:
    sheet_rows = read_sheet(content)
    header_index = find_header_index(sheet_rows)
    if header_index is None:
        raise InvalidInputError(
            StaffImportErrorCode.IMPORT_HEADER_NOT_FOUND,
            f"none of the first {HEADER_SEARCH_ROW_COUNT} rows has a name and an e-mail header",
        )
    header_cells = sheet_rows[header_index]
    header = parse_header(header_cells)
    # A list exported for printing repeats its header on every page.
    cells_by_row_number = {
        index + 1: cells
        for index, cells in enumerate(sheet_rows)
        if index > header_index and cells != header_cells and has_text(cells)
    }
    if not cells_by_row_number:
        raise InvalidInputError(StaffImportErrorCode.IMPORT_NO_ROWS, "no row follows the header")
    if len(cells_by_row_number) > MAX_ROW_COUNT:
        raise create_row_limit_error()
    rows = [parse_row(number, cells, header) for number, cells in cells_by_row_number.items()]
    reject_duplicate_emails(rows)
    return ParsedFile(rows, header.ignored_headers)


def has_text(cells: Cells) -> bool:
    return any(map(convert_cell_to_text, cells))


def parse_row(row_number: int, cells: Cells, header: Header) -> ParsedRow:
    row = ParsedRow(row_number)
    # An unquoted delimiter inside a value shifts every later cell of a CSV row.
    if has_text(cells[header.cell_count :]):
        row.add_cause(CauseCode.EXTRA_CELLS, None)
    for column, text in get_column_texts(cells, header).items():
        try:
            setattr(row, column, parse_cell(column, text))
        except CellError as error:
            row.add_cause(error.code, column, value=text[:MAX_TEXT_LENGTH], **error.params)
    return row


def get_column_texts(cells: Cells, header: Header) -> dict[Column, str]:
    texts = {
        column: convert_cell_to_text(cells[index]) if index < len(cells) else ""
        for column, index in header.column_indexes.items()
    }
    if Column.FULL_NAME not in texts:
        first_name, last_name = texts.pop(Column.FIRST_NAME), texts.pop(Column.LAST_NAME, "")
        texts[Column.FULL_NAME] = f"{first_name} {last_name}".strip()
    return texts


def reject_duplicate_emails(rows: list[ParsedRow]) -> None:
    """Reject every row of a repeated address: nothing tells which one is correct."""
    rows_by_email = defaultdict(list)
    for row in rows:
        if row.email is not None:
            rows_by_email[row.email].append(row)
    for email, (first_row, *later_rows) in rows_by_email.items():
        if later_rows:
            add_duplicate_cause(first_row, email, other_row=later_rows[0])
        for row in later_rows:
            add_duplicate_cause(row, email, other_row=first_row)


def add_duplicate_cause(row: ParsedRow, email: str, *, other_row: ParsedRow) -> None:
    row.add_cause(
        CauseCode.DUPLICATE_EMAIL, Column.EMAIL, value=email, otherRowNumber=other_row.row_number
    )
