from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from koridor.core.pagination import Page
from koridor.http.dependencies import ActorDep, SessionDep
from koridor.shifts import approval_service, copy_service, own_queries, queries, type_service
from koridor.shifts.schemas import (
    OwnShiftQuery,
    OwnWeek,
    PublishedShiftRead,
    ShiftWeekApproval,
    ShiftWeekCopy,
    ShiftWeekCopyResult,
    ShiftWeekKey,
    ShiftWeekRead,
    ShiftWeekReturn,
    StaffAvailability,
    StaffAvailabilityQuery,
)
from koridor.shifts.type_schemas import ShiftTypeQuery, ShiftTypeRead, ShiftTypeWrite

router = APIRouter(tags=["shifts"])


@router.get("/shifts/mine")
async def list_own_shifts(
    session: SessionDep, actor: ActorDep, query: Annotated[OwnShiftQuery, Query()]
) -> Page[PublishedShiftRead]:
    return await own_queries.list_own_shifts(session, actor=actor, query=query)


@router.get("/shifts/mine/weeks/{week_id}")
async def get_own_week(session: SessionDep, actor: ActorDep, week_id: UUID) -> OwnWeek:
    return await own_queries.get_own_week(session, actor=actor, week_id=week_id)


@router.get("/shift-types")
async def list_shift_types(
    session: SessionDep, query: Annotated[ShiftTypeQuery, Query()]
) -> list[ShiftTypeRead]:
    return await type_service.list_shift_types(session, department_id=query.department_id)


@router.put("/shift-types/{shift_type_id}")
async def save_shift_type(
    session: SessionDep, actor: ActorDep, shift_type_id: UUID, body: ShiftTypeWrite
) -> ShiftTypeRead:
    return await type_service.save_shift_type(
        session, actor=actor, shift_type_id=shift_type_id, values=body
    )


@router.get("/shift-weeks")
async def get_shift_week(
    session: SessionDep, actor: ActorDep, key: Annotated[ShiftWeekKey, Query()]
) -> ShiftWeekRead:
    return await queries.get_week_by_key(session, actor=actor, key=key)


@router.get("/shift-weeks/availability")
async def list_staff_availability(
    session: SessionDep, actor: ActorDep, query: Annotated[StaffAvailabilityQuery, Query()]
) -> list[StaffAvailability]:
    return await queries.list_availability_by_key(session, actor=actor, query=query)


@router.post("/shift-weeks/copy")
async def copy_shift_week(
    session: SessionDep, actor: ActorDep, body: ShiftWeekCopy
) -> ShiftWeekCopyResult:
    return await copy_service.copy_shift_week(session, actor=actor, copy=body)


@router.get("/shift-weeks/{week_id}")
async def get_shift_week_by_id(
    session: SessionDep, actor: ActorDep, week_id: UUID
) -> ShiftWeekRead:
    return await queries.get_week_by_id(session, actor=actor, week_id=week_id)


@router.post("/shift-weeks/{week_id}/submit")
async def submit_shift_week(session: SessionDep, actor: ActorDep, week_id: UUID) -> ShiftWeekRead:
    week = await approval_service.lock_week(session, week_id)
    return (await approval_service.submit_weeks(session, actor=actor, weeks=[week]))[0]


@router.post("/shift-weeks/{week_id}/approve")
async def approve_shift_week(
    session: SessionDep, actor: ActorDep, week_id: UUID, body: ShiftWeekApproval
) -> ShiftWeekRead:
    week = await approval_service.lock_week(session, week_id)
    [record] = await approval_service.approve_weeks(
        session,
        actor=actor,
        reviewed_versions={week: body.version},
        confirmations=body.confirmed_warnings,
    )
    return record


@router.post("/shift-weeks/{week_id}/return")
async def return_shift_week(
    session: SessionDep, actor: ActorDep, week_id: UUID, body: ShiftWeekReturn
) -> ShiftWeekRead:
    week = await approval_service.lock_week(session, week_id)
    [record] = await approval_service.return_weeks(
        session, actor=actor, reviewed_versions={week: body.version}, note=body.note
    )
    return record
