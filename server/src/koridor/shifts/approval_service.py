"""Submitting, approving and returning weeks of one department, together or not at all.

The caller locks the weeks, earliest first. Approval publishes them, through a trigger. A request
that is repeated after a lost response gets the first result.
"""

from collections import defaultdict
from collections.abc import Collection, Mapping, Sequence, Set
from itertools import chain
from uuid import UUID

from sqlalchemy import func, select

from koridor.audit.models import AuditAction
from koridor.audit.service import record_audit_event
from koridor.core.actor import Actor
from koridor.core.clock import get_current_time
from koridor.core.database import Session
from koridor.core.errors import ConflictError, CoreErrorCode, ForbiddenError, InvalidInputError
from koridor.core.records import get_record
from koridor.directory.staff_errors import StaffErrorCode
from koridor.directory.staff_queries import filter_inactive_staff_ids
from koridor.shifts.approval_notifications import (
    APPROVED,
    RETURNED,
    SUBMITTED,
    notify_about_weeks,
    notify_affected_staff,
)
from koridor.shifts.approval_queries import list_approver_ids
from koridor.shifts.changes import StaffChange, list_staff_changes, save_staff_changes
from koridor.shifts.errors import ShiftErrorCode
from koridor.shifts.events import (
    emit_week_update,
    emit_week_updates,
    invalidate_external_availability,
)
from koridor.shifts.models import ShiftWeek, ShiftWeekStatus
from koridor.shifts.queries import (
    ShiftsByWeek,
    collect_staff_ids,
    list_published_shifts,
    list_working_shifts,
    load_week_records,
    load_working_shifts,
)
from koridor.shifts.rules import (
    find_range_conflicts,
    group_warnings,
    has_leader,
    require_confirmed_warnings,
)
from koridor.shifts.schemas import (
    ScheduleConflict,
    ShiftRead,
    ShiftWarning,
    ShiftWarningConfirmation,
    ShiftWeekRead,
)
from koridor.shifts.week_schedules import load_schedules_for_weeks
from koridor.shifts.weeks import invalidate_own_shifts, mark_week_edited, set_week_status

EDITABLE_STATUSES = (ShiftWeekStatus.DRAFT, ShiftWeekStatus.RETURNED)
# These can arise after the submission without changing the week's version.
APPROVER_CONFIRMED_CONFLICTS = {
    ScheduleConflict.LEAVE,
    ScheduleConflict.ABSENCE,
    ScheduleConflict.UNAVAILABLE,
    ScheduleConflict.RESTRICTION,
}


async def lock_week(session: Session, week_id: UUID) -> ShiftWeek:
    return await get_record(session, ShiftWeek, week_id, for_update=True)


async def submit_weeks(
    session: Session, *, actor: Actor, weeks: Sequence[ShiftWeek]
) -> list[ShiftWeekRead]:
    if all(w.status == ShiftWeekStatus.SUBMITTED and w.submitted_by == actor.id for w in weeks):
        return await load_week_records(session, actor=actor, weeks=weeks)
    shifts_by_week = await load_working_shifts(session, weeks=weeks)
    for week, shifts in shifts_by_week.items():
        require_status(week, *EDITABLE_STATUSES)
        require_complete_week(week, shifts)
    await require_active_assignees(session, group_upcoming_shifts(shifts_by_week).keys())
    department_id = weeks[0].department_id
    approver_ids = await list_approver_ids(session, submitter=actor, department_id=department_id)
    if not approver_ids:
        raise ConflictError(
            ShiftErrorCode.SHIFT_WEEK_NO_APPROVER,
            f"no active admin or manager other than staff {actor.id} can approve the weeks of "
            f"department {department_id}",
        )

    # The shared time makes the weeks one submission in the list of approvals.
    submitted_at = get_current_time()
    for week in weeks:
        week.submitted_by = actor.id
        week.submitted_at = submitted_at
        week.approver_id = None
        week.note = None
        await set_week_status(session, week, ShiftWeekStatus.SUBMITTED)
    notify_about_weeks(session, actor, weeks, SUBMITTED, approver_ids)
    return await emit_week_updates(session, actor=actor, shifts_by_week=shifts_by_week)


