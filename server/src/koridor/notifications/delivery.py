"""Stores a transaction's inbox entries before its commit. Live events and pushes follow it."""

from collections.abc import Mapping
from dataclasses import replace
from functools import partial
from uuid import UUID, uuid4

from pydantic_core import to_json
from sqlalchemy import text

from koridor.core.database import Session
from koridor.core.notification_kinds import NotificationEvent
from koridor.core.prepared_query import PreparedQuery
from koridor.notifications.batch import NotificationBatch
from koridor.notifications.pushes import enqueue_pushes
from koridor.realtime.events import invalidate_queries
from koridor.realtime.rooms import get_staff_room
from koridor.realtime.schemas import QueryTopic

INSERT_INBOX_ENTRIES = PreparedQuery(
    text("SELECT insert_notifications(CAST(CAST(:entries AS text) AS json))")
)


async def deliver_batch(session: Session, batch: NotificationBatch) -> None:
    events = [
        replace(event, entry_ids={staff_id: uuid4() for staff_id in event.recipient_ids})
        if event.kind.target.is_stored
        else event
        for event in batch.list_merged_events()
    ]
    entries = [
        build_entry(event, staff_id, entry_id)
        for event in events
        for staff_id, entry_id in event.entry_ids.items()
    ]
    if entries:
        await session.fetch_rows(INSERT_INBOX_ENTRIES, entries=to_json(entries).decode())
        rooms = (get_staff_room(staff_id) for event in events for staff_id in event.entry_ids)
        invalidate_queries(session, QueryTopic.NOTIFICATIONS, rooms=rooms)
    if events:
        session.run_after_commit(partial(enqueue_pushes, session.context, events))


def build_entry(event: NotificationEvent, staff_id: UUID, entry_id: UUID) -> Mapping[str, object]:
    return {
        "id": entry_id,
        "staff_id": staff_id,
        "actor_id": event.actor_id,
        "kind": event.kind.key,
        "record_id": event.record_id,
        "details": dict(event.details) or None,
        "mail_priority": event.mail_priority,
        "created_at": event.created_at,
    }
