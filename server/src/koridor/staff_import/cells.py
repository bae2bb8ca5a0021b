"""Converts one cell to the value of its column."""

import re
import unicodedata
from collections.abc import Callable
from functools import partial

from pydantic import TypeAdapter, ValidationError

from koridor.core.actor import Role
from koridor.core.schemas import Email
from koridor.staff.phone import normalize_phone
from koridor.staff.schemas import MAX_ANNUAL_LEAVE_DAYS, MAX_WEEKLY_HOURS
from koridor.staff_import.schemas import StaffImportCauseCode as CauseCode
from koridor.staff_import.schemas import StaffImportColumn as Column
from koridor.staff_import.vocabulary import ROLES_BY_KEY, get_lookup_key

MAX_TEXT_LENGTH = 120

EMAIL_ADAPTER: TypeAdapter[str] = TypeAdapter(Email)
# Control characters, soft hyphens, zero-width spaces and direction marks from pasted text.
INVISIBLE_PATTERN = re.compile(
    r"[\x00-\x08\x0e-\x1f\xad\u200b\u200e\u200f\u202a-\u202e\u2060\ufeff]"
)
EMPTY_MARKERS = ("-", "–", "—")
# Such as #N/A and #REF!, or #YOK and #BAŞV! in Turkish Excel.
FORMULA_ERROR_PATTERN = re.compile(r"#[A-ZĞİŞ/0]+[!?]?")
SCIENTIFIC_NOTATION_PATTERN = re.compile(r"\d([.,]\d+)?E\+?\d+", re.IGNORECASE)
WHOLE_NUMBER_PATTERN = re.compile(r"(\d{1,15})(?:[.,]00?)?")
ROLE_SEPARATOR_PATTERN = re.compile(r"[,;/+&|]| ve | and ", re.IGNORECASE)


class CellError(Exception):
    def __init__(self, code: CauseCode, **params: str | int) -> None:
        super().__init__(code)
        self.code = code
        self.params = params


def convert_cell_to_text(cell: object) -> str:
    if cell is None:
        return ""
    visible_text = INVISIBLE_PATTERN.sub("", unicodedata.normalize("NFC", str(cell)))
    text = " ".join(visible_text.split())
    return "" if text in EMPTY_MARKERS else text


def parse_text(text: str) -> str:
    if len(text) > MAX_TEXT_LENGTH:
        raise CellError(CauseCode.TOO_LONG, maxLength=MAX_TEXT_LENGTH)
    # Excel writes "?" for each letter that the chosen code page lacks.
    if "?" in text or "\ufffd" in text:
        raise CellError(CauseCode.UNREADABLE_CHARACTERS)
    return text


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
    # Excel saves a 12-digit number to CSV as it displays it: 9,05321E+11.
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


def parse_whole_number(text: str, *, minimum: int, maximum: int) -> int:
    match = WHOLE_NUMBER_PATTERN.fullmatch(text)
    if match is None or not minimum <= int(match[1]) <= maximum:
        raise CellError(CauseCode.INVALID_NUMBER, min=minimum, max=maximum)
    return int(match[1])


PARSERS: dict[Column, Callable[[str], object]] = {
    Column.FULL_NAME: parse_text,
    Column.EMAIL: parse_email,
    Column.TITLE: parse_text,
    Column.DEPARTMENT: parse_text,
    Column.PHONE: parse_phone,
    Column.ROLES: parse_roles,
    Column.ANNUAL_LEAVE_DAYS: partial(parse_whole_number, minimum=0, maximum=MAX_ANNUAL_LEAVE_DAYS),
    Column.WEEKLY_HOURS: partial(parse_whole_number, minimum=1, maximum=MAX_WEEKLY_HOURS),
}


def parse_cell(column: Column, text: str) -> object:
    """Return None for an empty optional cell."""
    if not text:
        if column in (Column.FULL_NAME, Column.EMAIL):
            raise CellError(CauseCode.MISSING_VALUE)
        return None
    if FORMULA_ERROR_PATTERN.fullmatch(text):
        raise CellError(CauseCode.FORMULA_ERROR)
    return PARSERS[column](text)
