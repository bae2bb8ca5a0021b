from uuid import UUID

from fastapi import APIRouter

from koridor.http.dependencies import ActorDep, SessionDep
from koridor.rosters import staff_rule_service as service
from koridor.rosters.staff_rule_schemas import QualificationWrite, RestrictionWrite, StaffRules
from koridor.shifts import qualifications
from koridor.shifts.rule_models import Qualification, WorkRestriction

router = APIRouter(tags=["rosters"])


@router.get("/qualification-names")
async def list_qualification_names(session: SessionDep, actor: ActorDep) -> list[str]:
    return await qualifications.list_qualification_names(session, actor=actor)


@router.get("/staff-rules/{staff_id}")
async def get_staff_rules(session: SessionDep, actor: ActorDep, staff_id: UUID) -> StaffRules:
    return await service.get_staff_rules(session, actor=actor, staff_id=staff_id)


@router.put("/staff-rules/{staff_id}/restrictions/{restriction_id}")
async def save_restriction(
    session: SessionDep,
    actor: ActorDep,
    staff_id: UUID,
    restriction_id: UUID,
    body: RestrictionWrite,
) -> StaffRules:
    return await service.save_restriction(
        session, actor=actor, staff_id=staff_id, rule_id=restriction_id, values=body
    )


@router.delete("/staff-rules/{staff_id}/restrictions/{restriction_id}")
async def delete_restriction(
    session: SessionDep, actor: ActorDep, staff_id: UUID, restriction_id: UUID
) -> StaffRules:
    return await service.delete_rule(
        session, actor=actor, staff_id=staff_id, model=WorkRestriction, rule_id=restriction_id
    )


@router.put("/staff-rules/{staff_id}/qualifications/{qualification_id}")
async def save_qualification(
    session: SessionDep,
    actor: ActorDep,
    staff_id: UUID,
    qualification_id: UUID,
    body: QualificationWrite,
) -> StaffRules:
    return await service.save_qualification(
        session, actor=actor, staff_id=staff_id, rule_id=qualification_id, values=body
    )


@router.delete("/staff-rules/{staff_id}/qualifications/{qualification_id}")
async def delete_qualification(
    session: SessionDep, actor: ActorDep, staff_id: UUID, qualification_id: UUID
) -> StaffRules:
    return await service.delete_rule(
        session, actor=actor, staff_id=staff_id, model=Qualification, rule_id=qualification_id
    )
