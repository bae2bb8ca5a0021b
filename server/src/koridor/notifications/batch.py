"""The notifications of one transaction."""

from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass, field, replace
from uuid import UUID

from koridor.core.notification_kinds import NotificationEvent, NotificationKind


@dataclass
class NotificationBatch:
    events: list[NotificationEvent] = field(default_factory=list)
    # For each kind that is merged, the kind that replaces several of it.
    summary_kinds: dict[NotificationKind, NotificationKind] = field(default_factory=dict)
    _notified_ids: defaultdict[object, set[UUID]] = field(default_factory=lambda: defaultdict(set))

    def add_event(self, event: NotificationEvent) -> None:
        """Skip the recipients who already get the same notification."""
        key = (event.kind, event.actor_id, event.record_id, frozenset(event.details.items()))
        if new_ids := event.recipient_ids - self._notified_ids[key]:
            self._notified_ids[key] |= new_ids
            self.events.append(replace(event, recipient_ids=new_ids))

    def list_merged_events(self) -> list[NotificationEvent]:
        merged_events = []
        groups = defaultdict(list)
        for event in self.events:
            if event.kind in self.summary_kinds:
                for staff_id in event.recipient_ids:
                    groups[self.summary_kinds[event.kind], staff_id].append(event)
            else:
                merged_events.append(event)
        return merged_events + [
            replace(summarize_events(events, kind), recipient_ids={staff_id})
            for (kind, staff_id), events in groups.items()
        ]


def summarize_events(
    events: Sequence[NotificationEvent], summary_kind: NotificationKind
) -> NotificationEvent:
    priority = min((event.mail_priority for event in events if event.mail_priority), default=None)
    first_event = replace(events[0], mail_priority=priority)
    record_count = len({event.record_id for event in events})
    if record_count == 1:
        return first_event
    details = {**first_event.details, "count": record_count}
    return replace(first_event, kind=summary_kind, details=details)
