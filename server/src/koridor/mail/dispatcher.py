"""Sends the queued mail.

One worker at a time dispatches, under an advisory lock of its database connection, so the limits
hold across workers and a killed worker's lock ends with it. All statements use that connection:
an accepted mail is recorded even while the pool is exhausted.
"""

import asyncio
import logging
from dataclasses import dataclass

from sqlalchemy import delete, func, select
from sqlalchemy.ext.asyncio import AsyncConnection

from koridor.core.context import AppContext
from koridor.core.mailer import ComposedMail, Mail, MailDeliveryError, MailFailureCause
from koridor.core.transactions import begin_transaction
from koridor.mail import attempts
from koridor.mail.content import compose_mail
from koridor.mail.models import QueuedMail

logger = logging.getLogger(__name__)

LOCK_KEY = func.hashtextextended("mail-dispatcher", 0)
# How soon a mail that is queued during other transfers is noticed.
POLL_INTERVAL_SECONDS = 0.2
SHUTDOWN_TIMEOUT_SECONDS = 3

TransferTask = asyncio.Task[MailDeliveryError | None]


@dataclass(frozen=True)
class Transfer:
    queued_mail: QueuedMail
    content: ComposedMail


async def dispatch_mails(context: AppContext) -> None:
    """Return when nothing more can be sent now, or when another dispatcher is running."""
    async with context.database.owner_engine.connect() as connection:
        dispatcher = Dispatcher(context, connection)
        # The check after each unlock finds a mail whose own dispatch met the lock.
        while await dispatcher.has_sendable_mail() and await dispatcher.try_lock():
            try:
                await dispatcher.send_mails()
            except BaseException:
                # Ends the lock, whatever state the connection is in.
                await connection.invalidate()
                raise
            await dispatcher.release_lock()


class Dispatcher:
    def __init__(self, context: AppContext, connection: AsyncConnection) -> None:
        self._context = context
        self._connection = connection
        self._transfers: dict[TransferTask, Transfer] = {}

    @property
    def _is_stopping(self) -> bool:
        return self._context.background_tasks.is_stopping

    @property
    def _active_mails(self) -> list[QueuedMail]:
        return [transfer.queued_mail for transfer in self._transfers.values()]

    async def has_sendable_mail(self) -> bool:
        async with begin_transaction(self._context, self._connection) as session:
            return not self._is_stopping and await attempts.find_next_mail(session) is not None

    async def try_lock(self) -> bool:
        async with self._connection.begin():
            return bool(await self._connection.scalar(select(func.pg_try_advisory_lock(LOCK_KEY))))

    async def release_lock(self) -> None:
        async with self._connection.begin():
            await self._connection.execute(select(func.pg_advisory_unlock(LOCK_KEY)))

    async def send_mails(self) -> None:
        try:
            while not self._is_stopping:
                if await self._start_next_transfer():
                    continue
                if not self._transfers:
                    return
                await asyncio.wait(
                    self._transfers, timeout=POLL_INTERVAL_SECONDS, return_when="FIRST_COMPLETED"
                )
                await self._record_ended_transfers()
            if self._transfers:
                await asyncio.wait(self._transfers, timeout=SHUTDOWN_TIMEOUT_SECONDS)
                await self._record_ended_transfers()
        finally:
            for task in self._transfers:
                task.cancel()

    async def _start_next_transfer(self) -> bool:
        """Return whether a mail was taken from the queue."""
        async with begin_transaction(self._context, self._connection) as session:
            queued_mail = await attempts.find_next_mail(session, active_mails=self._active_mails)
            if queued_mail is None:
                return False
            content = await compose_mail(session, queued_mail)
            if content is None:
                await session.execute(delete(QueuedMail).filter_by(id=queued_mail.id))
                return True
            await attempts.record_attempt_start(session, queued_mail)
        task = asyncio.create_task(self._transfer_mail(content.mail))
        self._transfers[task] = Transfer(queued_mail, content)
        return True

    async def _transfer_mail(self, mail: Mail) -> MailDeliveryError | None:
        try:
            await self._context.mailer.send_mail(mail)
        except MailDeliveryError as error:
            return error
        except Exception:
            # Raising would leave this mail first in the queue, ahead of every other.
            logger.exception("mailer raised an unexpected error")
            return MailDeliveryError(MailFailureCause.UNCONFIRMED)
        return None

    async def _record_ended_transfers(self) -> None:
        for task in [task for task in self._transfers if task.done()]:
            transfer = self._transfers.pop(task)
            await self._record_result(transfer, task.result())

    async def _record_result(self, transfer: Transfer, error: MailDeliveryError | None) -> None:
        async with begin_transaction(self._context, self._connection) as session:
            if error is None:
                await attempts.record_success(session, transfer.queued_mail)
            else:
                await attempts.record_failure(
                    session, transfer.queued_mail, error, active_mails=self._active_mails
                )
            statement = transfer.content.completion_statement
            is_final = error is None or error.cause in attempts.PERMANENT_CAUSES
            if is_final and statement is not None:
                await session.execute(statement)
