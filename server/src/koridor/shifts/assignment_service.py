"""Assigning and removing people. The caller locks the week first and emits its update last."""

from collections import Counter, defaultdict
from collections.abc import Iterable, Mapping, Sequence
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import delete, insert, select

from koridor.core.actor import Actor
from koridor.core.database import Session
from koridor.core.errors import ConflictError, CoreErrorCode, NotFoundError
from koridor.shifts.availability import lock_schedules
from koridor.shifts.errors import ShiftErrorCode
from koridor.shifts.events import invalidate_home_departments
from koridor.shifts.models import Shift, ShiftAssignment, ShiftRole, ShiftWeek
from koridor.shifts.queries import get_shifts
from koridor.shifts.rules import check_schedules
from koridor.shifts.schemas import ShiftAssignmentWrite, ShiftWarning
from koridor.shifts.weeks import mark_week_edited
from koridor.staff.queries import require_active_staff


class AssignmentKey(NamedTuple):
    shift_id: UUID
    staff_id: UUID


async def assign_staff(
    session: Session, *, actor: Actor, week: ShiftWeek, assignments: Sequence[ShiftAssignmentWrite]
) -> list[ShiftWarning]:
    """Save all of `assignments` or none, and return their warnings.

    Someone who already holds a shift gets the given role.
    """
    if not assignments:
        return []
    roles = {AssignmentKey(entry.shift_id, entry.staff_id): entry.role for entry in assignments}
    shifts = await get_shifts(session, week=week, shift_ids={key.shift_id for key in roles})
    rows = await list_assignments(session, shift_ids=shifts)
    existing = {AssignmentKey(row.shift_id, row.staff_id): row for row in rows}
    new_keys = [key for key in roles if key not in existing]
    require_single_leaders({key: row.role for key, row in existing.items()} | roles)
    warnings = await check_new_assignments(session, actor, week, shifts, new_keys)

    await mark_week_edited(session, week)
    # Replacing rows lets two people swap the leader role without violating its unique index.
    if replaced_ids := [existing[key].id for key in roles if key in existing]:
        await session.execute(delete(ShiftAssignment).where(ShiftAssignment.id.in_(replaced_ids)))
    await session.execute(
        insert(ShiftAssignment),
        [
            build_assignment_values(shifts[key.shift_id], key.staff_id, role)
            for key, role in roles.items()
        ],
    )
    new_staff_ids = {key.staff_id for key in new_keys}
    await invalidate_home_departments(session, week=week, staff_ids=new_staff_ids)
    return warnings


async def unassign_staff(
    session: Session, *, actor: Actor, week: ShiftWeek, shift_id: UUID, staff_id: UUID
) -> None:
    actor.require_manager_of(week.department_id)
    assignment = await get_assignment(session, week=week, shift_id=shift_id, staff_id=staff_id)
    await mark_week_edited(session, week)
    await session.delete(assignment)
    await session.flush()
    await invalidate_home_departments(session, week=week, staff_ids={staff_id})


async def list_assignments(session: Session, *, shift_ids: Iterable[UUID]) -> list[ShiftAssignment]:
    statement = select(ShiftAssignment).where(ShiftAssignment.shift_id.in_(shift_ids))
    return list(await session.scalars(statement))


async def find_assignment(
    session: Session, *, week: ShiftWeek, shift_id: UUID, staff_id: UUID
) -> ShiftAssignment | None:
    rows = await session.scalars(
        select(ShiftAssignment).filter_by(week_id=week.id, shift_id=shift_id, staff_id=staff_id)
    )
    return rows.one_or_none()


async def get_assignment(
    session: Session, *, week: ShiftWeek, shift_id: UUID, staff_id: UUID
) -> ShiftAssignment:
    assignment = await find_assignment(session, week=week, shift_id=shift_id, staff_id=staff_id)
    if assignment is None:
        raise NotFoundError(
            CoreErrorCode.NOT_FOUND, f"staff {staff_id} is not assigned to shift {shift_id}"
        )
    return assignment


async def check_new_assignments(
    session: Session,
    actor: Actor,
    week: ShiftWeek,
    shifts: Mapping[UUID, Shift],
    keys: Iterable[AssignmentKey],
) -> list[ShiftWarning]:
    shift_ids_by_staff = defaultdict(list)
    for key in keys:
        shift_ids_by_staff[key.staff_id].append(key.shift_id)
    staff_ids = set(shift_ids_by_staff)
    await require_active_staff(session, staff_ids=staff_ids, field="assignments")
    schedules = await lock_schedules(session, actor=actor, week=week, staff_ids=staff_ids)
    for staff_id, shift_ids in shift_ids_by_staff.items():
        schedules[staff_id].week_shifts |= {shift_id: shifts[shift_id] for shift_id in shift_ids}
    return check_schedules(schedules, shift_ids_by_staff)


def require_single_leaders(roles: Mapping[AssignmentKey, ShiftRole]) -> None:
    leader_counts = Counter(key.shift_id for key, role in roles.items() if role == ShiftRole.LEADER)
    if shift_ids := [shift_id for shift_id, count in leader_counts.items() if count > 1]:
        raise ConflictError(
            ShiftErrorCode.SHIFT_SECOND_LEADER,
            f"shift {shift_ids[0]} would have {leader_counts[shift_ids[0]]} leaders",
            shiftIds=shift_ids,
        )


def build_assignment_values(shift: Shift, staff_id: UUID, role: ShiftRole) -> dict[str, object]:
    return {
        "facility_id": shift.facility_id,
        "department_id": shift.department_id,
        "week_id": shift.week_id,
        "shift_id": shift.id,
        "staff_id": staff_id,
        "role": role,
        "start_at": shift.start_at,
        "end_at": shift.end_at,
    }