async def approve_weeks(
    session: Session,
    *,
    actor: Actor,
    reviewed_versions: Mapping[ShiftWeek, int],
    confirmations: Sequence[ShiftWarningConfirmation],
) -> list[ShiftWeekRead]:
    weeks = list(reviewed_versions)
    if is_repeated_decision(reviewed_versions, actor, ShiftWeekStatus.PUBLISHED):
        return await load_week_records(session, actor=actor, weeks=weeks)
    require_decidable(reviewed_versions, actor)
    shifts_by_week = await load_working_shifts(session, weeks=weeks)
    shifts_by_staff = group_upcoming_shifts(shifts_by_week)
    await require_active_assignees(session, shifts_by_staff.keys())
    warnings = await find_approver_warnings(session, actor, weeks, shifts_by_staff)
    require_confirmed_warnings(warnings, confirmations)

    first_publication_ids = {week.id for week in weeks if week.published_at is None}
    changes = []
    for week, shifts in shifts_by_week.items():
        changes += await publish_week(session, actor, week, shifts)
    # After the last week, so that a swap between two of them is seen whole.
    for domain in session.context.domains:
        for handle_publication in domain.week_publication_handlers:
            await handle_publication(session, actor, weeks[0].department_id)
    notify_affected_staff(session, actor, weeks, changes, first_publication_ids)
    notify_about_weeks(session, actor, weeks, APPROVED, [week.submitted_by for week in weeks])
    return await emit_week_updates(session, actor=actor, shifts_by_week=shifts_by_week)


async def publish_week(
    session: Session, actor: Actor, week: ShiftWeek, shifts: Sequence[ShiftRead]
) -> list[StaffChange]:
    published_shifts = await list_published_shifts(session, week_id=week.id)
    changes = list_staff_changes(week, published_shifts, shifts)
    if week.published_at is not None:
        await save_staff_changes(session, week, changes)
    week.approver_id = actor.id
    week.published_at = get_current_time()
    await set_week_status(session, week, ShiftWeekStatus.PUBLISHED)
    affected_ids = {change.staff_id for change in changes}
    invalidate_own_shifts(session, collect_staff_ids(shifts) | affected_ids)
    await invalidate_external_availability(session, week=week, staff_ids=affected_ids)
    record_week_decision(session, actor, week, AuditAction.SHIFT_WEEK_APPROVED)
    return changes


async def return_weeks(
    session: Session, *, actor: Actor, reviewed_versions: Mapping[ShiftWeek, int], note: str
) -> list[ShiftWeekRead]:
    weeks = list(reviewed_versions)
    if is_repeated_decision(reviewed_versions, actor, ShiftWeekStatus.RETURNED):
        return await load_week_records(session, actor=actor, weeks=weeks)
    require_decidable(reviewed_versions, actor)
    for week in weeks:
        week.approver_id = actor.id
        week.note = note
        await set_week_status(session, week, ShiftWeekStatus.RETURNED)
        record_week_decision(session, actor, week, AuditAction.SHIFT_WEEK_RETURNED)
    notify_about_weeks(session, actor, weeks, RETURNED, [week.submitted_by for week in weeks])
    shifts_by_week = await load_working_shifts(session, weeks=weeks)
    return await emit_week_updates(session, actor=actor, shifts_by_week=shifts_by_week)


async def discard_revision(session: Session, *, actor: Actor, week: ShiftWeek) -> ShiftWeekRead:
    """Restore the published version. A week that is already published stays as it is."""
    if week.status != ShiftWeekStatus.PUBLISHED:
        staff_ids = collect_staff_ids(await list_working_shifts(session, week_id=week.id))
        # This withdraws a submitted revision from the list of approvals.
        await mark_week_edited(session, actor, week)
        if not await session.scalar(select(func.discard_week_revision(week.id))):
            raise ConflictError(
                CoreErrorCode.INVALID_TRANSITION, f"week {week.id} has no publication to restore"
            )
        await session.refresh(week)
        published_ids = collect_staff_ids(await list_working_shifts(session, week_id=week.id))
        invalidate_own_shifts(session, published_ids)
        await invalidate_external_availability(session, week=week, staff_ids=staff_ids)
    return await emit_week_update(session, actor=actor, week=week)


