"""Converts one cell to the value of its column."""

import re
from collections.abc import Callable
from functools import partial

from pydantic import TypeAdapter, ValidationError

from koridor.core.actor import Role
from koridor.core.schemas import Email
from koridor.directory.models import EmploymentType
from koridor.leave.schemas import MAX_OPENING_DAYS
from koridor.spreadsheets.cells import (
    SCIENTIFIC_NOTATION_PATTERN,
    WHOLE_NUMBER_PATTERN,
    CellError,
    parse_date,
    parse_decimal,
    parse_text,
    parse_whole_number,
    reject_formula_error,
)
from koridor.spreadsheets.headers import get_lookup_key
from koridor.staff.phone import normalize_phone
from koridor.staff.schemas import MAX_ANNUAL_LEAVE_DAYS, MAX_STAFF_NUMBER_LENGTH, MAX_WEEKLY_HOURS
from koridor.staff_import.schemas import StaffImportCauseCode as CauseCode
from koridor.staff_import.schemas import StaffImportColumn as Column
from koridor.staff_import.vocabulary import EMPLOYMENT_TYPES_BY_KEY, ROLES_BY_KEY

EMAIL_ADAPTER: TypeAdapter[str] = TypeAdapter(Email)
ROLE_SEPARATOR_PATTERN = re.compile(r"[,;/+&|]| ve | and ", re.IGNORECASE)


def parse_email(text: str) -> str:
    try:
        email = EMAIL_ADAPTER.validate_python(text)
    except ValidationError as error:
        raise CellError(CauseCode.INVALID_EMAIL) from error
    # "ayşe@…" is syntactically valid, but in a staff list it is a typing error.
    if not email.isascii():
        raise CellError(CauseCode.INVALID_EMAIL)
    return email


def parse_phone(text: str) -> str:
    if SCIENTIFIC_NOTATION_PATTERN.fullmatch(text):
        raise CellError(CauseCode.PHONE_TRUNCATED)
    number_match = WHOLE_NUMBER_PATTERN.fullmatch(text)
    try:
        return normalize_phone(number_match[1] if number_match else text.removeprefix("'"))
    except ValueError as error:
        raise CellError(CauseCode.INVALID_PHONE) from error


def parse_roles(text: str) -> list[Role]:
    roles = set()
    for name in filter(None, map(str.strip, ROLE_SEPARATOR_PATTERN.split(text))):
        role = ROLES_BY_KEY.get(get_lookup_key(name))
        if role is None:
            raise CellError(CauseCode.UNKNOWN_ROLE)
        roles.add(role)
    return sorted(roles)


def parse_staff_number(text: str) -> str:
    if SCIENTIFIC_NOTATION_PATTERN.fullmatch(text):
        raise CellError(CauseCode.PHONE_TRUNCATED)
    number_match = WHOLE_NUMBER_PATTERN.fullmatch(text)
    staff_number = number_match[1] if number_match else text.removeprefix("'")
    if not staff_number:
        raise CellError(CauseCode.MISSING_VALUE)
    return parse_text(staff_number, max_length=MAX_STAFF_NUMBER_LENGTH)


def parse_employment_type(text: str) -> EmploymentType:
    employment_type = EMPLOYMENT_TYPES_BY_KEY.get(get_lookup_key(text))
    if employment_type is None:
        raise CellError(CauseCode.UNKNOWN_EMPLOYMENT_TYPE)
    return employment_type


def parse_opening_days(text: str) -> float:
    days = parse_decimal(text, minimum=-MAX_OPENING_DAYS, maximum=MAX_OPENING_DAYS)
    if days * 2 % 1:
        raise CellError(CauseCode.INVALID_DECIMAL, min=-MAX_OPENING_DAYS, max=MAX_OPENING_DAYS)
    return float(days)


PARSERS: dict[Column, Callable[[str], object]] = {
    Column.FULL_NAME: parse_text,
    Column.EMAIL: parse_email,
    Column.TITLE: parse_text,
    Column.DEPARTMENT: parse_text,
    Column.PHONE: parse_phone,
    Column.ROLES: parse_roles,
    Column.STAFF_NUMBER: parse_staff_number,
    Column.EMPLOYMENT_TYPE: parse_employment_type,
    Column.START_DATE: parse_date,
    Column.OPENING_LEAVE_DAYS: parse_opening_days,
    Column.ANNUAL_LEAVE_DAYS: partial(parse_whole_number, minimum=0, maximum=MAX_ANNUAL_LEAVE_DAYS),
    Column.WEEKLY_HOURS: partial(parse_whole_number, minimum=1, maximum=MAX_WEEKLY_HOURS),
}


def parse_cell(column: Column, text: str) -> object:
    """Return None for an empty optional cell."""
    if not text:
        if column in (Column.FULL_NAME, Column.EMAIL):
            raise CellError(CauseCode.MISSING_VALUE)
        return None
    reject_formula_error(text)
    return PARSERS[column](text)
