"""Erases a person's identity. The staff row remains, so history and totals are unchanged."""

from uuid import UUID

from sqlalchemy import Delete, Update, Uuid, bindparam, delete, null, or_, select, update

from koridor.auth.models import AuthSession, LoginCode
from koridor.auth.tokens import compute_digest
from koridor.core.database import Session
from koridor.evaluations.models import Evaluation
from koridor.facilities.models import DepartmentManager, TeamMember
from koridor.files.models import File
from koridor.files.service import detach_file
from koridor.leave.models import Absence, LeaveRequest, LeaveStatus
from koridor.notifications.models import Notification, NotificationPreference
from koridor.privacy.identifiers import compile_identifier_pattern
from koridor.privacy.redaction import redact_authored_text
from koridor.realtime.events import disconnect_sockets, invalidate_queries
from koridor.realtime.rooms import get_facility_room, get_staff_room
from koridor.realtime.schemas import QueryTopic
from koridor.staff.errors import convert_last_admin_error
from koridor.staff.models import Staff, StaffContact, StaffRole
from koridor.sync.models import OutboxReceipt

# Deleting a session also deletes its refresh tokens and its push token.
DELETED_MODELS = (
    AuthSession,
    DepartmentManager,
    Notification,
    NotificationPreference,
    OutboxReceipt,
    StaffContact,
    StaffRole,
    TeamMember,
)
SUBJECT_ID = bindparam("subject_id", type_=Uuid)
# Each table appears once, because one statement cannot change a row twice.
ERASURES: list[Delete | Update] = [
    *map(delete, DELETED_MODELS),
    update(LeaveRequest).values(encrypted_note=null(), encrypted_decision_note=null()),
    update(Absence).values(encrypted_reason=null()),
    update(Evaluation).values(encrypted_comment=null()),
]
ERASE_PERSONAL_ROWS = select(null()).add_cte(
    *(statement.filter_by(staff_id=SUBJECT_ID).cte() for statement in ERASURES),
    delete(LoginCode).filter_by(email_digest=bindparam("email_digest")).cte(),
)


async def anonymize_staff(session: Session, *, staff_id: UUID) -> None:
    """Requires an owner transaction: it changes rows that row security hides from admins."""
    staff = await session.get_one(Staff, staff_id, with_for_update=True)
    contact = await session.get_one(StaffContact, staff_id)
    pattern = compile_identifier_pattern(staff.full_name, contact.email, contact.phone)
    photo_file_id = staff.photo_file_id

    await clear_directory_entry(session, staff)
    await delete_personal_files(session, staff_id=staff_id, photo_file_id=photo_file_id)
    await withdraw_pending_leave(session, staff_id=staff_id)
    await redact_authored_text(session, staff=staff, pattern=pattern)
    email_digest = compute_digest(session.context.settings, contact.email)
    await session.execute(
        ERASE_PERSONAL_ROWS, {"subject_id": staff_id, "email_digest": email_digest}
    )

    disconnect_sockets(session, rooms=[get_staff_room(staff_id)])
    # Any query that a phone has stored may hold the erased values.
    invalidate_queries(session, *QueryTopic, rooms=[get_facility_room(staff.facility_id)])


async def clear_directory_entry(session: Session, staff: Staff) -> None:
    staff.full_name = ""
    staff.title = ""
    staff.photo_file_id = None
    staff.is_active = False
    staff.is_anonymized = True
    with convert_last_admin_error():
        await session.flush()


async def delete_personal_files(
    session: Session, *, staff_id: UUID, photo_file_id: UUID | None
) -> None:
    """Delete the photo and unattached uploads. Attachments belong to their tickets and chats."""
    is_unattached_upload = (File.uploader_id == staff_id) & File.owner_id.is_(None)
    statement = select(File.id).where(or_(File.id == photo_file_id, is_unattached_upload))
    for file_id in await session.scalars(statement):
        await detach_file(session, file_id=file_id)


async def withdraw_pending_leave(session: Session, *, staff_id: UUID) -> None:
    await session.execute(
        update(LeaveRequest)
        .filter_by(staff_id=staff_id, status=LeaveStatus.PENDING)
        .values(status=LeaveStatus.WITHDRAWN, version=LeaveRequest.version + 1)
    )
