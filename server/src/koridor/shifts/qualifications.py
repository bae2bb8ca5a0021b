"""Who holds which qualification, and what a shift lacks."""

from collections import defaultdict
from collections.abc import Collection, Iterable, Mapping
from datetime import date
from uuid import UUID

from sqlalchemy import Subquery, func, select, union
from sqlalchemy.dialects.postgresql import JSONB

from koridor.core.actor import Actor
from koridor.core.conditions import match_any_id
from koridor.core.database import Session
from koridor.shifts.models import ShiftType
from koridor.shifts.rule_models import Qualification
from koridor.shifts.type_schemas import QualificationRequirement

# The last valid date of each qualification by name, by staff id.
Qualifications = Mapping[UUID, Mapping[str, date]]


async def load_qualifications(session: Session, *, staff_ids: Collection[UUID]) -> Qualifications:
    """Row security omits everyone except the actor and the staff that they manage."""
    rows = await session.execute(
        select(Qualification.staff_id, Qualification.name, Qualification.expires_on)
        .where(match_any_id(Qualification.staff_id, staff_ids))
        .order_by(Qualification.expires_on.nulls_last())
    )
    qualifications: dict[UUID, dict[str, date]] = defaultdict(dict)
    for staff_id, name, expires_on in rows:
        qualifications[staff_id][name] = expires_on or date.max
    return dict(qualifications)


def find_missing_qualifications(
    required: Iterable[QualificationRequirement],
    member_ids: Collection[UUID],
    day: date,
    qualifications: Qualifications,
) -> dict[str, int]:
    """Return how many more holders of each qualification a shift that starts on `day` needs."""
    missing = {}
    for requirement in required:
        holder_count = sum(
            qualifications.get(staff_id, {}).get(requirement.name, date.min) >= day
            for staff_id in member_ids
        )
        if holder_count < requirement.count:
            missing[requirement.name] = requirement.count - holder_count
    return missing


def select_qualification_names(actor: Actor) -> Subquery:
    """Select the names on the facility's shift types and on the people that the actor may see."""
    requirement = func.jsonb_array_elements(ShiftType.required_qualifications, type_=JSONB)
    return union(
        select(Qualification.name).filter_by(facility_id=actor.facility_id),
        select(requirement.op("->>")("name")).where(ShiftType.facility_id == actor.facility_id),
    ).subquery()


async def list_qualification_names(session: Session, *, actor: Actor) -> list[str]:
    name = select_qualification_names(actor).c.name
    return list(await session.scalars(select(name).order_by(name)))


async def match_qualification_name(session: Session, *, actor: Actor, name: str) -> str:
    """Names are compared exactly, so "acls" takes the spelling of an existing "ACLS"."""
    existing_name = select_qualification_names(actor).c.name
    is_same = func.normalize_search_text(existing_name) == func.normalize_search_text(name)
    return await session.scalar(select(existing_name).where(is_same).limit(1)) or name
