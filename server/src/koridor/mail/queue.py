"""What services use to send mail. A queued mail commits with the caller's transaction."""

import asyncio
from datetime import datetime, timedelta
from functools import partial
from uuid import UUID, uuid4

from sqlalchemy import insert, select

from koridor.core.clock import get_current_time
from koridor.core.context import AppContext
from koridor.core.database import Session
from koridor.core.mailer import Mail, MailDeliveryError, MailFailureCause, MailKind, MailPriority
from koridor.core.transactions import begin_owner_transaction
from koridor.mail.attempts import close_mails
from koridor.mail.content import encrypt_mail
from koridor.mail.dispatcher import dispatch_mails
from koridor.mail.models import MailStatus, QueuedMail

DEFAULT_LIFETIME = timedelta(days=2)
# Above the SMTP connect timeout; below the first retry delay and the app's request timeout.
CONFIRMATION_TIMEOUT_SECONDS = 12.0
MIN_POLL_INTERVAL_SECONDS = 0.01
MAX_POLL_INTERVAL_SECONDS = 0.5


async def queue_mail(
    session: Session, mail: Mail, *, priority: MailPriority, expires_at: datetime | None = None
) -> UUID:
    mail_id = uuid4()
    await session.execute(
        insert(QueuedMail).values(
            id=mail_id,
            kind=MailKind.PREPARED,
            priority=priority,
            encrypted_content=encrypt_mail(session.context.cipher, mail),
            expires_at=expires_at or get_current_time() + DEFAULT_LIFETIME,
        )
    )
    start_dispatch_after_commit(session)
    return mail_id


def start_dispatch_after_commit(session: Session) -> None:
    session.start_after_commit(partial(dispatch_mails, session.context))


async def confirm_mail_attempt(context: AppContext, mail_id: UUID) -> None:
    """Wait for the first attempt. If it failed, withdraw the mail and raise MailDeliveryError.

    Return if the mail was accepted or may still arrive: SMTP is slow, or the queue is long.
    """
    loop = asyncio.get_running_loop()
    deadline = loop.time() + CONFIRMATION_TIMEOUT_SECONDS
    interval = MIN_POLL_INTERVAL_SECONDS
    while loop.time() < deadline:
        await asyncio.sleep(interval)
        if await check_first_attempt(context, mail_id):
            return
        interval = min(interval * 1.5, MAX_POLL_INTERVAL_SECONDS)


async def check_first_attempt(context: AppContext, mail_id: UUID) -> bool:
    """Return whether the attempt has ended."""
    async with begin_owner_transaction(context) as session:
        mail = (await session.scalars(select(QueuedMail).filter_by(id=mail_id))).one()
        cause, reply_code = mail.failure_cause, mail.reply_code
        if cause is None or cause == MailFailureCause.UNCONFIRMED:
            return cause is not None or mail.status != MailStatus.QUEUED
        await close_mails(session, QueuedMail.id == mail_id, status=MailStatus.FAILED)
    raise MailDeliveryError(cause, reply_code)
