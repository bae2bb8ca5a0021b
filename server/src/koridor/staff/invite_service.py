from functools import partial
from uuid import UUID

from koridor.audit.models import AuditAction
from koridor.audit.service import record_audit_event
from koridor.core.access import begin_actor_transaction
from koridor.core.actor import Actor, Role
from koridor.core.context import AppContext
from koridor.core.database import Session
from koridor.core.errors import ConflictError
from koridor.core.mailer import Mail
from koridor.core.records import get_record
from koridor.core.tokens import AccessClaims
from koridor.directory.events import publish_directory_change
from koridor.directory.queries import get_facility
from koridor.directory.staff_errors import StaffErrorCode, convert_email_taken_error
from koridor.directory.staff_models import Staff, StaffContact, StaffRole
from koridor.directory.staff_schemas import StaffRead
from koridor.staff.access_service import replace_managed_departments
from koridor.staff.mail import create_invite_mail
from koridor.staff.schemas import StaffInvite


async def invite_staff(session: Session, *, actor: Actor, invite: StaffInvite) -> StaffRead:
    """A person invited with the manager role manages the department that they join."""
    actor.require_admin()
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
    mail = await load_invite_mail(session, actor=actor, staff=staff)
    session.start_after_commit(partial(session.context.mailer.send_mail, mail))
    await publish_directory_change(session, facility_id=actor.facility_id)
    return StaffRead.model_validate(staff)


async def resend_invite(context: AppContext, *, claims: AccessClaims, staff_id: UUID) -> None:
    """Send the mail before responding, so that the response reports a delivery failure."""
    async with begin_actor_transaction(context, claims) as (session, actor):
        actor.require_admin()
        staff = await get_record(session, Staff, staff_id)
        if not staff.is_active:
            raise ConflictError(StaffErrorCode.STAFF_INACTIVE, f"staff {staff_id} is deactivated")
        if staff.joined_at is not None:
            raise ConflictError(
                StaffErrorCode.STAFF_ALREADY_JOINED, f"staff {staff_id} has already signed in"
            )
        mail = await load_invite_mail(session, actor=actor, staff=staff)
    await context.mailer.send_mail(mail)


async def load_invite_mail(session: Session, *, actor: Actor, staff: Staff) -> Mail:
    facility = await get_facility(session, actor=actor)
    contact = await session.get_one(StaffContact, staff.id)
    return create_invite_mail(
        contact.email,
        full_name=staff.full_name,
        language=staff.language,
        facility_name=facility.name,
        settings=session.context.settings,
    )


async def insert_staff(session: Session, *, facility_id: UUID, invite: StaffInvite) -> Staff:
    staff = Staff(
        facility_id=facility_id,
        department_id=invite.department_id,
        full_name=invite.full_name,
        title=invite.title,
        language=invite.language,
    )
    session.add(staff)
    await session.flush()
    session.add(StaffContact(staff_id=staff.id, facility_id=facility_id, email=invite.email))
    with convert_email_taken_error():
        await session.flush()
    session.add_all(
        StaffRole(staff_id=staff.id, facility_id=facility_id, role=role) for role in invite.roles
    )
    await session.flush()
    await session.refresh(staff)
    return staff
