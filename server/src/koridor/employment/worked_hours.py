from uuid import UUID

from koridor.audit.models import AuditAction
from koridor.audit.service import record_audit_event
from koridor.core.actor import Actor
from koridor.core.database import Session
from koridor.core.periods import Period
from koridor.employment.models import WorkedHours
from koridor.realtime.events import invalidate_queries
from koridor.realtime.rooms import get_admins_room, get_managers_room, get_staff_room
from koridor.realtime.schemas import QueryTopic


def record_worked_hours(
    session: Session,
    *,
    actor: Actor,
    correction_id: UUID,
    shift_id: UUID,
    department_id: UUID,
    staff_id: UUID,
    period: Period,
    reason: str = "",
) -> None:
    """Append the `period` that `staff_id` really worked. `actor` must manage `department_id`."""
    session.add(
        WorkedHours(
            id=correction_id,
            facility_id=actor.facility_id,
            department_id=department_id,
            shift_id=shift_id,
            staff_id=staff_id,
            start_at=period.start_at,
            end_at=period.end_at,
            encrypted_reason=session.context.cipher.encrypt_optional_text(reason),
            recorded_by=actor.id,
        )
    )
    record_audit_event(
        session,
        actor=actor,
        action=AuditAction.WORKED_HOURS_CORRECTED,
        subject_staff_id=staff_id,
        department_id=department_id,
        details={"shiftId": shift_id, "startAt": period.start_at, "endAt": period.end_at},
    )
    rooms = [
        get_staff_room(staff_id),
        get_managers_room(department_id),
        get_admins_room(actor.facility_id),
    ]
    invalidate_queries(session, QueryTopic.SHIFTS, rooms=rooms)
