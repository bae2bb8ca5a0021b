from uuid import UUID

from koridor.core.schemas import Language
from koridor.core.translation import Translation
from koridor.notifications.catalog import TARGETS
from koridor.notifications.gateway import NotificationContent
from koridor.notifications.kinds import NotificationKind
from koridor.notifications.texts import ANONYMOUS_ACTOR, BODIES, DEFAULT_TITLES


def render_content(
    *,
    kind: NotificationKind,
    record_id: UUID,
    subject: Translation | None,
    actor_name: str | None,
    language: Language,
) -> NotificationContent:
    """The title names the record and the body says what happened to it."""
    target = TARGETS[kind]
    title = subject or DEFAULT_TITLES[target.subject_type]
    actor = actor_name or ANONYMOUS_ACTOR.get_text(language)
    return NotificationContent(
        kind=kind,
        category=target.category,
        record_id=record_id,
        title=title.get_text(language),
        body=BODIES[kind].get_text(language).format(actor=actor),
        path=target.path_template.format(record_id=record_id),
    )
