"""The tickets, plans and calibrations of assets, under row security."""

from datetime import date, timedelta
from uuid import UUID

from sqlalchemy import CompoundSelect, Date, Label, Select, func, select, union

from koridor.assets.models import Asset, AssetStatus
from koridor.assets.schemas import AssetLabel
from koridor.core.actor import Actor
from koridor.core.conditions import match_any_id
from koridor.core.database import Session
from koridor.core.local_time import get_local_date
from koridor.core.pagination import Page, fetch_row_page, select_fields
from koridor.core.records import get_record
from koridor.directory.queries import get_facility
from koridor.files.models import File
from koridor.files.service import serialize_file
from koridor.maintenance.asset_schemas import (
    AssetMaintenance,
    CalibrationRead,
    DueCalibration,
    DueCalibrationQuery,
)
from koridor.maintenance.models import Calibration, MaintenancePlan, Ticket

DUE_PERIOD = timedelta(days=30)
MAX_ROW_COUNT = 50
IS_OPEN_CALIBRATION = Ticket.is_open & Ticket.is_calibration
IS_ACTIVE_CALIBRATION = MaintenancePlan.is_active & MaintenancePlan.is_calibration


def select_latest_calibration() -> Select[Calibration]:
    """Select the latest calibration of the enclosing statement's asset."""
    return (
        select(Calibration)
        .where(Calibration.asset_id == Asset.id, Calibration.is_latest)
        .correlate(Asset)
    )


def build_calibration_due_date() -> Label[date]:
    """An asset is due at the earliest of its last result's end, an open ticket and a plan.

    The value is null for an asset that has none of these.
    """
    dates = (
        select_latest_calibration().with_only_columns(Calibration.expiry_date),
        select(func.min(Ticket.due_date)).where(Ticket.asset_id == Asset.id, IS_OPEN_CALIBRATION),
        select(func.min(MaintenancePlan.next_due)).where(
            MaintenancePlan.asset_id == Asset.id, IS_ACTIVE_CALIBRATION
        ),
    )
    return func.least(*(row.scalar_subquery() for row in dates), type_=Date).label("due_date")


def select_due_asset_ids(facility_id: UUID, last_date: date) -> CompoundSelect[UUID | None]:
    """Select the assets whose `build_calibration_due_date` is at most `last_date`, by index."""
    return union(
        select(Ticket.asset_id).where(
            Ticket.facility_id == facility_id, IS_OPEN_CALIBRATION, Ticket.due_date <= last_date
        ),
        select(MaintenancePlan.asset_id).where(
            MaintenancePlan.facility_id == facility_id,
            IS_ACTIVE_CALIBRATION,
            MaintenancePlan.next_due <= last_date,
        ),
        select(Calibration.asset_id).where(
            Calibration.facility_id == facility_id,
            Calibration.is_latest,
            Calibration.expiry_date <= last_date,
        ),
    )


async def list_due_calibrations(
    session: Session, *, actor: Actor, query: DueCalibrationQuery
) -> Page[DueCalibration]:
    """List what is overdue or due within DUE_PERIOD, the earliest first."""
    today = get_local_date((await get_facility(session, actor=actor)).zone_info)
    # Row security hides its selectivity, so a join would be planned for a handful of assets.
    asset_ids = await session.scalars(select_due_asset_ids(actor.facility_id, today + DUE_PERIOD))
    last_result = select_latest_calibration().with_only_columns(Calibration.result)
    statement = (
        select_fields(Asset, AssetLabel)
        .add_columns(
            build_calibration_due_date(), last_result.scalar_subquery().label("last_result")
        )
        .where(match_any_id(Asset.id, filter(None, asset_ids)), Asset.status != AssetStatus.RETIRED)
    )
    if query.department_id is not None:
        statement = statement.where(Asset.department_id == query.department_id)
    due_assets = statement.subquery()
    rows, cursor = await fetch_row_page(
        session,
        select(due_assets),
        query=query,
        sort_columns=[due_assets.c.due_date, due_assets.c.id],
    )
    return Page[DueCalibration](items=rows, next_cursor=cursor)


async def get_asset_maintenance(session: Session, *, asset_id: UUID) -> AssetMaintenance:
    asset = await get_record(session, Asset, asset_id)
    totals = select(
        func.count().filter(Ticket.plan_id.is_(None)),
        func.coalesce(func.sum(Ticket.total_cost), 0),
    ).where(Ticket.asset_id == asset_id)
    fault_count, total_cost = (await session.execute(totals)).one()
    due_date = await session.scalar(
        select(build_calibration_due_date()).select_from(Asset).where(Asset.id == asset_id)
    )
    plans = await session.scalars(
        select(MaintenancePlan)
        .filter_by(asset_id=asset_id, is_deleted=False)
        .order_by(MaintenancePlan.next_due)
        .limit(MAX_ROW_COUNT)
    )
    return AssetMaintenance(
        fault_count=fault_count,
        total_cost=total_cost,
        plans=plans.all(),
        calibrations=await list_calibrations(session, asset),
        calibration_due_date=None if asset.status == AssetStatus.RETIRED else due_date,
    )


async def list_calibrations(session: Session, asset: Asset) -> list[CalibrationRead]:
    rows = await session.execute(
        select(Calibration, File)
        .where(Calibration.facility_id == asset.facility_id, Calibration.asset_id == asset.id)
        .outerjoin(File, File.id == Calibration.certificate_file_id)
        .order_by(Calibration.recorded_at.desc())
        .limit(MAX_ROW_COUNT)
    )
    return [
        CalibrationRead.model_validate(
            vars(calibration) | {"certificate": file and serialize_file(session, file)}
        )
        for calibration, file in rows
    ]
