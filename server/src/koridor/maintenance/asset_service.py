"""What a ticket does to its asset: its status and its calibrations."""

from datetime import date, datetime

from sqlalchemy import case, func, select, update

from koridor.assets.models import AssetStatus
from koridor.assets.notification_kinds import AssetNotification
from koridor.assets.notifications import list_responsible_manager_ids, notify_status_change
from koridor.assets.queries import get_label
from koridor.assets.schemas import AssetLabel
from koridor.assets.service import publish_assets
from koridor.core.actor import Actor
from koridor.core.database import Session
from koridor.core.errors import InvalidInputError
from koridor.directory.queries import get_facility
from koridor.files.models import FileOwnerKind
from koridor.files.service import attach_file
from koridor.maintenance.errors import MaintenanceErrorCode
from koridor.maintenance.models import Calibration, CalibrationResult, MaintenancePlan, Ticket
from koridor.maintenance.outbox_schemas import CalibrationCreate, TicketStatusItem
from koridor.notifications.service import send_notification

KINDS_BY_RESULT = {
    CalibrationResult.FAILED: AssetNotification.ASSET_CALIBRATION_FAILED,
    CalibrationResult.RESTRICTED: AssetNotification.ASSET_CALIBRATION_RESTRICTED,
}


async def set_asset_status(
    session: Session, ticket: Ticket, *, is_in_use: bool, actor: Actor, decided_at: datetime
) -> AssetLabel | None:
    """Return the asset if its status changed."""
    if ticket.asset_id is None:
        return None
    statement = select(func.set_ticket_asset_status(ticket.id, is_in_use, decided_at))
    if not await session.scalar(statement):
        return None
    asset = await get_label(session, ticket.asset_id)
    publish_assets(session, actor, asset.department_id)
    return asset


async def apply_resolution(
    session: Session, ticket: Ticket, *, actor: Actor, item: TicketStatusItem
) -> None:
    if ticket.asset_id is None:
        return
    is_in_use, calibration = item.payload.is_asset_in_use, item.payload.calibration
    if ticket.is_calibration:
        asset = await get_label(session, ticket.asset_id)
        if calibration is not None:
            await record_calibration(session, ticket, asset, calibration, actor, item.updated_at)
        elif asset.status != AssetStatus.RETIRED:
            raise InvalidInputError(
                MaintenanceErrorCode.CALIBRATION_REQUIRED,
                f"resolving ticket {ticket.id} requires calibration",
                field="calibration",
            )
    has_failed = ticket.is_calibration and calibration is not None and calibration.has_failed
    if has_failed:
        is_in_use = False
    if is_in_use is not None:
        changed_asset = await set_asset_status(
            session, ticket, is_in_use=is_in_use, actor=actor, decided_at=item.updated_at
        )
        if changed_asset is not None and not has_failed:
            await notify_status_change(session, changed_asset, actor=actor)


async def record_calibration(
    session: Session,
    ticket: Ticket,
    asset: AssetLabel,
    values: CalibrationCreate,
    actor: Actor,
    recorded_at: datetime,
) -> None:
    time_zone = (await get_facility(session, actor=actor)).zone_info
    validate_calibration_dates(values, today=recorded_at.astimezone(time_zone).date())
    if values.certificate_file_id is not None:
        await attach_file(
            session,
            actor=actor,
            file_id=values.certificate_file_id,
            owner_kind=FileOwnerKind.TICKET,
            owner_id=ticket.id,
        )
    valid_until = None if values.has_failed else values.valid_until
    session.add(
        Calibration(
            facility_id=ticket.facility_id,
            asset_id=asset.id,
            ticket_id=ticket.id,
            recorded_at=recorded_at,
            **values.model_dump(by_alias=False) | {"valid_until": valid_until},
        )
    )
    if valid_until is not None:
        await limit_next_due_date(session, ticket, valid_until)
    if kind := KINDS_BY_RESULT.get(values.result):
        manager_ids = await list_responsible_manager_ids(
            session, facility_id=ticket.facility_id, department_id=asset.department_id
        )
        send_notification(
            session, kind=kind, actor_id=actor.id, record_id=asset.id, recipient_ids=manager_ids
        )
    publish_assets(session, actor, asset.department_id)


def validate_calibration_dates(values: CalibrationCreate, *, today: date) -> None:
    if values.calibration_date > today:
        raise InvalidInputError(
            MaintenanceErrorCode.CALIBRATION_IN_FUTURE,
            f"calibrationDate ({values.calibration_date}) must not be after {today}",
            field="calibrationDate",
        )
    if not values.has_failed and (values.valid_until or date.min) <= values.calibration_date:
        raise InvalidInputError(
            MaintenanceErrorCode.VALIDITY_TOO_EARLY,
            f"validUntil ({values.valid_until}) must be after {values.calibration_date}",
            field="validUntil",
        )


async def limit_next_due_date(session: Session, ticket: Ticket, valid_until: date) -> None:
    """The next calibration is due no later than the day on which this one expires."""
    day_of_month = case((MaintenancePlan.interval_months.is_not(None), valid_until.day))
    await session.execute(
        update(MaintenancePlan)
        .where(MaintenancePlan.id == ticket.plan_id, MaintenancePlan.next_due > valid_until)
        .values(next_due=valid_until, day_of_month=day_of_month)
    )
