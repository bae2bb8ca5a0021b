from typing import Annotated

from fastapi import APIRouter, Query, Response

from koridor.http.dependencies import ActorDep, ClaimsDep, ContextDep, SessionDep
from koridor.http.downloads import XLSX_MIME_TYPE, create_download_response, describe_download
from koridor.timesheets import correction_service, export_service, queries
from koridor.timesheets.schemas import (
    StaffMonthQuery,
    StaffMonthRead,
    TimesheetExportQuery,
    TimesheetQuery,
    TimesheetRowRead,
    WorkedHoursCreate,
)

router = APIRouter(prefix="/timesheets", tags=["timesheets"])


@router.get("")
async def list_timesheet_rows(
    session: SessionDep, actor: ActorDep, query: Annotated[TimesheetQuery, Query()]
) -> list[TimesheetRowRead]:
    return await queries.list_timesheet_rows(session, actor=actor, query=query)


@router.get("/staff-month")
async def get_staff_month(
    session: SessionDep, actor: ActorDep, query: Annotated[StaffMonthQuery, Query()]
) -> StaffMonthRead:
    return await queries.get_staff_month(session, actor=actor, query=query)


@router.post("/corrections", status_code=204)
async def correct_worked_hours(
    session: SessionDep, actor: ActorDep, body: WorkedHoursCreate
) -> None:
    await correction_service.correct_worked_hours(session, actor=actor, values=body)


@router.get("/export", response_class=Response, responses=describe_download(XLSX_MIME_TYPE))
async def export_timesheet(
    context: ContextDep, claims: ClaimsDep, query: Annotated[TimesheetExportQuery, Query()]
) -> Response:
    content = await export_service.export_timesheet(context, claims=claims, query=query)
    file_name = f"puantaj-{query.year}-{query.month:02d}.xlsx"
    return create_download_response(content, mime_type=XLSX_MIME_TYPE, file_name=file_name)
