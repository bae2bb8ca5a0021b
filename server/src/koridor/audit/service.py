from collections.abc import Mapping
from uuid import UUID

from pydantic_core import to_jsonable_python

from koridor.audit.models import AuditAction, AuditEvent
from koridor.core.actor import Actor
from koridor.core.database import Session


def record_audit_event(
    session: Session,
    *,
    actor: Actor,
    action: AuditAction,
    subject_staff_id: UUID | None = None,
    department_id: UUID | None = None,
    details: Mapping[str, object] | None = None,
) -> None:
    """Append to the audit log. `details` holds ids, dates, counts and enums, never free text."""
    session.add(
        AuditEvent(
            facility_id=actor.facility_id,
            actor_id=actor.id,
            action=action,
            subject_staff_id=subject_staff_id,
            department_id=department_id,
            details=to_jsonable_python(details or {}),
        )
    )
