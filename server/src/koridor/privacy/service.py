"""The life cycle of data and deletion requests."""

from functools import partial
from uuid import UUID

from sqlalchemy import select

from koridor.audit.models import AuditAction
from koridor.audit.service import record_audit_event
from koridor.core.actor import Actor, Role
from koridor.core.clock import get_current_time
from koridor.core.database import Session
from koridor.core.errors import ConflictError, require_permission
from koridor.core.records import acquire_advisory_lock, get_record
from koridor.core.transactions import begin_owner_transaction
from koridor.directory.locks import lock_staff_administration
from koridor.directory.staff_errors import StaffErrorCode
from koridor.directory.staff_models import Staff
from koridor.directory.staff_queries import list_active_staff_ids
from koridor.notifications.service import send_notification
from koridor.privacy.anonymization import anonymize_staff
from koridor.privacy.errors import PrivacyErrorCode
from koridor.privacy.models import PrivacyRequest, PrivacyRequestKind, PrivacyRequestStatus
from koridor.privacy.notification_kinds import PrivacyNotification
from koridor.privacy.redaction_job import run_redactions
from koridor.privacy.schemas import PrivacyRequestCreate, PrivacyRequestRead
from koridor.realtime.events import invalidate_queries
from koridor.realtime.rooms import get_admins_room, get_staff_room
from koridor.realtime.schemas import QueryTopic
from koridor.staff.access_service import run_deactivation_handlers
from koridor.staff.notifications import notify_active_flag


async def create_privacy_request(
    session: Session, *, actor: Actor, values: PrivacyRequestCreate
) -> PrivacyRequestRead:
    """Return the person's pending request of that kind, so a retry keeps the first deadline."""
    staff_id, kind = values.staff_id or actor.id, values.kind
    await require_requester(session, actor=actor, staff_id=staff_id)
    await lock_privacy_requests(session, staff_id=staff_id)
    request = await find_pending_request(session, staff_id=staff_id, kind=kind)
    if request is None:
        request = PrivacyRequest(facility_id=actor.facility_id, staff_id=staff_id, kind=kind)
        session.add(request)
        await session.flush()
        publish_request_change(session, actor, request, AuditAction.PRIVACY_REQUEST_CREATED)
        await notify_admins(session, actor, request, PrivacyNotification.PRIVACY_REQUEST_CREATED)
    return PrivacyRequestRead.model_validate(request)


async def withdraw_privacy_request(
    session: Session, *, actor: Actor, request_id: UUID
) -> PrivacyRequestRead:
    request = await get_record(session, PrivacyRequest, request_id)
    await require_requester(session, actor=actor, staff_id=request.staff_id)
    await lock_privacy_requests(session, staff_id=request.staff_id)
    await session.refresh(request)
    if request.status == PrivacyRequestStatus.WITHDRAWN:
        return PrivacyRequestRead.model_validate(request)
    require_pending_request(request)
    request.status = PrivacyRequestStatus.WITHDRAWN
    publish_request_change(session, actor, request, AuditAction.PRIVACY_REQUEST_WITHDRAWN)
    await notify_admins(session, actor, request, PrivacyNotification.PRIVACY_REQUEST_WITHDRAWN)
    return PrivacyRequestRead.model_validate(request)


