from datetime import timedelta

from sqlalchemy import ColumnElement, delete, update

from koridor.core.actor import Actor
from koridor.core.clock import get_current_time
from koridor.core.context import AppContext
from koridor.core.database import Session
from koridor.core.outbox_handlers import EditResult
from koridor.core.records import get_record
from koridor.core.transactions import begin_owner_transaction
from koridor.notifications.models import Notification
from koridor.notifications.schemas import NotificationReadAllItem, NotificationReadItem
from koridor.realtime.events import invalidate_queries
from koridor.realtime.rooms import get_staff_room
from koridor.realtime.schemas import QueryTopic

INBOX_RETENTION = timedelta(days=90)


async def mark_notification_read(
    session: Session, *, actor: Actor, item: NotificationReadItem
) -> EditResult:
    entry = await get_record(session, Notification, item.record_id)
    await mark_entries_read(session, actor, Notification.id == entry.id)
    return EditResult()


async def mark_all_notifications_read(
    session: Session, *, actor: Actor, item: NotificationReadAllItem
) -> EditResult:
    newest_entry = await get_record(session, Notification, item.record_id)
    await mark_entries_read(session, actor, Notification.created_at <= newest_entry.created_at)
    return EditResult()


async def mark_entries_read(session: Session, actor: Actor, condition: ColumnElement[bool]) -> None:
    await session.execute(
        update(Notification)
        .where(Notification.staff_id == actor.id, ~Notification.is_read, condition)
        .values(is_read=True)
    )
    invalidate_queries(session, QueryTopic.NOTIFICATIONS, rooms=[get_staff_room(actor.id)])


async def delete_expired_notifications(context: AppContext) -> None:
    cutoff_time = get_current_time() - INBOX_RETENTION
    async with begin_owner_transaction(context) as session:
        await session.execute(delete(Notification).where(Notification.created_at < cutoff_time))
