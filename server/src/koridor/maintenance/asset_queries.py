"""The tickets, plans and calibrations of assets, under row security."""

from datetime import date, timedelta
from functools import cache
from uuid import UUID

from sqlalchemy import Date, Label, Select, Subquery, bindparam, func, select, true, union_all

from koridor.assets.models import Asset, AssetStatus
from koridor.core.actor import Actor
from koridor.core.database import Session
from koridor.core.local_time import get_local_date
from koridor.core.pagination import Page, fetch_row_page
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


def select_due_dates() -> Subquery:
    """Select each `build_calibration_due_date` up to the parameter `last_date`, by index."""
    sources = (
        (Ticket, Ticket.due_date, IS_OPEN_CALIBRATION),
        (MaintenancePlan, MaintenancePlan.next_due, IS_ACTIVE_CALIBRATION),
        (Calibration, Calibration.expiry_date, Calibration.is_latest),
    )
    dates = union_all(
        *(
            select(model.asset_id, due_date.label("due_date")).where(
                model.facility_id == bindparam("facility_id"),
                condition,
                due_date <= bindparam("last_date"),
            )
            for model, due_date, condition in sources
        )
    ).subquery()
    earliest_date = func.min(dates.c.due_date).label("due_date")
    return (
        select(dates.c.asset_id.label("id"), earliest_date)
        .group_by(dates.c.asset_id)
        .order_by(earliest_date, dates.c.asset_id)
        .subquery()
    )


@cache
def select_due_calibrations() -> Subquery:
    due_dates = select_due_dates()
    last_result = select_latest_calibration().with_only_columns(Calibration.result)
    # The limit keeps this a lookup per row of the page. Row security hides its selectivity, so a
    # join would be planned for a handful of assets.
    asset = (
        select(Asset.department_id, Asset.name, Asset.asset_number, Asset.category)
        .add_columns(Asset.location, Asset.status, last_result.label("last_result"))
        .where(Asset.id == due_dates.c.id, Asset.status != AssetStatus.RETIRED)
        .limit(1)
        .lateral()
    )
    return select(due_dates, asset).join_from(due_dates, asset, true()).subquery()


async def list_due_calibrations(
    session: Session, *, actor: Actor, query: DueCalibrationQuery
) -> Page[DueCalibration]:
    """List what is overdue or due within DUE_PERIOD, the earliest first."""
    today = get_local_date((await get_facility(session, actor=actor)).zone_info)
    due_assets = select_due_calibrations()
    statement = select(due_assets)
    if query.department_id is not None:
        statement = statement.where(due_assets.c.department_id == query.department_id)
    rows, cursor = await fetch_row_page(
        session,
        statement.params(facility_id=actor.facility_id, last_date=today + DUE_PERIOD),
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
        CalibrationRead(
            id=calibration.id,
            ticket_id=calibration.ticket_id,
            result=calibration.result,
            report_number=calibration.report_number,
            calibration_date=calibration.calibration_date,
            valid_until=calibration.valid_until,
            certificate=file and serialize_file(session, file),
        )
        for calibration, file in rows
    ]
