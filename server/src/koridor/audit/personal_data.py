from koridor.audit.models import AuditEvent
from koridor.core.personal_data import (
    PersonalData,
    Section,
)

PERSONAL_DATA = PersonalData(
    sections={
        "auditEvents": Section(AuditEvent.subject_staff_id),
        "auditedActions": Section(AuditEvent.actor_id, ("action", "department_id", "created_at")),
    },
    impersonal_columns=[AuditEvent.details],
)
