"""An active technician has the technician role and is not deactivated."""

from uuid import UUID

from koridor.core.actor import Actor, Role
from koridor.core.database import Session
from koridor.core.errors import InvalidInputError
from koridor.maintenance.errors import MaintenanceErrorCode
from koridor.maintenance.models import Ticket
from koridor.staff.queries import list_active_staff_ids


async def has_active_technician(session: Session, ticket: Ticket) -> bool:
    return ticket.technician_id in await list_active_staff_ids(
        session, facility_id=ticket.facility_id, role=Role.TECHNICIAN
    )


async def require_active_technician(
    session: Session, *, actor: Actor, technician_id: UUID | None
) -> None:
    if technician_id is not None and technician_id not in await list_active_staff_ids(
        session, facility_id=actor.facility_id, role=Role.TECHNICIAN
    ):
        raise InvalidInputError(
            MaintenanceErrorCode.STAFF_NOT_TECHNICIAN,
            f"technicianId: {technician_id} is not an active technician of the facility",
            field="technicianId",
        )
