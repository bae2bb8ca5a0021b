"""Removes a person's identifiers from the free text that they typed, and keeps the rest of it."""

import asyncio
import re
from collections.abc import Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, select, update
from sqlalchemy.orm import InstrumentedAttribute

from koridor.chat.models import Conversation, Message, MessageKind
from koridor.core.database import Session
from koridor.core.encryption import Cipher
from koridor.cover.models import CoverRequest
from koridor.evaluations.models import Evaluation
from koridor.files.models import File
from koridor.leave.models import Absence, LeaveRequest
from koridor.maintenance.models import (
    MaintenancePlan,
    Ticket,
    TicketEvent,
    TicketEventKind,
    TicketMaterial,
)
from koridor.shifts.models import PublishedShift, Shift, ShiftWeek
from koridor.staff.models import Staff
from koridor.tasks.models import Task, TaskEvent, TaskEventKind

# One character, so that a redacted value stays within its column's length limits.
REPLACEMENT = "…"
# The keys of a history payload, and of its material, under which free text is stored.
PAYLOAD_TEXT_KEYS = {"text", "material", "name", "unit"}

TextColumn = InstrumentedAttribute[Any]


def list_authored_columns(staff: Staff) -> list[tuple[ColumnElement[bool], list[TextColumn]]]:
    """Pair a condition for the rows that `staff` may have typed with their text columns."""
    edited_task_ids = select(TaskEvent.task_id).filter_by(
        actor_id=staff.id, kind=TaskEventKind.EDIT
    )
    ticket_ids = select(TicketEvent.ticket_id).filter_by(actor_id=staff.id).correlate(None)
    edited_ticket_ids = ticket_ids.filter_by(kind=TicketEventKind.EDIT)
    status_ticket_ids = ticket_ids.filter_by(kind=TicketEventKind.STATUS)
    is_material_event = TicketEvent.payload.has_key("material")
    material_ticket_ids = ticket_ids.where(is_material_event)
    renamed_group_ids = select(Message.conversation_id).filter_by(
        sender_id=staff.id, kind=MessageKind.GROUP_RENAMED
    )
    return [
        (
            (Task.created_by == staff.id) | Task.id.in_(edited_task_ids),
            [Task.title, Task.description],
        ),
        (TaskEvent.actor_id == staff.id, [TaskEvent.payload]),
        (
            (Ticket.reporter_id == staff.id) | Ticket.id.in_(edited_ticket_ids),
            [Ticket.asset, Ticket.description],
        ),
        (
            (Ticket.technician_id == staff.id) | Ticket.id.in_(status_ticket_ids),
            [Ticket.resolution],
        ),
        (
            TicketMaterial.ticket_id.in_(material_ticket_ids),
            [TicketMaterial.name, TicketMaterial.unit],
        ),
        (TicketEvent.actor_id == staff.id, [TicketEvent.payload]),
        # Every event of a material repeats its name, whoever the event's actor is.
        (is_material_event & TicketEvent.ticket_id.in_(material_ticket_ids), [TicketEvent.payload]),
        (ShiftWeek.approver_id == staff.id, [ShiftWeek.note]),
        (LeaveRequest.created_by == staff.id, [LeaveRequest.encrypted_note]),
        (LeaveRequest.decided_by == staff.id, [LeaveRequest.encrypted_decision_note]),
        (Absence.recorded_by == staff.id, [Absence.encrypted_reason]),
        (Evaluation.evaluator_id == staff.id, [Evaluation.encrypted_comment]),
        (
            (Conversation.created_by == staff.id) | Conversation.id.in_(renamed_group_ids),
            [Conversation.name],
        ),
        (Message.sender_id == staff.id, [Message.encrypted_body]),
        (File.uploader_id == staff.id, [File.encrypted_name]),
    ]


def list_unattributed_columns(
    facility_id: UUID,
) -> list[tuple[ColumnElement[bool], list[TextColumn]]]:
    """No author is recorded for these columns, so each condition selects the whole facility."""
    return [
        (
            MaintenancePlan.facility_id == facility_id,
            [MaintenancePlan.asset, MaintenancePlan.description],
        ),
        (
            (Ticket.facility_id == facility_id) & Ticket.plan_id.is_not(None),
            [Ticket.asset, Ticket.description],
        ),
        (Shift.facility_id == facility_id, [Shift.location]),
        (PublishedShift.facility_id == facility_id, [PublishedShift.location]),
        (CoverRequest.facility_id == facility_id, [CoverRequest.location]),
    ]


async def redact_authored_text(session: Session, *, staff: Staff, pattern: re.Pattern[str]) -> None:
    targets = list_authored_columns(staff) + list_unattributed_columns(staff.facility_id)
    for condition, columns in targets:
        for column in columns:
            await redact_column(session, column, condition=condition, pattern=pattern)


async def redact_column(
    session: Session,
    column: TextColumn,
    *,
    condition: ColumnElement[bool],
    pattern: re.Pattern[str],
) -> None:
    # Distinct, because a year of shifts shares a few locations.
    values = list(await session.scalars(select(column).where(condition).distinct()))
    changes = await asyncio.to_thread(find_redactions, session.context.cipher, pattern, values)
    for value, redacted_value in changes:
        await session.execute(
            update(column.parent.class_)
            .where(condition, column == value)
            .values({column.key: redacted_value})
        )


def find_redactions(
    cipher: Cipher, pattern: re.Pattern[str], values: Sequence[object]
) -> list[tuple[object, object]]:
    """Return each value that holds an identifier, with its redacted form."""
    return [
        (value, redacted_value)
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
