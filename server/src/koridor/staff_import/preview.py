"""Compares parsed rows with the directory.

An import never removes anything: an empty cell keeps the stored value, and roles are only added.
"""

from collections import Counter
from hashlib import sha256

from koridor.core.actor import Role
from koridor.directory.former_identifiers import get_staff_number_key
from koridor.spreadsheets.cells import fold_text
from koridor.staff_import.cells import PARSERS
from koridor.staff_import.matching import match_rows
from koridor.staff_import.parser import ParsedFile, ParsedRow
from koridor.staff_import.queries import DirectorySnapshot, ExistingStaff
from koridor.staff_import.schemas import StaffImportCauseCode as CauseCode
from koridor.staff_import.schemas import StaffImportColumn as Column
from koridor.staff_import.schemas import (
    StaffImportCreatedRow,
    StaffImportFlaggedRow,
    StaffImportInvalidRow,
    StaffImportOptions,
    StaffImportPreview,
    StaffImportUnknownDepartment,
    StaffImportUpdatedRow,
    StaffImportValues,
)

VALUE_COLUMNS = tuple(PARSERS)


def build_preview(
    parsed_file: ParsedFile, snapshot: DirectorySnapshot, options: StaffImportOptions
) -> StaffImportPreview:
    matches = match_rows(parsed_file.rows, snapshot)
    unknown_departments = resolve_departments(
        parsed_file.rows, snapshot.department_names, create_departments=options.create_departments
    )
    preview = StaffImportPreview(
        created=[],
        updated=[],
        rejected=[],
        flagged=[],
        unchanged_count=0,
        unknown_departments=unknown_departments,
        ignored_headers=parsed_file.ignored_headers,
        digest="",
    )
    for row, match in zip(parsed_file.rows, matches, strict=True):
        if row.department in snapshot.archived_department_names:
            row.add_cause(CauseCode.DEPARTMENT_ARCHIVED, Column.DEPARTMENT, value=row.department)
        if row.causes:
            preview.rejected.append(StaffImportInvalidRow.model_validate(row))
            continue
        is_included = row.row_number in options.included_row_numbers
        if match.flag is not None:
            preview.flagged.append(
                StaffImportFlaggedRow(
                    row_number=row.row_number,
                    full_name=row.full_name,
                    email=row.email,
                    flag=match.flag,
                    staff_id=match.flagged_staff_id,
                    is_included=is_included,
                )
            )
        if match.flag is None or is_included:
            add_valid_row(preview, row, match.staff)
    preview.digest = sha256(preview.model_dump_json().encode()).hexdigest()
    return preview


def resolve_departments(
    rows: list[ParsedRow], department_names: list[str], *, create_departments: bool
) -> list[StaffImportUnknownDepartment]:
    """Give each row the stored spelling of its department, or else the file's first spelling.

    Return the unknown departments of the rows that no other cause invalidates.
    """
    stored_names = {fold_text(name): name for name in department_names}
    unknown_names: dict[str, str] = {}
    row_counts: Counter[str] = Counter()
    for row in rows:
        if row.department is None:
            continue
        key = fold_text(row.department)
        if key in stored_names:
            row.department = stored_names[key]
            continue
        row.department = unknown_names.setdefault(key, row.department)
        if not row.causes:
            row_counts[row.department] += 1
        if not create_departments:
            row.add_cause(CauseCode.UNKNOWN_DEPARTMENT, Column.DEPARTMENT, value=row.department)
    return [
        StaffImportUnknownDepartment(name=name, row_count=row_count)
        for name, row_count in row_counts.most_common()
    ]


def add_valid_row(preview: StaffImportPreview, row: ParsedRow, staff: ExistingStaff | None) -> None:
    cell_values = {
        column.value: value
        for column in VALUE_COLUMNS
        if (value := getattr(row, column)) is not None
    }
    if staff is None:
        values = StaffImportValues.model_validate(
            cell_values | {"roles": row.roles or [Role.STAFF]}
        )
        preview.created.append(StaffImportCreatedRow(row_number=row.row_number, values=values))
        return
    stored_number = staff.values.staff_number
    if stored_number and row.staff_number_key == get_staff_number_key(stored_number):
        cell_values["staff_number"] = stored_number
    roles = sorted({*staff.values.roles, *(row.roles or [])})
    values = staff.values.model_copy(update=cell_values | {"roles": roles})
    changed_columns = [
        column
        for column in VALUE_COLUMNS
        if getattr(values, column) != getattr(staff.values, column)
    ]
    if not changed_columns:
        preview.unchanged_count += 1
        return
    preview.updated.append(
        StaffImportUpdatedRow(
            row_number=row.row_number,
            staff_id=staff.id,
            values=values,
            previous_values=staff.values,
            changed_columns=changed_columns,
            has_opening_cell=row.opening_leave_days is not None,
        )
    )
