"""Converts one cell to text, and text to a value."""

import re
import unicodedata
from datetime import date, datetime, timedelta
from decimal import Decimal
from enum import StrEnum, auto

from koridor.core.date_texts import MONTH_NAMES

MAX_TEXT_LENGTH = 120
MIN_DATE, MAX_DATE = date(1950, 1, 1), date(2099, 12, 31)
# Control characters, soft hyphens, zero-width spaces and direction marks from pasted text.
INVISIBLE_PATTERN = re.compile(
    r"[\x00-\x08\x0e-\x1f\xad\u200b\u200e\u200f\u202a-\u202e\u2060\ufeff]"
)
DIACRITIC_PATTERN = re.compile(r"[\u0300-\u036f]")
EMPTY_MARKERS = ("-", "–", "—")
# Such as #N/A and #REF!, or #YOK and #BAŞV! in Turkish Excel.
FORMULA_ERROR_PATTERN = re.compile(r"#[A-ZĞİŞ/0]+[!?]?")
# Excel saves a 12-digit number to CSV as it displays it: 9,05321E+11.
SCIENTIFIC_NOTATION_PATTERN = re.compile(r"\d([.,]\d+)?E\+?\d+", re.IGNORECASE)
WHOLE_NUMBER_PATTERN = re.compile(r"(\d{1,15})(?:[.,]00?)?")
DECIMAL_PATTERN = re.compile(r"-?\d{1,15}(?:[.,]\d\d?)?")
MIDNIGHT = r"(?:[ T]0?0:00(?::00)?)?"
YEAR_FIRST_DATE_PATTERN = re.compile(rf"(\d{{4}})[-./](\d\d?)[-./](\d\d?){MIDNIGHT}")
NAMED_DATE_PATTERN = re.compile(r"(?:(\d\d?)[ -])?([a-z]{3})[a-z]*\.?[ -](?:(\d\d?),? )?(\d{4})")
# A date in a cell without a date format is the number of days since this one.
EXCEL_EPOCH = date(1899, 12, 30)
SERIAL_DATE_PATTERN = re.compile(r"\d{5}")
YEAR_LAST_DATE_PATTERN = re.compile(rf"(\d\d?)([-./])(\d\d?)\2(\d{{4}}){MIDNIGHT}")


class CellErrorCode(StrEnum):
    AMBIGUOUS_DATE = auto()
    FORMULA_ERROR = auto()
    INVALID_DATE = auto()
    INVALID_DECIMAL = auto()
    INVALID_NUMBER = auto()
    MISSING_VALUE = auto()
    TOO_LONG = auto()
    UNREADABLE_CHARACTERS = auto()


class CellError(Exception):
    def __init__(self, code: StrEnum, **params: str | int) -> None:
        super().__init__(code)
        self.code = code
        self.params = params


def convert_cell_to_text(cell: object) -> str:
    if cell is None:
        return ""
    if isinstance(cell, datetime):
        return cell.date().isoformat()
    visible_text = INVISIBLE_PATTERN.sub("", unicodedata.normalize("NFC", str(cell)))
    text = " ".join(visible_text.split())
    return "" if text in EMPTY_MARKERS else text


def fold_text(text: str) -> str:
    """Remove case, diacritics and repeated spaces: "YOĞUN  BAKIM" gives "yogun bakim"."""
    decomposed_text = unicodedata.normalize("NFKD", " ".join(text.split()).replace("ı", "i"))
    return DIACRITIC_PATTERN.sub("", decomposed_text).lower()


def reject_formula_error(text: str) -> None:
    if FORMULA_ERROR_PATTERN.fullmatch(text):
        raise CellError(CellErrorCode.FORMULA_ERROR)


def parse_text(text: str, *, max_length: int = MAX_TEXT_LENGTH) -> str:
    reject_formula_error(text)
    if len(text) > max_length:
        raise CellError(CellErrorCode.TOO_LONG, maxLength=max_length)
    # Excel writes "?" for each letter that the chosen code page lacks.
    if "?" in text or "\ufffd" in text:
        raise CellError(CellErrorCode.UNREADABLE_CHARACTERS)
    return text


def parse_whole_number(text: str, *, minimum: int, maximum: int) -> int:
    match = WHOLE_NUMBER_PATTERN.fullmatch(text)
    if match is None or not minimum <= int(match[1]) <= maximum:
        raise CellError(CellErrorCode.INVALID_NUMBER, min=minimum, max=maximum)
    return int(match[1])


def parse_decimal(text: str, *, minimum: int, maximum: int) -> Decimal:
    """Accept at most two decimals, since "1.234" is a thousand in Turkish and one in English."""
    if DECIMAL_PATTERN.fullmatch(text):
        value = Decimal(text.replace(",", "."))
        if minimum <= value <= maximum:
            return value
    raise CellError(CellErrorCode.INVALID_DECIMAL, min=minimum, max=maximum)


def parse_date(text: str) -> date:
    """A date with dots starts with its day. With slashes, 01/02/2024 may start with either."""
    if match := YEAR_FIRST_DATE_PATTERN.fullmatch(text):
        year, month, day = map(int, match.groups())
    elif match := YEAR_LAST_DATE_PATTERN.fullmatch(text):
        day, month, year = int(match[1]), int(match[3]), int(match[4])
        if match[2] == "/" and day != month and max(day, month) <= 12:
            raise CellError(CellErrorCode.AMBIGUOUS_DATE)
    elif match := NAMED_DATE_PATTERN.fullmatch(fold_text(text)):
        day, month, year = int(match[1] or match[3] or 0), find_month(match[2]), int(match[4])
    elif SERIAL_DATE_PATTERN.fullmatch(text):
        year, month, day = (EXCEL_EPOCH + timedelta(days=int(text))).timetuple()[:3]
    else:
        raise CellError(CellErrorCode.INVALID_DATE)
    try:
        value = date(year, month, day)
    except ValueError as error:
        raise CellError(CellErrorCode.INVALID_DATE) from error
    if not MIN_DATE <= value <= MAX_DATE:
        raise CellError(CellErrorCode.INVALID_DATE)
    return value


def find_month(prefix: str) -> int:
    """Return the number of the month whose folded name starts with `prefix`, or 0."""
    for names in MONTH_NAMES.values():
        for number, name in enumerate(names, start=1):
            if fold_text(name).startswith(prefix):
                return number
    return 0


def resolve_date_order(texts: list[str]) -> list[str]:
    """Rewrite a column's dates with slashes as ISO dates, if a day above 12 shows their order."""
    matches = [YEAR_LAST_DATE_PATTERN.fullmatch(text) if "/" in text else None for text in texts]
    is_day_first = any(match and int(match[1]) > 12 for match in matches)
    is_month_first = any(match and int(match[3]) > 12 for match in matches)
    if is_day_first == is_month_first:
        return texts
    template = r"\4-\3-\1" if is_day_first else r"\4-\1-\3"
    return [
        match.expand(template) if match else text
        for match, text in zip(matches, texts, strict=True)
    ]
