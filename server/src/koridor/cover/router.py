from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from koridor.core.pagination import Page, PageQuery
from koridor.cover import queries, service
from koridor.cover.schemas import (
    CoverAcceptance,
    CoverCandidate,
    CoverRequestCreate,
    CoverRequestDetail,
)
from koridor.http.dependencies import ActorDep, SessionDep

router = APIRouter(prefix="/cover-requests", tags=["cover"])


@router.get("")
async def list_cover_requests(
    session: SessionDep, actor: ActorDep, query: Annotated[PageQuery, Query()]
) -> Page[CoverRequestDetail]:
    return await queries.list_cover_requests(session, actor=actor, query=query)


@router.post("", status_code=201)
async def create_cover_request(
    session: SessionDep, actor: ActorDep, body: CoverRequestCreate
) -> CoverRequestDetail:
    return await service.create_cover_request(
        session, actor=actor, shift_id=body.shift_id, staff_id=body.staff_id
    )


@router.get("/{request_id}")
async def get_cover_request(
    session: SessionDep, actor: ActorDep, request_id: UUID
) -> CoverRequestDetail:
    return await queries.get_cover_request(session, actor=actor, request_id=request_id)


@router.get("/{request_id}/candidates")
async def list_cover_candidates(
    session: SessionDep, actor: ActorDep, request_id: UUID
) -> list[CoverCandidate]:
    return await queries.list_cover_candidates(session, actor=actor, request_id=request_id)


@router.put("/{request_id}/offer")
async def offer_cover(session: SessionDep, actor: ActorDep, request_id: UUID) -> CoverRequestDetail:
    return await service.offer_cover(session, actor=actor, request_id=request_id)


@router.delete("/{request_id}/offer")
async def withdraw_cover_offer(
    session: SessionDep, actor: ActorDep, request_id: UUID
) -> CoverRequestDetail:
    return await service.withdraw_cover_offer(session, actor=actor, request_id=request_id)


@router.post("/{request_id}/accept")
async def accept_cover_offer(
    session: SessionDep, actor: ActorDep, request_id: UUID, body: CoverAcceptance
) -> CoverRequestDetail:
    return await service.accept_cover_offer(
        session, actor=actor, request_id=request_id, acceptance=body
    )


@router.post("/{request_id}/cancel")
async def cancel_cover_request(
    session: SessionDep, actor: ActorDep, request_id: UUID
) -> CoverRequestDetail:
    return await service.cancel_cover_request(session, actor=actor, request_id=request_id)
