from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from koridor.http.dependencies import ActorDep, SessionDep
from koridor.rosters import day_off_service, month_service, queries, settings_service
from koridor.rosters.schemas import (
    DayOffRequests,
    DayOffRequestsWrite,
    MonthQuery,
    OwnMonth,
    RosterApproval,
    RosterKey,
    RosterRead,
    RosterReturn,
    RosterSettingsValues,
    WeekVersions,
)
from koridor.shifts.schemas import ShiftWeekRead

router = APIRouter(prefix="/rosters", tags=["rosters"])


@router.get("")
async def get_roster(
    session: SessionDep, actor: ActorDep, key: Annotated[RosterKey, Query()]
) -> RosterRead:
    return await queries.get_roster(session, actor=actor, key=key)


@router.get("/mine")
async def get_own_month(
    session: SessionDep, actor: ActorDep, query: Annotated[MonthQuery, Query()]
) -> OwnMonth:
    return await queries.get_own_month(session, actor=actor, month_start=query.month_start)


@router.put("/mine/day-off-requests")
async def save_day_off_requests(
    session: SessionDep, actor: ActorDep, body: DayOffRequestsWrite
) -> DayOffRequests:
    return await day_off_service.save_day_off_requests(session, actor=actor, values=body)


@router.get("/settings/{department_id}")
async def get_roster_settings(session: SessionDep, department_id: UUID) -> RosterSettingsValues:
    return await settings_service.get_roster_settings(session, department_id=department_id)


@router.put("/settings/{department_id}")
async def save_roster_settings(
    session: SessionDep, actor: ActorDep, department_id: UUID, body: RosterSettingsValues
) -> RosterSettingsValues:
    return await settings_service.save_roster_settings(
        session, actor=actor, department_id=department_id, settings=body
    )


@router.post("/create-shifts")
async def create_month_shifts(
    session: SessionDep, actor: ActorDep, body: RosterKey
) -> list[ShiftWeekRead]:
    return await month_service.create_month_shifts(session, actor=actor, key=body)


@router.post("/submit")
async def submit_month(
    session: SessionDep, actor: ActorDep, body: RosterKey
) -> list[ShiftWeekRead]:
    return await month_service.submit_month(session, actor=actor, key=body)


@router.post("/approve")
async def approve_month(
    session: SessionDep, actor: ActorDep, body: RosterApproval
) -> list[ShiftWeekRead]:
    return await month_service.approve_month(session, actor=actor, approval=body)


@router.post("/return")
async def return_month(
    session: SessionDep, actor: ActorDep, body: RosterReturn
) -> list[ShiftWeekRead]:
    return await month_service.return_month(session, actor=actor, decision=body)


@router.post("/discard-revisions")
async def discard_revisions(
    session: SessionDep, actor: ActorDep, body: WeekVersions
) -> list[ShiftWeekRead]:
    return await month_service.discard_revisions(session, actor=actor, versions=body)
