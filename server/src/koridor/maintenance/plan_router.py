from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from koridor.core.pagination import Page
from koridor.http.dependencies import ActorDep, SessionDep
from koridor.maintenance import plan_queries, plan_service
from koridor.maintenance.plan_schemas import (
    MaintenanceCalendarQuery,
    MaintenanceOccurrence,
    MaintenancePlanCreate,
    MaintenancePlanQuery,
    MaintenancePlanRead,
    MaintenancePlanUpdate,
)

router = APIRouter(prefix="/maintenance-plans", tags=["maintenance"])


@router.get("")
async def list_maintenance_plans(
    session: SessionDep, actor: ActorDep, query: Annotated[MaintenancePlanQuery, Query()]
) -> Page[MaintenancePlanRead]:
    return await plan_queries.list_plans(session, actor=actor, query=query)


@router.post("", status_code=201)
async def create_maintenance_plan(
    session: SessionDep, actor: ActorDep, body: MaintenancePlanCreate
) -> MaintenancePlanRead:
    return await plan_service.create_plan(session, actor=actor, values=body)


@router.get("/occurrences")
async def list_maintenance_occurrences(
    session: SessionDep, actor: ActorDep, query: Annotated[MaintenanceCalendarQuery, Query()]
) -> list[MaintenanceOccurrence]:
    return await plan_queries.list_occurrences(session, actor=actor, query=query)


@router.get("/{plan_id}")
async def get_maintenance_plan(session: SessionDep, plan_id: UUID) -> MaintenancePlanRead:
    return await plan_queries.get_plan(session, plan_id=plan_id)


@router.patch("/{plan_id}")
async def update_maintenance_plan(
    session: SessionDep, actor: ActorDep, plan_id: UUID, body: MaintenancePlanUpdate
) -> MaintenancePlanRead:
    return await plan_service.update_plan(session, actor=actor, plan_id=plan_id, values=body)


@router.delete("/{plan_id}", status_code=204)
async def delete_maintenance_plan(session: SessionDep, plan_id: UUID) -> None:
    await plan_service.delete_plan(session, plan_id=plan_id)
