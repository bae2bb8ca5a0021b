from uuid import UUID

from sqlalchemy import bindparam, func, select

from koridor.assets.models import Asset, AssetStatus
from koridor.assets.notification_kinds import AssetNotification
from koridor.assets.schemas import AssetLabel
from koridor.core.actor import Actor
from koridor.core.conditions import match_any_id
from koridor.core.database import Session
from koridor.core.prepared_query import PreparedQuery
from koridor.directory.models import Department, DepartmentManager
from koridor.directory.staff_models import Staff
from koridor.directory.staff_queries import list_active_manager_ids
from koridor.notifications.service import merge_notifications, send_notification

KINDS_BY_STATUS = {
    AssetStatus.IN_USE: AssetNotification.ASSET_IN_USE,
    AssetStatus.OUT_OF_USE: AssetNotification.ASSET_OUT_OF_USE,
    AssetStatus.RETIRED: AssetNotification.ASSET_RETIRED,
}
SELECT_RESPONSIBLE_MANAGER_IDS = PreparedQuery(
    select(DepartmentManager.staff_id)
    .join(Department, Department.id == DepartmentManager.department_id)
    .join(Staff, Staff.id == DepartmentManager.staff_id)
    .where(Department.facility_id == bindparam("facility_id"))
    .where(~Department.is_archived, Staff.is_active)
    .where(Department.is_maintenance | (Department.id == bindparam("department_id")))
)


async def notify_status_change(session: Session, asset: AssetLabel, *, actor: Actor) -> None:
    """The asset's own managers lose or regain it."""
    send_notification(
        session,
        kind=KINDS_BY_STATUS[asset.status],
        actor_id=actor.id,
        record_id=asset.id,
        recipient_ids=await list_active_manager_ids(session, department_id=asset.department_id),
    )


async def notify_status_changes(session: Session, asset_ids: list[UUID], *, actor: Actor) -> None:
    """Like `notify_status_change`, with one entry for each manager."""
    kinds = list(KINDS_BY_STATUS.values())
    merge_notifications(session, kinds=kinds, into=AssetNotification.ASSET_STATUSES_CHANGED)
    statement = (
        select(Asset.id, Asset.status, func.array_agg(DepartmentManager.staff_id))
        .join(DepartmentManager, DepartmentManager.department_id == Asset.department_id)
        .where(match_any_id(Asset.id, asset_ids))
        .group_by(Asset.id)
    )
    for asset_id, status, manager_ids in await session.execute(statement):
        send_notification(
            session,
            kind=KINDS_BY_STATUS[status],
            actor_id=actor.id,
            record_id=asset_id,
            recipient_ids=manager_ids,
        )


async def list_responsible_manager_ids(
    session: Session, *, facility_id: UUID, department_id: UUID
) -> set[UUID]:
    """Return the active managers of the department and of the maintenance departments."""
    rows = await session.fetch_rows(
        SELECT_RESPONSIBLE_MANAGER_IDS, facility_id=facility_id, department_id=department_id
    )
    return {row["staff_id"] for row in rows}
