from typing import Annotated

from fastapi import APIRouter, Query, Response

from koridor.http.dependencies import ActorDep, TransactionDep
from koridor.http.downloads import create_download_response, describe_download
from koridor.reports import (
    efficiency_queries,
    export_service,
    shift_queries,
    task_queries,
)
from koridor.reports.schemas import (
    EfficiencyReport,
    ReportExportQuery,
    ReportQuery,
    ShiftFillReport,
    TaskPerformance,
    TaskPerformanceQuery,
    TaskReport,
)
from koridor.reports.scope import resolve_report_scope

router = APIRouter(prefix="/reports", tags=["reports"])

ReportQueryDep = Annotated[ReportQuery, Query()]
CSV_MIME_TYPE = "text/csv"


@router.get("/tasks")
async def get_task_report(
    session: TransactionDep, actor: ActorDep, query: ReportQueryDep
) -> TaskReport:
    scope = await resolve_report_scope(session, actor=actor, query=query)
    return await task_queries.get_task_report(session, scope=scope)


@router.get("/task-performance")
async def list_task_performance(
    session: TransactionDep, actor: ActorDep, query: Annotated[TaskPerformanceQuery, Query()]
) -> list[TaskPerformance]:
    scope = await resolve_report_scope(session, actor=actor, query=query)
    return await task_queries.list_task_performance(session, scope=scope, grouping=query.group_by)


@router.get("/shift-fill")
async def get_shift_fill_report(
    session: TransactionDep, actor: ActorDep, query: ReportQueryDep
) -> ShiftFillReport:
    scope = await resolve_report_scope(session, actor=actor, query=query)
    return await shift_queries.get_shift_fill_report(session, scope=scope)


@router.get("/efficiency")
async def get_efficiency_report(
    session: TransactionDep, actor: ActorDep, query: ReportQueryDep
) -> EfficiencyReport:
    scope = await resolve_report_scope(session, actor=actor, query=query)
    return await efficiency_queries.get_efficiency_report(session, scope=scope)


@router.get("/export", response_class=Response, responses=describe_download(CSV_MIME_TYPE))
async def export_report(
    session: TransactionDep, actor: ActorDep, query: Annotated[ReportExportQuery, Query()]
) -> Response:
    content = await export_service.export_report(session, actor=actor, query=query)
    file_name = f"koridor-{query.start_date}-{query.end_date}.csv"
    return create_download_response(content, mime_type=CSV_MIME_TYPE, file_name=file_name)
