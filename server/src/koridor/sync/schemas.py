from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field, SerializeAsAny

from koridor.core.clock import get_current_time
from koridor.core.errors import ErrorBody
from koridor.core.schemas import ApiModel, Timestamp


class OutboxItemBase(ApiModel):
    """One queued edit. A subclass adds a literal `kind` and its `payload`."""

    id: UUID = Field(description="Idempotency key, generated on the device.")
    record_id: UUID = Field(description="The record that the edit creates or changes.")
    updated_at: Annotated[
        Timestamp,
        AfterValidator(lambda value: min(value, get_current_time())),
        Field(
            description="When the user made the edit. Bounded by server time and MAX_EDIT_AGE_DAYS."
        ),
    ]


class OutboxResultBase(ApiModel):
    id: UUID
    status: int
    error: ErrorBody | None = None
    superseded_fields: list[str] = Field(default_factory=list)
    record: SerializeAsAny[ApiModel] | None = None
