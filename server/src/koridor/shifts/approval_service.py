"""Submitting, approving and returning a week. Approval publishes it, through a trigger."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import select

from koridor.audit.models import AuditAction
from koridor.audit.service import record_audit_event
from koridor.core.actor import Actor
from koridor.core.clock import get_current_time
from koridor.core.conditions import match_id_parameter
from koridor.core.database import Session
from koridor.core.errors import ConflictError, CoreErrorCode, ForbiddenError, InvalidInputError
from koridor.core.notification_kinds import NotificationKind
from koridor.core.records import get_record
from koridor.directory.staff_errors import StaffErrorCode
from koridor.directory.staff_models import Staff
from koridor.notifications.service import send_notification
from koridor.shifts.approval_queries import list_approver_ids
from koridor.shifts.changes import list_affected_staff_ids
from koridor.shifts.errors import ShiftErrorCode
from koridor.shifts.events import emit_week_update, invalidate_external_availability
from koridor.shifts.models import ShiftWeek, ShiftWeekStatus
from koridor.shifts.notification_kinds import ShiftNotification
from koridor.shifts.queries import list_published_shifts, list_working_shifts
from koridor.shifts.rules import has_leader
from koridor.shifts.schemas import ShiftRead, ShiftWeekRead
from koridor.shifts.weeks import exclude_members, invalidate_own_shifts, set_week_status

SELECT_INACTIVE_IDS = (
    select(Staff.id)
    .where(match_id_parameter(Staff.id, "staff_ids"), ~Staff.is_active)
    .order_by(Staff.full_name)
)


async def submit_shift_week(session: Session, *, actor: Actor, week_id: UUID) -> ShiftWeekRead:
    week = await get_record(session, ShiftWeek, week_id, for_update=True)
    return await submit_locked_week(session, actor=actor, week=week)


async def submit_locked_week(session: Session, *, actor: Actor, week: ShiftWeek) -> ShiftWeekRead:
    require_status(week, ShiftWeekStatus.DRAFT, ShiftWeekStatus.RETURNED)
    shifts = await list_working_shifts(session, week_id=week.id)
    require_complete_week(week, shifts)
    await require_active_assignees(session, week, shifts)
    approver_ids = await list_approver_ids(
        session, submitter=actor, department_id=week.department_id
    )
    if not approver_ids:
        raise ConflictError(
            ShiftErrorCode.SHIFT_WEEK_NO_APPROVER,
            f"no active admin or manager other than staff {actor.id} can approve week {week.id}",
        )

    week.submitted_by = actor.id
    week.submitted_at = get_current_time()
    week.approver_id = None
    week.note = None
    await set_week_status(session, week, ShiftWeekStatus.SUBMITTED)
    notify_staff(session, actor, week, ShiftNotification.SHIFT_WEEK_SUBMITTED, approver_ids)
    return await emit_week_update(session, actor=actor, week=week, shifts=shifts)


async def approve_shift_week(
    session: Session, *, actor: Actor, week_id: UUID, reviewed_version: int
) -> ShiftWeekRead:
    week = await lock_submitted_week(session, actor, week_id, reviewed_version)
    shifts = await list_working_shifts(session, week_id=week.id)
    await require_active_assignees(session, week, shifts)
    if week.published_at is None:
        published_shifts = []
        staff_kind = ShiftNotification.SHIFT_WEEK_PUBLISHED
    else:
        published_shifts = await list_published_shifts(session, week_id=week.id)
        staff_kind = ShiftNotification.SHIFT_WEEK_CHANGED
    affected_ids = list_affected_staff_ids(published_shifts, shifts)

    week.approver_id = actor.id
    week.published_at = get_current_time()
    await set_week_status(session, week, ShiftWeekStatus.PUBLISHED)
    await run_publication_handlers(session, actor, week)
    assigned_ids = {member.staff_id for shift in shifts for member in shift.assignments}
    invalidate_own_shifts(session, assigned_ids | affected_ids)
    await invalidate_external_availability(session, week=week, staff_ids=affected_ids)
    notify_staff(session, actor, week, staff_kind, affected_ids)
    record_week_decision(
        session, actor, week, AuditAction.SHIFT_WEEK_APPROVED, ShiftNotification.SHIFT_WEEK_APPROVED
    )
    return await emit_week_update(session, actor=actor, week=week, shifts=shifts)


async def run_publication_handlers(session: Session, actor: Actor, week: ShiftWeek) -> None:
    for domain in session.context.domains:
        for handle_publication in domain.week_publication_handlers:
            await handle_publication(session, actor, week.id)


async def return_shift_week(
    session: Session, *, actor: Actor, week_id: UUID, reviewed_version: int, note: str
) -> ShiftWeekRead:
    week = await lock_submitted_week(session, actor, week_id, reviewed_version)
    week.approver_id = actor.id
    week.note = note
    await set_week_status(session, week, ShiftWeekStatus.RETURNED)
    record_week_decision(
        session, actor, week, AuditAction.SHIFT_WEEK_RETURNED, ShiftNotification.SHIFT_WEEK_RETURNED
    )
    return await emit_week_update(session, actor=actor, week=week)


async def lock_submitted_week(
    session: Session, actor: Actor, week_id: UUID, reviewed_version: int
) -> ShiftWeek:
    week = await get_record(session, ShiftWeek, week_id, for_update=True)
    if week.version != reviewed_version:
        raise ConflictError(
            ShiftErrorCode.SHIFT_WEEK_CHANGED,
            f"week {week.id} has version {week.version}, not {reviewed_version}",
            status=week.status,
        )
    require_status(week, ShiftWeekStatus.SUBMITTED)
    if week.submitted_by == actor.id:
        raise ForbiddenError(
            ShiftErrorCode.SHIFT_WEEK_SELF_APPROVAL, f"staff {actor.id} submitted week {week.id}"
        )
    return week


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
    now = get_current_time()
    staff_ids = [
        member.staff_id for shift in shifts if shift.start_at > now for member in shift.assignments
    ]
    non_member_ids = await exclude_members(session, week, staff_ids)
    if not non_member_ids:
        return
    parameters = {"staff_ids": list(non_member_ids)}
    if inactive_ids := list(await session.scalars(SELECT_INACTIVE_IDS, parameters)):
        raise InvalidInputError(
            StaffErrorCode.STAFF_INACTIVE,
            f"staff {inactive_ids[0]} is deactivated and has an upcoming shift in week {week.id}",
            staffIds=inactive_ids,
        )


def record_week_decision(
    session: Session, actor: Actor, week: ShiftWeek, action: AuditAction, kind: NotificationKind
) -> None:
    """Write the decision to the audit log and notify the submitter."""
    record_audit_event(
        session,
        actor=actor,
        action=action,
        department_id=week.department_id,
        details={"weekId": week.id, "weekStart": week.week_start},
    )
    if week.submitted_by is not None:
        notify_staff(session, actor, week, kind, {week.submitted_by})


def notify_staff(
    session: Session,
    actor: Actor,
    week: ShiftWeek,
    kind: NotificationKind,
    recipient_ids: Collection[UUID],
) -> None:
    send_notification(
        session, kind=kind, actor_id=actor.id, record_id=week.id, recipient_ids=recipient_ids
    )
