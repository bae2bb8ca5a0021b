from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from koridor.core.pagination import Page, PageQuery
from koridor.directory.staff_readers import require_admin_of
from koridor.http.dependencies import ActorDep, SessionDep
from koridor.maintenance import queries
from koridor.maintenance.outbox_schemas import TicketAssignment
from koridor.maintenance.reassignment import reassign_open_tickets
from koridor.maintenance.schemas import (
    AssetSuggestion,
    AssetSuggestionQuery,
    TicketEventQuery,
    TicketEventRead,
    TicketQuery,
    TicketRead,
)

router = APIRouter(prefix="/tickets", tags=["maintenance"])
staff_router = APIRouter(prefix="/staff", tags=["staff"])


@router.get("")
async def list_tickets(
    session: SessionDep, actor: ActorDep, query: Annotated[TicketQuery, Query()]
) -> Page[TicketRead]:
    return await queries.list_tickets(session, actor=actor, query=query)


@router.get("/offline-set")
async def list_offline_tickets(
    session: SessionDep, actor: ActorDep, query: Annotated[PageQuery, Query()]
) -> Page[TicketRead]:
    return await queries.list_offline_tickets(session, actor=actor, query=query)


@router.get("/events")
async def list_ticket_events(
    session: SessionDep, query: Annotated[TicketEventQuery, Query()]
) -> Page[TicketEventRead]:
    return await queries.list_ticket_events(session, query=query)


@router.get("/asset-suggestions")
async def list_asset_suggestions(
    session: SessionDep, query: Annotated[AssetSuggestionQuery, Query()]
) -> list[AssetSuggestion]:
    return await queries.list_asset_suggestions(session, query=query)


@router.get("/{ticket_id}")
async def get_ticket(session: SessionDep, ticket_id: UUID) -> TicketRead:
    return await queries.get_ticket(session, ticket_id=ticket_id)


@staff_router.post("/{staff_id}/reassign-tickets", status_code=204)
async def reassign_staff_tickets(
    session: SessionDep, actor: ActorDep, staff_id: UUID, body: TicketAssignment
) -> None:
    await require_admin_of(session, actor=actor, staff_id=staff_id)
    await reassign_open_tickets(
        session, actor=actor, from_staff_id=staff_id, to_staff_id=body.technician_id
    )
