"""The month on landscape A4. Up to 24 people fit on one page with the signature lines."""

from typing import Any

from reportlab.lib.units import mm
from reportlab.platypus import Flowable, KeepTogether, Spacer, Table

from koridor.core import pdf
from koridor.roster_export import labels
from koridor.roster_export.sheet import RosterSheet, SheetCell, SheetRow, format_hours, is_shaded
from koridor.timesheets import labels as timesheet_labels

NAME_WIDTH = 35 * mm
TOTAL_WIDTH = 10.5 * mm
FONT_SIZE = 7
# A cell with a start time has two lines.
SMALL_FONT_SIZE = 5.2


def render_roster_pdf(sheet: RosterSheet) -> bytes:
    language = sheet.language
    draft_mark = [labels.DRAFT.get_text(language)] if sheet.is_draft else []
    title = " · ".join([sheet.title, *draft_mark])
    signers = (timesheet_labels.PREPARED_BY, timesheet_labels.APPROVED_BY)
    content: list[Flowable] = [
        pdf.create_text(title, size=13, is_bold=True),
        pdf.create_text(sheet.subtitle),
        Spacer(0, 1.5 * mm),
        create_table(sheet),
        Spacer(0, 1 * mm),
        KeepTogether([pdf.create_text(" · ".join(sheet.notes), size=6.5)]),
        pdf.create_signature_lines([signer.get_text(language) for signer in signers]),
    ]
    footer = f"{sheet.subtitle} · {title}"
    return pdf.render_pdf(content, title=title, page_size=pdf.LANDSCAPE, footer=footer)


def format_cell(sheet: RosterSheet, cell: SheetCell) -> str:
    if cell.hours is None:
        return cell.text
    hours = format_hours(cell.hours, sheet.language)
    return f"{hours}\n{cell.start_time:%H:%M}" if cell.start_time is not None else hours


def format_row(sheet: RosterSheet, row: SheetRow) -> list[Any]:
    return [
        pdf.create_text(row.name, size=FONT_SIZE),
        *(format_cell(sheet, cell) for cell in row.cells),
        *("" if total is None else format_hours(total, sheet.language) for total in row.totals),
    ]


def create_table(sheet: RosterSheet) -> Table:
    language = sheet.language
    weekdays = timesheet_labels.WEEKDAYS.get_text(language).split()
    header = [
        timesheet_labels.NAME_HEADER.get_text(language),
        *(f"{day.day}\n{weekdays[day.weekday()]}" for day in sheet.dates),
        *(label.get_text(language) for label in labels.TOTAL_HEADERS),
    ]
    total_widths = [TOTAL_WIDTH] * len(labels.TOTAL_HEADERS)
    days_width = pdf.LANDSCAPE[0] - 2 * pdf.MARGIN - NAME_WIDTH - sum(total_widths)
    day_count = len(sheet.dates)
    return Table(
        [header, *(format_row(sheet, row) for row in sheet.rows)],
        colWidths=[NAME_WIDTH, *[days_width / day_count] * day_count, *total_widths],
        minRowHeights=[7 * mm, *[5.5 * mm] * len(sheet.rows)],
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
        ("LINEAFTER", (len(sheet.dates), 0), (len(sheet.dates), -1), 1, pdf.LINE_COLOR),
    ]
    for column, day in enumerate(sheet.dates, start=1):
        if is_shaded(day):
            styles.append(("BACKGROUND", (column, 0), (column, -1), pdf.SHADE_COLOR))
    for row_index, row in enumerate(sheet.rows, start=1):
        for column, cell in enumerate(row.cells, start=1):
            position = (column, row_index)
            if cell.is_leader:
                styles.append(("FONTNAME", position, position, pdf.BOLD_FONT))
            if cell.start_time is not None:
                styles.append(("FONTSIZE", position, position, SMALL_FONT_SIZE))
                styles.append(("LEADING", position, position, SMALL_FONT_SIZE + 1))
    return styles
