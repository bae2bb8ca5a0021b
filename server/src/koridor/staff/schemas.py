from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from koridor.core.actor import Role
from koridor.core.schemas import ApiModel, Email, Language, Name, Text


class StaffInvite(ApiModel):
    email: Email
    full_name: Name
    title: Annotated[Text, Field(max_length=120)] = ""
    department_id: UUID | None = None
    roles: set[Role] = Field(min_length=1, max_length=len(Role))
    language: Language


class StaffRead(ApiModel):
    id: UUID
    department_id: UUID | None
    full_name: str
    title: str
    roles: list[Role]
    is_active: bool
    is_anonymized: bool
    joined_at: datetime | None
