"""Publishing, correcting, withdrawing and confirming announcements."""

from collections.abc import Set
from datetime import date, datetime, timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, select, update
from sqlalchemy.dialects.postgresql import insert

from koridor.announcements.errors import AnnouncementErrorCode
from koridor.announcements.models import (
    Announcement,
    AnnouncementAttachment,
    AnnouncementConfirmation,
    AnnouncementRecipient,
)
from koridor.announcements.notification_kinds import AnnouncementNotification
from koridor.announcements.queries import IS_CURRENT_ATTACHMENT, get_announcement, require_editor
from koridor.announcements.recipients import (
    invalidate_announcements,
    notify_recipients,
    update_recipients,
)
from koridor.announcements.schemas import (
    AnnouncementConfirmItem,
    AnnouncementCreate,
    AnnouncementRead,
    AnnouncementUpdate,
)
from koridor.audit.models import AuditAction
from koridor.audit.service import record_audit_event
from koridor.core.actor import Actor
from koridor.core.clock import get_current_time
from koridor.core.conditions import match_any_id
from koridor.core.database import Session
from koridor.core.errors import ConflictError, InvalidInputError, require_permission
from koridor.core.local_time import get_day_range, get_local_date
from koridor.core.outbox_handlers import EditResult
from koridor.core.records import acquire_advisory_lock, find_record, get_record, lock_record
from koridor.directory.queries import get_facility
from koridor.files.models import FileOwnerKind
from koridor.files.service import attach_file

MAX_DURATION = timedelta(days=366)
# A second reminder within this interval is taken as a repeat of the first.
REMINDER_INTERVAL = timedelta(minutes=10)


async def publish_announcement(
    session: Session, *, actor: Actor, values: AnnouncementCreate
) -> AnnouncementRead:
    require_permission(
        values.department_ids <= actor.managed_department_ids
        and (actor.is_admin or bool(values.department_ids)),
        f"departmentIds must name departments that staff {actor.id} manages",
    )
    await acquire_advisory_lock(session, f"{Announcement.__tablename__}:{values.id}")
    if await find_record(session, Announcement, values.id) is None:
        announcement = Announcement(
            id=values.id,
            facility_id=actor.facility_id,
            author_id=actor.id,
            title=values.title,
            encrypted_body=session.context.cipher.encrypt_text(values.body),
            is_urgent=values.is_urgent,
            department_ids=sorted(values.department_ids),
            roles=sorted(values.roles),
            end_date=values.end_date,
            end_at=await get_end_time(session, actor, values.end_date),
            corrected_at=None,
            withdrawn_at=None,
        )
        session.add(announcement)
        await session.flush()
        await add_attachments(session, actor, announcement, values.file_ids)
        await update_recipients(session, announcement)
        record_change(session, actor, announcement, AuditAction.ANNOUNCEMENT_PUBLISHED)
    return await get_announcement(session, actor=actor, announcement_id=values.id)


async def update_announcement(
    session: Session, *, actor: Actor, announcement_id: UUID, values: AnnouncementUpdate
) -> AnnouncementRead:
    """A new title, text or attachment asks everyone to confirm again. A new end date does not."""
    announcement = await lock_editable_announcement(session, actor, announcement_id)
    require_active_announcement(announcement)
    becomes_urgent = values.is_urgent and not announcement.is_urgent
    announcement.is_urgent = values.is_urgent
    announcement.end_date = values.end_date
    announcement.end_at = await get_end_time(session, actor, values.end_date)
    staff_ids = await list_recipient_ids(session, announcement)
    body = session.context.cipher.decrypt_text(announcement.encrypted_body)
    file_ids = await list_attachment_ids(session, announcement)
    if (values.title, values.body, values.file_ids) != (announcement.title, body, file_ids):
        await add_revision(session, actor, announcement, values, previous_file_ids=file_ids)
        kind = AnnouncementNotification.ANNOUNCEMENT_CORRECTED
        notify_recipients(
            session,
            announcement,
            kind,
            actor_id=actor.id,
            staff_ids={*staff_ids, announcement.author_id},
        )
        record_change(session, actor, announcement, AuditAction.ANNOUNCEMENT_CORRECTED)
    elif becomes_urgent:
        await notify_unconfirmed(
            session, actor, announcement, AnnouncementNotification.ANNOUNCEMENT_URGENT
        )
    invalidate_announcements(session, [*staff_ids, announcement.author_id])
    return await get_announcement(session, actor=actor, announcement_id=announcement_id)


async def add_revision(
    session: Session,
    actor: Actor,
    announcement: Announcement,
    values: AnnouncementUpdate,
    *,
    previous_file_ids: Set[UUID],
) -> None:
    if values.revision not in (None, announcement.revision):
        raise ConflictError(
            AnnouncementErrorCode.ANNOUNCEMENT_CHANGED,
            f"revision ({values.revision}) is not the current one ({announcement.revision})",
            revision=announcement.revision,
        )
    await session.execute(
        update(AnnouncementAttachment)
        .where(match_any_id(AnnouncementAttachment.file_id, previous_file_ids - values.file_ids))
        .values(last_revision=announcement.revision)
    )
    announcement.title = values.title
    announcement.encrypted_body = session.context.cipher.encrypt_text(values.body)
    announcement.revision += 1
    announcement.corrected_at = get_current_time()
    announcement.corrected_by = actor.id
    await add_attachments(session, actor, announcement, values.file_ids - previous_file_ids)


