from datetime import datetime
from uuid import UUID

from koridor.core.actor import Role
from koridor.core.schemas import ApiModel


class StaffRead(ApiModel):
    id: UUID
    department_id: UUID | None
    full_name: str
    title: str
    photo_file_id: UUID | None
    roles: list[Role]
    is_active: bool
    is_anonymized: bool
    joined_at: datetime | None


class StaffListEntry(StaffRead):
    team_ids: list[UUID]
