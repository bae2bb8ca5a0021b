"""Task photos. The app reads a task's photos from its history."""

from uuid import UUID

from sqlalchemy import select

from koridor.core.actor import Actor
from koridor.core.database import Session
from koridor.core.errors import ConflictError
from koridor.core.outbox_handlers import EditResult
from koridor.files.models import FileOwnerKind
from koridor.files.service import attach_file, detach_file
from koridor.tasks.access import lock_task_for_work
from koridor.tasks.errors import TaskErrorCode
from koridor.tasks.events import publish_task_change
from koridor.tasks.models import TaskEventKind, TaskPhoto
from koridor.tasks.schemas import TaskEventPayload, TaskPhotoAddItem, TaskPhotoRemoveItem

MAX_PHOTO_COUNT = 5


async def add_photo(session: Session, *, actor: Actor, item: TaskPhotoAddItem) -> EditResult:
    file_id = item.payload.file_id
    task = await lock_task_for_work(session, item.record_id, actor=actor)
    photos = await load_photos(session, task.id)
    if file_id in photos:
        return EditResult()
    free_slots = set(range(MAX_PHOTO_COUNT)) - {photo.slot_index for photo in photos.values()}
    if not free_slots:
        raise ConflictError(
            TaskErrorCode.TASK_PHOTO_LIMIT_REACHED,
            f"task {task.id} cannot have more than {MAX_PHOTO_COUNT} photos",
            maxCount=MAX_PHOTO_COUNT,
        )
    await attach_file(
        session,
        actor=actor,
        file_id=file_id,
        owner_kind=FileOwnerKind.TASK,
        owner_id=task.id,
        require_image=True,
    )
    session.add(
        TaskPhoto(
            file_id=file_id,
            facility_id=task.facility_id,
            task_id=task.id,
            slot_index=min(free_slots),
            added_by=actor.id,
        )
    )
    payloads = {TaskEventKind.PHOTO_ADD: TaskEventPayload(file_id=file_id)}
    return EditResult(
        await publish_task_change(session, task, actor=actor, item=item, payloads=payloads)
    )


async def remove_photo(session: Session, *, actor: Actor, item: TaskPhotoRemoveItem) -> EditResult:
    """Removing an absent photo succeeds, because another phone may have removed it first."""
    task = await lock_task_for_work(session, item.record_id, actor=actor)
    photo = (await load_photos(session, task.id)).get(item.payload.file_id)
    if photo is None:
        return EditResult()
    if photo.added_by != actor.id:
        actor.require_manager_of(task.department_id)
    await session.delete(photo)
    await session.flush()
    await detach_file(session, file_id=photo.file_id)
    payloads = {TaskEventKind.PHOTO_REMOVE: TaskEventPayload(file_id=photo.file_id)}
    return EditResult(
        await publish_task_change(session, task, actor=actor, item=item, payloads=payloads)
    )


async def load_photos(session: Session, task_id: UUID) -> dict[UUID, TaskPhoto]:
    photos = await session.scalars(select(TaskPhoto).filter_by(task_id=task_id))
    return {photo.file_id: photo for photo in photos}
