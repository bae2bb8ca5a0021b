"""The names of the records that notifications refer to."""

from collections.abc import Awaitable, Callable, Collection
from uuid import UUID

from sqlalchemy import select

from koridor.core.database import Session
from koridor.notifications.catalog import SubjectType
from koridor.notifications.texts import Translation
from koridor.tasks.models import Task

Subjects = dict[UUID, Translation]
SubjectLoader = Callable[[Session, Collection[UUID]], Awaitable[Subjects]]


async def load_task_subjects(session: Session, record_ids: Collection[UUID]) -> Subjects:
    rows = await session.execute(select(Task.id, Task.title).where(Task.id.in_(record_ids)))
    return {task_id: Translation(title, title) for task_id, title in rows}


SUBJECT_LOADERS: dict[SubjectType, SubjectLoader] = {SubjectType.TASK: load_task_subjects}


async def load_subjects(
    session: Session, subject_type: SubjectType, record_ids: Collection[UUID]
) -> Subjects:
    """Load in one query. A record that row security hides from `session` is left out."""
    load = SUBJECT_LOADERS.get(subject_type)
    return await load(session, record_ids) if load else {}
