"""Finds the header row of a sheet and guesses the field of each of its cells."""

import re
from collections.abc import Mapping, Sequence

from koridor.spreadsheets.cells import fold_text

HEADER_SEARCH_ROW_COUNT = 50
MAX_HEADER_WORD_COUNT = 6
WORD_PATTERN = re.compile(r"[^\W_]+")

Row = Sequence[str]
# Each field's usual headers, separated by commas, from the most preferred.
Aliases = Mapping[str, str]


def get_lookup_key(text: str) -> str:
    return "".join(WORD_PATTERN.findall(fold_text(text)))


class HeaderGuesser:
    def __init__(self, aliases: Aliases) -> None:
        self._matches_by_key = {
            get_lookup_key(alias): (field, rank)
            for field, alias_list in aliases.items()
            for rank, alias in enumerate(alias_list.split(","))
        }

    def _match_header(self, header: str) -> tuple[tuple[bool, int], str] | None:
        """Return the order of preference and the field of the longest alias within `header`."""
        words = WORD_PATTERN.findall(fold_text(header[:200]))
        if len(words) > MAX_HEADER_WORD_COUNT or "@" in header:
            return None
        phrases = [
            "".join(words[start:end])
            for start in range(len(words))
            for end in range(start + 1, len(words) + 1)
        ]
        key = max(filter(self._matches_by_key.__contains__, phrases), key=len, default=None)
        if key is None:
            return None
        field, rank = self._matches_by_key[key]
        return (key != "".join(words), rank), field

    def guess_mapping(self, headers: Row) -> dict[str, int]:
        """Among headers of one field, an exact alias wins, and then the preferred alias."""
        matches = [
            (*match, index)
            for index, header in enumerate(headers)
            if header and (match := self._match_header(header))
        ]
        mapping: dict[str, int] = {}
        for _, field, index in sorted(matches):
            mapping.setdefault(field, index)
        return mapping

    def count_fields(self, rows: Sequence[Row]) -> int:
        """Return the number of recognised fields in the best header among the first rows."""
        return max(map(len, map(self.guess_mapping, rows[:HEADER_SEARCH_ROW_COUNT])), default=0)

    def find_header_index(self, rows: Sequence[Row]) -> int | None:
        """Return the row with the most recognised fields, or else the widest."""
        candidates = []
        for index, row in enumerate(rows[:HEADER_SEARCH_ROW_COUNT]):
            width = sum(map(bool, row))
            field_count = len(self.guess_mapping(row))
            # One field is not enough: a title block may hold a label such as "Birim:".
            if field_count >= 2 or (width >= 2 and not has_data(row)):
                candidates.append((field_count if field_count >= 2 else 0, width, -index))
        return -max(candidates)[2] if candidates else None


def has_data(row: Row) -> bool:
    return any("@" in text or text.isdigit() for text in row)
