from collections.abc import Awaitable, Callable, Mapping, Sequence
from dataclasses import dataclass
from typing import Any, Protocol

from koridor.core.actor import Actor
from koridor.core.database import Session
from koridor.core.schemas import ApiModel


@dataclass(frozen=True)
class EditResult:
    """`record` is None if the edit built none; the handler's `load_record` then reads it."""

    record: ApiModel | None = None
    # The API names of the fields that a later edit had already set.
    superseded_fields: Sequence[str] = ()


class ItemOperation(Protocol):
    async def __call__(self, session: Session, *, actor: Actor, item: Any) -> EditResult: ...


@dataclass(frozen=True, kw_only=True)
class OutboxHandler:
    """The outbox item kinds that result in one type of record."""

    operations: Mapping[type[ApiModel], ItemOperation]
    # Has a literal `record_type` field, which discriminates the records of all handlers.
    record_type: type[ApiModel]
    # Returns the current record of an item, or None if it is absent or hidden.
    load_record: Callable[[Session, Actor, Any], Awaitable[ApiModel | None]]
