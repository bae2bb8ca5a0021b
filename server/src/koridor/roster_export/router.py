from collections.abc import Callable
from typing import Annotated

from fastapi import APIRouter, Query, Response

from koridor.core.access import open_read_session
from koridor.core.context import AppContext
from koridor.core.tokens import AccessClaims
from koridor.http.dependencies import ClaimsDep, ContextDep
from koridor.http.downloads import XLSX_MIME_TYPE, create_download_response, describe_download
from koridor.roster_export.pdf import render_roster_pdf
from koridor.roster_export.schemas import RosterExportQuery
from koridor.roster_export.sheet import RosterSheet
from koridor.roster_export.sheet_builder import load_sheet
from koridor.roster_export.workbook import encode_roster_workbook

PDF_MIME_TYPE = "application/pdf"

router = APIRouter(prefix="/rosters", tags=["rosters"])


async def render_roster(
    context: AppContext,
    claims: AccessClaims,
    query: RosterExportQuery,
    render_sheet: Callable[[RosterSheet], bytes],
) -> bytes:
    async with open_read_session(context, claims) as (session, actor):
        sheet = await load_sheet(session, actor=actor, query=query)
    return await context.executors.exports.run_job(render_sheet, sheet)


@router.get("/pdf", response_class=Response, responses=describe_download(PDF_MIME_TYPE))
async def export_roster_pdf(
    context: ContextDep, claims: ClaimsDep, query: Annotated[RosterExportQuery, Query()]
) -> Response:
    content = await render_roster(context, claims, query, render_roster_pdf)
    file_name = f"nobet-listesi-{query.month_start:%Y-%m}.pdf"
    return create_download_response(content, mime_type=PDF_MIME_TYPE, file_name=file_name)


@router.get("/workbook", response_class=Response, responses=describe_download(XLSX_MIME_TYPE))
async def export_roster_workbook(
    context: ContextDep, claims: ClaimsDep, query: Annotated[RosterExportQuery, Query()]
) -> Response:
    content = await render_roster(context, claims, query, encode_roster_workbook)
    file_name = f"nobet-listesi-{query.month_start:%Y-%m}.xlsx"
    return create_download_response(content, mime_type=XLSX_MIME_TYPE, file_name=file_name)
