"""Live updates, notifications and audit events for leave."""

from datetime import date
from decimal import Decimal

from koridor.audit.models import AuditAction
from koridor.audit.service import record_audit_event
from koridor.core.actor import Actor
from koridor.core.database import Session
from koridor.core.notification_kinds import NotificationKind
from koridor.directory.staff_models import Staff
from koridor.directory.staff_readers import list_self_and_manager_rooms
from koridor.leave.models import LeaveEvent, LeaveEventKind, LeaveRequest
from koridor.leave.schemas import LeaveChange, LeaveRequestRead
from koridor.leave.serializers import serialize_leave_request
from koridor.notifications.service import send_notification
from koridor.realtime.events import emit_event, invalidate_queries
from koridor.realtime.schemas import QueryTopic

AUDIT_ACTIONS = {
    LeaveEventKind.APPROVED: AuditAction.LEAVE_APPROVED,
    LeaveEventKind.REJECTED: AuditAction.LEAVE_REJECTED,
    LeaveEventKind.CANCELLED: AuditAction.LEAVE_CANCELLED,
    LeaveEventKind.SHORTENED: AuditAction.LEAVE_SHORTENED,
}


def append_leave_event(
    session: Session,
    request: LeaveRequest,
    *,
    actor: Actor,
    kind: LeaveEventKind,
    note: str = "",
    refunded_days: Decimal = Decimal(0),
    previous_end_date: date | None = None,
) -> LeaveEvent:
    event = LeaveEvent(
        facility_id=request.facility_id,
        request_id=request.id,
        staff_id=request.staff_id,
        kind=kind,
        actor_id=actor.id,
        encrypted_note=session.context.cipher.encrypt_optional_text(note),
        refunded_days=refunded_days,
        previous_end_date=previous_end_date,
    )
    session.add(event)
    return event


async def publish_leave_change(
    session: Session, request: LeaveRequest, *, requester: Staff
) -> LeaveRequestRead:
    await session.flush()
    change = LeaveChange(request=serialize_leave_request(session, request))
    rooms = list_self_and_manager_rooms(requester)
    emit_event(session, "leave:update", change, rooms=rooms)
    # Balances and approval counts derive from several requests, and rosters show each.
    topics = [QueryTopic.LEAVE, QueryTopic.APPROVALS, QueryTopic.HOME, QueryTopic.SHIFTS]
    invalidate_queries(session, *topics, rooms=rooms)
    return change.request


async def publish_leave_decision(
    session: Session,
    request: LeaveRequest,
    event: LeaveEvent,
    *,
    actor: Actor,
    requester: Staff,
    kind: NotificationKind,
) -> LeaveRequestRead:
    # The leave type is omitted because sick leave is health data.
    details = {
        "requestId": request.id,
        "startDate": request.start_date,
        "endDate": request.end_date,
    }
    record_audit_event(
        session,
        actor=actor,
        action=AUDIT_ACTIONS[event.kind],
        subject_staff_id=requester.id,
        department_id=requester.department_id,
        details=details,
    )
    send_notification(
        session, kind=kind, actor_id=actor.id, record_id=request.id, recipient_ids=[requester.id]
    )
    return await publish_leave_change(session, request, requester=requester)
