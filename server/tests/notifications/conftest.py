from uuid import UUID, uuid4

import pytest

from koridor.core.transactions import begin_owner_transaction
from koridor.notifications.service import send_notification


@pytest.fixture
def notify_users(context):
    """Return a function that sends one notification and waits for its delivery."""

    async def deliver_notification(*recipients, kind="task_assigned", actor=None, record_id=None):
        async with begin_owner_transaction(context) as session:
            send_notification(
                session,
                kind=context.notification_kinds[kind],
                actor_id=UUID(actor.id) if actor else None,
                record_id=UUID(str(record_id or uuid4())),
                recipient_ids=[UUID(recipient.id) for recipient in recipients],
            )
        await context.background_tasks.wait_until_idle()

    return deliver_notification
