"""Template edits. Each changes only the occurrences that have not opened yet."""

from datetime import datetime, timedelta
from functools import partial
from uuid import UUID

from sqlalchemy import delete, exists, func, or_, select, update

from koridor.checks.errors import CheckErrorCode
from koridor.checks.models import TaskTemplate
from koridor.checks.notification_kinds import TemplateNotification
from koridor.checks.occurrences import FacilityCalendar, lock_calendar, sync_occurrences
from koridor.checks.schemas import (
    ShiftSchedule,
    TaskTemplateCreate,
    TaskTemplateUpdate,
    TaskTemplateValues,
)
from koridor.core.actor import Actor
from koridor.core.clock import get_current_time
from koridor.core.database import Session
from koridor.core.errors import ConflictError, CoreErrorCode, InvalidInputError
from koridor.core.records import find_record, get_record
from koridor.directory.models import DepartmentManager, TeamMember
from koridor.notifications.service import send_notification
from koridor.realtime.events import invalidate_queries
from koridor.realtime.rooms import get_admins_room, get_department_room
from koridor.realtime.schemas import QueryTopic
from koridor.tasks.checklist import dump_models
from koridor.tasks.models import Task, TaskEvent
from koridor.tasks.service import require_active_assignee

MAX_TEMPLATES_PER_DEPARTMENT = 50
# A template that starts during a window gets its occurrence, if this much of it is left.
MIN_REMAINING_TIME = timedelta(minutes=30)


async def create_template(
    session: Session, *, actor: Actor, values: TaskTemplateCreate
) -> TaskTemplate:
    actor.require_manager_of(values.department_id)
    calendar = await lock_calendar(session, actor.facility_id)
    if (template := await find_record(session, TaskTemplate, values.id)) is not None:
        return template
    await validate_values(session, values, calendar, department_id=values.department_id)
    template = await add_template(session, values, calendar, actor=actor)
    await publish_templates(session, [template], calendar)
    await notify_holders(session, template, actor=actor, previous_holder_ids=set())
    return template


async def add_template(
    session: Session, values: TaskTemplateCreate, calendar: FacilityCalendar, *, actor: Actor
) -> TaskTemplate:
    template_count = select(func.count()).where(TaskTemplate.department_id == values.department_id)
    if (await session.scalars(template_count)).one() >= MAX_TEMPLATES_PER_DEPARTMENT:
        raise ConflictError(
            CheckErrorCode.TEMPLATE_LIMIT_REACHED,
            f"department {values.department_id} has {MAX_TEMPLATES_PER_DEPARTMENT} templates",
            maxCount=MAX_TEMPLATES_PER_DEPARTMENT,
        )
    template = TaskTemplate(
        id=values.id,
        facility_id=actor.facility_id,
        department_id=values.department_id,
        updated_by=actor.id,
        **dump_values(values),
    )
    template.generated_until = get_start_time(template, calendar)
    session.add(template)
    return template


async def update_template(
    session: Session, *, actor: Actor, template_id: UUID, values: TaskTemplateUpdate
) -> TaskTemplate:
    template, calendar = await lock_template(session, template_id, actor=actor)
    columns = dump_values(values)
    if all(getattr(template, column) == value for column, value in columns.items()):
        return template
    if values.version != template.version:
        raise ConflictError(
            CheckErrorCode.TEMPLATE_CHANGED,
            f"template {template.id} has version {template.version}, not {values.version}",
        )
    await validate_values(session, values, calendar, department_id=template.department_id)
    previous_holder_ids = await list_holder_ids(session, template)
    change_template(template, actor=actor, **columns, generated_until=get_current_time())
    await publish_templates(session, [template], calendar)
    await notify_holders(session, template, actor=actor, previous_holder_ids=previous_holder_ids)
    return template


async def set_template_paused(
    session: Session, *, actor: Actor, template_id: UUID, is_paused: bool
) -> TaskTemplate:
    template, calendar = await lock_template(session, template_id, actor=actor)
    if template.is_paused != is_paused:
        previous_holder_ids = await list_holder_ids(session, template)
        start_time = get_start_time(template, calendar)
        change_template(template, actor=actor, is_paused=is_paused, generated_until=start_time)
        await publish_templates(session, [template], calendar)
        await notify_holders(
            session, template, actor=actor, previous_holder_ids=previous_holder_ids
        )
    return template


async def delete_template(session: Session, *, actor: Actor, template_id: UUID) -> None:
    """Delete a template that was set up by mistake. One with a log can only be paused."""
    template, _ = await lock_template(session, template_id, actor=actor)
    has_history = exists().where(TaskEvent.task_id == Task.id)
    has_log = exists().where(
        Task.template_id == template.id, or_(Task.due_at <= get_current_time(), has_history)
    )
    if await session.scalar(select(has_log)):
        raise ConflictError(CheckErrorCode.TEMPLATE_HAS_LOG, f"template {template.id} has a log")
    send_notification(
        session,
        kind=TemplateNotification.TEMPLATE_DELETED,
        actor_id=actor.id,
        record_id=template.id,
        recipient_ids=await list_holder_ids(session, template),
    )
    await session.execute(delete(Task).filter_by(template_id=template.id))
    await session.delete(template)
    invalidate_queries(session, QueryTopic.TASKS, QueryTopic.CHECKS, rooms=list_rooms(template))


