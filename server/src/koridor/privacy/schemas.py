from datetime import datetime
from uuid import UUID

from pydantic import Field, JsonValue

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
    download_expires_at: datetime | None
    is_redacting: bool
    redacted_text_count: int | None
    kept_text_count: int | None = Field(description="Texts whose name may mean someone else.")


class PrivacyRequestCreate(ApiModel):
    kind: PrivacyRequestKind
    staff_id: UUID | None = Field(default=None, description="A former employee, for an admin.")


class PrivacyRequestQuery(PageQuery):
    staff_id: UUID | None = None
    status: PrivacyRequestStatus | None = None


class PersonalDataPhoto(ApiModel):
    mime_type: str
    base64_content: str


class PersonalDataFile(ApiModel):
    controller: str
    staff_id: UUID
    generated_at: datetime
    photo: PersonalDataPhoto | None
    sections: dict[str, list[dict[str, JsonValue]]]
    # Sections that only the person may read, when an admin downloads the file for them.
    withheld_sections: list[str]
    department_names: dict[UUID, str]
    team_names: dict[UUID, str]
