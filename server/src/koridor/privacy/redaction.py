"""Removes a person's identifiers from the free text that they typed, and keeps the rest of it."""

import asyncio
import re
from collections.abc import Sequence

from sqlalchemy import ARRAY, func, select, update

from koridor.core.database import Session
from koridor.core.encryption import Cipher
from koridor.privacy.text_sources import (
    FACILITY_ID,
    STAFF_ID,
    TextSource,
    list_text_sources,
    select_distinct_values,
)
from koridor.staff.models import Staff

# One character, so that a redacted value stays within its column's length limits.
REPLACEMENT = "…"
# The keys of a history payload, and of its material, under which free text is stored.
PAYLOAD_TEXT_KEYS = {"text", "material", "name", "unit"}

TEXT_SOURCES = list_text_sources()
# One row, with an array of values for each of TEXT_SOURCES.
SELECT_TEXT_VALUES = select(
    *(
        func.array(
            select_distinct_values(source).scalar_subquery(),
            type_=ARRAY(source.column.type, dimensions=1),
        )
        for source in TEXT_SOURCES
    )
)


async def redact_authored_text(session: Session, *, staff: Staff, pattern: re.Pattern[str]) -> None:
    parameters = {STAFF_ID.key: staff.id, FACILITY_ID.key: staff.facility_id}
    value_lists = (await session.execute(SELECT_TEXT_VALUES, parameters)).one()
    changes = await asyncio.to_thread(find_redactions, session.context.cipher, pattern, value_lists)
    for (column, condition), value, redacted_value in changes:
        statement = (
            update(column.parent.class_)
            .where(condition, column == value)
            .values({column.key: redacted_value})
            .execution_options(synchronize_session=False)
        )
        await session.execute(statement, parameters)


def find_redactions(
    cipher: Cipher, pattern: re.Pattern[str], value_lists: Sequence[Sequence[object]]
) -> list[tuple[TextSource, object, object]]:
    """Return each value that holds an identifier, with its source and its redacted form."""
    return [
        (source, value, redacted_value)
        for source, values in zip(TEXT_SOURCES, value_lists, strict=True)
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
        case dict():
            text_keys = PAYLOAD_TEXT_KEYS & value.keys()
            return value | {key: redact_value(cipher, pattern, value[key]) for key in text_keys}
        case _:
            return value
