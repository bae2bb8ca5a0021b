"""A department's shift types. Changing one changes no shift that was created from it."""

from collections.abc import Sequence
from datetime import time
from uuid import UUID

from sqlalchemy import select

from koridor.core.actor import Actor
from koridor.core.database import Session
from koridor.core.errors import InvalidInputError
from koridor.core.records import acquire_advisory_lock, find_record, get_record
from koridor.directory.models import Department
from koridor.shifts.errors import ShiftErrorCode
from koridor.shifts.events import invalidate_department_rosters
from koridor.shifts.models import ShiftType
from koridor.shifts.qualifications import match_qualification_name
from koridor.shifts.type_schemas import ShiftTypeRead, ShiftTypeWrite

MAX_TYPES_PER_DEPARTMENT = 20


async def list_shift_types(session: Session, *, department_id: UUID) -> list[ShiftTypeRead]:
    """Archived types are included, because existing shifts name them."""
    shift_types = await session.scalars(select(ShiftType).filter_by(department_id=department_id))
    return sorted(map(ShiftTypeRead.model_validate, shift_types), key=get_sort_key)


def get_sort_key(shift_type: ShiftTypeRead) -> tuple[bool, time, time, str]:
    """Types are in the order of the day, with 24-hour duties last."""
    start_time, end_time = shift_type.start_time, shift_type.end_time
    return start_time == end_time, start_time, end_time, shift_type.name


async def save_shift_type(
    session: Session, *, actor: Actor, shift_type_id: UUID, values: ShiftTypeWrite
) -> ShiftTypeRead:
    """Create or replace the type."""
    actor.require_manager_of(values.department_id)
    await get_record(session, Department, values.department_id)
    await acquire_advisory_lock(session, f"shift-types:{values.department_id}")
    siblings = await list_shift_types(session, department_id=values.department_id)
    if not values.is_archived:
        require_unique_type(
            values, [s for s in siblings if s.id != shift_type_id and not s.is_archived]
        )
    for requirement in values.required_qualifications:
        requirement.name = await match_qualification_name(
            session, actor=actor, name=requirement.name
        )
    shift_type = await find_record(session, ShiftType, shift_type_id)
    if shift_type is None:
        shift_type = ShiftType(
            id=shift_type_id, facility_id=actor.facility_id, department_id=values.department_id
        )
        session.add(shift_type)
    actor.require_manager_of(shift_type.department_id)
    for field, value in values.model_dump(by_alias=False, exclude={"department_id"}).items():
        setattr(shift_type, field, value)
    await session.flush()
    invalidate_department_rosters(session, actor, shift_type.department_id)
    return ShiftTypeRead.model_validate(shift_type)


def require_unique_type(values: ShiftTypeWrite, others: Sequence[ShiftTypeRead]) -> None:
    if len(others) >= MAX_TYPES_PER_DEPARTMENT:
        raise InvalidInputError(
            ShiftErrorCode.SHIFT_TYPE_LIMIT_EXCEEDED,
            f"department {values.department_id} already has {len(others)} shift types",
            limit=MAX_TYPES_PER_DEPARTMENT,
        )
    key = (values.start_time, values.end_time, values.location)
    for other in others:
        if (other.start_time, other.end_time, other.location) == key:
            raise InvalidInputError(
                ShiftErrorCode.SHIFT_TYPE_DUPLICATE,
                f"shift type {other.id} has the same startTime, endTime and location",
                field="location",
            )
