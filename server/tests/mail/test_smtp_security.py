import ssl

import pytest
import trustme
from aiosmtpd.smtp import AuthResult

from koridor.core.errors import UnavailableError
from koridor.core.mailer import Mail
from koridor.core.settings import SmtpSettings
from tests.support.mail import create_smtp_mailer
from tests.support.smtp import run_smtp_server


def create_server_context(authority):
    context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
    authority.issue_cert("127.0.0.1").configure_cert(context)
    return context


@pytest.fixture
def trusted_context(monkeypatch):
    authority = trustme.CA()
    with authority.cert_pem.tempfile() as certificate_path:
        monkeypatch.setenv("SSL_CERT_FILE", certificate_path)
        yield create_server_context(authority)


async def send_test_mail(port, **options):
    await create_smtp_mailer(port, **options).send_mail(Mail("elif@example.org", "Subject", "Body"))


def check_credentials(_server, _session, _envelope, _mechanism, credentials):
    return AuthResult(success=credentials == (b"koridor", b"secret"), handled=False)


@pytest.fixture
def authenticated_messages(smtp_port, trusted_context):
    with run_smtp_server(
        smtp_port,
        tls_context=trusted_context,
        require_starttls=True,
        authenticator=check_credentials,
        auth_required=True,
    ) as messages:
        yield messages


async def test_mail_is_delivered_over_starttls_with_a_login(smtp_port, authenticated_messages):
    await send_test_mail(smtp_port, username="koridor", password="secret")

    assert len(authenticated_messages) == 1


@pytest.mark.usefixtures("authenticated_messages")
async def test_wrong_password_raises_unavailable(smtp_port):
    with pytest.raises(UnavailableError, match="authentication_failed, reply 535"):
        await send_test_mail(smtp_port, username="koridor", password="wrong")


async def test_mail_is_delivered_over_implicit_tls(smtp_port, trusted_context):
    with run_smtp_server(smtp_port, ssl_context=trusted_context) as messages:
        await send_test_mail(smtp_port, security="tls")

    assert len(messages) == 1


async def test_server_without_starttls_is_rejected_by_default(smtp_port):
    with run_smtp_server(smtp_port), pytest.raises(UnavailableError):
        await send_test_mail(smtp_port)


async def test_untrusted_certificate_is_rejected(smtp_port):
    with (
        run_smtp_server(smtp_port, tls_context=create_server_context(trustme.CA())),
        pytest.raises(UnavailableError),
    ):
        await send_test_mail(smtp_port)


@pytest.mark.parametrize(("port", "expected_security"), [(465, "tls"), (587, "starttls")])
def test_port_selects_the_default_security(port, expected_security):
    settings = SmtpSettings(host="127.0.0.1", port=port, sender="koridor@example.org")

    assert settings.get_security() == expected_security
