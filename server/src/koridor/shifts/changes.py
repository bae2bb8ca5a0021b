"""What differs between a week's working copy and its last publication."""

from collections.abc import Iterable, Sequence
from datetime import datetime
from typing import NamedTuple
from uuid import UUID

from koridor.shifts.models import ShiftRole
from koridor.shifts.schemas import ShiftChange, ShiftRead


class AssignmentDetails(NamedTuple):
    """The fields whose change notifies the assignee. Other assignments are not among them."""

    staff_id: UUID
    role: ShiftRole
    start_at: datetime
    end_at: datetime
    location: str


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


def list_affected_staff_ids(
    published_shifts: Iterable[ShiftRead], working_shifts: Iterable[ShiftRead]
) -> set[UUID]:
    difference = collect_assignment_details(published_shifts) ^ collect_assignment_details(
        working_shifts
    )
    return {details.staff_id for details in difference}


def collect_assignment_details(shifts: Iterable[ShiftRead]) -> set[AssignmentDetails]:
    return {
        AssignmentDetails(
            member.staff_id, member.role, shift.start_at, shift.end_at, shift.location
        )
        for shift in shifts
        for member in shift.assignments
    }
