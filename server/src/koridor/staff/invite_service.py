from functools import partial
from uuid import UUID

from sqlalchemy.exc import IntegrityError

from koridor.audit.models import AuditAction
from koridor.audit.service import record_audit_event
from koridor.core.actor import Actor
from koridor.core.database import Session
from koridor.core.errors import ConflictError
from koridor.facilities.events import publish_directory_change
from koridor.facilities.queries import get_facility
from koridor.staff.errors import StaffErrorCode
from koridor.staff.mail import create_invite_mail
from koridor.staff.models import Staff, StaffContact, StaffRole
from koridor.staff.schemas import StaffInvite, StaffRead


async def invite_staff(session: Session, *, actor: Actor, invite: StaffInvite) -> StaffRead:
    actor.require_admin()
    staff = await insert_staff(session, facility_id=actor.facility_id, invite=invite)
    record_audit_event(
        session,
        actor=actor,
        action=AuditAction.STAFF_INVITED,
        subject_staff_id=staff.id,
        details={"addedRoles": staff.roles},
    )
    facility = await get_facility(session, actor=actor)
    mail = create_invite_mail(invite.email, staff=staff, facility_name=facility.name)
    session.start_after_commit(partial(session.context.mailer.send_mail, mail))
    publish_directory_change(session, facility_id=actor.facility_id)
    return StaffRead.model_validate(staff)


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
    try:
        await session.flush()
    except IntegrityError as error:
        raise ConflictError(
            StaffErrorCode.EMAIL_TAKEN, "email belongs to another staff record", field="email"
        ) from error
    session.add_all(
        StaffRole(staff_id=staff.id, facility_id=facility_id, role=role) for role in invite.roles
    )
    await session.flush()
    await session.refresh(staff)
    return staff
