"""Assigning and removing people. The caller locks the week first and emits its update last."""

from collections import Counter, defaultdict
from collections.abc import Collection, Iterable, Mapping, Sequence, Set
from dataclasses import dataclass
from functools import cached_property
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import bindparam, select, text

from koridor.core.actor import Actor
from koridor.core.conditions import match_id_parameter
from koridor.core.database import Session
from koridor.core.errors import ConflictError, CoreErrorCode, NotFoundError
from koridor.directory.staff_queries import require_active_staff
from koridor.shifts.availability import lock_staff_schedules
from koridor.shifts.errors import ShiftErrorCode
from koridor.shifts.events import invalidate_external_availability
from koridor.shifts.models import Shift, ShiftAssignment, ShiftRole, ShiftWeek
from koridor.shifts.queries import require_shifts
from koridor.shifts.rules import ScheduledShift, check_schedules
from koridor.shifts.schemas import ShiftAssignmentWrite, ShiftWarning
from koridor.shifts.week_schedules import load_schedules_for_weeks
from koridor.shifts.weeks import mark_week_edited

SELECT_SHIFTS_WITH_ROLES = (
    select(Shift, ShiftAssignment.staff_id, ShiftAssignment.role)
    .outerjoin(ShiftAssignment, ShiftAssignment.shift_id == Shift.id)
    .where(Shift.week_id == bindparam("week_id"), match_id_parameter(Shift.id, "shift_ids"))
)
# One statement for all rows, so that PostgreSQL prepares the policies and constraints once.
INSERT_ASSIGNMENTS = text("""
    INSERT INTO shift_assignments
        (facility_id, department_id, week_id, shift_id, staff_id, role, start_at, end_at)
    SELECT facility_id, department_id, week_id, shift_id, staff_id, role, start_at, end_at
    FROM unnest(CAST(:shift_ids AS uuid[]), CAST(:staff_ids AS uuid[]), CAST(:roles AS text[]))
        AS entry (shift_id, staff_id, role)
    JOIN shifts ON shifts.id = shift_id AND week_id = :week_id
""")
DELETE_ASSIGNMENTS = text("""
    DELETE FROM shift_assignments
    WHERE (shift_id, staff_id) IN (
        SELECT * FROM unnest(CAST(:shift_ids AS uuid[]), CAST(:staff_ids AS uuid[]))
    )
""")


class AssignmentKey(NamedTuple):
    shift_id: UUID
    staff_id: UUID


@dataclass(frozen=True)
class ShiftSelection:
    """Some shifts of a locked week, and the roles that people hold on them before an edit."""

    week: ShiftWeek
    shifts: dict[UUID, Shift]
    roles: dict[AssignmentKey, ShiftRole]


@dataclass(frozen=True)
class AssignmentChange:
    selection: ShiftSelection
    # Someone who already holds a shift gets the given role.
    roles: dict[AssignmentKey, ShiftRole]
    removed_keys: Set[AssignmentKey] = frozenset()

    @cached_property
    def new_keys(self) -> list[AssignmentKey]:
        return [key for key in self.roles if key not in self.selection.roles]


async def load_selection(
    session: Session, *, week: ShiftWeek, shift_ids: Set[UUID]
) -> ShiftSelection:
    """Load those of `shift_ids` that `week` has."""
    parameters = {"week_id": week.id, "shift_ids": list(shift_ids)}
    rows = await session.execute(SELECT_SHIFTS_WITH_ROLES, parameters)
    selection = ShiftSelection(week, {}, {})
    for shift, staff_id, role in rows:
        selection.shifts[shift.id] = shift
        if staff_id is not None:
            selection.roles[AssignmentKey(shift.id, staff_id)] = role
    return selection


async def change_assignments(
    session: Session,
    *,
    actor: Actor,
    selection: ShiftSelection,
    assignments: Sequence[ShiftAssignmentWrite] = (),
    removed_keys: Set[AssignmentKey] = frozenset(),
) -> list[ShiftWarning]:
    """Delete `removed_keys` and save `assignments`, and return their warnings."""
    change = AssignmentChange(selection, map_roles(assignments), removed_keys)
    return await save_assignment_changes(session, actor=actor, changes=[change])


