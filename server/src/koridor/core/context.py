from dataclasses import dataclass

from socketio import AsyncServer

from koridor.core.background import BackgroundTasks
from koridor.core.database import Database
from koridor.core.encryption import Cipher
from koridor.core.mailer import Mailer
from koridor.core.settings import Settings
from koridor.files.store import FileStore
from koridor.notifications.events import NotificationEvent
from koridor.notifications.gateway import PushGateway


@dataclass(kw_only=True)
class AppContext:
    """The dependencies of one worker. An entry point chooses the implementations."""

    settings: Settings
    mailer: Mailer
    push_gateway: PushGateway
    file_store: FileStore
    socket_server: AsyncServer

    def __post_init__(self) -> None:
        self.database = Database(self.settings.database_url)
        self.cipher = Cipher(self.settings.encryption_keys)
        self.background_tasks = BackgroundTasks()
        self.pending_notifications: list[NotificationEvent] = []
