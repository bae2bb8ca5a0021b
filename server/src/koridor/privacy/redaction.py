"""Removes a person's identifiers from the free text that they typed, and keeps the rest of it."""

import asyncio
import re
from collections.abc import Sequence
from typing import Any

from sqlalchemy import ARRAY, Select, func, select, update

from koridor.core.database import Session
from koridor.core.encryption import Cipher
from koridor.core.personal_data import FACILITY_ID, STAFF_ID, TextColumn, TextSource
from koridor.directory.staff_models import Staff

# One character, so that a redacted value stays within its column's length limits.
REPLACEMENT = "…"
# The keys of a JSON column, at any depth, under which free text is stored.
PAYLOAD_TEXT_KEYS = {
    *("text", "material", "name", "unit"),
    *("changes", "previousValue", "newValue"),
    *("answer", "label", "value"),
}


async def redact_authored_text(session: Session, *, staff: Staff, pattern: re.Pattern[str]) -> None:
    parameters = {STAFF_ID.key: staff.id, FACILITY_ID.key: staff.facility_id}
    targets = [
        (source, column)
        for domain in session.context.domains
        for source in domain.personal_data.text_sources
        for column in source.columns
    ]
    arrays = (
        func.array(
            select_distinct_values(source, column).scalar_subquery(),
            type_=ARRAY(column.type, dimensions=1),
        )
        for source, column in targets
    )
    value_lists = (await session.execute(select(*arrays), parameters)).one()
    changes = await asyncio.to_thread(find_redactions, session.context.cipher, pattern, value_lists)
    for index, value, redacted_value in changes:
        source, column = targets[index]
        statement = (
            update(column.parent.class_)
            .where(source.condition, column == value)
            .values({column.key: redacted_value})
            .execution_options(synchronize_session=False)
        )
        await session.execute(statement, parameters)


def select_distinct_values(source: TextSource, column: TextColumn) -> Select[Any]:
    if not source.has_few_values:
        return select(column).where(source.condition).distinct()
    # Each step seeks the next value in the index.
    first_value = select(func.min(column).label("value")).where(source.condition)
    values = first_value.cte(recursive=True, nesting=True)
    next_value = first_value.where(column > values.c.value).scalar_subquery()
    return select(values.union_all(select(next_value).where(values.c.value.is_not(None))))


def find_redactions(
    cipher: Cipher, pattern: re.Pattern[str], value_lists: Sequence[Sequence[object]]
) -> list[tuple[int, object, object]]:
    """Return each value that holds an identifier, with its list's index and its redacted form."""
    return [
        (index, value, redacted_value)
        for index, values in enumerate(value_lists)
        for value in values
        if (redacted_value := redact_value(cipher, pattern, value)) != value
    ]


def redact_value(cipher: Cipher, pattern: re.Pattern[str], value: object) -> object:
    match value:
        case str():
            return pattern.sub(REPLACEMENT, value)
        case bytes():
            text, match_count = pattern.subn(REPLACEMENT, cipher.decrypt_text(value))
            return cipher.encrypt_text(text) if match_count else value
        case list():
            return [redact_value(cipher, pattern, entry) for entry in value]
        case dict():
            text_keys = PAYLOAD_TEXT_KEYS & value.keys()
            return value | {key: redact_value(cipher, pattern, value[key]) for key in text_keys}
        case _:
            return value
