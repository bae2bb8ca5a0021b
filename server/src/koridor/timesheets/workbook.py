"""The timesheet as a workbook. Totals are values, since phone previews calculate no formulas."""

import re
from collections.abc import Callable, Sequence
from datetime import date
from io import BytesIO

from openpyxl import Workbook
from openpyxl.cell import Cell
from openpyxl.styles import Alignment, Border, Font, NamedStyle, PatternFill, Side
from openpyxl.utils import get_column_letter
from openpyxl.worksheet.page import PageMargins
from openpyxl.worksheet.properties import PageSetupProperties
from openpyxl.worksheet.worksheet import Worksheet

from koridor.core.date_texts import MONTH_NAMES
from koridor.core.local_time import is_weekend
from koridor.core.public_holidays import find_public_holiday
from koridor.core.schemas import Language
from koridor.core.translation import Translation
from koridor.employment.hours import MonthHours
from koridor.reports.export_labels import LABELS as REPORT_LABELS
from koridor.timesheets import labels
from koridor.timesheets.calculation import Timesheet, TimesheetDay, TimesheetRow

TOTAL_COLUMNS: dict[Translation, Callable[[TimesheetDay], float]] = {
    labels.TOTAL_HOURS: lambda day: day.hours,
    labels.NIGHT_HOURS: lambda day: day.night_hours,
    labels.WEEKEND_HOURS: lambda day: day.weekend_hours,
    labels.HOLIDAY_HOURS: lambda day: day.holiday_hours,
    labels.LEAVE_DAYS: lambda day: day.leave_days,
    labels.ABSENT_DAYS: lambda day: day.is_absent,
}
MONTH_COLUMNS: dict[Translation, Callable[[MonthHours], float]] = {
    labels.REQUIRED_HOURS: lambda hours: hours.required,
    labels.WORKED_HOURS: lambda hours: hours.worked,
    labels.EXCESS_HOURS: lambda hours: hours.excess,
}
HEADER_ROW = 3
NON_TITLE_CHARACTERS = re.compile(r"[\x00-\x1f\ufffe\uffff\\/*?:\[\]']")
NON_XML_CHARACTERS = re.compile("[\x00-\x1f\ufffe\uffff]")

GRID_LINE = Side(style="thin", color="A1A1AA")
GRID_BORDER = Border(left=GRID_LINE, right=GRID_LINE, top=GRID_LINE, bottom=GRID_LINE)
NO_FILL = PatternFill()
WEEKEND_FILL = PatternFill("solid", fgColor="E4E4E7")
HOLIDAY_FILL = PatternFill("solid", fgColor="FDE68A")
TOTAL_FILL = PatternFill("solid", fgColor="F3F9D2")
BODY_FONT = Font(name="Calibri", size=10)
BOLD_FONT = Font(name="Calibri", size=10, bold=True)
TITLE_FONT = Font(name="Calibri", size=16, bold=True)
TEXT_ALIGNMENT = Alignment(vertical="center", wrap_text=True)
HEADER_ALIGNMENT = Alignment(horizontal="center", vertical="center", wrap_text=True)
NUMBER_ALIGNMENT = Alignment(horizontal="center", vertical="center", shrink_to_fit=True)
COLUMN_STYLES = {
    "text": (NO_FILL, TEXT_ALIGNMENT),
    "weekday": (NO_FILL, NUMBER_ALIGNMENT),
    "weekend": (WEEKEND_FILL, NUMBER_ALIGNMENT),
    "holiday": (HOLIDAY_FILL, NUMBER_ALIGNMENT),
    "total": (TOTAL_FILL, NUMBER_ALIGNMENT),
}
ROW_FONTS = {"header": BOLD_FONT, "body": BODY_FONT, "footer": BOLD_FONT}


def encode_workbook(timesheets: Sequence[Timesheet], language: Language) -> bytes:
    workbook = Workbook()
    workbook.remove(workbook.worksheets[0])
    add_table_styles(workbook)
    for timesheet in timesheets:
        name = get_department_name(timesheet, language)
        # openpyxl numbers a repeated title, which must still fit Excel's 31 characters.
        title = NON_TITLE_CHARACTERS.sub(" ", name)[:28].strip() or "-"
        sheet = workbook.create_sheet(title)
        append_headings(sheet, timesheet, language)
        for row in timesheet.rows:
            append_person_row(sheet, row, language)
        append_total_row(sheet, timesheet, language)
        format_table(sheet, timesheet)
        append_footer(sheet, language)
        configure_printing(sheet)
    output = BytesIO()
    workbook.save(output)
    return output.getvalue()


def get_department_name(timesheet: Timesheet, language: Language) -> str:
    return timesheet.department_name or labels.NO_DEPARTMENT.get_text(language)


def create_text_cell(sheet: Worksheet, text: str) -> Cell:
    """openpyxl would store text that starts with "=" as a formula."""
    cell = Cell(sheet, row=1, column=1, value=NON_XML_CHARACTERS.sub(" ", text))
    cell.data_type = "s"
    cell.quotePrefix = True
    return cell


def create_day_cell(sheet: Worksheet, day: TimesheetDay, language: Language) -> Cell:
    cell = Cell(sheet, row=1, column=1, value=round(day.hours, 2) or None)
    if day.leave_type is None and not day.is_absent:
        return cell
    code = labels.LEAVE_CODES[day.leave_type] if day.leave_type else labels.ABSENCE_CODE
    if day.hours:
        # The person worked part of the day. The format shows both and keeps a number.
        cell.number_format = f'General" {code.get_text(language)}"'
    else:
        cell.value = code.get_text(language)
    return cell


