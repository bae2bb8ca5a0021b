"""Converts a file to validated rows, without the database."""

import re
from collections import defaultdict
from collections.abc import Hashable, Mapping, Sequence
from dataclasses import dataclass, field
from datetime import date

from koridor.core.actor import Role
from koridor.directory.former_identifiers import get_staff_number_key
from koridor.directory.models import EmploymentType
from koridor.spreadsheets.cells import MAX_TEXT_LENGTH, CellError, fold_text
from koridor.spreadsheets.errors import create_missing_column_error
from koridor.spreadsheets.schemas import SheetLayout
from koridor.spreadsheets.table import TableRow, read_table
from koridor.staff_import.cells import parse_cell
from koridor.staff_import.schemas import StaffImportCause
from koridor.staff_import.schemas import StaffImportCauseCode as CauseCode
from koridor.staff_import.schemas import StaffImportColumn as Column
from koridor.staff_import.vocabulary import COLUMN_ALIASES

OPENING_HEADER_PATTERN = re.compile("acilis|opening")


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
    staff_number: str | None = None
    employment_type: EmploymentType | None = None
    start_date: date | None = None
    annual_leave_days: int | None = None
    opening_leave_days: float | None = None
    weekly_hours: int | None = None
    causes: list[StaffImportCause] = field(default_factory=list)

    @property
    def staff_number_key(self) -> str | None:
        return self.staff_number and get_staff_number_key(self.staff_number)

    def add_cause(self, code: CauseCode, column: Column | None, **params: str | int) -> None:
        self.causes.append(StaffImportCause(code=code, column=column, params=params))


@dataclass(frozen=True)
class ParsedFile:
    rows: list[ParsedRow]
    ignored_headers: list[str]


def guess_layout(content: bytes) -> SheetLayout:
    layout = read_table(content, COLUMN_ALIASES).layout
    mapping = layout.mapping
    # A list's current balance already lacks the leave in Koridor, which would be deducted twice.
    if not any(
        OPENING_HEADER_PATTERN.search(fold_text(column.header)) for column in layout.columns
    ):
        mapping.pop(Column.OPENING_LEAVE_DAYS, None)
    if Column.FULL_NAME in mapping:
        mapping.pop(Column.FIRST_NAME, None)
        mapping.pop(Column.LAST_NAME, None)
    elif (
        Column.FIRST_NAME in mapping and Column.LAST_NAME not in mapping and has_whole_names(layout)
    ):
        mapping[Column.FULL_NAME] = mapping.pop(Column.FIRST_NAME)
    return layout


def has_whole_names(layout: SheetLayout) -> bool:
    """A column headed "Name" holds whole names, unless another column may hold the surnames."""
    name_index = layout.mapping[Column.FIRST_NAME]
    samples = next(column.samples for column in layout.columns if column.index == name_index)
    last_index = max(column.index for column in layout.columns if column.header)
    column_count = sum(column.index <= last_index for column in layout.columns)
    return len(layout.mapping) == column_count or all(" " in name for name in samples)


def parse_staff_file(content: bytes, mapping: Mapping[Column, int] | None = None) -> ParsedFile:
    if mapping is None:
        mapping = {Column(name): index for name, index in guess_layout(content).mapping.items()}
    has_name_parts = Column.FULL_NAME not in mapping and Column.FIRST_NAME in mapping
    for column in (Column.LAST_NAME if has_name_parts else Column.FULL_NAME, Column.EMAIL):
        if column not in mapping:
            raise create_missing_column_error(column)
    table = read_table(content, COLUMN_ALIASES, mapping)
    rows = [parse_row(row) for row in table.rows]
    reject_duplicates(rows, [row.email for row in rows], CauseCode.DUPLICATE_EMAIL, Column.EMAIL)
    number_keys = [row.staff_number_key for row in rows]
    reject_duplicates(rows, number_keys, CauseCode.DUPLICATE_PERSON, Column.STAFF_NUMBER)
    ignored_headers = [
        column.header
        for column in table.layout.columns
        if column.header and column.index not in mapping.values()
    ]
    return ParsedFile(rows, ignored_headers)


def parse_row(table_row: TableRow[Column]) -> ParsedRow:
    row = ParsedRow(table_row.row_number)
    if table_row.has_extra_cells:
        row.add_cause(CauseCode.EXTRA_CELLS, None)
    texts = dict(table_row.texts)
    first_name, last_name = texts.pop(Column.FIRST_NAME, ""), texts.pop(Column.LAST_NAME, "")
    texts.setdefault(Column.FULL_NAME, f"{first_name} {last_name}".strip())
    for column, text in texts.items():
        try:
            setattr(row, column, parse_cell(column, text))
        except CellError as error:
            row.add_cause(
                CauseCode(error.code), column, value=text[:MAX_TEXT_LENGTH], **error.params
            )
    return row


def reject_duplicates(
    rows: list[ParsedRow], keys: Sequence[Hashable], code: CauseCode, column: Column | None
) -> None:
    """Reject every row of a repeated key: nothing tells which one is correct."""
    rows_by_key = defaultdict(list)
    for row, key in zip(rows, keys, strict=True):
        if key is not None:
            rows_by_key[key].append(row)
    for first_row, *later_rows in rows_by_key.values():
        if later_rows:
            first_row.add_cause(code, column, otherRowNumber=later_rows[0].row_number)
        for row in later_rows:
            row.add_cause(code, column, otherRowNumber=first_row.row_number)
