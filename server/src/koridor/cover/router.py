from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from koridor.core.pagination import Page, PageQuery
from koridor.cover import approval_service, leave_cover, offer_service, queries, service
from koridor.cover.schemas import (
    CoverAcceptance,
    CoverAssignmentKey,
    CoverCandidate,
    CoverOfferKey,
    CoverOfferWrite,
    CoverOptions,
    CoverRequestCreate,
    CoverRequestDetail,
    CoverRequestRead,
    LeaveCoverCreate,
    OpenedCover,
    SickCallQuery,
    SickCallShift,
)
from koridor.http.dependencies import ActorDep, SessionDep
from koridor.leave.schemas import SickLeaveCreate

router = APIRouter(prefix="/cover-requests", tags=["cover"])
leave_router = APIRouter(tags=["cover"])


@router.get("")
async def list_cover_requests(
    session: SessionDep, actor: ActorDep, query: Annotated[PageQuery, Query()]
) -> Page[CoverRequestDetail]:
    return await queries.list_cover_requests(session, actor=actor, query=query)


@router.post("", status_code=201)
async def create_cover_request(
    session: SessionDep, actor: ActorDep, body: CoverRequestCreate
) -> CoverRequestRead:
    request = await service.create_cover_request(session, actor=actor, values=body)
    return CoverRequestRead.model_validate(request)


@router.get("/options")
async def get_cover_options(
    session: SessionDep, actor: ActorDep, query: Annotated[CoverAssignmentKey, Query()]
) -> CoverOptions:
    return await service.get_cover_options(session, actor=actor, key=query)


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


@router.put("/{request_id}/offer", status_code=204)
async def offer_cover(
    session: SessionDep, actor: ActorDep, request_id: UUID, body: CoverOfferWrite
) -> None:
    await offer_service.offer_cover(
        session, actor=actor, request_id=request_id, return_shift_id=body.return_shift_id
    )


@router.delete("/{request_id}/offer", status_code=204)
async def withdraw_cover_offer(session: SessionDep, actor: ActorDep, request_id: UUID) -> None:
    await offer_service.withdraw_cover_offer(session, actor=actor, request_id=request_id)


@router.post("/{request_id}/agree", status_code=204)
async def agree_to_swap(
    session: SessionDep, actor: ActorDep, request_id: UUID, body: CoverOfferKey
) -> None:
    await offer_service.agree_to_swap(session, actor=actor, request_id=request_id, key=body)


@router.post("/{request_id}/reject", status_code=204)
async def reject_cover_offer(
    session: SessionDep, actor: ActorDep, request_id: UUID, body: CoverOfferKey
) -> None:
    await offer_service.reject_cover_offer(session, actor=actor, request_id=request_id, key=body)


@router.post("/{request_id}/accept", status_code=204)
async def accept_cover_offer(
    session: SessionDep, actor: ActorDep, request_id: UUID, body: CoverAcceptance
) -> None:
    await approval_service.accept_cover_offer(
        session, actor=actor, request_id=request_id, acceptance=body
    )


@router.post("/{request_id}/decline", status_code=204)
async def decline_cover_request(session: SessionDep, actor: ActorDep, request_id: UUID) -> None:
    await service.decline_cover_request(session, actor=actor, request_id=request_id)


@router.post("/{request_id}/cancel", status_code=204)
async def cancel_cover_request(session: SessionDep, actor: ActorDep, request_id: UUID) -> None:
    await service.cancel_cover_request(session, actor=actor, request_id=request_id)


@leave_router.get("/sick-calls/shifts")
async def list_sick_call_shifts(
    session: SessionDep, actor: ActorDep, query: Annotated[SickCallQuery, Query()]
) -> list[SickCallShift]:
    return await leave_cover.list_sick_call_shifts(session, actor=actor, query=query)


@leave_router.post("/sick-calls", status_code=201)
async def record_sick_call(
    session: SessionDep, actor: ActorDep, body: SickLeaveCreate
) -> OpenedCover:
    request_ids = await leave_cover.record_sick_call(session, actor=actor, values=body)
    return OpenedCover(request_ids=request_ids)


@leave_router.post("/leave/requests/{request_id}/cover", status_code=201)
async def open_leave_cover(
    session: SessionDep, actor: ActorDep, request_id: UUID, body: LeaveCoverCreate
) -> OpenedCover:
    request_ids = await leave_cover.open_leave_cover(
        session, actor=actor, leave_id=request_id, idempotency_key=body.id
    )
    return OpenedCover(request_ids=request_ids)
