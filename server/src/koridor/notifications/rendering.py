"""Renders the text of pushes and inbox entries from their kind and ids."""

from collections import defaultdict
from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from urllib.parse import quote
from uuid import UUID

from sqlalchemy import select

from koridor.core.conditions import match_id_parameter
from koridor.core.context import AppContext
from koridor.core.database import Session
from koridor.core.notification_kinds import NotificationEvent, Subject, SubjectRow
from koridor.core.prepared_query import PreparedQuery
from koridor.core.push import NotificationContent
from koridor.core.schemas import Language
from koridor.core.translation import Translation
from koridor.directory.staff_models import Staff
from koridor.notifications.models import Notification

ANONYMOUS_ACTOR = Translation("Eski bir çalışan", "A former colleague")
SELECT_ACTOR_NAMES = PreparedQuery(
    select(Staff.id, Staff.full_name).where(match_id_parameter(Staff.id, "actor_ids"))
)


@dataclass(frozen=True)
class NotificationRenderer:
    subject_rows: Mapping[tuple[Subject, UUID], SubjectRow]
    actor_names: Mapping[UUID | None, str]

    def is_available(self, event: NotificationEvent) -> bool:
        """Return False if the path names a record that the loading session could not read."""
        target = event.kind.target
        if target.subject.statement is None or "{record_id}" not in target.path_template:
            return True
        return (target.subject, event.record_id) in self.subject_rows

    def render_content(self, event: NotificationEvent, language: Language) -> NotificationContent:
        target = event.kind.target
        subject = target.subject
        row = self.subject_rows.get((subject, event.record_id))
        title = (
            subject.format_row(row, language) if row else subject.default_title.get_text(language)
        )
        actor = self.actor_names.get(event.actor_id) or ANONYMOUS_ACTOR.get_text(language)
        path_values = {name: quote(str(value)) for name, value in event.details.items()}
        return NotificationContent(
            kind=event.kind.key,
            category=target.category,
            record_id=event.record_id,
            title=title,
            body=fill_template(event.kind.body.get_text(language), **event.details, actor=actor),
            path=fill_template(target.path_template, **path_values, record_id=event.record_id),
        )


def fill_template(template: str, /, **values: object) -> str:
    """A missing value is left empty, so that one stored entry cannot fail a whole inbox."""
    return template.format_map(defaultdict(str, values))


def build_event(context: AppContext, entry: Notification) -> NotificationEvent:
    return NotificationEvent(
        context.notification_kinds[entry.kind],
        entry.actor_id,
        entry.record_id,
        {entry.staff_id},
        entry.created_at,
        entry.details or {},
    )


async def load_renderer(
    session: Session, events: Sequence[NotificationEvent]
) -> NotificationRenderer:
    """Load the names that `events` refer to, with one query for each type of record."""
    record_ids_by_subject = defaultdict(set)
    for event in events:
        record_ids_by_subject[event.kind.target.subject].add(event.record_id)
    subject_rows: dict[tuple[Subject, UUID], SubjectRow] = {}
    for subject, record_ids in record_ids_by_subject.items():
        if subject.query is not None:
            rows = await session.fetch_rows(subject.query, record_ids=list(record_ids))
            subject_rows |= {(subject, row["id"]): SubjectRow(**row) for row in rows}
    actor_ids = list({event.actor_id for event in events})
    actors = await session.fetch_rows(SELECT_ACTOR_NAMES, actor_ids=actor_ids)
    return NotificationRenderer(subject_rows, {row["id"]: row["full_name"] for row in actors})
