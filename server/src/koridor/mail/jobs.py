from datetime import timedelta

from sqlalchemy import delete, func

from koridor.core.context import AppContext
from koridor.core.mailer import MailKind
from koridor.core.transactions import begin_owner_transaction
from koridor.mail.attempts import IS_QUEUED, close_mails
from koridor.mail.models import MailStatus, QueuedMail

CLOSED_MAIL_RETENTION = timedelta(days=1)


async def expire_mails(context: AppContext) -> None:
    """An invite is kept, because it is the state that the admin sees."""
    async with begin_owner_transaction(context) as session:
        is_expired = QueuedMail.expires_at <= func.now()
        await close_mails(session, IS_QUEUED & is_expired, status=MailStatus.FAILED)
        await session.execute(
            delete(QueuedMail).where(
                QueuedMail.kind != MailKind.INVITE,
                QueuedMail.expires_at < func.now() - CLOSED_MAIL_RETENTION,
            )
        )
