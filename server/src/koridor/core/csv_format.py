"""CSV that Excel opens correctly with the regional settings of the user's language."""

import csv
from collections.abc import Iterable, Sequence
from datetime import date
from decimal import Decimal
from io import StringIO

from koridor.core.schemas import Language

CsvCell = str | int | Decimal | date | None
CsvRow = Sequence[CsvCell]

DELIMITERS = {Language.TURKISH: ";", Language.ENGLISH: ","}
DECIMAL_SEPARATORS = {Language.TURKISH: ",", Language.ENGLISH: "."}
DATE_FORMATS = {Language.TURKISH: "%d.%m.%Y", Language.ENGLISH: "%Y-%m-%d"}
FORMULA_PREFIXES = ("=", "+", "-", "@")


def encode_csv(rows: Iterable[CsvRow], language: Language) -> bytes:
    """Return UTF-8 with a byte order mark, without which Excel assumes a legacy code page."""
    output = StringIO()
    # Quoting every cell keeps a name whole where Excel splits on the other language's delimiter.
    writer = csv.writer(output, delimiter=DELIMITERS[language], quoting=csv.QUOTE_ALL)
    writer.writerows([format_cell(cell, language) for cell in row] for row in rows)
    return output.getvalue().encode("utf-8-sig")


def format_cell(cell: CsvCell, language: Language) -> str:
    match cell:
        case None:
            return ""
        case Decimal():
            return f"{cell:f}".replace(".", DECIMAL_SEPARATORS[language])
        case date():
            return cell.strftime(DATE_FORMATS[language])
        case str() if cell.lstrip().startswith(FORMULA_PREFIXES):
            return f"'{cell}"
        case _:
            return str(cell)
