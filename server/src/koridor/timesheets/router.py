from typing import Annotated

from fastapi import APIRouter, Query, Response

from koridor.http.dependencies import ActorDep, SessionDep
from koridor.timesheets import service
from koridor.timesheets.schemas import TimesheetQuery

router = APIRouter(prefix="/timesheets", tags=["timesheets"])

XLSX_MEDIA_TYPE = "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet"
XLSX_CONTENT = {XLSX_MEDIA_TYPE: {"schema": {"type": "string", "format": "binary"}}}


@router.get("/export", response_class=Response, responses={200: {"content": XLSX_CONTENT}})
async def export_timesheet(
    session: SessionDep, actor: ActorDep, query: Annotated[TimesheetQuery, Query()]
) -> Response:
    disposition = f"attachment; filename=puantaj-{query.year}-{query.month:02d}.xlsx"
    return Response(
        await service.export_timesheet(session, actor=actor, query=query),
        media_type=XLSX_MEDIA_TYPE,
        headers={"Content-Disposition": disposition},
    )
