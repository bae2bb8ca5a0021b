"""Who may read and write each kind of record, by the user names of the dataset."""

from collections.abc import Sequence
from dataclasses import dataclass

NOBODY = set()
ADMIN = {"admin"}
SELF = {"nurse"}
MANAGERS = ADMIN | {"manager"}
DEPARTMENT = MANAGERS | {"nurse", "colleague"}
TECHNICIANS = {"technician", "other_technician"}
REPORTER = {"other_nurse"}
CHAT_MEMBERS = {"nurse", "other_nurse"}
EVERYONE = DEPARTMENT | TECHNICIANS | {"other_manager", "other_nurse"}


@dataclass(frozen=True)
class Rule:
    name: str
    permitted_users: set[str]
    operations: Sequence[str] = ()
    # PostgreSQL must enforce the rule without the services.
    statements: Sequence[str] = ()
