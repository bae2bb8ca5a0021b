"""Turns a file into rows of named fields, for any import."""

from collections.abc import Mapping
from dataclasses import dataclass
from enum import StrEnum
from itertools import islice
from typing import Generic, TypeVar

from koridor.core.errors import InvalidInputError
from koridor.spreadsheets.cells import MAX_TEXT_LENGTH, resolve_date_order
from koridor.spreadsheets.errors import (
    MAX_ROW_COUNT,
    SpreadsheetErrorCode,
    create_row_limit_error,
)
from koridor.spreadsheets.headers import (
    HEADER_SEARCH_ROW_COUNT,
    HeaderGuesser,
    Row,
    get_lookup_key,
)
from koridor.spreadsheets.reader import is_workbook, read_sheet
from koridor.spreadsheets.schemas import SheetColumn, SheetLayout

FieldT = TypeVar("FieldT", bound=StrEnum)

SAMPLE_COUNT = 3
TOTAL_LABELS = ("toplam", "geneltoplam", "aratoplam", "total", "grandtotal", "subtotal")


@dataclass(frozen=True)
class TableRow(Generic[FieldT]):
    row_number: int
    # One entry for each mapped field; empty for an empty cell.
    texts: dict[FieldT, str]
    # An unquoted delimiter inside a value shifts every later cell of a CSV row.
    has_extra_cells: bool


@dataclass(frozen=True)
class Table(Generic[FieldT]):
    layout: SheetLayout
    rows: list[TableRow[FieldT]]


def read_table(
    content: bytes, aliases: Mapping[FieldT, str], mapping: Mapping[FieldT, int] | None = None
) -> Table[FieldT]:
    """Read the fields that `mapping` selects, or without it those that `aliases` suggest."""
    guesser = HeaderGuesser({field.value: names for field, names in aliases.items()})
    sheet_rows = read_sheet(content, guesser)
    header_index = guesser.find_header_index(sheet_rows)
    if header_index is None:
        raise InvalidInputError(
            SpreadsheetErrorCode.IMPORT_HEADER_NOT_FOUND,
            f"none of the first {HEADER_SEARCH_ROW_COUNT} rows is a header",
        )
    headers = sheet_rows[header_index]
    # A list exported for printing repeats its header on every page.
    rows_by_number = {
        index + 1: row
        for index, row in enumerate(sheet_rows)
        if index > header_index and row and row != headers and not is_total_row(row)
    }
    if not rows_by_number:
        raise InvalidInputError(SpreadsheetErrorCode.IMPORT_NO_ROWS, "no row follows the header")
    if len(rows_by_number) > MAX_ROW_COUNT:
        raise create_row_limit_error()

    if mapping is None:
        guesses = guesser.guess_mapping(headers)
        mapping = {field: guesses[field] for field in aliases if field in guesses}
    rows = list(rows_by_number.values())
    texts_by_field = {
        field: resolve_date_order(list_column_texts(rows, index))
        for field, index in mapping.items()
    }
    header_count = max(len(headers), max(mapping.values(), default=0) + 1)
    return Table(
        SheetLayout(columns=describe_columns(headers, rows), mapping=mapping),
        [
            TableRow(
                row_number,
                {field: texts[index] for field, texts in texts_by_field.items()},
                has_extra_cells=not is_workbook(content) and any(row[header_count:]),
            )
            for index, (row_number, row) in enumerate(rows_by_number.items())
        ],
    )


def is_total_row(row: Row) -> bool:
    """Match a total's label that only numbers accompany."""
    labels = list(islice((text for text in row if any(map(str.isalpha, text))), 2))
    return len(labels) == 1 and get_lookup_key(labels[0]).startswith(TOTAL_LABELS)


def list_column_texts(rows: list[list[str]], index: int) -> list[str]:
    return [row[index] if index < len(row) else "" for row in rows]


def describe_columns(headers: list[str], rows: list[list[str]]) -> list[SheetColumn]:
    columns = []
    for index in range(max(map(len, [headers, *rows]))):
        header, *texts = list_column_texts([headers, *rows], index)
        values = islice(dict.fromkeys(filter(None, texts)), SAMPLE_COUNT)
        samples = [value[:MAX_TEXT_LENGTH] for value in values]
        if header or samples:
            columns.append(
                SheetColumn(index=index, header=header[:MAX_TEXT_LENGTH], samples=samples)
            )
    return columns
