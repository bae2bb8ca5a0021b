"""Removes a person's identifiers from the free text that they typed, and keeps the rest of it."""

import asyncio
import re
from collections.abc import Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import select, update
from sqlalchemy.orm import InstrumentedAttribute

from koridor.chat.models import Conversation, Message
from koridor.core.database import Session
from koridor.core.encryption import Cipher
from koridor.evaluations.models import Evaluation
from koridor.files.models import File
from koridor.leave.models import Absence, LeaveRequest
from koridor.maintenance.models import Ticket, TicketEvent
from koridor.shifts.models import ShiftWeek
from koridor.tasks.models import Task, TaskEvent

# One character, so that a redacted value stays within its column's length limits.
REPLACEMENT = "…"
# The keys of a history payload that hold free text. The others hold ids, numbers and enums.
PAYLOAD_TEXT_KEYS = {"text"}

# Pairs of the column that identifies the author and the column that holds the text.
AUTHORED_COLUMNS: Sequence[tuple[InstrumentedAttribute[Any], InstrumentedAttribute[Any]]] = (
    (Task.created_by, Task.title),
    (Task.created_by, Task.description),
    (TaskEvent.actor_id, TaskEvent.payload),
    (Ticket.reporter_id, Ticket.asset),
    (Ticket.reporter_id, Ticket.description),
    (Ticket.technician_id, Ticket.resolution),
    (TicketEvent.actor_id, TicketEvent.payload),
    (ShiftWeek.approver_id, ShiftWeek.note),
    (LeaveRequest.created_by, LeaveRequest.encrypted_note),
    (LeaveRequest.decided_by, LeaveRequest.encrypted_decision_note),
    (Absence.recorded_by, Absence.encrypted_reason),
    (Evaluation.evaluator_id, Evaluation.encrypted_comment),
    (Conversation.created_by, Conversation.name),
    (Message.sender_id, Message.encrypted_body),
    (File.uploader_id, File.encrypted_name),
)


async def redact_authored_text(
    session: Session, *, staff_id: UUID, pattern: re.Pattern[str]
) -> None:
    for author_column, text_column in AUTHORED_COLUMNS:
        model = text_column.parent.class_
        rows = await session.execute(select(model.id, text_column).where(author_column == staff_id))
        values: dict[UUID, object] = dict(rows.all())
        changes = await asyncio.to_thread(find_redactions, session.context.cipher, pattern, values)
        if changes:
            await session.execute(
                update(model),
                [{"id": record_id, text_column.key: value} for record_id, value in changes.items()],
            )


def find_redactions(
    cipher: Cipher, pattern: re.Pattern[str], values: dict[UUID, object]
) -> dict[UUID, object]:
    """Return the redacted form of each value that holds an identifier."""
    return {
        record_id: redacted_value
        for record_id, value in values.items()
        if (redacted_value := redact_value(cipher, pattern, value)) != value
    }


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
