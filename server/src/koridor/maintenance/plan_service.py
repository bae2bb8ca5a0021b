"""Plan edits. They need a connection, so they are REST routes and not outbox items."""

from functools import partial
from uuid import UUID

from koridor.assets.access import require_asset_editor
from koridor.assets.errors import AssetErrorCode
from koridor.assets.models import AssetStatus
from koridor.assets.queries import get_label
from koridor.core.actor import Actor
from koridor.core.clock import get_current_time
from koridor.core.database import Session
from koridor.core.errors import CoreErrorCode, InvalidInputError
from koridor.core.records import acquire_advisory_lock, find_record, get_record
from koridor.maintenance.errors import MaintenanceErrorCode
from koridor.maintenance.events import list_reader_rooms
from koridor.maintenance.jobs import process_plan
from koridor.maintenance.models import MaintenancePlan
from koridor.maintenance.plan_queries import get_undeleted_plan
from koridor.maintenance.plan_schemas import (
    MaintenancePlanCreate,
    MaintenancePlanRead,
    MaintenancePlanUpdate,
)
from koridor.realtime.events import invalidate_queries
from koridor.realtime.schemas import QueryTopic

SHORTEST_MONTH_DAY_COUNT = 28


async def create_plan(
    session: Session, *, actor: Actor, values: MaintenancePlanCreate
) -> MaintenancePlanRead:
    require_asset_editor(actor, values.department_id)
    await acquire_advisory_lock(session, f"maintenance_plans:{values.id}")
    if first_plan := await find_record(session, MaintenancePlan, values.id):
        return MaintenancePlanRead.model_validate(first_plan)
    fields = values.model_dump(by_alias=False)
    plan = MaintenancePlan(facility_id=actor.facility_id, is_active=True, **fields)
    await validate_plan(session, actor, plan, is_date_new=True)
    session.add(plan)
    return await publish_plan(session, plan, previous_rooms=set())


async def update_plan(
    session: Session, *, actor: Actor, plan_id: UUID, values: MaintenancePlanUpdate
) -> MaintenancePlanRead:
    plan = await get_undeleted_plan(session, plan_id, for_update=True)
    previous_rooms, previous_due_date = list_reader_rooms(plan), plan.next_due
    changes = values.model_dump(by_alias=False, exclude_unset=True)
    # One unit of the interval replaces the other.
    if values.interval_days or values.interval_months:
        changes = {"interval_days": None, "interval_months": None} | changes
    for field, value in changes.items():
        setattr(plan, field, value)
    with session.no_autoflush:
        await validate_plan(session, actor, plan, is_date_new=plan.next_due != previous_due_date)
    return await publish_plan(session, plan, previous_rooms=previous_rooms)


async def delete_plan(session: Session, *, plan_id: UUID) -> None:
    """The plan's tickets stay. Deleting it again succeeds, so that the request can be repeated."""
    plan = await get_record(session, MaintenancePlan, plan_id, for_update=True)
    plan.is_active, plan.is_deleted = False, True
    await publish_plan(session, plan, previous_rooms=set())


async def validate_plan(
    session: Session, actor: Actor, plan: MaintenancePlan, *, is_date_new: bool
) -> None:
    """Check the fields that depend on each other, and set those that follow from others."""
    validate_schedule(plan)
    if plan.interval_months is None:
        plan.day_of_month = None
    elif is_date_new or plan.day_of_month is None:
        plan.day_of_month = plan.next_due.day
    if plan.asset_id is not None:
        asset = await get_label(session, plan.asset_id)
        plan.department_id = asset.department_id
        if plan.is_active and asset.status == AssetStatus.RETIRED:
            raise InvalidInputError(
                AssetErrorCode.ASSET_RETIRED, f"asset {asset.id} is retired", field="assetId"
            )
    elif plan.is_calibration:
        raise InvalidInputError(
            MaintenanceErrorCode.ASSET_REQUIRED, "isCalibration requires assetId", field="assetId"
        )
    require_asset_editor(actor, plan.department_id)


def validate_schedule(plan: MaintenancePlan) -> None:
    if (plan.interval_days is None) == (plan.interval_months is None):
        raise InvalidInputError(
            CoreErrorCode.INVALID_INPUT,
            "exactly one of intervalDays and intervalMonths must be set",
            field="intervalDays",
        )
    if None in (plan.next_due, plan.lead_days):
        raise InvalidInputError(CoreErrorCode.INVALID_INPUT, "nextDue and leadDays cannot be null")
    day_count = plan.interval_days or SHORTEST_MONTH_DAY_COUNT * (plan.interval_months or 0)
    if plan.lead_days >= day_count:
        raise InvalidInputError(
            MaintenanceErrorCode.LEAD_TIME_TOO_LONG,
            f"leadDays ({plan.lead_days}) must be less than the interval of {day_count} days",
            field="leadDays",
            maxDays=day_count - 1,
        )


async def publish_plan(
    session: Session, plan: MaintenancePlan, *, previous_rooms: set[str]
) -> MaintenancePlanRead:
    await session.flush()
    invalidate_queries(session, QueryTopic.PLANS, rooms=previous_rooms | list_reader_rooms(plan))
    # A plan that is already due gets its ticket without waiting for the next scheduled run.
    session.start_after_commit(
        partial(process_plan, session.context, plan_id=plan.id, now=get_current_time())
    )
    return MaintenancePlanRead.model_validate(plan)
