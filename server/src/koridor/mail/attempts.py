"""Chooses the next mail within the limits, and records how its attempt ended."""

import logging
from collections.abc import Collection
from datetime import timedelta

from sqlalchemy import ColumnElement, func, literal_column, select, update

from koridor.core.conditions import match_any_id
from koridor.core.database import Session
from koridor.core.mailer import MailDeliveryError, MailFailureCause, MailPriority
from koridor.mail.models import MailStatus, QueuedMail

logger = logging.getLogger(__name__)

RATE_WINDOW = timedelta(minutes=1)
# Bulk mail leaves the rest of the rate, and one connection, to codes and alerts.
BULK_RATE_SHARE = 0.8
MIN_RETRY_DELAY = timedelta(seconds=15)
MAX_RETRY_DELAY = timedelta(minutes=5)
SERVER_CAUSES = {
    MailFailureCause.SERVER_UNAVAILABLE,
    MailFailureCause.TLS_FAILED,
    MailFailureCause.AUTHENTICATION_FAILED,
    MailFailureCause.SENDER_REJECTED,
}
PERMANENT_CAUSES = {MailFailureCause.RECIPIENT_REJECTED, MailFailureCause.MESSAGE_REJECTED}

# A literal, so that a prepared statement can use the partial index.
IS_QUEUED = QueuedMail.status == literal_column("'queued'")
IS_DUE = IS_QUEUED & (QueuedMail.next_attempt_at <= func.now())


def get_retry_delay(attempt_count: int) -> timedelta:
    return min(MIN_RETRY_DELAY * (1 << min(attempt_count - 1, 10)), MAX_RETRY_DELAY)


def exclude_mails(mails: Collection[QueuedMail]) -> ColumnElement[bool]:
    return ~match_any_id(QueuedMail.id, [mail.id for mail in mails])


async def find_next_mail(
    session: Session, *, active_mails: Collection[QueuedMail] = ()
) -> QueuedMail | None:
    """Return the most urgent due mail, if the limits allow it beside `active_mails`."""
    mail = await session.scalar(
        select(QueuedMail)
        .where(IS_DUE, QueuedMail.expires_at > func.now(), exclude_mails(active_mails))
        .order_by(QueuedMail.priority, QueuedMail.next_attempt_at)
        .limit(1)
    )
    if mail is None:
        return None
    settings = session.context.settings
    max_connections, max_rate = settings.smtp_max_connections, settings.smtp_max_mails_per_minute
    if mail.priority >= MailPriority.ANNOUNCEMENT:
        max_connections = max(1, max_connections - 1)
        max_rate = max(1, int(max_rate * BULK_RATE_SHARE))
    if len(active_mails) >= max_connections:
        return None
    count_recent = select(func.count()).where(QueuedMail.attempted_at > func.now() - RATE_WINDOW)
    return mail if (await session.execute(count_recent)).scalar_one() < max_rate else None


async def record_attempt_start(session: Session, mail: QueuedMail) -> None:
    """The mail stays due, so the next dispatcher repeats it if this process is killed."""
    await update_mails(
        session,
        QueuedMail.id == mail.id,
        attempt_count=QueuedMail.attempt_count + 1,
        attempted_at=func.now(),
    )


async def record_success(session: Session, mail: QueuedMail) -> None:
    logger.info("mail sent", extra={"fields": {"mail_id": str(mail.id), "kind": mail.kind}})
    await close_mails(
        session,
        QueuedMail.id == mail.id,
        status=MailStatus.SENT,
        failure_cause=None,
        reply_code=None,
    )


async def record_failure(
    session: Session,
    mail: QueuedMail,
    error: MailDeliveryError,
    *,
    active_mails: Collection[QueuedMail],
) -> None:
    failure = {"failure_cause": error.cause, "reply_code": error.reply_code}
    fields = {"mail_id": str(mail.id), "kind": mail.kind, **failure}
    logger.warning("mail not sent", extra={"fields": fields})
    is_this_mail = QueuedMail.id == mail.id
    if error.cause in PERMANENT_CAUSES:
        await close_mails(session, is_this_mail, status=MailStatus.FAILED, **failure)
        return
    retry_at = func.now() + get_retry_delay(mail.attempt_count + 1)
    await update_mails(session, is_this_mail, next_attempt_at=retry_at, **failure)
    if error.cause in SERVER_CAUSES:
        await update_mails(session, is_this_mail, attempted_at=None)
        # One attempt answers for all that wait, so an outage costs a few connections per delay.
        await update_mails(
            session,
            IS_DUE & exclude_mails(active_mails),
            next_attempt_at=func.now() + MIN_RETRY_DELAY,
            **failure,
        )


async def close_mails(session: Session, condition: ColumnElement[bool], **values: object) -> None:
    await update_mails(session, condition, encrypted_content=None, **values)


async def update_mails(session: Session, condition: ColumnElement[bool], **values: object) -> None:
    statement = update(QueuedMail).where(condition).values(values)
    await session.execute(statement.execution_options(synchronize_session=False))