async def withdraw_announcement(session: Session, *, actor: Actor, announcement_id: UUID) -> None:
    announcement = await lock_editable_announcement(session, actor, announcement_id)
    if announcement.withdrawn_at is not None:
        return
    require_active_announcement(announcement)
    announcement.withdrawn_at = get_current_time()
    staff_ids = {*await list_recipient_ids(session, announcement), announcement.author_id}
    kind = AnnouncementNotification.ANNOUNCEMENT_WITHDRAWN
    notify_recipients(session, announcement, kind, actor_id=actor.id, staff_ids=staff_ids)
    record_change(session, actor, announcement, AuditAction.ANNOUNCEMENT_WITHDRAWN)
    invalidate_announcements(session, staff_ids)


async def remind_recipients(session: Session, *, actor: Actor, announcement_id: UUID) -> None:
    announcement = await lock_editable_announcement(session, actor, announcement_id)
    require_active_announcement(announcement)
    now = get_current_time()
    if announcement.reminded_at is None or now - announcement.reminded_at >= REMINDER_INTERVAL:
        announcement.reminded_at = now
        await notify_unconfirmed(
            session, actor, announcement, AnnouncementNotification.ANNOUNCEMENT_REMINDER
        )


async def confirm_announcement(
    session: Session, *, actor: Actor, item: AnnouncementConfirmItem
) -> EditResult:
    """A late confirmation is recorded for the revision that was read, also after the end date."""
    announcement = await get_record(session, Announcement, item.record_id)
    revision = min(item.payload.revision, announcement.revision)
    # A phone's clock may be behind the time at which the text was published.
    published_at = announcement.corrected_at if revision == announcement.revision else None
    confirmed_at = max(item.updated_at, published_at or announcement.created_at)
    key = {"announcement_id": announcement.id, "staff_id": actor.id}
    recipient = await session.get(AnnouncementRecipient, key, with_for_update=True)
    if recipient is None:
        return EditResult()
    if recipient.confirmed_revision < revision:
        recipient.confirmed_revision, recipient.confirmed_at = revision, confirmed_at
    await session.execute(
        insert(AnnouncementConfirmation)
        .values(**key, revision=revision, facility_id=actor.facility_id, confirmed_at=confirmed_at)
        .on_conflict_do_nothing()
    )
    return EditResult()


async def lock_editable_announcement(
    session: Session, actor: Actor, announcement_id: UUID
) -> Announcement:
    announcement = await lock_record(session, Announcement, announcement_id)
    require_editor(actor, announcement)
    return announcement


def require_active_announcement(announcement: Announcement) -> None:
    if announcement.withdrawn_at is not None or announcement.end_at <= get_current_time():
        raise ConflictError(
            AnnouncementErrorCode.ANNOUNCEMENT_CLOSED,
            f"announcement {announcement.id} has ended or is withdrawn",
        )


async def get_end_time(session: Session, actor: Actor, end_date: date) -> datetime:
    time_zone = (await get_facility(session, actor=actor)).zone_info
    today = get_local_date(time_zone)
    if not today <= end_date <= today + MAX_DURATION:
        raise InvalidInputError(
            AnnouncementErrorCode.ANNOUNCEMENT_END_DATE_INVALID,
            f"endDate ({end_date}) must be from {today} to {today + MAX_DURATION}",
            field="endDate",
        )
    return get_day_range(end_date, time_zone).end_at


async def list_attachment_ids(session: Session, announcement: Announcement) -> set[UUID]:
    statement = select(AnnouncementAttachment.file_id).filter_by(announcement_id=announcement.id)
    return set(await session.scalars(statement.where(IS_CURRENT_ATTACHMENT)))


async def add_attachments(
    session: Session, actor: Actor, announcement: Announcement, file_ids: Set[UUID]
) -> None:
    for file_id in file_ids:
        await attach_file(
            session,
            actor=actor,
            file_id=file_id,
            owner_kind=FileOwnerKind.ANNOUNCEMENT,
            owner_id=announcement.id,
        )
        session.add(
            AnnouncementAttachment(
                file_id=file_id,
                announcement_id=announcement.id,
                facility_id=actor.facility_id,
                first_revision=announcement.revision,
            )
        )


async def list_recipient_ids(
    session: Session, announcement: Announcement, *conditions: ColumnElement[bool]
) -> list[UUID]:
    statement = select(AnnouncementRecipient.staff_id).filter_by(announcement_id=announcement.id)
    return list(await session.scalars(statement.where(*conditions)))


async def notify_unconfirmed(
    session: Session, actor: Actor, announcement: Announcement, kind: AnnouncementNotification
) -> None:
    is_unconfirmed = AnnouncementRecipient.confirmed_revision < announcement.revision
    staff_ids = await list_recipient_ids(session, announcement, is_unconfirmed)
    notify_recipients(session, announcement, kind, actor_id=actor.id, staff_ids=staff_ids)


def record_change(
    session: Session, actor: Actor, announcement: Announcement, action: AuditAction
) -> None:
    record_audit_event(
        session, actor=actor, action=action, details={"announcementId": announcement.id}
    )
