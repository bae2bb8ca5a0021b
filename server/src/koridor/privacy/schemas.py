from datetime import datetime
from uuid import UUID

from koridor.core.pagination import PageQuery
from koridor.core.schemas import ApiModel
from koridor.privacy.models import PrivacyRequestKind, PrivacyRequestStatus


class PrivacyRequestRead(ApiModel):
    id: UUID
    staff_id: UUID
    kind: PrivacyRequestKind
    status: PrivacyRequestStatus
    created_at: datetime
    due_at: datetime
    completed_at: datetime | None
    completed_by: UUID | None


class PrivacyRequestCreate(ApiModel):
    kind: PrivacyRequestKind


class PrivacyRequestQuery(PageQuery):
    staff_id: UUID | None = None
    status: PrivacyRequestStatus | None = None
