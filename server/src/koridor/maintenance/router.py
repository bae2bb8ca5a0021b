from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from koridor.core.pagination import Page, PageQuery
from koridor.http.dependencies import ActorDep, SessionDep
from koridor.maintenance import queries
from koridor.maintenance.schemas import (
    AssetSuggestion,
    AssetSuggestionQuery,
    TicketEventQuery,
    TicketEventRead,
    TicketQuery,
    TicketRead,
)

router = APIRouter(prefix="/tickets", tags=["maintenance"])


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
