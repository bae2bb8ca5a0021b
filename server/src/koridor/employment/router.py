from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from koridor.employment import queries, rule_service
from koridor.employment.schemas import EmploymentPeriodRead, EmploymentRules
from koridor.http.dependencies import ActorDep, SessionDep

router = APIRouter(prefix="/employment", tags=["employment"])


@router.get("/rules")
async def get_employment_rules(session: SessionDep, actor: ActorDep) -> EmploymentRules:
    return await rule_service.get_rules(session, actor=actor)


@router.put("/rules")
async def update_employment_rules(
    session: SessionDep, actor: ActorDep, body: EmploymentRules
) -> EmploymentRules:
    return await rule_service.update_rules(session, actor=actor, values=body)


@router.get("/periods")
async def list_employment_periods(
    session: SessionDep, actor: ActorDep, staff_id: Annotated[UUID, Query(alias="staffId")]
) -> list[EmploymentPeriodRead]:
    return await queries.list_periods(session, actor=actor, staff_id=staff_id)
