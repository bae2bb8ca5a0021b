"""The request and response of `POST /sync/outbox`, as unions over every domain's handlers."""

from functools import reduce
from operator import or_
from typing import Annotated, Any
from uuid import UUID

from pydantic import Field, ValidationError, ValidatorFunctionWrapHandler, WrapValidator
from typing_extensions import TypeAliasType

from koridor.core.errors import ErrorBody
from koridor.core.schemas import ApiModel
from koridor.core.validation import convert_validation_errors
from koridor.domains import DOMAINS
from koridor.sync.schemas import OutboxResultBase

HANDLERS = [handler for domain in DOMAINS for handler in domain.outbox_handlers]
HANDLERS_BY_ITEM_TYPE = {
    item_type: handler for handler in HANDLERS for item_type in handler.operations
}


def create_named_union(name: str, members: list[Any], *, discriminator: str) -> Any:
    return TypeAliasType(name, Annotated[reduce(or_, members), Field(discriminator=discriminator)])


OutboxItem: Any = create_named_union(
    "OutboxItem", list(HANDLERS_BY_ITEM_TYPE), discriminator="kind"
)
OutboxRecord: Any = create_named_union(
    "OutboxRecord", [handler.record_type for handler in HANDLERS], discriminator="record_type"
)


class ItemIdentity(ApiModel):
    id: UUID


class InvalidItem(ItemIdentity):
    error: ErrorBody


def capture_invalid_item(value: object, validate: ValidatorFunctionWrapHandler) -> object:
    """Keep one invalid item from rejecting the rest of its batch."""
    try:
        return validate(value)
    except ValidationError as error:
        return InvalidItem(
            id=ItemIdentity.model_validate(value).id,
            error=convert_validation_errors(error.errors()).body,
        )


class OutboxBatch(ApiModel):
    items: list[Annotated[OutboxItem, WrapValidator(capture_invalid_item)]] = Field(max_length=100)


class OutboxResult(OutboxResultBase):
    record: OutboxRecord | None = None


class OutboxBatchResult(ApiModel):
    results: list[OutboxResult]
