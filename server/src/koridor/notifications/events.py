from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from koridor.notifications.kinds import NotificationKind


@dataclass(frozen=True, eq=False)
class NotificationEvent:
    kind: NotificationKind
    actor_id: UUID | None
    record_id: UUID
    recipient_ids: set[UUID]
    created_at: datetime
