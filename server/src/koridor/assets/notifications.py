from uuid import UUID

from sqlalchemy import select

from koridor.assets.models import AssetStatus
from koridor.assets.notification_kinds import AssetNotification
from koridor.assets.schemas import AssetLabel
from koridor.core.actor import Actor
from koridor.core.database import Session
from koridor.directory.models import Department, DepartmentManager
from koridor.directory.staff_models import Staff
from koridor.directory.staff_queries import list_active_manager_ids
from koridor.notifications.service import send_notification

KINDS_BY_STATUS = {
    AssetStatus.IN_USE: AssetNotification.ASSET_IN_USE,
    AssetStatus.OUT_OF_USE: AssetNotification.ASSET_OUT_OF_USE,
    AssetStatus.RETIRED: AssetNotification.ASSET_RETIRED,
}


async def notify_status_change(session: Session, asset: AssetLabel, *, actor: Actor) -> None:
    """The asset's own managers lose or regain it."""
    send_notification(
        session,
        kind=KINDS_BY_STATUS[asset.status],
        actor_id=actor.id,
        record_id=asset.id,
        recipient_ids=await list_active_manager_ids(session, department_id=asset.department_id),
    )


async def list_responsible_manager_ids(
    session: Session, *, facility_id: UUID, department_id: UUID
) -> set[UUID]:
    """Return the active managers of the department and of the maintenance departments."""
    statement = (
        select(DepartmentManager.staff_id)
        .join(Department, Department.id == DepartmentManager.department_id)
        .join(Staff, Staff.id == DepartmentManager.staff_id)
        .where(Department.facility_id == facility_id, ~Department.is_archived, Staff.is_active)
        .where(Department.is_maintenance | (Department.id == department_id))
    )
    return set(await session.scalars(statement))
