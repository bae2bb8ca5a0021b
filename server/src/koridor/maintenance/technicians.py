"""An active technician has the technician role and is not deactivated."""

from uuid import UUID

from koridor.core.actor import Role
from koridor.core.database import Session
from koridor.core.errors import InvalidInputError
from koridor.directory.staff_queries import has_active_role
from koridor.maintenance.errors import MaintenanceErrorCode


async def is_active_technician(session: Session, staff_id: UUID | None) -> bool:
    return await has_active_role(session, staff_id=staff_id, role=Role.TECHNICIAN)


async def require_active_technician(session: Session, *, technician_id: UUID | None) -> None:
    if technician_id is not None and not await is_active_technician(session, technician_id):
        raise InvalidInputError(
            MaintenanceErrorCode.STAFF_NOT_TECHNICIAN,
            f"technicianId: {technician_id} is not an active technician of the facility",
            field="technicianId",
        )
