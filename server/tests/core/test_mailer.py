import socket
from email import message_from_bytes, policy

import pytest
from aiosmtpd.controller import Controller

from koridor.auth.mail import create_code_mail
from koridor.core.errors import UnavailableError
from koridor.core.mailer import Mail, SmtpMailer
from koridor.core.settings import SmtpSettings


class RecordingHandler:
    def __init__(self):
        self.messages = []

    async def handle_DATA(self, _server, _session, envelope):  # noqa: N802
        self.messages.append(message_from_bytes(envelope.content, policy=policy.default))
        return "250 OK"


@pytest.fixture
def smtp_port():
    with socket.create_server(("127.0.0.1", 0)) as listener:
        return listener.getsockname()[1]


@pytest.fixture
def received_messages(smtp_port):
    handler = RecordingHandler()
    controller = Controller(handler, hostname="127.0.0.1", port=smtp_port)
    controller.start()
    yield handler.messages
    controller.stop()


@pytest.fixture
def mailer(smtp_port):
    return SmtpMailer(
        SmtpSettings(
            host="127.0.0.1", port=smtp_port, sender="koridor@example.org", security="none"
        )
    )


async def test_code_is_delivered_over_smtp(mailer, received_messages):
    await mailer.send_mail(create_code_mail("elif@example.org", "123456", "tr"))

    assert [(message["To"], message["Subject"]) for message in received_messages] == [
        ("elif@example.org", "Koridor giriş kodunuz: 123456")
    ]


async def test_line_break_in_a_subject_adds_no_header(mailer, received_messages):
    await mailer.send_mail(Mail("elif@example.org", "Clinic\r\nX-Added: 1", "Body"))

    assert received_messages[0]["Subject"] == "Clinic X-Added: 1"


async def test_unreachable_smtp_server_raises_unavailable(mailer):
    with pytest.raises(UnavailableError):
        await mailer.send_mail(Mail("elif@example.org", "Subject", "Body"))