def list_totals(days: Sequence[TimesheetDay]) -> list[float]:
    return [round(sum(map(get_value, days)), 2) for get_value in TOTAL_COLUMNS.values()]


def append_headings(sheet: Worksheet, timesheet: Timesheet, language: Language) -> None:
    first_day = timesheet.dates[0]
    title = labels.SHEET_TITLE.get_text(language)
    sheet.append([f"{title} · {MONTH_NAMES[language][first_day.month - 1]} {first_day.year}"])
    sheet["A1"].font = TITLE_FONT
    subtitle = f"{timesheet.facility_name} · {get_department_name(timesheet, language)}"
    sheet.append([create_text_cell(sheet, subtitle)])
    weekdays = labels.WEEKDAYS.get_text(language).split()
    sheet.append(
        [
            labels.NAME_HEADER.get_text(language),
            labels.STAFF_NUMBER_HEADER.get_text(language),
            labels.TITLE_HEADER.get_text(language),
            labels.EMPLOYMENT_HEADER.get_text(language),
            *(f"{day.day}\n{weekdays[day.weekday()]}" for day in timesheet.dates),
            *(header.get_text(language) for header in (*TOTAL_COLUMNS, *MONTH_COLUMNS)),
        ]
    )


def append_person_row(sheet: Worksheet, row: TimesheetRow, language: Language) -> None:
    sheet.append(
        [
            create_text_cell(sheet, row.full_name or REPORT_LABELS[language]["anonymized_staff"]),
            create_text_cell(sheet, row.staff_number),
            create_text_cell(sheet, row.title),
            row.employment_type and labels.EMPLOYMENT_TYPES[row.employment_type].get_text(language),
            *(create_day_cell(sheet, day, language) for day in row.days),
            *list_totals(row.days),
            *(
                row.month_hours and get_value(row.month_hours)
                for get_value in MONTH_COLUMNS.values()
            ),
        ]
    )


def append_total_row(sheet: Worksheet, timesheet: Timesheet, language: Language) -> None:
    daily_hours = [
        round(sum(row.days[index].hours for row in timesheet.rows), 2)
        for index in range(len(timesheet.dates))
    ]
    totals = list_totals([day for row in timesheet.rows for day in row.days])
    month_hours = [row.month_hours for row in timesheet.rows if row.month_hours]
    totals += (round(sum(map(get_value, month_hours)), 2) for get_value in MONTH_COLUMNS.values())
    sheet.append([REPORT_LABELS[language]["total"], None, None, None, *daily_hours, *totals])


def add_table_styles(workbook: Workbook) -> None:
    """Assigning a named style is several times as fast as assigning its four parts."""
    for column_kind, (fill, alignment) in COLUMN_STYLES.items():
        for row_kind, font in ROW_FONTS.items():
            workbook.add_named_style(
                NamedStyle(
                    f"{column_kind} {row_kind}",
                    font=font,
                    fill=fill,
                    border=GRID_BORDER,
                    alignment=HEADER_ALIGNMENT if row_kind == "header" else alignment,
                    hidden=True,
                )
            )


def get_day_kind(day: date) -> str:
    if find_public_holiday(day):
        return "holiday"
    return "weekend" if is_weekend(day) else "weekday"


def format_table(sheet: Worksheet, timesheet: Timesheet) -> None:
    columns = [
        *((width, "text") for width in (22.0, 9.0, 16.0, 11.5)),
        *((4.6, get_day_kind(day)) for day in timesheet.dates),
        *((8.6, "total") for _ in (*TOTAL_COLUMNS, *MONTH_COLUMNS)),
    ]
    row_kinds = ["header", *("body" for _ in timesheet.rows), "footer"]
    for column, (width, column_kind) in enumerate(columns, start=1):
        sheet.column_dimensions[get_column_letter(column)].width = width
        for row, row_kind in enumerate(row_kinds, start=HEADER_ROW):
            cell = sheet.cell(row, column)
            number_format, has_quote_prefix = cell.number_format, cell.quotePrefix
            cell.style = f"{column_kind} {row_kind}"
            cell.number_format, cell.quotePrefix = number_format, has_quote_prefix
    sheet.row_dimensions[HEADER_ROW].height = 42
    sheet.freeze_panes = f"B{HEADER_ROW + 1}"


def append_footer(sheet: Worksheet, language: Language) -> None:
    sheet.append([])
    for note in labels.NOTES:
        sheet.append([note.get_text(language)])
    for signer in (labels.PREPARED_BY, labels.APPROVED_BY):
        sheet.append([])
        sheet.append([signer.get_text(language), "." * 80])


def configure_printing(sheet: Worksheet) -> None:
    """Fit the width to one landscape A4 page, and repeat the headings on each further page."""
    sheet.page_setup.orientation = "landscape"
    sheet.page_setup.paperSize = int(sheet.PAPERSIZE_A4)
    sheet.page_setup.fitToWidth = 1
    sheet.page_setup.fitToHeight = 0
    sheet.sheet_properties.pageSetUpPr = PageSetupProperties(fitToPage=True)
    sheet.page_margins = PageMargins(left=0.3, right=0.3, top=0.4, bottom=0.4)
    sheet.print_title_rows = f"1:{HEADER_ROW}"
