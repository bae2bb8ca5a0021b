"""Finds the header row of a sheet and maps its cells to columns."""

from collections.abc import Sequence
from dataclasses import dataclass

from koridor.core.errors import InvalidInputError
from koridor.staff_import.cells import MAX_TEXT_LENGTH, convert_cell_to_text
from koridor.staff_import.errors import StaffImportErrorCode
from koridor.staff_import.schemas import StaffImportColumn as Column
from koridor.staff_import.vocabulary import COLUMNS_BY_KEY, get_lookup_key

HEADER_SEARCH_ROW_COUNT = 50

Cells = Sequence[object]


@dataclass(frozen=True)
class Header:
    column_indexes: dict[Column, int]
    ignored_headers: list[str]
    cell_count: int


def find_column(cell: object) -> Column | None:
    return COLUMNS_BY_KEY.get(get_lookup_key(cell)) if isinstance(cell, str) else None


def list_known_columns(cells: Cells) -> set[Column]:
    return {column for cell in cells if (column := find_column(cell))}


def is_header_row(cells: Cells) -> bool:
    """One known cell is not enough: a title block may hold a label such as "Birim:"."""
    return len(list_known_columns(cells)) >= 2


def find_header_index(rows: Sequence[Cells]) -> int | None:
    """Return the index of the first row with the most known columns."""
    indexes = [
        index for index, cells in enumerate(rows[:HEADER_SEARCH_ROW_COUNT]) if is_header_row(cells)
    ]
    return max(indexes, key=lambda index: len(list_known_columns(rows[index])), default=None)


def parse_header(cells: Cells) -> Header:
    labels = [convert_cell_to_text(cell)[:MAX_TEXT_LENGTH] for cell in cells]
    indexes: dict[Column, int] = {}
    for index, label in enumerate(labels):
        column = find_column(label)
        if column in indexes:
            raise InvalidInputError(
                StaffImportErrorCode.IMPORT_DUPLICATE_COLUMN,
                f"columns {indexes[column] + 1} and {index + 1} both map to {column}",
                column=column,
                firstHeader=labels[indexes[column]],
                secondHeader=label,
            )
        if column is not None:
            indexes[column] = index
    if Column.FULL_NAME in indexes:
        indexes.pop(Column.FIRST_NAME, None)
        indexes.pop(Column.LAST_NAME, None)
    elif Column.FIRST_NAME not in indexes:
        raise create_missing_column_error(Column.FULL_NAME)
    if Column.EMAIL not in indexes:
        raise create_missing_column_error(Column.EMAIL)
    ignored_headers = [
        label for index, label in enumerate(labels) if label and index not in indexes.values()
    ]
    return Header(indexes, ignored_headers, len(cells))


def create_missing_column_error(column: Column) -> InvalidInputError:
    return InvalidInputError(
        StaffImportErrorCode.IMPORT_MISSING_COLUMN,
        f"the header row has no {column} column",
        column=column,
    )
