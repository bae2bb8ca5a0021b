from typing import Annotated

from fastapi import APIRouter, Query, Response

from koridor.http.dependencies import ActorDep, SessionDep
from koridor.http.downloads import XLSX_MIME_TYPE, create_download_response, describe_download
from koridor.timesheets import service
from koridor.timesheets.schemas import TimesheetQuery

router = APIRouter(prefix="/timesheets", tags=["timesheets"])


@router.get("/export", response_class=Response, responses=describe_download(XLSX_MIME_TYPE))
async def export_timesheet(
    session: SessionDep, actor: ActorDep, query: Annotated[TimesheetQuery, Query()]
) -> Response:
    content = await service.export_timesheet(session, actor=actor, query=query)
    file_name = f"puantaj-{query.year}-{query.month:02d}.xlsx"
    return create_download_response(content, mime_type=XLSX_MIME_TYPE, file_name=file_name)
