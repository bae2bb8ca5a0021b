from uuid import UUID

from sqlalchemy import select

from koridor.audit.models import AuditAction
from koridor.audit.service import record_audit_event
from koridor.core.access import begin_actor_transaction
from koridor.core.context import AppContext
from koridor.core.records import get_record
from koridor.core.tokens import AccessClaims
from koridor.directory.models import Department
from koridor.directory.queries import get_facility
from koridor.timesheets.attendance import load_attendance
from koridor.timesheets.calculation import get_name_sort_key
from koridor.timesheets.schemas import TimesheetExportQuery
from koridor.timesheets.workbook import render_timesheets


async def export_timesheet(
    context: AppContext, *, claims: AccessClaims, query: TimesheetExportQuery
) -> bytes:
    """Export one department, or for an admin a sheet for every department that has rows."""
    async with begin_actor_transaction(context, claims) as (session, actor):
        if query.department_id is None:
            actor.require_admin()
            departments = list(await session.scalars(select(Department)))
        else:
            departments = [await get_record(session, Department, query.department_id)]
            actor.require_manager_of(query.department_id)
        facility = await get_facility(session, actor=actor)
        attendances = await load_attendance(
            session,
            query.month_start,
            department_ids=[department.id for department in departments],
            is_whole_facility=query.department_id is None,
        )
        record_audit_event(
            session,
            actor=actor,
            action=AuditAction.TIMESHEET_EXPORTED,
            department_id=query.department_id,
            details={"year": query.year, "month": query.month},
        )
    departments.sort(key=lambda department: get_name_sort_key(department.name))
    names: dict[UUID | None, str | None] = {row.id: row.name for row in departments}
    if query.department_id is None:
        names[None] = None
    return await context.executors.exports.run_job(
        render_timesheets,
        list(attendances.values()),
        facility_name=facility.name,
        department_names=names,
        month_start=query.month_start,
        zone=facility.zone_info,
        language=query.language,
    )
