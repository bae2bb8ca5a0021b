"""Finds the existing person of each row: by staff number where there is one, else by address."""

from collections.abc import Mapping
from dataclasses import dataclass
from uuid import UUID

from koridor.core.actor import Role
from koridor.directory.former_identifiers import get_staff_number_key
from koridor.spreadsheets.cells import fold_text
from koridor.staff_import.parser import ParsedRow, reject_duplicates
from koridor.staff_import.queries import DirectorySnapshot, ExistingStaff
from koridor.staff_import.schemas import StaffImportCauseCode as CauseCode
from koridor.staff_import.schemas import StaffImportColumn as Column
from koridor.staff_import.schemas import StaffImportFlag as Flag


@dataclass(frozen=True)
class Match:
    staff: ExistingStaff | None
    flag: Flag | None = None
    flagged_staff_id: UUID | None = None


def match_rows(rows: list[ParsedRow], snapshot: DirectorySnapshot) -> list[Match]:
    """Return a match for each row, and add the causes that concern its account."""
    staff_by_number = {
        get_staff_number_key(staff.values.staff_number): staff
        for staff in snapshot.staff_by_email.values()
        if staff.values.staff_number
    }
    matched_staff = [find_staff(row, snapshot, staff_by_number) for row in rows]
    staff_ids = [staff.id if staff else None for staff in matched_staff]
    # Rows that repeat an address or a number have that cause already.
    unique_ids = [None if row.causes else id_ for row, id_ in zip(rows, staff_ids, strict=True)]
    reject_duplicates(rows, unique_ids, CauseCode.DUPLICATE_PERSON, None)
    listed_ids = set(staff_ids)
    unlisted_by_name = {
        fold_text(staff.values.full_name): staff
        for staff in snapshot.staff_by_email.values()
        if staff.id not in listed_ids
    }
    matches = []
    for row, staff in zip(rows, matched_staff, strict=True):
        add_account_causes(row, staff, snapshot)
        matches.append(
            flag_update(row, staff) if staff else flag_creation(row, snapshot, unlisted_by_name)
        )
    return matches


def find_staff(
    row: ParsedRow, snapshot: DirectorySnapshot, staff_by_number: Mapping[str, ExistingStaff]
) -> ExistingStaff | None:
    by_email = snapshot.staff_by_email.get(row.email or "")
    by_number = staff_by_number.get(row.staff_number_key or "")
    if by_email and by_number and by_email is not by_number:
        row.add_cause(
            CauseCode.STAFF_NUMBER_CONFLICT, Column.STAFF_NUMBER, name=by_number.values.full_name
        )
    return by_number or by_email


def add_account_causes(
    row: ParsedRow, staff: ExistingStaff | None, snapshot: DirectorySnapshot
) -> None:
    if row.email is None:
        return
    if row.email in snapshot.other_facility_emails:
        row.add_cause(CauseCode.EMAIL_TAKEN, Column.EMAIL, value=row.email)
    if staff is not None and not staff.is_active:
        row.add_cause(CauseCode.STAFF_DEACTIVATED, Column.EMAIL, value=row.email)
    # One cell among thousands is too easy to overlook for a grant of full access.
    is_admin = staff is not None and Role.ADMIN in staff.values.roles
    if row.roles and Role.ADMIN in row.roles and not is_admin:
        row.add_cause(CauseCode.ADMIN_ROLE_NOT_ALLOWED, Column.ROLES)


def flag_update(row: ParsedRow, staff: ExistingStaff) -> Match:
    if row.email != staff.values.email:
        return Match(staff, Flag.ADDRESS_DIFFERS, staff.id)
    previous_department = staff.values.department
    if (
        staff.manages_departments
        and row.department
        and previous_department
        and fold_text(row.department) != fold_text(previous_department)
    ):
        return Match(staff, Flag.MANAGER_MOVED, staff.id)
    return Match(staff)


def flag_creation(
    row: ParsedRow, snapshot: DirectorySnapshot, unlisted_by_name: Mapping[str, ExistingStaff]
) -> Match:
    for identifier in (row.email, row.staff_number_key):
        if identifier in snapshot.former_owner_ids:
            owner_id = snapshot.former_owner_ids[identifier]
            return Match(None, Flag.FORMER_ADDRESS if owner_id else Flag.DELETED, owner_id)
    # The file may hold a new address of someone who has no staff number to match.
    namesake = unlisted_by_name.get(fold_text(row.full_name or ""))
    if namesake and not (row.staff_number and namesake.values.staff_number):
        return Match(None, Flag.SAME_NAME, namesake.id)
    return Match(None)
