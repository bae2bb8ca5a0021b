from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from koridor.core.pagination import Page
from koridor.http.dependencies import ActorDep, SessionDep
from koridor.maintenance import asset_queries, target_service
from koridor.maintenance.asset_schemas import (
    AssetMaintenance,
    DueCalibration,
    DueCalibrationQuery,
    TicketTargets,
)

router = APIRouter(tags=["maintenance"])


@router.get("/assets/{asset_id}/maintenance")
async def get_asset_maintenance(session: SessionDep, asset_id: UUID) -> AssetMaintenance:
    return await asset_queries.get_asset_maintenance(session, asset_id=asset_id)


@router.get("/calibrations/due")
async def list_due_calibrations(
    session: SessionDep, actor: ActorDep, query: Annotated[DueCalibrationQuery, Query()]
) -> Page[DueCalibration]:
    return await asset_queries.list_due_calibrations(session, actor=actor, query=query)


@router.get("/ticket-targets")
async def get_ticket_targets(session: SessionDep, actor: ActorDep) -> TicketTargets:
    return await target_service.get_targets(session, actor=actor)


@router.put("/ticket-targets")
async def set_ticket_targets(
    session: SessionDep, actor: ActorDep, body: TicketTargets
) -> TicketTargets:
    return await target_service.set_targets(session, actor=actor, values=body)
