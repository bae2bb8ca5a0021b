"""The tickets, plans and calibrations of assets, under row security."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import Subquery, func, select, union_all
from sqlalchemy.dialects.postgresql import distinct_on

from koridor.assets.models import Asset, AssetStatus
from koridor.assets.schemas import AssetLabel
from koridor.core.actor import Actor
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


def select_latest_calibrations(facility_id: UUID) -> Subquery:
    return (
        select(Calibration)
        .ext(distinct_on(Calibration.asset_id))
        .filter_by(facility_id=facility_id)
        .order_by(Calibration.asset_id, Calibration.recorded_at.desc())
        .subquery()
    )


def select_calibration_due_dates(facility_id: UUID) -> Subquery:
    """An asset is due at the earliest of its last result's end, an open ticket and a plan."""
    latest = select_latest_calibrations(facility_id).c
    # A failed calibration has no validity, so another is due at once.
    expiry_date = func.coalesce(latest.valid_until, latest.calibration_date)
    dates = union_all(
        select(latest.asset_id, expiry_date.label("due_date")),
        select(Ticket.asset_id, Ticket.due_date).where(
            Ticket.facility_id == facility_id, Ticket.is_open, Ticket.is_calibration
        ),
        select(MaintenancePlan.asset_id, MaintenancePlan.next_due).filter_by(
            facility_id=facility_id, is_active=True, is_calibration=True
        ),
    ).subquery()
    due_date = func.min(dates.c.due_date).label("due_date")
    return select(dates.c.asset_id, due_date).group_by(dates.c.asset_id).subquery()


async def list_due_calibrations(
    session: Session, *, actor: Actor, query: DueCalibrationQuery
) -> Page[DueCalibration]:
    """List what is overdue or due within DUE_PERIOD, the earliest first."""
    today = get_local_date((await get_facility(session, actor=actor)).zone_info)
    due_dates = select_calibration_due_dates(actor.facility_id)
    last_result = (
        select(Calibration.result)
        .filter_by(facility_id=actor.facility_id, asset_id=Asset.id)
        .order_by(Calibration.recorded_at.desc())
        .limit(1)
    )
    statement = (
        select_fields(Asset, AssetLabel)
        .add_columns(due_dates.c.due_date, last_result.scalar_subquery().label("last_result"))
        .join(due_dates, due_dates.c.asset_id == Asset.id)
        .where(Asset.status != AssetStatus.RETIRED, due_dates.c.due_date <= today + DUE_PERIOD)
    )
    if query.department_id is not None:
        statement = statement.where(Asset.department_id == query.department_id)
    rows, cursor = await fetch_row_page(
        session, statement, query=query, sort_columns=[due_dates.c.due_date, Asset.id]
    )
    return Page[DueCalibration](items=rows, next_cursor=cursor)


async def get_asset_maintenance(session: Session, *, asset_id: UUID) -> AssetMaintenance:
    asset = await get_record(session, Asset, asset_id)
    due_dates = select_calibration_due_dates(asset.facility_id).c
    totals = select(
        func.count().filter(Ticket.plan_id.is_(None)),
        func.coalesce(func.sum(Ticket.total_cost), 0),
        select(due_dates.due_date).where(due_dates.asset_id == asset_id).scalar_subquery(),
    ).where(Ticket.asset_id == asset_id)
    fault_count, total_cost, due_date = (await session.execute(totals)).one()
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
