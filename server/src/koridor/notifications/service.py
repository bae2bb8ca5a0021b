"""Sends notifications: an inbox entry for each recipient, then a push if its category is on."""

from collections.abc import Collection, Iterable, Sequence
from dataclasses import dataclass
from datetime import datetime
from functools import partial
from uuid import UUID, uuid4

from sqlalchemy import select

from koridor.core.clock import get_current_time
from koridor.core.context import AppContext
from koridor.core.database import Session
from koridor.core.schemas import Language
from koridor.core.transactions import begin_owner_transaction
from koridor.notifications.catalog import TARGETS
from koridor.notifications.gateway import NotificationContent, Push
from koridor.notifications.kinds import NotificationCategory, NotificationKind
from koridor.notifications.models import Notification
from koridor.notifications.recipients import Recipient, load_active_recipients
from koridor.notifications.rendering import render_content
from koridor.notifications.subjects import load_subjects
from koridor.realtime.events import invalidate_queries
from koridor.realtime.rooms import get_staff_room
from koridor.realtime.schemas import QueryTopic
from koridor.staff.models import Staff


@dataclass(frozen=True)
class NotificationEvent:
    kind: NotificationKind
    actor_id: UUID | None
    record_id: UUID
    created_at: datetime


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
    if staff_ids:
        event = NotificationEvent(kind, actor_id, record_id, get_current_time())
        session.start_after_commit(partial(deliver_notification, session.context, event, staff_ids))


async def deliver_notification(
    context: AppContext, event: NotificationEvent, staff_ids: Collection[UUID]
) -> None:
    category = TARGETS[event.kind].category
    async with begin_owner_transaction(context) as session:
        recipients = await load_active_recipients(session, staff_ids)
        contents = await render_in_each_language(session, event)
        # The chat list has its own unread counts.
        is_chat = category == NotificationCategory.CHAT
        entry_ids = {} if is_chat else add_inbox_entries(session, event, recipients)
        for recipient in recipients:
            if category not in recipient.disabled_categories:
                content = contents[recipient.language]
                push = Push(**dict(content), notification_id=entry_ids.get(recipient.id))
                session.run_after_commit(
                    partial(context.push_gateway.send, recipient.id, push, recipient.devices)
                )


def add_inbox_entries(
    session: Session, event: NotificationEvent, recipients: Sequence[Recipient]
) -> dict[UUID, UUID]:
    """Return the ids of the new entries by staff id."""
    entries = [
        Notification(
            id=uuid4(),
            facility_id=recipient.facility_id,
            staff_id=recipient.id,
            actor_id=event.actor_id,
            kind=event.kind,
            record_id=event.record_id,
            created_at=event.created_at,
        )
        for recipient in recipients
    ]
    session.add_all(entries)
    rooms = [get_staff_room(recipient.id) for recipient in recipients]
    invalidate_queries(session, QueryTopic.NOTIFICATIONS, rooms=rooms)
    return {entry.staff_id: entry.id for entry in entries}


async def render_in_each_language(
    session: Session, event: NotificationEvent
) -> dict[Language, NotificationContent]:
    subjects = await load_subjects(session, TARGETS[event.kind].subject_type, [event.record_id])
    actor_name = await session.scalar(select(Staff.full_name).where(Staff.id == event.actor_id))
    return {
        language: render_content(
            kind=event.kind,
            record_id=event.record_id,
            subject=subjects.get(event.record_id),
            actor_name=actor_name,
            language=language,
        )
        for language in Language
    }
