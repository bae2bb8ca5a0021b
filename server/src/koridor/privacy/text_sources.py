"""The columns that hold free text, and the rows in which a person may have typed it."""

from typing import Any, NamedTuple
from uuid import UUID

from sqlalchemy import ColumnElement, Select, Uuid, bindparam, func, select, union_all
from sqlalchemy.orm import InstrumentedAttribute

from koridor.chat.models import Conversation, Message, MessageKind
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
from koridor.tasks.models import Task, TaskEvent, TaskEventKind

STAFF_ID = bindparam("author_id", type_=Uuid)
FACILITY_ID = bindparam("author_facility_id", type_=Uuid)

TextColumn = InstrumentedAttribute[Any]


class TextSource(NamedTuple):
    """A text column, and a condition on its rows in terms of STAFF_ID and FACILITY_ID."""

    column: TextColumn
    condition: ColumnElement[bool]


def match_author_or_ids(
    author_column: InstrumentedAttribute[Any], edited_ids: Select[UUID]
) -> ColumnElement[bool]:
    """A union uses the index of each half, whereas OR with a subquery scans the whole table."""
    id_column: InstrumentedAttribute[UUID] = author_column.parent.class_.id
    authored_ids = select(id_column).where(author_column == STAFF_ID).correlate(None)
    return id_column.in_(union_all(authored_ids, edited_ids))


def list_authored_columns() -> list[tuple[ColumnElement[bool], list[TextColumn]]]:
    """Pair a condition for the rows that the person may have typed with their text columns."""
    edited_task_ids = select(TaskEvent.task_id).filter_by(
        actor_id=STAFF_ID, kind=TaskEventKind.EDIT
    )
    ticket_ids = select(TicketEvent.ticket_id).filter_by(actor_id=STAFF_ID).correlate(None)
    edited_ticket_ids = ticket_ids.filter_by(kind=TicketEventKind.EDIT)
    status_ticket_ids = ticket_ids.filter_by(kind=TicketEventKind.STATUS)
    is_material_event = TicketEvent.payload.has_key("material")
    material_ticket_ids = ticket_ids.where(is_material_event)
    renamed_group_ids = select(Message.conversation_id).filter_by(
        sender_id=STAFF_ID, kind=MessageKind.GROUP_RENAMED
    )
    return [
        (match_author_or_ids(Task.created_by, edited_task_ids), [Task.title, Task.description]),
        (TaskEvent.actor_id == STAFF_ID, [TaskEvent.payload]),
        (
            match_author_or_ids(Ticket.reporter_id, edited_ticket_ids),
            [Ticket.asset, Ticket.description],
        ),
        (match_author_or_ids(Ticket.technician_id, status_ticket_ids), [Ticket.resolution]),
        (
            TicketMaterial.ticket_id.in_(material_ticket_ids),
            [TicketMaterial.name, TicketMaterial.unit],
        ),
        (TicketEvent.actor_id == STAFF_ID, [TicketEvent.payload]),
        # Every event of a material repeats its name, whoever the event's actor is.
        (is_material_event & TicketEvent.ticket_id.in_(material_ticket_ids), [TicketEvent.payload]),
        (ShiftWeek.approver_id == STAFF_ID, [ShiftWeek.note]),
        (LeaveRequest.created_by == STAFF_ID, [LeaveRequest.encrypted_note]),
        (LeaveRequest.decided_by == STAFF_ID, [LeaveRequest.encrypted_decision_note]),
        (Absence.recorded_by == STAFF_ID, [Absence.encrypted_reason]),
        (Evaluation.evaluator_id == STAFF_ID, [Evaluation.encrypted_comment]),
        (match_author_or_ids(Conversation.created_by, renamed_group_ids), [Conversation.name]),
        (Message.sender_id == STAFF_ID, [Message.encrypted_body]),
        (File.uploader_id == STAFF_ID, [File.encrypted_name]),
    ]


def list_unattributed_columns() -> list[tuple[ColumnElement[bool], list[TextColumn]]]:
    """No author is recorded for these columns, so each condition selects the whole facility."""
    return [
        (
            MaintenancePlan.facility_id == FACILITY_ID,
            [MaintenancePlan.asset, MaintenancePlan.description],
        ),
        (
            (Ticket.facility_id == FACILITY_ID) & Ticket.plan_id.is_not(None),
            [Ticket.asset, Ticket.description],
        ),
        (Shift.facility_id == FACILITY_ID, [Shift.location]),
        (PublishedShift.facility_id == FACILITY_ID, [PublishedShift.location]),
        (CoverRequest.facility_id == FACILITY_ID, [CoverRequest.location]),
    ]


def list_text_sources() -> list[TextSource]:
    return [
        TextSource(column, condition)
        for condition, columns in list_authored_columns() + list_unattributed_columns()
        for column in columns
    ]


def select_distinct_values(source: TextSource) -> Select[Any]:
    column, condition = source
    if column.class_ not in (Shift, PublishedShift):
        return select(column).where(condition).distinct()
    # A year of shifts shares a few locations, so each step seeks the next one in the index.
    first_value = select(func.min(column).label("value")).where(condition)
    values = first_value.cte(recursive=True, nesting=True)
    next_value = first_value.where(column > values.c.value).scalar_subquery()
    return select(values.union_all(select(next_value).where(values.c.value.is_not(None))))
