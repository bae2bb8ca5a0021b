"""The month as a table of texts and numbers, which the PDF and the workbook both render."""

from dataclasses import dataclass

from koridor.core.schemas import Language


@dataclass(frozen=True)
class SheetDay:
    header: str
    is_shaded: bool


@dataclass(frozen=True)
class SheetCell:
    hours: float | None = None
    # A leave code, or the hours in another department, in place of `hours`.
    text: str = ""
    # The letter of the start time, where shifts of equal length could not be told apart.
    letter: str = ""
    is_leader: bool = False


@dataclass(frozen=True)
class SheetRow:
    name: str
    cells: list[SheetCell]
    # In the order of TOTAL_HEADERS.
    totals: list[float | None]


@dataclass(frozen=True)
class RosterSheet:
    language: Language
    title: str
    subtitle: str
    name_header: str
    days: list[SheetDay]
    rows: list[SheetRow]
    notes: list[str]
    signers: list[str]


def format_hours(hours: float, language: Language) -> str:
    text = f"{round(hours, 1):g}"
    return text.replace(".", ",") if language == Language.TURKISH else text
