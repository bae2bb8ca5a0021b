"""The production application, which each worker of `python -m koridor` creates."""

from fastapi import FastAPI

from koridor.app import create_app
from koridor.core.context import AppContext
from koridor.core.file_store import DiskFileStore
from koridor.core.logs import configure_logging
from koridor.core.settings import Settings, SmtpSettings
from koridor.domains import DOMAINS
from koridor.mail.smtp_mailer import SmtpMailer
from koridor.notifications.socket_gateway import SocketPushGateway
from koridor.realtime.server import create_socket_server


def create_production_app() -> FastAPI:
    settings, smtp_settings = Settings(), SmtpSettings()
    configure_logging()
    socket_server = create_socket_server(settings.redis_url)
    return create_app(
        AppContext(
            domains=DOMAINS,
            settings=settings,
            mailer=SmtpMailer(smtp_settings),
            push_gateway=SocketPushGateway(socket_server),
            file_store=DiskFileStore(settings.upload_directory),
            socket_server=socket_server,
        )
    )
