"""Sends notifications: an inbox entry for each recipient, then a push if its category is on."""

from collections import defaultdict
from collections.abc import Iterable, Sequence
from functools import partial
from uuid import UUID

from sqlalchemy import text

from koridor.core.clock import get_current_time
from koridor.core.context import AppContext
from koridor.core.database import Session
from koridor.core.schemas import Language
from koridor.core.transactions import begin_owner_transaction
from koridor.notifications.catalog import TARGETS
from koridor.notifications.gateway import Push
from koridor.notifications.kinds import NotificationCategory, NotificationKind
from koridor.notifications.recipients import Recipient, load_active_recipients
from koridor.notifications.rendering import NotificationEvent, NotificationRenderer, load_renderer
from koridor.realtime.events import invalidate_queries
from koridor.realtime.rooms import get_staff_room
from koridor.realtime.schemas import QueryTopic

PENDING_EVENTS_KEY = "notification_events"
INSERT_INBOX_ENTRIES = text("""
    INSERT INTO notifications
        (id, facility_id, staff_id, actor_id, kind, record_id, is_read, created_at)
    SELECT gen_random_uuid(), facility_id, id, :actor_id, :kind, :record_id, false, :created_at
    FROM staff WHERE id = ANY (:staff_ids)
    RETURNING id, staff_id
""")


def send_notification(
    session: Session,
    *,
    kind: NotificationKind,
    actor_id: UUID | None,
    record_id: UUID,
    recipient_ids: Iterable[UUID | None],
) -> None:
    """Notify after the commit. `actor_id`, None, duplicates and inactive staff are skipped."""
    staff_ids = {staff_id for staff_id in recipient_ids if staff_id and staff_id != actor_id}
    if not staff_ids:
        return
    events: list[NotificationEvent] = session.info.setdefault(PENDING_EVENTS_KEY, [])
    if not events:
        session.start_after_commit(partial(deliver_notifications, session.context, events))
    events.append(NotificationEvent(kind, actor_id, record_id, staff_ids, get_current_time()))


async def deliver_notifications(context: AppContext, events: Sequence[NotificationEvent]) -> None:
    """Deliver the events of one transaction together, so that they share their queries."""
    async with begin_owner_transaction(context) as session:
        staff_ids = {staff_id for event in events for staff_id in event.recipient_ids}
        active_recipients = await load_active_recipients(session, staff_ids)
        renderer = await load_renderer(session, events)
        for event in events:
            recipients = [entry for entry in active_recipients if entry.id in event.recipient_ids]
            await deliver_event(session, event, recipients, renderer)


async def deliver_event(
    session: Session,
    event: NotificationEvent,
    recipients: Sequence[Recipient],
    renderer: NotificationRenderer,
) -> None:
    category = TARGETS[event.kind].category
    # The chat list has its own unread counts.
    is_chat = category == NotificationCategory.CHAT
    entry_ids = {} if is_chat else await insert_inbox_entries(session, event, recipients)
    # A chat push names no inbox entry, so everyone with one language shares a single send.
    groups = defaultdict(list)
    for recipient in recipients:
        if category not in recipient.disabled_categories:
            groups[recipient.language, entry_ids.get(recipient.id)].append(recipient)
    contents = {language: dict(renderer.render_content(event, language)) for language in Language}
    for (language, entry_id), group in groups.items():
        send_push(session, Push(**contents[language], notification_id=entry_id), group)


def send_push(session: Session, push: Push, recipients: Sequence[Recipient]) -> None:
    staff_ids = [recipient.id for recipient in recipients]
    devices = [device for recipient in recipients for device in recipient.devices]
    session.run_after_commit(partial(session.context.push_gateway.send, staff_ids, push, devices))


async def insert_inbox_entries(
    session: Session, event: NotificationEvent, recipients: Sequence[Recipient]
) -> dict[UUID, UUID]:
    """Return the ids of the new entries by staff id."""
    staff_ids = [recipient.id for recipient in recipients]
    parameters = {
        "staff_ids": staff_ids,
        "actor_id": event.actor_id,
        "kind": event.kind,
        "record_id": event.record_id,
        "created_at": event.created_at,
    }
    entries = await session.execute(INSERT_INBOX_ENTRIES, parameters)
    invalidate_queries(session, QueryTopic.NOTIFICATIONS, rooms=map(get_staff_room, staff_ids))
    return {entry.staff_id: entry.id for entry in entries}
