from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from koridor.notifications.kinds import NotificationKind


# With eq=False an event hashes by identity, so it can be a dict key although it holds a set.
@dataclass(frozen=True, eq=False)
class NotificationEvent:
    kind: NotificationKind
    actor_id: UUID | None
    record_id: UUID
    recipient_ids: set[UUID]
    created_at: datetime
