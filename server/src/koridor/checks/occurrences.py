"""Makes the stored occurrences match their templates. Repeating it changes nothing."""

from collections import defaultdict
from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from datetime import datetime, timedelta
from typing import NamedTuple
from uuid import UUID, uuid5
from zoneinfo import ZoneInfo

from pydantic import TypeAdapter
from sqlalchemy import delete, exists, select

from koridor.checks.models import TaskTemplate
from koridor.checks.schedule import list_windows
from koridor.checks.schemas import Schedule
from koridor.core.conditions import match_any_id
from koridor.core.database import Session
from koridor.core.periods import TimeRange
from koridor.core.records import acquire_advisory_lock
from koridor.directory.models import Facility
from koridor.realtime.events import emit_event, invalidate_queries
from koridor.realtime.rooms import get_staff_room
from koridor.realtime.schemas import QueryTopic
from koridor.shifts.models import PublishedAssignment, ShiftType
from koridor.tasks.events import list_reader_rooms
from koridor.tasks.models import IS_OCCURRENCE, Task, TaskEvent, TaskStatus
from koridor.tasks.schemas import TaskChange

# An occurrence is on the phones this long before it opens.
LEAD_TIME = timedelta(hours=48)
# An occurrence that is deleted and created again must outrank the copy on an offline phone.
VERSIONS_PER_TEMPLATE_EDIT = 1000
COPIED_COLUMNS = ("team_id", "assignee_id", "title", "description", "priority", "checklist")
SCHEDULE_ADAPTER: TypeAdapter[Schedule] = TypeAdapter(Schedule)


class Occurrence(NamedTuple):
    task: Task
    window: TimeRange
    has_history: bool


class RosterEntry(NamedTuple):
    staff_id: UUID
    start_at: datetime
    end_at: datetime


@dataclass(frozen=True)
class FacilityCalendar:
    time_zone: ZoneInfo
    shift_types: Sequence[ShiftType]

    def list_shift_types(self, department_id: UUID) -> list[ShiftType]:
        return [entry for entry in self.shift_types if entry.department_id == department_id]

    def list_windows(
        self, template: TaskTemplate, *, after: datetime, until: datetime
    ) -> list[TimeRange]:
        schedule = SCHEDULE_ADAPTER.validate_python(template.schedule)
        return list_windows(schedule, self.shift_types, self.time_zone, after=after, until=until)


async def lock_calendar(session: Session, facility_id: UUID) -> FacilityCalendar:
    """Serialise the facility's template edits and job runs, on every worker."""
    await acquire_advisory_lock(session, f"task_templates:{facility_id}")
    facility = await session.get_one(Facility, facility_id)
    statement = select(ShiftType).filter_by(facility_id=facility_id, is_archived=False)
    return FacilityCalendar(facility.zone_info, (await session.scalars(statement)).all())


def get_occurrence_id(template_id: UUID, opens_at: datetime) -> UUID:
    """A replaced occurrence keeps its id, so answers that a phone has queued still reach it."""
    return uuid5(template_id, str(int(opens_at.timestamp())))


async def sync_occurrences(
    session: Session,
    templates: Sequence[TaskTemplate],
    calendar: FacilityCalendar,
    *,
    now: datetime,
) -> None:
    """Create the occurrences that are due, and replace the future ones that nobody has touched."""
    await session.flush()
    occurrences = await load_occurrences(session, templates, now=now)
    rosters = await load_rosters(session, templates, now=now)
    for template in templates:
        after = min(template.generated_until, now)
        windows = calendar.list_windows(template, after=after, until=now + LEAD_TIME)
        planned = {} if template.is_paused else {window.start_at: window for window in windows}
        roster = rosters[template.department_id]
        for occurrence in occurrences[template.id]:
            await sync_occurrence(session, occurrence, template, planned, roster, now=now)
        stored_starts = {occurrence.window.start_at for occurrence in occurrences[template.id]}
        for window in planned.values():
            if window.start_at not in stored_starts:
                create_occurrence(session, template, window, roster, now=now)
        template.generated_until = max(planned, default=template.generated_until)


async def load_occurrences(
    session: Session, templates: Sequence[TaskTemplate], *, now: datetime
) -> defaultdict[UUID | None, list[Occurrence]]:
    """Load, by template, the occurrences that are open or that a run at `now` could create."""
    statement = select(
        Task, Task.opens_at, Task.due_at, exists().where(TaskEvent.task_id == Task.id)
    )
    statement = statement.where(
        IS_OCCURRENCE,
        match_any_id(Task.department_id, {template.department_id for template in templates}),
        match_any_id(Task.template_id, {template.id for template in templates}),
        Task.due_at > now - timedelta(days=1),
    )
    occurrences = defaultdict(list)
    for task, opens_at, due_at, has_history in await session.execute(statement):
        if opens_at is not None and due_at is not None:
            occurrences[task.template_id].append(
                Occurrence(task, TimeRange(opens_at, due_at), has_history)
            )
    return occurrences


