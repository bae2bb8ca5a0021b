from koridor.audit.models import AuditAction
from koridor.audit.service import record_audit_event
from koridor.core.actor import Actor
from koridor.core.database import Session
from koridor.directory.models import Department, Team


def record_structure_change(
    session: Session, actor: Actor, action: AuditAction, record: Department | Team
) -> None:
    """The entry holds the name and no foreign key, so it outlives a deleted department or team."""
    details: dict[str, object] = {"recordId": record.id, "recordName": record.name}
    if isinstance(record, Team):
        details["teamDepartmentId"] = record.department_id
    record_audit_event(session, actor=actor, action=action, details=details)
