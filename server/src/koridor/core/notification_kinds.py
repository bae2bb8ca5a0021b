"""The terms in which a domain declares its notifications."""

from collections.abc import Callable, Mapping
from dataclasses import dataclass, field
from datetime import datetime
from enum import Enum, StrEnum, auto
from functools import cached_property
from types import SimpleNamespace
from uuid import UUID

from sqlalchemy import ClauseElement, Executable, any_, bindparam

from koridor.core.conditions import UUID_ARRAY
from koridor.core.mailer import MailPriority
from koridor.core.prepared_query import PreparedQuery
from koridor.core.schemas import Language
from koridor.core.translation import Translation

SubjectRow = SimpleNamespace
NotificationDetails = Mapping[str, str | int]
ANY_RECORD_ID = any_(bindparam("record_ids", type_=UUID_ARRAY))


class NotificationCategory(StrEnum):
    TASKS = auto()
    SHIFTS = auto()
    MAINTENANCE = auto()
    CHAT = auto()
    LEAVE = auto()
    APPROVALS = auto()
    ANNOUNCEMENTS = auto()
    # A person's own roles, department, teams and records.
    ACCOUNT = auto()


def format_name(row: SubjectRow, _language: Language) -> str:
    return str(row.name)


@dataclass(frozen=True, eq=False)
class Subject:
    """A type of record that notifications name in their title."""

    # The title when the record has no name of its own, or the reader may no longer see it.
    default_title: Translation
    # Selects `id`, and the columns that `format_row` reads, for the records in ANY_RECORD_ID.
    statement: Executable | None = None
    format_row: Callable[[SubjectRow, Language], str] = format_name

    @cached_property
    def query(self) -> PreparedQuery | None:
        if self.statement is None:
            return None
        assert isinstance(self.statement, ClauseElement)
        return PreparedQuery(self.statement)


@dataclass(frozen=True)
class Target:
    category: NotificationCategory
    subject: Subject
    # The app's deep link, with `{record_id}` and the names of the notification's details.
    path_template: str
    # False for a push without an inbox entry.
    is_stored: bool = True


class NotificationKind(Enum):
    """A member of a domain's subclass is its target, its Turkish body and its English body.

    No Turkish suffix follows `{actor}` in a body, because a suffix depends on the name's vowels.
    """

    def __init__(self, target: Target, turkish: str, english: str) -> None:
        # Stored in inbox entries, so a released member keeps its name.
        self.key = self.name.lower()
        self.target = target
        self.body = Translation(turkish, english)


@dataclass(frozen=True)
class NotificationEvent:
    kind: NotificationKind
    actor_id: UUID | None
    record_id: UUID
    recipient_ids: set[UUID]
    created_at: datetime
    details: NotificationDetails = field(default_factory=dict)
    mail_priority: MailPriority | None = None
    # The id of each recipient's inbox entry, once it is stored.
    entry_ids: Mapping[UUID, UUID] = field(default_factory=dict)
