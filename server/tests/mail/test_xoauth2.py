import json
import ssl
from base64 import b64decode
from http.server import BaseHTTPRequestHandler, HTTPServer
from threading import Thread
from urllib.parse import parse_qsl

import pytest
import trustme
from aiosmtpd.smtp import AuthResult
from pydantic import ValidationError

from koridor.core.mailer import Mail, MailDeliveryError
from tests.support.mail import create_smtp_mailer
from tests.support.smtp import RecordingHandler, run_smtp_server

MAIL = Mail("elif@example.org", "Subject", "Body")
EXPECTED_FORM = {
    "grant_type": "client_credentials",
    "client_id": "koridor",
    "client_secret": "secret",
    "scope": "https://outlook.office365.com/.default",
}


class TokenHandler(BaseHTTPRequestHandler):
    def do_POST(self):
        form = dict(parse_qsl(self.rfile.read(int(self.headers["Content-Length"])).decode()))
        self.server.request_count += 1
        body = json.dumps({"access_token": "token", "expires_in": 3599}).encode()
        self.send_response(200 if form == EXPECTED_FORM else 401)
        self.send_header("Content-Length", str(len(body)))
        self.end_headers()
        self.wfile.write(body)


class XOAuth2Handler(RecordingHandler):
    async def auth_XOAUTH2(self, _server, arguments):  # noqa: N802
        expected_response = b"user=koridor@example.org\x01auth=Bearer token\x01\x01"
        return AuthResult(success=b64decode(arguments[1]) == expected_response, handled=False)


@pytest.fixture
def ca_file(tmp_path):
    return tmp_path / "authority.pem"


@pytest.fixture
def tls_context(ca_file):
    authority = trustme.CA()
    authority.cert_pem.write_to_path(ca_file)
    context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
    authority.issue_cert("127.0.0.1").configure_cert(context)
    return context


@pytest.fixture
def token_server(tls_context, monkeypatch):
    monkeypatch.setenv("no_proxy", "127.0.0.1")
    with HTTPServer(("127.0.0.1", 0), TokenHandler) as server:
        server.socket = tls_context.wrap_socket(server.socket, server_side=True)
        server.request_count = 0
        Thread(target=server.serve_forever, args=[0.01]).start()
        yield server
        server.shutdown()


@pytest.fixture
def messages(smtp_port, tls_context):
    with run_smtp_server(
        smtp_port, XOAuth2Handler(), tls_context=tls_context, auth_required=True
    ) as received_messages:
        yield received_messages


@pytest.fixture
def create_mailer(smtp_port, token_server, ca_file):
    def create_oauth_mailer(**overrides):
        options = {
            "ca_file": ca_file,
            "username": "koridor@example.org",
            "oauth_token_url": f"https://127.0.0.1:{token_server.server_port}/token",
            "oauth_client_id": "koridor",
            "oauth_client_secret": "secret",
        }
        return create_smtp_mailer(smtp_port, **options | overrides)

    return create_oauth_mailer


async def test_mails_are_sent_with_one_access_token(create_mailer, messages, token_server):
    mailer = create_mailer()

    await mailer.send_mail(MAIL)
    await mailer.send_mail(MAIL)

    assert (len(messages), token_server.request_count) == (2, 1)


@pytest.mark.usefixtures("messages")
async def test_wrong_client_secret_is_an_authentication_failure(create_mailer):
    with pytest.raises(MailDeliveryError, match="authentication_failed, reply 401"):
        await create_mailer(oauth_client_secret="wrong").send_mail(MAIL)


@pytest.mark.usefixtures("messages")
async def test_private_authority_is_not_trusted_without_its_file(create_mailer):
    with pytest.raises(MailDeliveryError, match="tls_failed"):
        await create_mailer(ca_file=None).send_mail(MAIL)


@pytest.mark.parametrize(
    "overrides", [{"username": None}, {"oauth_token_url": "http://127.0.0.1/token"}], ids=str
)
def test_incomplete_or_plaintext_settings_are_rejected(create_mailer, overrides):
    with pytest.raises(ValidationError, match="SMTP_OAUTH_TOKEN_URL"):
        create_mailer(**overrides)
