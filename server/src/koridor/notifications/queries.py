"""Inbox reads. Row security limits both the entries and the subjects that they name."""

from sqlalchemy import bindparam, func, select

from koridor.core.actor import Actor
from koridor.core.database import Session
from koridor.core.pagination import Page, fetch_page
from koridor.core.prepared_query import PreparedQuery
from koridor.notifications.models import Notification
from koridor.notifications.rendering import build_event, load_renderer
from koridor.notifications.schemas import (
    NotificationQuery,
    NotificationRead,
    UnreadNotificationCount,
)
from koridor.sync.schemas import OutboxItemBase

COUNT_UNREAD = PreparedQuery(
    select(func.count()).where(
        Notification.staff_id == bindparam("staff_id"), ~Notification.is_read
    )
)


async def list_notifications(
    session: Session, *, actor: Actor, query: NotificationQuery
) -> Page[NotificationRead]:
    entries, cursor = await fetch_page(
        session,
        select(Notification).where(Notification.staff_id == actor.id),
        query=query,
        sort_columns=[Notification.created_at, Notification.id],
        descending=True,
    )
    events = [build_event(session.context, entry) for entry in entries]
    renderer = await load_renderer(session, events)
    items = [
        NotificationRead(
            **dict(renderer.render_content(event, query.language)),
            id=entry.id,
            actor_id=entry.actor_id,
            is_read=entry.is_read,
            is_available=renderer.is_available(event),
            created_at=entry.created_at,
        )
        for entry, event in zip(entries, events, strict=True)
    ]
    return Page[NotificationRead](items=items, next_cursor=cursor)


async def count_unread_notifications(session: Session, *, actor: Actor) -> UnreadNotificationCount:
    unread_count = await session.fetch_value(COUNT_UNREAD, staff_id=actor.id)
    return UnreadNotificationCount(unread_count=unread_count)


async def load_unread_count(
    session: Session, actor: Actor, _item: OutboxItemBase
) -> UnreadNotificationCount:
    return await count_unread_notifications(session, actor=actor)
