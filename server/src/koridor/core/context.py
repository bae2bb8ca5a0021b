from collections.abc import Sequence
from dataclasses import dataclass
from typing import TYPE_CHECKING

from socketio import AsyncServer

from koridor.core.attempt_replay import AttemptReplay
from koridor.core.background import BackgroundTasks
from koridor.core.database import Database
from koridor.core.encryption import Cipher
from koridor.core.executors import Executors
from koridor.core.file_store import FileStore
from koridor.core.mailer import Mailer
from koridor.core.notification_kinds import NotificationEvent
from koridor.core.push import PushGateway
from koridor.core.request_limits import RequestLimits
from koridor.core.settings import Settings

if TYPE_CHECKING:
    from koridor.core.domain import Domain


@dataclass(kw_only=True)
class AppContext:
    """The dependencies of one worker. An entry point chooses the implementations."""

    domains: Sequence["Domain"]
    settings: Settings
    mailer: Mailer
    push_gateway: PushGateway
    file_store: FileStore
    socket_server: AsyncServer

    def __post_init__(self) -> None:
        self.database = Database(self.settings.database_url)
        self.cipher = Cipher(self.settings.encryption_keys)
        self.executors = Executors()
        self.limits = RequestLimits()
        self.code_mail_attempts = AttemptReplay()
        self.background_tasks = BackgroundTasks()
        self.pending_pushes: list[NotificationEvent] = []
        self.notification_kinds = {
            kind.key: kind for domain in self.domains for kind in domain.notification_kinds
        }
