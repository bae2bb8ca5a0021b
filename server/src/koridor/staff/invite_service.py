from collections.abc import Collection
from uuid import UUID

from sqlalchemy import delete, func, insert, literal, select

from koridor.audit.models import AuditAction
from koridor.audit.service import record_audit_event
from koridor.core.actor import Actor, Role
from koridor.core.conditions import match_any_id
from koridor.core.database import Session
from koridor.core.errors import ConflictError
from koridor.core.mailer import ComposedMail, MailKind, MailPriority
from koridor.core.records import get_record
from koridor.directory.events import publish_directory_change
from koridor.directory.locks import lock_staff_administration
from koridor.directory.models import Facility
from koridor.directory.staff_errors import StaffErrorCode, convert_email_taken_error
from koridor.directory.staff_models import Staff, StaffContact, StaffEntitlement, StaffRole
from koridor.directory.staff_schemas import StaffRead
from koridor.mail.models import MailStatus, QueuedMail
from koridor.mail.queue import DEFAULT_LIFETIME, start_dispatch_after_commit
from koridor.staff.access_service import replace_managed_departments
from koridor.staff.invite_queries import IS_INVITE, select_pending_invites
from koridor.staff.mail import create_invite_mail
from koridor.staff.notifications import watch_staff_changes
from koridor.staff.schemas import StaffInvite


async def invite_staff(session: Session, *, actor: Actor, invite: StaffInvite) -> StaffRead:
    """A person invited with the manager role manages the department that they join."""
    await lock_staff_administration(session, actor=actor)
    if invited_staff := await session.get(Staff, invite.id):
        return StaffRead.model_validate(invited_staff)
    staff = await insert_staff(session, facility_id=actor.facility_id, invite=invite)
    if Role.MANAGER in invite.roles and invite.department_id is not None:
        await replace_managed_departments(session, staff, {invite.department_id})
    record_audit_event(
        session,
        actor=actor,
        action=AuditAction.STAFF_INVITED,
        subject_staff_id=staff.id,
        details={"addedRoles": staff.roles},
    )
    await queue_invites(session, actor=actor, staff_ids=[staff.id])
    await watch_staff_changes(session, actor=actor, staff_ids=[staff.id], are_new=True)
    await publish_directory_change(session, facility_id=actor.facility_id)
    return StaffRead.model_validate(staff)


async def resend_invite(session: Session, *, actor: Actor, staff_id: UUID) -> None:
    await lock_staff_administration(session, actor=actor)
    staff = await get_record(session, Staff, staff_id)
    if not staff.is_active:
        raise ConflictError(StaffErrorCode.STAFF_INACTIVE, f"staff {staff_id} is deactivated")
    if staff.joined_at is not None:
        raise ConflictError(
            StaffErrorCode.STAFF_ALREADY_JOINED, f"staff {staff_id} has already signed in"
        )
    await queue_invites(session, actor=actor, staff_ids=[staff_id])


async def resend_failed_invites(session: Session, *, actor: Actor) -> None:
    await lock_staff_administration(session, actor=actor)
    failed_invites = select_pending_invites().where(QueuedMail.status == MailStatus.FAILED)
    staff_ids = await session.scalars(failed_invites.with_only_columns(Staff.id))
    await queue_invites(session, actor=actor, staff_ids=staff_ids.all())


async def queue_invites(session: Session, *, actor: Actor, staff_ids: Collection[UUID]) -> None:
    """Replace each person's earlier invite, so that one who is still waiting gets a single mail."""
    actor.require_admin()
    await session.execute(
        delete(QueuedMail).where(IS_INVITE, match_any_id(QueuedMail.staff_id, staff_ids))
    )
    invites = select(
        Staff.facility_id,
        Staff.id,
        literal(MailKind.INVITE.value),
        literal(MailPriority.INVITE.value),
        func.now() + DEFAULT_LIFETIME,
    ).where(match_any_id(Staff.id, staff_ids))
    columns = ["facility_id", "staff_id", "kind", "priority", "expires_at"]
    await session.execute(insert(QueuedMail).from_select(columns, invites))
    start_dispatch_after_commit(session)


async def compose_invite_mail(session: Session, staff_id: UUID) -> ComposedMail | None:
    staff = await session.get_one(Staff, staff_id)
    contact = await session.get(StaffContact, staff_id)
    if not staff.is_active or contact is None:
        return None
    facility = await session.get_one(Facility, staff.facility_id)
    mail = create_invite_mail(
        contact.email,
        full_name=staff.full_name,
        language=staff.language,
        facility_name=facility.name,
        settings=session.context.settings,
    )
    return ComposedMail(mail)


async def insert_staff(session: Session, *, facility_id: UUID, invite: StaffInvite) -> Staff:
    staff = Staff(
        id=invite.id,
        facility_id=facility_id,
        department_id=invite.department_id,
        full_name=invite.full_name,
        title=invite.title,
        language=invite.language,
    )
    session.add(staff)
    await session.flush()
    if invite.employment_type is not None:
        entitlement = await session.get_one(StaffEntitlement, staff.id)
        entitlement.employment_type = invite.employment_type
    session.add(StaffContact(staff_id=staff.id, facility_id=facility_id, email=invite.email))
    with convert_email_taken_error():
        await session.flush()
    session.add_all(
        StaffRole(staff_id=staff.id, facility_id=facility_id, role=role) for role in invite.roles
    )
    await session.flush()
    await session.refresh(staff)
    return staff