async def release_templates(session: Session, actor: Actor, staff_id: UUID) -> None:
    """Give a deactivated person's templates to whoever is on shift, and tell the managers."""
    statement = select(TaskTemplate).filter_by(facility_id=actor.facility_id, assignee_id=staff_id)
    if await session.scalar(statement.with_only_columns(TaskTemplate.id).limit(1)) is None:
        return
    calendar = await lock_calendar(session, actor.facility_id)
    templates = list(await session.scalars(statement))
    for template in templates:
        change_template(template, actor=actor, assignee_id=None)
        # Unlike an edit, this also reaches the open occurrence, which nobody else could answer.
        await session.execute(
            update(Task)
            .where(
                Task.template_id == template.id, Task.due_at > get_current_time(), ~Task.is_closed
            )
            .values(assignee_id=None, version=Task.version + 1)
        )
        invalidate_queries(session, QueryTopic.TASKS, rooms=list_rooms(template))
        await notify_managers(
            session, template, TemplateNotification.TEMPLATE_LOST_ASSIGNEE, actor=actor
        )
    await publish_templates(session, templates, calendar)


async def lock_template(
    session: Session, template_id: UUID, *, actor: Actor
) -> tuple[TaskTemplate, FacilityCalendar]:
    calendar = await lock_calendar(session, actor.facility_id)
    template = await get_record(session, TaskTemplate, template_id)
    actor.require_manager_of(template.department_id)
    return template, calendar


def dump_values(values: TaskTemplateValues) -> dict[str, object]:
    columns = {column: getattr(values, column) for column in TaskTemplateValues.model_fields}
    return columns | {
        "checklist": dump_models(values.checklist),
        "schedule": values.schedule.model_dump(mode="json"),
    }


def change_template(template: TaskTemplate, *, actor: Actor, **columns: object) -> None:
    for column, value in columns.items():
        setattr(template, column, value)
    template.updated_by = actor.id
    template.version += 1


def get_start_time(template: TaskTemplate, calendar: FacilityCalendar) -> datetime:
    """Return the `generated_until` that includes a window which opened in the last 24 hours."""
    now = get_current_time()
    windows = calendar.list_windows(template, after=now - timedelta(days=1), until=now)
    if windows and windows[-1].end_at - now >= MIN_REMAINING_TIME:
        return windows[-1].start_at - timedelta(seconds=1)
    return now


async def validate_values(
    session: Session, values: TaskTemplateValues, calendar: FacilityCalendar, *, department_id: UUID
) -> None:
    await require_active_assignee(session, values.assignee_id)
    if isinstance(values.schedule, ShiftSchedule):
        known_ids = {entry.id for entry in calendar.list_shift_types(department_id)}
        if unknown_ids := set(values.schedule.shift_type_ids) - known_ids:
            raise InvalidInputError(
                CoreErrorCode.UNKNOWN_REFERENCE,
                f"department {department_id} has no shift type {min(unknown_ids)}",
                field="shiftTypeIds",
            )


def list_rooms(template: TaskTemplate) -> list[str]:
    return [get_department_room(template.department_id), get_admins_room(template.facility_id)]


async def publish_templates(
    session: Session, templates: list[TaskTemplate], calendar: FacilityCalendar
) -> None:
    await sync_occurrences(session, templates, calendar, now=get_current_time())
    rooms = (room for template in templates for room in list_rooms(template))
    invalidate_queries(session, QueryTopic.CHECKS, rooms=rooms)


async def list_holder_ids(session: Session, template: TaskTemplate) -> set[UUID]:
    if template.is_paused:
        return set()
    if template.assignee_id is not None:
        return {template.assignee_id}
    if template.team_id is None:
        return set()
    return set(
        await session.scalars(select(TeamMember.staff_id).filter_by(team_id=template.team_id))
    )


async def notify_holders(
    session: Session, template: TaskTemplate, *, actor: Actor, previous_holder_ids: set[UUID]
) -> None:
    holder_ids = await list_holder_ids(session, template)
    send = partial(send_notification, session, actor_id=actor.id, record_id=template.id)
    send(
        kind=TemplateNotification.TEMPLATE_ASSIGNED, recipient_ids=holder_ids - previous_holder_ids
    )
    send(
        kind=TemplateNotification.TEMPLATE_UNASSIGNED,
        recipient_ids=previous_holder_ids - holder_ids,
    )


async def notify_managers(
    session: Session, template: TaskTemplate, kind: TemplateNotification, *, actor: Actor
) -> None:
    statement = select(DepartmentManager.staff_id).filter_by(department_id=template.department_id)
    send_notification(
        session,
        kind=kind,
        actor_id=actor.id,
        record_id=template.id,
        recipient_ids=await session.scalars(statement),
    )
