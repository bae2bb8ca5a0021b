from collections.abc import Awaitable, Callable, Mapping
from dataclasses import dataclass
from typing import Any, Protocol

from koridor.core.actor import Actor
from koridor.core.database import Session
from koridor.core.schemas import ApiModel
from koridor.sync.schemas import OutboxItemBase


class ItemOperation(Protocol):
    """Applies one item. It may return the names of the fields that a later edit superseded."""

    async def __call__(self, session: Session, *, actor: Actor, item: Any) -> list[str] | None: ...


@dataclass(frozen=True, kw_only=True)
class OutboxHandler:
    """The outbox item kinds that result in one type of record."""

    operations: Mapping[type[OutboxItemBase], ItemOperation]
    # Has a literal `record_type` field, which discriminates the records of all handlers.
    record_type: type[ApiModel]
    # Returns the current record of an item, or None if it is absent or hidden.
    load_record: Callable[[Session, Actor, Any], Awaitable[ApiModel | None]]
