import pytest

from koridor.auth.mail import create_code_mail
from koridor.core.errors import UnavailableError
from koridor.core.mailer import Mail, SmtpMailer
from koridor.core.settings import SmtpSettings
from tests.support.smtp import run_smtp_server


@pytest.fixture
def received_messages(smtp_port):
    with run_smtp_server(smtp_port) as messages:
        yield messages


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
