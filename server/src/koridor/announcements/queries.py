"""Announcement reads. Row security limits them to recipients, the author and admins."""

from collections import Counter, defaultdict
from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, case, or_, select

from koridor.announcements.models import (
    Announcement,
    AnnouncementAttachment,
    AnnouncementRecipient,
    AnnouncementRevision,
)
from koridor.announcements.schemas import AnnouncementRead, AnnouncementRecipientRead
from koridor.core.actor import Actor
from koridor.core.clock import get_current_time
from koridor.core.conditions import match_any_id
from koridor.core.database import Session
from koridor.core.errors import require_permission
from koridor.core.local_time import ONE_DAY
from koridor.core.pagination import Page, PageQuery, fetch_page
from koridor.core.records import get_record
from koridor.core.rows import parse_rows
from koridor.files.models import File
from koridor.files.service import serialize_file
from koridor.shifts.models import PublishedAssignment
from koridor.sync.schemas import OutboxItemBase

MAX_ACTIVE_COUNT = 200
IS_CURRENT_ATTACHMENT = AnnouncementAttachment.last_revision.is_(None)


def match_active() -> ColumnElement[bool]:
    return Announcement.withdrawn_at.is_(None) & (Announcement.end_at > get_current_time())


def is_editor(actor: Actor, announcement: Announcement) -> bool:
    return actor.is_admin or announcement.author_id == actor.id


def require_editor(actor: Actor, announcement: Announcement) -> None:
    require_permission(
        is_editor(actor, announcement),
        f"staff {actor.id} is neither an admin nor the author of announcement {announcement.id}",
    )


async def list_announcements(
    session: Session, *, actor: Actor, query: PageQuery
) -> Page[AnnouncementRead]:
    rows, cursor = await fetch_page(
        session,
        select(Announcement).filter_by(facility_id=actor.facility_id),
        query=query,
        sort_columns=[Announcement.created_at, Announcement.id],
        descending=True,
    )
    return Page[AnnouncementRead](
        items=await serialize_announcements(session, actor, rows), next_cursor=cursor
    )


async def list_active_announcements(session: Session, *, actor: Actor) -> list[AnnouncementRead]:
    """List those that the actor wrote or received, from the newest. Phones keep them offline."""
    received_ids = select(AnnouncementRecipient.announcement_id).filter_by(staff_id=actor.id)
    statement = (
        select(Announcement)
        .filter_by(facility_id=actor.facility_id)
        .where(
            match_active(),
            or_(Announcement.author_id == actor.id, Announcement.id.in_(received_ids)),
        )
        .order_by(Announcement.created_at.desc())
        .limit(MAX_ACTIVE_COUNT)
    )
    return await serialize_announcements(session, actor, (await session.scalars(statement)).all())


async def get_announcement(
    session: Session, *, actor: Actor, announcement_id: UUID
) -> AnnouncementRead:
    announcement = await get_record(session, Announcement, announcement_id)
    return (await serialize_announcements(session, actor, [announcement]))[0]


async def load_announcement(
    session: Session, actor: Actor, item: OutboxItemBase
) -> AnnouncementRead | None:
    announcement = await session.get(Announcement, item.record_id)
    return (
        (await serialize_announcements(session, actor, [announcement]))[0] if announcement else None
    )


async def serialize_announcements(
    session: Session, actor: Actor, announcements: Sequence[Announcement]
) -> list[AnnouncementRead]:
    if not announcements:
        return []
    ids = [announcement.id for announcement in announcements]
    own_rows = await session.execute(
        select(AnnouncementRecipient.announcement_id, AnnouncementRecipient.confirmed_revision)
        .filter_by(staff_id=actor.id)
        .where(match_any_id(AnnouncementRecipient.announcement_id, ids))
    )
    confirmed_revisions = {row.announcement_id: row.confirmed_revision for row in own_rows}
    attachments = defaultdict(list)
    for file in await session.scalars(
        select(File)
        .join(AnnouncementAttachment, AnnouncementAttachment.file_id == File.id)
        .where(match_any_id(AnnouncementAttachment.announcement_id, ids), IS_CURRENT_ATTACHMENT)
        .order_by(File.created_at)
    ):
        attachments[file.owner_id].append(serialize_file(session, file))
    revision_counts = await count_earlier_revisions(session, announcements)
    return [
        AnnouncementRead.model_validate(
            vars(announcement)
            | {
                "body": session.context.cipher.decrypt_text(announcement.encrypted_body),
                "attachments": attachments[announcement.id],
                "earlier_revision_count": revision_counts[announcement.id],
                "confirmed_revision": confirmed_revisions.get(announcement.id),
            }
        )
        for announcement in announcements
    ]


async def count_earlier_revisions(
    session: Session, announcements: Sequence[Announcement]
) -> Counter[UUID]:
    corrected_ids = [announcement.id for announcement in announcements if announcement.revision > 1]
    if not corrected_ids:
        return Counter()
    id_column = AnnouncementRevision.announcement_id
    return Counter(
        await session.scalars(select(id_column).where(match_any_id(id_column, corrected_ids)))
    )


async def list_recipients(
    session: Session, *, actor: Actor, announcement_id: UUID
) -> list[AnnouncementRecipientRead]:
    announcement = await get_record(session, Announcement, announcement_id)
    require_editor(actor, announcement)
    now = get_current_time()
    on_duty_ids = select(PublishedAssignment.staff_id).where(
        match_any_id(PublishedAssignment.department_id, actor.managed_department_ids),
        PublishedAssignment.start_at.between(now - ONE_DAY, now),
        PublishedAssignment.end_at > now,
    )
    is_confirmed = AnnouncementRecipient.confirmed_revision == announcement.revision
    statement = select(
        AnnouncementRecipient.staff_id,
        case((is_confirmed, AnnouncementRecipient.confirmed_at)).label("confirmed_at"),
        AnnouncementRecipient.staff_id.in_(on_duty_ids).label("is_on_duty"),
    ).filter_by(announcement_id=announcement_id)
    return parse_rows(AnnouncementRecipientRead, await session.execute(statement))
