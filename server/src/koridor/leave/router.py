from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from koridor.core.pagination import Page
from koridor.http.dependencies import ActorDep, SessionDep
from koridor.leave import detail_queries, ledger_service, queries, service
from koridor.leave.models import LeaveStatus
from koridor.leave.schemas import (
    LeaveAdjustmentCreate,
    LeaveBalance,
    LeaveDecision,
    LeaveLedgerRead,
    LeaveOfflineSet,
    LeaveRequestDetail,
    LeaveRequestQuery,
    LeaveRequestRead,
    LeaveShortening,
    OpeningBalanceUpdate,
    SickLeaveCreate,
)

router = APIRouter(prefix="/leave", tags=["leave"])


@router.get("/offline-set")
async def get_offline_leave(session: SessionDep, actor: ActorDep) -> LeaveOfflineSet:
    return await queries.get_offline_leave(session, actor=actor)


@router.get("/balances")
async def list_leave_balances(
    session: SessionDep, actor: ActorDep, staff_id: Annotated[UUID, Query(alias="staffId")]
) -> list[LeaveBalance]:
    return await queries.list_leave_balances(session, actor=actor, staff_id=staff_id)


@router.get("/requests")
async def list_leave_requests(
    session: SessionDep, actor: ActorDep, query: Annotated[LeaveRequestQuery, Query()]
) -> Page[LeaveRequestRead]:
    return await queries.list_leave_requests(session, actor=actor, query=query)


@router.get("/requests/{request_id}")
async def get_leave_request(
    session: SessionDep, actor: ActorDep, request_id: UUID
) -> LeaveRequestDetail:
    return await detail_queries.get_leave_request(session, actor=actor, request_id=request_id)


@router.post("/requests/{request_id}/approve")
async def approve_leave(
    session: SessionDep, actor: ActorDep, request_id: UUID, body: LeaveDecision
) -> LeaveRequestRead:
    return await service.decide_leave(
        session, actor=actor, request_id=request_id, status=LeaveStatus.APPROVED, note=body.note
    )


@router.post("/requests/{request_id}/reject")
async def reject_leave(
    session: SessionDep, actor: ActorDep, request_id: UUID, body: LeaveDecision
) -> LeaveRequestRead:
    return await service.decide_leave(
        session, actor=actor, request_id=request_id, status=LeaveStatus.REJECTED, note=body.note
    )


@router.post("/requests/{request_id}/cancel")
async def cancel_leave(
    session: SessionDep, actor: ActorDep, request_id: UUID, body: LeaveDecision
) -> LeaveRequestRead:
    return await service.decide_leave(
        session,
        actor=actor,
        request_id=request_id,
        status=LeaveStatus.CANCELLED,
        note=body.note,
    )


@router.post("/sick-leave", status_code=201)
async def record_sick_leave(
    session: SessionDep, actor: ActorDep, body: SickLeaveCreate
) -> LeaveRequestRead:
    return await service.record_sick_leave(session, actor=actor, values=body)


@router.post("/requests/{request_id}/shorten")
async def shorten_leave(
    session: SessionDep, actor: ActorDep, request_id: UUID, body: LeaveShortening
) -> LeaveRequestRead:
    return await service.shorten_leave(session, actor=actor, request_id=request_id, values=body)


@router.get("/ledger")
async def get_leave_ledger(
    session: SessionDep, actor: ActorDep, staff_id: Annotated[UUID, Query(alias="staffId")]
) -> LeaveLedgerRead:
    return await ledger_service.get_ledger(session, actor=actor, staff_id=staff_id)


@router.post("/adjustments", status_code=201)
async def adjust_leave_balance(
    session: SessionDep, actor: ActorDep, body: LeaveAdjustmentCreate
) -> LeaveLedgerRead:
    return await ledger_service.adjust_balance(session, actor=actor, values=body)


@router.put("/opening-balance")
async def set_opening_balance(
    session: SessionDep, actor: ActorDep, body: OpeningBalanceUpdate
) -> LeaveLedgerRead:
    return await ledger_service.set_opening_balance(session, actor=actor, values=body)
