"""Concurrent edits of one record: the later wins, and the history keeps every value."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from typing import TypeVar
from uuid import UUID

from pydantic import Field
from pydantic.alias_generators import to_camel
from pydantic_core import to_jsonable_python
from sqlalchemy import ColumnElement, select

from koridor.core.database import Session
from koridor.core.models import HistoryEvent, VersionedRecord
from koridor.core.records import apply_field_changes
from koridor.core.schemas import ApiModel
from koridor.sync.schemas import OutboxItemBase

EventT = TypeVar("EventT", bound=HistoryEvent)


class VersionedItem(OutboxItemBase):
    seen_version: int | None = Field(
        default=None, ge=0, lt=2**31, description="The record's `version` as the author saw it."
    )


class FieldChange(ApiModel):
    field: str
    previous_value: str | None = None
    new_value: str | None = None
    is_superseded: bool = Field(
        default=False, description="`newValue` was not applied, because a later edit came first."
    )


class VersionedEventPayload(ApiModel):
    """The base of a history payload that `list_unseen_events` can find."""

    # The record's version after the event.
    version: int | None = None
    changes: list[FieldChange] | None = None


@dataclass(frozen=True)
class FieldEdit:
    changes: list[FieldChange]
    # The attribute names whose values changed.
    changed_fields: set[str]

    @property
    def superseded_fields(self) -> list[str]:
        return [change.field for change in self.changes if change.is_superseded]


def apply_field_edit(
    record: VersionedRecord, values: Mapping[str, object], *, item: OutboxItemBase
) -> FieldEdit:
    """Set each of `values` unless a later edit set it, and describe the outcome for the history."""
    previous_values = {field: getattr(record, field) for field in values}
    superseded_fields = apply_field_changes(record, values, item.updated_at)
    changes = [
        FieldChange(
            field=to_camel(field),
            previous_value=format_history_value(previous_values[field]),
            new_value=format_history_value(value),
            is_superseded=to_camel(field) in superseded_fields,
        )
        for field, value in values.items()
        if value != previous_values[field]
    ]
    changed_fields = {field for field in values if getattr(record, field) != previous_values[field]}
    return FieldEdit(changes, changed_fields)


def format_history_value(value: object) -> str | None:
    """A list, such as a checklist, is recorded as the labels of its entries."""
    if isinstance(value, list):
        return "\n".join(entry["label"] for entry in value)
    return None if value is None else str(to_jsonable_python(value))


async def list_unseen_events(
    session: Session,
    model: type[EventT],
    condition: ColumnElement[bool],
    *,
    seen_version: int | None,
) -> Sequence[EventT]:
    """List the events after `seen_version`, oldest first. `condition` names their record."""
    if seen_version is None:
        return []
    version = model.payload["version"].as_integer()
    statement = select(model).where(condition, version > seen_version).order_by(version)
    return (await session.scalars(statement)).all()


def list_replaced_author_ids(edit: FieldEdit, unseen_events: Sequence[HistoryEvent]) -> set[UUID]:
    """Return the authors of the values that `edit` replaced without its author seeing them."""
    author_ids_by_field = {
        change.field: event.actor_id
        for event in unseen_events
        for change in VersionedEventPayload.model_validate(event.payload).changes or ()
        if not change.is_superseded
    }
    author_ids = (author_ids_by_field.get(to_camel(field)) for field in edit.changed_fields)
    return {author_id for author_id in author_ids if author_id is not None}
