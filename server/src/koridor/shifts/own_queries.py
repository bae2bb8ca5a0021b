"""A person's own published shifts."""

from collections.abc import Sequence
from datetime import UTC, datetime, timedelta
from operator import getitem
from uuid import UUID

from sqlalchemy import ColumnElement, bindparam, select, tuple_

from koridor.core.actor import Actor
from koridor.core.clock import get_current_time
from koridor.core.database import Session
from koridor.core.errors import CoreErrorCode, NotFoundError
from koridor.core.pagination import Page, decode_cursor, split_page
from koridor.core.prepared_query import PreparedQuery
from koridor.core.rows import parse_rows
from koridor.directory.queries import get_facility
from koridor.shifts.models import PublishedAssignment, PublishedChange, PublishedShift
from koridor.shifts.queries import build_members_column
from koridor.shifts.schemas import OwnShiftChange, OwnShiftQuery, OwnWeek, PublishedShiftRead

SELECT_OWN_SHIFTS = (
    select(PublishedShift.__table__, build_members_column(PublishedShift, PublishedAssignment))
    .join_from(
        PublishedShift, PublishedAssignment, PublishedAssignment.shift_id == PublishedShift.id
    )
    .where(PublishedAssignment.staff_id == bindparam("staff_id"))
    .order_by(PublishedShift.start_at, PublishedShift.id)
)
SORT_COLUMNS = (PublishedShift.start_at, PublishedShift.id)
FIRST_SORT_KEY = (datetime(1970, 1, 1, tzinfo=UTC), UUID(int=0))
SELECT_OWN_SHIFT_PAGE = PreparedQuery(
    SELECT_OWN_SHIFTS.where(
        PublishedAssignment.end_at > bindparam("ends_after"),
        tuple_(*SORT_COLUMNS) > tuple_(bindparam("last_start_at"), bindparam("last_id")),
    ).limit(bindparam("row_count"))
)


async def list_own_shifts(
    session: Session, *, actor: Actor, query: OwnShiftQuery
) -> Page[PublishedShiftRead]:
    start_at, shift_id = (
        decode_cursor(query.cursor, SORT_COLUMNS) if query.cursor else FIRST_SORT_KEY
    )
    rows = await session.fetch_rows(
        SELECT_OWN_SHIFT_PAGE,
        staff_id=actor.id,
        ends_after=query.ends_after or get_current_time(),
        last_start_at=start_at,
        last_id=shift_id,
        row_count=query.limit + 1,
    )
    items, cursor = split_page(rows, query, SORT_COLUMNS, get_value=getitem)
    return Page[PublishedShiftRead](items=items, next_cursor=cursor)


async def find_own_shifts(
    session: Session, actor: Actor, *conditions: ColumnElement[bool]
) -> list[PublishedShiftRead]:
    rows = await session.fetch_rows(SELECT_OWN_SHIFTS.where(*conditions), staff_id=actor.id)
    return [PublishedShiftRead.model_validate(row) for row in rows]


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
