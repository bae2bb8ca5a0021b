from koridor.core.mailer import Mail, MailPriority
from koridor.core.settings import SmtpSettings
from koridor.core.transactions import begin_owner_transaction
from koridor.mail.dispatcher import dispatch_mails
from koridor.mail.queue import queue_mail
from koridor.mail.smtp_mailer import SmtpMailer
from tests.support.users import execute_sql


def create_smtp_mailer(port, **options):
    return SmtpMailer(
        SmtpSettings(host="127.0.0.1", port=port, sender="koridor@example.org", **options)
    )


def build_addresses(count):
    return [f"person{index}@example.org" for index in range(count)]


async def queue_mails(context, *recipients, priority=MailPriority.ALERT, expires_at=None):
    async with begin_owner_transaction(context) as session:
        return [
            await queue_mail(
                session,
                Mail(recipient, "Subject", "Body"),
                priority=priority,
                expires_at=expires_at,
            )
            for recipient in recipients
        ]


async def query_mails(context, columns):
    return await execute_sql(context.database.owner_engine, f"SELECT {columns} FROM mails")


async def advance_mail_queue(context, minutes=5):
    """Move the queue's timestamps back, as if `minutes` had passed, and dispatch."""
    await context.background_tasks.wait_until_idle()
    await execute_sql(
        context.database.owner_engine,
        "UPDATE mails SET attempted_at = attempted_at - make_interval(mins => :minutes),"
        " next_attempt_at = next_attempt_at - make_interval(mins => :minutes),"
        " expires_at = expires_at - make_interval(mins => :minutes)",
        {"minutes": minutes},
    )
    await dispatch_mails(context)
