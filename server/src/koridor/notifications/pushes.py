"""Pushes committed notifications in batches. A lost push is covered by its inbox entry."""

from asyncio import sleep
from collections import defaultdict
from collections.abc import Sequence
from functools import partial

from koridor.core.context import AppContext
from koridor.core.database import Session
from koridor.core.notification_kinds import NotificationEvent
from koridor.core.push import Push
from koridor.core.transactions import begin_transaction
from koridor.notifications.recipients import Recipient, load_active_recipients
from koridor.notifications.rendering import NotificationRenderer, load_renderer

# A batch runs the same statements for one event or for many.
DEBOUNCE_SECONDS = 0.05
MAX_DEBOUNCE_COUNT = 6


async def enqueue_pushes(context: AppContext, events: Sequence[NotificationEvent]) -> None:
    if not context.pending_pushes:
        context.background_tasks.start_task(partial(push_next_batch, context))
    context.pending_pushes.extend(events)


async def wait_for_batch(context: AppContext) -> None:
    """Return after an interval without a new event, or after MAX_DEBOUNCE_COUNT intervals."""
    for _ in range(MAX_DEBOUNCE_COUNT):
        event_count = len(context.pending_pushes)
        await sleep(DEBOUNCE_SECONDS)
        if len(context.pending_pushes) == event_count:
            return


async def push_next_batch(context: AppContext) -> None:
    await wait_for_batch(context)
    events, context.pending_pushes = context.pending_pushes, []
    async with begin_transaction(context, context.database.push_engine) as session:
        staff_ids = {staff_id for event in events for staff_id in event.recipient_ids}
        recipients = await load_active_recipients(session, staff_ids)
        renderer = await load_renderer(session, events)
        for event in events:
            event_recipients = [recipients[key] for key in event.recipient_ids & recipients.keys()]
            send_pushes(session, event, event_recipients, renderer)


def send_pushes(
    session: Session,
    event: NotificationEvent,
    recipients: Sequence[Recipient],
    renderer: NotificationRenderer,
) -> None:
    # A chat message has no inbox entry, so everyone with one language shares a single send.
    groups = defaultdict(list)
    for recipient in recipients:
        if event.kind.target.category not in recipient.disabled_categories:
            groups[recipient.language, event.entry_ids.get(recipient.id)].append(recipient)
    languages = {language for language, _ in groups}
    contents = {language: vars(renderer.render_content(event, language)) for language in languages}
    for (language, entry_id), group in groups.items():
        push = Push(**contents[language], notification_id=entry_id)
        staff_ids = [recipient.id for recipient in group]
        devices = [device for recipient in group for device in recipient.devices]
        send = session.context.push_gateway.send
        session.run_after_commit(partial(send, staff_ids, push, devices))
