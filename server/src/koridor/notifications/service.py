"""What domains use to notify people. Inbox entries commit with the caller's transaction."""

from collections.abc import Collection, Iterable
from functools import partial
from uuid import UUID

from koridor.core.clock import get_current_time
from koridor.core.database import Session
from koridor.core.mailer import MailPriority
from koridor.core.notification_kinds import NotificationDetails, NotificationEvent, NotificationKind
from koridor.notifications.batch import NotificationBatch
from koridor.notifications.delivery import deliver_batch

SESSION_INFO_KEY = "notification_batch"


def send_notification(
    session: Session,
    *,
    kind: NotificationKind,
    actor_id: UUID | None,
    record_id: UUID,
    recipient_ids: Iterable[UUID | None],
    details: NotificationDetails | None = None,
    mail_priority: MailPriority | None = None,
) -> None:
    """Notify `recipient_ids`, except `actor_id`, None, duplicates and inactive staff.

    `details` fill the kind's body and path. They are stored unencrypted and survive an erasure, so
    they hold ids, dates and numbers, never names or typed text. With `mail_priority`, an entry
    that stays unread for two minutes is mailed.
    """
    staff_ids = {staff_id for staff_id in recipient_ids if staff_id and staff_id != actor_id}
    if staff_ids:
        event = NotificationEvent(
            kind, actor_id, record_id, staff_ids, get_current_time(), details or {}, mail_priority
        )
        get_batch(session).add_event(event)


def merge_notifications(
    session: Session, *, kinds: Collection[NotificationKind], into: NotificationKind
) -> None:
    """Give whoever this transaction sends several of `kinds` one `into`, with `{count}` records."""
    get_batch(session).summary_kinds |= dict.fromkeys(kinds, into)


def get_batch(session: Session) -> NotificationBatch:
    batch: NotificationBatch | None = session.info.get(SESSION_INFO_KEY)
    if batch is None:
        batch = session.info[SESSION_INFO_KEY] = NotificationBatch()
        session.run_before_commit(partial(close_batch, session))
    return batch


async def close_batch(session: Session) -> None:
    """A later before-commit callback that notifies starts a new batch."""
    await deliver_batch(session, session.info.pop(SESSION_INFO_KEY))
