"""Replaces a deleted person's identifiers in one batch of a table's free text."""

import asyncio
import re
from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass
from typing import Any
from uuid import UUID

from pydantic import JsonValue, TypeAdapter
from pydantic_core import to_jsonable_python
from sqlalchemy import ColumnElement, Row, Table, or_, select, true, tuple_, update
from sqlalchemy.exc import IntegrityError

from koridor.core.database import Session
from koridor.core.domain import Domain
from koridor.core.encryption import Cipher
from koridor.core.personal_data import FACILITY_ID, STAFF_ID, TextSource
from koridor.privacy.identifiers import Identifiers, compile_identifier_pattern

# One character, so that a redacted value stays within its column's length limits.
REPLACEMENT = "…"
BATCH_SIZE = 2000

TextRow = Row[*tuple[Any, ...]]


@dataclass(frozen=True)
class BatchResult:
    # The primary key after which to continue; None at the table's end.
    last_key: list[JsonValue] | None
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
        self._contact_pattern = compile_identifier_pattern(None, *contact)
        # A name that may mean someone else is replaced only where the person may have typed it.
        includes_name: ColumnElement[bool] = true()
        if identifiers.is_name_shared:
            includes_name = or_(*(source.condition for source in sources))
        self._select_rows = select(
            *table.primary_key,
            *(table.c[name].label(f"text_{name}") for name in self._names),
            includes_name.label("includes_name"),
        )

    async def redact_batch(
        self, session: Session, *, staff_id: UUID, facility_id: UUID, after: list[JsonValue] | None
    ) -> BatchResult:
        parameters = {STAFF_ID.key: staff_id, FACILITY_ID.key: facility_id}
        statement = self._select_rows.where(self._table.c.facility_id == facility_id)
        if after is not None:
            statement = statement.where(self._key > self._parse_key(after))
        statement = statement.order_by(*self._table.primary_key).limit(BATCH_SIZE)
        rows = (await session.execute(statement, parameters)).all()

        redacted_count = kept_count = 0
        for key in await asyncio.to_thread(self._find_matching_keys, rows):
            # The row may have been edited since the batch was read.
            lock_row = self._select_rows.where(self._key == key).with_for_update(of=self._table)
            row = (await session.execute(lock_row, parameters)).first()
            if row is not None and await self._redact_row(session, row):
                redacted_count += 1
            else:
                kept_count += 1
        is_last_batch = len(rows) < BATCH_SIZE
        last_key = None if is_last_batch else to_jsonable_python(self._get_key(rows[-1]))
        return BatchResult(last_key, redacted_count, kept_count)

    def _get_key(self, row: TextRow) -> tuple[object, ...]:
        return tuple(row[: len(self._table.primary_key)])

    def _parse_key(self, values: list[JsonValue]) -> tuple[object, ...]:
        return tuple(
            TypeAdapter(column.type.python_type).validate_python(value)
            for column, value in zip(self._table.primary_key, values, strict=True)
        )

    def _find_matching_keys(self, rows: Sequence[TextRow]) -> list[tuple[object, ...]]:
        return [self._get_key(row) for row in rows if self._get_changes(row, self._full_pattern)]

    def _get_changes(self, row: TextRow, pattern: re.Pattern[str]) -> dict[str, object]:
        values = {name: getattr(row, f"text_{name}") for name in self._names}
        return {
            name: redacted_value
            for name, value in values.items()
            if (redacted_value := redact_value(self._cipher, pattern, value)) != value
        }

    async def _redact_row(self, session: Session, row: TextRow) -> bool:
        pattern = self._full_pattern if row.includes_name else self._contact_pattern
        changes = self._get_changes(row, pattern)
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
