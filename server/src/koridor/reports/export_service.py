from collections.abc import Mapping
from uuid import UUID

from sqlalchemy import case, select, union_all

from koridor.audit.models import AuditAction
from koridor.audit.service import record_audit_event
from koridor.core.actor import Actor
from koridor.core.csv_format import CsvRow, encode_csv
from koridor.core.database import Session
from koridor.core.schemas import Language
from koridor.directory.models import Department, Team
from koridor.directory.queries import get_facility
from koridor.directory.staff_models import Staff
from koridor.reports.cost_queries import get_maintenance_cost_report
from koridor.reports.efficiency_queries import get_efficiency_report
from koridor.reports.export_labels import LABELS
from koridor.reports.export_sheet import ReportSheet
from koridor.reports.schemas import ReportExportQuery, TaskGrouping
from koridor.reports.scope import ReportScope, resolve_maintenance_scope, resolve_report_scope
from koridor.reports.shift_queries import get_shift_fill_report
from koridor.reports.task_queries import get_task_report, list_task_performance


async def export_report(session: Session, *, actor: Actor, query: ReportExportQuery) -> bytes:
    """Return every report of the range as one CSV file."""
    scope = await resolve_report_scope(session, actor=actor, query=query)
    cost_scope = await resolve_maintenance_scope(session, actor=actor, query=query)
    facility = await get_facility(session, actor=actor)
    labels = LABELS[query.language]
    names = await load_display_names(session, query.language)
    department_names = sorted(names[department_id] for department_id in scope.department_ids)
    if actor.is_admin and query.department_id is None:
        department_names = [labels["all_departments"]]
    rows: list[CsvRow] = [
        [labels["facility"], facility.name],
        [labels["department"], *department_names],
        [labels["start_date"], scope.start_date],
        [labels["end_date"], scope.end_date],
        [labels["currency"], facility.currency],
        *await build_report_tables(session, scope, cost_scope, query.language, names),
    ]
    record_audit_event(
        session,
        actor=actor,
        action=AuditAction.REPORT_EXPORTED,
        department_id=query.department_id,
        details={"startDate": query.start_date, "endDate": query.end_date},
    )
    return encode_csv(rows, query.language)


async def build_report_tables(
    session: Session,
    scope: ReportScope,
    cost_scope: ReportScope,
    language: Language,
    names: Mapping[UUID, str],
) -> list[CsvRow]:
    sheet = ReportSheet(language, names)
    sheet.add_tasks(await get_task_report(session, scope=scope))
    sheet.add_maintenance_cost(await get_maintenance_cost_report(session, scope=cost_scope))
    sheet.add_shift_fill(await get_shift_fill_report(session, scope=scope))
    sheet.add_efficiency(await get_efficiency_report(session, scope=scope))
    for grouping in TaskGrouping:
        groups = await list_task_performance(session, scope=scope, grouping=grouping)
        sheet.add_task_performance(grouping, groups)
    return sheet.rows


async def load_display_names(session: Session, language: Language) -> dict[UUID, str]:
    anonymized_name = LABELS[language]["anonymized_staff"]
    statement = union_all(
        select(Department.id, Department.name),
        # A team's name is unique only within its department.
        select(Team.id, Department.name + " / " + Team.name).join(
            Department, Department.id == Team.department_id
        ),
        select(Staff.id, case((Staff.is_anonymized, anonymized_name), else_=Staff.full_name)),
    )
    return {row.id: row.name for row in await session.execute(statement)}
