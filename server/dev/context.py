from pathlib import Path

from pydantic import HttpUrl, SecretStr

from dev.fake_mailer import FakeMailer
from dev.recording_push_gateway import RecordingPushGateway
from koridor.core.context import AppContext
from koridor.core.file_store import DiskFileStore
from koridor.core.settings import Settings
from koridor.domains import DOMAINS
from koridor.notifications.socket_gateway import SocketPushGateway
from koridor.realtime.server import create_socket_server

DEV_SECRET = SecretStr("development-only-secret-never-for-production")
FIRST_ADMIN_EMAIL = "admin@example.org"


def create_dev_context(
    database_url: str,
    *,
    upload_directory: Path,
    allow_multiple_facilities: bool = False,
    redis_url: str | None = None,
) -> AppContext:
    socket_server = create_socket_server(redis_url)
    return AppContext(
        domains=DOMAINS,
        settings=Settings(
            database_url=database_url,
            secret_key=DEV_SECRET,
            encryption_keys=[DEV_SECRET],
            upload_directory=upload_directory,
            first_admin_email=FIRST_ADMIN_EMAIL,
            allow_multiple_facilities=allow_multiple_facilities,
            redis_url=redis_url,
            public_url=HttpUrl("https://koridor.example.org"),
            smtp_max_mails_per_minute=100_000,
        ),
        mailer=FakeMailer(),
        push_gateway=RecordingPushGateway(SocketPushGateway(socket_server)),
        file_store=DiskFileStore(upload_directory),
        socket_server=socket_server,
    )
