"""Copies a template to other departments, without what belongs to its own."""

from uuid import UUID, uuid5

from koridor.checks.models import TaskTemplate
from koridor.checks.notification_kinds import TemplateNotification
from koridor.checks.occurrences import FacilityCalendar
from koridor.checks.schemas import (
    MAX_SHIFT_TYPE_COUNT,
    Schedule,
    ShiftSchedule,
    TaskTemplateCopy,
    TaskTemplateCreate,
    TaskTemplateRead,
    WeeklySchedule,
)
from koridor.checks.service import add_template, lock_template, notify_managers, publish_templates
from koridor.core.actor import Actor
from koridor.core.database import Session
from koridor.core.records import find_record

DEFAULT_START_TIME = "08:00"


async def copy_template(
    session: Session, *, actor: Actor, template_id: UUID, request: TaskTemplateCopy
) -> None:
    template, calendar = await lock_template(session, template_id, actor=actor)
    source = TaskTemplateRead.model_validate(template)
    copies = []
    for department_id in dict.fromkeys(request.department_ids):
        actor.require_manager_of(department_id)
        values = TaskTemplateCreate(
            id=uuid5(request.id, str(department_id)),
            department_id=department_id,
            team_id=None,
            assignee_id=None,
            title=source.title,
            description=source.description,
            priority=source.priority,
            checklist=[item.model_copy(update={"asset_id": None}) for item in source.checklist],
            schedule=adapt_schedule(source.schedule, calendar, department_id),
        )
        if await find_record(session, TaskTemplate, values.id) is None:
            copy = await add_template(session, values, calendar, actor=actor)
            await notify_managers(session, copy, TemplateNotification.TEMPLATE_COPIED, actor=actor)
            copies.append(copy)
    await publish_templates(session, copies, calendar)


def adapt_schedule(schedule: Schedule, calendar: FacilityCalendar, department_id: UUID) -> Schedule:
    """Use the department's shift types that start at the same times, or else repeat daily."""
    if not isinstance(schedule, ShiftSchedule):
        return schedule
    start_times = {
        entry.start_time for entry in calendar.shift_types if entry.id in schedule.shift_type_ids
    }
    matching_ids = [
        entry.id
        for entry in calendar.list_shift_types(department_id)
        if entry.start_time in start_times
    ]
    if matching_ids:
        return ShiftSchedule(kind="shifts", shift_type_ids=matching_ids[:MAX_SHIFT_TYPE_COUNT])
    return WeeklySchedule(kind="weekly", weekdays=list(range(7)), start_time=DEFAULT_START_TIME)
