"""A person's own published shifts."""

from collections.abc import Sequence
from datetime import datetime, timedelta
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Select, select

from koridor.core.actor import Actor
from koridor.core.clock import get_current_time
from koridor.core.database import Session
from koridor.core.errors import CoreErrorCode, NotFoundError
from koridor.core.pagination import Page, fetch_row_page
from koridor.core.rows import parse_rows
from koridor.directory.queries import get_facility
from koridor.shifts.models import PublishedAssignment, PublishedChange, PublishedShift
from koridor.shifts.queries import build_members_column
from koridor.shifts.schemas import OwnShiftChange, OwnShiftQuery, OwnWeek, PublishedShiftRead


def select_own_shifts(actor: Actor, *conditions: ColumnElement[bool]) -> Select[*tuple[Any, ...]]:
    return (
        select(PublishedShift.__table__, build_members_column(PublishedShift, PublishedAssignment))
        .join_from(
            PublishedShift, PublishedAssignment, PublishedAssignment.shift_id == PublishedShift.id
        )
        .where(PublishedAssignment.staff_id == actor.id, *conditions)
    )


async def list_own_shifts(
    session: Session, *, actor: Actor, query: OwnShiftQuery
) -> Page[PublishedShiftRead]:
    ends_after: datetime = query.ends_after or get_current_time()
    statement = select_own_shifts(actor, PublishedAssignment.end_at > ends_after)
    rows, cursor = await fetch_row_page(
        session, statement, query=query, sort_columns=[PublishedShift.start_at, PublishedShift.id]
    )
    return Page[PublishedShiftRead](items=rows, next_cursor=cursor)


async def find_own_shifts(
    session: Session, actor: Actor, *conditions: ColumnElement[bool]
) -> list[PublishedShiftRead]:
    statement = select_own_shifts(actor, *conditions).order_by(PublishedShift.start_at)
    return parse_rows(PublishedShiftRead, await session.execute(statement))


async def find_own_changes(
    session: Session, actor: Actor, *conditions: ColumnElement[bool]
) -> list[OwnShiftChange]:
    rows = await session.execute(
        select(PublishedChange.__table__)
        .where(PublishedChange.staff_id == actor.id, *conditions)
        .order_by(PublishedChange.start_at)
    )
    return parse_rows(OwnShiftChange, rows)


async def get_own_week(session: Session, *, actor: Actor, week_id: UUID) -> OwnWeek:
    shifts = await find_own_shifts(session, actor, PublishedAssignment.week_id == week_id)
    changes = await find_own_changes(session, actor, PublishedChange.week_id == week_id)
    entries: Sequence[PublishedShiftRead | OwnShiftChange] = [*shifts, *changes]
    if not entries:
        raise NotFoundError(
            CoreErrorCode.NOT_FOUND, f"staff {actor.id} has no published shift in week {week_id}"
        )
    facility = await get_facility(session, actor=actor)
    day = entries[0].start_at.astimezone(facility.zone_info).date()
    return OwnWeek(
        department_id=entries[0].department_id,
        week_start=day - timedelta(days=day.weekday()),
        shifts=shifts,
        changes=changes,
    )
