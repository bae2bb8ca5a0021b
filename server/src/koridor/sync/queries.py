"""Reads shared by tasks and tickets, which phones keep offline with their history."""

from datetime import datetime, timedelta
from typing import Any, TypeVar

from sqlalchemy import ColumnElement, select

from koridor.core.clock import get_current_time
from koridor.core.database import Session
from koridor.core.models import HistoryEvent
from koridor.core.pagination import PageQuery, fetch_page
from koridor.sync.schemas import OutboxItemBase

EventT = TypeVar("EventT", bound=HistoryEvent)

OFFLINE_RETENTION = timedelta(days=7)


def get_retention_start() -> datetime:
    """Return the earliest `updated_at` of a finished record that is still in the offline set."""
    return get_current_time() - OFFLINE_RETENTION


async def fetch_history_page(
    session: Session, model: type[HistoryEvent], condition: ColumnElement[bool], *, query: PageQuery
) -> tuple[list[Any], str | None]:
    """Return one page of the events that match `condition`, oldest first."""
    statement = select(model).where(condition)
    return await fetch_page(session, statement, query=query, sort_columns=[model.at, model.id])


async def list_item_events(
    session: Session, model: type[EventT], condition: ColumnElement[bool], *, item: OutboxItemBase
) -> list[EventT]:
    """List the events that `item` appended. `condition` names its record, to use the index."""
    statement = select(model).where(condition, model.outbox_item_id == item.id)
    return list(await session.scalars(statement))
