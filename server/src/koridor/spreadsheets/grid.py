"""Writes bordered tables to print and sign, such as the timesheet and the roster, as a workbook."""

import re
from collections.abc import Collection, Sequence
from dataclasses import dataclass
from enum import StrEnum
from functools import cache
from io import BytesIO
from itertools import count
from typing import NamedTuple

from xlsxwriter import Workbook
from xlsxwriter.format import Format
from xlsxwriter.worksheet import Worksheet

from koridor.spreadsheets.writer import configure_printing, create_workbook, fit_row_height

HEADER_ROW_INDEX = 2
PIXELS_PER_CHARACTER = 7
LINE_COLOR = "#A1A1AA"
SIGNATURE_LINE = "." * 80
# Leaves room for a number within Excel's 31 characters.
MAX_NAME_LENGTH = 28
NON_NAME_CHARACTERS = re.compile(r"[\x00-\x1f\ufffe\uffff\\/*?:\[\]']")
NON_XML_CHARACTERS = re.compile("[\x00-\x1f\ufffe\uffff]")


class Fill(StrEnum):
    WEEKEND = "#E4E4E7"
    HOLIDAY = "#FDE68A"
    TOTAL = "#F3F9D2"


class GridColumn(NamedTuple):
    header: str
    # In characters.
    width: float
    fill: Fill | None = None
    is_text: bool = False


class GridCell(NamedTuple):
    value: str | float | None
    # Follows a number through its format, so that the value stays a number.
    suffix: str = ""
    is_bold: bool = False


@dataclass(frozen=True, kw_only=True)
class GridSheet:
    name: str
    title: str
    subtitle: str
    # In points.
    header_height: float
    columns: Sequence[GridColumn]
    rows: Sequence[Sequence[GridCell]]
    notes: Sequence[str]
    signers: Sequence[str]


def encode_grid_workbook(grids: Sequence[GridSheet]) -> bytes:
    output = BytesIO()
    with create_workbook(output) as workbook:
        writer = GridWriter(workbook)
        for grid in grids:
            writer.add_sheet(grid)
    return output.getvalue()


class GridWriter:
    def __init__(self, workbook: Workbook) -> None:
        self._workbook = workbook
        self._title_format = workbook.add_format({"font_size": 16, "bold": True})
        self._subtitle_format = workbook.add_format({"quote_prefix": True})
        self._get_body_format = cache(self._create_body_format)

    def add_sheet(self, grid: GridSheet) -> None:
        name = choose_sheet_name(grid.name, self._workbook.sheetnames)
        sheet = self._workbook.add_worksheet(name)
        write_value(sheet, 0, 0, grid.title, self._title_format)
        write_value(sheet, 1, 0, grid.subtitle, self._subtitle_format)
        self._write_headers(sheet, grid)
        widths = [column.width for column in grid.columns]
        for row_index, row in enumerate(grid.rows, start=HEADER_ROW_INDEX + 1):
            for column_index, (column, cell) in enumerate(zip(grid.columns, row, strict=True)):
                cell_format = self._get_body_format(
                    column.fill, column.is_text, cell.suffix, cell.is_bold
                )
                write_value(sheet, row_index, column_index, cell.value, cell_format)
            texts = (
                cell.value if c.is_text else None for c, cell in zip(grid.columns, row, strict=True)
            )
            fit_row_height(sheet, row_index, texts, widths)
        write_footer(sheet, grid)
        configure_printing(sheet, header_row_index=HEADER_ROW_INDEX)

    def _write_headers(self, sheet: Worksheet, grid: GridSheet) -> None:
        for index, column in enumerate(grid.columns):
            sheet.set_column_pixels(index, index, round(column.width * PIXELS_PER_CHARACTER))
            header_format = self._create_format(
                column.fill, bold=True, align="center", text_wrap=True
            )
            sheet.write_string(HEADER_ROW_INDEX, index, column.header, header_format)
        sheet.set_row(HEADER_ROW_INDEX, grid.header_height)
        sheet.freeze_panes(HEADER_ROW_INDEX + 1, 1)

    def _create_body_format(
        self, fill: Fill | None, is_text: bool, suffix: str, is_bold: bool
    ) -> Format:
        if is_text:
            # With the prefix, text that starts with "=" stays text when the cell is edited.
            return self._create_format(fill, bold=is_bold, text_wrap=True, quote_prefix=True)
        number_format = f'General"{suffix}"' if suffix else "General"
        return self._create_format(
            fill, bold=is_bold, align="center", shrink=True, num_format=number_format
        )

    def _create_format(self, fill: Fill | None, **properties: object) -> Format:
        borders = {"border": 1, "border_color": LINE_COLOR}
        background = {"bg_color": fill.value} if fill else {}
        return self._workbook.add_format(
            {"font_size": 10, "valign": "vcenter", **borders, **background, **properties}
        )


def choose_sheet_name(text: str, used_names: Collection[str]) -> str:
    """Return a valid name that differs from `used_names` in more than case, as Excel requires."""
    stem = NON_NAME_CHARACTERS.sub(" ", text)[:MAX_NAME_LENGTH].strip() or "-"
    used_keys = {name.lower() for name in used_names}
    names = (f"{stem}{number or ''}" for number in count())
    return next(name for name in names if name.lower() not in used_keys)


def write_value(
    sheet: Worksheet, row: int, column: int, value: str | float | None, cell_format: Format
) -> None:
    if value is None or value == "":
        sheet.write_blank(row, column, None, cell_format)
    elif isinstance(value, str):
        sheet.write_string(row, column, NON_XML_CHARACTERS.sub(" ", value), cell_format)
    else:
        sheet.write_number(row, column, value, cell_format)


def write_footer(sheet: Worksheet, grid: GridSheet) -> None:
    """An empty row precedes the notes, and each signer."""
    rows: list[list[str]] = [[], *([note] for note in grid.notes)]
    for signer in grid.signers:
        rows += [[], [signer, SIGNATURE_LINE]]
    for row_index, row in enumerate(rows, start=HEADER_ROW_INDEX + 1 + len(grid.rows)):
        for column_index, text in enumerate(row):
            sheet.write_string(row_index, column_index, text)
