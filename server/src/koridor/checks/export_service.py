from uuid import UUID

from sqlalchemy import select

from koridor.checks.log_pdf import LogDocument, render_log
from koridor.checks.models import TaskTemplate
from koridor.checks.queries import get_check_log
from koridor.checks.schemas import CheckLogExportQuery
from koridor.core.access import begin_actor_transaction
from koridor.core.context import AppContext
from koridor.core.records import get_record
from koridor.core.tokens import AccessClaims
from koridor.directory.models import Department
from koridor.directory.queries import get_facility
from koridor.directory.staff_models import Staff


async def export_check_log(
    context: AppContext, *, claims: AccessClaims, template_id: UUID, query: CheckLogExportQuery
) -> bytes:
    async with begin_actor_transaction(context, claims) as (session, actor):
        template = await get_record(session, TaskTemplate, template_id)
        log = await get_check_log(session, actor=actor, template_id=template_id, month=query.month)
        facility = await get_facility(session, actor=actor)
        staff_ids = {staff_id for entry in log.entries for staff_id in entry.staff_ids}
        staff = await session.scalars(select(Staff).where(Staff.id.in_(staff_ids)))
        document = LogDocument(
            title=template.title,
            facility_name=facility.name,
            department_name=(await session.get_one(Department, template.department_id)).name,
            month=query.month,
            log=log,
            staff_names={
                person.id: person.full_name for person in staff if not person.is_anonymized
            },
            time_zone=facility.zone_info,
            language=query.language,
        )
    return await context.executors.exports.run_job(render_log, document)
