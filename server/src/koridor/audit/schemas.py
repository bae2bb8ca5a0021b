from datetime import datetime
from uuid import UUID

from pydantic import Field, JsonValue

from koridor.audit.models import AuditAction
from koridor.core.pagination import PageQuery
from koridor.core.schemas import ApiModel


class AuditEventRead(ApiModel):
    id: UUID
    actor_id: UUID
    action: AuditAction
    subject_staff_id: UUID | None
    department_id: UUID | None
    details: dict[str, JsonValue]
    created_at: datetime


class AuditEventQuery(PageQuery):
    actions: list[AuditAction] = Field(default=[], max_length=len(AuditAction))
    staff_id: UUID | None = Field(default=None, description="The actor or the subject.")
