"""Response and repair targets. A trigger copies them onto each new ticket as deadlines."""

from sqlalchemy import text
from sqlalchemy.dialects.postgresql import insert

from koridor.core.actor import Actor
from koridor.core.database import Session
from koridor.core.errors import InvalidInputError
from koridor.maintenance.asset_schemas import TicketTargets
from koridor.maintenance.errors import MaintenanceErrorCode
from koridor.maintenance.models import TicketTarget, TicketUrgency

SELECT_TARGETS = text("SELECT * FROM list_ticket_targets(:facility_id)")


async def get_targets(session: Session, *, actor: Actor) -> TicketTargets:
    rows = await session.execute(SELECT_TARGETS, {"facility_id": actor.facility_id})
    return TicketTargets.model_validate({row.urgency: row._asdict() for row in rows})


async def set_targets(session: Session, *, actor: Actor, values: TicketTargets) -> TicketTargets:
    if not actor.is_maintenance_manager:
        actor.require_admin()
    for urgency in TicketUrgency:
        times = values.get_times(urgency)
        if times.repair_minutes < times.response_minutes:
            raise InvalidInputError(
                MaintenanceErrorCode.REPAIR_TARGET_TOO_SHORT,
                f"{urgency}.repairMinutes must be at least {times.response_minutes}",
                field=f"{urgency}.repairMinutes",
            )
        await session.execute(
            insert(TicketTarget)
            .values(facility_id=actor.facility_id, urgency=urgency, **dict(times))
            .on_conflict_do_update(constraint="ticket_targets_pkey", set_=dict(times))
        )
    return values
