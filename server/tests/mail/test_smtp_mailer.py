import socket

import pytest

from koridor.core.errors import UnavailableError
from koridor.core.mailer import Mail
from koridor.mail import smtp_mailer
from tests.support.mail import create_smtp_mailer
from tests.support.smtp import run_smtp_server


@pytest.fixture
def received_messages(smtp_port):
    with run_smtp_server(smtp_port) as messages:
        yield messages


@pytest.fixture
def mailer(smtp_port):
    return create_smtp_mailer(smtp_port, security="none")


async def test_mail_is_delivered_over_smtp(mailer, received_messages):
    await mailer.send_mail(Mail("elif@example.org", "Koridor giriş kodunuz: 123456", "Body"))

    assert [(message["To"], message["Subject"]) for message in received_messages] == [
        ("elif@example.org", "Koridor giriş kodunuz: 123456")
    ]


async def test_line_break_in_a_subject_adds_no_header(mailer, received_messages):
    await mailer.send_mail(Mail("elif@example.org", "Clinic\r\nX-Added: 1", "Body"))

    assert received_messages[0]["Subject"] == "Clinic X-Added: 1"


async def test_unreachable_smtp_server_raises_unavailable(mailer):
    with pytest.raises(UnavailableError):
        await mailer.send_mail(Mail("elif@example.org", "Subject", "Body"))


async def test_international_domain_is_sent_as_ascii(mailer, received_messages):
    await mailer.send_mail(Mail("elif@örnek.com.tr", "Subject", "Body"))

    assert received_messages[0]["To"] == "elif@xn--rnek-4qa.com.tr"


async def test_server_that_never_greets_is_unavailable(mailer, smtp_port, monkeypatch):
    monkeypatch.setattr(smtp_mailer, "CONNECT_TIMEOUT_SECONDS", 0.05)

    with (
        socket.create_server(("127.0.0.1", smtp_port)),
        pytest.raises(UnavailableError, match="server_unavailable"),
    ):
        await mailer.send_mail(Mail("elif@example.org", "Subject", "Body"))


async def test_unanswered_message_is_unconfirmed(mailer, smtp, monkeypatch):
    monkeypatch.setattr(smtp_mailer, "TRANSFER_TIMEOUT_SECONDS", 0.05)
    smtp.is_replying.clear()

    with pytest.raises(UnavailableError, match="unconfirmed"):
        await mailer.send_mail(Mail("elif@example.org", "Subject", "Body"))
