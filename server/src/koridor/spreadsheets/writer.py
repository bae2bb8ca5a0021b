"""Writes plain tables as a workbook.

It writes the XML itself, because openpyxl needs most of a minute for a large hospital's fault log.
"""

import re
from collections.abc import Iterable, Iterator, Sequence
from dataclasses import dataclass
from datetime import date, datetime, timedelta
from decimal import Decimal
from functools import lru_cache
from io import BytesIO
from xml.sax.saxutils import escape, quoteattr
from zipfile import ZIP_DEFLATED, ZipFile

from openpyxl.utils import absolute_coordinate, get_column_letter, quote_sheetname

CellValue = str | int | Decimal | date | None

MIN_COLUMN_WIDTH, MAX_COLUMN_WIDTH = 12, 50
WIDTH_SAMPLE_ROW_COUNT = 200
# A workbook stores a date as the number of days since this one.
EPOCH = datetime.fromisoformat("1899-12-30")
ONE_DAY = timedelta(days=1)
# Most cells repeat a name or a label.
CELL_CACHE_SIZE = 10_000
ILLEGAL_XML_PATTERN = re.compile("[\x00-\x08\x0b\x0c\x0e-\x1f\ufffe\uffff]")

XML_DECLARATION = '<?xml version="1.0" encoding="UTF-8" standalone="yes"?>\n'
MAIN_NAMESPACE = "http://schemas.openxmlformats.org/spreadsheetml/2006/main"
PACKAGE_NAMESPACE = "http://schemas.openxmlformats.org/package/2006"
RELATIONSHIP_NAMESPACE = "http://schemas.openxmlformats.org/officeDocument/2006/relationships"
CONTENT_TYPE_PREFIX = "application/vnd.openxmlformats-officedocument.spreadsheetml"

# The indexes of the `xf` elements in the `cellXfs` of STYLES_XML.
GENERAL_STYLE, HEADER_STYLE, TEXT_STYLE, DATE_STYLE, DATE_TIME_STYLE, MONEY_STYLE = range(6)
# The formats 49 (text) and 4 (#,##0.00) are built in.
STYLES_XML = f"""<styleSheet xmlns="{MAIN_NAMESPACE}">
<numFmts count="2">
  <numFmt numFmtId="164" formatCode="dd.mm.yyyy"/>
  <numFmt numFmtId="165" formatCode="dd.mm.yyyy hh:mm"/>
</numFmts>
<fonts count="2">
  <font><sz val="11"/><name val="Calibri"/></font>
  <font><b/><sz val="11"/><name val="Calibri"/></font>
</fonts>
<fills count="2">
  <fill><patternFill patternType="none"/></fill>
  <fill><patternFill patternType="gray125"/></fill>
</fills>
<borders count="1"><border><left/><right/><top/><bottom/><diagonal/></border></borders>
<cellStyleXfs count="1"><xf numFmtId="0" fontId="0" fillId="0" borderId="0"/></cellStyleXfs>
<cellXfs count="6">
  <xf numFmtId="0" fontId="0" fillId="0" borderId="0" xfId="0"/>
  <xf numFmtId="0" fontId="1" fillId="0" borderId="0" xfId="0" applyFont="1"/>
  <xf numFmtId="49" fontId="0" fillId="0" borderId="0" xfId="0" applyNumberFormat="1"/>
  <xf numFmtId="164" fontId="0" fillId="0" borderId="0" xfId="0" applyNumberFormat="1"/>
  <xf numFmtId="165" fontId="0" fillId="0" borderId="0" xfId="0" applyNumberFormat="1"/>
  <xf numFmtId="4" fontId="0" fillId="0" borderId="0" xfId="0" applyNumberFormat="1"/>
</cellXfs>
<cellStyles count="1"><cellStyle name="Normal" xfId="0" builtinId="0"/></cellStyles>
</styleSheet>"""
FROZEN_HEADER_XML = (
    '<sheetViews><sheetView workbookViewId="0">'
    '<pane ySplit="1" topLeftCell="A2" activePane="bottomLeft" state="frozen"/>'
    "</sheetView></sheetViews>"
)


@dataclass(frozen=True)
class SheetData:
    """A datetime in `rows` is naive, since a workbook has no time zones."""

    title: str
    headers: Sequence[str]
    rows: Sequence[Sequence[CellValue]]


def encode_workbook(sheets: Sequence[SheetData]) -> bytes:
    sheet_paths = [f"xl/worksheets/sheet{index + 1}.xml" for index in range(len(sheets))]
    # The sheets are first, so that sheet n has the relationship rIdn.
    workbook_targets = dict.fromkeys(sheet_paths, "worksheet") | {"xl/styles.xml": "styles"}
    parts = {
        "[Content_Types].xml": format_content_types(workbook_targets),
        "_rels/.rels": format_relationships({"xl/workbook.xml": "officeDocument"}),
        "xl/workbook.xml": format_workbook(sheets),
        "xl/_rels/workbook.xml.rels": format_relationships(workbook_targets),
        "xl/styles.xml": STYLES_XML,
    }
    output = BytesIO()
    with ZipFile(output, "w", ZIP_DEFLATED, compresslevel=3) as archive:
        for path, xml in parts.items():
            archive.writestr(path, XML_DECLARATION + xml)
        for path, sheet in zip(sheet_paths, sheets, strict=True):
            with archive.open(path, "w") as part:
                part.writelines(xml.encode() for xml in generate_sheet_xml(sheet))
    return output.getvalue()


