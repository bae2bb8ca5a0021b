"""Renders the text of pushes and inbox entries from their kind and ids."""

from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import select

from koridor.core.conditions import match_id_parameter
from koridor.core.database import Session
from koridor.core.schemas import Language
from koridor.notifications.catalog import TARGETS, SubjectType
from koridor.notifications.events import NotificationEvent
from koridor.notifications.gateway import NotificationContent
from koridor.notifications.models import Notification
from koridor.notifications.subjects import Subjects, load_subjects
from koridor.notifications.texts import ANONYMOUS_ACTOR, BODIES, DEFAULT_TITLES
from koridor.staff.models import Staff

SELECT_ACTOR_NAMES = select(Staff.id, Staff.full_name).where(
    match_id_parameter(Staff.id, "actor_ids")
)


@dataclass(frozen=True)
class NotificationRenderer:
    subjects: dict[SubjectType, Subjects]
    actor_names: dict[UUID | None, str]

    def render_content(
        self, source: Notification | NotificationEvent, language: Language
    ) -> NotificationContent:
        target = TARGETS[source.kind]
        subject = self.subjects[target.subject_type].get(source.record_id)
        title = subject or DEFAULT_TITLES[target.subject_type]
        actor = self.actor_names.get(source.actor_id) or ANONYMOUS_ACTOR.get_text(language)
        return NotificationContent(
            kind=source.kind,
            category=target.category,
            record_id=source.record_id,
            title=title.get_text(language),
            body=BODIES[source.kind].get_text(language).format(actor=actor),
            path=target.path_template.format(record_id=source.record_id),
        )


async def load_renderer(
    session: Session, sources: Sequence[Notification | NotificationEvent]
) -> NotificationRenderer:
    """Load the names that `sources` refer to, with one query for each type of record."""
    record_ids_by_type = defaultdict(set)
    for source in sources:
        record_ids_by_type[TARGETS[source.kind].subject_type].add(source.record_id)
    subjects = {
        subject_type: await load_subjects(session, subject_type, record_ids)
        for subject_type, record_ids in record_ids_by_type.items()
    }
    actor_ids = list({source.actor_id for source in sources})
    actors = await session.execute(SELECT_ACTOR_NAMES, {"actor_ids": actor_ids})
    return NotificationRenderer(subjects, {actor.id: actor.full_name for actor in actors})
