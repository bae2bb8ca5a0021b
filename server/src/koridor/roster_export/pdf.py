"""The month on landscape A4. Each page has the title, the legend and the signature lines."""

from dataclasses import replace
from math import ceil
from typing import Any

from reportlab.lib.units import mm
from reportlab.platypus import Flowable, PageBreak, Spacer, Table

from koridor.core import pdf
from koridor.roster_export import labels
from koridor.roster_export.sheet import RosterSheet, SheetCell, SheetRow, format_hours

NAME_WIDTH = 35 * mm
TOTAL_WIDTH = 10.5 * mm
FONT_SIZE = 7
MAX_ROWS_PER_PAGE = 30
ROWS_HEIGHT = 132 * mm
MAX_ROW_HEIGHT = 7 * mm


def render_roster_pdf(sheet: RosterSheet) -> bytes:
    # The pages share the people evenly.
    row_count = max(len(sheet.rows), 1)
    rows_per_page = ceil(row_count / ceil(row_count / MAX_ROWS_PER_PAGE))
    content: list[Flowable] = []
    for start in range(0, row_count, rows_per_page):
        page = replace(sheet, rows=sheet.rows[start : start + rows_per_page])
        content += [*create_page(page), PageBreak()]
    footer = f"{sheet.subtitle} · {sheet.title}"
    return pdf.render_pdf(content[:-1], title=sheet.title, page_size=pdf.LANDSCAPE, footer=footer)


def create_page(sheet: RosterSheet) -> list[Flowable]:
    return [
        pdf.create_text(sheet.title, size=13, is_bold=True),
        pdf.create_text(sheet.subtitle),
        Spacer(0, 1.5 * mm),
        create_table(sheet),
        Spacer(0, 1 * mm),
        pdf.create_text(" · ".join(sheet.notes), size=6.5),
        pdf.create_signature_lines(sheet.signers),
    ]


def format_cell(sheet: RosterSheet, cell: SheetCell) -> str:
    if cell.hours is None:
        return cell.text
    return format_hours(cell.hours, sheet.language) + cell.letter


def format_row(sheet: RosterSheet, row: SheetRow) -> list[Any]:
    return [
        pdf.create_text(row.name, size=FONT_SIZE),
        *(format_cell(sheet, cell) for cell in row.cells),
        *("" if total is None else format_hours(total, sheet.language) for total in row.totals),
    ]


def create_table(sheet: RosterSheet) -> Table:
    header = [
        sheet.name_header,
        *(day.header for day in sheet.days),
        *(label.get_text(sheet.language) for label in labels.TOTAL_HEADERS),
    ]
    total_widths = [TOTAL_WIDTH] * len(labels.TOTAL_HEADERS)
    days_width = pdf.LANDSCAPE[0] - 2 * pdf.MARGIN - NAME_WIDTH - sum(total_widths)
    day_count = len(sheet.days)
    row_height = min(ROWS_HEIGHT / max(len(sheet.rows), 1), MAX_ROW_HEIGHT)
    return Table(
        [header, *(format_row(sheet, row) for row in sheet.rows)],
        colWidths=[NAME_WIDTH, *[days_width / day_count] * day_count, *total_widths],
        minRowHeights=[7 * mm, *[row_height] * len(sheet.rows)],
        repeatRows=1,
        style=list_table_styles(sheet),
    )


def list_table_styles(sheet: RosterSheet) -> list[Any]:
    whole_table = ((0, 0), (-1, -1))
    styles: list[Any] = [
        ("FONT", *whole_table, pdf.REGULAR_FONT, FONT_SIZE + 0.5, FONT_SIZE + 2),
        ("FONT", (0, 0), (-1, 0), pdf.BOLD_FONT, 6, 7.5),
        ("GRID", *whole_table, 0.4, pdf.LINE_COLOR),
        ("VALIGN", *whole_table, "MIDDLE"),
        ("ALIGN", (1, 0), (-1, -1), "CENTER"),
        *((f"{side}PADDING", *whole_table, 1) for side in ("TOP", "BOTTOM")),
        *((f"{side}PADDING", *whole_table, 2) for side in ("LEFT", "RIGHT")),
        ("LINEAFTER", (len(sheet.days), 0), (len(sheet.days), -1), 1, pdf.LINE_COLOR),
    ]
    for column, day in enumerate(sheet.days, start=1):
        if day.is_shaded:
            styles.append(("BACKGROUND", (column, 0), (column, -1), pdf.SHADE_COLOR))
    for row_index, row in enumerate(sheet.rows, start=1):
        for column, cell in enumerate(row.cells, start=1):
            position = (column, row_index)
            if cell.is_leader:
                styles.append(("FONTNAME", position, position, pdf.BOLD_FONT))
    return styles
