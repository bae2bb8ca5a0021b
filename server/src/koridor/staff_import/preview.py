"""Compares parsed rows with the directory.

An import never removes anything: an empty cell keeps the stored value, and roles are only added.
"""

from collections import Counter
from hashlib import sha256

from koridor.core.actor import Role
from koridor.staff_import.cells import PARSERS
from koridor.staff_import.parser import ParsedFile, ParsedRow
from koridor.staff_import.queries import DirectorySnapshot
from koridor.staff_import.schemas import StaffImportCauseCode as CauseCode
from koridor.staff_import.schemas import StaffImportColumn as Column
from koridor.staff_import.schemas import (
    StaffImportCreatedRow,
    StaffImportInvalidRow,
    StaffImportPreview,
    StaffImportUnknownDepartment,
    StaffImportUpdatedRow,
    StaffImportValues,
)
from koridor.staff_import.vocabulary import fold_text

VALUE_COLUMNS = tuple(PARSERS)


def build_preview(
    parsed_file: ParsedFile, snapshot: DirectorySnapshot, *, create_departments: bool
) -> StaffImportPreview:
    for row in parsed_file.rows:
        add_account_causes(row, snapshot)
    unknown_departments = resolve_departments(
        parsed_file.rows, snapshot.department_names, create_departments=create_departments
    )
    preview = StaffImportPreview(
        created=[],
        updated=[],
        refused=[],
        unchanged_count=0,
        unknown_departments=unknown_departments,
        ignored_headers=parsed_file.ignored_headers,
        digest="",
    )
    for row in parsed_file.rows:
        add_preview_row(preview, row, snapshot)
    preview.digest = sha256(preview.model_dump_json().encode()).hexdigest()
    return preview


def add_account_causes(row: ParsedRow, snapshot: DirectorySnapshot) -> None:
    if row.email is None:
        return
    staff = snapshot.staff_by_email.get(row.email)
    if row.email in snapshot.other_facility_emails:
        row.add_cause(CauseCode.EMAIL_TAKEN, Column.EMAIL, value=row.email)
    if staff is not None and not staff.is_active:
        row.add_cause(CauseCode.STAFF_DEACTIVATED, Column.EMAIL, value=row.email)
    # One cell among thousands is too easy to overlook for a grant of full access.
    is_admin = staff is not None and Role.ADMIN in staff.values.roles
    if row.roles and Role.ADMIN in row.roles and not is_admin:
        row.add_cause(CauseCode.ADMIN_ROLE_NOT_ALLOWED, Column.ROLES)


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


def add_preview_row(
    preview: StaffImportPreview, row: ParsedRow, snapshot: DirectorySnapshot
) -> None:
    if row.department in snapshot.archived_department_names:
        row.add_cause(CauseCode.DEPARTMENT_ARCHIVED, Column.DEPARTMENT, value=row.department)
    if row.causes or row.email is None:
        preview.refused.append(StaffImportInvalidRow.model_validate(row))
        return
    cell_values = {
        column.value: value
        for column in VALUE_COLUMNS
        if (value := getattr(row, column)) is not None
    }
    staff = snapshot.staff_by_email.get(row.email)
    if staff is None:
        values = StaffImportValues.model_validate(
            cell_values | {"roles": row.roles or [Role.STAFF]}
        )
        preview.created.append(StaffImportCreatedRow(row_number=row.row_number, values=values))
        return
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
        )
    )
