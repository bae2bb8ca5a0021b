"""Replaced texts. The author and admins read all of them; a recipient, those they confirmed."""

from collections import Counter
from uuid import UUID

from sqlalchemy import func, select

from koridor.announcements.models import (
    Announcement,
    AnnouncementAttachment,
    AnnouncementConfirmation,
    AnnouncementRevision,
)
from koridor.announcements.queries import is_editor
from koridor.announcements.schemas import AnnouncementRevisionRead
from koridor.core.actor import Actor
from koridor.core.database import Session
from koridor.core.pagination import Page, PageQuery, fetch_page
from koridor.core.records import get_record
from koridor.files.models import File
from koridor.files.service import serialize_file


async def list_revisions(
    session: Session, *, actor: Actor, announcement_id: UUID, query: PageQuery
) -> Page[AnnouncementRevisionRead]:
    announcement = await get_record(session, Announcement, announcement_id)
    revisions, cursor = await fetch_page(
        session,
        select(AnnouncementRevision).filter_by(announcement_id=announcement_id),
        query=query,
        sort_columns=[AnnouncementRevision.revision],
        descending=True,
    )
    result = await session.execute(
        select(AnnouncementAttachment, File)
        .filter_by(announcement_id=announcement_id)
        .join(File, File.id == AnnouncementAttachment.file_id)
        .order_by(File.created_at)
    )
    attachments = result.all()
    confirmation_rows = await session.execute(
        select(
            AnnouncementConfirmation.revision,
            func.count(),
            func.max(AnnouncementConfirmation.confirmed_at).filter(
                AnnouncementConfirmation.staff_id == actor.id
            ),
        )
        .filter_by(announcement_id=announcement_id)
        .group_by(AnnouncementConfirmation.revision)
    )
    counts: Counter[int] = Counter()
    confirmation_times = {}
    for number, count, confirmed_at in confirmation_rows:
        counts[number], confirmation_times[number] = count, confirmed_at
    items = [
        AnnouncementRevisionRead(
            revision=row.revision,
            author_id=row.author_id,
            title=row.title,
            body=session.context.cipher.decrypt_text(row.encrypted_body),
            attachments=[
                serialize_file(session, file)
                for attachment, file in attachments
                if attachment.is_in_revision(row.revision)
            ],
            created_at=row.created_at,
            confirmed_at=confirmation_times.get(row.revision),
            confirmation_count=counts[row.revision] if is_editor(actor, announcement) else None,
        )
        for row in revisions
    ]
    return Page[AnnouncementRevisionRead](items=items, next_cursor=cursor)