async def load_rosters(
    session: Session, templates: Sequence[TaskTemplate], *, now: datetime
) -> defaultdict[UUID, list[RosterEntry]]:
    """Load, by department, the published assignments from those in progress to the lead time."""
    assignment = PublishedAssignment
    statement = select(
        assignment.department_id, assignment.staff_id, assignment.start_at, assignment.end_at
    ).where(
        match_any_id(assignment.department_id, {template.department_id for template in templates}),
        assignment.start_at.between(now - timedelta(days=1), now + LEAD_TIME),
        assignment.end_at > now,
    )
    rosters = defaultdict(list)
    for department_id, staff_id, start_at, end_at in await session.execute(statement):
        rosters[department_id].append(RosterEntry(staff_id, start_at, end_at))
    return rosters


def list_shift_member_ids(
    record: Task | TaskTemplate, window: TimeRange, roster: Sequence[RosterEntry]
) -> set[UUID]:
    if record.assignee_id is not None or record.team_id is not None:
        return set()
    return {
        entry.staff_id
        for entry in roster
        if entry.start_at < window.end_at and entry.end_at > window.start_at
    }


def get_copied_values(template: TaskTemplate) -> dict[str, object]:
    return {column: getattr(template, column) for column in COPIED_COLUMNS}


def create_occurrence(
    session: Session,
    template: TaskTemplate,
    window: TimeRange,
    roster: Sequence[RosterEntry],
    *,
    now: datetime,
) -> None:
    member_ids = list_shift_member_ids(template, window, roster)
    task = Task(
        id=get_occurrence_id(template.id, window.start_at),
        facility_id=template.facility_id,
        department_id=template.department_id,
        template_id=template.id,
        opens_at=window.start_at,
        due_at=window.end_at,
        is_rostered=bool(member_ids),
        status=TaskStatus.OPEN,
        progress=0,
        answers=[],
        created_by=template.updated_by,
        created_at=now,
        updated_at=now,
        version=template.version * VERSIONS_PER_TEMPLATE_EDIT,
        **get_copied_values(template),
    )
    session.add(task)
    # One that was missed while the server was down appears only in the log.
    if window.end_at > now:
        publish_occurrence(session, task, member_ids)


async def sync_occurrence(
    session: Session,
    occurrence: Occurrence,
    template: TaskTemplate,
    planned: Mapping[datetime, TimeRange],
    roster: Sequence[RosterEntry],
    *,
    now: datetime,
) -> None:
    task, window, has_history = occurrence
    if window.end_at <= now:
        return
    values: dict[str, object] = {}
    if window.start_at > now and not has_history:
        if window.start_at not in planned:
            await delete_occurrence(session, task, list_shift_member_ids(task, window, roster))
            return
        window = planned[window.start_at]
        values |= get_copied_values(template)
    # A changed schedule can open the next occurrence before this one was to close.
    next_starts = (start_at for start_at in planned if start_at > max(window.start_at, now))
    values["due_at"] = min([window.end_at, *next_starts])
    member_ids = list_shift_member_ids(template if "team_id" in values else task, window, roster)
    values["is_rostered"] = bool(member_ids)
    if any(getattr(task, column) != value for column, value in values.items()):
        await update_occurrence(session, task.id, values, member_ids)


async def update_occurrence(
    session: Session, task_id: UUID, values: Mapping[str, object], member_ids: set[UUID]
) -> None:
    await acquire_advisory_lock(session, f"{Task.__tablename__}:{task_id}")
    task = await session.get_one(Task, task_id, populate_existing=True)
    previous_rooms = list_reader_rooms(task)
    for column, value in values.items():
        setattr(task, column, value)
    task.version += 1
    publish_occurrence(session, task, member_ids)
    invalidate_queries(session, QueryTopic.TASKS, rooms=previous_rooms - list_reader_rooms(task))


async def delete_occurrence(session: Session, task: Task, member_ids: set[UUID]) -> None:
    await session.execute(delete(Task).filter_by(id=task.id))
    invalidate_queries(session, QueryTopic.TASKS, rooms=list_rooms(task, member_ids))


def list_rooms(task: Task, member_ids: set[UUID]) -> set[str]:
    return list_reader_rooms(task) | {get_staff_room(staff_id) for staff_id in member_ids}


def publish_occurrence(session: Session, task: Task, member_ids: set[UUID]) -> None:
    change = TaskChange.model_validate({"task": task, "events": []})
    emit_event(session, "task:update", change, rooms=list_rooms(task, member_ids))
