"""Live updates and notifications of cover requests."""

from collections.abc import Iterable
from uuid import UUID

from koridor.core.actor import Actor
from koridor.core.context import AppContext
from koridor.core.database import Session
from koridor.core.notification_kinds import NotificationKind
from koridor.core.transactions import begin_owner_transaction
from koridor.cover.eligibility import find_cover_conflicts
from koridor.cover.models import CoverRequest
from koridor.cover.notification_kinds import CoverNotification
from koridor.directory.staff_queries import list_active_member_ids, list_manager_or_admin_ids
from koridor.notifications.service import send_notification
from koridor.realtime import rooms
from koridor.realtime.events import invalidate_queries
from koridor.realtime.schemas import QueryTopic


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


def notify_about_request(
    session: Session,
    actor: Actor,
    request: CoverRequest,
    kind: NotificationKind,
    staff_ids: Iterable[UUID],
) -> None:
    send_notification(
        session, kind=kind, actor_id=actor.id, record_id=request.id, recipient_ids=staff_ids
    )


async def list_cover_approver_ids(session: Session, request: CoverRequest) -> set[UUID]:
    return await list_manager_or_admin_ids(
        session,
        facility_id=request.facility_id,
        department_id=request.department_id,
        requester_id=request.staff_id,
    )


async def notify_eligible_staff(context: AppContext, actor: Actor, request: CoverRequest) -> None:
    """Choose recipients as the owner: row security hides colleagues' schedules from `actor`."""
    async with begin_owner_transaction(context) as session:
        member_ids = await list_active_member_ids(session, department_id=request.department_id)
        conflicts = await find_cover_conflicts(session, requests=[request], staff_ids=member_ids)
        eligible_ids = {staff_id for staff_id in member_ids if not conflicts[request.id, staff_id]}
        approver_ids = await list_cover_approver_ids(session, request)
        staff_ids = (eligible_ids | approver_ids) - {request.staff_id}
        notify_about_request(session, actor, request, CoverNotification.COVER_REQUESTED, staff_ids)
