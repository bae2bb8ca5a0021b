from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from koridor.core.pagination import Page
from koridor.evaluations import queries, service
from koridor.evaluations.schemas import (
    EvaluationCreate,
    EvaluationQuery,
    EvaluationRead,
    EvaluationTrendPoint,
    EvaluationUpdate,
)
from koridor.http.dependencies import ActorDep, SessionDep

router = APIRouter(prefix="/evaluations", tags=["evaluations"])


@router.get("")
async def list_evaluations(
    session: SessionDep, actor: ActorDep, query: Annotated[EvaluationQuery, Query()]
) -> Page[EvaluationRead]:
    return await queries.list_evaluations(session, actor=actor, query=query)


@router.get("/trend")
async def get_evaluation_trend(
    session: SessionDep, actor: ActorDep, staff_id: Annotated[UUID, Query(alias="staffId")]
) -> list[EvaluationTrendPoint]:
    return await queries.get_evaluation_trend(session, actor=actor, staff_id=staff_id)


@router.get("/{evaluation_id}")
async def get_evaluation(session: SessionDep, evaluation_id: UUID) -> EvaluationRead:
    return await queries.get_evaluation(session, evaluation_id=evaluation_id)


@router.post("", status_code=201)
async def create_evaluation(
    session: SessionDep, actor: ActorDep, body: EvaluationCreate
) -> EvaluationRead:
    return await service.create_evaluation(session, actor=actor, values=body)


@router.put("/{evaluation_id}")
async def update_evaluation(
    session: SessionDep, evaluation_id: UUID, body: EvaluationUpdate
) -> EvaluationRead:
    return await service.update_evaluation(session, evaluation_id=evaluation_id, values=body)


@router.delete("/{evaluation_id}", status_code=204)
async def delete_evaluation(session: SessionDep, evaluation_id: UUID) -> None:
    await service.delete_evaluation(session, evaluation_id=evaluation_id)
