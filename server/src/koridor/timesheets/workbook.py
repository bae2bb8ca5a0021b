"""The timesheet as a workbook. Totals are values, since phone previews calculate no formulas."""

from collections.abc import Callable, Iterable, Mapping, Sequence
from datetime import date, tzinfo
from uuid import UUID

from koridor.core.date_texts import MONTH_NAMES
from koridor.core.local_time import is_weekend
from koridor.core.public_holidays import find_public_holiday
from koridor.core.schemas import Language
from koridor.core.translation import Translation
from koridor.employment.hours import MonthHours, list_month_dates
from koridor.reports.export_labels import LABELS as REPORT_LABELS
from koridor.spreadsheets.grid import Fill, GridCell, GridColumn, GridSheet, encode_grid_workbook
from koridor.timesheets import labels
from koridor.timesheets.calculation import (
    Attendance,
    Timesheet,
    TimesheetDay,
    TimesheetRow,
    build_rows,
)

TEXT_COLUMN_WIDTHS = {
    labels.NAME_HEADER: 22,
    labels.STAFF_NUMBER_HEADER: 9,
    labels.TITLE_HEADER: 16,
    labels.EMPLOYMENT_HEADER: 11.5,
}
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


def render_timesheets(
    attendances: Iterable[Attendance],
    *,
    facility_name: str,
    department_names: Mapping[UUID | None, str | None],
    month_start: date,
    zone: tzinfo,
    language: Language,
) -> bytes:
    rows = build_rows(attendances, month_start, zone)
    timesheets = [
        Timesheet(facility_name, name, list_month_dates(month_start), rows.get(department_id, []))
        for department_id, name in department_names.items()
    ]
    # A workbook needs at least one sheet.
    listed_timesheets = [sheet for sheet in timesheets if sheet.rows] or timesheets[:1]
    return encode_grid_workbook([build_grid(sheet, language) for sheet in listed_timesheets])


def build_grid(timesheet: Timesheet, language: Language) -> GridSheet:
    first_day = timesheet.dates[0]
    month_name = MONTH_NAMES[language][first_day.month - 1]
    department_name = timesheet.department_name or labels.NO_DEPARTMENT.get_text(language)
    return GridSheet(
        name=department_name,
        title=f"{labels.SHEET_TITLE.get_text(language)} · {month_name} {first_day.year}",
        subtitle=f"{timesheet.facility_name} · {department_name}",
        header_height=42,
        columns=list_columns(timesheet.dates, language),
        rows=[
            *(list_person_cells(row, language) for row in timesheet.rows),
            list_total_cells(timesheet, language),
        ],
        notes=[note.get_text(language) for note in labels.NOTES],
        signers=[signer.get_text(language) for signer in labels.SIGNERS],
    )


def list_columns(dates: Sequence[date], language: Language) -> list[GridColumn]:
    return [
        *(
            GridColumn(header.get_text(language), width, is_text=True)
            for header, width in TEXT_COLUMN_WIDTHS.items()
        ),
        *(GridColumn(labels.format_day_header(d, language), 4.6, get_day_fill(d)) for d in dates),
        *(
            GridColumn(header.get_text(language), 8.6, Fill.TOTAL)
            for header in (*TOTAL_COLUMNS, *MONTH_COLUMNS)
        ),
    ]


def get_day_fill(day: date) -> Fill | None:
    if find_public_holiday(day):
        return Fill.HOLIDAY
    return Fill.WEEKEND if is_weekend(day) else None


def create_day_cell(day: TimesheetDay, language: Language) -> GridCell:
    hours = round(day.hours, 2) or None
    if day.leave_type is None and not day.is_absent:
        return GridCell(hours)
    code = labels.LEAVE_CODES[day.leave_type] if day.leave_type else labels.ABSENCE_CODE
    if day.hours:
        # The person worked part of the day.
        return GridCell(hours, suffix=f" {code.get_text(language)}")
    return GridCell(code.get_text(language))


def list_totals(days: Sequence[TimesheetDay]) -> list[float]:
    return [round(sum(map(get_value, days)), 2) for get_value in TOTAL_COLUMNS.values()]


def list_person_cells(row: TimesheetRow, language: Language) -> list[GridCell]:
    employment_name = row.employment_type and labels.EMPLOYMENT_TYPES[row.employment_type]
    hours = row.month_hours
    return [
        GridCell(row.full_name or REPORT_LABELS[language]["anonymized_staff"]),
        GridCell(row.staff_number),
        GridCell(row.title),
        GridCell(employment_name.get_text(language) if employment_name else None),
        *(create_day_cell(day, language) for day in row.days),
        *map(GridCell, list_totals(row.days)),
        *(GridCell(get_value(hours) if hours else None) for get_value in MONTH_COLUMNS.values()),
    ]


def list_total_cells(timesheet: Timesheet, language: Language) -> list[GridCell]:
    daily_hours = [
        round(sum(row.days[index].hours for row in timesheet.rows), 2)
        for index in range(len(timesheet.dates))
    ]
    totals = list_totals([day for row in timesheet.rows for day in row.days])
    month_hours = [row.month_hours for row in timesheet.rows if row.month_hours]
    totals += (round(sum(map(get_value, month_hours)), 2) for get_value in MONTH_COLUMNS.values())
    values = [REPORT_LABELS[language]["total"], None, None, None, *daily_hours, *totals]
    return [GridCell(value, is_bold=True) for value in values]
