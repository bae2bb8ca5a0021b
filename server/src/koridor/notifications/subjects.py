"""The names of the records that notifications refer to."""

from collections.abc import Callable, Collection
from dataclasses import dataclass
from datetime import timedelta
from typing import Any
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import Date, Executable, Row, any_, bindparam, func, select

from koridor.chat.models import Conversation
from koridor.core.conditions import UUID_ARRAY
from koridor.core.database import Session
from koridor.core.schemas import Language
from koridor.core.translation import Translation
from koridor.cover.models import CoverRequest
from koridor.facilities.models import Department, Facility
from koridor.leave.models import LeaveRequest
from koridor.maintenance.models import Ticket
from koridor.notifications.catalog import SubjectType
from koridor.notifications.date_texts import format_day_range, format_time_range
from koridor.notifications.texts import DEFAULT_TITLES
from koridor.shifts.models import PublishedShift, ShiftWeek
from koridor.tasks.models import Task

Subjects = dict[UUID, Translation]
SubjectRow = Row[*tuple[Any, ...]]

ANY_RECORD_ID = any_(bindparam("record_ids", type_=UUID_ARRAY))


@dataclass(frozen=True)
class SubjectSource:
    # Selects `id`, and the columns that `format_row` reads, for the records in ANY_RECORD_ID.
    statement: Executable
    format_row: Callable[[SubjectRow, Language], str]


def format_name(row: SubjectRow, _language: Language) -> str:
    return str(row.name)


def format_ticket(row: SubjectRow, _language: Language) -> str:
    return f"#{row.number} · {row.asset}"


def format_leave_request(row: SubjectRow, language: Language) -> str:
    label = DEFAULT_TITLES[SubjectType.LEAVE_REQUEST].get_text(language)
    return f"{label} · {format_day_range(row.start_date, row.end_date, language)}"


def format_week(row: SubjectRow, language: Language) -> str:
    last_day = row.week_start + timedelta(days=6)
    return f"{row.name} · {format_day_range(row.week_start, last_day, language)}"


def format_cover_request(row: SubjectRow, language: Language) -> str:
    zone = ZoneInfo(row.time_zone)
    return format_time_range(row.start_at.astimezone(zone), row.end_at.astimezone(zone), language)


def select_named_conversations() -> Executable:
    name = func.coalesce(Conversation.name, Department.name)
    return (
        select(Conversation.id, name.label("name"))
        .outerjoin(Department, Department.id == Conversation.department_id)
        .where(Conversation.id == ANY_RECORD_ID, name.is_not(None))
    )


def select_weeks() -> Executable:
    """Staff cannot read a week, so it is also derived from their own published shifts."""
    local_start_at = func.timezone(Facility.time_zone, PublishedShift.start_at)
    week_start = func.date_trunc("week", local_start_at).cast(Date)
    published_weeks = (
        select(PublishedShift.week_id, Department.name, week_start)
        .join(Department, Department.id == PublishedShift.department_id)
        .join(Facility, Facility.id == PublishedShift.facility_id)
        .where(PublishedShift.week_id == ANY_RECORD_ID)
    )
    return (
        select(ShiftWeek.id, Department.name, ShiftWeek.week_start)
        .join(Department, Department.id == ShiftWeek.department_id)
        .where(ShiftWeek.id == ANY_RECORD_ID)
        .union(published_weeks)
    )


SUBJECT_SOURCES = {
    SubjectType.TASK: SubjectSource(
        select(Task.id, Task.title.label("name")).where(Task.id == ANY_RECORD_ID), format_name
    ),
    SubjectType.CONVERSATION: SubjectSource(select_named_conversations(), format_name),
    SubjectType.LEAVE_REQUEST: SubjectSource(
        select(LeaveRequest.id, LeaveRequest.start_date, LeaveRequest.end_date).where(
            LeaveRequest.id == ANY_RECORD_ID
        ),
        format_leave_request,
    ),
    SubjectType.SHIFT_WEEK: SubjectSource(select_weeks(), format_week),
    SubjectType.COVER_REQUEST: SubjectSource(
        select(CoverRequest.id, CoverRequest.start_at, CoverRequest.end_at, Facility.time_zone)
        .join(Facility, Facility.id == CoverRequest.facility_id)
        .where(CoverRequest.id == ANY_RECORD_ID),
        format_cover_request,
    ),
    SubjectType.TICKET: SubjectSource(
        select(Ticket.id, Ticket.number, Ticket.asset).where(Ticket.id == ANY_RECORD_ID),
        format_ticket,
    ),
}


async def load_subjects(
    session: Session, subject_type: SubjectType, record_ids: Collection[UUID]
) -> Subjects:
    """Load in one query. A record without a name, or that row security hides, is left out."""
    source = SUBJECT_SOURCES.get(subject_type)
    if source is None:
        return {}
    rows = await session.execute(source.statement, {"record_ids": list(record_ids)})
    return {
        row.id: Translation(
            source.format_row(row, Language.TURKISH), source.format_row(row, Language.ENGLISH)
        )
        for row in rows
    }
