"""Keeps each active announcement's recipients equal to its audience, and notifies them."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import ColumnElement, select, text

from koridor.announcements.models import Announcement
from koridor.announcements.notification_kinds import AnnouncementNotification
from koridor.announcements.queries import match_active
from koridor.core.context import AppContext
from koridor.core.database import Session
from koridor.core.mailer import MailPriority
from koridor.core.transactions import begin_owner_transaction
from koridor.notifications.service import send_notification
from koridor.realtime.events import invalidate_queries
from koridor.realtime.rooms import get_staff_room
from koridor.realtime.schemas import QueryTopic

UPDATE_RECIPIENTS = text("SELECT * FROM update_announcement_recipients(:announcement_id)")


def notify_recipients(
    session: Session,
    announcement: Announcement,
    kind: AnnouncementNotification,
    *,
    actor_id: UUID,
    staff_ids: Collection[UUID],
) -> None:
    send_notification(
        session,
        kind=kind,
        actor_id=actor_id,
        record_id=announcement.id,
        recipient_ids=staff_ids,
        mail_priority=MailPriority.ANNOUNCEMENT if announcement.is_urgent else None,
    )


def invalidate_announcements(session: Session, staff_ids: Collection[UUID]) -> None:
    invalidate_queries(session, QueryTopic.ANNOUNCEMENTS, rooms=map(get_staff_room, staff_ids))


async def update_recipients(session: Session, announcement: Announcement) -> None:
    changes = (await session.execute(UPDATE_RECIPIENTS, {"announcement_id": announcement.id})).all()
    kind = (
        AnnouncementNotification.ANNOUNCEMENT_URGENT
        if announcement.is_urgent
        else AnnouncementNotification.ANNOUNCEMENT_PUBLISHED
    )
    added_ids = [staff_id for staff_id, is_added in changes if is_added]
    notify_recipients(
        session, announcement, kind, actor_id=announcement.author_id, staff_ids=added_ids
    )
    invalidate_announcements(session, [staff_id for staff_id, _ in changes])


async def update_active_audiences(context: AppContext, *conditions: ColumnElement[bool]) -> None:
    """Also a scheduled job, for a worker that stopped right after a change to the directory."""
    async with begin_owner_transaction(context) as session:
        statement = select(Announcement).where(match_active(), *conditions)
        for announcement in await session.scalars(statement.order_by(Announcement.id)):
            await update_recipients(session, announcement)


async def update_facility_audiences(context: AppContext, facility_id: UUID) -> None:
    await update_active_audiences(context, Announcement.facility_id == facility_id)
