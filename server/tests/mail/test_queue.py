import asyncio
from contextlib import AsyncExitStack
from datetime import timedelta

import pytest

from koridor.core.clock import get_current_time
from koridor.core.mailer import Mail, MailDeliveryError, MailPriority
from koridor.core.transactions import begin_owner_transaction
from koridor.mail import queue
from koridor.mail.attempts import get_retry_delay
from koridor.mail.dispatcher import dispatch_mails
from koridor.mail.jobs import expire_mails
from tests.support.mail import advance_mail_queue, build_addresses, query_mails, queue_mails
from tests.support.processes import wait_until
from tests.support.smtp import run_faulty_smtp_server

ADDRESS = "elif@example.org"


@pytest.fixture
def send_mails(context):
    async def queue_and_dispatch(*recipients, **options):
        await queue_mails(context, *recipients, **options)
        await context.background_tasks.wait_until_idle()

    return queue_and_dispatch


async def wait_for_held_count(smtp, expected_count):
    async def has_held_count():
        return len(smtp.held_recipients) >= expected_count

    await wait_until(has_held_count)


async def test_rolled_back_transaction_queues_nothing(context):
    async def queue_then_raise():
        async with begin_owner_transaction(context) as session:
            await queue.queue_mail(session, Mail(ADDRESS, "A", "B"), priority=MailPriority.CODE)
            raise RuntimeError

    with pytest.raises(RuntimeError):
        await queue_then_raise()

    assert await query_mails(context, "id") == []


async def test_mails_are_sent_in_order_of_priority(context, smtp, monkeypatch):
    monkeypatch.setattr(context.settings, "smtp_max_connections", 1)

    async with begin_owner_transaction(context) as session:
        for priority in reversed(MailPriority):
            mail = Mail(ADDRESS, priority.name, "Body")
            await queue.queue_mail(session, mail, priority=priority)
    await context.background_tasks.wait_until_idle()

    subjects = [message["Subject"] for message in smtp.messages]
    assert subjects == ["CODE", "CRITICAL_FAULT", "ALERT", "ANNOUNCEMENT", "INVITE"]


async def test_concurrent_dispatchers_send_each_mail_once(context, smtp):
    await queue_mails(context, *build_addresses(10))

    await asyncio.gather(*(dispatch_mails(context) for _ in range(3)))
    await context.background_tasks.wait_until_idle()

    assert sorted(smtp.recipients) == build_addresses(10)


async def test_queued_mail_is_encrypted(context, send_mails):
    await send_mails(ADDRESS)

    [(content,)] = await query_mails(context, "encrypted_content")

    assert ADDRESS.encode() not in content


@pytest.mark.usefixtures("smtp")
async def test_sent_mail_keeps_no_content(context, send_mails):
    await send_mails(ADDRESS)

    assert await query_mails(context, "status, encrypted_content") == [("sent", None)]


async def test_mail_of_an_outage_is_sent_afterwards(context, send_mails, smtp_port):
    await send_mails(*build_addresses(5))

    async with run_faulty_smtp_server(smtp_port) as smtp:
        await advance_mail_queue(context)

    assert sorted(smtp.recipients) == build_addresses(5)


async def test_outage_is_not_tried_for_every_mail(context, send_mails):
    await send_mails(*build_addresses(20))

    rows = await query_mails(context, "sum(attempt_count), count(failure_cause)")

    assert rows == [(3, 20)]


async def test_expired_mail_is_dropped(context, send_mails, smtp_port):
    await send_mails(ADDRESS, expires_at=get_current_time() + timedelta(minutes=10))

    async with run_faulty_smtp_server(smtp_port) as smtp:
        await advance_mail_queue(context, minutes=11)
    await expire_mails(context)

    assert smtp.recipients == []
    assert await query_mails(context, "status, encrypted_content") == [("failed", None)]


@pytest.mark.parametrize("reply", ["451 4.7.500 Server busy", "421 4.4.2 Rate limit exceeded"])
async def test_throttled_mails_all_arrive_once(context, smtp, send_mails, reply):
    smtp.max_message_count, smtp.throttle_reply = 3, reply
    await send_mails(*build_addresses(10))

    smtp.max_message_count = 100
    await advance_mail_queue(context)

    assert sorted(smtp.recipients) == build_addresses(10)


async def test_rejected_recipient_is_not_retried(context, smtp, send_mails):
    smtp.recipient_replies[ADDRESS] = "550 5.1.1 No such user"
    await send_mails(ADDRESS)

    await advance_mail_queue(context)

    rows = await query_mails(context, "status, failure_cause, reply_code, attempt_count")
    assert rows == [("failed", "recipient_refused", 550, 1)]


async def test_log_has_the_reply_code_and_no_address(smtp, send_mails, caplog):
    smtp.recipient_replies[ADDRESS] = f"452 4.2.2 {ADDRESS} is over quota"

    await send_mails(ADDRESS)

    [record] = [record for record in caplog.records if record.message == "mail not sent"]
    assert record.fields["reply_code"] == 452
    assert ADDRESS not in repr(vars(record))


@pytest.mark.parametrize(
    ("attempt_count", "expected_seconds"), [(1, 15), (2, 30), (3, 60), (6, 300), (5000, 300)]
)
def test_retry_delay_doubles_up_to_five_minutes(attempt_count, expected_seconds):
    assert get_retry_delay(attempt_count).total_seconds() == expected_seconds


async def test_rate_limit_defers_the_rest_to_the_next_minute(
    context, smtp, send_mails, monkeypatch
):
    monkeypatch.setattr(context.settings, "smtp_max_mails_per_minute", 5)

    await send_mails(*build_addresses(8))
    first_minute_count = len(smtp.messages)
    await advance_mail_queue(context, minutes=1)

    assert (first_minute_count, len(smtp.messages)) == (5, 8)


async def test_bulk_mail_leaves_rate_for_a_code(context, smtp, send_mails, monkeypatch):
    monkeypatch.setattr(context.settings, "smtp_max_mails_per_minute", 5)
    await send_mails(*build_addresses(8), priority=MailPriority.INVITE)

    await send_mails(ADDRESS, priority=MailPriority.CODE)

    assert smtp.recipients[4:] == [ADDRESS]


async def test_hanging_bulk_mail_leaves_a_connection_for_a_code(context, smtp):
    smtp.is_replying.clear()
    await queue_mails(context, *build_addresses(8), priority=MailPriority.INVITE)
    await wait_for_held_count(smtp, 2)

    await queue_mails(context, ADDRESS, priority=MailPriority.CODE)
    await wait_for_held_count(smtp, 3)

    assert smtp.held_recipients[2:] == [ADDRESS]


async def test_accepted_mail_is_recorded_while_the_pool_is_exhausted(context, smtp):
    engine = context.database.owner_engine
    smtp.is_replying.clear()
    await queue_mails(context, ADDRESS)
    await wait_for_held_count(smtp, 1)

    async with AsyncExitStack() as stack:
        while engine.pool.checkedout() < engine.pool.size():
            await stack.enter_async_context(engine.connect())
        smtp.is_replying.set()
        await context.background_tasks.wait_until_idle()

    assert await query_mails(context, "status") == [("sent",)]


async def test_confirmation_withdraws_a_mail_while_smtp_is_down(context):
    [mail_id] = await queue_mails(context, ADDRESS, priority=MailPriority.CODE)

    with pytest.raises(MailDeliveryError, match="server_unavailable"):
        await queue.confirm_mail_attempt(context, mail_id)

    assert await query_mails(context, "status, encrypted_content") == [("failed", None)]
