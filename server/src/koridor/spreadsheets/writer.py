"""Writes plain tables as a workbook, with XlsxWriter: openpyxl is too slow for a long fault log."""

import re
from collections.abc import Iterable, Mapping, Sequence
from dataclasses import dataclass
from datetime import date, datetime
from decimal import Decimal
from io import BytesIO
from math import ceil

from xlsxwriter import Workbook
from xlsxwriter.format import Format
from xlsxwriter.worksheet import Worksheet

CellValue = str | int | Decimal | date | None

# A value at the right edge of its cell would touch the next column's text.
CELL_FORMATS: dict[type, dict[str, object]] = {
    str: {"num_format": "@", "text_wrap": True},
    int: {"align": "left"},
    Decimal: {"num_format": "#,##0.00", "align": "right", "indent": 1},
    date: {"num_format": "dd.mm.yyyy", "align": "left"},
    datetime: {"num_format": "dd.mm.yyyy hh:mm", "align": "left"},
}
A4_PAPER_INDEX = 9
MIN_COLUMN_WIDTH, MAX_COLUMN_WIDTH = 12, 36
# In characters.
CELL_PADDING = 2
# In points. Excel allows no higher row.
LINE_HEIGHT, MAX_ROW_HEIGHT = 15, 409
WIDTH_SAMPLE_ROW_COUNT = 200
ILLEGAL_XML_PATTERN = re.compile("[\x00-\x08\x0b\x0c\x0e-\x1f\ufffe\uffff]")


@dataclass(frozen=True)
class SheetData:
    """A datetime in `rows` is naive, since a workbook has no time zones."""

    title: str
    headers: Sequence[str]
    rows: Sequence[Sequence[CellValue]]


def create_workbook(output: BytesIO) -> Workbook:
    # Temporary files would put the records on disk in plaintext.
    return Workbook(output, {"in_memory": True})


def configure_printing(sheet: Worksheet, *, header_row_index: int, caption: str = "") -> None:
    """Fit the width to one landscape A4 page, and repeat the headings on each further page."""
    sheet.set_landscape()
    sheet.set_paper(A4_PAPER_INDEX)
    # XlsxWriter omits a width of int 1 as the default, and openpyxl then reads no width.
    sheet.fit_to_pages("1", 0)
    sheet.set_margins(left=0.3, right=0.3, top=0.4, bottom=0.5)
    sheet.repeat_rows(0, header_row_index)
    # "&" starts a footer code, and XlsxWriter takes even an escaped "&&G" for an image.
    text = ILLEGAL_XML_PATTERN.sub("", caption).replace("&", "\N{FULLWIDTH AMPERSAND}")
    # The sheet's name, the caption, and the page's number of their count.
    sheet.set_footer(f"&L&A&C{text}&R&P / &N", {"margin": 0.25})


def fit_row_height(
    sheet: Worksheet, row_index: int, values: Iterable[object], widths: Sequence[float]
) -> None:
    """LibreOffice does not fit a row to its wrapped text, so this estimates the lines."""
    line_count = 1
    for value, width in zip(values, widths, strict=True):
        if isinstance(value, str) and (len(value) > width - CELL_PADDING or "\n" in value):
            lengths = (len(line) or 1 for line in value.split("\n"))
            line_count = max(line_count, sum(ceil(n / (width - CELL_PADDING)) for n in lengths))
    if line_count > 1:
        sheet.set_row(row_index, min(line_count * LINE_HEIGHT, MAX_ROW_HEIGHT))


def encode_workbook(sheets: Sequence[SheetData], *, caption: str = "") -> bytes:
    """`caption` is printed in the footer of each page."""
    output = BytesIO()
    with create_workbook(output) as workbook:
        header_format = workbook.add_format({"bold": True, "text_wrap": True})
        formats = {
            value_type: workbook.add_format({"valign": "top", **properties})
            for value_type, properties in CELL_FORMATS.items()
        }
        for data in sheets:
            sheet = workbook.add_worksheet(data.title)
            widths = configure_columns(sheet, data, text_format=formats[str])
            sheet.freeze_panes(1, 0)
            sheet.autofilter(0, 0, len(data.rows), len(data.headers) - 1)
            configure_printing(sheet, header_row_index=0, caption=caption)
            for column_index, header in enumerate(data.headers):
                sheet.write_string(0, column_index, header, header_format)
            write_rows(sheet, data, formats, widths)
    return output.getvalue()


def configure_columns(sheet: Worksheet, data: SheetData, *, text_format: Format) -> list[int]:
    """Return the widths."""
    widths = []
    sample_columns = zip(data.headers, *data.rows[:WIDTH_SAMPLE_ROW_COUNT], strict=True)
    for index, (header, *values) in enumerate(sample_columns):
        # The header wraps between its words.
        text_width = (
            max(len(str(value or "")) for value in (*header.split(), *values)) + CELL_PADDING
        )
        width = min(max(text_width, MIN_COLUMN_WIDTH), MAX_COLUMN_WIDTH)
        # Excel then keeps a number such as 00412 as it is typed into a new row.
        is_text = all(isinstance(value, str) for value in values)
        sheet.set_column(index, index, width, text_format if is_text else None)
        widths.append(width)
    return widths


def write_rows(
    sheet: Worksheet, data: SheetData, formats: Mapping[type, Format], widths: Sequence[int]
) -> None:
    """`write_string` keeps text that starts with "=" as text, which `write` would not."""
    for row_index, row in enumerate(data.rows, start=1):
        fit_row_height(sheet, row_index, row, widths)
        for column_index, value in enumerate(row):
            match value:
                case str() if value:
                    text = ILLEGAL_XML_PATTERN.sub("", value)
                    sheet.write_string(row_index, column_index, text, formats[str])
                case date():
                    sheet.write_datetime(row_index, column_index, value, formats[type(value)])
                case int() | Decimal():
                    sheet.write_number(row_index, column_index, value, formats[type(value)])
