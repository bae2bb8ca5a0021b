"""Queued assignment edits.

Each person's assignment counts as one field of the shift, so the later of two edits to it wins,
also when one of them is a removal.
"""

from datetime import datetime
from uuid import UUID

from koridor.core.actor import Actor
from koridor.core.database import Session
from koridor.core.outbox_handlers import EditResult
from koridor.core.records import is_superseded
from koridor.shifts.assignment_service import (
    AssignmentKey,
    ShiftSelection,
    change_assignments,
    load_selection,
    require_assignment,
)
from koridor.shifts.events import emit_week_update
from koridor.shifts.models import Shift
from koridor.shifts.outbox_schemas import ShiftAssignItem, ShiftRoleItem, ShiftUnassignItem
from koridor.shifts.queries import require_shifts
from koridor.shifts.rules import require_confirmed_warnings
from koridor.shifts.schemas import ShiftAssignmentWrite, ShiftWarningConfirmation
from koridor.shifts.weeks import lock_week_for_edit


async def apply_assign_item(session: Session, *, actor: Actor, item: ShiftAssignItem) -> EditResult:
    edit = item.payload
    week = await lock_week_for_edit(session, actor=actor, edit=edit)
    shift_ids = {entry.shift_id for entry in edit.assignments}
    selection = await load_selection(session, week=week, shift_ids=shift_ids)
    require_shifts(week, shift_ids, selection.shifts)
    return await save_assignments(
        session, actor, selection, edit.assignments, edit.confirmed_warnings, item.updated_at
    )


async def apply_role_item(session: Session, *, actor: Actor, item: ShiftRoleItem) -> EditResult:
    edit = item.payload
    week = await lock_week_for_edit(session, actor=actor, edit=edit)
    selection = await load_selection(session, week=week, shift_ids={edit.shift_id})
    # A role change must not bring back someone who has been removed.
    require_assignment(selection, AssignmentKey(edit.shift_id, edit.staff_id))
    return await save_assignments(session, actor, selection, [edit], [], item.updated_at)


async def apply_unassign_item(
    session: Session, *, actor: Actor, item: ShiftUnassignItem
) -> EditResult:
    key = AssignmentKey(item.payload.shift_id, item.payload.staff_id)
    week = await lock_week_for_edit(session, actor=actor, edit=item.payload)
    selection = await load_selection(session, week=week, shift_ids={key.shift_id})
    if key not in selection.roles:
        return EditResult()
    shift = selection.shifts[key.shift_id]
    if is_superseded(shift, get_assignment_field(key.staff_id), item.updated_at):
        return EditResult(superseded_fields=["assignments"])
    await change_assignments(session, actor=actor, selection=selection, removed_keys={key})
    record_edit_time(shift, key.staff_id, item.updated_at)
    change = await emit_week_update(session, actor=actor, week=week)
    return EditResult(change)


async def save_assignments(
    session: Session,
    actor: Actor,
    selection: ShiftSelection,
    assignments: list[ShiftAssignmentWrite],
    confirmations: list[ShiftWarningConfirmation],
    edited_at: datetime,
) -> EditResult:
    """Save the assignments that no later edit superseded, and return the superseded fields."""
    shifts = selection.shifts
    changes = [
        entry
        for entry in assignments
        if selection.roles.get(AssignmentKey(entry.shift_id, entry.staff_id)) != entry.role
    ]
    current_changes = [
        entry
        for entry in changes
        if not is_superseded(
            shifts[entry.shift_id], get_assignment_field(entry.staff_id), edited_at
        )
    ]
    warnings = await change_assignments(
        session, actor=actor, selection=selection, assignments=current_changes
    )
    require_confirmed_warnings(warnings, confirmations)
    for entry in current_changes:
        record_edit_time(shifts[entry.shift_id], entry.staff_id, edited_at)
    change = await emit_week_update(session, actor=actor, week=selection.week)
    return EditResult(change, ["assignments"] if len(current_changes) < len(changes) else [])


def get_assignment_field(staff_id: UUID) -> str:
    return f"assignment:{staff_id}"


def record_edit_time(shift: Shift, staff_id: UUID, edited_at: datetime) -> None:
    field = get_assignment_field(staff_id)
    shift.field_updated_at = {**shift.field_updated_at, field: edited_at.isoformat()}
