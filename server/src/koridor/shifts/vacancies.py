"""Tells managers of the published shifts that a deactivation leaves short."""

from uuid import UUID

from sqlalchemy import func, select

from koridor.core.actor import Actor
from koridor.core.clock import get_current_time
from koridor.core.database import Session
from koridor.directory.models import DepartmentManager
from koridor.notifications.service import merge_notifications, send_notification
from koridor.shifts.models import PublishedAssignment
from koridor.shifts.notification_kinds import ShiftNotification


async def notify_vacated_weeks(session: Session, actor: Actor, staff_id: UUID) -> None:
    """Send one entry, which opens the first week in which `staff_id` has an upcoming shift."""
    assignment = PublishedAssignment
    weeks = await session.execute(
        select(assignment.week_id, func.array_agg(DepartmentManager.staff_id))
        .join(DepartmentManager, DepartmentManager.department_id == assignment.department_id)
        .where(assignment.staff_id == staff_id, assignment.start_at > get_current_time())
        .group_by(assignment.week_id)
        .order_by(func.min(assignment.start_at))
    )
    merge_notifications(
        session,
        kinds=[ShiftNotification.SHIFT_ASSIGNEE_DEACTIVATED],
        into=ShiftNotification.SHIFT_WEEKS_VACATED,
    )
    for week_id, manager_ids in weeks:
        send_notification(
            session,
            kind=ShiftNotification.SHIFT_ASSIGNEE_DEACTIVATED,
            actor_id=actor.id,
            record_id=week_id,
            recipient_ids=manager_ids,
        )