def format_content_types(kinds_by_path: dict[str, str]) -> str:
    overrides = "".join(
        f'<Override PartName="/{path}" ContentType="{CONTENT_TYPE_PREFIX}.{kind}+xml"/>'
        for path, kind in ({"xl/workbook.xml": "sheet.main"} | kinds_by_path).items()
    )
    return (
        f'<Types xmlns="{PACKAGE_NAMESPACE}/content-types"><Default Extension="rels"'
        ' ContentType="application/vnd.openxmlformats-package.relationships+xml"/>'
        f'<Default Extension="xml" ContentType="application/xml"/>{overrides}</Types>'
    )


def format_relationships(kinds_by_path: dict[str, str]) -> str:
    elements = "".join(
        f'<Relationship Id="rId{number}" Type="{RELATIONSHIP_NAMESPACE}/{kind}" Target="/{path}"/>'
        for number, (path, kind) in enumerate(kinds_by_path.items(), start=1)
    )
    return f'<Relationships xmlns="{PACKAGE_NAMESPACE}/relationships">{elements}</Relationships>'


def format_workbook(sheets: Sequence[SheetData]) -> str:
    elements = "".join(
        f'<sheet name={quoteattr(sheet.title)} sheetId="{number}" r:id="rId{number}"/>'
        for number, sheet in enumerate(sheets, start=1)
    )
    # Excel sorts a filtered range by this name.
    filter_names = "".join(
        f'<definedName name="_xlnm._FilterDatabase" localSheetId="{index}" hidden="1">'
        f"{escape(quote_sheetname(sheet.title))}!{absolute_coordinate(format_range(sheet))}"
        "</definedName>"
        for index, sheet in enumerate(sheets)
    )
    return (
        f'<workbook xmlns="{MAIN_NAMESPACE}" xmlns:r="{RELATIONSHIP_NAMESPACE}">'
        f"<bookViews><workbookView/></bookViews><sheets>{elements}</sheets>"
        f"<definedNames>{filter_names}</definedNames></workbook>"
    )


def format_range(sheet: SheetData) -> str:
    return f"A1:{get_column_letter(len(sheet.headers))}{len(sheet.rows) + 1}"


def generate_sheet_xml(sheet: SheetData) -> Iterator[str]:
    letters = [get_column_letter(index + 1) for index in range(len(sheet.headers))]
    cell_range = format_range(sheet)
    header_cells = (format_text_cell(header, HEADER_STYLE) for header in sheet.headers)
    yield f'{XML_DECLARATION}<worksheet xmlns="{MAIN_NAMESPACE}"><dimension ref="{cell_range}"/>'
    yield f"{FROZEN_HEADER_XML}<cols>{format_columns(sheet)}</cols>"
    yield f"<sheetData>{format_row(1, letters, header_cells)}"
    for row_number, row in enumerate(sheet.rows, start=2):
        yield format_row(row_number, letters, map(format_cell, row))
    yield f'</sheetData><autoFilter ref="{cell_range}"/></worksheet>'


def format_row(row_number: int, letters: Sequence[str], cells: Iterable[str]) -> str:
    elements = [
        f'<c r="{letter}{row_number}" {cell}</c>'
        for letter, cell in zip(letters, cells, strict=True)
        if cell
    ]
    return f'<row r="{row_number}">{"".join(elements)}</row>'


def format_columns(sheet: SheetData) -> str:
    elements = []
    sample_columns = zip(sheet.headers, *sheet.rows[:WIDTH_SAMPLE_ROW_COUNT], strict=True)
    for number, values in enumerate(sample_columns, start=1):
        text_width = max(len(str(value or "")) for value in values) + 3
        width = min(max(text_width, MIN_COLUMN_WIDTH), MAX_COLUMN_WIDTH)
        # Excel then keeps a number such as 00412 as it is typed into a new row.
        is_text = all(isinstance(value, str) for value in values)
        style = TEXT_STYLE if is_text else GENERAL_STYLE
        elements.append(
            f'<col min="{number}" max="{number}" width="{width}" customWidth="1" style="{style}"/>'
        )
    return "".join(elements)


@lru_cache(maxsize=CELL_CACHE_SIZE, typed=True)
def format_cell(value: CellValue) -> str:
    """Return the part of a `c` element after its reference, or "" for an empty cell."""
    match value:
        case str() if value:
            return format_text_cell(value, TEXT_STYLE)
        case int():
            return format_number_cell(value, GENERAL_STYLE)
        case datetime():
            return format_number_cell((value - EPOCH) / ONE_DAY, DATE_TIME_STYLE)
        case date():
            return format_number_cell((value - EPOCH.date()).days, DATE_STYLE)
        case Decimal():
            return format_number_cell(float(value), MONEY_STYLE)
    return ""


def format_number_cell(number: float, style: int) -> str:
    return f's="{style}"><v>{number}</v>'


def format_text_cell(text: str, style: int) -> str:
    """An inline string is never evaluated, even if it starts with "="."""
    content = escape(ILLEGAL_XML_PATTERN.sub("", text))
    return f's="{style}" t="inlineStr"><is><t xml:space="preserve">{content}</t></is>'
