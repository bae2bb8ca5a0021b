from uuid import UUID

from koridor.core.database import Session
from koridor.core.records import get_record
from koridor.directory.staff_models import Staff, StaffContact, StaffEntitlement
from koridor.staff.schemas import StaffProfile


async def get_staff_profile(session: Session, *, staff_id: UUID) -> StaffProfile:
    """Row security hides the contact and entitlement rows from a colleague."""
    return StaffProfile.model_validate(
        {
            "staff": await get_record(session, Staff, staff_id),
            "contact": await session.get(StaffContact, staff_id),
            "entitlement": await session.get(StaffEntitlement, staff_id),
        }
    )
