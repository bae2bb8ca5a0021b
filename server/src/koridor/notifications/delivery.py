"""Delivers notifications: an inbox entry for each recipient, then a push if its category is on."""

from collections import defaultdict
from collections.abc import Mapping, Sequence
from functools import partial
from uuid import UUID, uuid4

from sqlalchemy import text

from koridor.core.database import Session
from koridor.core.notification_kinds import NotificationCategory, NotificationEvent
from koridor.core.push import Push
from koridor.core.schemas import Language
from koridor.notifications.recipients import Recipient, load_active_recipients
from koridor.notifications.rendering import NotificationRenderer, load_renderer
from koridor.realtime.events import invalidate_queries
from koridor.realtime.rooms import get_staff_room
from koridor.realtime.schemas import QueryTopic

INSERT_INBOX_ENTRIES = text("""
    INSERT INTO notifications
        (facility_id, is_read, id, staff_id, actor_id, kind, record_id, created_at)
    SELECT (SELECT facility_id FROM staff WHERE staff.id = staff_id), false, *
    FROM unnest(
        CAST(:ids AS uuid[]), CAST(:staff_ids AS uuid[]), CAST(:actor_ids AS uuid[]),
        CAST(:kinds AS text[]), CAST(:record_ids AS uuid[]), CAST(:creation_times AS timestamptz[])
    ) AS entry (id, staff_id, actor_id, kind, record_id, created_at)
""")

# The id of the inbox entry for each event and staff id.
EntryIds = Mapping[tuple[NotificationEvent, UUID], UUID]


async def deliver_events(session: Session, events: Sequence[NotificationEvent]) -> None:
    staff_ids = {staff_id for event in events for staff_id in event.recipient_ids}
    recipients = await load_active_recipients(session, staff_ids)
    renderer = await load_renderer(session, events)
    entry_ids = {
        (event, staff_id): uuid4()
        for event in events
        # The chat list has its own unread counts.
        if event.kind.target.category != NotificationCategory.CHAT
        for staff_id in event.recipient_ids & recipients.keys()
    }
    await insert_inbox_entries(session, entry_ids)
    for event in events:
        event_recipients = [recipients[key] for key in event.recipient_ids & recipients.keys()]
        send_pushes(session, event, event_recipients, renderer, entry_ids)


async def insert_inbox_entries(session: Session, entry_ids: EntryIds) -> None:
    if not entry_ids:
        return
    events, staff_ids = zip(*entry_ids, strict=True)
    parameters = {
        "ids": list(entry_ids.values()),
        "staff_ids": staff_ids,
        "actor_ids": [event.actor_id for event in events],
        "kinds": [event.kind.key for event in events],
        "record_ids": [event.record_id for event in events],
        "creation_times": [event.created_at for event in events],
    }
    await session.execute(INSERT_INBOX_ENTRIES, parameters)
    invalidate_queries(session, QueryTopic.NOTIFICATIONS, rooms=map(get_staff_room, staff_ids))


def send_pushes(
    session: Session,
    event: NotificationEvent,
    recipients: Sequence[Recipient],
    renderer: NotificationRenderer,
    entry_ids: EntryIds,
) -> None:
    # A chat push names no inbox entry, so everyone with one language shares a single send.
    groups = defaultdict(list)
    for recipient in recipients:
        if event.kind.target.category not in recipient.disabled_categories:
            groups[recipient.language, entry_ids.get((event, recipient.id))].append(recipient)
    contents = {language: dict(renderer.render_content(event, language)) for language in Language}
    for (language, entry_id), group in groups.items():
        push = Push(**contents[language], notification_id=entry_id)
        staff_ids = [recipient.id for recipient in group]
        devices = [device for recipient in group for device in recipient.devices]
        send = session.context.push_gateway.send
        session.run_after_commit(partial(send, staff_ids, push, devices))