async def complete_privacy_request(
    session: Session, *, actor: Actor, request_id: UUID
) -> PrivacyRequestRead:
    """Release the personal data file, or anonymise the person. A repeat changes nothing."""
    actor.require_admin()
    # Row security confirms that the request belongs to the admin's facility.
    staff_id = (await get_record(session, PrivacyRequest, request_id)).staff_id
    async with begin_owner_transaction(session.context) as owner_session:
        await lock_staff_administration(owner_session, actor=actor)
        await lock_privacy_requests(owner_session, staff_id=staff_id)
        request = await owner_session.get_one(PrivacyRequest, request_id)
        if request.status == PrivacyRequestStatus.COMPLETED:
            return PrivacyRequestRead.model_validate(request)
        require_pending_request(request)
        if request.kind == PrivacyRequestKind.DELETION:
            await require_no_pending_data_request(owner_session, staff_id=staff_id)
            await notify_active_flag(owner_session, actor=actor, staff_id=staff_id, is_active=False)
            identifiers = await anonymize_staff(owner_session, staff_id=staff_id)
            request.encrypted_identifiers = session.context.cipher.encrypt_text(
                identifiers.model_dump_json()
            )
            owner_session.start_after_commit(partial(run_redactions, session.context))
            await run_deactivation_handlers(owner_session, actor, staff_id)
        mark_request_completed(owner_session, actor, request)
    return PrivacyRequestRead.model_validate(request)


async def require_requester(session: Session, *, actor: Actor, staff_id: UUID) -> None:
    """Everyone speaks for themselves; an admin also for someone who can no longer sign in."""
    if staff_id == actor.id:
        return
    actor.require_admin()
    staff = await get_record(session, Staff, staff_id)
    require_permission(not staff.is_active, f"staff {staff_id} is active and must ask in person")
    if staff.is_anonymized:
        raise ConflictError(StaffErrorCode.STAFF_ANONYMIZED, f"staff {staff_id} is anonymized")


async def notify_admins(
    session: Session, actor: Actor, request: PrivacyRequest, kind: PrivacyNotification
) -> None:
    admin_ids = await list_active_staff_ids(session, facility_id=actor.facility_id, role=Role.ADMIN)
    send_notification(
        session, kind=kind, actor_id=actor.id, record_id=request.id, recipient_ids=admin_ids
    )


def mark_request_completed(session: Session, actor: Actor, request: PrivacyRequest) -> None:
    request.status = PrivacyRequestStatus.COMPLETED
    request.completed_at = get_current_time()
    request.completed_by = actor.id
    publish_request_change(session, actor, request, AuditAction.PRIVACY_REQUEST_COMPLETED)
    send_notification(
        session,
        kind=PrivacyNotification.PRIVACY_REQUEST_COMPLETED,
        actor_id=actor.id,
        record_id=request.id,
        recipient_ids=[request.staff_id],
    )


async def lock_privacy_requests(session: Session, *, staff_id: UUID) -> None:
    await acquire_advisory_lock(session, f"privacy-requests:{staff_id}")


async def find_pending_request(
    session: Session, *, staff_id: UUID, kind: PrivacyRequestKind
) -> PrivacyRequest | None:
    statement = select(PrivacyRequest).filter_by(
        staff_id=staff_id, kind=kind, status=PrivacyRequestStatus.PENDING
    )
    return (await session.scalars(statement)).one_or_none()


def require_pending_request(request: PrivacyRequest) -> None:
    if request.status != PrivacyRequestStatus.PENDING:
        raise ConflictError(
            PrivacyErrorCode.PRIVACY_REQUEST_CLOSED,
            f"privacy request {request.id} is {request.status}",
            status=request.status,
        )


async def require_no_pending_data_request(session: Session, *, staff_id: UUID) -> None:
    """Deletion erases data that an unanswered data request asks for."""
    request = await find_pending_request(session, staff_id=staff_id, kind=PrivacyRequestKind.DATA)
    if request is not None:
        raise ConflictError(
            PrivacyErrorCode.DATA_REQUEST_PENDING,
            f"data request {request.id} must be completed before staff {staff_id} is anonymized",
            requestId=request.id,
        )


def publish_request_change(
    session: Session, actor: Actor, request: PrivacyRequest, action: AuditAction
) -> None:
    record_audit_event(
        session,
        actor=actor,
        action=action,
        subject_staff_id=request.staff_id,
        details={"kind": request.kind},
    )
    rooms = [get_admins_room(request.facility_id), get_staff_room(request.staff_id)]
    invalidate_queries(session, QueryTopic.PRIVACY, QueryTopic.APPROVALS, rooms=rooms)
