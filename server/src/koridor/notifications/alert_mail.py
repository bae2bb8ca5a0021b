"""Mails the important inbox entries that stay unread, in one mail for each person."""

from collections.abc import Sequence
from datetime import timedelta
from uuid import UUID

from sqlalchemy import Update, func, literal, select, text, update
from sqlalchemy.dialects.postgresql import insert

from koridor.core.conditions import match_any_id
from koridor.core.context import AppContext
from koridor.core.database import Session
from koridor.core.links import build_open_url
from koridor.core.mailer import ComposedMail, Mail, MailKind
from koridor.core.push import NotificationContent
from koridor.core.schemas import Language
from koridor.core.settings import Settings
from koridor.core.transactions import begin_owner_transaction
from koridor.core.translation import Translation
from koridor.directory.staff_models import Staff, StaffContact
from koridor.mail.models import QueuedMail
from koridor.mail.queue import start_dispatch_after_commit
from koridor.notifications.models import Notification, NotificationPreference
from koridor.notifications.rendering import build_event, load_renderer

MAIL_DELAY = timedelta(minutes=2)
# After a longer SMTP outage, the inbox alone holds the entry.
MAIL_LIFETIME = timedelta(days=1)
MAX_LISTED_COUNT = 20
INBOX_PATH = "notifications"
LOCK_KEY = func.hashtextextended("alert-mail", 0)

SUBJECT_SUFFIX = Translation(" (+{count} bildirim)", " (+{count} more)")
REMAINDER_TEXT = Translation("{count} bildirim daha var:", "There are {count} more:")
FOOTER = Translation(
    "Bu e-posta, Koridor’daki önemli bir bildirim okunmadığı için gönderildi.\n"
    "E-postaları uygulamada Bildirim ayarları’ndan kapatabilirsiniz.",
    "You got this e-mail because an important notification in Koridor was still unread.\n"
    "You can turn these e-mails off in the app, under Notification settings.",
)

IS_AWAITING_MAIL = Notification.mail_priority.is_not(None)
STOP_AWAITING_MAIL = (
    update(Notification).values(mail_priority=None).execution_options(synchronize_session=False)
)


async def queue_alert_mails(context: AppContext) -> None:
    async with begin_owner_transaction(context) as session:
        if not await session.scalar(select(func.pg_try_advisory_xact_lock(LOCK_KEY))):
            return
        is_expired = Notification.created_at < func.now() - MAIL_LIFETIME
        await session.execute(
            STOP_AWAITING_MAIL.where(IS_AWAITING_MAIL, Notification.is_read | is_expired)
        )
        due_recipients = (
            select(
                Notification.facility_id,
                Notification.staff_id,
                literal(MailKind.ALERT.value),
                func.min(Notification.mail_priority),
                func.now() + MAIL_LIFETIME,
            )
            .where(IS_AWAITING_MAIL)
            .group_by(Notification.facility_id, Notification.staff_id)
            .having(func.min(Notification.created_at) <= func.now() - MAIL_DELAY)
        )
        columns = ["facility_id", "staff_id", "kind", "priority", "expires_at"]
        statement = insert(QueuedMail).from_select(columns, due_recipients)
        await session.execute(
            statement.on_conflict_do_update(
                index_elements=["staff_id"],
                index_where=text("kind = 'alert' AND status = 'queued'"),
                set_={"priority": statement.excluded.priority},
                where=statement.excluded.priority < QueuedMail.priority,
            )
        )
        start_dispatch_after_commit(session)


async def compose_alert_mail(session: Session, staff_id: UUID) -> ComposedMail | None:
    """List every entry that awaits a mail and is still unread, the most urgent first."""
    statement = select(Notification).where(Notification.staff_id == staff_id, IS_AWAITING_MAIL)
    entries = (
        await session.scalars(
            statement.order_by(Notification.mail_priority, Notification.created_at)
        )
    ).all()
    completion = stop_awaiting_mail(entries)
    staff = await session.get_one(Staff, staff_id)
    contact = await session.get(StaffContact, staff_id)
    contents = await render_mailable_entries(session, staff, entries)
    if contact is None or not contents:
        await session.execute(completion)
        return None
    mail = create_alert_mail(contact.email, contents, staff.language, session.context.settings)
    return ComposedMail(mail, completion)


def stop_awaiting_mail(entries: Sequence[Notification]) -> Update:
    return STOP_AWAITING_MAIL.where(match_any_id(Notification.id, [entry.id for entry in entries]))


async def render_mailable_entries(
    session: Session, staff: Staff, entries: Sequence[Notification]
) -> list[NotificationContent]:
    preference = await session.get(NotificationPreference, staff.id)
    if not staff.is_active or (preference and not preference.is_mail_enabled):
        return []
    disabled_categories = preference.disabled_categories if preference else []
    events = [build_event(session.context, entry) for entry in entries if not entry.is_read]
    renderer = await load_renderer(session, events)
    return [
        renderer.render_content(event, staff.language)
        for event in events
        if event.kind.target.category not in disabled_categories and renderer.is_available(event)
    ]


def create_alert_mail(
    recipient: str, contents: Sequence[NotificationContent], language: Language, settings: Settings
) -> Mail:
    subject = f"{contents[0].title}: {contents[0].body}"
    if len(contents) > 1:
        subject += SUBJECT_SUFFIX.get_text(language).format(count=len(contents) - 1)
    paragraphs = [
        f"{content.title}\n{content.body}\n{build_open_url(settings, content.path)}"
        for content in contents[:MAX_LISTED_COUNT]
    ]
    if remainder := contents[MAX_LISTED_COUNT:]:
        heading = REMAINDER_TEXT.get_text(language).format(count=len(remainder))
        paragraphs.append(f"{heading}\n{build_open_url(settings, INBOX_PATH)}")
    return Mail(recipient, subject, "\n\n".join([*paragraphs, FOOTER.get_text(language)]) + "\n")