def is_repeated_decision(
    reviewed_versions: Mapping[ShiftWeek, int], actor: Actor, status: ShiftWeekStatus
) -> bool:
    return all(
        (week.status, week.approver_id, week.version) == (status, actor.id, version + 1)
        for week, version in reviewed_versions.items()
    )


def require_decidable(reviewed_versions: Mapping[ShiftWeek, int], actor: Actor) -> None:
    for week, version in reviewed_versions.items():
        require_version(week, version)
        require_status(week, ShiftWeekStatus.SUBMITTED)
        if week.submitted_by == actor.id:
            raise ForbiddenError(
                ShiftErrorCode.SHIFT_WEEK_SELF_APPROVAL,
                f"staff {actor.id} submitted week {week.id}",
            )


def require_version(week: ShiftWeek, expected_version: int) -> None:
    if week.version != expected_version:
        raise ConflictError(
            ShiftErrorCode.SHIFT_WEEK_CHANGED,
            f"week {week.id} has version {week.version}, not {expected_version}",
            status=week.status,
        )


def require_status(week: ShiftWeek, *expected_statuses: ShiftWeekStatus) -> None:
    if week.status not in expected_statuses:
        raise ConflictError(
            CoreErrorCode.INVALID_TRANSITION,
            f"week {week.id} has status '{week.status}'; expected {' or '.join(expected_statuses)}",
        )


def require_complete_week(week: ShiftWeek, shifts: Collection[ShiftRead]) -> None:
    # An empty revision is how a published week is cancelled.
    if not shifts and week.published_at is None:
        raise InvalidInputError(ShiftErrorCode.SHIFT_WEEK_EMPTY, f"week {week.id} has no shifts")
    if leaderless_ids := [shift.id for shift in shifts if not has_leader(shift)]:
        raise InvalidInputError(
            ShiftErrorCode.SHIFT_LEADER_MISSING,
            f"shift {leaderless_ids[0]} has no leader",
            shiftIds=leaderless_ids,
        )


def group_upcoming_shifts(shifts_by_week: ShiftsByWeek) -> dict[UUID, list[ShiftRead]]:
    """Map each person to their shifts. One that has started is history, and is not checked."""
    now = get_current_time()
    shifts_by_staff = defaultdict(list)
    for shift in chain(*shifts_by_week.values()):
        if shift.start_at > now:
            for member in shift.assignments:
                shifts_by_staff[member.staff_id].append(shift)
    return shifts_by_staff


async def require_active_assignees(session: Session, staff_ids: Set[UUID]) -> None:
    if inactive_ids := sorted(await filter_inactive_staff_ids(session, staff_ids=staff_ids)):
        raise InvalidInputError(
            StaffErrorCode.STAFF_INACTIVE,
            f"staff {inactive_ids[0]} is deactivated and has an upcoming shift",
            staffIds=inactive_ids,
        )


async def find_approver_warnings(
    session: Session,
    actor: Actor,
    weeks: Sequence[ShiftWeek],
    shifts_by_staff: Mapping[UUID, Sequence[ShiftRead]],
) -> list[ShiftWarning]:
    schedules = await load_schedules_for_weeks(
        session, actor=actor, weeks=weeks, staff_ids=shifts_by_staff, includes_drafts=False
    )
    warnings = []
    for staff_id, schedule in schedules.items():
        if schedule.ranges:
            conflicts = {
                shift.id: find_range_conflicts(schedule, shift) & APPROVER_CONFIRMED_CONFLICTS
                for shift in shifts_by_staff[staff_id]
            }
            warnings += group_warnings(staff_id, conflicts)
    return warnings


def record_week_decision(
    session: Session, actor: Actor, week: ShiftWeek, action: AuditAction
) -> None:
    record_audit_event(
        session,
        actor=actor,
        action=action,
        department_id=week.department_id,
        details={"weekId": week.id, "weekStart": week.week_start},
    )
