"""What differs between a week's working copy and its last publication."""

from collections.abc import Iterable, Sequence
from datetime import datetime
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import delete

from koridor.core.conditions import match_any_id
from koridor.core.database import Session
from koridor.shifts.models import PublishedChange, ShiftChangeKind, ShiftRole, ShiftWeek
from koridor.shifts.schemas import ShiftChange, ShiftRead


class AssignmentDetails(NamedTuple):
    """The fields whose change notifies the assignee. Other assignments are not among them."""

    staff_id: UUID
    role: ShiftRole
    start_at: datetime
    end_at: datetime
    location: str


class StaffChange(NamedTuple):
    """A row of `PublishedChange`. A first publication has thousands, and stores none."""

    week_id: UUID
    staff_id: UUID
    shift_id: UUID
    kind: ShiftChangeKind
    start_at: datetime
    end_at: datetime


def list_shift_changes(
    published_shifts: Sequence[ShiftRead], working_shifts: Sequence[ShiftRead]
) -> list[ShiftChange]:
    before = {shift.id: shift for shift in published_shifts}
    after = {shift.id: shift for shift in working_shifts}
    return [
        ShiftChange(before=before.get(shift.id), after=after.get(shift.id))
        for shift in sorted((before | after).values(), key=lambda shift: shift.start_at)
        if before.get(shift.id) != after.get(shift.id)
    ]


def list_staff_changes(
    week: ShiftWeek, published_shifts: Iterable[ShiftRead], working_shifts: Iterable[ShiftRead]
) -> list[StaffChange]:
    """A shift that was deleted and created again with the same details has not changed."""
    before = collect_assignment_details(published_shifts)
    after = collect_assignment_details(working_shifts)
    old = {(key.staff_id, shift_id): key for key, shift_id in before.items() if key not in after}
    new = {(key.staff_id, shift_id): key for key, shift_id in after.items() if key not in before}
    entries = [
        (key, details, ShiftChangeKind.DELETED) for key, details in old.items() if key not in new
    ]
    entries += [
        (key, details, ShiftChangeKind.EDITED if key in old else ShiftChangeKind.ADDED)
        for key, details in new.items()
    ]
    return [
        StaffChange(week.id, staff_id, shift_id, kind, details.start_at, details.end_at)
        for (staff_id, shift_id), details, kind in entries
    ]


def collect_assignment_details(shifts: Iterable[ShiftRead]) -> dict[AssignmentDetails, UUID]:
    """Map each assignment to the id of its shift."""
    return {
        AssignmentDetails(
            member.staff_id, member.role, shift.start_at, shift.end_at, shift.location
        ): shift.id
        for shift in shifts
        for member in shift.assignments
    }


async def save_staff_changes(
    session: Session, week: ShiftWeek, changes: Sequence[StaffChange]
) -> None:
    """Replace what earlier revisions of `week` changed for the same people."""
    is_affected = match_any_id(PublishedChange.staff_id, {change.staff_id for change in changes})
    await session.execute(delete(PublishedChange).filter_by(week_id=week.id).where(is_affected))
    session.add_all(
        PublishedChange(
            facility_id=week.facility_id, department_id=week.department_id, **change._asdict()
        )
        for change in changes
    )
