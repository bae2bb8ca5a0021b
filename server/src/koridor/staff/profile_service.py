from collections.abc import Mapping
from uuid import UUID

from pydantic.alias_generators import to_camel
from sqlalchemy import select

from koridor.audit.models import AuditAction
from koridor.audit.service import record_audit_event
from koridor.core.actor import Actor
from koridor.core.database import Session
from koridor.core.errors import ConflictError
from koridor.core.records import get_record
from koridor.directory.events import publish_directory_change
from koridor.directory.former_identifiers import get_staff_number_key, store_former_identifiers
from koridor.directory.locks import lock_staff
from koridor.directory.staff_errors import StaffErrorCode, convert_email_taken_error
from koridor.directory.staff_models import Staff, StaffContact, StaffEntitlement
from koridor.directory.staff_schemas import StaffRead
from koridor.employment.queries import set_effective_date
from koridor.files.models import FileOwnerKind
from koridor.files.service import attach_file, detach_file
from koridor.staff.access_service import update_roles
from koridor.staff.events import publish_profile_change
from koridor.staff.invite_service import queue_invites
from koridor.staff.notifications import watch_staff_changes
from koridor.staff.queries import get_staff_profile
from koridor.staff.schemas import StaffProfile, StaffRolesUpdate, StaffUpdate

NULLABLE_FIELDS = (
    "department_id",
    "phone",
    "annual_leave_days",
    "weekly_hours",
    "employment_type",
    "staff_number",
    "start_date",
)


async def update_staff(
    session: Session, *, actor: Actor, staff_id: UUID, values: StaffUpdate
) -> StaffProfile:
    """An admin edits every field; anyone else, only their own phone number."""
    if values.model_fields_set - {"phone"}:
        actor.require_admin()
    staff = await lock_profile(session, actor, staff_id)
    await watch_staff_changes(session, actor=actor, staff_ids=[staff_id])
    previous_department_id = staff.department_id
    requested_values = {
        field: value
        for field, value in values.model_dump(by_alias=False, exclude_unset=True).items()
        if value is not None or field in NULLABLE_FIELDS
    }
    if values.effective_date is not None:
        await set_effective_date(session, actor=actor, day=values.effective_date)
    if values.staff_number is not None:
        await require_unused_staff_number(session, staff_id, values.staff_number)
    changed_fields = await write_profile_fields(session, staff, requested_values)
    if values.managed_department_ids is not None:
        roles = StaffRolesUpdate(
            roles=staff.roles, managed_department_ids=values.managed_department_ids
        )
        await update_roles(session, actor=actor, staff_id=staff_id, values=roles)
    if changed_fields:
        record_audit_event(
            session,
            actor=actor,
            action=AuditAction.STAFF_UPDATED,
            subject_staff_id=staff_id,
            details={"changedFields": sorted(map(to_camel, changed_fields))},
        )
        await publish_profile_change(
            session,
            staff=staff,
            changed_fields=changed_fields,
            previous_department_id=previous_department_id,
        )
    if "email" in changed_fields and staff.is_active:
        await queue_invites(session, actor=actor, staff_ids=[staff_id])
    return await get_staff_profile(session, staff_id=staff_id)


async def require_unused_staff_number(session: Session, staff_id: UUID, staff_number: str) -> None:
    """An import matches numbers without their case or leading zeros, so those must differ too."""
    other_numbers = await session.scalars(
        select(StaffEntitlement.staff_number).where(StaffEntitlement.staff_id != staff_id)
    )
    if get_staff_number_key(staff_number) in map(get_staff_number_key, filter(None, other_numbers)):
        raise ConflictError(
            StaffErrorCode.STAFF_NUMBER_TAKEN,
            "staffNumber belongs to another staff record",
            field="staffNumber",
        )


async def write_profile_fields(
    session: Session, staff: Staff, values: Mapping[str, object]
) -> set[str]:
    """Write each value to the table that has its column. Return the fields that changed."""
    contact = await session.get_one(StaffContact, staff.id)
    entitlement = await session.get_one(StaffEntitlement, staff.id)
    if values.get("email", contact.email) != contact.email:
        await store_former_identifiers(
            session, facility_id=staff.facility_id, staff_ids={contact.email: staff.id}
        )
    changed_fields = set()
    for record in (staff, contact, entitlement):
        for field, value in values.items():
            if hasattr(record, field) and getattr(record, field) != value:
                setattr(record, field, value)
                changed_fields.add(field)
    with convert_email_taken_error():
        await session.flush()
    return changed_fields


async def update_photo(
    session: Session, *, actor: Actor, staff_id: UUID, file_id: UUID | None
) -> StaffRead:
    staff = await lock_profile(session, actor, staff_id)
    previous_file_id = staff.photo_file_id
    if file_id == previous_file_id:
        return StaffRead.model_validate(staff)
    if file_id is not None:
        await attach_file(
            session,
            actor=actor,
            file_id=file_id,
            owner_kind=FileOwnerKind.STAFF,
            owner_id=staff_id,
            require_image=True,
        )
    staff.photo_file_id = file_id
    await session.flush()
    if previous_file_id is not None:
        await detach_file(session, file_id=previous_file_id)
    await publish_directory_change(session, facility_id=actor.facility_id)
    return StaffRead.model_validate(staff)


async def lock_profile(session: Session, actor: Actor, staff_id: UUID) -> Staff:
    if staff_id == actor.id and not actor.is_admin:
        return await get_record(session, Staff, staff_id, for_update=True)
    return await lock_staff(session, actor=actor, staff_id=staff_id)
