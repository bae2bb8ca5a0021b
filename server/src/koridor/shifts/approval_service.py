"""Submitting, approving and returning weeks of one department, together or not at all.

The caller locks the weeks, earliest first. Approval publishes them, through a trigger.
"""

from collections import defaultdict
from collections.abc import Collection, Sequence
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
from koridor.shifts.availability import load_week_schedules
from koridor.shifts.changes import list_staff_changes, save_staff_changes
from koridor.shifts.errors import ShiftErrorCode
from koridor.shifts.events import emit_week_update, invalidate_external_availability
from koridor.shifts.models import PublishedChange, ShiftWeek, ShiftWeekStatus
from koridor.shifts.queries import list_published_shifts, list_working_shifts
from koridor.shifts.rules import find_warnings, has_leader, require_confirmed_warnings
from koridor.shifts.schemas import (
    ScheduleConflict,
    ShiftRead,
    ShiftWarning,
    ShiftWarningConfirmation,
    ShiftWeekRead,
)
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
    shifts_by_week = {week: await list_working_shifts(session, week_id=week.id) for week in weeks}
    for week, shifts in shifts_by_week.items():
        require_status(week, *EDITABLE_STATUSES)
        require_complete_week(week, shifts)
        await require_active_assignees(session, week, shifts)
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
    return [
        await emit_week_update(session, actor=actor, week=week, shifts=shifts)
        for week, shifts in shifts_by_week.items()
    ]


async def approve_weeks(
    session: Session,
    *,
    actor: Actor,
    weeks: Sequence[ShiftWeek],
    confirmations: Sequence[ShiftWarningConfirmation],
) -> list[ShiftWeekRead]:
    shifts_by_week = {week: await list_working_shifts(session, week_id=week.id) for week in weeks}
    warnings = []
    for week, shifts in shifts_by_week.items():
        await require_active_assignees(session, week, shifts)
        warnings += await find_approver_warnings(session, actor, week, shifts)
    require_confirmed_warnings(warnings, confirmations)

    first_publication_ids = {week.id for week in weeks if week.published_at is None}
    changes = []
    for week, shifts in shifts_by_week.items():
        changes += await publish_week(session, actor, week, shifts)
    notify_affected_staff(session, actor, weeks, changes, first_publication_ids)
    notify_about_weeks(session, actor, weeks, APPROVED, [week.submitted_by for week in weeks])
    return [
        await emit_week_update(session, actor=actor, week=week, shifts=shifts)
        for week, shifts in shifts_by_week.items()
    ]


async def publish_week(
    session: Session, actor: Actor, week: ShiftWeek, shifts: Sequence[ShiftRead]
) -> list[PublishedChange]:
    published_shifts = await list_published_shifts(session, week_id=week.id)
    changes = list_staff_changes(week, published_shifts, shifts)
    if week.published_at is not None:
        await save_staff_changes(session, week, changes)
    week.approver_id = actor.id
    week.published_at = get_current_time()
    await set_week_status(session, week, ShiftWeekStatus.PUBLISHED)
    for domain in session.context.domains:
        for handle_publication in domain.week_publication_handlers:
            await handle_publication(session, actor, week.id)
    affected_ids = {change.staff_id for change in changes}
    invalidate_own_shifts(session, collect_staff_ids(shifts) | affected_ids)
    await invalidate_external_availability(session, week=week, staff_ids=affected_ids)
    record_week_decision(session, actor, week, AuditAction.SHIFT_WEEK_APPROVED)
    return changes


async def return_weeks(
    session: Session, *, actor: Actor, weeks: Sequence[ShiftWeek], note: str
) -> list[ShiftWeekRead]:
    for week in weeks:
        week.approver_id = actor.id
        week.note = note
        await set_week_status(session, week, ShiftWeekStatus.RETURNED)
        record_week_decision(session, actor, week, AuditAction.SHIFT_WEEK_RETURNED)
    notify_about_weeks(session, actor, weeks, RETURNED, [week.submitted_by for week in weeks])
    return [await emit_week_update(session, actor=actor, week=week) for week in weeks]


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


def require_decidable(week: ShiftWeek, *, actor: Actor, reviewed_version: int) -> None:
    require_version(week, reviewed_version)
    require_status(week, ShiftWeekStatus.SUBMITTED)
    if week.submitted_by == actor.id:
        raise ForbiddenError(
            ShiftErrorCode.SHIFT_WEEK_SELF_APPROVAL, f"staff {actor.id} submitted week {week.id}"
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


async def require_active_assignees(
    session: Session, week: ShiftWeek, shifts: Collection[ShiftRead]
) -> None:
    """A shift that has started is history, so it may keep deactivated staff."""
    staff_ids = collect_staff_ids(filter_upcoming_shifts(shifts))
    if inactive_ids := sorted(await filter_inactive_staff_ids(session, staff_ids=staff_ids)):
        raise InvalidInputError(
            StaffErrorCode.STAFF_INACTIVE,
            f"staff {inactive_ids[0]} is deactivated and has an upcoming shift in week {week.id}",
            staffIds=inactive_ids,
        )


async def find_approver_warnings(
    session: Session, actor: Actor, week: ShiftWeek, shifts: Collection[ShiftRead]
) -> list[ShiftWarning]:
    shifts_by_staff = defaultdict(list)
    for shift in filter_upcoming_shifts(shifts):
        for member in shift.assignments:
            shifts_by_staff[member.staff_id].append(shift)
    schedules = await load_week_schedules(
        session, actor=actor, week=week, staff_ids=shifts_by_staff
    )
    return [
        warning
        for staff_id, schedule in schedules.items()
        if schedule.ranges
        for warning in find_warnings(schedule, shifts_by_staff[staff_id])
        if warning.kind in APPROVER_CONFIRMED_CONFLICTS
    ]


def filter_upcoming_shifts(shifts: Collection[ShiftRead]) -> list[ShiftRead]:
    now = get_current_time()
    return [shift for shift in shifts if shift.start_at > now]


def collect_staff_ids(shifts: Collection[ShiftRead]) -> set[UUID]:
    return {member.staff_id for shift in shifts for member in shift.assignments}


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
