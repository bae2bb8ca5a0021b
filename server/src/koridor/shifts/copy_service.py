"""Copying one week of a department into another. Repeating a copy adds nothing."""

from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass, field
from uuid import UUID, uuid4

from koridor.core.actor import Actor
from koridor.core.clock import get_current_time
from koridor.core.database import Session
from koridor.core.errors import InvalidInputError
from koridor.directory.queries import get_facility
from koridor.directory.staff_queries import filter_inactive_staff_ids
from koridor.shifts.assignment_service import AssignmentKey, insert_assignments
from koridor.shifts.availability import lock_week_schedules
from koridor.shifts.errors import ShiftErrorCode
from koridor.shifts.events import emit_week_updates, invalidate_external_availability
from koridor.shifts.models import ShiftRole, ShiftWeek
from koridor.shifts.periods import move_shift_period
from koridor.shifts.queries import collect_staff_ids, list_working_shifts
from koridor.shifts.rules import StaffSchedule, has_leader, list_conflicts
from koridor.shifts.schemas import (
    ShiftMember,
    ShiftRead,
    ShiftSkipReason,
    ShiftWeekCopy,
    ShiftWeekCopyResult,
    SkippedShiftAssignment,
)
from koridor.shifts.shift_service import insert_shifts
from koridor.shifts.weeks import get_week_id, lock_week_for_edit, mark_week_edited


@dataclass
class AssignmentPlan:
    roles: dict[AssignmentKey, ShiftRole] = field(default_factory=dict)
    skipped_assignments: list[SkippedShiftAssignment] = field(default_factory=list)


async def copy_shift_week(
    session: Session, *, actor: Actor, copy: ShiftWeekCopy
) -> ShiftWeekCopyResult:
    week = await lock_week_for_edit(session, actor=actor, edit=copy)
    sources = await list_moved_shifts(session, actor, copy)
    existing_shifts = (
        await list_working_shifts(session, week_id=week.id) if week.has_been_edited else []
    )
    targets, new_shifts = match_shifts(sources, existing_shifts)
    plan = AssignmentPlan()
    if copy.include_staff:
        plan = await plan_assignments(session, actor, week, sources, targets)

    if new_shifts or plan.roles:
        await mark_week_edited(session, actor, week)
    await insert_shifts(
        session, actor=actor, week=week, shifts=new_shifts, created_at=get_current_time()
    )
    await insert_assignments(session, week=week, roles=plan.roles)
    assigned_ids = {key.staff_id for key in plan.roles}
    await invalidate_external_availability(session, week=week, staff_ids=assigned_ids)
    # An empty week now holds exactly `targets`, so it is not read back.
    shifts = await list_working_shifts(session, week_id=week.id) if existing_shifts else targets
    [record] = await emit_week_updates(session, actor=actor, shifts_by_week={week: shifts})
    return ShiftWeekCopyResult(
        week=record,
        created_shift_count=len(new_shifts),
        created_assignment_count=len(plan.roles),
        skipped_assignments=plan.skipped_assignments,
    )


async def list_moved_shifts(session: Session, actor: Actor, copy: ShiftWeekCopy) -> list[ShiftRead]:
    """Return the source week's shifts, with their times moved into the target week."""
    source_week_id = get_week_id(copy.department_id, copy.source_week_start)
    shifts = await list_working_shifts(session, week_id=source_week_id)
    if not shifts:
        raise InvalidInputError(
            ShiftErrorCode.SHIFT_WEEK_EMPTY,
            f"the week of sourceWeekStart ({copy.source_week_start}) has no shifts",
            field="sourceWeekStart",
        )
    facility = await get_facility(session, actor=actor)
    offset = copy.week_start - copy.source_week_start
    for shift in shifts:
        period = move_shift_period(shift, offset, facility.zone_info)
        shift.start_at, shift.end_at = period.start_at, period.end_at
    return shifts


def match_shifts(
    sources: Sequence[ShiftRead], existing_shifts: Sequence[ShiftRead]
) -> tuple[list[ShiftRead], list[ShiftRead]]:
    """Return the target of each source, and those of the targets that do not exist yet."""
    candidates = defaultdict(list)
    for shift in existing_shifts:
        candidates[shift.start_at, shift.end_at, shift.location].append(shift)
    # Identical shifts are listed by id, so ascending ids keep the order of `sources`.
    new_ids = sorted(uuid4() for _ in sources)
    targets, new_shifts = [], []
    for source, new_id in zip(sources, new_ids, strict=True):
        if matches := candidates[source.start_at, source.end_at, source.location]:
            target = matches.pop(0)
        else:
            target = source.model_copy(update={"id": new_id, "assignments": []})
            new_shifts.append(target)
        targets.append(target)
    return targets, new_shifts


async def plan_assignments(
    session: Session,
    actor: Actor,
    week: ShiftWeek,
    sources: Sequence[ShiftRead],
    targets: Sequence[ShiftRead],
) -> AssignmentPlan:
    """Add the members of each source to its target, except those who cannot take it."""
    staff_ids = collect_staff_ids(sources)
    schedules = await lock_week_schedules(session, actor=actor, week=week, staff_ids=staff_ids)
    inactive_ids = await filter_inactive_staff_ids(session, staff_ids=staff_ids)
    plan = AssignmentPlan()
    for source, target in zip(sources, targets, strict=True):
        # People who are already on the target stand in for those of the source.
        capacity = len(source.assignments)
        if target.assignments:
            capacity = min(capacity, target.headcount)
        present_ids = {member.staff_id for member in target.assignments}
        for member in source.assignments:
            if member.staff_id in present_ids:
                continue
            schedule = schedules[member.staff_id]
            if reason := find_skip_reason(member, target, capacity, schedule, inactive_ids):
                plan.skipped_assignments.append(
                    SkippedShiftAssignment(shift_id=target.id, reason=reason, **dict(member))
                )
            else:
                plan.roles[AssignmentKey(target.id, member.staff_id)] = member.role
                schedules[member.staff_id] = schedule.replace_shifts(added=[target])
                target.assignments.append(member)
    return plan


def find_skip_reason(
    member: ShiftMember,
    target: ShiftRead,
    capacity: int,
    schedule: StaffSchedule,
    inactive_ids: set[UUID],
) -> ShiftSkipReason | None:
    if target.start_at <= get_current_time():
        return ShiftSkipReason.STARTED
    if member.staff_id in inactive_ids:
        return ShiftSkipReason.INACTIVE
    if member.role == ShiftRole.LEADER and has_leader(target):
        return ShiftSkipReason.SECOND_LEADER
    if len(target.assignments) >= capacity:
        return ShiftSkipReason.FULL
    conflicts = list_conflicts(schedule, target)
    return ShiftSkipReason[conflicts[0].name] if conflicts else None