def map_roles(assignments: Iterable[ShiftAssignmentWrite]) -> dict[AssignmentKey, ShiftRole]:
    return {AssignmentKey(entry.shift_id, entry.staff_id): entry.role for entry in assignments}


async def save_assignment_changes(
    session: Session, *, actor: Actor, changes: Sequence[AssignmentChange]
) -> list[ShiftWarning]:
    """Check the changes of several weeks together, save all or none, and return warnings."""
    for change in changes:
        selection = change.selection
        require_shifts(selection.week, {key.shift_id for key in change.roles}, selection.shifts)
        kept_roles = {
            k: role for k, role in selection.roles.items() if k not in change.removed_keys
        }
        require_single_leaders(kept_roles | change.roles)
    warnings = await check_new_assignments(session, actor, changes)
    for change in changes:
        if change.roles or change.removed_keys:
            await write_change(session, actor, change)
    return warnings


async def write_change(session: Session, actor: Actor, change: AssignmentChange) -> None:
    week, roles = change.selection.week, change.roles
    await mark_week_edited(session, actor, week)
    # Replacing rows lets two people swap the leader role without violating its unique index.
    replaced_keys = roles.keys() & change.selection.roles.keys()
    await delete_assignments(session, replaced_keys | change.removed_keys)
    await insert_assignments(session, week=week, roles=roles)
    changed_staff_ids = {key.staff_id for key in (*change.new_keys, *change.removed_keys)}
    await invalidate_external_availability(session, week=week, staff_ids=changed_staff_ids)


async def insert_assignments(
    session: Session, *, week: ShiftWeek, roles: Mapping[AssignmentKey, ShiftRole]
) -> None:
    """Insert assignments that the caller has checked, for shifts of the draft `week`."""
    if roles:
        parameters = {"week_id": week.id, "roles": list(roles.values())}
        await session.execute(INSERT_ASSIGNMENTS, {**parameters, **build_key_arrays(roles)})


async def delete_assignments(session: Session, keys: Collection[AssignmentKey]) -> None:
    if keys:
        await session.execute(DELETE_ASSIGNMENTS, build_key_arrays(keys))


def build_key_arrays(keys: Collection[AssignmentKey]) -> dict[str, list[UUID]]:
    return {
        "shift_ids": [key.shift_id for key in keys],
        "staff_ids": [key.staff_id for key in keys],
    }


async def check_new_assignments(
    session: Session, actor: Actor, changes: Sequence[AssignmentChange]
) -> list[ShiftWarning]:
    shifts_by_staff = defaultdict(list)
    for change in changes:
        shifts = {
            shift.id: ScheduledShift(shift.id, shift.start_at, shift.end_at, shift.week_id)
            for shift in change.selection.shifts.values()
        }
        for shift_id, staff_id in change.new_keys:
            shifts_by_staff[staff_id].append(shifts[shift_id])
    if not (staff_ids := set(shifts_by_staff)):
        return []
    await require_active_staff(session, staff_ids=staff_ids, field="assignments")
    await lock_staff_schedules(session, staff_ids)
    weeks = [change.selection.week for change in changes]
    schedules = await load_schedules_for_weeks(
        session, actor=actor, weeks=weeks, staff_ids=staff_ids
    )
    return check_schedules(schedules, shifts_by_staff, {week.id for week in weeks})


def require_assignment(selection: ShiftSelection, key: AssignmentKey) -> None:
    if key not in selection.roles:
        raise NotFoundError(
            CoreErrorCode.NOT_FOUND, f"staff {key.staff_id} is not assigned to shift {key.shift_id}"
        )


def require_single_leaders(roles: Mapping[AssignmentKey, ShiftRole]) -> None:
    leader_counts = Counter(key.shift_id for key, role in roles.items() if role == ShiftRole.LEADER)
    if shift_ids := [shift_id for shift_id, count in leader_counts.items() if count > 1]:
        raise ConflictError(
            ShiftErrorCode.SHIFT_SECOND_LEADER,
            f"shift {shift_ids[0]} would have {leader_counts[shift_ids[0]]} leaders",
            shiftIds=shift_ids,
        )
