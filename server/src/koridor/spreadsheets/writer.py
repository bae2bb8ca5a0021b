"""Writes plain tables as a workbook."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date, datetime
from decimal import Decimal
from io import BytesIO

from openpyxl import Workbook
from openpyxl.cell import WriteOnlyCell
from openpyxl.cell.cell import ILLEGAL_CHARACTERS_RE, Cell
from openpyxl.styles import Font
from openpyxl.utils import get_column_letter
from openpyxl.worksheet.worksheet import Worksheet

CellValue = str | int | Decimal | date | None

NUMBER_FORMATS = {datetime: "dd.mm.yyyy hh:mm", date: "dd.mm.yyyy", Decimal: "#,##0.00"}
TEXT_FORMAT = "@"
MIN_COLUMN_WIDTH, MAX_COLUMN_WIDTH = 12, 50
WIDTH_SAMPLE_ROW_COUNT = 200


@dataclass(frozen=True)
class SheetData:
    """A datetime in `rows` is naive, since a workbook has no time zones."""

    title: str
    headers: Sequence[str]
    rows: Sequence[Sequence[CellValue]]


def encode_workbook(sheets: Sequence[SheetData]) -> bytes:
    workbook = Workbook(write_only=True)
    for data in sheets:
        sheet = workbook.create_sheet(data.title)
        configure_sheet(sheet, data)
        header_cells = [WriteOnlyCell(sheet, header) for header in data.headers]
        for cell in header_cells:
            cell.font = Font(bold=True)
        sheet.append(header_cells)
        for row in data.rows:
            sheet.append([create_cell(sheet, value) for value in row])
    output = BytesIO()
    workbook.save(output)
    return output.getvalue()


def configure_sheet(sheet: Worksheet, data: SheetData) -> None:
    sample_rows = [data.headers, *data.rows[:WIDTH_SAMPLE_ROW_COUNT]]
    for index in range(len(data.headers)):
        values = [row[index] for row in sample_rows]
        column = sheet.column_dimensions[get_column_letter(index + 1)]
        text_width = max(len(str(value or "")) for value in values) + 3
        column.width = min(max(text_width, MIN_COLUMN_WIDTH), MAX_COLUMN_WIDTH)
        # Excel then keeps a number such as 00412 as it is typed into a new row.
        if all(isinstance(value, str) for value in values):
            column.number_format = TEXT_FORMAT
    sheet.freeze_panes = "A2"
    sheet.auto_filter.ref = f"A1:{get_column_letter(len(data.headers))}{len(data.rows) + 1}"


def create_cell(sheet: Worksheet, value: CellValue) -> Cell | CellValue:
    """A styled cell takes several times as long to write, so plain text stays a value."""
    if isinstance(value, str):
        text = ILLEGAL_CHARACTERS_RE.sub("", value)
        if not text or text[0].isalpha():
            return text or None
        cell = WriteOnlyCell(sheet, text)
        # openpyxl would store a text that starts with "=" as a formula.
        cell.data_type, cell.number_format = "s", TEXT_FORMAT
        return cell
    if value is None or isinstance(value, int):
        return value
    cell = WriteOnlyCell(sheet)
    cell.value, cell.number_format = value, NUMBER_FORMATS[type(value)]
    return cell
