from asyncio import to_thread

from koridor.audit.models import AuditAction
from koridor.audit.service import record_audit_event
from koridor.core.actor import Actor
from koridor.core.database import Session
from koridor.core.records import get_record
from koridor.directory.models import Department
from koridor.timesheets.queries import load_timesheet
from koridor.timesheets.schemas import TimesheetQuery
from koridor.timesheets.workbook import encode_workbook


async def export_timesheet(session: Session, *, actor: Actor, query: TimesheetQuery) -> bytes:
    department = await get_record(session, Department, query.department_id)
    actor.require_manager_of(department.id)
    timesheet = await load_timesheet(
        session, department=department, year=query.year, month=query.month
    )
    record_audit_event(
        session,
        actor=actor,
        action=AuditAction.TIMESHEET_EXPORTED,
        department_id=department.id,
        details={"year": query.year, "month": query.month},
    )
    return await to_thread(encode_workbook, timesheet, query.language)
