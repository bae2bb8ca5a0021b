"""Replaces a deleted person's identifiers in one table's free text."""

import re
from collections import defaultdict
from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Row, Table, or_, select, true, tuple_, update
from sqlalchemy.exc import IntegrityError

from koridor.core.database import Session
from koridor.core.domain import Domain
from koridor.core.encryption import Cipher
from koridor.core.personal_data import FACILITY_ID, STAFF_ID, TextSource
from koridor.privacy.identifiers import (
    Identifiers,
    compile_candidate_pattern,
    compile_identifier_pattern,
)

# One character, so that a redacted value stays within its column's length limits.
REPLACEMENT = "…"
# A batch is searched on the event loop, so its size bounds the delay of other requests.
BATCH_SIZE = 250

TextRow = Row[*tuple[Any, ...]]


@dataclass(frozen=True)
class RedactionResult:
    redacted_count: int
    kept_count: int


def group_sources(domains: Sequence[Domain]) -> dict[Table, list[TextSource]]:
    """Return the text sources of each table, in the order of the tables' names."""
    sources = defaultdict(list)
    for domain in domains:
        for source in domain.personal_data.text_sources:
            sources[source.columns[0].expression.table].append(source)
    return dict(sorted(sources.items(), key=lambda entry: entry[0].name))


class TableRedaction:
    def __init__(
        self, table: Table, sources: list[TextSource], identifiers: Identifiers, cipher: Cipher
    ) -> None:
        self._table = table
        self._cipher = cipher
        self._key = tuple_(*table.primary_key)
        self._names = sorted({column.key for source in sources for column in source.columns})
        contact = (identifiers.email, identifiers.phone)
        self._full_pattern = compile_identifier_pattern(identifiers.full_name, *contact)
        self._candidate_pattern = compile_candidate_pattern(
            identifiers.full_name, identifiers.phone
        )
        self._contact_pattern = compile_identifier_pattern(None, *contact)
        # A name that may mean someone else is replaced only where the person may have typed it.
        includes_name: ColumnElement[bool] = true()
        if identifiers.is_name_shared:
            includes_name = or_(*(source.condition for source in sources))
        self._select_texts = select(*table.primary_key, *(table.c[name] for name in self._names))
        self._lock_rows = self._select_texts.add_columns(
            includes_name.label("includes_name")
        ).with_for_update(of=table)

    async def redact_rows(
        self, session: Session, *, staff_id: UUID, facility_id: UUID
    ) -> RedactionResult:
        parameters = {STAFF_ID.key: staff_id, FACILITY_ID.key: facility_id}
        redacted_count = kept_count = 0
        for key in await self._find_matching_keys(session, facility_id):
            # The row may have been edited since it was searched.
            lock_row = self._lock_rows.where(self._key == key)
            row = (await session.execute(lock_row, parameters)).first()
            if row is not None and await self._redact_row(session, row):
                redacted_count += 1
            else:
                kept_count += 1
        return RedactionResult(redacted_count, kept_count)

    async def _find_matching_keys(
        self, session: Session, facility_id: UUID
    ) -> list[tuple[object, ...]]:
        """Scan in storage order. The order of random ids would read one page for each row."""
        key_length = len(self._table.primary_key)
        statement = self._select_texts.where(self._table.c.facility_id == facility_id)
        result = await session.stream(statement.execution_options(yield_per=BATCH_SIZE))
        return [
            self._get_key(row)
            async for rows in result.partitions()
            for row in rows
            if contains_match(self._cipher, self._candidate_pattern, row[key_length:])
            and contains_match(self._cipher, self._full_pattern, row[key_length:])
        ]

    def _get_key(self, row: TextRow) -> tuple[object, ...]:
        return tuple(row[: len(self._table.primary_key)])

    async def _redact_row(self, session: Session, row: TextRow) -> bool:
        pattern = self._full_pattern if row.includes_name else self._contact_pattern
        values = row[len(self._table.primary_key) : -1]
        changes = {
            name: redacted_value
            for name, value in zip(self._names, values, strict=True)
            if (redacted_value := redact_value(self._cipher, pattern, value)) != value
        }
        if not changes:
            return False
        if "version" in self._table.c:
            changes["version"] = self._table.c.version + 1
        statement = update(self._table).where(self._key == self._get_key(row)).values(changes)
        try:
            async with session.begin_nested():
                await session.execute(statement)
        except IntegrityError:
            # Two unique names can become equal. One such row must not stop the job.
            return False
        return True


def contains_match(cipher: Cipher, pattern: re.Pattern[str], values: Iterable[object]) -> bool:
    for value in values:
        match value:
            case str() if pattern.search(value):
                return True
            case bytes() if pattern.search(cipher.decrypt_text(value)):
                return True
            case dict() if contains_match(cipher, pattern, value.values()):
                return True
            case list() if contains_match(cipher, pattern, value):
                return True
    return False


def redact_value(cipher: Cipher, pattern: re.Pattern[str], value: object) -> object:
    match value:
        case str():
            return pattern.sub(REPLACEMENT, value)
        case bytes():
            text, match_count = pattern.subn(REPLACEMENT, cipher.decrypt_text(value))
            return cipher.encrypt_text(text) if match_count else value
        case dict():
            return {key: redact_value(cipher, pattern, item) for key, item in value.items()}
        case list():
            return [redact_value(cipher, pattern, item) for item in value]
        case _:
            return value
