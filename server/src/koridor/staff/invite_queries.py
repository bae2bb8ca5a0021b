"""The delivery state of invites. Row security shows it only to admins."""

from uuid import UUID

from sqlalchemy import Select, func, select

from koridor.core.actor import Actor
from koridor.core.database import Session
from koridor.core.mailer import MailKind
from koridor.core.records import get_record
from koridor.directory.staff_models import Staff
from koridor.mail.models import MailStatus, QueuedMail
from koridor.staff.invite_schemas import MAX_LISTED_INVITES, InviteOverview, InviteRead, InviteState

IS_INVITE = QueuedMail.kind == MailKind.INVITE


def select_pending_invites() -> Select[QueuedMail]:
    """Select the invites of active people who have not signed in yet."""
    return (
        select(QueuedMail)
        .join(Staff, Staff.id == QueuedMail.staff_id)
        .where(IS_INVITE, Staff.is_active, Staff.joined_at.is_(None))
    )


async def get_invite_overview(session: Session, *, actor: Actor) -> InviteOverview:
    actor.require_admin()
    pending_invites = select_pending_invites()
    rows = await session.execute(
        pending_invites.with_only_columns(QueuedMail.status, func.count()).group_by(
            QueuedMail.status
        )
    )
    counts = dict(rows.all())
    unsent_invites = await session.scalars(
        pending_invites.where(QueuedMail.status != MailStatus.SENT)
        .order_by(QueuedMail.status != MailStatus.FAILED, Staff.full_name, Staff.id)
        .limit(MAX_LISTED_INVITES)
    )
    return InviteOverview(
        queued_count=counts.get(MailStatus.QUEUED, 0),
        sent_count=counts.get(MailStatus.SENT, 0),
        failed_count=counts.get(MailStatus.FAILED, 0),
        unsent_invites=list(map(InviteRead.model_validate, unsent_invites)),
    )


async def get_invite_state(session: Session, *, actor: Actor, staff_id: UUID) -> InviteState:
    actor.require_admin()
    await get_record(session, Staff, staff_id)
    invite = await session.scalar(select(QueuedMail).filter_by(staff_id=staff_id).where(IS_INVITE))
    return InviteState.model_validate({"invite": invite})
