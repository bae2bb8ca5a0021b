"""The month as a workbook, in the style of the timesheet. Hours and totals are numbers."""

from io import BytesIO

from openpyxl import Workbook
from openpyxl.cell import Cell
from openpyxl.utils import get_column_letter
from openpyxl.worksheet.worksheet import Worksheet

from koridor.roster_export import labels
from koridor.roster_export.sheet import RosterSheet, SheetCell, is_shaded
from koridor.timesheets import labels as timesheet_labels
from koridor.timesheets import workbook as style


def encode_roster_workbook(roster: RosterSheet) -> bytes:
    language = roster.language
    workbook = Workbook()
    sheet = workbook.worksheets[0]
    sheet.title = labels.TITLE.get_text(language)
    draft_mark = [labels.DRAFT.get_text(language)] if roster.is_draft else []
    sheet.append([" · ".join([roster.title, *draft_mark])])
    sheet["A1"].font = style.TITLE_FONT
    sheet.append([style.create_text_cell(sheet, roster.subtitle)])
    weekdays = timesheet_labels.WEEKDAYS.get_text(language).split()
    sheet.append(
        [
            timesheet_labels.NAME_HEADER.get_text(language),
            *(f"{day.day}\n{weekdays[day.weekday()]}" for day in roster.dates),
            *(label.get_text(language) for label in labels.TOTAL_HEADERS),
        ]
    )
    for row in roster.rows:
        day_cells = (create_day_cell(sheet, cell) for cell in row.cells)
        sheet.append([style.create_text_cell(sheet, row.name), *day_cells, *row.totals])
    format_table(sheet, roster)
    for note in ("", *roster.notes):
        sheet.append([note])
    for signer in (timesheet_labels.PREPARED_BY, timesheet_labels.APPROVED_BY):
        sheet.append([])
        sheet.append([signer.get_text(language), "." * 80])
    style.configure_printing(sheet)
    output = BytesIO()
    workbook.save(output)
    return output.getvalue()


def create_day_cell(sheet: Worksheet, entry: SheetCell) -> Cell:
    cell = Cell(sheet, row=1, column=1, value=entry.hours or entry.text or None)
    cell.font = style.BOLD_FONT if entry.is_leader else style.BODY_FONT
    if entry.letter:
        # The format shows the letter, and the value stays a number.
        cell.number_format = f'General"{entry.letter}"'
    return cell


def format_table(sheet: Worksheet, roster: RosterSheet) -> None:
    columns = [
        (24.0, style.NO_FILL),
        *((4.6, style.WEEKEND_FILL if is_shaded(d) else style.NO_FILL) for d in roster.dates),
        *((8.6, style.TOTAL_FILL) for _ in labels.TOTAL_HEADERS),
    ]
    for column, (width, fill) in enumerate(columns, start=1):
        sheet.column_dimensions[get_column_letter(column)].width = width
        for row in range(style.HEADER_ROW, sheet.max_row + 1):
            cell = sheet.cell(row, column)
            cell.border, cell.fill = style.GRID_BORDER, fill
            cell.alignment = style.TEXT_ALIGNMENT if column == 1 else style.HEADER_ALIGNMENT
        sheet.cell(style.HEADER_ROW, column).font = style.BOLD_FONT
    sheet.row_dimensions[style.HEADER_ROW].height = 30
    sheet.freeze_panes = f"B{style.HEADER_ROW + 1}"
