"""Live updates and notifications of cover requests."""

from collections.abc import Iterable
from datetime import datetime, timedelta
from uuid import UUID

from koridor.core.actor import Role
from koridor.core.clock import get_current_time
from koridor.core.database import Session
from koridor.core.mailer import MailPriority
from koridor.cover.models import CoverRequest
from koridor.cover.notification_kinds import CoverNotification
from koridor.directory.staff_queries import list_active_manager_ids, list_active_staff_ids
from koridor.notifications.service import send_notification
from koridor.realtime import rooms
from koridor.realtime.events import invalidate_queries
from koridor.realtime.schemas import QueryTopic

URGENT_SHIFT_WINDOW = timedelta(hours=48)
# These are mailed when unread however distant the shift is; the others only for an urgent one.
ALWAYS_MAILED_KINDS = (CoverNotification.COVER_REQUESTED, CoverNotification.COVER_INVITED)


def publish_cover_change(session: Session, request: CoverRequest) -> None:
    """Make the readers of `request` refetch it, since its details differ per reader."""
    admins_room = rooms.get_admins_room(request.facility_id)
    reader_rooms = [
        admins_room,
        rooms.get_department_room(request.department_id),
        rooms.get_staff_room(request.staff_id),
    ]
    invalidate_queries(session, QueryTopic.COVER, rooms=reader_rooms)
    manager_rooms = [admins_room, rooms.get_managers_room(request.department_id)]
    invalidate_queries(session, QueryTopic.APPROVALS, QueryTopic.HOME, rooms=manager_rooms)


def get_mail_priority(start_at: datetime) -> MailPriority | None:
    return MailPriority.ALERT if start_at - get_current_time() < URGENT_SHIFT_WINDOW else None


def notify_about_request(
    session: Session,
    actor_id: UUID | None,
    request: CoverRequest,
    kind: CoverNotification,
    staff_ids: Iterable[UUID | None],
    *,
    return_start_at: datetime | None = None,
) -> None:
    start_at = min(request.start_at, return_start_at or request.start_at)
    priority = MailPriority.ALERT if kind in ALWAYS_MAILED_KINDS else get_mail_priority(start_at)
    send_notification(
        session,
        kind=kind,
        actor_id=actor_id,
        record_id=request.id,
        recipient_ids=staff_ids,
        mail_priority=priority if request.end_at > get_current_time() else None,
    )


async def list_responsible_ids(
    session: Session, *, facility_id: UUID, department_id: UUID, excluded_ids: Iterable[UUID]
) -> set[UUID]:
    """Return the department's managers outside `excluded_ids`, or else such admins."""
    excluded = set(excluded_ids)
    manager_ids = await list_active_manager_ids(session, department_id=department_id) - excluded
    return manager_ids or (
        await list_active_staff_ids(session, facility_id=facility_id, role=Role.ADMIN) - excluded
    )


async def list_approver_ids(session: Session, request: CoverRequest, *party_ids: UUID) -> set[UUID]:
    return await list_responsible_ids(
        session,
        facility_id=request.facility_id,
        department_id=request.department_id,
        excluded_ids=[request.staff_id, *party_ids],
    )
