"""Inbox reads. Row security limits both the entries and the subjects that they name."""

from collections import defaultdict
from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import func, select

from koridor.core.actor import Actor
from koridor.core.database import Session
from koridor.core.pagination import Page, fetch_page
from koridor.notifications.catalog import TARGETS, SubjectType
from koridor.notifications.models import Notification
from koridor.notifications.rendering import render_content
from koridor.notifications.schemas import (
    NotificationQuery,
    NotificationRead,
    UnreadNotificationCount,
)
from koridor.notifications.subjects import Subjects, load_subjects
from koridor.staff.models import Staff
from koridor.sync.schemas import OutboxItemBase


async def list_notifications(
    session: Session, *, actor: Actor, query: NotificationQuery
) -> Page[NotificationRead]:
    entries, cursor = await fetch_page(
        session,
        select(Notification).where(Notification.staff_id == actor.id),
        query=query,
        sort_columns=[Notification.created_at, Notification.id],
        descending=True,
    )
    subjects = await load_subjects_by_type(session, entries)
    actor_names = await load_actor_names(session, entries)
    items = []
    for entry in entries:
        content = render_content(
            kind=entry.kind,
            record_id=entry.record_id,
            subject=subjects[TARGETS[entry.kind].subject_type].get(entry.record_id),
            actor_name=actor_names.get(entry.actor_id),
            language=query.language,
        )
        items.append(
            NotificationRead(
                **dict(content),
                id=entry.id,
                actor_id=entry.actor_id,
                is_read=entry.is_read,
                created_at=entry.created_at,
            )
        )
    return Page[NotificationRead](items=items, next_cursor=cursor)


async def load_subjects_by_type(
    session: Session, entries: Sequence[Notification]
) -> dict[SubjectType, Subjects]:
    record_ids_by_type = defaultdict(set)
    for entry in entries:
        record_ids_by_type[TARGETS[entry.kind].subject_type].add(entry.record_id)
    return {
        subject_type: await load_subjects(session, subject_type, record_ids)
        for subject_type, record_ids in record_ids_by_type.items()
    }


async def load_actor_names(session: Session, entries: Sequence[Notification]) -> dict[UUID, str]:
    actor_ids = {entry.actor_id for entry in entries}
    rows = await session.execute(select(Staff.id, Staff.full_name).where(Staff.id.in_(actor_ids)))
    return {row.id: row.full_name for row in rows}


async def count_unread_notifications(session: Session, *, actor: Actor) -> UnreadNotificationCount:
    statement = select(func.count()).where(Notification.staff_id == actor.id, ~Notification.is_read)
    return UnreadNotificationCount(unread_count=(await session.execute(statement)).scalar_one())


async def load_unread_count(
    session: Session, actor: Actor, _item: OutboxItemBase
) -> UnreadNotificationCount:
    return await count_unread_notifications(session, actor=actor)
