"""Collects the notifications of committed transactions, and delivers them in batches."""

import asyncio
from collections.abc import Iterable
from functools import partial
from uuid import UUID

from koridor.core.clock import get_current_time
from koridor.core.context import AppContext
from koridor.core.database import Session
from koridor.core.notification_kinds import NotificationEvent, NotificationKind
from koridor.core.transactions import begin_owner_transaction
from koridor.notifications.delivery import deliver_events

# A delivery runs as many statements as an edit, for one event or for many.
BATCH_DELAY_SECONDS = 0.05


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
        event = NotificationEvent(kind, actor_id, record_id, staff_ids, get_current_time())
        session.run_after_commit(partial(enqueue_event, session.context, event))


async def enqueue_event(context: AppContext, event: NotificationEvent) -> None:
    if not context.pending_notifications:
        context.background_tasks.start_task(partial(deliver_next_batch, context))
    context.pending_notifications.append(event)


async def deliver_next_batch(context: AppContext) -> None:
    await asyncio.sleep(BATCH_DELAY_SECONDS)
    events, context.pending_notifications = context.pending_notifications, []
    async with begin_owner_transaction(context) as session:
        await deliver_events(session, events)
