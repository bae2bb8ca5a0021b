from uuid import UUID

from koridor.core.actor import Actor
from koridor.core.database import Session
from koridor.core.errors import ConflictError
from koridor.core.records import acquire_advisory_lock, get_record
from koridor.directory.staff_errors import StaffErrorCode
from koridor.directory.staff_models import Staff


async def lock_staff_administration(session: Session, *, actor: Actor) -> None:
    """Require an admin, and serialise the facility's staff edits and imports.

    The `require_active_admin` trigger uses the same key. Row locks alone would deadlock two admins
    who edit each other, because each one's audit event references the row that the other holds.
    """
    actor.require_admin()
    await acquire_advisory_lock(session, f"staff-administration:{actor.facility_id}")


async def lock_staff(session: Session, *, actor: Actor, staff_id: UUID) -> Staff:
    """Return the record for an admin's edit."""
    await lock_staff_administration(session, actor=actor)
    staff = await get_record(session, Staff, staff_id, for_update=True)
    if staff.is_anonymized:
        raise ConflictError(StaffErrorCode.STAFF_ANONYMIZED, f"staff {staff_id} is anonymized")
    return staff
