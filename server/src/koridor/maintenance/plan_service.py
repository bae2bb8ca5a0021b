"""Plan edits. They need a connection, so they are REST routes and not outbox items."""

from functools import partial
from uuid import UUID

from koridor.core.actor import Actor, Role
from koridor.core.clock import get_current_time
from koridor.core.database import Session
from koridor.core.records import get_record
from koridor.maintenance.events import list_reader_rooms
from koridor.maintenance.jobs import process_plan
from koridor.maintenance.models import MaintenancePlan
from koridor.maintenance.plan_schemas import (
    MaintenancePlanCreate,
    MaintenancePlanRead,
    MaintenancePlanUpdate,
)
from koridor.realtime.events import invalidate_queries
from koridor.realtime.schemas import QueryTopic


async def create_plan(
    session: Session, *, actor: Actor, values: MaintenancePlanCreate
) -> MaintenancePlanRead:
    require_plan_editor(actor, values.department_id)
    plan = MaintenancePlan(facility_id=actor.facility_id, **values.model_dump(by_alias=False))
    session.add(plan)
    return await publish_plan(session, plan, previous_rooms=set())


async def update_plan(
    session: Session, *, actor: Actor, plan_id: UUID, values: MaintenancePlanUpdate
) -> MaintenancePlanRead:
    plan = await get_record(session, MaintenancePlan, plan_id, for_update=True)
    require_plan_editor(actor, values.department_id or plan.department_id)
    previous_rooms = list_reader_rooms(plan)
    for field, value in values.model_dump(by_alias=False, exclude_unset=True).items():
        setattr(plan, field, value)
    return await publish_plan(session, plan, previous_rooms=previous_rooms)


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


def require_plan_editor(actor: Actor, department_id: UUID) -> None:
    if Role.TECHNICIAN not in actor.roles:
        actor.require_manager_of(department_id)
