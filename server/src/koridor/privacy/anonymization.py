"""Erases a person's identity. The staff row remains, so history and totals are unchanged."""

from uuid import UUID

from sqlalchemy import delete, null, or_, select

from koridor.core.database import Session
from koridor.core.personal_data import STAFF_ID
from koridor.core.tokens import compute_digest
from koridor.directory.former_identifiers import get_staff_number_key, store_former_identifiers
from koridor.directory.staff_errors import convert_last_admin_error
from koridor.directory.staff_models import Staff, StaffContact, StaffEntitlement
from koridor.files.models import File
from koridor.files.service import detach_file
from koridor.privacy.identifiers import Identifiers, is_name_ambiguous
from koridor.realtime.events import disconnect_sockets, invalidate_queries
from koridor.realtime.rooms import get_facility_room, get_staff_room
from koridor.realtime.schemas import QueryTopic
from koridor.sign_in.models import LoginCode

CLEARED_STAFF_COLUMNS = (Staff.full_name, Staff.title)


async def anonymize_staff(session: Session, *, staff_id: UUID) -> Identifiers:
    """Return what to redact in free text. Requires an owner transaction, for hidden rows."""
    staff = await session.get_one(Staff, staff_id, with_for_update=True)
    contact = await session.get_one(StaffContact, staff_id)
    other_names = await session.scalars(
        select(Staff.full_name).where(Staff.facility_id == staff.facility_id, Staff.id != staff_id)
    )
    identifiers = Identifiers(
        full_name=staff.full_name,
        email=contact.email,
        phone=contact.phone,
        is_name_shared=is_name_ambiguous(staff.full_name, other_names),
    )
    photo_file_id = staff.photo_file_id

    await clear_directory_entry(session, staff)
    await delete_personal_files(session, staff_id=staff_id, photo_file_id=photo_file_id)
    await store_import_digests(session, staff, email=contact.email)
    await erase_personal_rows(session, staff_id=staff_id, email=contact.email)

    disconnect_sockets(session, rooms=[get_staff_room(staff_id)])
    # Any query that a phone has stored may hold the erased values.
    invalidate_queries(session, *QueryTopic, rooms=[get_facility_room(staff.facility_id)])
    return identifiers


async def store_import_digests(session: Session, staff: Staff, *, email: str) -> None:
    staff_number = (await session.get_one(StaffEntitlement, staff.id)).staff_number
    keys = [email, get_staff_number_key(staff_number)] if staff_number else [email]
    await store_former_identifiers(
        session, facility_id=staff.facility_id, staff_ids=dict.fromkeys(keys)
    )


async def clear_directory_entry(session: Session, staff: Staff) -> None:
    for column in CLEARED_STAFF_COLUMNS:
        setattr(staff, column.key, "")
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


async def erase_personal_rows(session: Session, *, staff_id: UUID, email: str) -> None:
    email_digest = compute_digest(session.context.settings, email)
    erasures = (
        statement.filter_by(staff_id=STAFF_ID).cte()
        for domain in session.context.domains
        for statement in domain.personal_data.erasures
    )
    delete_codes = delete(LoginCode).filter_by(email_digest=email_digest).cte()
    await session.execute(select(null()).add_cte(*erasures, delete_codes), {STAFF_ID.key: staff_id})
