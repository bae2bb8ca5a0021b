"""Task history and its live updates."""

from collections.abc import Mapping
from uuid import uuid4

from sqlalchemy import func, select

from koridor.core.actor import Actor
from koridor.core.database import Session
from koridor.core.records import insert_row
from koridor.realtime.events import emit_event
from koridor.realtime.rooms import get_admins_room, get_department_room, get_staff_room
from koridor.sync.schemas import OutboxItemBase
from koridor.tasks.models import Task, TaskEvent, TaskEventKind
from koridor.tasks.schemas import TaskChange, TaskEventPayload


def list_reader_rooms(task: Task) -> set[str]:
    rooms = {get_department_room(task.department_id), get_admins_room(task.facility_id)}
    if task.assignee_id is not None:
        rooms.add(get_staff_room(task.assignee_id))
    return rooms


async def publish_task_change(
    session: Session,
    task: Task,
    *,
    actor: Actor,
    item: OutboxItemBase,
    payloads: Mapping[TaskEventKind, TaskEventPayload],
) -> TaskChange:
    """Append one history event per entry of `payloads`, and send the task to its readers."""
    await session.flush_changes()
    events = [
        {
            "id": uuid4(),
            "facility_id": task.facility_id,
            "task_id": task.id,
            "actor_id": actor.id,
            "outbox_item_id": item.id,
            "kind": kind,
            "payload": payload.model_dump(mode="json", exclude_none=True)
            | {"version": task.version},
            "at": item.updated_at,
        }
        for kind, payload in payloads.items()
    ]
    for event in events:
        await insert_row(session, TaskEvent, event)
    change = TaskChange.model_validate({"task": task, "events": events})
    rooms = list_reader_rooms(task)
    if task.is_rostered:
        visitor_ids = await session.scalars(select(func.list_visiting_staff_ids(task.id)))
        rooms.update(get_staff_room(staff_id) for staff_id in visitor_ids)
    emit_event(
        session,
        "task:progress" if TaskEventKind.PROGRESS in payloads else "task:update",
        change,
        rooms=rooms,
    )
    return change
