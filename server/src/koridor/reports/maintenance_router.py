from typing import Annotated

from fastapi import APIRouter, Query, Response

from koridor.audit.models import AuditAction
from koridor.audit.service import record_audit_event
from koridor.core.access import begin_actor_transaction
from koridor.directory.queries import get_facility
from koridor.http.dependencies import ActorDep, ClaimsDep, ContextDep, TransactionDep
from koridor.http.downloads import XLSX_MIME_TYPE, create_download_response, describe_download
from koridor.reports import cost_queries, performance_queries
from koridor.reports.audit_workbook import AuditWorkbook
from koridor.reports.maintenance_schemas import MaintenancePerformanceReport
from koridor.reports.schemas import MaintenanceCostReport, ReportExportQuery, ReportQuery
from koridor.reports.scope import resolve_maintenance_scope
from koridor.spreadsheets.writer import encode_workbook

router = APIRouter(prefix="/reports", tags=["reports"])


@router.get("/maintenance-cost")
async def get_maintenance_cost_report(
    session: TransactionDep, actor: ActorDep, query: Annotated[ReportQuery, Query()]
) -> MaintenanceCostReport:
    scope = await resolve_maintenance_scope(session, actor=actor, query=query)
    return await cost_queries.get_maintenance_cost_report(session, scope=scope)


@router.get("/maintenance-performance")
async def get_maintenance_performance_report(
    session: TransactionDep, actor: ActorDep, query: Annotated[ReportQuery, Query()]
) -> MaintenancePerformanceReport:
    scope = await resolve_maintenance_scope(session, actor=actor, query=query)
    return await performance_queries.get_performance_report(session, scope=scope)


@router.get("/audit-workbook", response_class=Response, responses=describe_download(XLSX_MIME_TYPE))
async def export_audit_workbook(
    context: ContextDep, claims: ClaimsDep, query: Annotated[ReportExportQuery, Query()]
) -> Response:
    async with begin_actor_transaction(context, claims) as (session, actor):
        scope = await resolve_maintenance_scope(session, actor=actor, query=query)
        sheets = await AuditWorkbook(session, scope, query.language).build_sheets()
        facility = await get_facility(session, actor=actor)
        caption = f"{facility.name} · {query.start_date:%d.%m.%Y}–{query.end_date:%d.%m.%Y}"
        record_audit_event(
            session,
            actor=actor,
            action=AuditAction.REPORT_EXPORTED,
            department_id=query.department_id,
            details={"startDate": query.start_date, "endDate": query.end_date},
        )
    content = await context.executors.exports.run_job(encode_workbook, sheets, caption=caption)
    file_name = f"koridor-audit-{query.start_date}-{query.end_date}.xlsx"
    return create_download_response(content, mime_type=XLSX_MIME_TYPE, file_name=file_name)
