"""Who may read and write each kind of record, by the user names of the dataset."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass, field

NOBODY = set()
ADMIN = {"admin"}
SELF = {"nurse"}
MANAGERS = ADMIN | {"manager"}
DEPARTMENT = MANAGERS | {"nurse", "colleague"}
TECHNICIANS = {"technician", "other_technician"}
REPORTER = {"other_nurse"}
CHAT_MEMBERS = {"nurse", "other_nurse"}
EVERYONE = DEPARTMENT | TECHNICIANS | {"other_manager", "other_nurse"}
OTHER_FACILITY = {"other_facility_admin"}
# For an operation on the sender's own facility or records, and for a public one.
ANY_USER = EVERYONE | OTHER_FACILITY


@dataclass(frozen=True)
class Rule:
    name: str
    permitted_users: set[str]
    operations: Sequence[str] = ()
    # PostgreSQL must enforce the rule without the services.
    statements: Sequence[str] = ()
    # Lists that answer anyone, each with a dataset value that only permitted users find in it.
    lists: Mapping[str, str] = field(default_factory=dict)
