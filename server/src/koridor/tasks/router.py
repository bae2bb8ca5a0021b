from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from koridor.core.pagination import Page, PageQuery
from koridor.directory.staff_readers import require_admin_of
from koridor.http.dependencies import ActorDep, SessionDep
from koridor.tasks import queries
from koridor.tasks.reassignment import reassign_open_tasks
from koridor.tasks.schemas import (
    TaskEventQuery,
    TaskEventRead,
    TaskQuery,
    TaskRead,
    TaskReassignment,
)

router = APIRouter(prefix="/tasks", tags=["tasks"])
staff_router = APIRouter(prefix="/staff", tags=["staff"])


@router.get("")
async def list_tasks(
    session: SessionDep, actor: ActorDep, query: Annotated[TaskQuery, Query()]
) -> Page[TaskRead]:
    return await queries.list_tasks(session, actor=actor, query=query)


@router.get("/offline-set")
async def list_offline_tasks(
    session: SessionDep, actor: ActorDep, query: Annotated[PageQuery, Query()]
) -> Page[TaskRead]:
    return await queries.list_offline_tasks(session, actor=actor, query=query)


@router.get("/events")
async def list_task_events(
    session: SessionDep, query: Annotated[TaskEventQuery, Query()]
) -> Page[TaskEventRead]:
    return await queries.list_task_events(session, query=query)


@router.get("/{task_id}")
async def get_task(session: SessionDep, task_id: UUID) -> TaskRead:
    return await queries.get_task(session, task_id=task_id)


@staff_router.post("/{staff_id}/reassign-tasks", status_code=204)
async def reassign_staff_tasks(
    session: SessionDep, actor: ActorDep, staff_id: UUID, body: TaskReassignment
) -> None:
    await require_admin_of(session, actor=actor, staff_id=staff_id)
    await reassign_open_tasks(
        session, actor=actor, from_staff_id=staff_id, to_staff_id=body.assignee_id
    )
