from collections.abc import Iterable, Mapping
from uuid import UUID

from pydantic_core import to_jsonable_python

from koridor.audit.models import AuditAction, AuditEvent
from koridor.core.actor import Actor, Role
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


def record_role_change(
    session: Session,
    *,
    actor: Actor,
    staff_id: UUID,
    added_roles: Iterable[Role] = (),
    removed_roles: Iterable[Role] = (),
    added_department_ids: Iterable[UUID] = (),
    removed_department_ids: Iterable[UUID] = (),
) -> None:
    """Append a change of the roles of `staff_id`, or of the departments that they manage."""
    record_audit_event(
        session,
        actor=actor,
        action=AuditAction.ROLES_CHANGED,
        subject_staff_id=staff_id,
        details={
            "addedRoles": sorted(added_roles),
            "removedRoles": sorted(removed_roles),
            "addedDepartmentIds": sorted(added_department_ids),
            "removedDepartmentIds": sorted(removed_department_ids),
        },
    )
