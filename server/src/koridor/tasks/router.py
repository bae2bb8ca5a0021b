from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from koridor.core.pagination import Page, PageQuery
from koridor.http.dependencies import ActorDep, SessionDep
from koridor.tasks import queries
from koridor.tasks.schemas import TaskEventQuery, TaskEventRead, TaskQuery, TaskRead

router = APIRouter(prefix="/tasks", tags=["tasks"])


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
