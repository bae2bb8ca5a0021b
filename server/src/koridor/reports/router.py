from typing import Annotated

from fastapi import APIRouter, Query

from koridor.http.dependencies import ActorDep, SessionDep
from koridor.reports import task_queries
from koridor.reports.schemas import ReportQuery, TaskPerformance, TaskPerformanceQuery, TaskReport
from koridor.reports.scope import resolve_report_scope

router = APIRouter(prefix="/reports", tags=["reports"])

ReportQueryDep = Annotated[ReportQuery, Query()]


@router.get("/tasks")
async def get_task_report(
    session: SessionDep, actor: ActorDep, query: ReportQueryDep
) -> TaskReport:
    scope = await resolve_report_scope(session, actor=actor, query=query)
    return await task_queries.get_task_report(session, scope=scope)


@router.get("/task-performance")
async def list_task_performance(
    session: SessionDep, actor: ActorDep, query: Annotated[TaskPerformanceQuery, Query()]
) -> list[TaskPerformance]:
    scope = await resolve_report_scope(session, actor=actor, query=query)
    return await task_queries.list_task_performance(session, scope=scope, grouping=query.group_by)
